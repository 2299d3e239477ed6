import { exerciseById } from "../catalog";
import {
  findItem,
  isFocusItem,
  itemsOf,
  mapItems,
  PlanError,
  type PlanItem,
  type PlanSession,
  type Programme,
  type SwapScope,
} from "../plan";
import { draftCycle } from "../plan/draft";
import { isOpen, isPlanned, plannedId, withSessions } from "../plan/queue";
import { leadAlike } from "../plan/volume";
import { checkAllowed } from "./obstacles";

export interface Swap {
  itemId: string;
  exerciseId: string;
  scope: SwapScope;
  /** Kilograms, from the new exercise's own history. For a swap in the session in progress. */
  suggestedWeight?: number | null;
}

/** An item with another exercise for one day, for showing and training. It is never stored in the plan. */
export const withStandIn = (item: PlanItem, exerciseId: string): PlanItem =>
  exerciseId === item.exerciseId
    ? item
    : { ...item, exerciseId, swappedFrom: item.exerciseId, swapScope: "session", suggestedWeight: null };

const holdsElsewhere = (session: PlanSession, item: PlanItem, exerciseId: string) =>
  itemsOf(session).some((other) => other !== item && other.exerciseId === exerciseId);

/**
 * The exercise that has an item's place in the sessions to come. A workout under way keeps its exercises when an
 * exclusion or an edit changes the plan around it.
 */
function successorOf(item: PlanItem, home: PlanSession, to: string, { cycle, memory }: Programme): string {
  const own = plannedId(item);
  const ahead = cycle.sessions.filter(isPlanned);
  if (ahead.some((session) => itemsOf(session).some((other) => plannedId(other) === own))) return own;
  const standIn = memory.lineup.find(({ dayNo, standsInFor }) => dayNo === home.dayNo && standsInFor === own);
  if (standIn) return standIn.exerciseId;
  const familiar = new Set(itemsOf(home).map(plannedId));
  const sameDay = ahead.find(({ dayNo, kind }) => dayNo === home.dayNo && kind === home.kind);
  const wanted = exerciseById(own);
  const newcomers = (sameDay ? itemsOf(sameDay) : [])
    .filter((other) => !familiar.has(plannedId(other)) && !isFocusItem(other, sameDay!, { cycle, memory }))
    .map((other) => exerciseById(plannedId(other)))
    .filter((other) => leadAlike(other, wanted));
  const newcomer = newcomers.find(({ pattern }) => pattern === wanted.pattern) ?? newcomers[0];
  if (newcomer) return newcomer.id;
  // In another split the day itself is gone, and the swap falls where a new draft would put it.
  const cycleSwaps = [...memory.cycleSwaps, { from: own, to }];
  return draftCycle(cycle, { ...memory, cycleSwaps }).memory.cycleSwaps.at(-1)?.from ?? own;
}

/**
 * Replaces an item's exercise in its session, or in every open session of the cycle. The item
 * keeps its id, so sets already logged stay with it under their own exercise.
 */
export function swapExercise(programme: Programme, swap: Swap): Programme {
  const { session: home, item: chosen } = findItem(programme, swap.itemId);
  const to = exerciseById(swap.exerciseId);
  if (!isOpen(home)) throw new PlanError("A finished session cannot be changed.");
  if (holdsElsewhere(home, chosen, to.id)) throw new PlanError(`${to.name} is already in this session.`);
  checkAllowed(to, programme);

  const isForCycle = swap.scope === "cycle";
  const from =
    isForCycle && !isPlanned(home) ? successorOf(chosen, home, to.id, programme) : plannedId(chosen);
  const earlier = programme.memory.cycleSwaps;
  const others = earlier.filter((other) => other.from !== from && other.from !== plannedId(chosen));
  const cycleSwaps = !isForCycle ? earlier : from === to.id ? others : [...others, { from, to: to.id }];

  // An item says how it departs from the cycle, so that drafting the sessions again gives them back as they are.
  function swapped(item: PlanItem): PlanItem {
    const original = plannedId(item);
    const usual = cycleSwaps.find((other) => other.from === original)?.to ?? original;
    const swapScope = to.id !== usual ? swap.scope : to.id === original ? null : "cycle";
    return {
      ...item,
      exerciseId: to.id,
      suggestedWeight: item === chosen ? (swap.suggestedWeight ?? null) : null,
      swappedFrom: swapScope && original,
      swapScope,
    };
  }
  const sessions = programme.cycle.sessions.map((session) => {
    const isReached = isForCycle && isPlanned(session);
    const target =
      session === home
        ? chosen
        : isReached
          ? itemsOf(session).find((item) => plannedId(item) === from)
          : null;
    if (!target) return session;
    const isDouble = holdsElsewhere(session, target, to.id);
    // A session that has the new exercise already goes back to its own.
    const changed = isDouble ? unswapped(target, session) : swapped(target);
    return { ...session, blocks: mapItems(session, (item) => (item === target ? changed : item)) };
  });
  const changed = withSessions(programme, sessions);
  return isForCycle ? { ...changed, memory: { ...programme.memory, cycleSwaps } } : changed;
}

function unswapped(item: PlanItem, session: PlanSession): PlanItem {
  const exerciseId = plannedId(item);
  return item.swapScope === "cycle" && !holdsElsewhere(session, item, exerciseId)
    ? { ...item, exerciseId, swappedFrom: null, swapScope: null }
    : item;
}
