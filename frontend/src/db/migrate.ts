import type { SQLiteDatabase } from "expo-sqlite";
import { StorageUnavailable } from "./errors";
import bundled from "./migrations/migrations";

const steps: string[] = Object.values(bundled.migrations);

/** The stored format's version: the number of migrations applied. */
export const STORED_VERSION = steps.length;

/** Each step commits together with its version number, so a kill leaves a whole version behind. */
export async function migrate(sqlite: SQLiteDatabase): Promise<void> {
  const row = await sqlite.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > STORED_VERSION) {
    throw new StorageUnavailable(
      "Your data was saved by a newer version of the app. Update the app to open it.",
    );
  }
  for (const [index, step] of steps.entries()) {
    if (index < version) continue;
    await sqlite.withTransactionAsync(() => sqlite.execAsync(`${step};PRAGMA user_version = ${index + 1}`));
  }
}
