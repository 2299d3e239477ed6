import type { Weight } from "../weights";
import { basisOf, type AdviceState } from "./adviceState";
import { countsAt } from "./judge";
import { loadingOf, type Loading } from "./loading";
import type { Performance } from "./performance";
import { isSameRange, repsOf } from "./reps";
import type { AdviceRequest } from "./types";

/** Work with no prescription counts as done in a range up to this many reps over its top. */
const REPS_OVER_STILL_IN_RANGE = 2;

/** A request for an exercise that has a history. */
export interface Lift extends Loading {
  adviceState: AdviceState;
  /** The session that the advice goes by. */
  basis: Performance;
  working: Weight;
  /** The basis was lifted in another rep range, so its weight must be converted. */
  isNewRange: boolean;
}

export function liftOf(request: AdviceRequest, adviceState: AdviceState): Lift {
  const { exercise, repLow, repHigh } = request;
  const { working } = adviceState;
  const basis = basisOf(adviceState);
  const reps = repsOf(exercise, Math.max(...countsAt(basis, working)));
  const isNewRange = basis.prescription
    ? !isSameRange(basis.prescription, request)
    : reps < repLow || reps > repHigh + REPS_OVER_STILL_IN_RANGE;
  return { ...loadingOf(request, working.weightKg), adviceState, basis, working, isNewRange };
}
