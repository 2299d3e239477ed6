import { isSmallLift, type Exercise } from "../catalog";
import type { Unit } from "../profile";
import {
  exactValue,
  isHeavier,
  isSameWeight,
  loadAtLeast,
  mostIn,
  nearestHalf,
  shownValue,
  SMALL_STEP,
  usesBar,
  weightOf,
  type Weight,
} from "../weights";
import { heaviestMissOf, isTopped, plannedCountOf, plannedSetsOf } from "./judge";
import type { Lift } from "./lift";
import { noHarderThan } from "./loading";
import { doneSets, type RepRange } from "./performance";
import { countOf, maxFactor, middleOf, repsOf } from "./reps";
import { easierOf, isHarder, isUnloaded, loggedKgFor, resistanceKg } from "./resistance";
import type { Action } from "./types";
import { formatCount, formatLoad, formatRange } from "./wording";

/** The progression rule's own number. `because` follows the last session's sets in the reason. */
export interface Suggestion {
  action: Action;
  weight: Weight;
  because: string;
}

export const DROP_TO = 0.9;
const MOST_CONVERSION_GAIN = 1.15;
/** Past this, a set of work with no prescription says little more about strength. */
const MOST_REPS_COUNTED = 20;
/** A range that ends here or lower is too heavy for a small lift. */
export const HEAVY_REP_HIGH = 6;

const stepOf = ({ pattern }: Exercise, unit: Unit): number =>
  SMALL_STEP[unit] * (pattern === "squat" || pattern === "hinge" ? 2 : 1);

/** A weight moved by `change` in the trainee's unit, within what can be logged. */
function moved(weight: Weight, change: number, unit: Unit): Weight {
  const value = Math.max(0, shownValue(weight, unit) + change);
  return value > mostIn(unit) ? weight : weightOf(value, unit);
}

const hold = ({ working }: Lift, because: string): Suggestion => ({
  action: "hold",
  weight: working,
  because,
});

function up(lift: Lift): Suggestion {
  const { exercise, working, unit } = lift;
  if (isUnloaded(exercise, working)) {
    return hold(lift, `top of the range, so ${exercise.timed ? "go longer" : "add reps"}`);
  }
  const step = stepOf(exercise, unit);
  const assisted = exercise.loadType === "assisted";
  const weight = moved(working, assisted ? -step : step, unit);
  if (!isHarder(exercise, weight, working)) {
    return hold(lift, `top of the range, with ${assisted ? "no help left to take away" : "no more to add"}`);
  }
  const change = assisted
    ? `take ${Math.min(step, shownValue(working, unit))} ${unit} of help away`
    : `add ${step} ${unit}`;
  return { action: "increase", weight, because: `top of the range, ${change}` };
}

/** The empty bar, or the lighter one that the trainee has lifted. Null off a bar. */
const emptyBarOf = ({ exercise, rack }: Lift): Weight | null =>
  usesBar(exercise) ? loadAtLeast(rack, 0) : null;

function down(lift: Lift, missed: Weight): Suggestion {
  const { exercise, working, unit } = lift;
  const twice = `below ${formatCount(exercise, countOf(exercise, lift.repLow))} two sessions running`;
  const step = stepOf(exercise, unit);
  const dropped = weightOf(nearestHalf(exactValue(missed.weightKg, unit) * DROP_TO), unit);
  const bar = emptyBarOf(lift);
  const [lowered, change] =
    exercise.loadType === "assisted"
      ? [moved(missed, step, unit), `add ${step} ${unit} of help`]
      : bar && isHeavier(bar, dropped)
        ? [bar, "drop to the empty bar"]
        : [dropped, "drop 10% and build back up"];
  const weight = easierOf(exercise, working, lowered);
  if (!isHarder(exercise, missed, weight)) {
    return hold(lift, isUnloaded(exercise, working) ? twice : `${twice}, but it goes no lighter`);
  }
  const stay = `so go back to ${formatLoad(exercise, working, unit)}`;
  return { action: "decrease", weight, because: `${twice}, ${weight === working ? stay : change}` };
}

/** The reps that a converted weight should allow: 11 for 8–12, 17 for 12–20, and a safe 7 for 4–6. */
export const repsToConvertFor = (range: RepRange): number => Math.max(7, middleOf(range) + 1);

/** The basis's best estimated 1RM, counting no more reps than the top of its range. */
export function estimatedMaxOf(exercise: Exercise, basis: Lift["basis"], bodyMassKg: number): number {
  const mostReps = basis.prescription?.repHigh ?? MOST_REPS_COUNTED;
  const done = doneSets(basis.sets);
  const lifted = done.filter((set) => set.reps > 0);
  return Math.max(
    ...(lifted.length > 0 ? lifted : done).map(
      (set) =>
        resistanceKg(exercise, set.weightKg, basis.bodyMassKg ?? bodyMassKg) *
        maxFactor(Math.min(repsOf(exercise, set.reps), mostReps)),
    ),
  );
}

function convert(lift: Lift): Suggestion {
  const { exercise, basis, working, unit, bodyMassKg } = lift;
  const range = `${basis.prescription ? "the range is now" : "the range is"} ${formatRange(exercise, lift)}`;
  if (working.weightKg === 0 && exercise.loadType !== "assisted") return hold(lift, range);

  const resistance = Math.min(
    estimatedMaxOf(exercise, basis, bodyMassKg) / maxFactor(repsToConvertFor(lift)),
    resistanceKg(exercise, working.weightKg, bodyMassKg) * MOST_CONVERSION_GAIN,
  );
  const exact = weightOf(loggedKgFor(exercise, resistance, bodyMassKg), "kg");
  const isUpward = !isHarder(exercise, working, exact);
  if (isUpward && basis.prescription?.deload) return hold(lift, `${range}, and a deload is no base for more`);
  if (isUpward && lift.repHigh <= HEAVY_REP_HIGH && isSmallLift(exercise)) {
    return hold(lift, `${range}, but a small lift keeps its weight and goes slowly`);
  }
  const lightest = loadAtLeast(lift.rack, 0) ?? working;
  const real = noHarderThan(lift, exact.weightKg) ?? easierOf(exercise, working, lightest);
  // What was lifted is a real load too, so rounding never makes a heavier range lighter.
  const weight =
    (isUpward && isHarder(exercise, working, real)) || isSameWeight(real, working) ? working : real;
  return {
    action: "convert",
    weight,
    because: `${range}, which converts to ${formatLoad(exercise, weight, unit)}`,
  };
}

function whyHold({ exercise, adviceState, basis, working, repLow }: Lift): string {
  const done = doneSets(plannedSetsOf(basis)).length;
  if (basis.prescription?.deload) return "that was a deload, so start from there";
  if (adviceState.misses > 0) {
    return `a set fell below ${formatCount(exercise, countOf(exercise, repLow))}, so try it again`;
  }
  if (done < plannedCountOf(basis)) return `${done} of ${plannedCountOf(basis)} sets done, so repeat it`;
  return `in the range, so keep ${isUnloaded(exercise, working) ? "building" : "the weight"}`;
}

export const hasEarnedStep = (lift: Lift): boolean =>
  !lift.isNewRange && !lift.basis.prescription?.deload && isTopped(lift.exercise, lift.basis, lift);

export function suggestionFor(lift: Lift): Suggestion {
  if (lift.isNewRange) return convert(lift);
  if (hasEarnedStep(lift)) return up(lift);
  const missed = lift.adviceState.misses === 2 && heaviestMissOf(lift.exercise, lift.basis, lift.working);
  return missed ? down(lift, missed) : hold(lift, whyHold(lift));
}
