import type { ProductId } from "@workout/engine/account";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The last answer of the store, and of the backend. Never part of a backup. */
export const entitlements = sqliteTable("entitlements", {
  /** Who gave the answer. */
  id: text().$type<"store" | "backend">().primaryKey(),
  premium: integer({ mode: "boolean" }).notNull(),
  productId: text().$type<ProductId>(),
  expiresAt: text(),
  checkedAt: integer().notNull(),
  /** The latest time that the clock has shown since the check. */
  seenAt: integer().notNull(),
});
