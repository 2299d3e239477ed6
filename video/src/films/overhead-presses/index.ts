import { type Films } from "../kit";
import { BAND_PRESSES } from "./band";
import { BARBELL_PRESSES } from "./barbell";
import { DUMBBELL_PRESSES } from "./dumbbell";
import { GUIDED_PRESSES } from "./guided";
import { KETTLEBELL_PRESSES } from "./kettlebell";

export const OVERHEAD_PRESSES: Films = {
  ...BARBELL_PRESSES,
  ...DUMBBELL_PRESSES,
  ...KETTLEBELL_PRESSES,
  ...GUIDED_PRESSES,
  ...BAND_PRESSES,
};
