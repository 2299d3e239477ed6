import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";
import { isDamage } from "./errors";
import { statementRunner } from "./statements";

export interface Connection {
  name: string;
  sqlite: SQLiteDatabase;
  db: SqliteRemoteDatabase;
  /** Runs several statements. */
  runScript: (script: string) => Promise<void>;
  /** Stores all of `work` or none of it. */
  transact: <Result>(work: () => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

export const IN_MEMORY = ":memory:";

/** Opening reads nothing, so it works on a damaged file too. */
export async function connect(name: string): Promise<Connection> {
  const sqlite = await openDatabaseAsync(name, { useNewConnection: name === IN_MEMORY });
  return {
    name,
    sqlite,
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
    close: () => sqlite.closeAsync(),
  };
}

/**
 * Gives `target` all the pages of `source`, whole or not at all. A file too damaged even for that is made anew, so
 * use the connection that this returns.
 */
export async function overwrite(target: Connection, source: Connection): Promise<Connection> {
  const copyTo = ({ sqlite }: Connection) =>
    backupDatabaseAsync({ sourceDatabase: source.sqlite, destDatabase: sqlite });
  try {
    await copyTo(target);
    return target;
  } catch (error) {
    if (!isDamage(error)) throw error;
  }
  await target.close();
  await deleteDatabaseAsync(target.name);
  const fresh = await connect(target.name);
  await copyTo(fresh);
  return fresh;
}
