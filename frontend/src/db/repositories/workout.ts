import type { WorkoutSet } from "@workout/engine/workout";
import { and, eq, inArray, sql } from "drizzle-orm";
import { randomUUID } from "expo-crypto";
import type { Db } from "../database";
import { planItems } from "../schema/plan";
import { exerciseStates, openWorkouts, setLogs } from "../schema/workouts";
import { upsert } from "../upsert";

export type OpenWorkout = typeof openWorkouts.$inferSelect;
export type ExerciseState = typeof exerciseStates.$inferSelect;

const ofSession = (db: Db, sessionId: string) =>
  inArray(
    setLogs.planItemId,
    db.select({ id: planItems.id }).from(planItems).where(eq(planItems.sessionId, sessionId)),
  );

export async function loadOpenWorkout(db: Db): Promise<{ open: OpenWorkout | null; sets: WorkoutSet[] }> {
  const [open] = await db.select().from(openWorkouts);
  if (!open) return { open: null, sets: [] };
  // In the order of logging, which a change of the clock cannot disturb.
  const sets = await db
    .select()
    .from(setLogs)
    .where(ofSession(db, open.sessionId))
    .orderBy(sql`rowid`);
  return { open, sets };
}

export async function saveOpenWorkout(db: Db, open: OpenWorkout): Promise<void> {
  await db
    .insert(openWorkouts)
    .values(open)
    .onConflictDoUpdate({ target: openWorkouts.sessionId, set: open });
}

export async function closeOpenWorkout(db: Db): Promise<void> {
  await db.delete(openWorkouts);
}

/** A set's place is its key, so saving it again corrects it and never doubles it. */
export async function saveSet(db: Db, set: WorkoutSet): Promise<void> {
  const { reps, weightKg, unit, status } = set;
  await db
    .insert(setLogs)
    .values({ ...set, id: randomUUID() })
    .onConflictDoUpdate({
      target: [setLogs.planItemId, setLogs.setNo],
      set: { reps, weightKg, unit, status },
    });
}

export async function backdateSets(db: Db, sessionId: string, byMs: number): Promise<void> {
  await db
    .update(setLogs)
    .set({ loggedAt: sql`${setLogs.loggedAt} - ${byMs}` })
    .where(ofSession(db, sessionId));
}

export async function deleteSet(db: Db, { planItemId, setNo }: WorkoutSet): Promise<void> {
  await db.delete(setLogs).where(and(eq(setLogs.planItemId, planItemId), eq(setLogs.setNo, setNo)));
}

export async function deleteSetsOfSession(db: Db, sessionId: string): Promise<void> {
  await db.delete(setLogs).where(ofSession(db, sessionId));
}

export const loadExerciseStates = (db: Db): Promise<ExerciseState[]> => db.select().from(exerciseStates);

export const saveExerciseStates = (db: Db, states: ExerciseState[]): Promise<void> =>
  upsert(db, exerciseStates, states);
