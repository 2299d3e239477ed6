import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import * as v from "valibot";
import { json } from "./json";

const choicesSchema = v.object({
  rounding: v.optional(v.picklist(["down", "up", "exact"])),
  gentle: v.optional(v.boolean()),
  easeAfterBreak: v.optional(v.boolean()),
  keepWeightOf: v.optional(v.string()),
});

/** What the trainee has chosen for an exercise's advice, by its id. */
export const exerciseChoices = sqliteTable("exercise_choices", {
  id: text().primaryKey(),
  choices: json(choicesSchema).notNull(),
});
