import { sql } from "drizzle-orm";
import type { Connection } from "./connection";
import { StorageUnavailable } from "./errors";
import { MIGRATIONS, type MigrationStep } from "./migrations";

export const STORED_VERSION = MIGRATIONS.length;

/** Runs steps inside the caller's transaction. */
export async function runSteps({ db, runScript }: Connection, steps: MigrationStep[]): Promise<void> {
  for (const step of steps) await (typeof step === "string" ? runScript(step) : step(db));
}

/** Each version commits together with its number, so a kill leaves a whole version behind. */
export async function migrate(connection: Connection, versions = MIGRATIONS): Promise<void> {
  const [version] = await connection.db.get<[number]>(sql`PRAGMA user_version`);
  if (version > versions.length) {
    throw new StorageUnavailable(
      "Your data was saved by a newer version of the app. Update the app to open it.",
    );
  }
  for (const [index, steps] of versions.entries()) {
    if (index < version) continue;
    await connection.transact(() => runSteps(connection, [...steps, `PRAGMA user_version = ${index + 1}`]));
  }
}
