/** What rows have in common with each other, and with pulldowns and kickbacks. */
import {
  BACK_ROUNDS,
  BENCH_HEIGHT,
  bend,
  flatBench,
  HANDS_ON_HIPS,
  placing,
  SHOULDERS_SHRUG,
  SIDE,
  stopsShort,
  throughout,
  touch,
  type Mistake,
  type PoseChange,
  type Setup,
} from "../kit";

/** The right knee and hand are on `BENCH_UNDER_KNEE`, leaving the left arm to work. */
export const KNEE_ON_BENCH: Setup = {
  support: {
    on: "kneeR",
    height: BENCH_HEIGHT,
    rules: [placing(touch("handR", BENCH_HEIGHT, "pitch")), bend("elbow", "pitch", "R")],
  },
  legR: "plumb",
  kneeR: 102,
  hipR: 12,
  hipOutR: 4,
  ankleR: -35,
  stanceL: 0.27,
  footZL: -0.02,
  armR: { by: "reach", from: "pinned", hold: "flat" },
  handOutR: 0.15,
  handUpR: -0.97,
  handForwardR: 0.24,
  pitch: 80,
  neck: -8,
};
export const BENCH_UNDER_KNEE = flatBench({ under: [-0.13, 0, 0.27] });

/** The right palm stays where `handUpR` and `handForwardR` first put it. */
export const RIGHT_HAND_RESTS = {
  armR: { by: "reach", from: "pinned", hold: "flat" },
  handOutR: 0.16,
  handTurnR: -30,
  flareR: 35,
} as const;

export const RIGHT_HAND_ON_HIP = {
  armR: HANDS_ON_HIPS.arms,
  handOutR: HANDS_ON_HIPS.handOut,
  handUpR: HANDS_ON_HIPS.handUp,
  handForwardR: HANDS_ON_HIPS.handForward,
  flareR: HANDS_ON_HIPS.flare,
  palmR: HANDS_ON_HIPS.palm,
  wristR: HANDS_ON_HIPS.wrist,
};

/** Roundest at the bottom, where no elbow hides the spine. */
export const BACK_STAYS_ROUND: Mistake = {
  ...throughout(BACK_ROUNDS),
  always: { round: 28, hunch: 12, neck: 10 },
  start: { round: 16, hunch: 10, neck: 4 },
};

export const SHRUGS_TO_EARS: Mistake = {
  ...SHOULDERS_SHRUG,
  end: { shrug: 37, retract: -12, neck: 10 },
  view: [172, 10],
};

export const torsoTwists = (end: PoseChange, view: Mistake["view"]): Mistake => ({
  end,
  view,
  guide: "shoulders",
  measure: { name: "spineTwist", above: 18 },
});

export const leansBack = (end: PoseChange, below: number): Mistake => ({
  end,
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", below },
});

/** The elbows never come close to their full bend. */
export const halfPull = (view: Mistake["view"] = SIDE, share = 0.35): Mistake => ({
  ...stopsShort({ name: "elbowBend", below: 95 }, "elbows", share),
  view,
});
