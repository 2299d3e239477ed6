import { sql } from "drizzle-orm";
import type { TableDump } from "./bulk";
import type { Db } from "./database";
import { STORED_VERSION, storedVersion } from "./migrate";
import { personalTables, rowsOf, type PersonalData, type TableShape } from "./personalData";

/** Past any row of a real table. */
const FURTHEST_ROW = 2 ** 24;

interface SalvagedTable extends TableDump {
  isWhole: boolean;
}

export interface Salvage extends PersonalData {
  tables: SalvagedTable[];
}

const runOfRows = (db: Db, table: TableShape, from: number, count: number) =>
  rowsOf(db, table, sql`WHERE rowid >= ${from} AND rowid < ${from + count} LIMIT ${count}`).catch(() => null);

/** Halves a run of rows that cannot be read. One that fails at its start, middle and end is taken as lost whole. */
async function readableRows(db: Db, table: TableShape, from: number, count: number): Promise<unknown[][]> {
  const rows = await runOfRows(db, table, from, count);
  if (rows) return rows;
  const half = Math.floor(count / 2);
  for (const probe of [from, from + half, from + count - 1]) {
    if (half === 0 || !(await runOfRows(db, table, probe, 1))) continue;
    const first = await readableRows(db, table, from, half);
    return first.concat(await readableRows(db, table, from + half, count - half));
  }
  return [];
}

async function salvageTable(db: Db, table: TableShape): Promise<SalvagedTable> {
  const rows = await rowsOf(db, table).catch(() => null);
  if (rows) return { ...table, rows, isWhole: true };
  return {
    ...table,
    rows: await readableRows(db, table, 1, FURTHEST_ROW),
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
