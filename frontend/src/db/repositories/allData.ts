import { getTableName, sql } from "drizzle-orm";
import type { Db } from "../database";
import { entitlements } from "../schema/entitlement";

/** A table as SQLite holds it. */
export interface TableDump {
  name: string;
  columns: string[];
  rows: unknown[][];
}

const ROWS_PER_INSERT = 5000;
/** Ids are random, so with SQLite's usual cache nearly every row would read and write an index page again. */
const BULK_CACHE_KB = 64_000;
const USUAL_CACHE_KB = 2000;

const setCacheKb = (db: Db, kb: number) => db.run(sql.raw(`PRAGMA cache_size = -${kb}`));

const listOf = (names: string[]) =>
  sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );

/** Every table but the entitlement cache, as the database itself lists them: a new one cannot be forgotten. */
async function personalTables(db: Db): Promise<Omit<TableDump, "rows">[]> {
  const found = await db.values<[string, string]>(sql`
    SELECT t.name, json_group_array(c.name) FROM sqlite_master t, pragma_table_info(t.name) c
    WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*' AND t.name <> ${getTableName(entitlements)}
    GROUP BY t.name`);
  return found.map(([name, columns]) => ({ name, columns: JSON.parse(columns) as string[] }));
}

export async function dumpPersonalData(db: Db): Promise<TableDump[]> {
  const dumps: TableDump[] = [];
  for (const { name, columns } of await personalTables(db)) {
    const rows = await db.values(sql`SELECT ${listOf(columns)} FROM ${sql.identifier(name)} ORDER BY rowid`);
    dumps.push({ name, columns, rows });
  }
  return dumps;
}

// Rows travel as one JSON text, which is many times faster than binding each value.
async function insertRows(db: Db, { name, columns, rows }: TableDump): Promise<void> {
  const cells = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(", "));
  for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
    const batch = JSON.stringify(rows.slice(first, first + ROWS_PER_INSERT));
    await db.run(
      sql`INSERT INTO ${sql.identifier(name)} (${listOf(columns)}) SELECT ${cells} FROM json_each(${batch})`,
    );
  }
}

/** Empties every personal table and fills it from `dumps`. References are checked at the commit. */
export async function replacePersonalData(db: Db, dumps: TableDump[]): Promise<void> {
  await db.run(sql`PRAGMA defer_foreign_keys = ON`);
  await setCacheKb(db, BULK_CACHE_KB);
  try {
    for (const { name } of await personalTables(db)) await db.run(sql`DELETE FROM ${sql.identifier(name)}`);
    for (const dump of dumps) await insertRows(db, dump);
  } finally {
    await setCacheKb(db, USUAL_CACHE_KB);
  }
}

/** Whether this database has a personal table and column for everything in `dumps`. */
export async function hasRoomFor(db: Db, dumps: TableDump[]): Promise<boolean> {
  const tables = await personalTables(db);
  return dumps.every((dump) =>
    tables.some(
      ({ name, columns }) => name === dump.name && dump.columns.every((one) => columns.includes(one)),
    ),
  );
}
