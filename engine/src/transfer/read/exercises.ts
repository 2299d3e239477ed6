import { exerciseById, matchName } from "../../catalog";
import { roundedValue, weightOf } from "../../weights";
import { CUSTOM_MARK, idOfExportName, keyOfName } from "../names";
import { groupedBy, quantile } from "../lists";
import { remembering } from "../../remembering";
import type { FileExercise, SourceApp } from "../types";
import type { SetRow } from "./rows";

const assistedName = (name: string) => (/assist/i.test(name) ? name : `${name} (Assisted)`);

/** Names that are doubtful in general, but are one exercise in Strong's own list. */
const IN_STRONG = new Map([
  ["Chest Fly", "Pec Deck"],
  ["Triceps Extension (Cable)", "Overhead Cable Triceps Extension"],
]);

function matchIn(app: SourceApp, name: string, loaded: boolean): string | null {
  if (name.endsWith(CUSTOM_MARK)) return null;
  if (app === "own") return idOfExportName(name) ?? matchName(name, loaded);
  return matchName((app === "strong" && IN_STRONG.get(name)) || name, loaded);
}

/** The distinct exercises of a file, each with its match, and the key of the one that a row belongs to. */
export function nameExercises(rows: readonly SetRow[], app: SourceApp) {
  const keyOfText = remembering(keyOfName);
  const nameOf = (row: SetRow) => (row.helped ? assistedName(row.name) : row.name);
  const keyOf = (row: SetRow) => keyOfText(nameOf(row)) + (row.timed ? " #timed" : "");

  const byKey = groupedBy(rows, keyOf);

  const exercises = [...byKey].map(([key, sets]): FileExercise => {
    const { timed, category } = sets[0]!;
    const name = nameOf(sets[0]!);
    const working = sets.filter(({ kind }) => kind !== "warm_up");
    const weightsKg = working.map(({ value, unit }) => weightOf(value, unit).weightKg);
    const usualKg = quantile(weightsKg, 0.5);
    const match = matchIn(app, name, usualKg > 0);
    const hasTwin = app !== "own" && timed && byKey.has(keyOfText(name));
    return {
      key,
      name: name.replace(CUSTOM_MARK, "") + (hasTwin ? " (timed)" : ""),
      timed,
      category: category.trim(),
      sets: sets.length,
      usualKg,
      usualValue: roundedValue(usualKg, sets[0]!.unit),
      heavyKg: quantile(weightsKg, 0.9),
      exerciseId: match !== null && exerciseById(match).timed === timed ? match : null,
    };
  });
  return { exercises: exercises.sort((a, b) => b.sets - a.sets), keyOf };
}
