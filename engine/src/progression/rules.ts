import type { Exercise } from "../catalog";
import type { Unit } from "../profile";
import {
  barbellFor,
  emptyBar,
  exactValue,
  formatWeight,
  isHeavier,
  isSameWeight,
  loadAtLeast,
  loadAtMost,
  mostIn,
  nearestHalf,
  shownValue,
  SMALL_STEP,
  usesBarbell,
  weightOf,
  type Rack,
  type Weight,
} from "../weights";
import { countOf, isHarder, isSameRange, isUnloaded, maxFactor, repsOf } from "./effort";
import { doneSets, type RepRange } from "./performance";
import { plannedSetsOf } from "./adviceState";
import type { AdviceRequest, AdviceState, Suggestion } from "./types";
import { formatCount, formatLoad, formatRange, formatSets } from "./wording";

/** A request for an exercise that has a history. */
export interface Lift extends AdviceRequest {
  adviceState: AdviceState;
  rack: Rack;
}

/** A suggestion on its way. `because` follows the last session's sets in the reason. */
export interface Proposal extends Omit<Suggestion, "weight" | "reason"> {
  weight: Weight;
  because: string;
}

const DROP_TO = 0.9;
const MOST_CONVERSION_GAIN = 1.15;

export function stepOf({ pattern }: Exercise, unit: Unit): number {
  return SMALL_STEP[unit] * (pattern === "squat" || pattern === "hinge" ? 2 : 1);
}

/** A weight moved by `change` in the trainee's unit, within what can be logged. */
export function moved(weight: Weight, change: number, unit: Unit): Weight {
  const value = Math.max(0, shownValue(weight, unit) + change);
  return value > mostIn(unit) ? weight : weightOf(value, unit);
}

export const propose = (
  lift: Lift,
  action: Proposal["action"],
  weight: Weight,
  because: string,
): Proposal => ({
  action,
  weight,
  because,
  goal: countOf(lift.exercise, lift.repHigh),
});

export const hold = (lift: Lift, because: string): Proposal =>
  propose(lift, "hold", lift.adviceState.working, because);

/** Never below the empty bar, or below the lighter one that the trainee has lifted. */
function aboveTheBar({ exercise, adviceState, unit, ownEquipment }: Lift, weight: Weight): Weight {
  if (!usesBarbell(exercise)) return weight;
  const bar = emptyBar(barbellFor(unit, ownEquipment ?? null));
  const floor = isHeavier(bar, adviceState.lightest) ? adviceState.lightest : bar;
  return isHeavier(floor, weight) ? floor : weight;
}

/** Rounds down to a real load. Below the lightest there is, the trainee keeps the lighter of that and their own. */
export function realLoadUnder(lift: Lift, kg: number): Weight {
  const { rack, adviceState, exercise } = lift;
  const under = loadAtMost(rack, kg);
  if (under) return under;
  if (usesBarbell(exercise)) return aboveTheBar(lift, weightOf(0, lift.unit));
  const lightest = loadAtLeast(rack, 0);
  return lightest && isHeavier(adviceState.working, lightest) ? lightest : adviceState.working;
}

function up(lift: Lift): Proposal {
  const { exercise, adviceState, unit } = lift;
  if (isUnloaded(exercise, adviceState.working)) {
    return hold(lift, `top of the range, so ${exercise.timed ? "go longer" : "add reps"}`);
  }
  const step = stepOf(exercise, unit);
  const assisted = exercise.loadType === "assisted";
  const weight = moved(adviceState.working, assisted ? -step : step, unit);
  if (isSameWeight(weight, adviceState.working)) {
    return hold(lift, `top of the range, with ${assisted ? "no help left to take away" : "no more to add"}`);
  }
  const change = assisted
    ? `take ${Math.min(step, shownValue(adviceState.working, unit))} ${unit} of help away`
    : `add ${step} ${unit}`;
  return propose(lift, "increase", weight, `top of the range, ${change}`);
}

function down(lift: Lift): Proposal {
  const { exercise, adviceState, unit } = lift;
  const { working } = adviceState;
  const twice = `below ${formatCount(exercise, countOf(exercise, lift.repLow))} two sessions running`;
  const step = stepOf(exercise, unit);
  const dropped = weightOf(nearestHalf(exactValue(working.weightKg, unit) * DROP_TO), unit);
  const assisted = exercise.loadType === "assisted";
  const weight = assisted ? moved(working, step, unit) : aboveTheBar(lift, dropped);
  if (!isHarder(exercise, working, weight)) {
    return hold(lift, isUnloaded(exercise, working) ? twice : `${twice}, but it goes no lighter`);
  }
  const change = assisted
    ? `add ${step} ${unit} of help`
    : weight === dropped
      ? "drop 10% and build back up"
      : "drop to the empty bar";
  return propose(lift, "decrease", weight, `${twice}, ${change}`);
}

/** The reps that a converted weight should allow: 11 for 8–12, 17 for 12–20, and a safe 7 for 4–6. */
const repsToConvertFor = ({ repLow, repHigh }: RepRange) => Math.max(7, (repLow + repHigh) / 2 + 1);

function convert(lift: Lift): Proposal {
  const { exercise, adviceState, unit } = lift;
  const { last, working } = adviceState;
  const newRange = `the range is now ${formatRange(exercise, lift)}`;
  if (exercise.loadType === "assisted" || working.weightKg === 0) return hold(lift, newRange);
  const maxKg = Math.max(
    ...doneSets(last.sets).map(
      (set) => set.weightKg * maxFactor(Math.min(repsOf(exercise, set.reps), last.repHigh)),
    ),
  );
  const kg = Math.min(maxKg / maxFactor(repsToConvertFor(lift)), working.weightKg * MOST_CONVERSION_GAIN);
  const real = realLoadUnder(lift, kg);
  // Off a bar, what was lifted is a real load too: rounding must not make a heavier phase lighter.
  const isProven = !usesBarbell(exercise) && !isHeavier(working, weightOf(kg, "kg"));
  const weight = isProven && isHeavier(working, real) ? working : real;
  return propose(
    lift,
    "convert",
    weight,
    `${newRange}, which converts to ${formatLoad(exercise, weight, unit)}`,
  );
}

function whyHold({ exercise, adviceState, unit, repLow }: Lift): string {
  const { last, working, missed } = adviceState;
  const planned = doneSets(plannedSetsOf(last));
  if (missed) return `a set fell below ${formatCount(exercise, countOf(exercise, repLow))}, so try it again`;
  if (planned.length < last.plannedSets)
    return `${planned.length} of ${last.plannedSets} sets done, so repeat it`;
  if (isUnloaded(exercise, working)) return "in the range, so keep building";
  if (planned.some((set) => isHarder(exercise, working, set))) {
    return `not every set was at ${formatWeight(working, unit)}, so stay there`;
  }
  return "in the range, so keep the weight";
}

/** The rule's own number, before any choice of the trainee's. */
export function byTheRules(lift: Lift): Proposal {
  if (!isSameRange(lift.adviceState.last, lift)) return convert(lift);
  if (lift.adviceState.verdict === "up") return up(lift);
  return lift.adviceState.verdict === "down" ? down(lift) : hold(lift, whyHold(lift));
}

export const reasonFor = ({ exercise, adviceState, unit }: Lift, { because }: Proposal): string =>
  `${formatSets(exercise, adviceState.last.sets, unit)}: ${because}.`;
