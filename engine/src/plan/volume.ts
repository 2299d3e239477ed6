import type { Exercise, Muscle } from "../catalog";
import type { Profile } from "../profile";

export const MUSCLE_GROUPS = {
  chest: ["chest"],
  back: ["lats", "upper_back"],
  quads: ["quads"],
  hamstrings: ["hamstrings"],
  glutes: ["glutes"],
  shoulders: ["front_delts", "side_delts", "rear_delts"],
  biceps: ["biceps"],
  triceps: ["triceps"],
  core: ["abs", "obliques"],
  calves: ["calves"],
} as const satisfies Record<string, readonly Muscle[]>;
export type MuscleGroup = keyof typeof MUSCLE_GROUPS;

export const MAJOR_GROUPS: readonly MuscleGroup[] = ["chest", "back", "quads", "hamstrings", "glutes"];

/** What one set is worth to a group: 1 as a primary muscle, a half as a secondary one. */
export function setCredit(exercise: Exercise, group: MuscleGroup): number {
  const muscles: readonly Muscle[] = MUSCLE_GROUPS[group];
  if (exercise.muscles.some((muscle) => muscles.includes(muscle))) return 1;
  return exercise.secondaryMuscles.some((muscle) => muscles.includes(muscle)) ? 0.5 : 0;
}

/** The fewest weekly sets for a group. Short weeks train the small muscles through the big lifts. */
export function weeklyTarget(group: MuscleGroup, { daysPerWeek, sessionMinutes }: Profile): number {
  const minutes = daysPerWeek * sessionMinutes;
  if (MAJOR_GROUPS.includes(group)) return minutes >= 240 ? 10 : minutes >= 135 ? 6 : 4;
  return minutes >= 240 && group !== "calves" ? 2 : 0;
}
