/** Caches of the log's replay. They hold nothing of the trainee's own, and a backup leaves them out. */
import { personalRecordSchema } from "@workout/engine/stats";
import { real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import * as v from "valibot";
import { json } from "./json";

/** One row for each exercise of a workout, so that charts never scan the sets. */
export const exerciseResults = sqliteTable("exercise_results", {
  exerciseId: text().notNull(),
  date: text().notNull(),
  workoutId: text().notNull(),
  estimatedMaxKg: real(),
  records: json(v.array(personalRecordSchema)).notNull(),
});

/** One row for each exercise in the log, which is all that a launch reads of it. */
export const exerciseStates = sqliteTable("exercise_states", {
  id: text().primaryKey(),
  /** JSON, parsed by `loadStates`, which has the caches rebuilt when that fails. */
  state: text().notNull(),
});
