import { count, isNotNull, max, min } from "drizzle-orm";
import type { Db } from "../database";
import { workoutRecords } from "../schema/log";

const { importId, date } = workoutRecords;

/** What the log still holds of each import. */
export const loadImportTotals = (db: Db) =>
  db
    .select({ importId, workouts: count(), from: min(date), until: max(date) })
    .from(workoutRecords)
    .where(isNotNull(importId))
    .groupBy(importId);
