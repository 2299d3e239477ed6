import { exerciseById, isCustomId } from "../catalog";
import type { Profile } from "../profile";
import type { CardioBlock, Phase, PlanItem, PlanSession } from "./types";

type Length = Pick<Profile, "sessionMinutes">;
export type Intervals = Pick<CardioBlock, "rounds" | "workSec" | "restSec">;

/** A set of 4–6 reps takes 25 s, one of 8–12 takes 40 and one of 12–20 takes 58. */
const SET_SECONDS = { base: 10, perRep: 3 };
const SETUP_SECONDS = 60;
const CHANGEOVER_SECONDS = 30;

const warmUpSeconds = (phase: Phase, { sessionMinutes }: Length): number =>
  (sessionMinutes === 30 ? 180 : 300) + (phase === "strength" ? 120 : 0);

/** A set of a move that works both sides at once. */
export const setSeconds = ({ repLow, repHigh }: Pick<PlanItem, "repLow" | "repHigh">): number =>
  SET_SECONDS.base + (SET_SECONDS.perRep * (repLow + repHigh)) / 2;

/** A custom exercise, which can stand in for a day, has no sides. */
const workSeconds = (item: PlanItem) =>
  setSeconds(item) * (!isCustomId(item.exerciseId) && exerciseById(item.exerciseId).unilateral ? 2 : 1);

/** No rest follows the last round. */
export const intervalsLengthSec = ({ rounds, workSec, restSec }: Intervals): number =>
  rounds * workSec + (rounds - 1) * restSec;

export const cardioSeconds = (intervals: Intervals): number => SETUP_SECONDS + intervalsLengthSec(intervals);

/** Sets alternate A, B, A, B, and no rest follows the last. Includes the walk to the next block. */
export const blockSeconds = (
  setsOfA: number,
  workOfA: number,
  restAfterA: number,
  setsOfB: number,
  workOfB: number,
  restAfterB: number,
): number =>
  SETUP_SECONDS +
  setsOfA * (workOfA + restAfterA) +
  setsOfB * (workOfB + restAfterB) -
  (setsOfA > setsOfB ? restAfterA : restAfterB) +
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
    const [a, b] = items;
    if (a)
      seconds += blockSeconds(
        a.sets,
        workSeconds(a),
        a.restSec,
        b?.sets ?? 0,
        workSeconds(b ?? a),
        b?.restSec ?? 0,
      );
  }
  return Math.round(seconds / 60);
}
