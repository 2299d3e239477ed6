import type { Films } from "../kit";
import { BACK_EXTENSIONS } from "./backExtensions";
import { DEADLIFTS } from "./deadlifts";
import { OLYMPIC_LIFTS } from "./olympicLifts";
import { ROMANIAN_DEADLIFTS } from "./romanianDeadlifts";
import { SWINGS } from "./swings";

export const HINGES: Films = {
  ...DEADLIFTS,
  ...ROMANIAN_DEADLIFTS,
  ...SWINGS,
  ...BACK_EXTENSIONS,
  ...OLYMPIC_LIFTS,
};
