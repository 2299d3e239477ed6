import { exerciseById } from "../catalog";
import {
  itemsOf,
  mapItems,
  PlanError,
  type PlanItem,
  type PlanSession,
  type Programme,
  type SwapScope,
} from "../plan";
import { isOpen, plannedId, withSessions } from "../plan/queue";
import { suits } from "../profile";

export interface Swap {
  itemId: string;
  exerciseId: string;
  scope: SwapScope;
  /** Kilograms, from the new exercise's own history. For a swap in the session in progress. */
  suggestedWeight?: number | null;
}

export function findItem({ cycle }: Programme, itemId: string) {
  for (const session of cycle.sessions) {
    const item = itemsOf(session).find(({ id }) => id === itemId);
    if (item) return { session, item, exercise: exerciseById(item.exerciseId) };
  }
  throw new PlanError("That exercise is no longer in your plan.");
}

const holds = (session: PlanSession, exerciseId: string) =>
  itemsOf(session).some((item) => item.exerciseId === exerciseId);

function swapped(item: PlanItem, { itemId, exerciseId, scope, suggestedWeight }: Swap): PlanItem {
  const original = plannedId(item);
  const undone = original === exerciseId;
  return {
    ...item,
    exerciseId,
    suggestedWeight: item.id === itemId ? (suggestedWeight ?? null) : null,
    swappedFrom: undone ? null : original,
    swapScope: undone ? null : scope,
  };
}

/**
 * Replaces an item's exercise in its session, or in every open session of the cycle. The item
 * keeps its id, so sets already logged stay with it under their own exercise.
 */
export function swapExercise(programme: Programme, swap: Swap): Programme {
  const { session: home, item: chosen } = findItem(programme, swap.itemId);
  const { memory } = programme;
  const to = exerciseById(swap.exerciseId);
  if (!isOpen(home)) throw new PlanError("A finished session cannot be changed.");
  if (holds(home, to.id)) throw new PlanError(`${to.name} is already in this session.`);
  if (!suits(to, memory.builtFor)) throw new PlanError(`${to.name} needs equipment that you do not have.`);
  if (memory.excluded.includes(to.id)) throw new PlanError(`You asked never to get ${to.name}.`);

  const from = plannedId(chosen);
  const isTarget = (item: PlanItem) =>
    item === chosen || (swap.scope === "cycle" && plannedId(item) === from);
  const changed = withSessions(
    programme,
    programme.cycle.sessions.map((session) => {
      const target = itemsOf(session).find(isTarget);
      const reachable = session === home || session.status === "planned";
      if (!target || !reachable || holds(session, to.id)) return session;
      const blocks = mapItems(session, (item) => (item === target ? swapped(item, swap) : item));
      return { ...session, blocks };
    }),
  );
  if (swap.scope === "session") return changed;
  const others = memory.cycleSwaps.filter((earlier) => earlier.from !== from);
  const cycleSwaps = from === to.id ? others : [...others, { from, to: to.id }];
  return { ...changed, memory: { ...memory, cycleSwaps } };
}
