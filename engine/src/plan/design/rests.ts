import { REP_RANGES } from "../phases";
import { blockSeconds, setSeconds } from "../time";
import type { Phase } from "../types";
import type { Block, Setting } from "./model";

type Rests = readonly [afterA: number, afterB: number];

const HEAVY_BLOCKS = 2;

// prettier-ignore
const RESTS: Record<"usual" | "dense", Record<Phase, Rests>> = {
  usual: { hypertrophy: [30, 90], strength: [60, 150], endurance: [20, 60] },
  dense: { hypertrophy: [20, 60], strength: [45, 120], endurance: [15, 45] },
};

/** `position` counts blocks from 0. */
export function restsFor(rests: Block["rests"], position: number, { profile, phase }: Setting): Rests {
  const dense = rests === "short" || profile.sessionMinutes === 30 || profile.goal === "fat_loss";
  const lighter = phase === "strength" && position >= HEAVY_BLOCKS && rests !== "full";
  return RESTS[dense ? "dense" : "usual"][lighter ? "hypertrophy" : phase];
}

/** The seconds that a block takes at a position, with these rests and sets. */
export type BlockTimer = (
  block: Block,
  position: number,
  rests: Block["rests"],
  setsOfA: number,
  setsOfB: number,
) => number;

export function blockTimerFor(setting: Setting): BlockTimer {
  const restsAt = (position: number) => ({
    full: restsFor("full", position, setting),
    usual: restsFor("usual", position, setting),
    short: restsFor("short", position, setting),
  });
  const early = restsAt(0);
  const late = restsAt(HEAVY_BLOCKS);
  const work = setSeconds(REP_RANGES[setting.phase]);
  return ({ a, b }, position, rests, setsOfA, setsOfB) => {
    const after = (position < HEAVY_BLOCKS ? early : late)[rests];
    const workOfA = a.exercise.unilateral ? 2 * work : work;
    const workOfB = b.exercise.unilateral ? 2 * work : work;
    return blockSeconds(setsOfA, workOfA, after[0], setsOfB, workOfB, after[1]);
  };
}
