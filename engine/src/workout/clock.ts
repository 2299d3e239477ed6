import type { Instant } from "../dates";
import type { OpenWorkout } from "./openWorkout";

/** After the clock is set back, moves the workout back with it, so that its timers and its length stay true. */
export function onCurrentClock(open: OpenWorkout, now: Instant): OpenWorkout {
  const { start, sets, rest, hold, intervals } = open;
  const { runningSince, stoppedAt } = intervals;
  const aheadMs = Math.max(start, stoppedAt ?? 0, hold?.since ?? 0, ...sets.map((set) => set.loggedAt)) - now;
  if (aheadMs <= 0) return open;
  return {
    ...open,
    start: start - aheadMs,
    sets: sets.map((set) => ({ ...set, loggedAt: set.loggedAt - aheadMs })),
    rest: rest && { ...rest, endsAt: rest.endsAt - aheadMs },
    hold: hold && { ...hold, since: hold.since - aheadMs },
    intervals: {
      ...intervals,
      runningSince: runningSince && runningSince - aheadMs,
      stoppedAt: stoppedAt && stoppedAt - aheadMs,
    },
  };
}
