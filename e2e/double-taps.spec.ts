import type { Page } from "@playwright/test";
import { doubleTap } from "./support/faults";
import { choose, tapButton } from "./support/onboarding";
import { seedApp } from "./support/seed";
import { settingsRow } from "./support/settings";
import { expect, openApp, openTab, test } from "./support/test";
import { expectSetsLogged, logSet, repsField, startWorkout } from "./support/workout";

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

test("a double tap on Continue goes one question on, and on a checkbox counts twice", async ({ page }) => {
  await openApp(page);
  await tapButton(page, "Build my plan");
  for (const title of ["Build muscle", "Beginner", "Female"]) await choose(page, title);
  await doubleTap(button(page, "Continue"));
  await expect(page.getByRole("heading", { name: "How long is a session?" })).toBeVisible();

  await tapButton(page, "Continue");
  await choose(page, "Full gym");
  // The first choice brings a note, which moves the chips.
  await page.getByRole("checkbox", { name: "Arms" }).click();
  await doubleTap(page.getByRole("checkbox", { name: "Glutes" }));
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["Arms"]);
});

test("a double tap on Undo takes back one set, and on a stepper counts twice", async ({ page }) => {
  await seedApp(page);
  await startWorkout(page);
  for (let set = 0; set < 3; set++) await logSet(page);
  await doubleTap(button(page, "Undo last set"));
  await expectSetsLogged(page, 2);
  // Writes take turns, so a second undo would have landed before this set.
  await logSet(page);
  await expectSetsLogged(page, 3);

  await repsField(page).fill("8");
  await doubleTap(button(page, "More reps"));
  await expect(repsField(page)).toHaveValue("10");
});

test("a double tap on Save a backup saves one file", async ({ page }) => {
  await seedApp(page);
  await openTab(page, "Settings");
  await page.evaluate(() => {
    window.files = 0;
    HTMLAnchorElement.prototype.click = () => window.files++;
  });
  const save = settingsRow(page, "Save a backup");
  const files = () => page.evaluate(() => window.files);
  await save.hover();
  // With time stopped, the second tap is a quick one although it waits for the first backup to be done.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await save.click();
  await expect.poll(files).toBe(1);
  await expect(save).toBeEnabled();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await save.click({ trial: true });
  expect(await files()).toBe(1);
});
