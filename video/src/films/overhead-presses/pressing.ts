import {
  BACK_ARCHES,
  FRONT,
  keep,
  LIFT_FIRST,
  reclined,
  ruled,
  SIDE,
  stopsShort,
  type Mistake,
  type Pose,
} from "../kit";

export const PRESS = { ...LIFT_FIRST, views: [[30, 8], SIDE], guide: "path" } as const;

/** The tilt of a nearly upright back pad. */
export const BACKREST = 82;
/** The upper back stays on the pad, so an arch slides the hips forwards. */
export const AGAINST_PAD = ruled(reclined(BACKREST), keep("chest", 90 - BACKREST, "hipZ"));

export const ARCHES_OFF_PAD: Mistake = {
  ...BACK_ARCHES,
  end: { round: -36, pitch: -8, hipZ: 0.035, neck: 26, chin: 8 },
};
export const LEANS_BACK: Mistake = { ...BACK_ARCHES, end: { round: -26, pitch: -18, knee: 8 } };
export const NO_LOCKOUT = stopsShort({ name: "elbowBend", above: 45 }, "elbows", 0.5);

/** Every rep turns round above the head. */
export const STAYS_HIGH: Mistake = {
  range: [0.62, 1],
  view: [15, 6],
  guide: "elbows",
  measure: { name: "elbowBend", at: "start", below: 110 },
};

export const DRIFTS_FORWARD: Mistake = {
  end: { handForward: 0.62, shrug: -4 },
  view: SIDE,
  guide: "path",
  measure: { name: "offset", of: "hand", from: "shoulder", axis: "z", at: "peak", above: 200 },
};

export const DRIFTS_WIDE: Mistake = {
  end: { handOut: 0.36, handUp: -0.06, shrug: -8 },
  view: FRONT,
  guide: "elbows",
  measure: { name: "gripWidth", at: "peak", above: 800 },
};

/** Away from a weight in the left hand. */
export const LEANS_SIDEWAYS: Mistake = {
  end: { sideBend: -22, roll: -5 },
  view: FRONT,
  guide: "spine",
  measure: { name: "sideBend", above: 12 },
};

/** The left hand's path from the shoulder to overhead, with the elbow in front. */
export const ONE_ARM_PATH: Pose[] = [
  { handOutL: 0.23, handUpL: 0.12, handForwardL: 0.27, flareL: 8 },
  { handOutL: 0.25, handUpL: 0.6, handForwardL: 0.34, shrugL: 8, flareL: 15 },
  { handOutL: 0.2, handUpL: 1, handForwardL: 0.02, shrugL: 22, flareL: 25 },
];
