import { sql } from "drizzle-orm";
import type { TableDump } from "./bulk";
import type { Db } from "./database";
import { STORED_VERSION, storedVersion } from "./migrate";
import { personalTables, rowsOf, type PersonalData, type TableShape } from "./personalData";

/** How far to look in a table whose last page is lost. Ten years of sets reach about half of it. */
const FURTHEST_ROW = 2 ** 17;
/** A damaged table is read in at most this many parts, so that one that is lost whole takes only moments. */
const MOST_PARTS = 2048;

interface SalvagedTable extends TableDump {
  isWhole: boolean;
}

export interface Salvage extends PersonalData {
  tables: SalvagedTable[];
}

/** Halves a run of rows that cannot be read until only the damaged part is left out. */
async function readableRows(
  db: Db,
  table: TableShape,
  from: number,
  count: number,
  fewest: number,
): Promise<unknown[][]> {
  const run = sql`WHERE rowid >= ${from} AND rowid < ${from + count} LIMIT ${count}`;
  const rows = await rowsOf(db, table, run).catch(() => null);
  if (rows || count <= fewest) return rows ?? [];
  const half = Math.ceil(count / 2);
  const first = await readableRows(db, table, from, half, fewest);
  return first.concat(await readableRows(db, table, from + half, count - half, fewest));
}

async function salvageTable(db: Db, table: TableShape): Promise<SalvagedTable> {
  const rows = await rowsOf(db, table).catch(() => null);
  if (rows) return { ...table, rows, isWhole: true };
  const [last] = await db
    .get<[number]>(sql`SELECT max(rowid) FROM ${sql.identifier(table.name)}`)
    .catch(() => [FURTHEST_ROW] as const);
  return {
    ...table,
    rows: await readableRows(db, table, 1, last, Math.max(1, last / MOST_PARTS)),
    isWhole: false,
  };
}

/** All that can be read of a database. Null when it is empty or from a newer app, or its list of tables is lost. */
export async function salvage(db: Db): Promise<Salvage | null> {
  const version = await storedVersion(db).catch(() => 0);
  if (version < 1 || version > STORED_VERSION) return null;
  const shapes = await personalTables(db, version).catch(() => null);
  if (!shapes) return null;
  const tables: SalvagedTable[] = [];
  for (const shape of shapes) tables.push(await salvageTable(db, shape));
  return { version, tables };
}

/** Each damaged table takes the rows that it lacks from the copy. A table's first column is its key. */
export const filledFrom = ({ version, tables }: Salvage, copy: Salvage | null): PersonalData => ({
  version,
  tables: tables.map(({ isWhole, ...table }) => {
    const spare =
      !isWhole && copy?.version === version && copy.tables.find(({ name }) => name === table.name);
    if (!spare) return table;
    const keys = new Set(table.rows.map(([key]) => key));
    return { ...table, rows: table.rows.concat(spare.rows.filter(([key]) => !keys.has(key))) };
  }),
});
