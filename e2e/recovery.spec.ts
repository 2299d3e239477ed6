import { pastWorkouts } from "./support/history";
import { tapButton } from "./support/onboarding";
import { seedApp } from "./support/seed";
import { expect, openTab, test } from "./support/test";

test("a zeroed page is noticed, and a repair brings back every workout", async ({ page }) => {
  await seedApp(page, { workouts: 3, damagedTable: "set_logs" });
  await expect(page.getByText("Your data needs repair")).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: /^Save what can be read/ }).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^workout-plan-backup/);
  await page.getByRole("button", { name: /^Repair,/ }).click();
  await expect(page.getByText("You keep your plan and 3 workouts, the last on 8 Jan 2027.")).toBeVisible();
  await tapButton(page, "Repair now");
  await expect(page.getByText("Your data is repaired.")).toBeVisible();
  await page.reload();
  await openTab(page, "Progress");
  await pastWorkouts(page).first().click();
  await expect(page.getByText("Set 1").first()).toBeVisible();
});

test("an app that cannot start can start afresh", async ({ page }) => {
  await seedApp(page, { damagedTable: "sqlite_master", opensOn: "The app cannot start" });
  await tapButton(page, "Start afresh");
  await tapButton(page, "Delete everything");
  await expect(page.getByRole("button", { name: "Build my plan" })).toBeVisible();
});

test("the end of a cycle asks for a backup until one is saved, and Settings shows its day", async ({
  page,
}) => {
  await seedApp(page, { premium: true, daysPerWeek: 2, workouts: 8, openAt: "2027-02-01T09:00:00Z" });
  await expect(page.getByText(/You have no backup yet/)).toBeVisible();
  await Promise.all([page.waitForEvent("download"), tapButton(page, "Save a backup")]);
  await expect(page.getByText("Keep your history safe")).toBeHidden();
  await openTab(page, "Settings");
  await expect(page.getByText("Last saved on 1 Feb 2027")).toBeVisible();
});
