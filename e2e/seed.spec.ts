import { seedApp } from "./support/seed";
import { expect, openTab, test } from "./support/test";

test("a seeded trainee has their answers, their premium and their history", async ({ page }) => {
  await seedApp(page, { daysPerWeek: 2, premium: true, workouts: 9 });
  await expect(page.getByText("Strength · Week 1 of 4").first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Start workout" })).toBeVisible();
  await openTab(page, "Progress");
  await expect(page.getByRole("button", { name: /^Full body, \d+ \w+ · / })).toHaveCount(9);
  await openTab(page, "Settings");
  await expect(page.getByText("Yearly, paid until 4 Jan 2028")).toBeVisible();
});
