import { catalog, isExerciseId, type Exercise } from "../catalog";
import { usesBar } from "../weights";
import type { Lift } from "./lift";
import type { Load } from "./load";
import { nextEasier } from "./loading";
import { isHarder } from "./resistance";
import type { Advice } from "./types";

/** Of the same movement, the one that passes and is nearest in difficulty; a staple on a tie. */
function closestTo(exercise: Exercise, passes: (other: Exercise) => boolean): string | null {
  if (!isExerciseId(exercise.id)) return null;
  const distance = ({ difficulty, tier }: Exercise) =>
    Math.abs(difficulty - exercise.difficulty) + (tier === "staple" ? 0 : 0.5);
  const alike = catalog.filter(
    (other) => other.movement === exercise.movement && other.timed === exercise.timed && passes(other),
  );
  return alike.sort((a, b) => distance(a) - distance(b))[0]?.id ?? null;
}

/** The chain's easier step. Without one, a move that is free of the bar, or else simply an easier one. */
export const easierThan = (exercise: Exercise): Advice["otherExercise"] => ({
  way: "easier",
  exerciseId:
    exercise.progressionOf ??
    closestTo(
      exercise,
      (other) => !usesBar(other) && other.difficulty < exercise.difficulty + Number(usesBar(exercise)),
    ),
});

/** The chain's harder step. Without one, a harder move with the same weights. */
const harderThan = (exercise: Exercise): Advice["otherExercise"] => ({
  way: "harder",
  exerciseId:
    exercise.nextProgression ??
    closestTo(
      exercise,
      (other) => other.equipment[0] === exercise.equipment[0] && other.difficulty > exercise.difficulty,
    ),
});

/** Another exercise, for a trainee whom no weight on this one will suit. */
export function otherExerciseFor(lift: Lift, load: Load): Advice["otherExercise"] {
  const { exercise, adviceState, basis, working, isNewRange, repLow } = lift;
  if (load.needsHarderExercise) return harderThan(exercise);
  // Someone who missed a lower range has no hope of a higher one at the same weight.
  const isFailing = isNewRange
    ? adviceState.misses > 0 && repLow > (basis.prescription?.repLow ?? repLow)
    : adviceState.misses === 2;
  const goesLighter = isHarder(exercise, working, load.weight) || nextEasier(lift, working) !== null;
  return isFailing && !goesLighter ? easierThan(exercise) : null;
}
