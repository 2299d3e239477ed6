import { getTableColumns, getTableName, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from "./database";

/** A table as SQLite holds it. */
export interface TableDump {
  name: string;
  columns: string[];
  rows: unknown[][];
}

const ROWS_PER_INSERT = 5000;

export const columnList = (names: string[]): SQL =>
  sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );

/** Rows travel as one JSON text, which is many times faster than binding each value. */
export async function insertRows(db: Db, { name, columns, rows }: TableDump): Promise<void> {
  const cells = sql.raw(columns.map((_, index) => `packed ->> ${index}`).join(", "));
  for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
    const batch = JSON.stringify(rows.slice(first, first + ROWS_PER_INSERT));
    await db.run(
      // As text, a row would be parsed or looked up again for each of its cells.
      sql`WITH batch AS MATERIALIZED (SELECT jsonb(value) AS packed FROM json_each(${batch}))
        INSERT INTO ${sql.identifier(name)} (${columnList(columns)}) SELECT ${cells} FROM batch`,
    );
  }
}

const columnsOf = (table: SQLiteTable) =>
  Object.entries(getTableColumns(table)).map(([key, column]) => ({ key, column, name: toSnakeCase(key) }));

/** For thousands of rows, where drizzle's own insert is too slow. A value that is left out is null. */
export function insertAll<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  values: readonly Table["$inferInsert"][],
): Promise<void> {
  const columns = columnsOf(table);
  const rows = values.map((value: Record<string, unknown>) =>
    columns.map(({ key, column }) => {
      const cell = value[key] ?? null;
      return cell === null ? null : column.mapToDriverValue(cell);
    }),
  );
  return insertRows(db, { name: getTableName(table), columns: columns.map(({ name }) => name), rows });
}

/** JSON would round a real number to 15 digits, where `quote` keeps it exact. */
const exactly = ({ name, column }: ReturnType<typeof columnsOf>[number]) =>
  column.getSQLType() === "real" ? `json(nullif(quote("${name}"), 'NULL'))` : `"${name}"`;

/** For thousands of rows, where drizzle's own select is too slow: they too travel as one JSON text. */
export function packedRows<Table extends SQLiteTable>(table: Table, orderBy = "rowid") {
  const columns = columnsOf(table);
  const all = sql.raw(
    `SELECT json_group_array(json_array(${columns.map(exactly).join()}) ORDER BY ${orderBy}) FROM ${getTableName(table)}`,
  );
  return {
    where: (condition: SQL = sql`true`): SQL => sql`(${all} WHERE ${condition})`,
    unpack: (text: string): Table["$inferSelect"][] =>
      (JSON.parse(text) as unknown[][]).map((cells) => {
        const row: Record<string, unknown> = {};
        columns.forEach(({ key, column }, index) => {
          const cell = cells[index];
          row[key] = cell === null ? null : column.mapFromDriverValue(cell);
        });
        return row;
      }),
  };
}

/** `IN`, for a list of any length. */
export const isAmong = (column: SQLiteColumn, values: readonly string[]): SQL =>
  sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
