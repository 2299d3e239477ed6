import type { RemoteCallback } from "drizzle-orm/sqlite-proxy";
import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

/** Inserts of several rows differ in their text, so there is no end to the statements. */
export const MOST_KEPT = 64;

/** Runs drizzle's statements, one at a time. It keeps the latest prepared, since each call to SQLite crosses a thread. */
export function statementRunner(sqlite: SQLiteDatabase): RemoteCallback {
  const kept = new Map<string, SQLiteStatement>();

  function keep(sql: string, statement: SQLiteStatement): void {
    kept.set(sql, statement);
    for (const [oldestSql, oldest] of kept) {
      if (kept.size <= MOST_KEPT) return;
      kept.delete(oldestSql);
      oldest.finalizeAsync().catch(console.warn);
    }
  }

  return async (sql, params, method) => {
    const statement = kept.get(sql) ?? (await sqlite.prepareAsync(sql));
    kept.delete(sql);
    try {
      const result = await statement.executeForRawResultAsync(params);
      // Always read to the end: a statement that is left half run would hold on to the file.
      const rows = await result.getAllAsync();
      keep(sql, statement);
      // For "get", drizzle wants the row itself, and undefined for none.
      return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    } catch (error) {
      // A failed statement repeats its error when it is next used, and when it is finalised.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  };
}
