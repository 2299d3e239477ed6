import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

const engine = initSqlJs();

/** The stand-in's file. Statements that match `failOn` fail, and so do those for which `onStatement` throws. */
export const disk: { database; failOn: RegExp | null; onStatement: ((sql: string) => void) | null } = {
  database: null,
  failOn: null,
  onStatement: null,
};

export async function insertDisk(bytes?: Uint8Array) {
  const { Database } = await engine;
  disk.database?.close();
  // sql.js would write into the caller's bytes.
  Object.assign(disk, {
    database: new Database(bytes && Uint8Array.from(bytes)),
    failOn: null,
    onStatement: null,
  });
}

export const rows = (sql: string) => disk.database.exec(sql)[0]?.values ?? [];

/** Every row of every table, by the table's name. */
export const contents = () =>
  Object.fromEntries(
    rows("SELECT name FROM sqlite_master WHERE type = 'table'").map(([name]) => [
      name,
      rows(`SELECT * FROM ${name} NOT INDEXED`),
    ]),
  );

function admit(sql) {
  if (disk.failOn?.test(sql)) throw new Error("database or disk is full");
  disk.onStatement?.(sql);
}

function query(sql, params = []) {
  admit(sql);
  return disk.database.exec(sql, params.length > 0 ? params : undefined)[0] ?? { columns: [], values: [] };
}

async function execAsync(script) {
  for (const statement of disk.database.iterateStatements(script)) {
    try {
      admit(statement.getSQL());
      statement.step();
    } finally {
      statement.free();
    }
  }
}

/** The part of expo-sqlite that the app uses, on real SQLite in memory. */
export const openDatabaseAsync = async () => ({
  execAsync,
  prepareAsync: async (sql) => ({
    executeForRawResultAsync: async (params) => {
      const { values } = query(sql, params);
      return { getAllAsync: async () => values };
    },
    finalizeAsync: async () => undefined,
  }),
});
