/** What the push-ups share. */
import { flatBench, HIPS_SAG, LOWER_FIRST, SIDE, stopsShort, type Mistake, type PoseChange } from "../kit";

export const PUSH_UP = {
  ...LOWER_FIRST,
  props: [],
  views: [[32, 10], SIDE],
  guide: "bodyLine",
  focus: "chest",
} as const;
export const HANDS = { handOut: 0.28, handForward: -0.08, handTurn: 10, flare: 40 };
export const TOP = { elbow: 8, retract: -8 };
export const downTo = (elbow: number) => [TOP, { elbow, retract: 10 }];

export const BENCH_UNDER_TOES = flatBench({ under: "toe", across: true });

/** The hips would reach the floor first, so the arms bend less by `sooner`. */
export const hipsSag = (sooner = 22): Mistake => ({
  ...HIPS_SAG,
  always: HIPS_SAG.end,
  end: { elbow: -sooner },
});

export const HALF_REPS = stopsShort({ name: "elbowBend", below: 75 }, "elbows");

export const elbowsFlare = (hands: PoseChange, flare: number, view: Mistake["view"] = [0, 60]): Mistake => ({
  always: hands,
  end: { flare },
  view,
  guide: "elbows",
  measure: { name: "elbowFlare", above: 52 },
});
