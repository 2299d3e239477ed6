import { type Films } from "../kit";
import { BAND_RAISES } from "./band";
import { PRONE_RAISES } from "./prone";
import { RAISES } from "./raises";
import { REAR_FLIES } from "./rearFlies";
import { SHRUGS_AND_UPRIGHT_ROWS } from "./shrugs";

export const RAISES_AND_SHRUGS: Films = {
  ...RAISES,
  ...REAR_FLIES,
  ...PRONE_RAISES,
  ...SHRUGS_AND_UPRIGHT_ROWS,
  ...BAND_RAISES,
};
