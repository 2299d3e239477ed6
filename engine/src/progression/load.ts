import { exactValue, isOwnRack, isSameWeight, loadAtLeast, usesStack, type Weight } from "../weights";
import { easingOn } from "./breaks";
import { countsAt, heaviestMissOf } from "./judge";
import type { Lift } from "./lift";
import {
  easedBy,
  easierNear,
  harderNear,
  hardnessOf,
  isOverDouble,
  nextHarder,
  noHarderThan,
  withinDouble,
} from "./loading";
import { doneSets, type Effort } from "./performance";
import { countOf, repsNeededFor, repsOf } from "./reps";
import { easierOf, isHarder, liftsTheBody } from "./resistance";
import { DROP_TO, type Suggestion } from "./suggestion";
import type { Stall } from "./types";
import { formatCount, formatLoad } from "./wording";

/** What goes in the entry field. */
export interface Load {
  weight: Weight;
  /** Why, should it differ from the suggestion. */
  why: string;
  /** The count to build to at this weight, where that is past the top of the range. */
  goal?: number;
  /** No next load is within reach. */
  needsHarderExercise?: boolean;
}

/** On real logs a set falls short after 3–6% of steps up to 15%, 10% of those up to 25%, and 16% of larger ones. */
export const BIG_STEP = 1.25 + 1e-9;
const STEP_THAT_NEEDS_MORE_REPS = 4 / 3 + 1e-9;
/** Epley's formula is timid about big steps, so it may ask for only this many reps past the range. */
const MOST_REPS_TO_BUILD = 8;
/** Added to a drop, so that midway between two loads it takes the heavier. */
const TIE_BREAK_KG = 0.001;

const nearestIsWhy = (lift: Lift, weight: Weight): Load => ({
  weight,
  why: isOwnRack(lift.rack) ? "the nearest you own" : "the nearest real weight",
});

/** The effort that the trainee gave last time's final set, if that was at the working weight. */
export function lastEffortOf({ basis, working }: Lift): Effort | null {
  const final = doneSets(basis.sets).at(-1);
  return final && isSameWeight(final, working) ? final.effort : null;
}

/** How many times as hard a step makes the lift. Beside the body, a plate on a push-up is never a big one. */
function sizeOf(lift: Lift, step: Weight): number {
  const { exercise, working } = lift;
  const isMeasurable = exercise.loadType === "external" ? working.weightKg > 0 : liftsTheBody(exercise);
  return isMeasurable ? hardnessOf(lift, step, working) : 1;
}

/** A stack's pins are a guess until they are lifted, so a step passes over one such guess for a sure one. */
function surePinBeyond(lift: Lift, step: Weight): Weight | null {
  const { exercise, adviceState, unit } = lift;
  const wasLifted = ({ weightKg }: Weight) => adviceState.lifted[unit].includes(exactValue(weightKg, unit));
  const beyond = usesStack(exercise) && !wasLifted(step) ? nextHarder(lift, step) : null;
  return beyond && wasLifted(beyond) && sizeOf(lift, beyond) <= BIG_STEP ? beyond : null;
}

function stepUp(lift: Lift, suggested: Weight): Load {
  const { exercise, basis, working, unit, repLow, repHigh } = lift;
  // A weak extra set holds nothing back, unless it is the only one at the weight.
  const counts = countsAt(basis, working);
  const topped = counts.filter((count) => count >= countOf(exercise, repHigh));
  const weakest = Math.min(...(topped.length > 0 ? topped : counts));
  const smallest = nextHarder(lift, working);
  if (!smallest || isOverDouble(lift, smallest, working)) {
    const why = smallest
      ? `your next weight, ${formatLoad(exercise, smallest, unit)}, is over double, so add reps`
      : "you own nothing heavier, so add reps";
    return {
      weight: working,
      why,
      goal: Math.max(weakest + countOf(exercise, 1), countOf(exercise, repHigh)),
      needsHarderExercise: true,
    };
  }

  const nearest = withinDouble(lift, harderNear(lift, working, suggested.weightKg) ?? smallest, working);
  if (Math.max(sizeOf(lift, suggested), sizeOf(lift, nearest)) <= BIG_STEP) {
    const sure = surePinBeyond(lift, nearest);
    return sure
      ? { weight: sure, why: "the next weight that you have used here" }
      : nearestIsWhy(lift, nearest);
  }

  const size = sizeOf(lift, smallest);
  const needed = Math.min(repsNeededFor(repLow, size), repHigh + MOST_REPS_TO_BUILD);
  if (size <= STEP_THAT_NEEDS_MORE_REPS || repsOf(exercise, weakest) >= needed) {
    return { weight: smallest, why: "the smallest real step, since this lift is light" };
  }
  const goal = countOf(exercise, needed);
  const jump = formatLoad(exercise, smallest, unit);
  return {
    weight: working,
    why: `${jump} is a big jump, so first build to ${formatCount(exercise, goal)}`,
    goal,
  };
}

/** A step up, as the trainee's word on last time's final set changes it. */
function feltStepUp(lift: Lift, step: Load): Load {
  const { exercise, working } = lift;
  const effort = lastEffortOf(lift);
  if (!isHarder(exercise, step.weight, working)) return step;
  if (effort === "hard") return { weight: working, why: "it felt too hard, so the step waits" };
  const further = effort === "easy" && nextHarder(lift, step.weight);
  return further && sizeOf(lift, further) <= BIG_STEP && !isOverDouble(lift, further, working)
    ? { weight: further, why: "it felt too easy, so take a bigger step" }
    : step;
}

/** What was lifted can be lifted again, unless the trainee's list has only lighter loads to make it with. */
const heldWeight = (lift: Lift): Weight => {
  const listed = isOwnRack(lift.rack) ? noHarderThan(lift, lift.working.weightKg) : null;
  return listed && !isSameWeight(listed, lift.working) ? listed : lift.working;
};

function stepDown(lift: Lift, suggested: Weight): Load {
  const { exercise, basis, working } = lift;
  const missed = heaviestMissOf(exercise, basis, working);
  // The suggestion starts from the set that was missed, and a back-off set is no measure of the top one.
  const isBackOffMiss =
    exercise.loadType === "external" && missed !== null && isHarder(exercise, working, missed);
  const kg = isBackOffMiss
    ? (loadAtLeast(lift.rack, working.weightKg * DROP_TO) ?? working).weightKg
    : suggested.weightKg + TIE_BREAK_KG;
  const lighter = easierNear(lift, working, kg);
  if (!lighter) return { weight: working, why: "there is no lighter weight" };
  return isBackOffMiss
    ? { weight: lighter, why: "only a back-off set fell short" }
    : nearestIsWhy(lift, lighter);
}

function realLoad(lift: Lift, { action, weight }: Suggestion): Load {
  const { working } = lift;
  const held = heldWeight(lift);
  if (action === "increase") {
    const step = feltStepUp(lift, stepUp(lift, weight));
    return isSameWeight(step.weight, working) ? { ...step, weight: held } : step;
  }
  if (isSameWeight(weight, working)) return nearestIsWhy(lift, held);
  if (action === "convert")
    return { weight: withinDouble(lift, weight, working), why: "at most double last time" };
  return stepDown(lift, weight);
}

function chosenLoad({ choices, basis, working, isNewRange }: Lift, stall: Stall | null): Load | null {
  if (isNewRange && choices?.keepWeightOf === basis.date)
    return { weight: working, why: "you chose to keep it" };
  if (!stall?.isAccepted || stall.remedy.kind === "variant") return null;
  return { weight: stall.remedy.weight, why: "to get past the stall" };
}

/** The suggestion, made real and safe. */
export function loadFor(lift: Lift, suggestion: Suggestion, stall: Stall | null): Load {
  const { exercise, date, adviceState, workoutDates } = lift;
  const load = chosenLoad(lift, stall) ?? realLoad(lift, suggestion);
  const easing = easingOn(date, adviceState.last.date, workoutDates);
  if (!easing && !lift.deload) return load;

  // In a new range, the converted weight stands for the working weight.
  const base = lift.isNewRange && easing ? load.weight : heldWeight(lift);
  const rested: Load = easing
    ? {
        weight: easedBy(lift, base, 1 - easing.percent / 100),
        why: `easing back in after ${easing.daysAway} days off`,
      }
    : { weight: base, why: "in a deload the step waits" };
  return easierOf(exercise, load.weight, rested.weight) === load.weight && load.goal === undefined
    ? load
    : rested;
}
