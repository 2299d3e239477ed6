import { and, eq, gt, lte } from "drizzle-orm";
import type { Database } from "../db/database";
import { sessions } from "../db/schema";

export const sessionRepository = ({ ready }: Database) => ({
  async create(session: typeof sessions.$inferInsert) {
    const db = await ready;
    await db.insert(sessions).values(session);
  },

  async findAccountId(tokenHash: string, now: Date) {
    const db = await ready;
    const [session] = await db
      .select({ accountId: sessions.accountId })
      .from(sessions)
      .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)));
    return session?.accountId;
  },

  async remove(tokenHash: string) {
    const db = await ready;
    await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  },

  async removeExpired(now: Date) {
    const db = await ready;
    await db.delete(sessions).where(lte(sessions.expiresAt, now));
  },
});

export type SessionRepository = ReturnType<typeof sessionRepository>;
