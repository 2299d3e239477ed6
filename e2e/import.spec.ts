import { readFile } from "node:fs/promises";
import { pickExport, STRONG_EXPORT } from "./support/import";
import { exerciseRow } from "./support/library";
import { answerQuestions, choose, tapButton } from "./support/onboarding";
import { tapSetting } from "./support/settings";
import { expect, openApp, openTab, test } from "./support/test";
import { startWorkout, weightField } from "./support/workout";

test("an import from the welcome shapes the first workout, exports, never doubles and can be undone", async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, "Import workouts");
  await pickExport(page, "strong.csv", STRONG_EXPORT);
  await expect(page.getByRole("button", { name: "Answer above to import" })).toBeDisabled();
  await choose(page, "Pounds");
  await choose(page, "Both added together");
  await expect(
    page.getByRole("group", { name: /^A rest timer, not a set, Front Squat.* lines 4, 9, 14$/ }),
  ).toBeVisible();
  await exerciseRow(page, "Tricep Thing").click();
  await tapButton(page, "Choose an exercise");
  await page.getByRole("textbox", { name: "Search exercises" }).fill("dumbbell skull");
  await exerciseRow(page, "Dumbbell Skull Crusher").click();
  await tapButton(page, "Done");
  await tapButton(page, "Import 3 workouts");
  await expect(page.getByText("3 workouts imported.")).toBeVisible();

  await answerQuestions(page);
  await tapButton(page, "Start my plan");
  await startWorkout(page);
  await expect(page.getByRole("heading", { name: "Barbell Front Squat", exact: true })).toBeVisible();
  await expect(weightField(page)).toHaveValue("185");

  await page.reload();
  const [download] = await Promise.all([page.waitForEvent("download"), tapSetting(page, "Export as CSV")]);
  const exported = await readFile(await download.path(), "utf8");
  expect(exported).toContain("Bench Press (Dumbbell),1,60,10");
  expect(exported).toContain("Skullcrusher (Dumbbell),1,40,12");

  await tapSetting(page, "Import workouts");
  await pickExport(page, "ours.csv", exported);
  await expect(page.getByText("Already in your log, and skipped: 3 workouts.")).toBeVisible();
  await tapButton(page, "Choose another file");
  await page.getByRole("button", { name: /^strong\.csv, 3 workouts/ }).click();
  await tapButton(page, "Remove");
  await expect(page.getByText("The import is undone.")).toBeVisible();
  await tapButton(page, "Back");
  await openTab(page, "Progress");
  await expect(page.getByText("Log your first workout")).toBeVisible();
});
