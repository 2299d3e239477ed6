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
export function restsFor({ rests }: Block, position: number, { profile, phase }: Setting): Rests {
  const dense = rests === "short" || profile.sessionMinutes === 30 || profile.goal === "fat_loss";
  const lighter = phase === "strength" && position >= HEAVY_BLOCKS && rests !== "full";
  return RESTS[dense ? "dense" : "usual"][lighter ? "hypertrophy" : phase];
}

export function secondsOf(block: Block, position: number, setting: Setting): number {
  const rests = restsFor(block, position, setting);
  return blockSeconds(block.a, rests[0], block.b, rests[1], setting.phase);
}
