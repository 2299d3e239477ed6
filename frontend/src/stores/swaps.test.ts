import { itemsOf, nextSession } from "@workout/engine/plan";
import { alternativesFor } from "@workout/engine/swaps";
import { weightOf } from "@workout/engine/weights";
import { afterEach, expect, test, vi } from "vitest";
import { ANSWERS, freshApp } from "@/testing/app";
import { trainNextSession } from "@/testing/training";
import { hydrateStores } from "./hydrate";
import { currentProgramme } from "./plan";
import { completeOnboarding } from "./profileEdits";
import { swapPlanItem } from "./swaps";
import { startWorkout } from "./workout";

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
