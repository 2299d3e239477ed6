import type { Choices, LoggedSet, Performance } from "@workout/engine/progression";
import type { PersonalRecord } from "@workout/engine/stats";
import type { Stopwatch, Track } from "@workout/engine/workout";
import { index, integer, primaryKey, real, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";
import { planItems, planSessions } from "./plan";

export const setLogs = sqliteTable(
  "set_logs",
  {
    id: text().primaryKey(),
    planItemId: text()
      .notNull()
      .references(() => planItems.id),
    exerciseId: text().notNull(),
    setNo: integer().notNull(),
    /** Seconds on a timed move. */
    reps: integer().notNull(),
    weightKg: real().notNull(),
    unit: text().$type<LoggedSet["unit"]>().notNull(),
    status: text().$type<LoggedSet["status"]>().notNull(),
    loggedAt: integer().notNull(),
  },
  (table) => [uniqueIndex("set_logs_by_item").on(table.planItemId, table.setNo)],
);

/** At most one row: the workout in hand, and all that is needed to resume it. */
export const openWorkouts = sqliteTable("open_workouts", {
  sessionId: text()
    .primaryKey()
    .references(() => planSessions.id),
  start: integer().notNull(),
  /** A workout finishes under the entitlement that it started with. */
  premium: integer({ mode: "boolean" }).notNull(),
  /** The item on screen; null for the cardio block, or the end of the workout. */
  itemId: text(),
  rest: text({ mode: "json" }).$type<{ endsAt: number; lengthSec: number }>(),
  /** By item. */
  extraSets: text({ mode: "json" }).$type<Record<string, number>>().notNull(),
  intervals: text({ mode: "json" }).$type<Stopwatch>().notNull(),
});

export const workoutRecords = sqliteTable(
  "workout_records",
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .unique()
      .references(() => planSessions.id),
    /** The day that it was started on. */
    date: text().notNull(),
    start: integer().notNull(),
    end: integer().notNull(),
    /** Its length without any long gap. */
    activeSec: integer().notNull(),
    volumeKg: real().notNull(),
    kcalEstimate: real().notNull(),
    healthSyncState: text().$type<"pending" | "synced" | "failed" | "off">().notNull(),
  },
  (table) => [index("workout_records_by_date").on(table.date)],
);

/** One row for each exercise of a finished workout, so that charts and histories never scan the set log. */
export const exerciseResults = sqliteTable(
  "exercise_results",
  {
    workoutId: text()
      .notNull()
      .references(() => workoutRecords.id),
    exerciseId: text().notNull(),
    position: integer().notNull(),
    date: text().notNull(),
    performance: text({ mode: "json" }).$type<Performance>().notNull(),
    volumeKg: real().notNull(),
    estimatedMaxKg: real(),
    records: text({ mode: "json" }).$type<PersonalRecord[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workoutId, table.exerciseId] }),
    index("exercise_results_by_exercise").on(table.exerciseId, table.date, table.estimatedMaxKg),
  ],
);

/** One row for each exercise that the trainee has touched: all that advice and records need of its past. */
export const exerciseStates = sqliteTable("exercise_states", {
  /** The exercise's id. */
  id: text().primaryKey(),
  track: text({ mode: "json" }).$type<Track>().notNull(),
  choices: text({ mode: "json" }).$type<Choices>().notNull(),
  note: text().notNull(),
});
