import { isExerciseId } from "../catalog";
import { cancelEarnedProgression, recordEarnedProgression, type Programme } from "../plan";
import type { ExerciseState } from "./replay";

/** Books each harder step that the log shows was earned in this cycle, and takes back one that no longer is. */
export function withEarnedSteps(
  programme: Programme,
  states: Iterable<[exerciseId: string, state: ExerciseState | undefined]>,
): Programme {
  let plan = programme;
  for (const [exerciseId, state] of states) {
    if (!isExerciseId(exerciseId)) continue;
    const isEarned = plan.cycle.sessions.some(({ id }) => id === state?.outgrownIn);
    plan = isEarned ? recordEarnedProgression(plan, exerciseId) : cancelEarnedProgression(plan, exerciseId);
  }
  return plan;
}
