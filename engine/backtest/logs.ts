import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import * as v from "valibot";
import { exerciseById, type Exercise } from "../src/catalog";
import type { LocalDate } from "../src/dates";
import { UNITS, type Unit } from "../src/profile";
import { workingSets, type LoggedSet } from "../src/progression";
import { openExport, readHistory, type FileHistory } from "../src/transfer";

/** A catalog exercise's working sets in one workout. */
export interface Lifted {
  exercise: Exercise;
  sets: LoggedSet[];
}

/** One lifter's workouts, oldest first. */
export type LifterLog = { date: LocalDate; lifts: Lifted[] }[];

const UNITS_FILE = "units.json";

function logOf({ workouts, exercises }: FileHistory): LifterLog {
  const idOf = new Map(exercises.map(({ key, exerciseId }) => [key, exerciseId]));
  return workouts.map(({ date, entries }) => {
    const setsOf = new Map<string, LoggedSet[]>();
    for (const { key, sets } of entries) {
      const id = idOf.get(key);
      const lifted = workingSets(sets).filter(({ reps }) => reps > 0);
      if (id && lifted.length > 0) setsOf.set(id, [...(setsOf.get(id) ?? []), ...lifted]);
    }
    return { date, lifts: [...setsOf].map(([id, sets]) => ({ exercise: exerciseById(id), sets })) };
  });
}

/** Reads each CSV file of a folder as one lifter. A file that does not say its unit takes it from `units.json`, or `unit`. */
export function readLogs(folder: string, unit?: Unit): { logs: LifterLog[]; skipped: string[] } {
  const unitsPath = join(folder, UNITS_FILE);
  const units = existsSync(unitsPath)
    ? v.parse(v.record(v.string(), v.picklist(UNITS)), JSON.parse(readFileSync(unitsPath, "utf8")))
    : {};
  const logs: LifterLog[] = [];
  const skipped: string[] = [];
  for (const name of readdirSync(folder).filter((file) => /\.csv$/i.test(file))) {
    const opened = openExport(readFileSync(join(folder, name)));
    const given = units[name] ?? unit;
    if (!opened.ok) skipped.push(`${name}: ${opened.error}`);
    else if (!opened.value.unit && !given)
      skipped.push(`${name}: no unit. Give it in ${UNITS_FILE}, or add --unit.`);
    else logs.push(logOf(readHistory(opened.value, { unit: given })));
  }
  return { logs, skipped };
}
