import type { Instant } from "../dates";
import type { OpenWorkout } from "./openWorkout";

/** The most seconds that a set can hold. A stopwatch that passes it was forgotten. */
const LONGEST_HOLD_SEC = 500;

/** What the stopwatch reads, or null when it is not timing this item. */
export function heldSeconds(
  { hold }: Pick<OpenWorkout, "hold">,
  itemId: string,
  now: Instant,
): number | null {
  if (hold?.itemId !== itemId) return null;
  const seconds = Math.max(0, Math.floor((now - hold.since) / 1000));
  return seconds <= LONGEST_HOLD_SEC ? seconds : null;
}
