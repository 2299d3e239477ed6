/** The database cannot be opened, for a reason that the trainee can act on. The message is for them. */
export class StorageUnavailable extends Error {}

/** Another tab of the browser has it, so nothing here can read or replace it. */
export class StorageInUse extends StorageUnavailable {}

/** drizzle's own message quotes the query and its values, so only the innermost error counts. */
const causeOf = (error: unknown): string =>
  error instanceof Error && error.cause ? causeOf(error.cause) : String(error);

/** SQLite's words for it, and the systems'. In a browser SQLite reports only an I/O error. */
export const isDiskFull = (error: unknown): boolean =>
  /disk is full|no space left|out of space/i.test(causeOf(error));

/** SQLite's words for it, or stored JSON that no longer parses. */
export const isDamage = (error: unknown): boolean =>
  error instanceof SyntaxError ||
  /disk image is malformed|malformed database|not a database|unsupported file format/i.test(causeOf(error));
