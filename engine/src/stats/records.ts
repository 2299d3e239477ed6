import * as v from "valibot";
import type { Exercise } from "../catalog";
import type { Unit } from "../profile";
import {
  formatLoad,
  formatSet,
  isHarder,
  liftsTheBody,
  loggedSetSchema,
  workingSets,
  type LoggedSet,
} from "../progression";
import { formatKg, isSameWeight, KG_TOLERANCE } from "../weights";
import { estimatedMaxKg } from "./measures";

/** The sets that no other has matched in both load and reps, hardest load first. Every record is among them. */
export type Bests = LoggedSet[];

export const personalRecordSchema = v.variant("kind", [
  v.object({ kind: v.picklist(["weight", "reps"]), set: loggedSetSchema }),
  v.object({ kind: v.literal("estimatedMax"), kg: v.number() }),
]);

export type PersonalRecord = v.InferOutput<typeof personalRecordSchema>;

/** The same list if no set joins it, as is usual in a long history. */
export function bestsAfter(exercise: Exercise, bests: Bests, sets: readonly LoggedSet[]): Bests {
  const unmatched = workingSets(sets).filter(
    (set) => !bests.some((best) => best.reps >= set.reps && !isHarder(exercise, set, best)),
  );
  if (unmatched.length === 0) return bests;
  const hardestFirst = [...bests, ...unmatched].sort((a, b) =>
    isSameWeight(a, b) ? b.reps - a.reps : isHarder(exercise, a, b) ? -1 : 1,
  );
  const kept: Bests = [];
  for (const set of hardestFirst) {
    if (set.reps > (kept[kept.length - 1]?.reps ?? 0)) kept.push(set);
  }
  return kept;
}

/** The records that a workout's sets break. A first log is a baseline and breaks none. Old and new estimates take the same body mass, so gaining weight is no record. */
export function recordsIn(
  exercise: Exercise,
  bests: Bests,
  sets: readonly LoggedSet[],
  bodyMassKg: number | null,
  after = bestsAfter(exercise, bests, sets),
): PersonalRecord[] {
  const [hardestBefore] = bests;
  if (!hardestBefore || after === bests) return [];
  const newBests = after.filter((set) => !bests.includes(set));
  const records: PersonalRecord[] = [];

  const heavier = newBests.find((set) => isHarder(exercise, set, hardestBefore));
  if (heavier) records.push({ kind: "weight", set: heavier });

  const longer = newBests.find((set) => bests.some((best) => isSameWeight(best, set)));
  if (longer) records.push({ kind: "reps", set: longer });

  // With nothing added to the body, a higher estimate only repeats the record for reps or for help.
  const loaded = newBests.filter((set) => exercise.loadType !== "assisted" && set.weightKg > 0);
  const kg = estimatedMaxKg(exercise, loaded, bodyMassKg);
  const kgBefore = estimatedMaxKg(exercise, bests, bodyMassKg);
  if (kg !== null && kgBefore !== null && kg > kgBefore + KG_TOLERANCE)
    records.push({ kind: "estimatedMax", kg });
  return records;
}

/** What follows the name of an estimated 1RM that counts the body. */
export const bodyMassNote = (exercise: Exercise): string => (liftsTheBody(exercise) ? " with body mass" : "");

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
      return { title: `Estimated 1RM${bodyMassNote(exercise)}`, value: formatKg(record.kg, unit) };
  }
}
