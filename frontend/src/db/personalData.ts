import { getTableName, sql, type SQL } from "drizzle-orm";
import { columnList, type TableDump } from "./bulk";
import type { Db } from "./database";
import { STORED_VERSION } from "./migrate";
import { exerciseResults, exerciseStates } from "./schema/derived";
import { entitlements } from "./schema/entitlement";

/** The trainee's tables, in one version of the stored format. */
export interface PersonalData {
  version: number;
  tables: TableDump[];
}

export const NO_DATA: PersonalData = { version: STORED_VERSION, tables: [] };

const CACHES: string[] = [exerciseResults, exerciseStates].map(getTableName);

export const isPersonal = (table: string): boolean => table !== getTableName(entitlements);

export type TableShape = Omit<TableDump, "rows">;

/** As the database itself lists them, so that a new one cannot be forgotten. Version 1 kept notes in its caches. */
export async function personalTables(db: Db, version: number): Promise<TableShape[]> {
  const found = await db.values<[string, string]>(sql`
    SELECT t.name, group_concat(c.name) FROM sqlite_master t, pragma_table_info(t.name) c
    WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*' GROUP BY t.name`);
  return found
    .filter(([name]) => isPersonal(name) && (version === 1 || !CACHES.includes(name)))
    .map(([name, columns]) => ({ name, columns: columns.split(",") }));
}

export const rowsOf = (db: Db, { name, columns }: TableShape, clauses: SQL = sql``): Promise<unknown[][]> =>
  db.values(sql`SELECT ${columnList(columns)} FROM ${sql.identifier(name)} NOT INDEXED ${clauses}`);

export async function dumpPersonalData(db: Db): Promise<PersonalData> {
  const tables: TableDump[] = [];
  for (const table of await personalTables(db, STORED_VERSION))
    tables.push({ ...table, rows: await rowsOf(db, table) });
  return { version: STORED_VERSION, tables };
}
