import type { ExerciseState } from "./replay";
import type { Workout } from "./types";
import { inLogOrder, performancesOf } from "./workout";

/** All that a replay reads of each exercise in these workouts, in a form that can be compared. */
function replayedParts(workouts: readonly Workout[], wanted: (exerciseId: string) => boolean) {
  const parts = new Map<string, string>();
  for (const workout of [...workouts].sort(inLogOrder)) {
    for (const [exerciseId, { date, bodyMassKg, prescription: asked, sets }] of performancesOf(workout)) {
      if (!wanted(exerciseId)) continue;
      const part = [
        [workout.id, date, workout.start, workout.sessionId, bodyMassKg],
        asked && [asked.sets, asked.repLow, asked.repHigh, asked.deload],
        sets.map((set) => [set.kind, set.reps, set.weightKg, set.unit, set.status, set.effort]),
      ];
      parts.set(exerciseId, (parts.get(exerciseId) ?? "") + JSON.stringify(part));
    }
  }
  return parts;
}

/**
 * The exercises to replay when `removed` leave the log and `added` enter it; a corrected workout is in both.
 * Those that only gain workouts at their end carry on from their state. The others start again.
 */
export function exercisesToReplay(
  removed: readonly Workout[],
  added: readonly Workout[],
  stateOf: (exerciseId: string) => ExerciseState | undefined,
): { onward: Set<string>; afresh: Set<string> } {
  const before = replayedParts(removed, () => true);
  const after = replayedParts(added, (exerciseId) => before.has(exerciseId));
  const afresh = new Set([...before.keys()].filter((id) => before.get(id) !== after.get(id)));
  const onward = new Set<string>();
  for (const workout of added) {
    for (const { exerciseId } of workout.exercises) {
      if (before.has(exerciseId)) continue;
      const latest = stateOf(exerciseId)?.latest;
      (latest && inLogOrder(workout, latest) < 0 ? afresh : onward).add(exerciseId);
    }
  }
  for (const exerciseId of afresh) onward.delete(exerciseId);
  return { onward, afresh };
}

/** The workouts with only the given exercises in them. */
export const narrowedTo = (workouts: readonly Workout[], exerciseIds: ReadonlySet<string>): Workout[] =>
  workouts.map((workout) => ({
    ...workout,
    exercises: workout.exercises.filter(({ exerciseId }) => exerciseIds.has(exerciseId)),
  }));
