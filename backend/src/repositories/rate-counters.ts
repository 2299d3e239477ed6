import { eq, lte, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { rateCounters } from "../db/schema";

export const rateCounterRepository = ({ ready }: Database) => ({
  /** Counts one more in the key's window, or opens a window that lasts until `resetsAt`. */
  async increment(keyHash: string, now: Date, resetsAt: Date) {
    const db = await ready;
    const isOver = lte(rateCounters.resetsAt, now);
    const [counter] = await db
      .insert(rateCounters)
      .values({ keyHash, count: 1, resetsAt })
      .onConflictDoUpdate({
        target: rateCounters.keyHash,
        set: {
          count: sql`case when ${isOver} then 1 else ${rateCounters.count} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounters.resetsAt} end`,
        },
      })
      .returning({ count: rateCounters.count, resetsAt: rateCounters.resetsAt });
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
});

export type RateCounterRepository = ReturnType<typeof rateCounterRepository>;
