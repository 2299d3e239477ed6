import type { ExerciseLookup, ExerciseState, Workout } from "../log";
import { loadAtLeast, rackFor, type OwnEquipment } from "../weights";

/**
 * For a workout away from the usual gym. A lift whose working weight that gym does not have was done lighter of
 * necessity, so it is logged as a deload, which says nothing about strength.
 */
export const excusingLightRacks = (
  workout: Workout,
  weights: OwnEquipment,
  exerciseOf: ExerciseLookup,
  stateOf: (exerciseId: string) => ExerciseState | undefined,
): Workout => ({
  ...workout,
  exercises: workout.exercises.map((logged) => {
    const { exerciseId, prescription } = logged;
    const working = stateOf(exerciseId)?.adviceState?.working;
    if (!prescription || !working) return logged;
    const isThere = loadAtLeast(rackFor(exerciseOf(exerciseId), weights.unit, weights), working.weightKg);
    return isThere ? logged : { ...logged, prescription: { ...prescription, deload: true } };
  }),
});
