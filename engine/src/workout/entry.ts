import type { Exercise } from "../catalog";
import { countOf, MOST_REPS } from "../progression";
import type { Unit } from "../profile";
import { isSameWeight, parseCount, parseWeight, type Parsed, type Weight } from "../weights";

const JUMP_TO_CONFIRM = 0.5;

export const parseReps = (text: string, exercise: Exercise): Parsed<number> =>
  parseCount(text, exercise.timed ? "Seconds" : "Reps", countOf(exercise, MOST_REPS));

/** A bodyweight move needs no weight, so its field may stay empty. */
export const parseLoad = (text: string, exercise: Exercise, unit: Unit): Parsed<Weight> =>
  parseWeight(exercise.loadType === "bodyweight" && text.trim() === "" ? "0" : text, unit);

/** Whether a weight is over 50% away from the last one, as a typo would be. One that the app offered never is. */
export function isSuspiciousJump(
  weight: Weight,
  last: Weight | null,
  offered: readonly Weight[] = [],
): boolean {
  if (!last || last.weightKg === 0 || offered.some((other) => isSameWeight(weight, other))) return false;
  return Math.abs(weight.weightKg / last.weightKg - 1) > JUMP_TO_CONFIRM + 1e-9;
}
