import { exerciseById, matchName } from "../../catalog";
import { weightOf } from "../../weights";
import { CUSTOM_MARK, keyOfName } from "../names";
import { median } from "../median";
import type { FileExercise, SourceApp } from "../types";
import { remembering, type SetRow } from "./rows";

const assistedName = (name: string) => (/assist/i.test(name) ? name : `${name} (Assisted)`);

/** Elsewhere this could be any fly, but Strong's own is the machine. */
const meaningIn = (app: SourceApp, name: string) =>
  app === "strong" && name === "Chest Fly" ? "Pec Deck" : name;

/** The distinct exercises of a file, each with its match, and the key of the one that a row belongs to. */
export function nameExercises(rows: readonly SetRow[], app: SourceApp) {
  const keyOfText = remembering(keyOfName);
  const nameOf = (row: SetRow) => (row.helped ? assistedName(row.name) : row.name);
  const keyOf = (row: SetRow) => keyOfText(nameOf(row)) + (row.timed ? " #timed" : "");

  const byKey = new Map<string, SetRow[]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = byKey.get(key);
    if (group) group.push(row);
    else byKey.set(key, [row]);
  }

  const exercises = [...byKey].map(([key, sets]): FileExercise => {
    const { timed, category } = sets[0]!;
    const name = nameOf(sets[0]!);
    const working = sets.filter(({ kind }) => kind !== "warm_up");
    const usualKg = median(working.map(({ value, unit }) => weightOf(value, unit).weightKg));
    const match = name.endsWith(CUSTOM_MARK) ? null : matchName(meaningIn(app, name), usualKg > 0);
    const hasTwin = timed && byKey.has(keyOfText(name));
    return {
      key,
      name: name.replace(CUSTOM_MARK, "") + (hasTwin ? " (timed)" : ""),
      timed,
      category: category.trim(),
      sets: sets.length,
      usualKg,
      exerciseId: match !== null && exerciseById(match).timed === timed ? match : null,
    };
  });
  return { exercises: exercises.sort((a, b) => b.sets - a.sets), keyOf };
}
