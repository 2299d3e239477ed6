import type { SQLiteDatabase } from "expo-sqlite";
import { StorageUnavailable } from "./errors";
import bundled from "./migrations/migrations";

export const MIGRATIONS: string[] = Object.values(bundled.migrations);

/** The stored format's version: the number of migrations applied. */
export const STORED_VERSION = MIGRATIONS.length;

/** Each step commits together with its version number, so a kill leaves a whole version behind. */
export async function migrate(sqlite: SQLiteDatabase, steps = MIGRATIONS): Promise<void> {
  const row = await sqlite.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > steps.length) {
    throw new StorageUnavailable(
      "Your data was saved by a newer version of the app. Update the app to open it.",
    );
  }
  for (const [index, step] of steps.entries()) {
    if (index < version) continue;
    await sqlite.withTransactionAsync(async () => {
      await sqlite.execAsync(step);
      await sqlite.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
