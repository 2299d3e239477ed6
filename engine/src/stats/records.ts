import * as v from "valibot";
import type { Exercise } from "../catalog";
import type { Unit } from "../profile";
import { doneSets, formatLoad, formatSet, isHarder, loggedSetSchema, type LoggedSet } from "../progression";
import { formatKg, isSameWeight, KG_TOLERANCE } from "../weights";
import { estimatedMaxKg } from "./measures";

/** The sets that no other has matched in both load and reps, hardest load first. Every record is among them. */
export type Bests = LoggedSet[];

export const personalRecordSchema = v.variant("kind", [
  v.object({ kind: v.picklist(["weight", "reps"]), set: loggedSetSchema }),
  v.object({ kind: v.literal("estimatedMax"), kg: v.number() }),
]);

export type PersonalRecord = v.InferOutput<typeof personalRecordSchema>;

export function bestsAfter(exercise: Exercise, bests: Bests, sets: readonly LoggedSet[]): Bests {
  const hardestFirst = [...bests, ...doneSets(sets)].sort((a, b) =>
    isSameWeight(a, b) ? b.reps - a.reps : isHarder(exercise, a, b) ? -1 : 1,
  );
  const kept: Bests = [];
  for (const set of hardestFirst) {
    if (set.reps > (kept[kept.length - 1]?.reps ?? 0)) kept.push(set);
  }
  return kept;
}

/** The records that a workout's sets break. A first log is a baseline and breaks none. */
export function recordsIn(exercise: Exercise, bests: Bests, sets: readonly LoggedSet[]): PersonalRecord[] {
  const [hardestBefore] = bests;
  if (!hardestBefore) return [];
  const newBests = bestsAfter(exercise, bests, sets).filter((set) => !bests.includes(set));
  const records: PersonalRecord[] = [];

  const heavier = newBests.find((set) => isHarder(exercise, set, hardestBefore));
  if (heavier) records.push({ kind: "weight", set: heavier });

  const longer = newBests.find((set) => bests.some((best) => isSameWeight(best, set)));
  if (longer) records.push({ kind: "reps", set: longer });

  const kg = estimatedMaxKg(exercise, newBests);
  const kgBefore = estimatedMaxKg(exercise, bests);
  if (kg !== null && kgBefore !== null && kg > kgBefore + KG_TOLERANCE)
    records.push({ kind: "estimatedMax", kg });
  return records;
}

export function describeRecord(
  exercise: Exercise,
  record: PersonalRecord,
  unit: Unit,
): { title: string; value: string } {
  switch (record.kind) {
    case "weight":
      return {
        title: exercise.loadType === "assisted" ? "Least help" : "Heaviest weight",
        value: formatLoad(exercise, record.set, unit),
      };
    case "reps":
      return {
        title: exercise.timed ? "Longest time" : "Most reps",
        value: formatSet(exercise, record.set, unit),
      };
    case "estimatedMax":
      return { title: "Estimated 1RM", value: formatKg(record.kg, unit) };
  }
}
