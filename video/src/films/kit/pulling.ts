/** What rows, pulldowns and kickbacks share. */
import type { PoseChange } from "../../motion/pose";
import type { Mistake } from "../../motion/types";
import { BACK_ROUNDS, SHOULDERS_SHRUG, SIDE, stopsShort, throughout } from "./mistakes";

/** Over the hip, where the muscles of a bent-over back show. */
export const FROM_BEHIND = [[126, 26], SIDE] as const;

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
