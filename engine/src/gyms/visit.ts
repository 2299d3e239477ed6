// Training somewhere else. A visit changes how sessions are trained, and never the plan.
import * as v from "valibot";
import { exerciseById, isExerciseId } from "../catalog";
import { plusDays, type LocalDate } from "../dates";
import { itemsOf, mapItems, substitutesFor, type PlanSession, type Programme } from "../plan";
import { straightSets } from "../plan/limits";
import { gearOf } from "../profile";
import { obstacleTo, withStandIn } from "../swaps";
import type { GymEquipment } from "./gym";

export const VISIT_DAYS = { today: 1, week: 7 } as const;
export type VisitLength = keyof typeof VISIT_DAYS;

export const visitSchema = v.object({
  gymId: v.string(),
  from: v.string(),
  until: v.string(),
  /** The trainee's own stand-ins, by the id of the exercise in the plan. */
  picks: v.record(v.string(), v.pipe(v.string(), v.check(isExerciseId))),
});
export type Visit = v.InferOutput<typeof visitSchema>;

/** A visit from today. Changing the length of one that is under way keeps its picks. */
export function visitTo(gymId: string, length: VisitLength, today: LocalDate, current: Visit | null): Visit {
  const { from, picks } = current?.gymId === gymId ? current : { from: today, picks: {} };
  return { gymId, from, until: plusDays(today, VISIT_DAYS[length] - 1), picks };
}

export const withPick = (visit: Visit, plannedId: string, exerciseId: string): Visit => ({
  ...visit,
  picks: { ...visit.picks, [plannedId]: exerciseId },
});

/**
 * A session as it is trained in another gym. What fits stays, the rest gets a stand-in, and what has none is left out.
 * Items keep their ids.
 */
export function sessionAt(
  session: PlanSession,
  gym: GymEquipment,
  picks: Visit["picks"],
  programme: Programme,
): PlanSession {
  const gear = gearOf(gym);
  const taken = new Set(itemsOf(session).map(({ exerciseId }) => exerciseId));
  const picked = mapItems(session, (item) => {
    const pick = picks[item.exerciseId];
    if (!pick || taken.has(pick) || obstacleTo(exerciseById(pick), programme, gear)) return item;
    taken.delete(item.exerciseId);
    taken.add(pick);
    return withStandIn(item, pick);
  });
  const substitutes = substitutesFor({ blocks: picked }, programme, gear);
  const blocks = picked.flatMap((block) => {
    const items = block.items
      .filter(({ id }) => substitutes.get(id) !== null)
      .map((item) => withStandIn(item, substitutes.get(item.id)?.id ?? item.exerciseId));
    return items.length === block.items.length ? [{ items }] : straightSets(block, items);
  });
  return { ...session, blocks };
}
