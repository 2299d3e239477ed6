/** What bridges and thrusts share. */
import { at, barbell, crossbar, dumbbellAt, KNEES_CAVE, PADDED, SIDE, type Mistake, type Pose } from "../kit";

const BAR_PAD_RADIUS = 0.035;
export const HIPS_UP: Pose = { pitch: -117, neck: 30 };

export const BAR_ON_HIPS = {
  arms: { by: "reach", from: "hips", hold: "bar", stop: "front", clearance: BAR_PAD_RADIUS },
  palm: 90,
  handOut: 0.34,
  handUp: 0.04,
  handForward: 0.1,
  flare: 60,
} as const;
export const BAR_PAD = crossbar("hand", 0.2, BAR_PAD_RADIUS, PADDED);
export const paddedBarbell = () => [barbell(), BAR_PAD];

/** A hand closes over each head of the dumbbell, which lies in the crease of the hips. */
export const DUMBBELL_ON_HIPS = {
  arms: { by: "reach", from: "hips", hold: "free", stop: "front", clearance: 0.09 },
  palm: 70,
  wrist: -20,
  handOut: 0.125,
  handUp: 0.02,
  handForward: 0.1,
  flare: 45,
} as const;
export const dumbbellOnHips = () => dumbbellAt(at("hand", { aim: "hips", local: [0, 0.035, 0] }));

export const FEET_TOO_FAR: Mistake = {
  always: { footZ: 0.22 },
  view: SIDE,
  guide: "knees",
  measure: { name: "shinTilt", at: "peak", above: 24 },
};

export const KNEES_FALL_IN: Mistake = { ...KNEES_CAVE, end: { kneeOut: -30 }, view: [8, 24] };
