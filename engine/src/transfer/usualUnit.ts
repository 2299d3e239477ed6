import type { Unit } from "../profile";
import type { FileWorkout } from "./types";

const LATEST_WORKOUTS = 10;

/** The unit that the latest weights were typed in, which need not be the file's. Null when nothing was weighted. */
export function usualUnitOf(workouts: readonly FileWorkout[]): Unit | null {
  const sets = workouts
    .slice(-LATEST_WORKOUTS)
    .flatMap(({ entries }) => entries.flatMap((entry) => entry.sets));
  const loaded = sets.filter(({ weightKg }) => weightKg > 0);
  if (loaded.length === 0) return null;
  return loaded.filter(({ unit }) => unit === "lb").length > loaded.length / 2 ? "lb" : "kg";
}
