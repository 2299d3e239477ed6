import { intervalsLengthSec, type Intervals } from "../plan";

interface IntervalPhase {
  kind: "work" | "rest";
  round: number;
  lengthSec: number;
  /** Seconds from the start of the block. */
  endsAtSec: number;
}

/** Work and rest in turn, with no rest after the last round. */
export function intervalPhases({ rounds, workSec, restSec }: Intervals): IntervalPhase[] {
  return Array.from({ length: rounds * 2 - 1 }, (_, index) => {
    const round = Math.floor(index / 2) + 1;
    const roundEnd = round * (workSec + restSec);
    return index % 2 === 0
      ? { kind: "work", round, lengthSec: workSec, endsAtSec: roundEnd - restSec }
      : { kind: "rest", round, lengthSec: restSec, endsAtSec: roundEnd };
  });
}

/** A stopwatch made of timestamps, so that it is right after a locked screen or a kill. */
export interface Stopwatch {
  bankedMs: number;
  runningSince: number | null;
  stoppedAt: number | null;
}

const elapsedMs = ({ bankedMs, runningSince }: Stopwatch, now: number): number =>
  bankedMs + (runningSince === null ? 0 : Math.max(0, now - runningSince));

/** The time spent on the intervals, which stop by themselves at their end, and the moment that it was reached. */
export function intervalsProgress(
  intervals: Intervals,
  watch: Stopwatch,
  now: number,
): { doneMs: number; completed: boolean; at: number | null } {
  const lengthMs = intervalsLengthSec(intervals) * 1000;
  const doneMs = Math.min(lengthMs, elapsedMs(watch, now));
  const at = watch.runningSince === null ? watch.stoppedAt : watch.runningSince + doneMs - watch.bankedMs;
  return { doneMs, completed: doneMs === lengthMs, at };
}
