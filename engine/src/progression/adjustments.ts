import { daysBetween } from "../dates";
import {
  formatWeight,
  isHeavier,
  isOwnRack,
  isSameWeight,
  loadAbove,
  loadAtLeast,
  loadAtMost,
  loadBelow,
  nearestLoad,
  type Weight,
} from "../weights";
import { countOf, equivalentReps, isHarder, repsOf } from "./effort";
import { hold, moved, propose, realLoadUnder, stepOf, type Lift, type Proposal } from "./rules";
import { plannedSetsOf } from "./adviceState";
import type { Choices } from "./types";
import { formatCount } from "./wording";

export const DAYS_BEFORE_EASING = 21;

/** Longest first. Each tenth off is one step of help on an assisted move. */
const BREAKS = [
  { days: 56, tenthsOff: 2 },
  { days: DAYS_BEFORE_EASING, tenthsOff: 1 },
];

/** Past this a set no longer says much about strength, so the next load is due however far off it is. */
const MOST_REPS_TO_BUILD = 30;

function afterBreak(lift: Lift, proposal: Proposal): Proposal {
  const { exercise, adviceState, unit } = lift;
  const days = daysBetween(adviceState.last.date, lift.date);
  const pause = BREAKS.find((candidate) => days >= candidate.days);
  if (!pause) return proposal;
  const from = proposal.action === "increase" ? adviceState.working : proposal.weight;
  const assisted = exercise.loadType === "assisted";
  const weight = assisted
    ? moved(from, pause.tenthsOff * stepOf(exercise, unit), unit)
    : realLoadUnder(lift, from.weightKg * (1 - pause.tenthsOff / 10));
  if (!isHarder(exercise, proposal.weight, weight)) return proposal;
  const easing = assisted ? "with more help" : `about ${pause.tenthsOff * 10}% lighter`;
  const action = isHarder(exercise, adviceState.working, weight) ? "decrease" : "hold";
  return propose(
    lift,
    proposal.action === "convert" ? "convert" : action,
    weight,
    `that was ${days} days ago, so ease back in ${easing}`,
  );
}

const weakestReps = ({ exercise, adviceState }: Lift): number =>
  repsOf(exercise, Math.min(...plannedSetsOf(adviceState.last).map((set) => set.reps)));

/** Builds reps until the smallest real step should land in the range, then takes it. */
function gentleRoute(lift: Lift, rounding: Choices["rounding"]): Proposal {
  const { exercise, adviceState, unit, rack } = lift;
  const buildTo = (reps: number, because: string) =>
    onRealLoad(lift, { ...hold(lift, because), goal: countOf(exercise, reps) }, rounding);
  const next = loadAbove(rack, adviceState.working.weightKg);
  if (!next) {
    return buildTo(
      Math.floor(weakestReps(lift)) + 1,
      "top of the range with nothing heavier to load, so add reps",
    );
  }
  const needed = Math.min(
    MOST_REPS_TO_BUILD,
    Math.ceil(equivalentReps(lift.repLow, next, adviceState.working)),
  );
  const nextLoad = formatWeight(next, unit);
  if (weakestReps(lift) >= needed) {
    return propose(
      lift,
      "increase",
      next,
      `ready for the next load${isOwnRack(rack) ? " you own" : ""}, ${nextLoad}`,
    );
  }
  const goal = formatCount(exercise, countOf(exercise, needed));
  return buildTo(needed, `${nextLoad} is a big jump, so first build to ${goal}`);
}

function rounded({ rack }: Lift, { weightKg }: Weight, rounding: Choices["rounding"]): Weight | null {
  if (rounding === "down") return loadAtMost(rack, weightKg) ?? loadAtLeast(rack, weightKg);
  if (rounding === "up") return loadAtLeast(rack, weightKg) ?? loadAtMost(rack, weightKg);
  return rounding !== "exact" && isOwnRack(rack) ? nearestLoad(rack, weightKg) : null;
}

/** Moves a proposal onto a load that can be made, without undoing an increase or a drop. */
function onRealLoad(lift: Lift, proposal: Proposal, rounding: Choices["rounding"]): Proposal {
  const { adviceState, rack, unit } = lift;
  const { working } = adviceState;
  // What was lifted last time can be made, whatever we assume of a gym.
  const proven = isSameWeight(proposal.weight, working) && !isOwnRack(rack) && working.unit === rack.unit;
  let weight = proven ? null : rounded(lift, proposal.weight, rounding);
  if (!weight || isSameWeight(weight, proposal.weight)) return proposal;

  if (proposal.action === "increase" && !isHeavier(weight, working)) return gentleRoute(lift, rounding);
  if (proposal.action === "decrease" && !isHeavier(working, weight)) {
    weight = loadBelow(rack, working.weightKg);
    if (!weight) return hold(lift, "below the range twice, but there is no lighter load");
  }
  const nearest = `${formatWeight(weight, unit)} is the nearest ${isOwnRack(rack) ? "you own" : "real load"}`;
  return { ...proposal, weight, because: `${proposal.because}. ${nearest}` };
}

/** The rule's number as the trainee's choices and own equipment change it. */
export function adjusted(lift: Lift, proposal: Proposal, choices: Choices): Proposal {
  const { exercise, adviceState } = lift;
  if (proposal.action === "convert" && choices.keepWeightOf === adviceState.last.date) {
    return hold(lift, "you chose to keep the weight in the new range");
  }
  const eased = choices.easeAfterBreak ? afterBreak(lift, proposal) : proposal;
  if (exercise.loadType !== "external") return eased;

  const real = onRealLoad(lift, eased, choices.rounding);
  const tooSteep =
    real.action === "increase" &&
    equivalentReps(weakestReps(lift), adviceState.working, real.weight) < lift.repLow;
  if (!choices.gentle || !tooSteep || adviceState.working.weightKg === 0) return real;
  const gentle = gentleRoute(lift, choices.rounding);
  return isHeavier(gentle.weight, real.weight) ? real : gentle;
}
