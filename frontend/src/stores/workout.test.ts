import { exerciseById } from "@workout/engine/catalog";
import { itemsOf, nextSession, pendingProgressions, skipSession } from "@workout/engine/plan";
import { weightOf } from "@workout/engine/weights";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { scheduleAlerts } from "@/services/restAlert";
import { haptics } from "@/services/haptics";
import { ANSWERS, freshApp } from "@/testing/app";
import { disk, rows } from "@/testing/sqlite";
import { editExercise, ownEquipment, stateOf, suggestedKg } from "./exercises";
import { finishWorkout } from "./finishWorkout";
import { changePlan, currentProgramme, refreshPlan } from "./plan";
import {
  changeExtraSets,
  controlIntervals,
  correctSet,
  lengthenRest,
  logSet,
  skipRest,
  undoSet,
} from "./player";
import { usePremium } from "./premium";
import { completeOnboarding, editProfile } from "./profileEdits";
import { swapPlanItem } from "./swaps";
import { discardWorkout, startWorkout, useWorkout } from "./workout";
import { watchWorkoutAlerts } from "./workoutAlerts";

vi.mock("@/services/restAlert", () => ({ scheduleAlerts: vi.fn() }));
vi.mock("@/services/haptics", () => ({ haptics: { success: vi.fn() } }));
vi.mock("./health", () => ({ syncHealth: async () => undefined }));

const MINUTE = 60_000;
const count = (table) => rows(`SELECT count(*) FROM ${table}`)[0][0];
const session = () => nextSession(currentProgramme());
const state = () => useWorkout.getState();
const wait = (ms) => vi.advanceTimersByTime(ms);
const killAndReopen = () => freshApp(disk.database.export());

function log(position, setNo, set = {}) {
  const { id, exerciseId } = itemsOf(session())[position];
  return logSet({
    planItemId: id,
    exerciseId,
    setNo,
    reps: 10,
    ...weightOf(60, "kg"),
    status: "done",
    ...set,
  });
}

async function begin(time = "2027-01-04T09:00:00") {
  vi.setSystemTime(new Date(time));
  await freshApp();
  await completeOnboarding(ANSWERS);
  await startWorkout();
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ["Date", "setTimeout", "clearTimeout"] });
  await begin();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe("logging", () => {
  test("a kill keeps the place, the rest and three sets, and finishes nothing", async () => {
    await log(0, 1);
    await log(1, 1);
    await log(0, 2);
    await changeExtraSets(itemsOf(session())[1].id, 1);
    const before = state();
    await killAndReopen();
    expect(state()).toMatchObject(before);
    expect([state().sets.length, session().status, count("workout_records")]).toEqual([3, "in_progress", 0]);
  });

  test("a failed write shows nothing as done, and its retry saves the set once", async () => {
    disk.failOn = /insert into "open_workouts"/;
    await expect(log(0, 1)).rejects.toThrow();
    expect([state().sets.length, count("set_logs")]).toEqual([0, 0]);
    disk.failOn = null;
    await Promise.all([log(0, 1), log(0, 1)]);
    expect([state().sets.length, count("set_logs")]).toEqual([1, 1]);
  });

  test("a typo can be corrected or undone", async () => {
    await log(0, 1, { weightKg: 600 });
    await correctSet({ ...state().sets[0], weightKg: 60 });
    expect(rows("SELECT weight_kg FROM set_logs")).toEqual([[60]]);
    await undoSet(state().sets[0]);
    expect(count("set_logs")).toBe(0);
    expect(state().open).toMatchObject({ itemId: itemsOf(session())[0].id, rest: null });
  });

  test("ten changes of unit change nothing stored", async () => {
    await log(0, 1, weightOf(12.5, "kg"));
    await log(1, 1, weightOf(25, "lb"));
    await finishWorkout();
    const stored = () =>
      ["set_logs", "exercise_results", "exercise_states"].map((table) => rows(`SELECT * FROM ${table}`));
    const before = stored();
    for (let change = 0; change < 10; change++) await editProfile({ unit: change % 2 ? "kg" : "lb" });
    expect(stored()).toEqual(before);
  });

  test("a swap keeps the sets done, and does not carry the weight over", async () => {
    const position = itemsOf(session()).findIndex(({ exerciseId }) => exerciseId === "barbell-bench-press");
    await log(position, 1);
    await swapPlanItem({
      itemId: itemsOf(session())[position].id,
      exerciseId: "dumbbell-bench-press",
      scope: "session",
    });
    expect(suggestedKg(itemsOf(session())[position], "2027-01-04")).toBeNull();
    await finishWorkout();
    expect(rows("SELECT exercise_id FROM exercise_results")).toEqual([["barbell-bench-press"]]);
  });

  test("discarding puts the session back as it was", async () => {
    await log(0, 1);
    await discardWorkout();
    expect([state().open, session().status, count("set_logs")]).toEqual([null, "planned", 0]);
  });
});

describe("alerts", () => {
  beforeEach(watchWorkoutAlerts);

  test("one is set for the end of the rest, follows a longer rest and goes with a skipped one", async () => {
    await log(0, 1);
    const at = Date.now() + itemsOf(session())[0].restSec * 1000;
    const body = `Next: ${exerciseById(itemsOf(session())[1].exerciseId).name}`;
    expect(scheduleAlerts).toHaveBeenLastCalledWith([{ at, title: "Rest is over", body }]);
    await lengthenRest(30);
    expect(scheduleAlerts).toHaveBeenLastCalledWith([expect.objectContaining({ at: at + 30_000 })]);
    await skipRest();
    expect(scheduleAlerts).toHaveBeenLastCalledWith([]);
  });

  test("the rest ends with a haptic", async () => {
    haptics.success.mockClear();
    await log(0, 1);
    wait(state().open.rest.lengthSec * 1000 - 1);
    expect(haptics.success).not.toHaveBeenCalled();
    wait(1);
    expect(haptics.success).toHaveBeenCalledOnce();
  });

  test("intervals announce each change, and count as cardio once they have run out", async () => {
    await discardWorkout();
    usePremium.setState({ isPremium: true });
    await editProfile({ cardioType: "bike" });
    await startWorkout();
    const { cardio } = session();
    await controlIntervals("run");
    expect(scheduleAlerts.mock.lastCall[0]).toHaveLength(cardio.rounds * 2 - 1);
    wait(600 * MINUTE);
    await finishWorkout();
    expect(state().summary.record.activeSec).toBe(
      cardio.rounds * (cardio.workSec + cardio.restSec) - cardio.restSec,
    );
    expect(rows(`SELECT completed FROM cardio_blocks WHERE id = '${cardio.id}'`)).toEqual([[1]]);
  });
});

describe("finishing", () => {
  test("twice makes one record", async () => {
    await log(0, 1);
    await Promise.all([finishWorkout(), finishWorkout()]);
    expect([count("workout_records"), count("exercise_results"), count("open_workouts")]).toEqual([1, 1, 0]);
  });

  test.each(["exercise_results", "exercise_states", "plan_sessions"])(
    "is undone whole if %s fails",
    async (table) => {
      await log(0, 1);
      disk.failOn = new RegExp(`(into|update) "${table}"`);
      await expect(finishWorkout()).rejects.toThrow();
      await killAndReopen();
      expect([count("workout_records"), count("exercise_states"), state().sets.length]).toEqual([0, 0, 1]);
      await finishWorkout();
      expect(count("workout_records")).toBe(1);
    },
  );

  test("a workout left open overnight ends at its last set", async () => {
    wait(20 * MINUTE);
    await log(0, 1);
    wait(24 * 60 * MINUTE);
    await killAndReopen();
    await finishWorkout();
    const { start, end, date } = state().summary.record;
    expect([end - start, date]).toEqual([20 * MINUTE, "2027-01-04"]);
  });

  test.each(["Europe/Berlin", "America/Anchorage"])(
    "23:53 to 00:04 in %s is 11 minutes on the first day",
    async (zone) => {
      vi.stubEnv("TZ", zone);
      await begin("2027-10-06T23:53:00");
      await log(0, 1);
      wait(11 * MINUTE);
      await refreshPlan();
      await finishWorkout();
      expect(rows(`SELECT date, "end" - start FROM workout_records`)).toEqual([["2027-10-06", 11 * MINUTE]]);
      expect(rows("SELECT date FROM exercise_results")).toEqual([["2027-10-06"]]);
    },
  );

  test("books a harder step that was earned, and keeps the exercise's note", async () => {
    await editExercise("push-up", { note: "Hands under shoulders" });
    const position = itemsOf(session()).findIndex(({ exerciseId }) => exerciseId === "barbell-bench-press");
    await swapPlanItem({ itemId: itemsOf(session())[position].id, exerciseId: "push-up", scope: "cycle" });
    await log(position, 1, { reps: 18, weightKg: 0 });
    await finishWorkout();
    expect(state().summary.outgrown).toEqual(["push-up"]);
    await killAndReopen();
    expect(pendingProgressions(currentProgramme())).toMatchObject([{ from: "push-up" }]);
    expect(stateOf("push-up").note).toBe("Hands under shoulders");
  });

  test("the last session of a cycle starts the next one", async () => {
    await discardWorkout();
    usePremium.setState({ isPremium: true });
    for (let skipped = 0; skipped < 11; skipped++)
      await changePlan((plan, context) => skipSession(plan, session().id, context));
    await startWorkout();
    await log(0, 1);
    await finishWorkout();
    expect([state().summary.startedNewCycle, currentProgramme().cycle.phase]).toEqual([true, "strength"]);
  });
});

test("a locked week cannot be started", async () => {
  await discardWorkout();
  for (let skipped = 0; skipped < 3; skipped++)
    await changePlan((plan, context) => skipSession(plan, session().id, context));
  await expect(startWorkout()).rejects.toThrow(/Premium/);
});

test("quick edits of the trainee's own weights build on each other", async () => {
  await Promise.all(
    [8, 12].map((weight) => ownEquipment.edit((own) => ({ ...own, dumbbells: [...own.dumbbells, weight] }))),
  );
  expect(ownEquipment.get().dumbbells).toEqual([8, 12]);
});
