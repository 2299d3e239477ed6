import { itemsOf, NO_LIMITS, withinLimits } from "@workout/engine/plan";
import { weightOf } from "@workout/engine/weights";
import { sessionInHand, workoutItems } from "@workout/engine/workout";
import { beforeEach, expect, test, vi } from "vitest";
import { ANSWERS, freshApp, subscribe } from "@/testing/app";
import { disk } from "@/testing/sqlite";
import { dueSession, itemInHand, logSetInHand } from "@/testing/training";
import { suggestedKg } from "./advice";
import { finishWorkout } from "./finishWorkout";
import { limitsOn, limitToday } from "./limits";
import { currentProgramme } from "./plan";
import { completeOnboarding } from "./profileEdits";
import { discardWorkout, startWorkout, useWorkout } from "./workout";

const LIMITS = { minutes: 20, oneAtATime: true };
const open = () => useWorkout.getState().open;

beforeEach(async () => {
  vi.setSystemTime("2027-01-04T09:00:00");
  await freshApp();
  await subscribe();
  await completeOnboarding({ ...ANSWERS, sessionMinutes: 60, cardioType: "bike" });
});

test("the workout is the one that Today showed, and the plan stays as it was", async () => {
  const before = currentProgramme();
  await limitToday(() => LIMITS);
  const { session } = withinLimits(dueSession(), LIMITS, before);
  await startWorkout();
  expect(sessionInHand(dueSession(), open())).toEqual({ ...session, status: "in_progress" });
  expect(workoutItems(open()).length).toBeLessThan(itemsOf(dueSession()).length);
  await discardWorkout();
  expect(currentProgramme()).toEqual(before);
});

test("limits outlast a restart, but not the day", async () => {
  await limitToday(() => LIMITS);
  await freshApp(disk.database.export());
  expect([limitsOn("2027-01-04"), limitsOn("2027-01-05")]).toEqual([LIMITS, NO_LIMITS]);
  vi.setSystemTime("2027-01-05T09:00:00");
  await limitToday((limits) => ({ ...limits, oneAtATime: true }));
  expect(limitsOn("2027-01-05").minutes).toBeNull();
});

test.each([
  ["hold the weight", 9, 60],
  ["still earn an increase", 12, 65],
])("sets dropped for time are no misses: two short weeks %s", async (_, lastReps, suggested) => {
  const squat = () => itemsOf(dueSession()).find(({ exerciseId }) => exerciseId === "barbell-back-squat");
  const planned = squat();
  for (let workout = 0; workout < 6; workout++) {
    vi.setSystemTime(`${dueSession().date}T09:00:00`);
    await limitToday(() => ({ ...NO_LIMITS, minutes: 15 }));
    await startWorkout();
    if (workout === 0)
      expect(workoutItems(open()).find(({ id }) => id === planned.id).sets).toBeLessThan(planned.sets);
    while (itemInHand()) await logSetInHand(workout < 3 ? 9 : lastReps, weightOf(60, "kg"));
    await finishWorkout();
  }
  expect(suggestedKg(squat(), dueSession().date)).toBe(suggested);
});
