import type { Exercise } from "../catalog";
import {
  DEFAULT_BODY_MASS_KG,
  doneSets,
  liftsTheBody,
  maxFactor,
  resistanceKg,
  workingSets,
  type LoggedSet,
} from "../progression";

const movesALoad = (exercise: Exercise): boolean => !exercise.timed && exercise.loadType !== "assisted";

/** For a workout with no body mass of its own. It is the same for everyone, so that a replay needs only the log. */
export const ASSUMED_BODY_MASS_KG = DEFAULT_BODY_MASS_KG.other;

/**
 * The best working set's weight × (1 + reps/30), in kilograms. A pull-up's or dip's weight includes the body;
 * of other moves, only loaded reps give one.
 */
export function estimatedMaxKg(
  exercise: Exercise,
  sets: readonly LoggedSet[],
  bodyMassKg: number | null,
): number | null {
  if (exercise.timed) return null;
  const bodyKg = liftsTheBody(exercise) ? (bodyMassKg ?? ASSUMED_BODY_MASS_KG) : 0;
  let best = 0;
  for (const { weightKg, reps } of workingSets(sets)) {
    const kg = bodyKg > 0 ? resistanceKg(exercise, weightKg, bodyKg) : weightKg;
    if (reps > 0) best = Math.max(best, kg * maxFactor(reps));
  }
  return best > 0 ? best : null;
}

/** Weight × reps, counting both hands and both sides. */
export function volumeKg(exercise: Exercise, sets: readonly LoggedSet[]): number {
  if (!movesALoad(exercise)) return 0;
  const copies = (exercise.perHand ? 2 : 1) * (exercise.unilateral ? 2 : 1);
  return doneSets(sets).reduce((total, set) => total + set.weightKg * set.reps * copies, 0);
}

const LIFTING_MET = 3.5;
const INTERVALS_MET = 7;

/** Hours × body mass × MET. */
export const kcalEstimate = (liftingSec: number, intervalsSec: number, bodyMassKg: number): number =>
  Math.round(((liftingSec * LIFTING_MET + intervalsSec * INTERVALS_MET) / 3600) * bodyMassKg);
