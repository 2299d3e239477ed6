import { exerciseById } from "../catalog";
import { DIFFICULTY_CAP, suits } from "../profile";
import { itemsOf } from "./blocks";
import { checkEveryPhase } from "./draft";
import { rebuild } from "./programme";
import type { EarnedProgression, PlanContext, PlanMemory, Programme } from "./types";

const remember = (programme: Programme, change: Partial<PlanMemory>): Programme => ({
  ...programme,
  memory: { ...programme.memory, ...change },
});

/** "Never give me this exercise": takes it out of the planned sessions and of every later cycle. */
export function excludeExercise(programme: Programme, exerciseId: string, context: PlanContext): Programme {
  const { memory } = programme;
  const { id } = exerciseById(exerciseId);
  if (memory.excluded.includes(id)) return programme;
  const stricter = { ...memory, excluded: [...memory.excluded, id] };
  checkEveryPhase(stricter);
  return rebuild(programme, stricter, context);
}

/** Lets it into swaps at once, and into the plan from the next cycle or regeneration. */
export const allowExercise = (programme: Programme, exerciseId: string): Programme =>
  remember(programme, { excluded: programme.memory.excluded.filter((id) => id !== exerciseId) });

/** The harder moves that the next cycle will bring, and those that the trainee has turned down. */
export const pendingProgressions = ({ cycle, memory }: Programme): EarnedProgression[] =>
  memory.progressions.filter(({ fromCycle }) => fromCycle > cycle.index);

/** The harder moves that came in with this cycle. */
export const arrivedProgressions = ({ cycle, memory }: Programme): EarnedProgression[] =>
  memory.progressions.filter(
    ({ fromCycle, to }) =>
      fromCycle === cycle.index && memory.lineup.some(({ exerciseId }) => exerciseId === to),
  );

/**
 * Books an exercise's next step for the next cycle. Changes nothing when there is none within the trainee's
 * equipment and one level above their difficulty cap, or it is already booked.
 */
export function recordEarnedProgression(programme: Programme, exerciseId: string): Programme {
  const { builtFor, excluded, progressions } = programme.memory;
  const to = exerciseById(exerciseId).nextProgression;
  if (to === null || excluded.includes(to)) return programme;
  const next = exerciseById(to);
  const withinReach = suits(next, builtFor) && next.difficulty <= DIFFICULTY_CAP[builtFor.experience] + 1;
  if (!withinReach || pendingProgressions(programme).some(({ from }) => from === exerciseId))
    return programme;
  const earned = { from: exerciseId, to, fromCycle: programme.cycle.index + 1, kept: false };
  return remember(programme, {
    progressions: [...progressions.filter(({ from }) => from !== exerciseId), earned],
  });
}

/** Turns down a pending progression, or with `kept` false takes it after all. */
export function keepCurrentMove(programme: Programme, exerciseId: string, kept = true): Programme {
  const pending = pendingProgressions(programme).find(({ from }) => from === exerciseId);
  return remember(programme, {
    progressions: programme.memory.progressions.map((earned) =>
      earned === pending ? { ...earned, kept } : earned,
    ),
  });
}

/**
 * A step earned in a cycle's last session is in the new cycle at once, so keeping the current move is a swap back.
 * Gives the swap that reverses the choice as it stands, or null when the step is not in the plan.
 */
export function choiceAfterRollover({ cycle }: Programme, exerciseId: string) {
  const to = exerciseById(exerciseId).nextProgression;
  const item = cycle.sessions
    .flatMap(itemsOf)
    .find((candidate) => (candidate.swappedFrom ?? candidate.exerciseId) === to);
  if (!item || to === null) return null;
  const kept = item.exerciseId === exerciseId;
  return {
    to,
    kept,
    reversal: { itemId: item.id, exerciseId: kept ? to : exerciseId, scope: "cycle" as const },
  };
}
