import type { Films } from "../kit";
import { DIPS } from "./dips";
import { ONE_SIDED_PUSH_UPS } from "./oneSided";
import { PIKE_PUSH_UPS } from "./pikes";
import { PUSH_UPS } from "./pushUps";

export const PUSH_UPS_AND_DIPS: Films = { ...PUSH_UPS, ...ONE_SIDED_PUSH_UPS, ...PIKE_PUSH_UPS, ...DIPS };
