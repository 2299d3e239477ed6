import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from "./database";

/** Inserts rows, or overwrites those whose id exists without disturbing what refers to them. */
export async function upsert<Table extends SQLiteTable & { id: SQLiteColumn }>(
  db: Db,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) return;
  const incoming = Object.keys(getTableColumns(table)).map((key) => [
    key,
    sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  ]);
  await db
    .insert(table)
    .values(rows)
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(incoming) });
}
