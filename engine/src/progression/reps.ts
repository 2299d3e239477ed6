import type { Exercise } from "../catalog";
import type { RepRange } from "./performance";

export const MOST_REPS = 100;
const SECONDS_PER_REP = 5;
const SHORTEST_HOLD_SEC = 30;

/** This many reps over the range, a weight is plainly too light. */
export const FAR_OVER_REPS = 5;

/** Reps as the trainee counts them: in seconds on a timed move. */
export const countOf = (exercise: Pick<Exercise, "timed">, reps: number): number =>
  exercise.timed ? reps * SECONDS_PER_REP : reps;

/** An end of a range as it is asked for. No hold is asked for under 30 s, though 4–6 reps would be 20–30. */
export const shownCountOf = (exercise: Exercise, reps: number): number =>
  Math.max(countOf(exercise, reps), exercise.timed ? SHORTEST_HOLD_SEC : 0);

export const repsOf = (exercise: Exercise, count: number): number => count / countOf(exercise, 1);

export const isSameRange = (a: RepRange, b: RepRange): boolean =>
  a.repLow === b.repLow && a.repHigh === b.repHigh;

export const middleOf = ({ repLow, repHigh }: RepRange): number => (repLow + repHigh) / 2;

/** Epley's formula: the one-rep maximum as a multiple of a weight lifted for `reps`. */
export const maxFactor = (reps: number): number => 1 + reps / 30;

/** The reps that a weight must allow for one `ratio` times as heavy to allow `reps`, by Epley's formula. */
export const repsNeededFor = (reps: number, ratio: number): number =>
  Math.ceil(30 * (ratio * maxFactor(reps) - 1) - 1e-6);
