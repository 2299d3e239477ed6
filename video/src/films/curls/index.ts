import type { Films } from "../kit";
import { BAND_CURLS } from "./band";
import { CABLE_CURLS } from "./cables";
import { BENCH_CURLS } from "./onBenches";
import { PREACHER_CURLS } from "./preachers";
import { STANDING_CURLS } from "./standing";
import { WRIST_CURLS } from "./wrists";

export const CURLS: Films = {
  ...STANDING_CURLS,
  ...BENCH_CURLS,
  ...PREACHER_CURLS,
  ...CABLE_CURLS,
  ...WRIST_CURLS,
  ...BAND_CURLS,
};
