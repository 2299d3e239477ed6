import { desc, eq, sql } from "drizzle-orm";
import type { Db } from "../database";
import { exerciseResults, workoutRecords } from "../schema/workouts";

export type WorkoutRecord = typeof workoutRecords.$inferSelect;
export type ExerciseResult = typeof exerciseResults.$inferSelect;

export interface FinishedWorkout {
  record: WorkoutRecord;
  /** In the session's order. */
  results: ExerciseResult[];
}

export async function saveFinishedWorkout(db: Db, { record, results }: FinishedWorkout): Promise<void> {
  await db.insert(workoutRecords).values(record);
  if (results.length > 0) await db.insert(exerciseResults).values(results);
}

/** The last trained first, whatever the clock said. */
export const recentResults = (db: Db, exerciseId: string, limit: number): Promise<ExerciseResult[]> =>
  db
    .select()
    .from(exerciseResults)
    .where(eq(exerciseResults.exerciseId, exerciseId))
    .orderBy(desc(sql`rowid`))
    .limit(limit);
