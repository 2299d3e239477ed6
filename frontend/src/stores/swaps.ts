import { swapExercise, type Swap } from "@workout/engine/swaps";
import { workoutItems } from "@workout/engine/workout";
import { write } from "@/db/database";
import { suggestedKg } from "./advice";
import { changePlanIn } from "./plan";
import { changeWorkoutIn, useWorkout } from "./workout";

/** An item that is in the open workout changes there too, and takes its weight from the new exercise's own history. */
export const swapPlanItem = (swap: Omit<Swap, "suggestedWeight">): Promise<void> =>
  write(async (transaction) => {
    const { itemId, exerciseId } = swap;
    const { open } = useWorkout.getState();
    const inHand = open && workoutItems(open).find(({ id }) => id === itemId);
    await changePlanIn(transaction, (programme, { today }) =>
      swapExercise(programme, {
        ...swap,
        suggestedWeight: inHand ? suggestedKg({ ...inHand, exerciseId }, today) : null,
      }),
    );
    if (inHand) await changeWorkoutIn(transaction, { type: "swapped", itemId, exerciseId });
  });
