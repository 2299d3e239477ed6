import { exerciseById } from "../catalog";
import { isSameWeight, type Weight } from "../weights";
import { countForHarderStep, hasOutgrown } from "./adviceState";
import { plannedCountOf, plannedSetsOf } from "./judge";
import type { Lift } from "./lift";
import { doneSets } from "./performance";
import { isUnloaded } from "./resistance";
import { hasEarnedStep } from "./suggestion";
import { formatCount } from "./wording";

/** The sets that fell short of the goal last time, when only reps were missing. */
function shortfalls(lift: Lift, load: Weight, goal: number): { setNo: number; short: number }[] {
  const { basis, working, isNewRange } = lift;
  const sets = doneSets(plannedSetsOf(basis));
  const comparable =
    !isNewRange &&
    isSameWeight(load, working) &&
    sets.length === plannedCountOf(basis) &&
    sets.every((set) => isSameWeight(set, working));
  if (!comparable) return [];
  return sets
    .map((set, index) => ({ setNo: index + 1, short: goal - set.reps }))
    .filter(({ short }) => short > 0);
}

/** What earns the next step, in the trainee's own numbers. */
export function nextStepFor(lift: Lift, load: Weight, goal: number): string {
  const { exercise } = lift;
  if (lift.deload) return "A deload counts neither for nor against you.";
  const unloaded = isUnloaded(exercise, load);
  if (unloaded && hasEarnedStep(lift)) {
    if (exercise.nextProgression === null) return "Beat last time on each set, or add a little weight.";
    const harder = exerciseById(exercise.nextProgression).name;
    if (hasOutgrown(exercise, lift.adviceState))
      return `You have reached the mark for ${harder}, if your level and equipment allow it.`;
    const count = formatCount(exercise, countForHarderStep(exercise, lift.repHigh));
    return `${count} in one set is the mark for ${harder}.`;
  }
  const prize = unloaded ? "the top of the range" : "the next step";
  const missing = shortfalls(lift, load, goal);
  if (missing.length === 0 || missing.length > 2) {
    return `For ${prize}: ${formatCount(exercise, goal)} on every set.`;
  }
  const more = missing.map(({ setNo, short }) => {
    const noun = exercise.timed ? "second" : "rep";
    return `${short} more ${noun}${short === 1 ? "" : "s"} on set ${setNo}`;
  });
  return `For ${prize}: ${more.join(" and ")}.`;
}
