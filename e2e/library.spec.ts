import { exerciseRow, openExercise, searchField } from "./support/library";
import { choose, tapButton } from "./support/onboarding";
import { seedApp } from "./support/seed";
import { expect, openApp, openTab, test } from "./support/test";

const rows = (page) => page.getByRole("button", { name: / · / });

test("the library searches and filters before there is a plan", async ({ page }) => {
  await openApp(page);
  await tapButton(page, "Look around first");
  await openTab(page, "Library");
  await expect(page.getByRole("heading", { name: "Chest" })).toBeVisible();
  expect(await rows(page).count()).toBeLessThan(100);

  await searchField(page).fill(" PULLUPS ");
  await expect(rows(page).first()).toHaveAccessibleName(/^Pull-Up,/i);
  await searchField(page).fill("romainian");
  await expect(rows(page).first()).toHaveAccessibleName(/Romanian Deadlift/);

  await tapButton(page, "Clear search");
  await page.getByRole("checkbox", { name: "Lats" }).click();
  await page.getByRole("button", { name: /^Filter by equipment/ }).click();
  await choose(page, "Cable");
  await expect(exerciseRow(page, "Lat Pulldown")).toBeVisible();
  await expect(rows(page).filter({ hasNotText: /Lats.* · Cable/ })).toHaveCount(0);

  await page.getByRole("checkbox", { name: "Lats" }).click();
  await page.getByRole("checkbox", { name: "Calves" }).click();
  await expect(page.getByRole("checkbox", { name: "Calves" })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Filter by equipment, Cable" })).toBeInViewport({ ratio: 1 });

  await searchField(page).fill("squat");
  await expect(page.getByText("No exercise matches")).toBeVisible();
  await tapButton(page, "Show all exercises");
  await expect(exerciseRow(page, "Barbell Bench Press")).toBeVisible();
});

test("a free trainee reads an exercise whole, walks its chain, and finds the video locked", async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, "Look around first");
  await openExercise(page, "Push-Up");
  for (const name of ["Set-up", "Cues", "Common faults", "Muscles worked", "Progression chain"]) {
    await expect(page.getByRole("heading", { name })).toBeVisible();
  }
  await expect(page.getByRole("img", { name: /^Muscles worked: Chest/ })).toBeVisible();
  await expect(page.locator("iframe")).toHaveCount(0);

  await page.getByRole("button", { name: /^Decline Push-Up, Harder/ }).click();
  await expect(page.getByRole("heading", { name: "Decline Push-Up" })).toBeVisible();
  await page.getByRole("button", { name: /^Watch the video with Premium/ }).click();
  await expect(page.getByRole("button", { name: /^Purchase/ })).toBeVisible();
});

test("never give me this exercise takes it out of the plan, and can be undone", async ({ page }) => {
  await seedApp(page);
  const first = page.getByRole("group", { name: "Block 1" }).getByRole("button").first();
  const [name] = (await first.getAttribute("aria-label"))!.split(",");
  const never = page.getByRole("switch", { name: "Never give me this exercise" });

  await first.click();
  await never.click();
  await expect(never).toBeChecked();
  await page.reload();
  await expect(first).toBeVisible();
  await expect(exerciseRow(page, name)).toHaveCount(0);

  await openExercise(page, name);
  await expect(never).toBeChecked();
  await never.click();
  await expect(never).not.toBeChecked();
});
