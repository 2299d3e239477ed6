import type { Exercise } from "../catalog";
import { isHeavier, type Weight } from "../weights";
import type { RepRange } from "./performance";

export const MOST_REPS = 100;
const SECONDS_PER_REP = 5;

/** Reps as the trainee counts them: in seconds on a timed move. */
export const countOf = (exercise: Pick<Exercise, "timed">, reps: number): number =>
  exercise.timed ? reps * SECONDS_PER_REP : reps;

export const repsOf = (exercise: Exercise, count: number): number => count / countOf(exercise, 1);

/** More weight, or on an assisted move less help. */
export const isHarder = (exercise: Exercise, a: Weight, b: Weight): boolean =>
  exercise.loadType === "assisted" ? isHeavier(b, a) : isHeavier(a, b);

/** Nothing is added to the body, so only reps can progress. */
export const isUnloaded = (exercise: Exercise, weight: Weight): boolean =>
  exercise.loadType === "bodyweight" && weight.weightKg === 0;

export const isSameRange = (a: RepRange, b: RepRange): boolean =>
  a.repLow === b.repLow && a.repHigh === b.repHigh;

/** Epley's formula: the one-rep maximum as a multiple of a weight lifted for `reps`. */
export const maxFactor = (reps: number): number => 1 + reps / 30;

/** The reps that Epley's formula expects at `to` of someone who did `reps` at `from`. */
export const equivalentReps = (reps: number, from: Weight, to: Weight): number =>
  Math.round(30e6 * ((from.weightKg * maxFactor(reps)) / to.weightKg - 1)) / 1e6;
