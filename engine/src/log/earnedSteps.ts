import { isExerciseId } from "../catalog";
import { pendingProgressions, recordEarnedProgression, type Programme } from "../plan";
import type { ExerciseState } from "./replay";

function withoutPendingStep(programme: Programme, exerciseId: string): Programme {
  const pending = pendingProgressions(programme).find(({ from }) => from === exerciseId);
  if (!pending) return programme;
  const progressions = programme.memory.progressions.filter((step) => step !== pending);
  return { ...programme, memory: { ...programme.memory, progressions } };
}

/** Books each harder step that the log shows was earned in this cycle, and takes back one that no longer is. */
export function withEarnedSteps(
  programme: Programme,
  states: Iterable<[exerciseId: string, state: ExerciseState | undefined]>,
): Programme {
  let plan = programme;
  for (const [exerciseId, state] of states) {
    if (!isExerciseId(exerciseId)) continue;
    const isEarned = plan.cycle.sessions.some(({ id }) => id === state?.outgrownIn);
    plan = isEarned ? recordEarnedProgression(plan, exerciseId) : withoutPendingStep(plan, exerciseId);
  }
  return plan;
}
