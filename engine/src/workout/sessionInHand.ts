import { itemsOf, straightSets, type PlanSession } from "../plan";
import { withStandIn } from "../swaps";
import type { OpenWorkout } from "./openWorkout";

/** A plan session as the open workout has it: with that day's limits and stand-ins, and the pairs that were split since. */
export function sessionInHand(session: PlanSession, open: OpenWorkout): PlanSession {
  const planned = new Map(itemsOf(session).map((item) => [item.id, item]));
  const blocks = open.blocks.flatMap((block) => {
    const items = block.items.flatMap(({ id, exerciseId, sets, restSec }) => {
      const item = planned.get(id);
      return item ? [{ ...withStandIn(item, exerciseId), sets, restSec }] : [];
    });
    return items.length > 1 && !block.oneAtATime ? [{ items }] : straightSets({ items });
  });
  return { ...session, blocks, cardio: open.cardio && session.cardio };
}
