import type { Pose, Rule } from "../../motion/pose";
import type { Film } from "../../motion/types";
import { mirror, mirrorField } from "../../motion/values";

type Cycle = Pick<Film, "play" | "keys" | "peak" | "travel">;

const swapSides = <Name extends string>(name: Name) =>
  name.replace(/[LR]$/, (side) => (side === "L" ? "R" : "L")) as Name;

function mirrorRule(rule: Rule): Rule {
  const vary = mirrorField(rule.vary);
  if ("touch" in rule) return { ...rule, vary, touch: swapSides(rule.touch) };
  if ("keep" in rule) return { ...rule, vary, keep: swapSides(rule.keep) };
  if ("bend" in rule) return { ...rule, vary, side: swapSides(rule.side) };
  if ("flush" in rule) return { ...rule, vary, flush: [swapSides(rule.flush[0]), swapSides(rule.flush[1])] };
  if ("align" in rule) {
    const gap = rule.axis === "x" ? -rule.gap : rule.gap;
    return { ...rule, vary, gap, align: [swapSides(rule.align[0]), swapSides(rule.align[1])] };
  }
  return { ...rule, vary };
}

const otherSide = (key: Pose): Pose => ({ ...mirror(key), settle: key.settle?.map(mirrorRule) });

/** From an even `start` out through `keys` and back, then the same on the other side. */
export function alternating(start: Pose, ...keys: Pose[]): Cycle {
  const half = [start, ...keys, ...keys.slice(0, -1).reverse()];
  return { play: "cycle", peak: 0.25, keys: [...half, ...half.map(otherSide), start] };
}

/**
 * One step's keys, then the other leg's. The step ends in the mirror of its first key, `stride` further on.
 * Every key gives `hipZ`, `footZL` and `footZR`.
 */
export function walking(stride: number, step: readonly [Pose, ...Pose[]], peakKey: number): Cycle {
  const ahead = (key: Pose, distance: number): Pose => ({
    ...key,
    hipZ: (key.hipZ ?? 0) + distance,
    footZL: (key.footZL ?? 0) + distance,
    footZR: (key.footZR ?? 0) + distance,
  });
  return {
    play: "cycle",
    travel: 2 * stride,
    peak: peakKey / (2 * step.length),
    keys: [...step, ...step.map((key) => ahead(otherSide(key), stride)), ahead(step[0], 2 * stride)],
  };
}

/** Lowers first, as in a squat or a bench press. */
export const LOWER_FIRST = { tempo: { out: 2, pause: 0.3, back: 1.2, rest: 0.6 }, effort: "back" } as const;
/** Lifts first, as in a curl or a row. */
export const LIFT_FIRST = { tempo: { out: 1.2, pause: 0.5, back: 2, rest: 0.4 }, effort: "out" } as const;
/** The keys lead into the position. */
export const HOLD = {
  play: "hold",
  tempo: { out: 1.8, pause: 3, back: 1.5, rest: 0.6 },
  effort: "steady",
} as const;
/** For `alternating` and `walking`: the seconds that both sides take. */
export const cycleOf = (seconds: number) =>
  ({ tempo: { out: seconds, pause: 0, back: 0, rest: 0 }, effort: "steady" }) as const;
