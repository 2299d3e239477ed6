import { expect, test } from "@playwright/test";
import { openExercise } from "./support/library";
import { onboard } from "./support/onboarding";
import { buyPremium } from "./support/premium";
import { trainBriefly } from "./support/workout";

// scripts/package.test.ts runs this against each installed copy too.
test("a workout is finished and a film is played", async ({ page }) => {
  await page.goto("/");
  await onboard(page);
  await trainBriefly(page);
  await expect(page.getByRole("heading", { name: "Done for today." })).toBeVisible();

  await buyPremium(page);
  await openExercise(page, "Barbell Back Squat");
  const position = page.frameLocator("iframe").getByRole("slider");
  await expect.poll(async () => Number(await position.inputValue()), { timeout: 60_000 }).toBeGreaterThan(1);
});
