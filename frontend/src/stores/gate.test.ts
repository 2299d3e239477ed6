import { nextSession, regenerate, skipSession } from "@workout/engine/plan";
import { expect, test } from "vitest";
import { ANSWERS, freshApp } from "@/testing/app";
import { isFeatureLocked, isSessionLocked, PREMIUM_FEATURES } from "./gate";
import { changePlan, currentProgramme } from "./plan";
import { completeOnboarding, editProfile } from "./profileEdits";

const skipNext = () => changePlan((plan, context) => skipSession(plan, nextSession(plan).id, context));

function freeSessionsLeft() {
  const { cycle } = currentProgramme();
  return cycle.sessions.filter((one) => one.status === "planned" && !isSessionLocked(cycle, one, false))
    .length;
}

test("premium opens everything, and a workout started with it keeps what it needs", () => {
  const locked = (access) => PREMIUM_FEATURES.filter((feature) => isFeatureLocked(feature, access));
  expect(locked({ isPremium: false, isInPremiumWorkout: false })).toEqual(PREMIUM_FEATURES);
  expect(locked({ isPremium: false, isInPremiumWorkout: true })).toEqual(["plan", "focus", "charts"]);
  expect(locked({ isPremium: true, isInPremiumWorkout: false })).toEqual([]);
});

test("only a planned session is ever locked", () => {
  const statuses = ["planned", "in_progress", "done", "skipped"];
  const locked = statuses.filter((status) => isSessionLocked({ index: 2 }, { weekNo: 1, status }, false));
  expect(locked).toEqual(["planned"]);
});

test("the free week comes once: not again by regenerating, editing or a new cycle", async () => {
  await freshApp();
  await completeOnboarding(ANSWERS);
  expect(freeSessionsLeft()).toBe(3);
  for (let session = 0; session < 3; session++) await skipNext();
  for (const change of [() => changePlan(regenerate), () => editProfile({ daysPerWeek: 6 })]) {
    await change();
    expect(freeSessionsLeft()).toBe(0);
  }
  while (currentProgramme().cycle.index === 1) await skipNext();
  expect(freeSessionsLeft()).toBe(0);
});
