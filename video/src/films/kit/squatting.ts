/** What squats and lunges share. */
import type { Setup } from "../../motion/pose";
import type { Mistake } from "../../motion/types";
import { BENCH_HEIGHT, flatBench } from "../../props/kit/benches";
import { dumbbellAt } from "../../props/kit/freeWeights";
import { at } from "../../props/kit/pieces";
import { SIDE } from "./mistakes";
import { touch } from "./rules";
import { GOBLET } from "./setups";

export const ARMS_AHEAD = {
  arms: { by: "angles", from: "world", hold: "open" },
  raise: 88,
  spread: 0,
  palm: 90,
} satisfies Partial<Setup>;
export const DUMBBELL_AT_CHEST = {
  ...GOBLET,
  handOut: 0.048,
  handUp: -0.08,
  handForward: 0.305,
  flare: 14,
  wrist: 28,
};
/** It leans with the trunk, so that it stays against the chest. */
export const GOBLET_DUMBBELL = dumbbellAt(
  at(at("chest", { local: [0, -0.055, 0.194] }), { spin: [0, 0, 90] }),
);

/** Both fists on the horns of a `kettlebell("both", "byHorns")`. */
export const BELL_AT_CHEST = {
  arms: { by: "reach", from: "chest", hold: "free" },
  handOut: 0.09,
  handUp: -0.14,
  handForward: 0.4,
  flare: 22,
} satisfies Partial<Setup>;

/** Across the athlete's back, where the hips come down on its front half. */
export const BENCH_BEHIND = flatBench({ under: [0, 0, -0.29], across: true });
export const ON_THE_BENCH = [touch("hips", BENCH_HEIGHT + 0.004, "knee")];

export const ROCKS_BACK: Mistake = {
  end: { pitch: -54, hipZ: -0.08, toes: 16, neck: 16 },
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", at: "peak", below: 5 },
};
