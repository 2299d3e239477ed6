import { isSameWeight } from "../weights";
import type { Lift } from "./lift";
import { easedBy, nextEasier } from "./loading";
import { isHarder } from "./resistance";
import { DROP_TO, hasEarnedStep, type Suggestion } from "./suggestion";
import type { Stall } from "./types";
import { formatLoad } from "./wording";

const SESSIONS_FOR_STALL = 4;

function remedyFor(lift: Lift): Stall["remedy"] {
  const { exercise, working, unit } = lift;
  const { from, wasReset } = lift.adviceState.plateau;
  const between = nextEasier(lift, working);
  if (from && between && isHarder(exercise, between, from)) {
    const label = `Take a smaller step: ${formatLoad(exercise, between, unit)}`;
    return { kind: "smaller_step", label, weight: between };
  }
  const weight = easedBy(lift, working, DROP_TO);
  if (wasReset || isSameWeight(weight, working)) return { kind: "variant" };
  return { kind: "reset", label: `Reset to ${formatLoad(exercise, weight, unit)}`, weight };
}

/** A run of full sessions with no gain, unless the suggestion already changes something. */
export function stallOf(lift: Lift, { action }: Suggestion): Stall | null {
  const { sessionsWithoutGain } = lift.adviceState.plateau;
  if (
    sessionsWithoutGain < SESSIONS_FOR_STALL ||
    action !== "hold" ||
    lift.isNewRange ||
    hasEarnedStep(lift)
  ) {
    return null;
  }
  const remedy = remedyFor(lift);
  return {
    finding: `No rep or weight gained in ${sessionsWithoutGain} sessions.`,
    remedy,
    isAccepted: remedy.kind !== "variant" && lift.choices?.remedyAfter === lift.basis.date,
  };
}
