import { exerciseById } from "../catalog";
import { isSameWeight } from "../weights";
import { countOf, isHarder, isSameRange, isUnloaded } from "./effort";
import { doneSets } from "./performance";
import type { Lift, Proposal } from "./rules";
import { countForHarderStep, hasOutgrown, plannedSetsOf } from "./adviceState";
import { formatCount } from "./wording";

/** The sets that fell short of the goal last time, when only reps were missing. */
function shortfalls(lift: Lift, { weight, goal }: Proposal): { setNo: number; short: number }[] {
  const { last, working } = lift.adviceState;
  const sets = doneSets(plannedSetsOf(last));
  const comparable =
    isSameRange(last, lift) &&
    isSameWeight(weight, working) &&
    sets.length === last.plannedSets &&
    sets.every((set) => !isHarder(lift.exercise, working, set));
  if (!comparable) return [];
  return sets
    .map((set, index) => ({ setNo: index + 1, short: goal - set.reps }))
    .filter(({ short }) => short > 0);
}

/** What earns the next step, in the trainee's own numbers. */
export function nextStepFor(lift: Lift, proposal: Proposal): string {
  const { exercise } = lift;
  const missing = shortfalls(lift, proposal);
  const unloaded = isUnloaded(exercise, proposal.weight);
  if (unloaded && lift.adviceState.verdict === "up" && isSameRange(lift.adviceState.last, lift)) {
    if (exercise.nextProgression === null) return "Beat last time on each set, or add a little weight.";
    const harder = exerciseById(exercise.nextProgression).name;
    if (hasOutgrown(exercise, lift.adviceState))
      return `You have reached the mark for ${harder}, if your level and equipment allow it.`;
    const count = formatCount(exercise, countForHarderStep(exercise, lift.repHigh));
    return `${count} in one set is the mark for ${harder}.`;
  }
  const prize = unloaded ? "the top of the range" : "the next step";
  if (missing.length === 0 || missing.length > 2) {
    const goal = Math.max(proposal.goal, countOf(exercise, lift.repHigh));
    return `For ${prize}: ${formatCount(exercise, goal)} on every set.`;
  }
  const more = missing.map(({ setNo, short }) => {
    const noun = exercise.timed ? "second" : "rep";
    return `${short} more ${noun}${short === 1 ? "" : "s"} on set ${setNo}`;
  });
  return `For ${prize}: ${more.join(" and ")}.`;
}
