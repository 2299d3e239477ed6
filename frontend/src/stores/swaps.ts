import { itemsOf, nextSession } from "@workout/engine/plan";
import { swapExercise, type Swap } from "@workout/engine/swaps";
import { suggestedKg } from "./exercises";
import { changePlan } from "./plan";

/** In a workout that is under way, the new exercise takes its weight from its own history. */
export const swapPlanItem = (swap: Omit<Swap, "suggestedWeight">) =>
  changePlan((programme, { today }) => {
    const session = nextSession(programme);
    const item =
      session.status === "in_progress" ? itemsOf(session).find(({ id }) => id === swap.itemId) : undefined;
    const suggestedWeight = item ? suggestedKg({ ...item, exerciseId: swap.exerciseId }, today) : null;
    return swapExercise(programme, { ...swap, suggestedWeight });
  });
