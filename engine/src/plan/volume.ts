import type { Exercise, Muscle } from "../catalog";
import type { Profile } from "../profile";
import type { Phase } from "./types";

export const MUSCLE_GROUPS = {
  chest: ["chest"],
  back: ["lats", "upper_back"],
  quads: ["quads"],
  hamstrings: ["hamstrings"],
  glutes: ["glutes"],
  front_delts: ["front_delts"],
  side_delts: ["side_delts"],
  rear_delts: ["rear_delts"],
  biceps: ["biceps"],
  triceps: ["triceps"],
  core: ["abs", "obliques"],
  calves: ["calves"],
} as const satisfies Record<string, readonly Muscle[]>;
export type MuscleGroup = keyof typeof MUSCLE_GROUPS;

export const MAJOR_GROUPS: readonly MuscleGroup[] = ["chest", "back", "quads", "hamstrings", "glutes"];

/** In an ample week outside strength, each of these leads an exercise of its own. */
export const SMALL_GROUPS: readonly MuscleGroup[] = ["biceps", "triceps", "side_delts", "core"];

const GROUPS: readonly (readonly Muscle[])[] = Object.values(MUSCLE_GROUPS);

/** Whether two exercises lead with the same muscle, or with two of one group. */
export const leadAlike = ({ muscles: [a] }: Exercise, { muscles: [b] }: Exercise): boolean =>
  a === b || GROUPS.some((group) => group.includes(a) && group.includes(b));

/** What one set is worth to a group: 1 as a primary muscle, a half as a secondary one. */
export function setCredit(exercise: Exercise, group: MuscleGroup): number {
  const muscles: readonly Muscle[] = MUSCLE_GROUPS[group];
  if (muscles.some((muscle) => exercise.muscles.includes(muscle))) return 1;
  return muscles.some((muscle) => exercise.secondaryMuscles.includes(muscle)) ? 0.5 : 0;
}

const weeklyMinutes = ({ daysPerWeek, sessionMinutes }: Profile) => daysPerWeek * sessionMinutes;

/** Four hours a week leave time for the small muscles to get work of their own. */
export const isAmpleWeek = (profile: Profile): boolean => weeklyMinutes(profile) >= 240;

/** The fewest weekly sets for a group. */
export function weeklyTarget(
  group: MuscleGroup,
  { profile, phase }: { profile: Profile; phase: Phase },
): number {
  if (!MAJOR_GROUPS.includes(group))
    return isAmpleWeek(profile) && phase !== "strength" && SMALL_GROUPS.includes(group) ? 2 : 0;
  if (isAmpleWeek(profile)) return 10;
  return weeklyMinutes(profile) >= 135 ? 6 : 4;
}
