import { exerciseStateSchema, type ExerciseState, type Replay } from "@workout/engine/log";
import * as v from "valibot";
import { insertAll, isAmong } from "../bulk";
import type { Db } from "../database";
import { exerciseResults, exerciseStates } from "../schema/derived";
import { workoutExercises } from "../schema/log";

const rowsSchema = v.array(
  v.object({ id: v.string(), state: v.pipe(v.string(), v.parseJson(), exerciseStateSchema) }),
);

/** By exercise. Null when they must be replayed: after a migration or a restore, or a change in the rules. */
export async function loadStates(db: Db): Promise<Map<string, ExerciseState> | null> {
  const rows = v.safeParse(rowsSchema, await db.select().from(exerciseStates), { abortEarly: true });
  if (!rows.success) return null;
  const isMissing =
    rows.output.length === 0 &&
    (await db.select({ id: workoutExercises.id }).from(workoutExercises).limit(1).get());
  return isMissing ? null : new Map(rows.output.map(({ id, state }) => [id, state]));
}

/** Forgets what was derived for these exercises, or for all. */
export async function clearDerived(db: Db, exerciseIds?: readonly string[]): Promise<void> {
  await db.delete(exerciseResults).where(exerciseIds && isAmong(exerciseResults.exerciseId, exerciseIds));
  await db.delete(exerciseStates).where(exerciseIds && isAmong(exerciseStates.id, exerciseIds));
}

export async function saveDerived(db: Db, { states, results }: Replay): Promise<void> {
  if (states.size === 0) return;
  await db.delete(exerciseStates).where(isAmong(exerciseStates.id, [...states.keys()]));
  await insertAll(
    db,
    exerciseStates,
    [...states].map(([id, state]) => ({ id, state: JSON.stringify(state) })),
  );
  await insertAll(db, exerciseResults, results);
}
