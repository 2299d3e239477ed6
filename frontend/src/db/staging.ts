import { sql } from "drizzle-orm";
import { insertRows } from "./bulk";
import { connect, IN_MEMORY, type Connection } from "./connection";
import type { Db } from "./database";
import { migrate } from "./migrate";
import { MIGRATIONS } from "./migrations";
import type { PersonalData } from "./personalData";

/** The tables that have a row whose parent is missing. */
const tablesWithOrphans = async (db: Db) =>
  (await db.values<[string]>(sql`SELECT DISTINCT "table" FROM pragma_foreign_key_check`)).flat();

async function dropOrphans(db: Db): Promise<void> {
  const tables = await tablesWithOrphans(db);
  for (const table of tables) {
    await db.run(sql`
      DELETE FROM ${sql.identifier(table)} WHERE rowid IN (SELECT rowid FROM pragma_foreign_key_check(${table}))`);
  }
  if (tables.length > 0) await dropOrphans(db);
}

/**
 * Builds a database in memory in the data's own version, fills it, and migrates it as an update of the app would.
 * A row whose parent is missing is an error, unless the data was salvaged.
 */
export async function stage({ version, tables }: PersonalData, isSalvaged = false): Promise<Connection> {
  const staged = await connect(IN_MEMORY);
  const { db } = staged;
  try {
    await staged.runScript("PRAGMA foreign_keys = OFF");
    await migrate(staged, MIGRATIONS.slice(0, version));
    for (const table of tables) await insertRows(db, table);
    if (isSalvaged) await dropOrphans(db);
    else if ((await tablesWithOrphans(db)).length > 0)
      throw new Error("Some rows refer to others that are missing.");
    await migrate(staged);
    return staged;
  } catch (error) {
    await staged.close();
    throw error;
  }
}
