import { profileSchema, type Profile } from "@workout/engine/profile";
import { ownEquipmentSchema } from "@workout/engine/weights";
import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import { json } from "./json";

export const gyms = sqliteTable("gyms", {
  id: text().primaryKey(),
  name: text().notNull(),
  equipment: text().$type<Profile["equipment"]>().notNull(),
  /** Null for a preset. */
  gear: json(profileSchema.entries.gear.wrapped),
  weights: json(ownEquipmentSchema).notNull(),
});
