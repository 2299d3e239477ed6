import { getTableName, sql } from "drizzle-orm";
import { columnList, insertRows, type TableDump } from "../bulk";
import type { Connection } from "../connection";
import type { Db } from "../database";
import { runSteps, STORED_VERSION } from "../migrate";
import { MIGRATIONS } from "../migrations";
import { exerciseResults, exerciseStates } from "../schema/derived";
import { entitlements } from "../schema/entitlement";
import { loadEntitlements, saveEntitlements } from "./entitlement";

/** The trainee's tables, in one version of the stored format. */
export interface PersonalData {
  version: number;
  tables: TableDump[];
}

export const NO_DATA: PersonalData = { version: STORED_VERSION, tables: [] };

/** Ids are random, so with SQLite's usual cache nearly every row would read and write an index page again. */
const BULK_CACHE_KB = 64_000;
const USUAL_CACHE_KB = 2000;

const CACHES: string[] = [exerciseResults, exerciseStates].map(getTableName);

export const isPersonal = (table: string): boolean => table !== getTableName(entitlements);

/** As the database itself lists them, so that a new one cannot be forgotten. */
async function allTables(db: Db): Promise<Omit<TableDump, "rows">[]> {
  const found = await db.values<[string, string]>(sql`
    SELECT t.name, group_concat(c.name) FROM sqlite_master t, pragma_table_info(t.name) c
    WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*' GROUP BY t.name`);
  return found.map(([name, columns]) => ({ name, columns: columns.split(",") }));
}

export async function dumpPersonalData(db: Db): Promise<PersonalData> {
  const tables: TableDump[] = [];
  for (const { name, columns } of await allTables(db)) {
    if (!isPersonal(name) || CACHES.includes(name)) continue;
    const rows = await db.values(sql`SELECT ${columnList(columns)} FROM ${sql.identifier(name)} NOT INDEXED`);
    tables.push({ name, columns, rows });
  }
  return { version: STORED_VERSION, tables };
}

/**
 * Builds the database afresh in the data's own version, fills it, and migrates it as an update of the app would.
 * Runs inside `rewrite`.
 */
export async function replacePersonalData(
  connection: Connection,
  { version, tables }: PersonalData,
): Promise<void> {
  const { db, runScript } = connection;
  const kept = await loadEntitlements(db);
  await runScript(`PRAGMA cache_size = -${BULK_CACHE_KB}`);
  try {
    for (const { name } of await allTables(db)) await db.run(sql`DROP TABLE ${sql.identifier(name)}`);
    await runSteps(connection, MIGRATIONS.slice(0, version).flat());
    for (const table of tables) await insertRows(db, table);
    await runSteps(connection, MIGRATIONS.slice(version).flat());
    await saveEntitlements(db, kept);
  } finally {
    await runScript(`PRAGMA cache_size = -${USUAL_CACHE_KB}`);
  }
}
