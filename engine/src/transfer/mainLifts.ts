import { exerciseById, isExerciseId } from "../catalog";
import { inLogOrder, type Workout } from "../log";
import { isBigLift } from "../plan/muscles";
import { workingSets } from "../progression";
import { groupedBy } from "./lists";

/** About four months of training: what someone lifted years before says little. */
const LATEST_WORKOUTS = 60;
const LEAST_SHARE_OF_WORKOUTS = 0.05;
/** A lift done under half as often as its movement's favourite is a stand-in for it. */
const LEAST_SHARE_OF_FAVOURITE = 0.5;

/** The big lifts that a history keeps coming back to, sorted by id. */
export function mainLiftsOf(workouts: readonly Workout[]): string[] {
  const latest = [...workouts].sort(inLogOrder).slice(-LATEST_WORKOUTS);
  const appearances = latest.flatMap(({ exercises }) => [
    ...new Set(
      exercises.filter(({ sets }) => workingSets(sets).length > 0).map(({ exerciseId }) => exerciseId),
    ),
  ]);
  const lifts = [...groupedBy(appearances.filter(isExerciseId), exerciseById)]
    .map(([exercise, { length: times }]) => ({ exercise, times }))
    .filter(({ exercise, times }) => isBigLift(exercise) && times >= latest.length * LEAST_SHARE_OF_WORKOUTS);
  return lifts
    .filter(({ exercise, times }) =>
      lifts.every(
        (other) =>
          other.exercise.movement !== exercise.movement || times >= other.times * LEAST_SHARE_OF_FAVOURITE,
      ),
    )
    .map(({ exercise }) => exercise.id)
    .sort();
}
