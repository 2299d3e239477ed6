import type { Page } from "@playwright/test";
import { exerciseNamed } from "./support/catalog";
import { choose, tapButton } from "./support/onboarding";
import { exercisesShown, headline, rowsShown } from "./support/plan";
import { seedApp } from "./support/seed";
import { expect, reopenAt, test } from "./support/test";
import { finishWorkout, logSet, startWorkout, weightField } from "./support/workout";

const button = (page: Page, name: RegExp) => page.getByRole("button", { name });
const tick = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true }).click();

test("a day in a hotel uses its equipment and weights, and the next session is as planned", async ({
  page,
}) => {
  await seedApp(page, { premium: true });
  const planned = await exercisesShown(page);
  await tapButton(page, "Somewhere else");
  await tapButton(page, "Somewhere new");
  await tick(page, "Dumbbell");
  await tapButton(page, "Train here");
  await tapButton(page, "At Hotel");
  await choose(page, "My gym");
  await expect.poll(() => exercisesShown(page)).toEqual(planned);

  await tapButton(page, "Somewhere else");
  await choose(page, "Hotel");
  await tapButton(page, "Its equipment and weights");
  await button(page, /^Weights/).click();
  for (const weight of [10, 25]) await tick(page, `Dumbbells ${weight} kg`);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
  await page.reload();
  const there = await exercisesShown(page);
  expect(["dumbbell", "bodyweight"]).toEqual(
    expect.arrayContaining(there.flatMap((name) => [...exerciseNamed(name).equipment])),
  );

  await startWorkout(page);
  await expect(headline(page, there[0]!)).toBeVisible();
  await weightField(page).fill("10");
  await tapButton(page, "More weight");
  await expect(weightField(page)).toHaveValue("25");
  await logSet(page);
  await finishWorkout(page);
  await tapButton(page, "Done");
  await button(page, /^See what you lifted/).click();
  await expect(page.getByText(/ · Hotel$/)).toBeVisible();

  await reopenAt(page, "2027-01-06T09:00:00Z");
  await expect(button(page, /^Somewhere else/)).toBeVisible();
  expect((await rowsShown(page)).join()).not.toContain("In place of");
});

test("an edit shows on Today, outlasts a reload and can be undone", async ({ page }) => {
  await seedApp(page, { premium: true });
  const planned = await rowsShown(page);
  await tapButton(page, "Edit session");
  await button(page, /^Change /)
    .first()
    .click();
  await choose(page, "6–8");
  await tapButton(page, "Save");
  await tapButton(page, "Add an exercise");
  await page.getByRole("textbox").fill("cable shrug");
  await button(page, /^Cable Shrug/).click();
  await expect(page.getByText("Added to day 1", { exact: true })).toBeVisible();
  await page.reload();
  const edited = await rowsShown(page);
  expect([edited[0], edited.at(-1)]).toEqual([
    expect.stringContaining("6–8"),
    expect.stringMatching(/^Cable Shrug/),
  ]);

  await tapButton(page, "Edit session");
  await button(page, /^Undo: Cable Shrug/).click();
  await expect(button(page, /^Undo: /)).toHaveCount(1);
  await button(page, /^Undo: /).click();
  await tapButton(page, "Back");
  await expect.poll(() => rowsShown(page)).toEqual(planned);
});

test("an exercise of one's own stands in for the workout in hand", async ({ page }) => {
  await seedApp(page, { premium: true });
  const [original] = await exercisesShown(page);
  await startWorkout(page);
  await tapButton(page, "Swap");
  await tapButton(page, "Search all exercises");
  await page.getByRole("dialog").last().getByRole("textbox").fill("Sandbag squat");
  await tapButton(page, "Make your own exercise");
  await page.getByRole("dialog").last().getByRole("radio", { name: "Quads" }).click();
  await tapButton(page, "Save exercise");
  await expect(headline(page, "Sandbag squat")).toBeVisible();

  await page.reload();
  await expect(button(page, /^Sandbag squat, /)).toContainText(`In place of ${original}`);
  await tapButton(page, "Swap Sandbag squat");
  await tapButton(page, `Back to ${original}`);
  await expect.poll(async () => (await exercisesShown(page))[0]).toBe(original);
});
