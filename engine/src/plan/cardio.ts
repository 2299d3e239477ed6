import type { Profile } from "../profile";
import type { Intervals } from "./time";

type Week = readonly [rounds: number, workSec: number, restPerWork: 1 | 2];
type Ladder = readonly [Week, Week, Week, Week];

// Total work rises every week, and least in the deload.
// prettier-ignore
const LADDERS = {
  brief:    [[6, 30, 1], [7, 30, 1], [8, 30, 1], [7, 35, 1]],
  gentle:   [[6, 30, 2], [7, 30, 2], [8, 30, 2], [7, 35, 2]],
  steady:   [[6, 35, 1], [7, 35, 1], [8, 35, 1], [10, 30, 1]],
  hard:     [[6, 45, 1], [7, 45, 1], [8, 45, 1], [7, 55, 1]],
  hardest:  [[8, 45, 1], [9, 45, 1], [10, 45, 1], [8, 60, 1]],
} as const satisfies Record<string, Ladder>;

function ladderFor({ sessionMinutes, experience, goal }: Profile): Ladder {
  if (sessionMinutes === 30) return LADDERS.brief;
  if (experience === "beginner") return LADDERS.gentle;
  if (sessionMinutes === 45) return goal === "fat_loss" ? LADDERS.steady : LADDERS.brief;
  if (sessionMinutes === 60) return goal === "fat_loss" ? LADDERS.hard : LADDERS.steady;
  return goal === "fat_loss" ? LADDERS.hardest : LADDERS.hard;
}

export function intervalsFor(profile: Profile, weekNo: number): Intervals | null {
  const week = ladderFor(profile)[weekNo - 1];
  if (profile.cardioType === "none" || !week) return null;
  const [rounds, workSec, restPerWork] = week;
  return { rounds, workSec, restSec: workSec * restPerWork };
}
