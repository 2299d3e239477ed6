import { beforeAll, expect, test, vi } from "vitest";
import { completeOnboarding } from "@/stores/profileEdits";
import { ANSWERS, freshApp } from "@/testing/app";
import { countStatements, damage, failAfter, fillDisk, killAfter } from "@/testing/faults";
import { contents, disk, insertDisk, openDatabaseAsync, rows } from "@/testing/sqlite";
import { logNextSession, trainNextSession } from "@/testing/training";
import { connect } from "./connection";
import { migrate, STORED_VERSION } from "./migrate";
import { MIGRATIONS } from "./migrations";

/** A later migration that rebuilds a table which others refer to. */
function rebuildOfPlanItems() {
  const [[definition]] = rows("SELECT sql FROM sqlite_master WHERE name = 'plan_items'");
  return [
    "PRAGMA foreign_keys=OFF;",
    `${definition.replace("plan_items", "__new_plan_items")};`,
    "INSERT INTO `__new_plan_items` SELECT * FROM `plan_items`;",
    "DROP TABLE `plan_items`;",
    "ALTER TABLE `__new_plan_items` RENAME TO `plan_items`;",
    "PRAGMA foreign_keys=ON;",
    "ALTER TABLE `plan_items` ADD `tempo` text DEFAULT 'steady' NOT NULL;",
    "CREATE INDEX `plan_items_by_session` ON `plan_items` (`session_id`);",
    "-- A closing comment must not swallow the version number.",
  ].join("\n");
}

const state = () => ({
  version: rows("PRAGMA user_version")[0][0],
  schema: rows("SELECT sql FROM sqlite_master ORDER BY name"),
  contents: contents(),
});

let file, later;
const install = async () => migrate(connect(await openDatabaseAsync()));
const update = async () => migrate(connect(await openDatabaseAsync()), [...MIGRATIONS, [later]]);

beforeAll(async () => {
  vi.setSystemTime("2027-01-04T09:00:00");
  await freshApp();
  await completeOnboarding(ANSWERS);
  await trainNextSession();
  await logNextSession();
  later = rebuildOfPlanItems();
  file = disk.database.export();
});

test("a migration that rebuilds a table keeps every row and reference", async () => {
  await insertDisk(file);
  const before = contents();
  await update();
  expect(contents()).toEqual({ ...before, plan_items: before.plan_items.map((row) => [...row, "steady"]) });
  expect(before.set_logs.length).toBeGreaterThan(0);
  expect(state().version).toBe(STORED_VERSION + 1);
  expect(damage()).toEqual([]);
});

test.each([
  ["the first launch", () => insertDisk(), install],
  ["an update", () => insertDisk(file), update],
])(
  "a failure or a kill at any statement of %s leaves a whole version, and the next launch goes on",
  async (_, reset, run) => {
    await reset();
    const statements = await countStatements(run);
    const after = state();
    const versions = new Map([[after.version, after]]);
    await reset();
    for (let version = state().version; version < after.version; version++) {
      await migrate(connect(await openDatabaseAsync()), MIGRATIONS.slice(0, version));
      versions.set(version, state());
    }
    const fail = (skipped) => {
      failAfter(skipped);
      return expect(run()).rejects.toThrow();
    };
    for (let skipped = 0; skipped < statements; skipped++) {
      for (const interrupt of [fail, (at) => killAfter(at, run)]) {
        await reset();
        await interrupt(skipped);
        expect(state().version).toBeLessThan(after.version);
        expect(state()).toEqual(versions.get(state().version));
        await run();
        expect(state()).toEqual(after);
      }
    }
  },
);

test("an update on a full disk changes nothing, and goes through once there is space", async () => {
  await insertDisk(file);
  const freeSpace = fillDisk();
  const before = state();
  await expect(update()).rejects.toThrow();
  expect(state()).toEqual(before);
  freeSpace();
  await update();
  expect(state().version).toBe(STORED_VERSION + 1);
});
