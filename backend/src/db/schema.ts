import type { ProductId, PurchaseMove, StoreProof } from "@workout/engine/account";
import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";

const moment = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });

export const accounts = pgTable("accounts", {
  id: uuid("id").primaryKey().defaultRandom(),
  email: text("email").notNull().unique(),
  passwordHash: text("password_hash").notNull(),
  createdAt: moment("created_at").notNull().defaultNow(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    expiresAt: moment("expires_at").notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.expiresAt)],
);

/** One row a subscription. It outlives its account, so that a refund is remembered when old proof comes back. */
export const purchases = pgTable(
  "purchases",
  {
    store: text("store").$type<StoreProof["store"]>().notNull(),
    storeKey: text("store_key").notNull(),
    productId: text("product_id").$type<ProductId>().notNull(),
    periodStartedAt: moment("period_started_at").notNull(),
    endsAt: moment("ends_at").notNull(),
    statedAt: moment("stated_at").notNull(),
    accountId: uuid("account_id").references(() => accounts.id, { onDelete: "set null" }),
    /** The date of the proof by which the account holds it. */
    claimStatedAt: moment("claim_stated_at"),
  },
  (table) => [primaryKey({ columns: [table.store, table.storeKey] }), index().on(table.accountId)],
);

/** The last time that a purchase came to an account from another, or left it for another. */
export const purchaseMoves = pgTable("purchase_moves", {
  accountId: uuid("account_id")
    .primaryKey()
    .references(() => accounts.id, { onDelete: "cascade" }),
  direction: text("direction").$type<PurchaseMove["direction"]>().notNull(),
  movedAt: moment("moved_at").notNull(),
});

export const rateCounters = pgTable("rate_counters", {
  keyHash: text("key_hash").primaryKey(),
  count: integer("count").notNull(),
  resetsAt: moment("resets_at").notNull(),
});
