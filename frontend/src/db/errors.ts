/** The database cannot be opened, for a reason that the trainee can act on. The message is for them. */
export class StorageUnavailable extends Error {}

/** SQLite's words for it, and the systems'. In a browser SQLite reports only an I/O error. */
const DISK_FULL = /disk is full|no space left|out of space/i;

/** drizzle's own message quotes the query and its values, so only the innermost error counts. */
export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error && error.cause ? isDiskFull(error.cause) : DISK_FULL.test(String(error));
