import { choose, onboard, tapButton } from "./support/onboarding";
import { buyPremium } from "./support/premium";
import { seedApp } from "./support/seed";
import {
  createAccount,
  pickBackup,
  saveBackup,
  secondPhone,
  settingsRow,
  storedRows,
  tapSetting,
} from "./support/settings";
import { expect, openTab, reopenAt, test } from "./support/test";
import { logSet, startWorkout, trainBriefly } from "./support/workout";

test.beforeEach(({ page }) => seedApp(page));

/** A backup's tables, but for the day of the backup before it. */
const dataIn = (backup: string) =>
  JSON.parse(backup).tables.map((table) => ({
    ...table,
    rows: table.rows.filter(([key]) => key !== "lastBackup"),
  }));

test("acceptance 12: Delete all data returns to onboarding with empty Progress", async ({ page }) => {
  await buyPremium(page);
  await trainBriefly(page);
  await createAccount(page);
  await tapSetting(page, "Delete all data");
  await expect(page.getByRole("dialog")).toContainText("does not cancel your subscription");
  await tapButton(page, "Cancel");
  expect(await storedRows(page, "workout_records")).toHaveLength(1);

  await tapSetting(page, "Delete all data");
  await tapButton(page, "Delete everything");
  await expect(page.getByRole("button", { name: "Build my plan" })).toBeVisible();
  await page.reload();
  await onboard(page);
  await openTab(page, "Progress");
  await expect(page.getByText("Log your first workout to see progress.")).toBeVisible();
  await openTab(page, "Settings");
  await expect(settingsRow(page, "Sign in")).toBeVisible();
  await expect(page.getByText("Premium is active")).toBeVisible();
});

test("a restore says that it replaces an open workout, and Delete all data takes one too", async ({
  page,
}) => {
  const backup = await saveBackup(page);
  const resume = page.getByText("Back to your workout");
  async function leaveWorkoutOpen() {
    await openTab(page, "Today");
    await startWorkout(page);
    await logSet(page);
    await tapButton(page, "Minimise workout");
  }
  await leaveWorkoutOpen();
  await pickBackup(page, "mine.json", backup);
  await expect(page.getByRole("dialog")).toContainText("and the workout that is under way");
  await tapButton(page, "Replace and restore");
  await expect(page.getByText("Your backup is restored.")).toBeVisible();

  await leaveWorkoutOpen();
  await tapSetting(page, "Delete all data");
  await expect(resume).toBeAttached();
  await tapButton(page, "Delete everything");
  await tapButton(page, "Look around first");
  await openTab(page, "Settings");
  await expect(resume).toBeHidden();
});

test("an edited answer rebuilds the sessions to come, and leaves the history alone", async ({ page }) => {
  await trainBriefly(page, { weight: 61.25 });
  const logged = await storedRows(page, "set_logs");
  const items = await storedRows(page, "plan_items");
  await tapSetting(page, "Equipment");
  await choose(page, "Free weights");
  await tapSetting(page, "Body mass");
  await page.getByRole("textbox").fill("72,4");
  await tapButton(page, "Save");
  await tapSetting(page, "Units");
  await choose(page, "Pounds");
  await expect(settingsRow(page, "Body mass")).toHaveAccessibleName("Body mass, 159.6 lb");

  await page.reload();
  expect(await storedRows(page, "set_logs")).toEqual(logged);
  await expect(settingsRow(page, "Equipment")).toHaveAccessibleName(/Free weights/);
  const exercises = (rows) => new Set(rows.map((item) => item.exercise_id));
  expect(exercises(await storedRows(page, "plan_items"))).not.toEqual(exercises(items));
});

test("a backup restored into an empty app gives the same plan, history and suggestions", async ({
  page,
  browser,
}) => {
  const friday = Date.parse("2027-01-08T09:00:00Z");
  await buyPremium(page);
  await trainBriefly(page, { weight: 61.25, reps: 12 });
  await reopenAt(page, "2027-01-06T09:00:00Z");
  await trainBriefly(page, { weight: 33.5, reps: 9 });
  await reopenAt(page, "2027-01-08T09:00:00Z");
  await trainBriefly(page);
  await reopenAt(page, friday + 3 * 86_400_000);
  const backup = await saveBackup(page);

  const other = await secondPhone(browser, friday + 3 * 86_400_000);
  await pickBackup(other, "mine.json", backup);
  await expect(other.getByRole("dialog")).toContainText("saved on 11 Jan 2027 and holds 3 workouts");
  await tapButton(other, "Restore");
  await expect(other.getByText("Your backup is restored.")).toBeVisible();
  expect(dataIn(await saveBackup(other))).toEqual(dataIn(backup));
  await buyPremium(other);

  for (const phone of [page, other]) await phone.reload();
  for (const tab of ["Progress", "Plan", "Today"] as const) {
    for (const phone of [page, other]) await openTab(phone, tab);
    await expect(async () => {
      expect(await other.locator("body").ariaSnapshot()).toBe(await page.locator("body").ariaSnapshot());
    }).toPass({ timeout: 30_000 });
  }
  await expect(other.getByText(/61\.25 kg/)).toBeVisible();
  await other.context().close();
});

test("a wrong, cut-off or newer file is refused by name, and changes nothing", async ({ page }) => {
  await startWorkout(page);
  await logSet(page);
  await page.reload();
  const backup = await saveBackup(page);
  for (const [name, text, reason] of [
    ["strong.csv", "Date,Exercise,Weight\n", "is not a backup"],
    ["half.json", backup.slice(0, backup.length / 2), "is cut off"],
    [
      "<b>next</b>.json",
      JSON.stringify({ ...JSON.parse(backup), version: 99 }),
      "was saved by a newer version",
    ],
  ]) {
    await pickBackup(page, name, text);
    await expect(page.getByRole("dialog")).toContainText(`“${name}” ${reason}`);
    await tapButton(page, "OK");
  }
  expect(dataIn(await saveBackup(page))).toEqual(dataIn(backup));
});
