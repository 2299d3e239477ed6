import { blockSeconds } from "../time";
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
export function restsFor(block: Block, position: number, { profile, phase }: Setting): Rests {
  const dense = profile.sessionMinutes === 30 || profile.goal === "fat_loss";
  const lighter = phase === "strength" && position >= HEAVY_BLOCKS && !block.unhurried;
  return RESTS[dense ? "dense" : "usual"][lighter ? "hypertrophy" : phase];
}

export function secondsOf(block: Block, position: number, setting: Setting): number {
  const { a, b } = block;
  const rests = restsFor(block, position, setting);
  return blockSeconds(
    { exercise: a.exercise, sets: a.sets, restSec: rests[0] },
    { exercise: b.exercise, sets: b.sets, restSec: rests[1] },
    setting.phase,
  );
}
