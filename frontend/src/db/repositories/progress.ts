import type { LocalDate } from "@workout/engine/dates";
import { and, count, desc, eq, gte, isNotNull, sql } from "drizzle-orm";
import type { Db } from "../database";
import { cardioBlocks, planSessions } from "../schema/plan";
import { exerciseResults, workoutRecords } from "../schema/workouts";

const monday = sql<LocalDate>`date(${workoutRecords.date}, '-6 days', 'weekday 1')`;

/** Oldest first. A week without a workout has no row. */
export const weeklyTotals = (db: Db, from: LocalDate) =>
  db
    .select({
      monday,
      workouts: count(),
      volumeKg: sql<number>`sum(${workoutRecords.volumeKg})`,
      activeSec: sql<number>`sum(${workoutRecords.activeSec})`,
    })
    .from(workoutRecords)
    .where(gte(workoutRecords.date, from))
    .groupBy(monday)
    .orderBy(monday);

/** Oldest first. */
export const estimatedMaxes = (db: Db, exerciseId: string, from: LocalDate) =>
  db
    .select({ date: exerciseResults.date, kg: sql<number>`${exerciseResults.estimatedMaxKg}` })
    .from(exerciseResults)
    .where(
      and(
        eq(exerciseResults.exerciseId, exerciseId),
        gte(exerciseResults.date, from),
        isNotNull(exerciseResults.estimatedMaxKg),
      ),
    )
    .orderBy(exerciseResults.date);

const workouts = (db: Db) =>
  db
    .select({
      id: workoutRecords.id,
      date: workoutRecords.date,
      activeSec: workoutRecords.activeSec,
      volumeKg: workoutRecords.volumeKg,
      kind: planSessions.kind,
      cardio: { type: cardioBlocks.type, rounds: cardioBlocks.rounds, completed: cardioBlocks.completed },
    })
    .from(workoutRecords)
    .innerJoin(planSessions, eq(planSessions.id, workoutRecords.sessionId))
    .leftJoin(cardioBlocks, eq(cardioBlocks.sessionId, workoutRecords.sessionId));

/** The last trained first, whatever the clock said. */
export const latestWorkouts = (db: Db, limit: number) =>
  workouts(db)
    .orderBy(desc(sql`${workoutRecords}.rowid`))
    .limit(limit);

export const workoutById = (db: Db, id: string) => workouts(db).where(eq(workoutRecords.id, id)).get();

export const resultsOf = (db: Db, workoutId: string) =>
  db
    .select()
    .from(exerciseResults)
    .where(eq(exerciseResults.workoutId, workoutId))
    .orderBy(exerciseResults.position);
