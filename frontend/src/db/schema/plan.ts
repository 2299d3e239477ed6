import {
  planMemorySchema,
  type CardioBlock,
  type Cycle,
  type PlanItem,
  type PlanSession,
  type Position,
} from "@workout/engine/plan";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { json } from "./json";

export const cycles = sqliteTable("cycles", {
  id: text().primaryKey(),
  index: integer().notNull().unique(),
  phase: text().$type<Cycle["phase"]>().notNull(),
  startDate: text().notNull(),
  weeks: integer().notNull(),
  status: text().$type<Cycle["status"]>().notNull(),
});

/** One row: the active cycle and what the planner remembers. */
export const programmes = sqliteTable("programmes", {
  id: integer().primaryKey(),
  cycleId: text()
    .notNull()
    .references(() => cycles.id),
  memory: json(planMemorySchema).notNull(),
});

export const planSessions = sqliteTable(
  "plan_sessions",
  {
    id: text().primaryKey(),
    cycleId: text()
      .notNull()
      .references(() => cycles.id),
    /** Its place in the cycle's queue. */
    position: integer().notNull(),
    weekNo: integer().notNull(),
    dayNo: integer().notNull(),
    date: text().notNull(),
    kind: text().$type<PlanSession["kind"]>().notNull(),
    focusWeekRefresh: integer().notNull(),
    status: text().$type<PlanSession["status"]>().notNull(),
  },
  (table) => [index("plan_sessions_by_cycle").on(table.cycleId)],
);

export const planItems = sqliteTable(
  "plan_items",
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => planSessions.id),
    blockNo: integer().notNull(),
    slot: text().$type<Position["slot"]>().notNull(),
    exerciseId: text().notNull(),
    sets: integer().notNull(),
    repLow: integer().notNull(),
    repHigh: integer().notNull(),
    restSec: integer().notNull(),
    suggestedWeight: real(),
    swappedFrom: text(),
    swapScope: text().$type<PlanItem["swapScope"]>(),
  },
  (table) => [index("plan_items_by_session").on(table.sessionId)],
);

export const cardioBlocks = sqliteTable("cardio_blocks", {
  id: text().primaryKey(),
  sessionId: text()
    .notNull()
    .unique()
    .references(() => planSessions.id),
  type: text().$type<CardioBlock["type"]>().notNull(),
  rounds: integer().notNull(),
  workSec: integer().notNull(),
  restSec: integer().notNull(),
  completed: integer({ mode: "boolean" }).notNull(),
});
