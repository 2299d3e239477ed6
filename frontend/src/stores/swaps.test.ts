import { itemsOf, nextSession } from "@workout/engine/plan";
import { alternativesFor } from "@workout/engine/swaps";
import { weightOf } from "@workout/engine/weights";
import { afterEach, expect, test, vi } from "vitest";
import { ANSWERS, freshApp } from "@/testing/app";
import { logSet, trainNextSession } from "@/testing/training";
import { hydrateStores } from "./hydrate";
import { currentProgramme } from "./plan";
import { saveCustomExercise } from "./customExerciseEdits";
import { finishWorkout } from "./finishWorkout";
import { completeOnboarding } from "./profileEdits";
import { swapPlanItem } from "./swaps";
import { startWorkout, useWorkout } from "./workout";

const firstItem = () => itemsOf(nextSession(currentProgramme()))[0];

afterEach(() => vi.useRealTimers());

test("a swap in a workout stores the weight from the new exercise's own history", async () => {
  vi.setSystemTime("2027-01-04T09:00:00");
  await freshApp();
  await completeOnboarding(ANSWERS);
  const squat = firstItem().exerciseId;
  await trainNextSession(weightOf(60, "kg"));
  vi.setSystemTime("2027-01-06T09:00:00");
  await startWorkout();

  const itemId = firstItem().id;
  await swapPlanItem({ itemId, exerciseId: squat, scope: "session" });
  await hydrateStores();
  expect(firstItem()).toMatchObject({ id: itemId, exerciseId: squat, suggestedWeight: 65 });

  const untried = alternativesFor(currentProgramme(), itemId)[0].exercise.id;
  await swapPlanItem({ itemId, exerciseId: untried, scope: "session" });
  expect(firstItem()).toMatchObject({ exerciseId: untried, suggestedWeight: null });
});

test("the workout in hand takes any exercise, and the plan only one that it could keep", async () => {
  vi.setSystemTime("2027-01-04T09:00:00");
  await freshApp();
  await completeOnboarding({ ...ANSWERS, equipment: "free_weights" });
  const own = { id: "custom:1", name: "Sandbag squat", muscle: "quads", equipment: "bodyweight" };
  await saveCustomExercise({ ...own, loadType: "external", timed: false });
  const { id: itemId, exerciseId: planned } = firstItem();
  const swap = (exerciseId, scope = "session") => swapPlanItem({ itemId, exerciseId, scope });
  await expect(swap("leg-press")).rejects.toThrow("equipment");
  await expect(swap(own.id)).rejects.toThrow("once it has started");

  await startWorkout();
  await expect(swap("leg-press", "cycle")).rejects.toThrow("equipment");
  for (const [at, exerciseId] of ["leg-press", own.id].entries()) {
    await swap(exerciseId);
    await logSet(itemId, at + 1, { reps: 10, ...weightOf(40, "kg") });
  }
  expect(firstItem().exerciseId).toBe(planned);
  await finishWorkout();
  const { exercises } = useWorkout.getState().summary.record;
  expect(exercises.map(({ exerciseId }) => exerciseId)).toEqual(["leg-press", own.id]);
});
