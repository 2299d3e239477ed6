import { laterOf, type LocalDate } from "../dates";
import { isOpen, itemsOf, nextPhaseOf, REP_RANGES, type Programme } from "../plan";
import { isSameRange, type RepRange, type AdviceState } from "../progression";

/** When an exercise is next lifted, and in which range. Outside the plan, that is today in the phase's range. */
export function nextOutingOf(
  programme: Programme,
  exerciseId: string,
  adviceState: AdviceState | null,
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
    adviceState?.last.deload &&
    adviceState.last.date >= cycle.startDate &&
    isSameRange(adviceState.last, range);
  return { ...(doneWithCycle ? REP_RANGES[nextPhaseOf(programme)] : range), date: today };
}
