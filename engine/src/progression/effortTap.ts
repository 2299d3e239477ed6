import type { LoggedSet } from "./performance";
import { isUnloaded } from "./resistance";
import type { AdviceRequest } from "./types";

/**
 * Whether to ask how a set felt: after each set of a first session, or of one that follows a "too easy", and
 * otherwise after the last. It is not asked where the answer could move no weight.
 */
export function asksEffort(
  { exercise, adviceState, deload }: Pick<AdviceRequest, "exercise" | "adviceState" | "deload">,
  set: LoggedSet,
  isLastSet: boolean,
): boolean {
  if (set.status !== "done" || set.kind !== "working" || isUnloaded(exercise, set)) return false;
  if (!adviceState) return true;
  return !deload && (isLastSet || adviceState.last.sets.at(-1)?.effort === "easy");
}
