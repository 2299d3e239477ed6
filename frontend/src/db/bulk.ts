import { sql, type SQL } from "drizzle-orm";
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
  const cells = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(", "));
  for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
    const batch = JSON.stringify(rows.slice(first, first + ROWS_PER_INSERT));
    await db.run(
      sql`INSERT INTO ${sql.identifier(name)} (${columnList(columns)}) SELECT ${cells} FROM json_each(${batch})`,
    );
  }
}
