import type { Page } from "@playwright/test";
import { exerciseNamed } from "./support/catalog";
import { choose, tapButton } from "./support/onboarding";
import {
  alternatives,
  alternativesShown,
  exerciseRows,
  exercisesOfWeek,
  exercisesShown,
  headline,
  skipAhead,
} from "./support/plan";
import { purchase } from "./support/premium";
import { seedApp } from "./support/seed";
import { expect, openTab, test } from "./support/test";
import { finishWorkout, logSet, showExercise, startWorkout, weightField } from "./support/workout";

const FREE_WEIGHTS = ["dumbbell", "barbell", "kettlebell", "bench", "bodyweight"];

async function openSwap(page: Page, name: string): Promise<string[]> {
  await tapButton(page, `Swap ${name}`);
  return alternativesShown(page);
}

const firstExercise = async (page: Page) => (await exercisesShown(page))[0]!;

const expectFirstExercise = (page: Page, name: string) =>
  expect(exerciseRows(page).first()).toHaveAccessibleName(new RegExp(`^${name}, `));

test("acceptance 5: a squat's alternatives are squats that fit the equipment, and a cycle swap changes future sessions", async ({
  page,
}) => {
  await seedApp(page, { equipment: "free_weights", premium: true });
  const squat = await firstExercise(page);
  expect(exerciseNamed(squat).pattern).toBe("squat");
  expect(await exercisesOfWeek(page, 2)).toContain(squat);

  await openTab(page, "Today");
  const offered = await openSwap(page, squat);
  expect(offered.length).toBeLessThanOrEqual(8);
  for (const { pattern, equipment } of offered.map(exerciseNamed)) {
    expect(pattern).toBe("squat");
    expect(FREE_WEIGHTS).toEqual(expect.arrayContaining([...equipment]));
  }
  await expect(alternatives(page).filter({ hasText: "Same squat pattern" })).toHaveCount(offered.length);

  await choose(page, "Whole cycle");
  await alternatives(page).last().click();
  await expectFirstExercise(page, offered.at(-1)!);
  await page.reload();
  for (const weekNo of [2, 4]) {
    const exercises = await exercisesOfWeek(page, weekNo);
    expect(exercises).toContain(offered.at(-1));
    expect(exercises).not.toContain(squat);
  }
});

test("a locked swap opens after a purchase, changes one session only, and can be taken back", async ({
  page,
}) => {
  await seedApp(page);
  const original = await firstExercise(page);
  await tapButton(page, `Swap ${original}`);
  await purchase(page, "Monthly");

  const [best] = await openSwap(page, original);
  await alternatives(page).first().click();
  await expectFirstExercise(page, best!);
  await expect(exerciseRows(page).first()).toContainText(`In place of ${original}`);
  expect((await exercisesOfWeek(page, 2))[0]).toBe(original);

  await openTab(page, "Today");
  await openSwap(page, best!);
  await tapButton(page, `Back to ${original}`);
  await expectFirstExercise(page, original);
  await expect(exerciseRows(page).first()).not.toContainText("In place of");
});

test("in the player, done sets keep their exercise and the new one starts from its own history", async ({
  page,
}) => {
  await seedApp(page, { premium: true });
  const original = await firstExercise(page);
  await startWorkout(page);
  await logSet(page, { weight: 80, reps: 9 });
  await showExercise(page, original);
  await tapButton(page, "Swap");
  const offered = await alternativesShown(page);
  const loaded = offered.find((name) => exerciseNamed(name).loadType === "external")!;
  await alternatives(page).nth(offered.indexOf(loaded)).click();

  await expect(headline(page, loaded)).toBeVisible();
  await expect(weightField(page)).toHaveValue("");
  await logSet(page, { weight: 30, reps: 10 });
  await finishWorkout(page);
  await tapButton(page, "Done");
  await page.getByRole("button", { name: /^See what you lifted/ }).click();
  await expect(page.getByRole("button", { name: new RegExp(`^${original}`) })).toBeVisible();
  await expect(page.getByRole("button", { name: new RegExp(`^${loaded}`) })).toBeVisible();
  await expect(page.getByText("9 × 80 kg")).toBeVisible();
  await expect(page.getByText("10 × 30 kg")).toBeVisible();
});

test("with every match excluded, the sheet says that none fits", async ({ page }) => {
  await seedApp(page, { experience: "beginner", equipment: "free_weights", premium: true });
  await startWorkout(page);
  await tapButton(page, "Swap");
  await tapButton(page, "Search all exercises");
  await page.getByRole("textbox", { name: "Search exercises" }).fill("tibialis");
  await page
    .getByRole("button", { name: /Tibialis.*, Shins/ })
    .first()
    .click();
  await expect(page.getByRole("heading", { name: /Tibialis/ }).first()).toBeVisible();
  await tapButton(page, "Swap");
  const none = page.getByText("No alternative with your equipment.");
  await expect(alternatives(page).first()).toBeVisible();
  while (!(await none.isVisible())) {
    await page
      .getByRole("button", { name: /^About / })
      .first()
      .click();
    const never = page.getByRole("switch", { name: "Never give me this exercise" });
    await never.click();
    await expect(never).toBeChecked();
    await tapButton(page, "Back");
    await expect(page.getByRole("dialog")).toBeVisible();
  }
  await expect(alternatives(page)).toHaveCount(0);
});

test("an excluded exercise stays out of the next cycle, and gets its place back when it is allowed again", async ({
  page,
}) => {
  await seedApp(page, { daysPerWeek: 2, premium: true });
  const unwanted = await firstExercise(page);
  await openSwap(page, unwanted);
  await tapButton(page, "Never give me this exercise");
  await tapButton(page, "Exclude it");
  await expect.poll(() => exercisesShown(page)).not.toContain(unwanted);

  await skipAhead(page, 8);
  await expect(page.getByText("Strength · Week 1 of 4").filter({ visible: true })).toBeVisible();
  expect(await exercisesOfWeek(page, 1)).not.toContain(unwanted);

  await page.getByRole("button", { name: /^Excluded exercises/ }).click();
  await tapButton(page, `Allow ${unwanted}`);
  await expect(page.getByText("Nothing is excluded")).toBeVisible();
  await page.reload();
  expect(await exercisesOfWeek(page, 1)).toContain(unwanted);
});
