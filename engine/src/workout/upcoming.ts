import type { Exercise } from "../catalog";
import { isDeloadWeek, isOpen, itemsOf, nextPhaseOf, REP_RANGES, type Phase, type Programme } from "../plan";
import { basisOf, countOf, isSameRange, workingSets, type AdviceState, type RepRange } from "../progression";
import { isSameWeight } from "../weights";

/** How an exercise is next lifted. Outside the plan, that is in the phase's range. */
export function nextOutingOf(
  programme: Programme,
  exerciseId: string,
  adviceState: AdviceState | null,
): RepRange & { deload: boolean; itemId: string | null } {
  const { cycle } = programme;
  for (const session of cycle.sessions.filter(isOpen)) {
    const item = itemsOf(session).find((candidate) => candidate.exerciseId === exerciseId);
    if (!item) continue;
    const { repLow, repHigh } = item;
    return { repLow, repHigh, itemId: item.id, deload: isDeloadWeek(session.weekNo) };
  }
  const range = REP_RANGES[cycle.phase];
  const last = adviceState?.last;
  const doneWithCycle =
    last?.prescription?.deload && last.date >= cycle.startDate && isSameRange(last.prescription, range);
  return { ...(doneWithCycle ? REP_RANGES[nextPhaseOf(programme)] : range), itemId: null, deload: false };
}

/** Outside the plan an exercise is done in its last range, or the one that its last reps fit, or else the phase's. */
export function rangeOffPlan(exercise: Exercise, adviceState: AdviceState | null, phase: Phase): RepRange {
  if (!adviceState) return REP_RANGES[phase];
  const { prescription, sets } = basisOf(adviceState);
  if (prescription) return { repLow: prescription.repLow, repHigh: prescription.repHigh };
  const counts = workingSets(sets)
    .filter((set) => isSameWeight(set, adviceState.working))
    .map(({ reps }) => reps);
  const reaches = (range: RepRange) => Math.max(...counts) >= countOf(exercise, range.repLow);
  const { strength, hypertrophy, endurance } = REP_RANGES;
  if (!reaches(hypertrophy)) return strength;
  return Math.min(...counts) > countOf(exercise, hypertrophy.repHigh) ? endurance : hypertrophy;
}
