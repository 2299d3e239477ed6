import type { Exercise } from "../catalog";
import type { Unit } from "../profile";
import { formatWeight, isSameWeight, type Weight } from "../weights";
import { doneSets, type LoggedSet, type RepRange } from "./performance";
import { shownCountOf } from "./reps";
import { isUnloaded } from "./resistance";
import type { AdviceOption, AdviceRequest } from "./types";

/** "12 reps", "1 rep" or "60 s". */
export const formatCount = (exercise: Exercise, count: number): string =>
  exercise.timed ? `${count} s` : `${count} ${count === 1 ? "rep" : "reps"}`;

/** "8–12 reps" or "40–60 s". */
export function formatRange(exercise: Exercise, { repLow, repHigh }: RepRange): string {
  const [low, high] = [shownCountOf(exercise, repLow), shownCountOf(exercise, repHigh)];
  return `${low === high ? "" : `${low}–`}${formatCount(exercise, high)}`;
}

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

const OPTION_VERBS = { exact: "Use", keep: "Keep", lighter: "Drop to", heavier: "Go to" };

export const optionFor = (
  { exercise, unit }: AdviceRequest,
  kind: AdviceOption["kind"],
  weight: Weight,
): AdviceOption => {
  const verb = kind === "lighter" && exercise.loadType === "assisted" ? "Use" : OPTION_VERBS[kind];
  return { kind, label: `${verb} ${formatLoad(exercise, weight, unit)}`, weight };
};
