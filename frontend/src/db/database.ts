import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { claimDatabase } from "./claim";
import { migrate } from "./migrate";
import { statementRunner } from "./statements";

export type Db = SqliteRemoteDatabase;

export interface Transaction {
  db: Db;
  /** Runs once the work is stored and before any later work starts: the place to update a store. */
  afterCommit(publish: () => void): void;
}

let sqlite: SQLiteDatabase;
let db: Db;

// Overlapping transactions on one connection can commit work that they report as failed.
let queue: Promise<unknown> = Promise.resolve();

function enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = queue.then(work);
  queue = result.catch(() => undefined);
  return result;
}

export const openDatabase = (): Promise<void> =>
  enqueue(async () => {
    await claimDatabase();
    sqlite = await openDatabaseAsync("workout.db");
    db = drizzle(statementRunner(sqlite), undefined, { casing: "snake_case" });
    // Foreign keys come on afterwards, because a migration that rebuilds a table would trip them.
    await migrate(sqlite);
    await sqlite.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
  });

/** Queues a query. Calling `read` or `write` from inside queued work would wait for ever. */
export const read = <Result>(query: (db: Db) => Promise<Result>): Promise<Result> => enqueue(() => query(db));

/** Queues a change that is stored whole or not at all. */
export const write = <Result>(change: (transaction: Transaction) => Promise<Result>): Promise<Result> =>
  enqueue(async () => {
    const publishers: (() => void)[] = [];
    let result!: Result;
    await sqlite.withTransactionAsync(async () => {
      result = await change({ db, afterCommit: (publish) => publishers.push(publish) });
    });
    for (const publish of publishers) publish();
    return result;
  });
