import type { Exercise } from "../catalog";
import type { Unit } from "../profile";
import { formatWeight, isSameWeight, type Weight } from "../weights";
import { countOf, isUnloaded } from "./effort";
import { doneSets, type LoggedSet, type RepRange } from "./performance";

/** "12 reps", "1 rep" or "60 s". */
export const formatCount = (exercise: Exercise, count: number): string =>
  exercise.timed ? `${count} s` : `${count} ${count === 1 ? "rep" : "reps"}`;

/** "8–12 reps" or "40–60 s". */
export const formatRange = (exercise: Exercise, { repLow, repHigh }: RepRange): string =>
  `${countOf(exercise, repLow)}–${formatCount(exercise, countOf(exercise, repHigh))}`;

/** "60 kg", "+10 kg", "30 kg of help" or "bodyweight". */
export function formatLoad(exercise: Exercise, weight: Weight, unit: Unit): string {
  if (exercise.loadType === "external") return formatWeight(weight, unit);
  if (weight.weightKg === 0) return "bodyweight";
  return exercise.loadType === "assisted"
    ? `${formatWeight(weight, unit)} of help`
    : `+${formatWeight(weight, unit)}`;
}

/** "12 × 60 kg", "45 s × 24 kg" or "15 reps". */
export function formatSet(exercise: Exercise, set: Weight & { reps: number }, unit: Unit): string {
  if (isUnloaded(exercise, set)) return formatCount(exercise, set.reps);
  return `${set.reps}${exercise.timed ? " s" : ""} × ${formatLoad(exercise, set, unit)}`;
}

/** The done sets in short: "12, 12 at 60 kg; 10 at 55 kg". */
export function formatSets(exercise: Exercise, sets: readonly LoggedSet[], unit: Unit): string {
  return doneSets(sets)
    .map((set, index, done) => {
      const next = done[index + 1];
      if (next && isSameWeight(next, set)) return `${set.reps}, `;
      const runEnd = isUnloaded(exercise, set)
        ? formatCount(exercise, set.reps)
        : `${set.reps}${exercise.timed ? " s" : ""} at ${formatLoad(exercise, set, unit)}`;
      return next ? `${runEnd}; ` : runEnd;
    })
    .join("");
}

/** What the two entry fields are called. */
export function fieldLabels(exercise: Exercise): { count: string; weight: string } {
  const weight = { external: "Weight", bodyweight: "Added weight", assisted: "Help" }[exercise.loadType];
  return {
    count: `${exercise.timed ? "Seconds" : "Reps"}${exercise.unilateral ? " per side" : ""}`,
    weight: `${weight}${exercise.perHand ? " per hand" : ""}`,
  };
}
