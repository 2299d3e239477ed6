import { sql } from "drizzle-orm";
import type { Connection } from "./connection";
import { StorageUnavailable } from "./errors";
import { MIGRATIONS } from "./migrations";

export const STORED_VERSION = MIGRATIONS.length;

export const storedVersion = async (db: Connection["db"]): Promise<number> =>
  (await db.get<[number]>(sql`PRAGMA user_version`))[0];

/** Each version commits together with its number, so a kill leaves a whole version behind. */
export async function migrate({ db, runScript, transact }: Connection, versions = MIGRATIONS): Promise<void> {
  const version = await storedVersion(db);
  if (version > versions.length) {
    throw new StorageUnavailable(
      "Your data was saved by a newer version of the app. Update the app to open it.",
    );
  }
  for (const [index, steps] of versions.entries()) {
    if (index < version) continue;
    await transact(async () => {
      for (const step of steps) await (typeof step === "string" ? runScript(step) : step(db));
      await runScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
