import { type Films } from "../kit";
import { BAND_ROWS } from "./band";
import { BENT_OVER_ROWS } from "./bentOver";
import { CHEST_SUPPORTED_ROWS } from "./chestSupported";
import { INVERTED_ROWS } from "./inverted";
import { ONE_ARM_ROWS } from "./oneArm";
import { UPRIGHT_ROWS } from "./upright";

export const ROWS: Films = {
  ...BENT_OVER_ROWS,
  ...ONE_ARM_ROWS,
  ...CHEST_SUPPORTED_ROWS,
  ...INVERTED_ROWS,
  ...UPRIGHT_ROWS,
  ...BAND_ROWS,
};
