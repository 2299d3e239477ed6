import type { Page } from "@playwright/test";
import { doubleTap, limitFileWrites } from "./support/faults";
import { openExercise } from "./support/library";
import { answerQuestions, tapButton } from "./support/onboarding";
import { buyPremium } from "./support/premium";
import { seedApp } from "./support/seed";
import { createAccount, storedRows, tapSetting } from "./support/settings";
import { expect, openApp, openTab, reopenAt, test } from "./support/test";
import {
  expectSetsLogged,
  finishWorkout,
  logButton,
  logSet,
  setCounts,
  startWorkout,
  trainBriefly,
} from "./support/workout";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

async function askToFinish(page: Page) {
  await tapButton(page, "Whole workout");
  await tapButton(page, "Finish workout");
  await expect(button(page, "Finish now")).toBeVisible();
}

test("with no space left, Finish says so above its dialog, and Retry stores the workout once there is", async ({
  page,
}) => {
  await seedApp(page);
  await startWorkout(page);
  await logSet(page, { weight: 60, reps: 10 });
  await askToFinish(page);
  await limitFileWrites(page, 0);
  await tapButton(page, "Finish now");
  await expect(page.getByText("That could not be saved")).toBeVisible();
  await limitFileWrites(page, Infinity);
  await tapButton(page, "Retry");
  await tapButton(page, "Done");
  await page.reload();
  expect(await storedRows(page, "workout_records")).toMatchObject([{ volume_kg: 600 }]);
});

test("killed between the file writes of Finish, the workout is either still open or all there", async ({
  page,
}) => {
  test.setTimeout(10 * 60_000);
  await seedApp(page);
  await startWorkout(page);
  await logSet(page, { weight: 60, reps: 10 });
  let kills = 0;
  for (let allowed = 1; ; allowed += 7) {
    await askToFinish(page);
    await limitFileWrites(page, allowed, "die");
    const died = page.waitForEvent("console", { predicate: (line) => line.text() === "dead", timeout: 0 });
    await tapButton(page, "Finish now");
    await Promise.race([died, page.getByText("Workout complete.").waitFor()]);
    await page.reload();
    await expect(button(page, "Resume").or(page.getByText("Done for today."))).toBeVisible();
    if (!(await button(page, "Resume").isVisible())) break;
    kills++;
    await startWorkout(page);
    await expectSetsLogged(page, 1);
  }
  expect(kills).toBeGreaterThan(3);
  expect(await storedRows(page, "workout_records")).toMatchObject([{ volume_kg: 600 }]);
  expect(await storedRows(page, "set_logs")).toHaveLength(1);
  expect(await storedRows(page, "open_workouts")).toEqual([]);
  await openExercise(page, "Barbell Back Squat");
  await expect(page.getByRole("button", { name: /^10 at 60 kg, / })).toBeVisible();
});

test("double taps on Start my plan, Purchase, Skip, Start, Log and Finish each act once", async ({
  page,
}) => {
  test.slow();
  await openApp(page);
  await answerQuestions(page);
  await doubleTap(button(page, "Start my plan"));
  await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();

  await tapSetting(page, "Get Premium");
  await doubleTap(button(page, /^Purchase for/), 0);
  await expect(page.getByText("Premium is unlocked.")).toBeVisible();
  await openTab(page, "Settings");
  await expect(page.getByText("Premium is active")).toBeVisible();

  await reopenAt(page, "2027-01-05T09:00:00Z");
  await tapButton(page, "Skip");
  await doubleTap(button(page, "Skip session"));
  await doubleTap(button(page, "Train early"));
  await expectSetsLogged(page, 0);
  await page.getByRole("textbox", { name: /^Weight/ }).fill("40");
  await doubleTap(logButton(page));
  await expect(logButton(page)).toBeVisible();
  await expectSetsLogged(page, 1);
  await doubleTap(button(page, /^Skip set \d/));
  await expect(logButton(page)).toBeVisible();
  await expectSetsLogged(page, 2);

  for (let { logged, total } = await setCounts(page); logged < total; total = (await setCounts(page)).total) {
    await button(page, /^Skip set \d/).click();
    await expectSetsLogged(page, ++logged);
  }
  await doubleTap(button(page, "Finish workout"));
  await tapButton(page, "Done");

  const statuses = (await storedRows(page, "plan_sessions")).map(({ status }) => status);
  expect(statuses.filter((status) => status !== "planned")).toEqual(["skipped", "done"]);
  for (const table of ["profiles", "cycles", "workout_records"])
    expect(await storedRows(page, table)).toHaveLength(1);
});

test("a second tab says so, leaves the first alone, and works once that is closed", async ({
  page,
  context,
}) => {
  await seedApp(page);
  await startWorkout(page);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("The app is open in another tab")).toBeVisible();
  await Promise.all([second.waitForEvent("load"), tapButton(second, "Reload")]);
  await expect(second.getByText("The app is open in another tab")).toBeVisible();

  await page.bringToFront();
  await logSet(page);
  await page.close();
  await tapButton(second, "Reload");
  await startWorkout(second);
  await expectSetsLogged(second, 1);
});

test("a tab that is slow to start is not taken for a second one", async ({ page }) => {
  await openApp(page);
  await expect(button(page, "Build my plan")).toBeVisible();
  await page.addInitScript(() => {
    const request = navigator.locks.request.bind(navigator.locks);
    // The lock is free, but the news of it arrives late.
    navigator.locks.request = (name, { signal }, hold) =>
      request(name, async () => {
        await new Promise((resolve) => setTimeout(resolve, 3000));
        signal.throwIfAborted();
        return hold();
      });
  });
  await page.reload();
  await expect(button(page, "Build my plan")).toBeVisible();
});

test("a reload waits for the last page's database to let go of its files", async ({ page }) => {
  await seedApp(page);
  await page.workers()[0].evaluate("void setTimeout(() => { for (;;); })");
  await page.reload();
  await startWorkout(page);
  await expectSetsLogged(page, 0);
});

test("a clock set back in a workout, and by days after it, leaves true times and a whole history", async ({
  page,
}) => {
  await seedApp(page);
  await startWorkout(page);
  await reopenAt(page, "2027-01-04T09:20:00Z");
  await startWorkout(page);
  await logSet(page, { weight: 60, reps: 10 });
  await reopenAt(page, "2027-01-04T04:00:00Z");
  await startWorkout(page);
  await expect(page.getByRole("timer", { name: "Workout time" })).toHaveText(/^(19|2\d):\d\d$/);
  await finishWorkout(page);

  await reopenAt(page, "2027-01-01T09:00:00Z");
  await trainBriefly(page, { weight: 50, reps: 10 });
  await openTab(page, "Progress");
  const workouts = button(page, /^Full body, .*min/);
  await expect(workouts).toHaveText([/4 Jan.* (19|2\d)\smin.*600\skg/, /1 Jan.*500\skg/]);
});

for (const [state, answer] of [
  ["down", (route) => route.abort()],
  ["silent", () => undefined],
] as const) {
  test(`with the backend ${state}, the app opens, keeps its premium and sign-in, and logs a workout`, async ({
    page,
  }) => {
    await seedApp(page);
    await createAccount(page);
    await buyPremium(page);
    await page.route("**/entitlement", answer);
    await Promise.all([page.waitForRequest("**/entitlement"), page.reload()]);
    await trainBriefly(page);
    await openTab(page, "Settings");
    await expect(page.getByText("Premium is active")).toBeVisible();
    await tapSetting(page, "Sign out");
    await expect(button(page, /^Sign in/)).toBeVisible();
    expect(await storedRows(page, "workout_records")).toHaveLength(1);
  });
}

test("a screen that fails to draw offers a backup and a reload, and the workout is still there", async ({
  page,
}) => {
  await seedApp(page);
  await startWorkout(page);
  await logSet(page, { weight: 60 });
  // The player's clock pads its digits.
  await page.evaluate(() => {
    window.realPadStart = String.prototype.padStart;
    String.prototype.padStart = () => {
      throw new Error("A fault in a screen");
    };
  });
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await page.evaluate(() => void (String.prototype.padStart = window.realPadStart));
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: /^Save what can be read/ }).click(),
  ]);
  expect(download.suggestedFilename()).toBe("workout-plan-backup-2027-01-04.json");
  await tapButton(page, "Reload");
  await startWorkout(page);
  await expectSetsLogged(page, 1);
});
