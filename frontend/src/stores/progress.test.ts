import { itemsOf, nextSession } from "@workout/engine/plan";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { ANSWERS, freshApp } from "@/testing/app";
import { logSet } from "@/testing/training";
import { finishWorkout } from "./finishWorkout";
import { currentProgramme } from "./plan";
import { usePremium } from "./premium";
import { completeOnboarding } from "./profileEdits";
import { loadCharts, loadWorkout, loadWorkouts, loadYears } from "./progress";
import { changeWorkout, startWorkout } from "./workout";

const BENCH = "barbell-bench-press";

async function train(time, sets, exerciseId = BENCH) {
  vi.setSystemTime(new Date(time));
  const [item] = itemsOf(nextSession(currentProgramme()));
  await startWorkout();
  await changeWorkout({ type: "swapped", itemId: item.id, exerciseId });
  for (const [position, [reps, weightKg]] of sets.entries()) {
    await logSet(item.id, position + 1, { reps, weightKg, unit: "kg" });
  }
  await finishWorkout();
}

const trainedWeeks = ({ weeks }) =>
  weeks
    .filter(({ workouts }) => workouts > 0)
    .map(({ monday, workouts, volumeKg }) => [monday, workouts, volumeKg]);

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date("2027-01-04T09:00") });
  await freshApp();
  await completeOnboarding(ANSWERS);
  usePremium.setState({ isPremium: true });
});

afterEach(() => vi.useRealTimers());

test("weeks run from Monday to Sunday, and an idle week is a zero", async () => {
  await train("2027-01-04T09:00", [[10, 60]]);
  await train("2027-01-10T23:50", [[10, 50]]);
  await train("2027-01-18T00:05", [[5, 100]]);
  const charts = await loadCharts(12, "2027-01-20", null);
  expect(trainedWeeks(charts)).toEqual([
    ["2027-01-04", 2, 1100],
    ["2027-01-18", 1, 500],
  ]);
  expect(charts.weeks).toHaveLength(12);
  expect(charts.weeks.at(-2)).toMatchObject({ monday: "2027-01-11", workouts: 0, volumeKg: 0 });
});

test("the estimated 1RM is each workout's best set, within the span", async () => {
  await train("2027-01-04T09:00", [
    [12, 60],
    [3, 70],
  ]);
  await train("2027-06-07T09:00", [[6, 80]]);
  expect((await loadCharts("all", "2027-06-07", null)).maxes).toEqual([
    { date: "2027-01-04", kg: 84 },
    { date: "2027-06-07", kg: 96 },
  ]);
  expect((await loadCharts(12, "2027-06-07", null)).maxes).toEqual([{ date: "2027-06-07", kg: 96 }]);
  expect((await loadCharts("all", "2027-06-07", null)).weeks).toHaveLength(23);
});

test("a move with no weight counts as a workout but has no chart", async () => {
  await train("2027-01-04T09:00", [[15, 0]], "push-up");
  const charts = await loadCharts(12, "2027-01-04", null);
  expect(charts).toMatchObject({ lifts: [], liftId: undefined, maxes: [] });
  expect(trainedWeeks(charts)).toEqual([["2027-01-04", 1, 0]]);
});

test("a clock set back hides no workout", async () => {
  await train("2027-01-04T09:00", [[10, 60]]);
  expect(trainedWeeks(await loadCharts(12, "2026-12-01", null))).toEqual([["2027-01-04", 1, 600]]);
});

test("the list can start from the end of an earlier year", async () => {
  await train("2027-01-04T09:00", [[10, 60]]);
  await train("2029-01-01T09:00", [[10, 60]]);
  expect(await loadYears()).toEqual([2029, 2028, 2027]);
  expect(await loadWorkouts(10, 2028)).toMatchObject([{ date: "2027-01-04" }]);
});

test("past workouts come newest first, each with its sets", async () => {
  await train("2027-01-04T09:00", [[10, 60]]);
  await train("2027-01-06T09:00", [[9, 61.25]]);
  const workouts = await loadWorkouts(10);
  expect(workouts.map(({ date }) => date)).toEqual(["2027-01-06", "2027-01-04"]);
  expect(await loadWorkout(workouts[0].id)).toMatchObject({
    record: {
      kind: "full_body",
      cardio: null,
      exercises: [{ exerciseId: BENCH, sets: [{ reps: 9, weightKg: 61.25 }] }],
    },
    results: [{ exerciseId: BENCH, records: [{ kind: "weight" }] }],
  });
});
