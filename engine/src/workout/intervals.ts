import { intervalsLengthSec, type Intervals } from "../plan";
import type { Stopwatch } from "./openWorkout";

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

const elapsedMs = ({ bankedMs, runningSince }: Stopwatch, now: number): number =>
  bankedMs + (runningSince === null ? 0 : Math.max(0, now - runningSince));

interface IntervalsProgress {
  /** The time spent on the intervals, which stop by themselves at their end. */
  doneMs: number;
  /** The rounds whose work is done. */
  rounds: number;
  completed: boolean;
  /** The moment that this was reached. */
  at: number | null;
}

export function intervalsProgress(intervals: Intervals, watch: Stopwatch, now: number): IntervalsProgress {
  const { workSec, restSec } = intervals;
  const lengthMs = intervalsLengthSec(intervals) * 1000;
  const doneMs = Math.min(lengthMs, elapsedMs(watch, now));
  const at = watch.runningSince === null ? watch.stoppedAt : watch.runningSince + doneMs - watch.bankedMs;
  const rounds = Math.floor((doneMs / 1000 + restSec) / (workSec + restSec));
  return { doneMs, rounds, completed: doneMs === lengthMs, at };
}
