import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

const engine = initSqlJs();

/** The stand-in's file, and a switch that makes matching statements fail. */
export const disk: { database; failOn: RegExp | null } = { database: null, failOn: null };

export async function insertDisk(bytes?: Uint8Array) {
  disk.database = new (await engine).Database(bytes);
  disk.failOn = null;
}

function query(sql, params = []) {
  if (disk.failOn?.test(sql)) throw new Error("database or disk is full");
  return disk.database.exec(sql, params.length > 0 ? params : undefined)[0] ?? { columns: [], values: [] };
}

/** The part of expo-sqlite that the app uses, on real SQLite in memory. */
export const openDatabaseAsync = async () => ({
  execAsync: async (sql) => void query(sql),
  getFirstAsync: async (sql) => {
    const { columns, values } = query(sql);
    return values[0] ? Object.fromEntries(columns.map((name, index) => [name, values[0][index]])) : null;
  },
  prepareAsync: async (sql) => ({
    executeForRawResultAsync: async (params) => {
      const { values } = query(sql, params);
      return { getAllAsync: async () => values };
    },
    finalizeAsync: async () => undefined,
  }),
  withTransactionAsync: async (work) => {
    try {
      query("BEGIN");
      await work();
      query("COMMIT");
    } catch (error) {
      query("ROLLBACK");
      throw error;
    }
  },
});
