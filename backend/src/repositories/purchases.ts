import { and, eq, isNull, lte, or, sql } from "drizzle-orm";
import { prepared, type Database } from "../db/database";
import { purchases } from "../db/schema";
import type { Statement } from "../stores/statement";

export function purchaseRepository({ ready }: Database) {
  const findHeld = prepared(ready, (db) => {
    const { store, storeKey, productId, periodStartedAt, endsAt, statedAt } = purchases;
    return db
      .select({ store, storeKey, productId, periodStartedAt, endsAt, statedAt })
      .from(purchases)
      .where(eq(purchases.accountId, sql.placeholder("accountId")));
  });

  return {
    /**
     * Keeps the latest word on the latest period, in whatever order statements arrive: old proof
     * cannot undo a refund, and the refund of a past period cannot end the present one.
     */
    async record(statement: Statement) {
      const db = await ready;
      const { productId, periodStartedAt, endsAt, statedAt } = statement;
      await db
        .insert(purchases)
        .values(statement)
        .onConflictDoUpdate({
          target: [purchases.store, purchases.storeKey],
          set: { productId, periodStartedAt, endsAt, statedAt },
          setWhere: sql`(excluded.period_started_at, excluded.stated_at) >= (${purchases.periodStartedAt}, ${purchases.statedAt})`,
        });
    },

    /** Gives a recorded purchase to the account. False when another account holds it by newer proof. */
    async claim(accountId: string, { store, storeKey, statedAt }: Statement) {
      const db = await ready;
      const claimed = await db
        .update(purchases)
        .set({
          accountId,
          claimStatedAt: sql`greatest(${purchases.claimStatedAt}, ${statedAt.toISOString()})`,
        })
        .where(
          and(
            eq(purchases.store, store),
            eq(purchases.storeKey, storeKey),
            or(
              isNull(purchases.accountId),
              eq(purchases.accountId, accountId),
              lte(purchases.claimStatedAt, statedAt),
            ),
          ),
        )
        .returning({ store: purchases.store });
      return claimed.length > 0;
    },

    async heldBy(accountId: string): Promise<Statement[]> {
      const query = await findHeld();
      return query.execute({ accountId });
    },
  };
}

export type PurchaseRepository = ReturnType<typeof purchaseRepository>;
