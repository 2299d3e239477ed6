import { beforeAll, expect, test, vi } from "vitest";
import { completeOnboarding } from "@/stores/profileEdits";
import { ANSWERS, freshApp } from "@/testing/app";
import { countStatements, damage, failAfter, fillDisk, killAfter } from "@/testing/faults";
import { contents, disk, insertDisk, rows } from "@/testing/sqlite";
import { logNextSession, trainNextSession } from "@/testing/training";
import { connect } from "./connection";
import { migrate, STORED_VERSION } from "./migrate";
import { MIGRATIONS } from "./migrations";

/** A later migration that rebuilds a table which others refer to. */
function rebuildOfExercises() {
  const [[definition]] = rows("SELECT sql FROM sqlite_master WHERE name = 'workout_exercises'");
  return [
    "PRAGMA foreign_keys=OFF;",
    `${definition.replace("workout_exercises", "__new_workout_exercises")};`,
    "INSERT INTO `__new_workout_exercises` SELECT * FROM `workout_exercises`;",
    "DROP TABLE `workout_exercises`;",
    "ALTER TABLE `__new_workout_exercises` RENAME TO `workout_exercises`;",
    "PRAGMA foreign_keys=ON;",
    "ALTER TABLE `workout_exercises` ADD `tempo` text DEFAULT 'steady' NOT NULL;",
    "CREATE INDEX `workout_exercises_by_workout` ON `workout_exercises` (`workout_id`);",
    "-- A closing comment must not swallow the version number.",
  ].join("\n");
}

const state = () => ({
  version: rows("PRAGMA user_version")[0][0],
  schema: rows("SELECT sql FROM sqlite_master ORDER BY name"),
  contents: contents(),
});

let file, later;
const install = async () => migrate(await connect("workout.db"));
const update = async () => migrate(await connect("workout.db"), [...MIGRATIONS, [later]]);

beforeAll(async () => {
  vi.setSystemTime("2027-01-04T09:00:00");
  await freshApp();
  await completeOnboarding(ANSWERS);
  await trainNextSession();
  await logNextSession();
  later = rebuildOfExercises();
  file = disk.database.export();
});

test("a migration that rebuilds a table keeps every row and reference", async () => {
  await insertDisk(file);
  const before = contents();
  await update();
  expect(contents()).toEqual({
    ...before,
    workout_exercises: before.workout_exercises.map((row) => [...row, "steady"]),
  });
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
      await migrate(await connect("workout.db"), MIGRATIONS.slice(0, version));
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
