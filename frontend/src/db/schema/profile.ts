import { profileSchema, type Profile } from "@workout/engine/profile";
import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { json } from "./json";

/** One row, from the end of onboarding. */
export const profiles = sqliteTable("profiles", {
  id: text().primaryKey(),
  gender: text().$type<Profile["gender"]>().notNull(),
  goal: text().$type<Profile["goal"]>().notNull(),
  experience: text().$type<Profile["experience"]>().notNull(),
  daysPerWeek: integer().$type<Profile["daysPerWeek"]>().notNull(),
  sessionMinutes: integer().$type<Profile["sessionMinutes"]>().notNull(),
  /** The usual gym, and that gym's preset. */
  gymId: text().notNull(),
  equipment: text().$type<Profile["equipment"]>().notNull(),
  spare: json(profileSchema.entries.spare.wrapped).notNull(),
  focusAreas: json(profileSchema.entries.focusAreas).notNull(),
  cardioType: text().$type<Profile["cardioType"]>().notNull(),
  unit: text().$type<Profile["unit"]>().notNull(),
  healthSync: integer({ mode: "boolean" }).notNull(),
  bodyMassKg: real(),
  createdAt: integer().notNull(),
});

/** Small JSON values by name, such as the onboarding draft. `definePreference` parses each. */
export const preferences = sqliteTable("preferences", {
  name: text().primaryKey(),
  value: text({ mode: "json" }).notNull(),
});
