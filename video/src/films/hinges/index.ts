import type { Films } from "../kit";
import { BACK_EXTENSIONS } from "./backExtensions";
import { DEADLIFTS } from "./deadlifts";
import { ROMANIAN_DEADLIFTS } from "./romanianDeadlifts";
import { SWINGS } from "./swings";
import { CLEANS } from "./cleans";

export const HINGES: Films = {
  ...DEADLIFTS,
  ...ROMANIAN_DEADLIFTS,
  ...SWINGS,
  ...BACK_EXTENSIONS,
  ...CLEANS,
};
