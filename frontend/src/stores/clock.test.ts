import { itemsOf, nextSession, todayView } from "@workout/engine/plan";
import { weightOf } from "@workout/engine/weights";
import { beforeEach, expect, test, vi } from "vitest";
import { ANSWERS, freshApp, subscribe } from "@/testing/app";
import { damage } from "@/testing/faults";
import { trainFor } from "@/testing/history";
import { contents, disk } from "@/testing/sqlite";
import { logSet } from "@/testing/training";
import { finishWorkout } from "./finishWorkout";
import { stateOf } from "./log";
import { currentProgramme } from "./plan";
import { completeOnboarding } from "./profileEdits";
import { loadRecentResults, loadWorkouts } from "./progress";
import { useToday } from "./today";
import { changeWorkout, followClock, startWorkout, useWorkout } from "./workout";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const moveClock = (ms: number) => vi.setSystemTime(Date.now() + ms);
const controlIntervals = (command) => changeWorkout({ type: "intervalsControlled", command });
const relaunch = () => freshApp(disk.database.export());
const today = () => todayView(currentProgramme(), useToday.getState().today);

async function logAfterMinutes(minutes: number, setNo: number) {
  moveClock(minutes * MINUTE);
  const [{ id }] = itemsOf(nextSession(currentProgramme()));
  await logSet(id, setNo, { reps: 9, ...weightOf(42.5, "kg") });
}

async function trainNow() {
  await startWorkout();
  await logAfterMinutes(5, 1);
  await finishWorkout();
}

beforeEach(async () => {
  vi.setSystemTime("2027-01-04T09:00:00");
  await freshApp();
  await subscribe();
  await completeOnboarding({ ...ANSWERS, cardioType: "bike" });
});

test.each([
  ["3 hours", 3 * HOUR],
  ["3 days", 3 * DAY],
])("set back %s in a workout, its rest, its length and its day stay true", async (_, ms) => {
  await startWorkout();
  await logAfterMinutes(10, 1);
  const { lengthSec } = useWorkout.getState().open.rest;
  moveClock(-ms);
  await followClock();
  await relaunch();
  expect(useWorkout.getState().open.rest.endsAt - Date.now()).toBe(lengthSec * 1000);
  await logAfterMinutes(4, 2);
  moveClock(MINUTE);
  await finishWorkout();
  const { record } = useWorkout.getState().summary;
  expect(record).toMatchObject({ date: "2027-01-04", activeSec: 15 * 60, end: Date.now() });
  expect(record.end - record.start).toBe(15 * MINUTE);
});

test("set back just before Finish, the workout keeps its length", async () => {
  await startWorkout();
  await logAfterMinutes(10, 1);
  moveClock(-5 * HOUR);
  await finishWorkout();
  expect(useWorkout.getState().summary.record).toMatchObject({ activeSec: 600, end: Date.now() });
});

test("set back during the intervals, they run on", async () => {
  await startWorkout();
  await controlIntervals("run");
  moveClock(-2 * HOUR);
  await followClock();
  moveClock(20_000);
  await controlIntervals("pause");
  expect(useWorkout.getState().open.intervals.bankedMs).toBe(20_000);
});

test("set back by hours after a workout, the day is still done", async () => {
  await trainFor(1);
  moveClock(-6 * HOUR);
  await relaunch();
  expect(today().state).toBe("done");
  await expect(startWorkout()).rejects.toThrow("You have trained today");
});

test.each([
  ["a day that has its workout", "2027-01-04"],
  ["before the plan began", "2026-12-01"],
])("set back to %s, the next workout takes its place in the history by date", async (_, date) => {
  await trainFor(3);
  const before = contents();
  vi.setSystemTime(`${date}T09:00:00`);
  await relaunch();
  await trainNow();
  const [{ exerciseId }] = useWorkout.getState().summary.results;

  for (const table of ["workout_records", "workout_exercises", "set_logs"]) {
    expect(contents()[table].slice(0, -1)).toEqual(before[table]);
  }
  expect(today().state).toBe("done");
  const dates = (await loadWorkouts(9)).map((workout) => workout.date);
  expect(dates).toEqual(["2027-01-08", "2027-01-06", "2027-01-04", date]);
  const [latest, ...earlier] = await loadRecentResults(exerciseId, 9);
  expect(earlier).not.toEqual([]);
  expect(latest.sets).toMatchObject(stateOf(exerciseId).adviceState.last.sets);
});

test("after a launch with the clock a year ahead, training goes on, and the plan comes back by itself", async () => {
  vi.setSystemTime("2028-01-05T09:00:00");
  await relaunch();
  await trainNow();
  vi.setSystemTime("2027-01-05T09:00:00");
  await relaunch();
  await trainNow();
  expect(today().session.date).toBe("2027-01-08");
  await trainFor(10);
  expect(currentProgramme().cycle).toMatchObject({ index: 2, startDate: "2027-02-01" });
  expect(damage()).toEqual([]);
});
