import { and, eq, gt, lte, sql } from "drizzle-orm";
import { prepared, type Database } from "../db/database";
import { sessions } from "../db/schema";

export function sessionRepository({ ready }: Database) {
  const findLive = prepared(ready, (db) =>
    db
      .select({ accountId: sessions.accountId })
      .from(sessions)
      .where(
        and(
          eq(sessions.tokenHash, sql.placeholder("tokenHash")),
          gt(sessions.expiresAt, sql.placeholder("now")),
        ),
      ),
  );

  return {
    async create(session: typeof sessions.$inferInsert) {
      const db = await ready;
      await db.insert(sessions).values(session);
    },

    async findAccountId(tokenHash: string, now: Date) {
      const query = await findLive();
      const [session] = await query.execute({ tokenHash, now });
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
  };
}

export type SessionRepository = ReturnType<typeof sessionRepository>;
