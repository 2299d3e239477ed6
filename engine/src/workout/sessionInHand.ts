import { itemsOf, straightSets, type PlanSession } from "../plan";
import type { OpenWorkout } from "./openWorkout";

/** A plan session as the open workout has it: within that day's limits, and with the pairs that were split since. */
export function sessionInHand(session: PlanSession, open: OpenWorkout): PlanSession {
  const planned = new Map(itemsOf(session).map((item) => [item.id, item]));
  const blocks = open.blocks.flatMap((block) => {
    const items = block.items.flatMap(({ id, sets, restSec }) => {
      const item = planned.get(id);
      return item ? [{ ...item, sets, restSec }] : [];
    });
    return items.length > 1 && !block.oneAtATime ? [{ items }] : straightSets({ items });
  });
  return { ...session, blocks, cardio: open.cardio && session.cardio };
}
