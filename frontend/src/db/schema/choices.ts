import { choicesSchema } from "@workout/engine/progression";
import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import { json } from "./json";

/** What the trainee has chosen for an exercise's advice, by its id. */
export const exerciseChoices = sqliteTable("exercise_choices", {
  id: text().primaryKey(),
  choices: json(choicesSchema).notNull(),
});
