import {
  blocksFrom,
  placedItemsOf,
  type Cycle,
  type PlanSession,
  type Programme,
} from "@workout/engine/plan";
import { and, eq, inArray, notInArray } from "drizzle-orm";
import type { Db } from "../database";
import { cardioBlocks, cycles, planItems, planSessions, programmes } from "../schema/plan";
import { upsert } from "../upsert";

const ONLY_ROW = 1;

async function loadSessions(db: Db, cycleId: string): Promise<PlanSession[]> {
  const sessions = await db
    .select()
    .from(planSessions)
    .where(eq(planSessions.cycleId, cycleId))
    .orderBy(planSessions.position);
  const ids = sessions.map(({ id }) => id);
  const items = await db
    .select()
    .from(planItems)
    .where(inArray(planItems.sessionId, ids))
    .orderBy(planItems.blockNo, planItems.slot);
  const cardio = await db.select().from(cardioBlocks).where(inArray(cardioBlocks.sessionId, ids));
  const partsOf = <Row extends { sessionId: string }>(id: string, rows: Row[]) =>
    rows.flatMap(({ sessionId, ...part }) => (sessionId === id ? [part] : []));
  return sessions.map(({ cycleId: _cycleId, position: _position, ...session }) => ({
    ...session,
    blocks: blocksFrom(partsOf(session.id, items)),
    cardio: partsOf(session.id, cardio)[0] ?? null,
  }));
}

export async function loadProgramme(db: Db): Promise<Programme | null> {
  const row = await db.select().from(programmes).innerJoin(cycles, eq(cycles.id, programmes.cycleId)).get();
  if (!row) return null;
  const cycle = { ...row.cycles, sessions: await loadSessions(db, row.cycles.id) };
  return { cycle, memory: row.programmes.memory };
}

/** Writes only the sessions that differ from `stored`, the cycle as it was last saved. */
export async function saveCycle(
  db: Db,
  { sessions, ...cycle }: Cycle,
  stored: Cycle | undefined,
): Promise<void> {
  const before = stored?.id === cycle.id ? stored.sessions : [];
  const changed = sessions.filter((session, position) => session !== before[position]);
  const outdatedIds = before.filter((session) => !sessions.includes(session)).map(({ id }) => id);
  const items = changed.flatMap((session) =>
    placedItemsOf(session).map((item) => ({ ...item, sessionId: session.id })),
  );
  const cardio = changed.flatMap(({ id, cardio }) => (cardio ? [{ ...cardio, sessionId: id }] : []));

  if (outdatedIds.length > 0) {
    const ids = (rows: { id: string }[]) => rows.map(({ id }) => id);
    await db.delete(cardioBlocks).where(inArray(cardioBlocks.sessionId, outdatedIds));
    await db
      .delete(planItems)
      .where(and(inArray(planItems.sessionId, outdatedIds), notInArray(planItems.id, ids(items))));
    await db
      .delete(planSessions)
      .where(and(inArray(planSessions.id, outdatedIds), notInArray(planSessions.id, ids(sessions))));
  }
  await upsert(db, cycles, [cycle]);
  await upsert(
    db,
    planSessions,
    changed.map((session) => ({ ...session, cycleId: cycle.id, position: sessions.indexOf(session) })),
  );
  await upsert(db, planItems, items);
  await upsert(db, cardioBlocks, cardio);
}

export async function saveProgramme(db: Db, programme: Programme, stored: Cycle | undefined): Promise<void> {
  await saveCycle(db, programme.cycle, stored);
  await upsert(db, programmes, [{ id: ONLY_ROW, cycleId: programme.cycle.id, memory: programme.memory }]);
}
