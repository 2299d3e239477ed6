import { exerciseById } from "../catalog";
import { laterOf, type LocalDate } from "../dates";
import { isOpen, itemsOf, nextPhaseOf, recordEarnedProgression, REP_RANGES, type Programme } from "../plan";
import { hasOutgrown, isSameRange, type RepRange, type AdviceState } from "../progression";
import type { ExerciseOutcome } from "./finish";

/** When an exercise is next lifted, and in which range. Outside the plan, that is today in the phase's range. */
export function nextOutingOf(
  programme: Programme,
  exerciseId: string,
  standing: AdviceState | null,
  today: LocalDate,
): RepRange & { date: LocalDate } {
  const { cycle } = programme;
  for (const session of cycle.sessions.filter(isOpen)) {
    const { date } = session;
    const item = itemsOf(session).find((candidate) => candidate.exerciseId === exerciseId);
    if (item) {
      return { repLow: item.repLow, repHigh: item.repHigh, date: laterOf(date, today) };
    }
  }
  const range = REP_RANGES[cycle.phase];
  const doneWithCycle =
    standing?.last.deload && standing.last.date >= cycle.startDate && isSameRange(standing.last, range);
  return { ...(doneWithCycle ? REP_RANGES[nextPhaseOf(programme)] : range), date: today };
}

/** Notes in the plan each harder step that a workout has earned. */
export const withEarnedSteps = (programme: Programme, outcomes: readonly ExerciseOutcome[]): Programme =>
  outcomes
    .filter(
      ({ exerciseId, track }) => track.standing && hasOutgrown(exerciseById(exerciseId), track.standing),
    )
    .reduce((plan, { exerciseId }) => recordEarnedProgression(plan, exerciseId), programme);
