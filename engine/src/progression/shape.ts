import { isSameWeight, nearestLoad, type Weight } from "../weights";
import type { Lift } from "./lift";
import { hardnessOf, scaledKg } from "./loading";
import { doneSets, weightIn, type LoggedSet } from "./performance";
import { countOf, FAR_OVER_REPS } from "./reps";
import { easierOf, isHarder } from "./resistance";

/** A set of today, laid out after one of last time's. */
export interface ShapedSet {
  weight: Weight;
  /** Last time's set in this place, unless that was in another range. */
  lastTime: LoggedSet | null;
}

/** A lighter set on the way to the weight, which the trainee would not repeat by choice. */
const isSearch = ({ exercise, adviceState, repHigh }: Lift, set: LoggedSet): boolean =>
  adviceState.isFirstSession ||
  set.effort === "easy" ||
  set.reps >= countOf(exercise, repHigh + FAR_OVER_REPS);

/**
 * Today's sets in last time's shape: its ramp, its sets at the working weight and its back-off sets, scaled to
 * today's load. With fewer sets the ramp goes first; with more, the final set repeats. A deload has straight sets.
 */
export function shapedSets(lift: Lift, load: Weight, count: number): ShapedSet[] {
  const { exercise, working, rack, deload, isNewRange } = lift;
  // Work with no prescription that is outside the range, such as a ramp to a single, is no model for it.
  const isStraight = deload || (isNewRange && !lift.basis.prescription);
  const done = doneSets(lift.basis.sets);
  const rampLength = done.findIndex((set) => !isHarder(exercise, working, set));
  const cut = Math.min(rampLength, Math.max(0, done.length - count));

  function weightFor(set: LoggedSet, index: number): Weight {
    const isLighter = isHarder(exercise, working, set) && !(index < rampLength && isSearch(lift, set));
    if (!isLighter || isStraight) return load;
    if (isSameWeight(load, working) || set.weightKg === 0) return easierOf(exercise, load, weightIn(set));
    const scaled = nearestLoad(rack, scaledKg(lift, load, hardnessOf(lift, set, working)));
    return scaled ? easierOf(exercise, load, scaled) : load;
  }

  return Array.from({ length: count }, (_, position) => {
    const index = Math.min(position + cut, done.length - 1);
    const set = done[index];
    const weight = set ? weightFor(set, index) : load;
    return { weight, lastTime: set && !isNewRange ? set : null };
  });
}
