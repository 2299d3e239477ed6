import { sql } from "drizzle-orm";
import type { Db } from "../../database";

const DELOAD_WEEK = 4;

type Row = [string, number, number, string | null, string | null, string, string, string, string, number];
type ItemRow = [string, number, string, number, number, number, number];
type SetRow = [string, string, number, number, number, string, string, number];

async function stateOf(db: Db, row: Row) {
  const [sessionId, start, premium, itemId, rest, extraSets, intervals, date, kind, weekNo] = row;
  const extra = JSON.parse(extraSets) as Record<string, number>;
  const items = await db.values<ItemRow>(sql`
    SELECT id, block_no, exercise_id, sets, rep_low, rep_high, rest_sec FROM plan_items
    WHERE session_id = ${sessionId} ORDER BY block_no, slot`);
  const sets = await db.values<SetRow>(sql`
    SELECT plan_item_id, s.exercise_id, set_no, reps, weight_kg, unit, status, logged_at
    FROM set_logs s JOIN plan_items i ON i.id = plan_item_id WHERE session_id = ${sessionId} ORDER BY s.rowid`);
  const [cardio] = await db.values<[string, number, number, number]>(sql`
    SELECT type, rounds, work_sec, rest_sec FROM cardio_blocks WHERE session_id = ${sessionId}`);
  return {
    sessionId,
    kind,
    deload: weekNo === DELOAD_WEEK,
    date,
    start,
    gymId: null,
    premium: premium === 1,
    blocks: [...new Set(items.map(([, blockNo]) => blockNo))].map((block) => ({
      items: items
        .filter(([, blockNo]) => blockNo === block)
        .map(([id, , exerciseId, sets, repLow, repHigh, restSec]) => ({
          ...{ id, exerciseId, sets, repLow, repHigh, restSec },
          ...{ isPlanned: true, extraSets: extra[id] ?? 0, drafts: {} },
        })),
    })),
    sets: sets.map(([itemId, exerciseId, setNo, reps, weightKg, unit, status, loggedAt]) => ({
      ...{ itemId, exerciseId, setNo, reps, weightKg, unit, status, loggedAt },
      ...{ kind: "working", effort: null },
    })),
    itemId,
    rest: JSON.parse(rest ?? "null") as unknown,
    hold: null,
    cardio: cardio ? { type: cardio[0], rounds: cardio[1], workSec: cardio[2], restSec: cardio[3] } : null,
    intervals: JSON.parse(intervals) as unknown,
  };
}

/** The open workout takes its own copy of its session, and its sets. */
export async function gatherOpenWorkout(db: Db): Promise<void> {
  const [row] = await db.values<Row>(sql`
    SELECT session_id, start, premium, item_id, rest, extra_sets, intervals, date, kind, week_no
    FROM open_workouts JOIN plan_sessions ON id = session_id`);
  const state = row && (await stateOf(db, row));
  await db.run(sql`DROP TABLE open_workouts`);
  await db.run(sql`CREATE TABLE open_workouts (id integer PRIMARY KEY NOT NULL, state text NOT NULL)`);
  if (state) await db.run(sql`INSERT INTO open_workouts VALUES (1, ${JSON.stringify(state)})`);
}
