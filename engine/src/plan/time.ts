import { exerciseById, type Exercise } from "../catalog";
import type { Profile } from "../profile";
import type { CardioBlock, Phase, PlanSession } from "./types";

type Length = Pick<Profile, "sessionMinutes">;
export type Intervals = Pick<CardioBlock, "rounds" | "workSec" | "restSec">;

const SET_SECONDS: Record<Phase, number> = { hypertrophy: 40, strength: 25, endurance: 58 };
const SETUP_SECONDS = 60;
const CHANGEOVER_SECONDS = 30;

const warmUpSeconds = (phase: Phase, { sessionMinutes }: Length): number =>
  (sessionMinutes === 30 ? 180 : 300) + (phase === "strength" ? 120 : 0);

const setSeconds = (exercise: Exercise, phase: Phase): number =>
  SET_SECONDS[phase] * (exercise.unilateral ? 2 : 1);

/** No rest follows the last round. */
export const intervalsLengthSec = ({ rounds, workSec, restSec }: Intervals): number =>
  rounds * workSec + (rounds - 1) * restSec;

export const cardioSeconds = (intervals: Intervals): number => SETUP_SECONDS + intervalsLengthSec(intervals);

interface TimedMove {
  exercise: Exercise;
  sets: number;
}

/** Sets alternate A, B, A, B, and no rest follows the last. Includes the walk to the next block. */
export const blockSeconds = (
  a: TimedMove,
  restAfterA: number,
  b: TimedMove,
  restAfterB: number,
  phase: Phase,
): number =>
  SETUP_SECONDS +
  a.sets * (setSeconds(a.exercise, phase) + restAfterA) +
  b.sets * (setSeconds(b.exercise, phase) + restAfterB) -
  (a.sets > b.sets ? restAfterA : restAfterB) +
  CHANGEOVER_SECONDS;

/** A session's time outside its blocks, less the changeover that its last block does not need. */
export const overheadSeconds = (phase: Phase, length: Length, cardio: Intervals | null): number =>
  warmUpSeconds(phase, length) + (cardio ? cardioSeconds(cardio) : 0) - CHANGEOVER_SECONDS;

export function estimatedMinutes(
  { blocks, cardio }: Pick<PlanSession, "blocks" | "cardio">,
  phase: Phase,
  length: Length,
): number {
  let seconds = overheadSeconds(phase, length, cardio);
  for (const { items } of blocks) {
    const [a, b] = items.map((item) => ({ ...item, exercise: exerciseById(item.exerciseId) }));
    if (a) seconds += blockSeconds(a, a.restSec, b ?? { ...a, sets: 0 }, b?.restSec ?? 0, phase);
  }
  return Math.round(seconds / 60);
}
