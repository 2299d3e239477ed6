import { sql } from "drizzle-orm";
import { openDatabaseAsync } from "expo-sqlite";
import { createQueue } from "@/utils/queue";
import { claimDatabase } from "./claim";
import { connect, type Connection } from "./connection";
import { migrate } from "./migrate";

export type Db = Connection["db"];

export interface Transaction {
  db: Db;
  /** Runs once the work is stored and before any later work starts: the place to update a store. */
  afterCommit: (publish: () => void) => void;
}

let connection: Connection;

// Overlapping transactions on one connection can commit work that they report as failed.
const enqueue = createQueue();

export const openDatabase = (): Promise<void> =>
  enqueue(async () => {
    await claimDatabase();
    connection = connect(await openDatabaseAsync("workout.db"));
    // Foreign keys come on afterwards, because a migration that rebuilds a table would trip them.
    await migrate(connection);
    await connection.runScript("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
  });

async function transact<Result>(change: (transaction: Transaction) => Promise<Result>): Promise<Result> {
  const publishers: (() => void)[] = [];
  const afterCommit = (publish: () => void) => void publishers.push(publish);
  const result = await connection.transact(() => change({ db: connection.db, afterCommit }));
  for (const publish of publishers) publish();
  return result;
}

/** Queues a query. Calling `read` or `write` from inside queued work would wait for ever. */
export const read = <Result>(query: (db: Db) => Promise<Result>): Promise<Result> =>
  enqueue(() => query(connection.db));

/** Queues a change that is stored whole or not at all. */
export const write = <Result>(change: (transaction: Transaction) => Promise<Result>): Promise<Result> =>
  enqueue(() => transact(change));

/** A `write` that may drop and rebuild tables, as migrations do. References are checked once, at its end. */
export const rewrite = (
  change: (transaction: Transaction, connection: Connection) => Promise<void>,
): Promise<void> =>
  enqueue(async () => {
    await connection.runScript("PRAGMA foreign_keys = OFF");
    try {
      await transact(async (transaction) => {
        await change(transaction, connection);
        const broken = await transaction.db.get(sql`SELECT 1 FROM pragma_foreign_key_check LIMIT 1`);
        if (broken) throw new Error("FOREIGN KEY constraint failed");
      });
    } finally {
      await connection.runScript("PRAGMA foreign_keys = ON").catch(console.warn);
    }
  });
