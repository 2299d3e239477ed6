import type { Films } from "../kit";
import { BRIDGES } from "./bridges";
import { HIP_MACHINES } from "./machines";
import { KICKBACKS } from "./kickbacks";
import { SIDE_LYING_HIPS } from "./sideLying";
import { STANDING_HIPS } from "./standing";
import { THRUSTS } from "./thrusts";

export const BRIDGES_AND_HIPS: Films = {
  ...BRIDGES,
  ...THRUSTS,
  ...KICKBACKS,
  ...SIDE_LYING_HIPS,
  ...STANDING_HIPS,
  ...HIP_MACHINES,
};
