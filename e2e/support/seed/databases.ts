// Bundled with the app's stores in local mode, and run in Node.
import { billing } from "@/services/billing";
import { recordEntitlement } from "@/stores/entitlements";
import { syncHealth } from "@/stores/health";
import { completeOnboarding } from "@/stores/profileEdits";
import { ANSWERS, freshApp } from "@/testing/app";
import { trainFor } from "@/testing/history";
import { disk, insertDisk, rows } from "@/testing/sqlite";
import { dueSession } from "@/testing/training";
import { keyValues, vi } from "./device";

async function keyValueFile() {
  await insertDisk();
  disk.database.run("CREATE TABLE storage (key TEXT PRIMARY KEY NOT NULL, value TEXT)");
  for (const entry of keyValues) disk.database.run("INSERT INTO storage VALUES (?, ?)", entry);
  return disk.database.export();
}

function appFiles(damagedTable?: string) {
  const whole = disk.database.export();
  if (!damagedTable) return { "workout.db": whole };
  // The list of tables is itself on the first page.
  const [[page] = [1]] = rows(`SELECT rootpage FROM sqlite_master WHERE name = '${damagedTable}'`);
  const [[size]] = rows("PRAGMA page_size");
  return { "workout.db": whole.slice().fill(0, (page - 1) * size, page * size), "workout-copy.db": whole };
}

/** The app's database files by name, and the date of the next session. */
export async function makeDatabases({ premium, workouts, startedAt, damagedTable, ...answers }) {
  vi.setSystemTime(startedAt);
  await freshApp();
  await completeOnboarding({ ...ANSWERS, gender: "male", ...answers });
  if (premium) await recordEntitlement("store", await billing.purchase("premium_yearly"));
  await trainFor(workouts);
  await syncHealth();
  return {
    dueOn: dueSession().date,
    files: { ...appFiles(damagedTable), ExpoSQLiteStorage: await keyValueFile() },
  };
}
