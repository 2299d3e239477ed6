import { eq, lte, sql } from "drizzle-orm";
import { prepared, type Database } from "../db/database";
import { rateCounters } from "../db/schema";

export function rateCounterRepository({ ready }: Database) {
  const isOver = lte(rateCounters.resetsAt, sql.placeholder("now"));
  const upsert = prepared(ready, (db) =>
    db
      .insert(rateCounters)
      .values({ keyHash: sql.placeholder("keyHash"), count: 1, resetsAt: sql.placeholder("resetsAt") })
      .onConflictDoUpdate({
        target: rateCounters.keyHash,
        set: {
          count: sql`case when ${isOver} then 1 else ${rateCounters.count} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounters.resetsAt} end`,
        },
      })
      .returning({ count: rateCounters.count, resetsAt: rateCounters.resetsAt }),
  );

  return {
    /** Counts one more in the key's window, or opens a window that lasts until `resetsAt`. */
    async increment(keyHash: string, now: Date, resetsAt: Date) {
      const query = await upsert();
      const [counter] = await query.execute({ keyHash, now, resetsAt });
      if (!counter) throw new Error("The rate counter's upsert returned no row.");
      return counter;
    },

    async remove(keyHash: string) {
      const db = await ready;
      await db.delete(rateCounters).where(eq(rateCounters.keyHash, keyHash));
    },

    async removeExpired(now: Date) {
      const db = await ready;
      await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now));
    },
  };
}

export type RateCounterRepository = ReturnType<typeof rateCounterRepository>;
