import { eq } from "drizzle-orm";
import type { Database } from "../db/database";
import { accounts } from "../db/schema";

export const accountRepository = ({ ready }: Database) => ({
  /** The new account's id, or undefined when the address is taken. */
  async create(email: string, passwordHash: string) {
    const db = await ready;
    const [created] = await db
      .insert(accounts)
      .values({ email, passwordHash })
      .onConflictDoNothing()
      .returning({ id: accounts.id });
    return created?.id;
  },

  async findByEmail(email: string) {
    const db = await ready;
    const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
    return account;
  },

  async remove(id: string) {
    const db = await ready;
    await db.delete(accounts).where(eq(accounts.id, id));
  },
});

export type AccountRepository = ReturnType<typeof accountRepository>;
