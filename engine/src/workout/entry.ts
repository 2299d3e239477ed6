import type { Exercise } from "../catalog";
import {
  countOf,
  doneSets,
  isSameRange,
  MOST_REPS,
  type Advice,
  type AdviceRequest,
  type LoggedSet,
} from "../progression";
import type { Unit } from "../profile";
import { isSameWeight, parseCount, parseWeight, weightOf, type Parsed, type Weight } from "../weights";

const JUMP_TO_CONFIRM = 0.5;

/**
 * What fills the fields. The weight follows today's last set, or else the advice. The reps are last time's for
 * that set; at another weight or range they are the bottom of the range, and then follow today's last set.
 */
export function prefill(
  request: AdviceRequest,
  advice: Advice,
  setNo: number,
  setsToday: readonly Omit<LoggedSet, "kind" | "effort">[],
): { reps: number; weight: Weight | null } {
  const { exercise, adviceState, repLow, unit } = request;
  const previous = doneSets(setsToday).pop();
  const bodyweight = exercise.loadType === "bodyweight" ? weightOf(0, unit) : null;
  const weight = previous
    ? { weightKg: previous.weightKg, unit: previous.unit }
    : (advice.weight ?? bodyweight);
  const unchanged =
    adviceState &&
    weight &&
    isSameWeight(weight, adviceState.working) &&
    isSameRange(adviceState.last, request);
  const sameSet = unchanged ? adviceState.last.sets[setNo - 1] : undefined;
  const lastTime = sameSet?.status === "done" ? sameSet : undefined;
  return { weight, reps: (lastTime ?? previous)?.reps ?? countOf(exercise, repLow) };
}

export const parseReps = (text: string, exercise: Exercise): Parsed<number> =>
  parseCount(text, exercise.timed ? "Seconds" : "Reps", countOf(exercise, MOST_REPS));

/** A bodyweight move needs no weight, so its field may stay empty. */
export const parseLoad = (text: string, exercise: Exercise, unit: Unit): Parsed<Weight> =>
  parseWeight(exercise.loadType === "bodyweight" && text.trim() === "" ? "0" : text, unit);

/** Whether a weight is over 50% away from the last one, as a typo would be. A suggested weight never is. */
export function isSuspiciousJump(weight: Weight, last: Weight | null, suggested: Weight | null): boolean {
  if (!last || last.weightKg === 0 || (suggested && isSameWeight(weight, suggested))) return false;
  return Math.abs(weight.weightKg / last.weightKg - 1) > JUMP_TO_CONFIRM + 1e-9;
}
