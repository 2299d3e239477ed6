import type { Page } from "@playwright/test";
import { watchDatabase } from "./support/faults";
import { answerQuestions, choose, onboard, tapButton } from "./support/onboarding";
import { seedApp } from "./support/seed";
import { expect, openApp, openTab, test } from "./support/test";
import { repsField, startWorkout } from "./support/workout";

const blocks = (page: Page) => page.getByRole("group", { name: /^Block \d/ });
const plannedExercises = (page: Page) => blocks(page).getByRole("button", { name: /×/ });
const sessionCards = (page: Page) => page.getByRole("button", { name: / session, / });
const question = (page: Page, name: string) => page.getByRole("heading", { name });

test("acceptance 1: onboarding as an intermediate on 3 days gives a full-body plan of paired blocks", async ({
  page,
}) => {
  await openApp(page);
  await onboard(page, { experience: "Intermediate", days: 3 });
  await page.reload();

  await expect(page.getByRole("heading", { name: /^Full body/ })).toBeVisible();
  await expect(blocks(page).nth(2)).toBeVisible();
  for (const block of await blocks(page).all())
    await expect(block.getByRole("button", { name: /×/ })).toHaveCount(2);

  await openTab(page, "Plan");
  for (const week of [1, 2, 3, 4]) {
    await choose(page, `Week ${week}`);
    await expect(sessionCards(page)).toHaveCount(3);
  }
});

test("acceptance 2: with free weights only, no planned exercise needs a machine or a cable", async ({
  page,
}) => {
  test.slow();
  await seedApp(page, { equipment: "free_weights", focusAreas: ["back"], premium: true });
  await openTab(page, "Plan");

  const opened = new Set<string>();
  for (const week of [1, 2, 3, 4]) {
    await choose(page, `Week ${week}`);
    for (const session of await sessionCards(page).all()) {
      await session.click();
      await expect(plannedExercises(page).nth(5)).toBeVisible();
      for (const row of await plannedExercises(page).all()) {
        const [name] = (await row.getAttribute("aria-label"))!.split(",");
        if (opened.has(name)) continue;
        opened.add(name);
        await row.click();
        await expect(page.getByRole("group", { name: /^Equipment/ })).toHaveAccessibleName(
          /^Equipment(, (Dumbbell|Barbell|Kettlebell|Bench|Bodyweight))+$/,
        );
        await tapButton(page, "Back");
      }
      await tapButton(page, "Back");
    }
  }
  expect(opened.size).toBeGreaterThan(10);
});

test("the first set's entry is at most 13 taps from the first launch", async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  await onboard(page);
  await startWorkout(page);
  await expect(repsField(page)).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(13);
});

test("the plan that is revealed is the plan that is kept", async ({ page }) => {
  await openApp(page);
  await answerQuestions(page, { days: 4, focus: ["Glutes"], cardio: "Bike" });
  await expect(page.getByText("adds what is locked here")).toBeVisible();
  const revealed = await page.getByRole("group", { name: /^Today · Upper body/ }).getAttribute("aria-label");
  await tapButton(page, "Start my plan");

  await expect(plannedExercises(page).nth(5)).toBeVisible();
  const labels = await plannedExercises(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  expect(revealed).toContain(labels.map((label) => label!.split(",")[0]).join(", "));
});

test("answers outlive a kill, and Back shows them", async ({ page }) => {
  const databaseIdle = await watchDatabase(page);
  await openApp(page);
  await tapButton(page, "Build my plan");
  for (const title of ["Get stronger", "Advanced", "Other", "5 days"]) await choose(page, title);
  await tapButton(page, "Continue");
  await expect(question(page, "How long is a session?")).toBeVisible();
  // The draft is saved behind the screen.
  await databaseIdle();
  await page.reload();

  await expect(question(page, "How long is a session?")).toBeVisible();
  for (const answer of ["5 days", "Other", "Advanced", "Get stronger"]) {
    await tapButton(page, "Back");
    await expect(page.getByRole("radio", { name: answer })).toBeChecked();
  }
});

test("a double tap answers one question, and the wheel turns", async ({ page }) => {
  await openApp(page);
  await tapButton(page, "Build my plan");
  await page.getByRole("radio", { name: "Get stronger" }).dblclick();
  await expect(question(page, "How long have you been lifting?")).toBeVisible();
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);

  for (const title of ["Beginner", "Female"]) await choose(page, title);
  await page.getByRole("radio", { name: "3 days" }).hover();
  await page.mouse.wheel(0, 88);
  await expect(page.getByRole("radio", { name: "5 days" })).toBeChecked();
});

test("the questions explain the rack, the focus overrun and cardio for fat loss", async ({ page }) => {
  await openApp(page);
  await tapButton(page, "Build my plan");
  for (const title of ["Lose fat", "Intermediate", "Female"]) await choose(page, title);
  await tapButton(page, "Continue");
  await choose(page, "30 minutes");
  await tapButton(page, "Continue");
  await expect(page.getByText("A barbell comes with its rack.")).toBeVisible();
  await choose(page, "Full gym");

  for (const name of ["Chest", "Glutes", "Arms"]) await page.getByRole("checkbox", { name }).click();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["Arms", "Glutes"]);
  await expect(page.getByText(/runs about \d+ minutes? over your 30/)).toBeVisible();
  await tapButton(page, "Continue");
  await expect(page.getByText("For fat loss we suggest cardio.")).toBeVisible();
});

for (const [locale, units, other] of [
  ["en-US", "Pounds", "Kilograms"],
  ["de-DE", "Kilograms", "Pounds"],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`units start as ${units} and can be changed`, async ({ page }) => {
      await openApp(page);
      await answerQuestions(page);
      await tapButton(page, `Units, ${units}`);
      await choose(page, other);
      await expect(page.getByRole("button", { name: `Units, ${other}` })).toBeVisible();
    });
  });
}
