import { type Films } from "../kit";
import { BAND_EXTENSIONS } from "./band";
import { LYING_EXTENSIONS } from "./lying";
import { OVERHEAD_EXTENSIONS } from "./overhead";
import { PUSHDOWNS } from "./pushdowns";

export const TRICEPS_EXTENSIONS: Films = {
  ...PUSHDOWNS,
  ...OVERHEAD_EXTENSIONS,
  ...LYING_EXTENSIONS,
  ...BAND_EXTENSIONS,
};
