import { isSmallLift } from "../catalog";
import {
  hasFullGym,
  isLeftOutOfEndurance,
  isMainLift,
  movesOf,
  placeOf,
  weekOf,
  type Check,
} from "./measures";

/** An earned step comes with the next cycle, as the specification says, whatever that cycle's phase. */
export const suitsPhase: Check = function* ({ profile, cycle, unfocused, earned }) {
  for (const session of weekOf(unfocused, 1))
    for (const move of movesOf(session).filter(({ exerciseId }) => !earned.includes(exerciseId))) {
      const { exercise, exerciseId } = move;
      const found = `${placeOf(session)}: ${exerciseId}`;
      if (cycle.phase === "endurance" && isLeftOutOfEndurance(exercise))
        yield `${found} is no lift for sets of 20`;
      if (cycle.phase !== "strength") continue;
      if (isMainLift(move) && !exercise.heavy)
        yield { gap: "heavy_lifts", detail: `${found} is no main lift for 4–6 reps` };
      if (isSmallLift(exercise) && hasFullGym(profile) && profile.daysPerWeek <= 4)
        yield `${found} is a small lift in strength`;
      if (exercise.timed) yield `${found} is a hold, which has no sets of 4–6`;
    }
};
