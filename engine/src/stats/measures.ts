import type { Exercise } from "../catalog";
import type { Profile } from "../profile";
import { doneSets, maxFactor, type LoggedSet } from "../progression";

const movesALoad = (exercise: Exercise): boolean => !exercise.timed && exercise.loadType !== "assisted";

/** The best set's weight × (1 + reps/30), in kilograms. Only loaded reps give one. */
export function estimatedMaxKg(exercise: Exercise, sets: readonly LoggedSet[]): number | null {
  if (!movesALoad(exercise)) return null;
  const lifted = doneSets(sets).filter((set) => set.reps > 0 && set.weightKg > 0);
  return lifted.length > 0 ? Math.max(...lifted.map((set) => set.weightKg * maxFactor(set.reps))) : null;
}

/** Weight × reps, counting both hands and both sides. */
export function volumeKg(exercise: Exercise, sets: readonly LoggedSet[]): number {
  if (!movesALoad(exercise)) return 0;
  const copies = (exercise.perHand ? 2 : 1) * (exercise.unilateral ? 2 : 1);
  return doneSets(sets).reduce((total, set) => total + set.weightKg * set.reps * copies, 0);
}

export const DEFAULT_BODY_MASS_KG: Record<Profile["gender"], number> = { female: 65, male: 80, other: 72 };

const LIFTING_MET = 3.5;
const INTERVALS_MET = 7;

/** Hours × body mass × MET. */
export const kcalEstimate = (liftingSec: number, intervalsSec: number, bodyMassKg: number): number =>
  Math.round(((liftingSec * LIFTING_MET + intervalsSec * INTERVALS_MET) / 3600) * bodyMassKg);
