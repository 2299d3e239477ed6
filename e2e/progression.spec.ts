import type { Page } from "@playwright/test";
import { tapButton } from "./support/onboarding";
import { buyPremium } from "./support/premium";
import { seedApp } from "./support/seed";
import { expect, openTab, reopenAt, test } from "./support/test";
import {
  finishWorkout,
  logButton,
  logExercise,
  logSet,
  nextTime,
  showExercise,
  startWorkout,
  weightField,
} from "./support/workout";

const BENCH = "Barbell Bench Press";

/** Trains a day at a time from `day` of January until a session holds the bench press, and opens it there. */
async function reachBenchPress(page: Page, day: number) {
  await reopenAt(page, new Date(Date.UTC(2027, 0, day, 9)));
  await startWorkout(page);
  await tapButton(page, "Whole workout");
  const sheet = page.getByRole("dialog");
  await expect(sheet.getByText("Block 1")).toBeVisible();
  const isInSession = await sheet.getByText(BENCH, { exact: true }).isVisible();
  await tapButton(page, "Close");
  if (isInSession) return showExercise(page, BENCH);
  await logSet(page);
  await finishWorkout(page);
  await reachBenchPress(page, day + 2);
}

test.beforeEach(({ page }) => seedApp(page));

test("acceptance 3: all sets at 12 reps with 60 kg suggest 62.5 kg", async ({ page }) => {
  await buyPremium(page);
  await reachBenchPress(page, 4);
  await expect(page.getByText("Enter your working weight.")).toBeVisible();
  await logExercise(page, BENCH, { weight: 60, reps: 12 });
  await finishWorkout(page);
  await expect(nextTime(page, BENCH).getByText("62.5 kg", { exact: true })).toBeVisible();
  await expect(nextTime(page, BENCH)).toContainText("at 60 kg: top of the range, add 2.5 kg.");

  await reachBenchPress(page, 6);
  await expect(logButton(page)).toHaveText("Log 8 × 62.5 kg");
  await expect(page.getByText("Each side: 20 + 1.25 kg")).toBeVisible();
  await expect(page.getByText("Last time 12 × 60 kg").first()).toBeVisible();
  await logSet(page);
  await finishWorkout(page);
  await expect(page.getByText("Heaviest weight: 62.5 kg")).toBeVisible();
});

test("acceptance 4: two sessions below 8 reps with 60 kg suggest 54 kg", async ({ page }) => {
  await buyPremium(page);
  for (const [day, suggestion] of [
    [4, "60 kg"],
    [6, "54 kg"],
  ] as const) {
    await reachBenchPress(page, day);
    await logExercise(page, BENCH, { weight: 60, reps: 6 });
    await finishWorkout(page);
    await expect(nextTime(page, BENCH).getByText(suggestion, { exact: true })).toBeVisible();
  }

  await expect(nextTime(page, BENCH)).toContainText("Load 55 kg: the nearest real weight.");
  await reachBenchPress(page, 13);
  await expect(weightField(page)).toHaveValue("55");
  await page.getByRole("checkbox", { name: "Use 54 kg" }).click();
  await expect(weightField(page)).toHaveValue("54");
});

test("the trainee's own plates decide the load", async ({ page }) => {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: /^Your weights/ }).click();
  await tapButton(page, "More 20 kg plates");
  await tapButton(page, "More 2.5 kg plates");
  await expect(page.getByText("1 pair", { exact: true })).toHaveCount(2);
  await reachBenchPress(page, 4);
  await logExercise(page, BENCH, { weight: 60, reps: 12 });
  await finishWorkout(page);
  await expect(nextTime(page, BENCH)).toContainText("Load 65 kg: the nearest you own.");
});

test("a swap to dumbbells starts from an empty field, labelled per hand", async ({ page }) => {
  await buyPremium(page);
  await reachBenchPress(page, 4);
  await logSet(page, { weight: 60 });
  await showExercise(page, BENCH);
  await tapButton(page, "Swap");
  await page.getByRole("button", { name: /^Swap in Dumbbell Bench Press/ }).click();
  await expect(page.getByRole("textbox", { name: "Weight per hand (kg)" })).toHaveValue("");
  await expect(page.getByText(`${BENCH}, before the swap`)).toBeVisible();
});

test("a first weight is offered, the effort tap moves it, and a failed set lightens the next", async ({
  page,
}) => {
  await reachBenchPress(page, 4);
  await expect(weightField(page)).toHaveValue("");
  await page.getByRole("checkbox", { name: /^Try [\d.]+ kg, from your/ }).click();
  await expect(weightField(page)).not.toHaveValue("");
  await logSet(page, { weight: 40, reps: 12 });
  await page.getByRole("checkbox", { name: "Too easy" }).click();
  await showExercise(page, BENCH);
  await expect(weightField(page)).toHaveValue("52.5");

  await logSet(page, { reps: 4 });
  await showExercise(page, BENCH);
  await expect(page.getByText("4 reps fell short of the range, so this set is 45 kg.")).toBeVisible();
  await page.getByRole("checkbox", { name: "Keep 52.5 kg" }).click();
  await expect(logButton(page)).toHaveText("Log 8 × 52.5 kg");
});
