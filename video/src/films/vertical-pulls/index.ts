import { type Films } from "../kit";
import { HOME_PULLDOWNS } from "./atHome";
import { PULLDOWNS } from "./pulldowns";
import { PULL_UPS } from "./pullUps";

export const VERTICAL_PULLS: Films = { ...PULL_UPS, ...PULLDOWNS, ...HOME_PULLDOWNS };
