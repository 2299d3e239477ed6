import type { LoggedCardio, LoggedExercise, SetLog, Workout } from "@workout/engine/log";
import { and, max, sql, type SQL } from "drizzle-orm";
import { insertAll, isAmong, packedRows } from "../bulk";
import type { Db } from "../database";
import { setLogs, workoutExercises, workoutRecords } from "../schema/log";

type WorkoutRow = typeof workoutRecords.$inferSelect;

/** A workout as it is stored, with its totals and its fate in the health store. */
export type WorkoutRecord = Workout & Pick<WorkoutRow, "volumeKg" | "kcalEstimate" | "healthSyncState">;

/** Nothing named means the whole log. `exerciseIds` also leaves the workouts' other exercises out. */
export interface LogFilter {
  workoutIds?: readonly string[];
  exerciseIds?: readonly string[];
}

function recordOf({ cardioType, cardioRounds, cardioSeconds, ...row }: WorkoutRow): WorkoutRecord {
  const cardio: LoggedCardio | null =
    cardioType === null ? null : { type: cardioType, rounds: cardioRounds ?? 0, seconds: cardioSeconds ?? 0 };
  return Object.assign(row, { cardio, exercises: [] });
}

const WORKOUTS = packedRows(workoutRecords);
const ENTRIES = packedRows(workoutExercises, "position");
const SETS = packedRows(setLogs, "set_no");

/** In no order. */
export async function loadLog(db: Db, { workoutIds, exerciseIds }: LogFilter = {}): Promise<WorkoutRecord[]> {
  const entryFilter = and(
    workoutIds && isAmong(workoutExercises.workoutId, workoutIds),
    exerciseIds && isAmong(workoutExercises.exerciseId, exerciseIds),
  );
  const inEntries = (column: SQL) => sql`IN (SELECT ${column} FROM ${workoutExercises} WHERE ${entryFilter})`;
  const workoutFilter = workoutIds
    ? isAmong(workoutRecords.id, workoutIds)
    : entryFilter && sql`id ${inEntries(sql`workout_id`)}`;
  const setFilter = entryFilter && sql`workout_exercise_id ${inEntries(sql`id`)}`;
  const [workoutRows, entryRows, setRows] = await db.get<[string, string, string]>(
    sql`SELECT ${WORKOUTS.where(workoutFilter)}, ${ENTRIES.where(entryFilter)}, ${SETS.where(setFilter)}`,
  );

  const workouts = new Map(WORKOUTS.unpack(workoutRows).map((row) => [row.id, recordOf(row)]));
  const setsOf = new Map<number, SetLog[]>();
  for (const row of ENTRIES.unpack(entryRows)) {
    const { exerciseId, planItemId, note, plannedSets, repLow, repHigh, deload } = row;
    const prescription =
      plannedSets === null || repLow === null || repHigh === null
        ? null
        : { sets: plannedSets, repLow, repHigh, deload: deload === true };
    const exercise: LoggedExercise = { exerciseId, planItemId, prescription, note, sets: [] };
    workouts.get(row.workoutId)?.exercises.push(exercise);
    setsOf.set(row.id, exercise.sets);
  }

  for (const row of SETS.unpack(setRows)) {
    const { kind, reps, weightKg, unit, status, effort, loggedAt } = row;
    setsOf.get(row.workoutExerciseId)?.push({ kind, reps, weightKg, unit, status, effort, loggedAt });
  }
  return [...workouts.values()];
}

export async function insertWorkouts(db: Db, records: readonly WorkoutRecord[]): Promise<void> {
  if (records.length === 0) return;
  const [last] = await db.select({ id: max(workoutExercises.id) }).from(workoutExercises);
  let id = last?.id ?? 0;
  const exercises: (typeof workoutExercises.$inferInsert)[] = [];
  const sets: (typeof setLogs.$inferInsert)[] = [];
  for (const record of records) {
    record.exercises.forEach(({ prescription, ...exercise }, position) => {
      const workoutExerciseId = ++id;
      const asked = prescription && { ...prescription, plannedSets: prescription.sets };
      exercises.push({ ...exercise, ...asked, id, workoutId: record.id, position });
      exercise.sets.forEach((set, index) => sets.push({ ...set, workoutExerciseId, setNo: index + 1 }));
    });
  }
  const workouts = records.map(({ cardio, ...record }) => ({
    ...record,
    cardioType: cardio?.type,
    cardioRounds: cardio?.rounds,
    cardioSeconds: cardio?.seconds,
  }));
  await insertAll(db, workoutRecords, workouts);
  await insertAll(db, workoutExercises, exercises);
  await insertAll(db, setLogs, sets);
}

export async function deleteWorkouts(db: Db, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await db.delete(workoutRecords).where(isAmong(workoutRecords.id, ids));
}
