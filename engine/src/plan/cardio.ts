import type { Profile } from "../profile";
import type { Intervals } from "./time";

type Week = readonly [rounds: number, workSec: number];
type Level = readonly [Week, Week, Week, Week];

// Total work rises every week, and least in the deload. Each level starts above the start of the one before.
// prettier-ignore
const LEVELS: readonly Level[] = [
  [[6, 30], [7, 30], [8, 30], [7, 35]],
  [[6, 35], [7, 35], [8, 35], [10, 30]],
  [[6, 40], [7, 40], [8, 40], [6, 55]],
  [[6, 45], [7, 45], [8, 45], [7, 55]],
  [[7, 45], [8, 45], [9, 45], [7, 60]],
  [[8, 45], [9, 45], [10, 45], [8, 60]],
  [[8, 50], [9, 50], [10, 50], [9, 60]],
  [[8, 55], [9, 55], [10, 55], [10, 60]],
];

// Shorter sessions have no more time to give. Their later levels get harder, and week 3 takes no longer.
// prettier-ignore
const HALF_HOUR_LEVELS: readonly Level[] = [
  [[6, 30], [7, 30], [8, 30], [7, 35]],
  [[6, 33], [6, 37], [6, 41], [7, 36]],
  [[6, 36], [6, 39], [6, 41], [7, 36]],
];
// prettier-ignore
const THREE_QUARTER_HOUR_LEVELS: readonly Level[] = [
  ...LEVELS.slice(0, 2),
  [[6, 40], [6, 44], [6, 48], [7, 42]],
  [[6, 42], [6, 45], [6, 48], [7, 42]],
];

const restsDouble = ({ experience, sessionMinutes }: Profile) =>
  experience === "beginner" && sessionMinutes >= 60;

/** The levels that a trainee climbs, one a cycle. The last leaves about three quarters of the session for lifting. */
function ladderFor(profile: Profile): readonly Level[] {
  const { sessionMinutes, goal } = profile;
  if (sessionMinutes === 30) return HALF_HOUR_LEVELS;
  if (restsDouble(profile)) return LEVELS.slice(0, sessionMinutes === 60 ? 3 : 4);
  const ladder = { 45: THREE_QUARTER_HOUR_LEVELS, 60: LEVELS.slice(1, 6), 75: LEVELS.slice(3) }[
    sessionMinutes
  ];
  return goal === "fat_loss" && profile.experience !== "beginner" ? ladder.slice(1) : ladder;
}

/** The intervals of each week of a cycle, after `earlierCycles` that had cardio. Empty when cardio is off. */
export function intervalsByWeek(profile: Profile, earlierCycles: number): Intervals[] {
  if (profile.cardioType === "none") return [];
  const ladder = ladderFor(profile);
  const restPerWork = restsDouble(profile) ? 2 : 1;
  const level = ladder[Math.min(earlierCycles, ladder.length - 1)] ?? [];
  return level.map(([rounds, workSec]) => ({ rounds, workSec, restSec: workSec * restPerWork }));
}
