import type { Films } from "../kit";
import { BAND_PRESSES } from "./band";
import { BARBELL_PRESSES } from "./barbell";
import { DUMBBELL_PRESSES } from "./dumbbell";
import { UPRIGHT_PRESSES } from "./upright";

export const CHEST_PRESSES: Films = {
  ...BARBELL_PRESSES,
  ...DUMBBELL_PRESSES,
  ...UPRIGHT_PRESSES,
  ...BAND_PRESSES,
};
