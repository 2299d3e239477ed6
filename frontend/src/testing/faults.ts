import { disk, insertDisk, rows } from "./sqlite";

/** Counts the statements that `work` runs. */
export async function countStatements(work: () => Promise<unknown>): Promise<number> {
  let count = 0;
  disk.onStatement = () => count++;
  await work();
  disk.onStatement = null;
  return count;
}

/** Fails the statement that comes after `skipped` others, and no later one. */
export function failAfter(skipped: number) {
  disk.onStatement = () => {
    if (skipped-- === 0) throw new Error("disk I/O error");
  };
}

/** Runs `work` in an app that dies after `skipped` statements. Resolves to the file that it leaves. */
export async function killAfter(skipped: number, work: () => Promise<unknown>): Promise<Uint8Array> {
  disk.onStatement = () => {
    if (skipped-- <= 0) throw new Error("The app is dead.");
  };
  await work().catch(() => undefined);
  // SQLite drops a transaction that its app left open. The browser tests kill it for real, between file writes.
  rows("SAVEPOINT in_case_none_is_open; ROLLBACK");
  const file = disk.database.export();
  await insertDisk(file);
  return file;
}

/** From now on SQLite itself refuses to grow the file. Returns a function that frees space. */
export function fillDisk() {
  // Small, packed pages leave no room inside the file either.
  rows("PRAGMA page_size = 512; VACUUM");
  rows("PRAGMA max_page_count = 1");
  return () => rows("PRAGMA max_page_count = 1000000");
}

/** What SQLite's own checks find wrong. */
export const damage = () =>
  [...rows("PRAGMA integrity_check"), ...rows("PRAGMA foreign_key_check")].filter(
    ([finding]) => finding !== "ok",
  );
