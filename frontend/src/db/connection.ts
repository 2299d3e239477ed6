import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SQLiteDatabase } from "expo-sqlite";
import { statementRunner } from "./statements";

export interface Connection {
  db: SqliteRemoteDatabase;
  /** Runs several statements. */
  runScript: (script: string) => Promise<void>;
  /** Stores all of `work` or none of it. */
  transact: <Result>(work: () => Promise<Result>) => Promise<Result>;
}

export const connect = (sqlite: SQLiteDatabase): Connection => ({
  db: drizzle(statementRunner(sqlite), undefined, { casing: "snake_case" }),
  runScript: (script) => sqlite.execAsync(script),
  async transact(work) {
    try {
      await sqlite.execAsync("BEGIN");
      const result = await work();
      await sqlite.execAsync("COMMIT");
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back by itself. expo-sqlite's own helper then reports that, not the cause.
      await sqlite.execAsync("ROLLBACK").catch(() => undefined);
      throw error;
    }
  },
});
