import { exerciseById, isExerciseId } from "@workout/engine/catalog";
import type { LocalDate } from "@workout/engine/dates";
import { itemsOf, nextSession, PHASES, SESSION_KINDS, type Programme } from "@workout/engine/plan";
import { CARDIO_TYPES, GYMS, profileSchema, UNITS } from "@workout/engine/profile";
import { SET_KINDS } from "@workout/engine/progression";
import { workoutItems } from "@workout/engine/workout";
import { sql, type SQL } from "drizzle-orm";
import * as v from "valibot";
import type { Db } from "./database";
import { loadCustomExercises } from "./repositories/exercises";
import { loadGyms } from "./repositories/gyms";
import { loadOpenWorkout } from "./repositories/openWorkout";
import { loadProgramme } from "./repositories/plan";
import { loadProfile } from "./repositories/profile";

export interface Contents {
  hasPlan: boolean;
  workouts: number;
  lastWorkout: LocalDate | null;
}

function insist(fact: unknown, what: string): void {
  if (!fact) throw new Error(`The data does not open: ${what}.`);
}

const isDate = (column: string) => sql.raw(`date(${column}) IS ${column}`);
const areNumbers = (...columns: string[]) =>
  sql.raw(columns.map((one) => `typeof(${one}) IN ('integer', 'real')`).join(" AND "));

/** What every row of a table must hold, where a column's type does not say it. */
const RULES: Record<string, SQL> = {
  cycles: sql`${isDate("start_date")} AND phase IN ${PHASES}`,
  gyms: sql`equipment IN ${GYMS}`,
  profiles: sql`gym_id IN (SELECT id FROM gyms)`,
  plan_sessions: sql`${isDate("date")} AND kind IN ${SESSION_KINDS}`,
  plan_items: areNumbers("sets", "rep_low", "rep_high", "rest_sec"),
  cardio_blocks: sql`type IN ${CARDIO_TYPES}`,
  workout_records: sql`${isDate("date")} AND ${areNumbers("start", '"end"', "active_sec", "volume_kg")}`,
  set_logs: sql`${areNumbers("reps", "weight_kg")} AND unit IN ${UNITS} AND kind IN ${SET_KINDS}`,
};

function checkPlan(programme: Programme): void {
  nextSession(programme);
  const { lineup, previousLineup, focusMoves, excluded, cycleSwaps, progressions, edits } = programme.memory;
  const remembered = [
    ...[...lineup, ...previousLineup].flatMap(({ exerciseId, standsInFor }) => [exerciseId, standsInFor]),
    ...[...cycleSwaps, ...progressions].flatMap(({ from, to }) => [from, to]),
    ...Object.values(focusMoves).flat(),
    ...excluded,
    ...edits.added.map(({ exerciseId }) => exerciseId),
  ];
  for (const exerciseId of remembered) if (exerciseId) exerciseById(exerciseId);
  for (const session of programme.cycle.sessions) {
    const items = itemsOf(session);
    insist(items.length > 0, "a session has no exercises");
    for (const { exerciseId, swappedFrom } of items)
      [exerciseId, swappedFrom ?? exerciseId].forEach(exerciseById);
  }
}

/** Throws unless the app could start on this database and train on. The log's exercises are checked by its replay. */
export async function checkSoundness(db: Db): Promise<Contents> {
  for (const [table, rule] of Object.entries(RULES)) {
    const broken = await db.get(sql`SELECT 1 FROM ${sql.identifier(table)} WHERE NOT (${rule}) LIMIT 1`);
    insist(!broken, `${table} holds a value that it cannot`);
  }
  const [profile, programme, open] = [
    await loadProfile(db),
    await loadProgramme(db),
    await loadOpenWorkout(db),
  ];
  insist(!profile === !programme, "a profile and a plan need each other");
  if (profile) v.parse(profileSchema, profile);
  await loadGyms(db);
  if (programme) checkPlan(programme);

  const underWay = programme?.cycle.sessions.find(({ status }) => status === "in_progress");
  insist(
    (underWay?.id ?? null) === (open?.sessionId ?? null) && (profile || !open),
    "the open workout is not the plan's",
  );
  const customIds = (await loadCustomExercises(db)).map(({ id }) => id);
  for (const { exerciseId } of open ? [...workoutItems(open), ...open.sets] : []) {
    insist(isExerciseId(exerciseId) || customIds.includes(exerciseId), `${exerciseId} is unknown`);
  }

  const [workouts, lastWorkout] = await db.get<[number, LocalDate | null]>(
    sql`SELECT count(*), max(date) FROM workout_records`,
  );
  return { hasPlan: programme !== null, workouts, lastWorkout };
}
