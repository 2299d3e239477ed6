import type { Exercise } from "../catalog";
import { isSameWeight, type Weight } from "../weights";
import { doneSets, weightIn, type LoggedSet, type Performance, type RepRange } from "./performance";
import { countOf } from "./reps";
import { hardestOf, isHarder } from "./resistance";

// Every performance here holds only sets of the working kind.

/** Work with no prescription is as planned as it was done. */
export const plannedCountOf = ({ prescription, sets }: Performance): number =>
  prescription?.sets ?? sets.length;

export const plannedSetsOf = (performance: Performance): LoggedSet[] =>
  performance.sets.slice(0, plannedCountOf(performance));

function mostFrequent(exercise: Exercise, first: LoggedSet, done: readonly LoggedSet[]): LoggedSet {
  const timesLifted = (weight: Weight) => done.filter((set) => isSameWeight(set, weight)).length;
  return done.reduce((best, set) => {
    const lead = timesLifted(set) - timesLifted(best);
    return lead > 0 || (lead === 0 && isHarder(exercise, set, best)) ? set : best;
  }, first);
}

/**
 * The heaviest load that reached the bottom of the range, or any rep where there was no range. Failing that,
 * the most frequent load, the harder on a tie. Null if no set was done.
 */
export function workingWeightOf(exercise: Exercise, { prescription, sets }: Performance): Weight | null {
  const done = doneSets(sets);
  if (!done[0]) return null;
  const least = prescription ? countOf(exercise, prescription.repLow) : 1;
  const reached = done.filter((set) => set.reps >= least);
  return weightIn(hardestOf(exercise, reached) ?? mostFrequent(exercise, done[0], done));
}

export function isTopped(exercise: Exercise, performance: Performance, { repHigh }: RepRange): boolean {
  const top = countOf(exercise, repHigh);
  const topped = plannedSetsOf(performance).filter((set) => set.status === "done" && set.reps >= top);
  return topped.length === plannedCountOf(performance);
}

/** The heaviest set that fell below its range. A short set on the ramp was cut short by choice, so it is no miss. */
export function heaviestMissOf(
  exercise: Exercise,
  performance: Performance,
  working: Weight,
): LoggedSet | null {
  const { prescription } = performance;
  if (!prescription || isTopped(exercise, performance, prescription)) return null;
  const least = countOf(exercise, prescription.repLow);
  const done = doneSets(performance.sets);
  const rampEnd = done.findIndex((set) => !isHarder(exercise, working, set));
  return hardestOf(
    exercise,
    done.filter((set, index) => index >= rampEnd && set.reps < least),
  );
}

/** The counts of the done sets at the working weight. */
export const countsAt = ({ sets }: Performance, working: Weight): number[] =>
  sets.filter((set) => set.status === "done" && isSameWeight(set, working)).map((set) => set.reps);
