import { eq, sql } from "drizzle-orm";
import type { Db } from "../database";
import { workoutRecords } from "../schema/log";

// Written out, so that SQLite uses the index of these few rows.
const isUnsynced = sql`${workoutRecords.healthSyncState} IN ('pending', 'failed')`;

/** Oldest first. */
export const unsyncedWorkouts = (db: Db) =>
  db
    .select({
      id: workoutRecords.id,
      start: workoutRecords.start,
      end: workoutRecords.end,
      kcal: workoutRecords.kcalEstimate,
    })
    .from(workoutRecords)
    .where(isUnsynced)
    .orderBy(workoutRecords.start);

export async function markWorkout(db: Db, id: string, healthSyncState: "synced" | "failed"): Promise<void> {
  await db.update(workoutRecords).set({ healthSyncState }).where(eq(workoutRecords.id, id));
}

export async function giveUpUnsynced(db: Db): Promise<void> {
  await db.update(workoutRecords).set({ healthSyncState: "off" }).where(isUnsynced);
}
