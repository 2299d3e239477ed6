/** The database cannot be opened, for a reason that the trainee can act on. The message is for them. */
export class StorageUnavailable extends Error {}

/** SQLite's words for it, the system's, and a browser's. */
const DISK_FULL = /disk is full|no space left|out of space|quota/i;

/** drizzle's own message quotes the query and its values, so only the innermost error counts. */
export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error && error.cause ? isDiskFull(error.cause) : DISK_FULL.test(String(error));
