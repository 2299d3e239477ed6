import { isCustomId } from "@workout/engine/catalog";
import { laterOf, localDateOf } from "@workout/engine/dates";
import { withPick } from "@workout/engine/gyms";
import { findItem, itemsOf, PlanError } from "@workout/engine/plan";
import { gearOf } from "@workout/engine/profile";
import { checkAllowed, obstacleTo, swapExercise, type Swap } from "@workout/engine/swaps";
import { workoutItems } from "@workout/engine/workout";
import { write } from "@/db/database";
import { now } from "@/services/clock";
import { suggestedKg } from "./advice";
import { exerciseOf } from "./customExercises";
import { lastVisit, sessionIn, venueOn } from "./gyms";
import { changePlanIn, currentProgramme } from "./plan";
import { changeWorkoutIn, useWorkout } from "./workout";

/**
 * A swap for the cycle goes to the plan, and so does one for a session in the usual gym. Elsewhere it goes to the visit.
 * The workout in hand follows, and takes any exercise for the day, even one that neither of those could keep.
 */
export const swapPlanItem = (swap: Omit<Swap, "suggestedWeight">): Promise<void> =>
  write(async (transaction) => {
    const { itemId, exerciseId, scope } = swap;
    const programme = currentProgramme();
    const today = localDateOf(now());
    const { session, item } = findItem(programme, itemId);
    const { open } = useWorkout.getState();
    const inHand = open ? workoutItems(open).find(({ id }) => id === itemId) : undefined;
    const venue = open && inHand ? venueOn(open.date, open.gymId) : venueOn(laterOf(session.date, today));
    const gear = venue.gym && gearOf(venue.gym);
    const trained = open && inHand ? workoutItems(open) : itemsOf(sessionIn(venue, session, programme));
    const isDouble = (other: { id: string; exerciseId: string }) =>
      other.id !== itemId && other.exerciseId === exerciseId;

    const exercise = exerciseOf(exerciseId);
    if (trained.some(isDouble)) throw new PlanError(`${exercise.name} is already in this session.`);
    const isOneOff = inHand && scope === "session";
    if (isCustomId(exerciseId) && !isOneOff)
      throw new PlanError("An exercise of your own can stand in for one session, once it has started.");
    const canBeKept =
      !isOneOff ||
      (!isCustomId(exerciseId) && !obstacleTo(exercise, programme, gear) && !itemsOf(session).some(isDouble));

    if (canBeKept && (scope === "cycle" || venue.isUsual)) {
      const suggestedWeight = inHand ? suggestedKg({ ...inHand, exerciseId }, today) : null;
      await changePlanIn(transaction, (plan) => swapExercise(plan, { ...swap, suggestedWeight }));
    } else if (canBeKept && venue.visit) {
      checkAllowed(exercise, programme, gear);
      await lastVisit.setIn(transaction, { visit: withPick(venue.visit, item.exerciseId, exerciseId) });
    }
    if (inHand && inHand.exerciseId !== exerciseId)
      await changeWorkoutIn(transaction, { type: "swapped", itemId, exerciseId });
  });
