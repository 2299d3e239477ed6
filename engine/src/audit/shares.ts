import { isFiller, isSmallLift, liftersOf } from "../catalog";
import type { Phase } from "../plan";
import type { Profile } from "../profile";
import { hasFullGym, type Move } from "./measures";

/** Four of the 25 pooled logs. */
const POPULAR_LIFTERS = 4;

/** Shares of the presets' slots, in percent, and the bound that each must keep. */
export const SHARES = {
  small: { name: "Small lifts in strength", most: 10 },
  popular: { name: `Full-gym slots on exercises in ${POPULAR_LIFTERS} or more of 25 logs`, least: 85 },
  filler: { name: "Filler", most: 3 },
};

export type SlotCounts = Record<keyof typeof SHARES, [matching: number, all: number]>;

export function countSlots(profile: Profile, weeks: { phase: Phase; moves: Move[] }[]): SlotCounts {
  const count = (
    chosen: typeof weeks,
    matches: (exercise: Move["exercise"]) => boolean,
  ): [number, number] => {
    const moves = chosen.flatMap((week) => week.moves);
    return [moves.filter(({ exercise }) => matches(exercise)).length, moves.length];
  };
  return {
    small: count(
      weeks.filter(({ phase }) => phase === "strength"),
      isSmallLift,
    ),
    popular: count(hasFullGym(profile) ? weeks : [], (exercise) => liftersOf(exercise) >= POPULAR_LIFTERS),
    filler: count(weeks, isFiller),
  };
}
