import { openWorkoutSchema } from "@workout/engine/workout";
import { integer, sqliteTable } from "drizzle-orm/sqlite-core";
import { json } from "./json";

/** At most one row: the workout in hand. Its sets enter the log when it is finished. */
export const openWorkouts = sqliteTable("open_workouts", {
  id: integer().primaryKey(),
  state: json(openWorkoutSchema).notNull(),
});
