import type { CustomExercise } from "@workout/engine/catalog";
import type { LoggedCardio, SetLog, Workout } from "@workout/engine/log";
import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The links to the plan are no foreign keys, so that no change of plan can touch the log. */
export const workoutRecords = sqliteTable("workout_records", {
  id: text().primaryKey(),
  date: text().notNull(),
  start: integer().notNull(),
  end: integer().notNull(),
  activeSec: integer().notNull(),
  sessionId: text(),
  kind: text().$type<Workout["kind"]>(),
  title: text(),
  note: text().notNull(),
  gymId: text(),
  bodyMassKg: real(),
  importId: text(),
  importKey: text(),
  cardioType: text().$type<LoggedCardio["type"]>(),
  cardioRounds: integer(),
  cardioSeconds: integer(),
  volumeKg: real().notNull(),
  kcalEstimate: real().notNull(),
  healthSyncState: text().$type<"pending" | "synced" | "failed" | "off">().notNull(),
});

/** Deleted with their workout. The last four are the prescription, all null without one. */
export const workoutExercises = sqliteTable("workout_exercises", {
  id: integer().primaryKey(),
  workoutId: text().notNull(),
  position: integer().notNull(),
  exerciseId: text().notNull(),
  planItemId: text(),
  note: text().notNull(),
  plannedSets: integer(),
  repLow: integer(),
  repHigh: integer(),
  deload: integer({ mode: "boolean" }),
});

/** Deleted with their exercise. */
export const setLogs = sqliteTable("set_logs", {
  id: integer().primaryKey(),
  workoutExerciseId: integer().notNull(),
  setNo: integer().notNull(),
  kind: text().$type<SetLog["kind"]>().notNull(),
  /** Seconds on a timed move. */
  reps: integer().notNull(),
  weightKg: real().notNull(),
  unit: text().$type<SetLog["unit"]>().notNull(),
  status: text().$type<SetLog["status"]>().notNull(),
  effort: text().$type<SetLog["effort"]>(),
  loggedAt: integer(),
});

export const customExercises = sqliteTable("custom_exercises", {
  id: text().primaryKey(),
  name: text().notNull(),
  muscle: text().$type<CustomExercise["muscle"]>(),
  equipment: text().$type<CustomExercise["equipment"]>().notNull(),
  loadType: text().$type<CustomExercise["loadType"]>().notNull(),
  timed: integer({ mode: "boolean" }).notNull(),
});

/** The lasting note on an exercise, by its id. */
export const exerciseNotes = sqliteTable("exercise_notes", {
  id: text().primaryKey(),
  note: text().notNull(),
});
