export { OTHER_CASES, PRESET_CASES, type Case } from "./cases";
export { SHARES } from "./shares";
export { sweepCase, type Depth, type Finding, type SweepResult } from "./sweep";
