import { beforeEach, expect, test, vi } from "vitest";
import { healthService } from "@/services/healthService";
import { ANSWERS, freshApp } from "@/testing/app";
import { disk, rows } from "@/testing/sqlite";
import { logNextSession, trainNextSession } from "@/testing/training";
import { healthStore } from "../../modules/health-store";
import { finishWorkout } from "./finishWorkout";
import { setHealthSync, syncHealth } from "./health";
import { currentProfile } from "./profile";
import { completeOnboarding } from "./profileEdits";
import { useToast } from "./toast";

vi.mock("../../modules/health-store", () => ({
  healthStore: {
    requestPermission: vi.fn(async () => "granted"),
    writeWorkout: vi.fn(async () => "written"),
  },
}));

const states = () => rows("SELECT health_sync_state FROM workout_records ORDER BY start").flat();

async function trainAndSync() {
  await trainNextSession();
  await vi.waitFor(() => expect(states()).not.toContain("pending"));
}

beforeEach(async () => {
  vi.resetAllMocks();
  vi.setSystemTime("2027-01-04T09:00:00");
  useToast.setState({ message: null });
  await freshApp();
  await completeOnboarding({ ...ANSWERS, healthSync: true });
});

test("Finish tapped twice, with a launch's retry on top, writes one workout with the record's times", async () => {
  await logNextSession();
  await Promise.all([finishWorkout(), finishWorkout(), syncHealth()]);
  await Promise.all([syncHealth(), syncHealth()]);
  const [[id, start, end, kcal]] = rows("SELECT id, start, end, kcal_estimate FROM workout_records");
  expect(healthStore.writeWorkout.mock.calls).toEqual([[{ id, start, end, kcal }]]);
  expect(states()).toEqual(["synced"]);
});

test("a failed write is marked, and retried once at the next launch", async () => {
  healthStore.writeWorkout.mockRejectedValueOnce(new Error("locked"));
  await trainAndSync();
  expect(states()).toEqual(["failed"]);
  await freshApp(disk.database.export());
  await syncHealth();
  await syncHealth();
  expect(states()).toEqual(["synced"]);
  expect(healthStore.writeWorkout).toHaveBeenCalledTimes(2);
});

test("a write that could not be marked is repeated under the same id, which the health store merges", async () => {
  vi.spyOn(console, "warn").mockImplementation(() => undefined);
  disk.failOn = /update "workout_records"/;
  await trainNextSession();
  await vi.waitFor(() => expect(console.warn).toHaveBeenCalled());
  expect(states()).toEqual(["pending"]);
  disk.failOn = null;
  await syncHealth();
  const [first, second] = healthStore.writeWorkout.mock.calls;
  expect([second, states()]).toEqual([first, ["synced"]]);
});

test.each([
  ["denied", /system settings/],
  ["unavailable", /no health store was found/],
])("a health store that is %s turns sync off, says why and keeps the log", async (refusal, advice) => {
  healthStore.writeWorkout.mockResolvedValue(refusal);
  await trainAndSync();
  await syncHealth();
  expect([currentProfile().healthSync, states()]).toEqual([false, ["off"]]);
  expect(useToast.getState().message).toMatch(advice);
  expect(rows("SELECT id FROM set_logs")).not.toEqual([]);
});

test("opting in asks for the permission, and a denial leaves sync off", async () => {
  await setHealthSync(false);
  expect(healthStore.requestPermission).not.toHaveBeenCalled();
  healthStore.requestPermission.mockResolvedValueOnce("denied");
  await setHealthSync(true);
  expect(currentProfile().healthSync).toBe(false);
  expect(useToast.getState().message).toMatch(/system settings/);
  await setHealthSync(true);
  expect(currentProfile().healthSync).toBe(true);
});

test("nothing from before or during a time with sync off is written later", async () => {
  healthStore.writeWorkout.mockRejectedValueOnce(new Error("locked"));
  await trainAndSync();
  await setHealthSync(false);
  await trainAndSync();
  await setHealthSync(true);
  await syncHealth();
  expect(states()).toEqual(["off", "off"]);
  expect(healthStore.writeWorkout).toHaveBeenCalledOnce();
});

test("a build without the module has an unavailable health store", async () => {
  const absent = healthService(null);
  expect(await absent.requestPermission()).toBe("unavailable");
  expect(await absent.writeWorkout({ id: "a", start: 1, end: 2, kcal: 3 })).toBe("unavailable");
});
