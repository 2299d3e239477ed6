import type { Page } from "@playwright/test";
import { tapButton } from "./support/onboarding";
import { exercisesShown, expectWeek, headline, openSession, pickDay, skipShownSession } from "./support/plan";
import { seedApp } from "./support/seed";
import { settingsRow, tapSetting } from "./support/settings";
import { expect, openTab, reopenAt, test } from "./support/test";
import { logSet, startWorkout, trainBriefly } from "./support/workout";

async function openPlanRow(page: Page, title: string) {
  await openTab(page, "Plan");
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}

test("a missed session can be done today, and never shares the day with the next", async ({ page }) => {
  await seedApp(page);
  const planned = await exercisesShown(page);
  await reopenAt(page, "2027-01-06T09:00:00Z");
  await expect(page.getByText("Full body, missed on Monday 4 January.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Do it today" })).toBeVisible();
  expect(await exercisesShown(page)).toEqual(planned);

  await trainBriefly(page);
  await expect(headline(page, "Done for today.")).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Start workout|Train early)$/ })).toHaveCount(0);
  await expectWeek(page, 1, ["Wednesday 6 January, Done", "Friday 8 January", "Monday 11 January"]);
});

test("skipping a missed session asks first, then brings up the next", async ({ page }) => {
  await seedApp(page);
  await reopenAt(page, "2027-01-05T09:00:00Z");
  await tapButton(page, "Skip");
  await tapButton(page, "Cancel");
  await expect(headline(page, "Still to do.")).toBeVisible();

  await skipShownSession(page);
  await expect(headline(page, "Rest day.")).toBeVisible();
  await expect(page.getByText("Next session tomorrow, Wednesday 6 January.")).toBeVisible();
  await expectWeek(page, 1, ["Monday 4 January, Skipped", "Wednesday 6 January", "Friday 8 January"]);
});

test("a rest day offers the next session early", async ({ page }) => {
  await seedApp(page);
  await trainBriefly(page);
  await reopenAt(page, "2027-01-05T09:00:00Z");
  await expect(page.getByRole("button", { name: "Train early" })).toBeVisible();
  await trainBriefly(page);
  await expectWeek(page, 1, ["Monday 4 January, Done", "Tuesday 5 January, Done", "Friday 8 January"]);
});

test("after weeks away, the remaining sessions move up to today", async ({ page }) => {
  await seedApp(page);
  await trainBriefly(page);
  await reopenAt(page, "2027-01-27T09:00:00Z");
  await expect(headline(page, "Full body today.")).toBeVisible();
  await expect(page.getByText("Your last workout was 23 days ago.")).toBeVisible();
  await expectWeek(page, 1, ["Monday 4 January, Done", "Wednesday 27 January, Today", "Friday 29 January"]);
});

test("holidays pause the plan, and can be called off one by one", async ({ page }) => {
  await seedApp(page);
  await trainBriefly(page);
  await openPlanRow(page, "Going away");
  await pickDay(page, "Tuesday 5 January");
  await pickDay(page, "Sunday 17 January");
  await expect(page.getByText("11 sessions will move. You are back on Monday 18 January.")).toBeVisible();
  await tapButton(page, "Pause 5 Jan – 17 Jan");
  await expectWeek(page, 1, ["Monday 4 January, Done", "Monday 18 January", "Wednesday 20 January"]);
  await openPlanRow(page, "Going away");
  await pickDay(page, "Friday 15 January, away");
  await tapButton(page, "Pause 15 Jan");
  await expect(page.getByRole("button", { name: /^15 Jan, 1 day/ })).toBeVisible();

  await reopenAt(page, "2027-01-12T09:00:00Z");
  await expect(headline(page, "Enjoy the break.")).toBeVisible();
  await tapButton(page, "I am back");
  await tapButton(page, "End time away");
  await expectWeek(page, 1, ["Monday 4 January, Done", "Wednesday 13 January", "Monday 18 January"]);
  await openPlanRow(page, "15 Jan");
  await tapButton(page, "Remove time away");
  await expectWeek(page, 1, ["Monday 4 January, Done", "Wednesday 13 January", "Friday 15 January"]);
});

test("training days can be changed, with a warning when they crowd recovery", async ({ page }) => {
  await seedApp(page);
  await openPlanRow(page, "Training days");
  await pickDay(page, "Tuesday");
  await expect(page.getByText("That is 1 day too many.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Save days" })).toBeDisabled();
  await pickDay(page, "Monday");
  await expect(page.getByText("Little time to recover")).toBeVisible();

  for (const day of ["Wednesday", "Friday", "Thursday", "Saturday"]) await pickDay(page, day);
  await expect(page.getByText("Little time to recover")).toBeHidden();
  await tapButton(page, "Save days");
  await expectWeek(page, 1, ["Tuesday 5 January", "Thursday 7 January", "Saturday 9 January"]);

  await tapSetting(page, "Days a week");
  await page.getByRole("radio", { name: "2 days" }).click();
  await tapButton(page, "Save days");
  await expect(settingsRow(page, "Days a week")).toContainText("2");
  await expectWeek(page, 1, ["Tuesday 5 January", "Saturday 9 January"]);
});

test("a session can be moved or skipped from its preview", async ({ page }) => {
  await seedApp(page);
  await openSession(page, 1, 1);
  await tapButton(page, "Move");
  await expect(page.getByRole("checkbox", { name: "Monday 4 January" })).toBeDisabled();
  await pickDay(page, "Friday 8 January");
  await expect(page.getByText("10 later sessions will move to make way.")).toBeVisible();
  await pickDay(page, "Thursday 7 January");
  await expect(page.getByText("No other session moves.")).toBeVisible();
  await expect(page.getByText("full body on Thu 7 Jan and again on Fri 8 Jan")).toBeVisible();
  await tapButton(page, "Move to Thu 7 Jan");
  await tapButton(page, "Back");

  await page.getByRole("button", { name: /^Friday 8 January, Full body/ }).click();
  await skipShownSession(page);
  await expect(headline(page, "Plan")).toBeVisible();
  await page.reload();
  await expectWeek(page, 1, ["Monday 4 January, Today", "Thursday 7 January", "Friday 8 January, Skipped"]);
});

test("sessions keep their local days when the clocks go forward", async ({ page }) => {
  await seedApp(page, { premium: true, startedAt: "2027-03-26T23:00:00Z" });
  await trainBriefly(page);
  await expectWeek(page, 1, ["Friday 26 March, Done", "Sunday 28 March", "Tuesday 30 March"]);
  await expectWeek(page, 2, ["Friday 2 April", "Sunday 4 April", "Tuesday 6 April"]);

  // That Sunday has 23 hours in London, and ends at 23:00 UTC.
  await reopenAt(page, "2027-03-28T22:45:00Z");
  await expect(headline(page, "Full body today.")).toBeVisible();
  await reopenAt(page, "2027-03-28T23:15:00Z");
  await expect(page.getByText("Monday 29 March")).toBeVisible();
  await expect(page.getByText("Full body, missed on Sunday 28 March.")).toBeVisible();
});

test("today's limits shorten the workout and split its pairs, and lapse overnight", async ({ page }) => {
  await seedApp(page, { sessionMinutes: 60 });
  const planned = await exercisesShown(page);
  await tapButton(page, "Short on time");
  await page.getByRole("radio", { name: /^25 minutes/ }).click();
  await page.getByRole("checkbox", { name: "One at a time" }).click();
  await expect(page.getByText(/^Straight sets, with full rests\. Left out: /)).toBeVisible();
  const limited = await exercisesShown(page);
  expect(limited[0]).toBe(planned[0]);
  expect(limited.length).toBeLessThan(planned.length);

  await reopenAt(page, "2027-01-05T09:00:00Z");
  expect(await exercisesShown(page)).toEqual(planned);
  await startWorkout(page);
  await tapButton(page, "Whole workout");
  await page.getByRole("switch", { name: "One at a time" }).click();
  await tapButton(page, "Close");
  await logSet(page);
  await expect(page.getByText(/^Block 1 of \d · Set 2 of/)).toBeVisible();
});

test("a shortened workout that is under way has one length on Today and on Plan", async ({ page }) => {
  await seedApp(page);
  await tapButton(page, "Short on time");
  await page.getByRole("radio", { name: /^25 minutes/ }).click();
  await startWorkout(page);
  await tapButton(page, "Minimise workout");
  const minutes = parseInt(await page.getByText(/^\d+\smin$/).innerText());
  await openTab(page, "Plan");
  await expect(page.getByRole("button", { name: `In progress, ${minutes} min` })).toBeVisible();
});

test("the next phase can be picked", async ({ page }) => {
  await seedApp(page, { daysPerWeek: 2, premium: true, workouts: 7 });
  await openPlanRow(page, "Change next phase");
  await page.getByRole("radio", { name: /^Endurance/ }).click();
  await expect(page.getByText("Cycle 2, your pick")).toBeVisible();
  await openTab(page, "Today");
  await trainBriefly(page);
  await expect(page.getByText("New cycle: Endurance")).toBeVisible();
});
