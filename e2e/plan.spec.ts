import type { Page } from "@playwright/test";
import { exerciseNamed } from "./support/catalog";
import { choose, onboard, tapButton } from "./support/onboarding";
import {
  exerciseRows,
  exercisesOfWeek,
  exercisesShown,
  expectWeek,
  headline,
  nameIn,
  rowsOfWeek,
  rowsShown,
  sessionCards,
  showWeek,
  skipAhead,
} from "./support/plan";
import { buyPremium, purchase } from "./support/premium";
import { seedApp } from "./support/seed";
import { expect, openApp, openTab, reopenAt, test } from "./support/test";
import { finishWorkout, logExercise, startWorkout, trainBriefly } from "./support/workout";

const focusMoveOf = async (page: Page, weekNo: number) =>
  (await rowsOfWeek(page, weekNo))
    .flat()
    .filter((row) => row.includes("This week’s focus"))
    .map(nameIn);

async function topTheRange(page: Page, exercise: string, weight: number) {
  await startWorkout(page);
  await logExercise(page, exercise, { weight, reps: 12 });
  await finishWorkout(page);
  await tapButton(page, "Done");
}

test("acceptance 6: with a glute focus, the glute isolation exercise changes after a week", async ({
  page,
}) => {
  await seedApp(page, { focusAreas: ["glutes"] });
  await expect(page.getByRole("button", { name: "Focus: Glutes, unlock with Premium" })).toBeVisible();
  await buyPremium(page);
  const before = await focusMoveOf(page, 1);

  await skipAhead(page, 3);
  await reopenAt(page, "2027-01-11T09:00:00Z");
  await expect(page.getByText("Hypertrophy · Week 2 of 4").filter({ visible: true })).toBeVisible();
  const after = await focusMoveOf(page, 2);

  const gluteIsolation = { pattern: "isolation", muscles: expect.arrayContaining(["glutes"]) };
  expect([...before, ...after].map(exerciseNamed)).toMatchObject([gluteIsolation, gluteIsolation]);
  expect(after).not.toEqual(before);
});

test("acceptance 7: finishing the last session of week 4 opens a cycle with the next phase and its rep range", async ({
  page,
}) => {
  await seedApp(page, { daysPerWeek: 2, premium: true });
  await skipAhead(page, 7);
  await reopenAt(page, "2027-01-28T09:00:00Z");
  await expect(page.getByText("Hypertrophy · Week 4 of 4").filter({ visible: true })).toBeVisible();
  await expect(page.getByText("Deload week").filter({ visible: true })).toBeVisible();
  await expect(exerciseRows(page).first()).toContainText("8–12 reps");

  await trainBriefly(page);
  await expect(page.getByText("New cycle: Strength").first()).toBeVisible();
  await reopenAt(page, "2027-02-01T09:00:00Z");
  await expect(page.getByText("Strength · Week 1 of 4").filter({ visible: true })).toBeVisible();
  for (const row of await rowsShown(page)) expect(row).toMatch(/× (4–6 reps|20–30 s)/);
  await expectWeek(page, 1, ["Monday 1 February, Today", "Thursday 4 February, Planned"]);
  await expect(page.getByText("Cycle 2, until 25 Feb")).toBeVisible();
});

test("without a plan, Today and Plan point to onboarding", async ({ page }) => {
  await openApp(page);
  await tapButton(page, "Look around first");
  await expect(page.getByRole("button", { name: "Set up my plan" })).toBeVisible();
  await openTab(page, "Plan");
  await tapButton(page, "Set up my plan");
  await onboard(page);
  await expect(headline(page, "Plan").or(headline(page, "Full body today."))).toBeVisible();
});

test("Today shows the next weight, resumes an open workout, and its rows open the exercise", async ({
  page,
}) => {
  await seedApp(page, { daysPerWeek: 2, cardioType: "bike", premium: true });
  await expect(page.getByText(/\d+ × \d+ s hard, \d+ s easy/)).toBeVisible();
  const [lift] = await exercisesShown(page);
  await topTheRange(page, lift!, 60);
  await skipAhead(page, 1);

  await reopenAt(page, "2027-01-11T09:00:00Z");
  await expect(exerciseRows(page).first()).toHaveAccessibleName(/8–12 reps, 65 kg, a step up$/);
  await exerciseRows(page).first().click();
  await expect(headline(page, lift!)).toBeVisible();
  await tapButton(page, "Back");

  await startWorkout(page);
  await tapButton(page, "Minimise workout");
  await expect(headline(page, "Full body, under way.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Resume", exact: true })).toBeVisible();
});

test("a free trainee sees weeks 2 to 4 locked, and a purchase opens them", async ({ page }) => {
  await seedApp(page, { daysPerWeek: 2 });
  await expectWeek(page, 3, ["Monday 18 January, Locked", "Thursday 21 January, Locked"]);
  await showWeek(page, 1);
  await skipAhead(page, 2);

  await reopenAt(page, "2027-01-11T09:00:00Z");
  await expect(headline(page, "Week 2 is ready.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Start workout" })).toHaveCount(0);
  await sessionCards(page).click();
  await purchase(page, "Monthly");
  await expect(page.getByRole("button", { name: "Start workout" })).toBeVisible();
});

test("Regenerate and a profile edit change planned sessions, and leave done ones alone", async ({ page }) => {
  await seedApp(page);
  await trainBriefly(page, { weight: 50, reps: 10 });
  const [done, ...planned] = await rowsOfWeek(page, 1);

  const regenerate = page.getByRole("button", { name: /^Regenerate, / });
  await regenerate.click();
  await tapButton(page, "Cancel");
  expect(await rowsOfWeek(page, 1)).toEqual([done, ...planned]);
  await regenerate.click();
  await tapButton(page, "Regenerate");
  await expect(page.getByText("Your planned sessions have new exercises.")).toBeVisible();
  const [kept, ...regenerated] = await rowsOfWeek(page, 1);
  expect(kept).toEqual(done);
  expect(regenerated).not.toEqual(planned);

  await openTab(page, "Settings");
  await page.getByRole("button", { name: /^Equipment/ }).click();
  await choose(page, "Free weights only");
  await expect(page.getByRole("button", { name: "Equipment, Free weights only" })).toBeVisible();
  const [stillKept, ...edited] = await rowsOfWeek(page, 1);
  const usesMachine = (row: string) => /machine|cable/.test(exerciseNamed(nameIn(row)).equipment.join());
  expect(stillKept).toEqual(done);
  expect(done!.some(usesMachine)).toBe(true);
  expect(edited.flat().filter(usesMachine)).toEqual([]);
});

test("Why this plan explains the split and shows each major muscle at its target", async ({ page }) => {
  await seedApp(page, { daysPerWeek: 4, sessionMinutes: 60 });
  await openTab(page, "Plan");
  await page.getByRole("button", { name: /^Why this plan/ }).click();
  await expect(page.getByText(/upper and lower days alternate/)).toBeVisible();
  await expect(page.getByText(/pairs opposing muscles/)).toBeVisible();
  await expect(page.getByRole("img", { name: /^Muscles worked: Chest/ })).toBeVisible();
  for (const muscle of ["Chest", "Back", "Quads", "Hamstrings", "Glutes"]) {
    const bar = page.getByRole("img", { name: new RegExp(`^${muscle}, .* target 10$`) });
    const [, sets] = (await bar.getAttribute("aria-label"))!.split(", ");
    expect(parseFloat(sets!)).toBeGreaterThanOrEqual(10);
  }
});

for (const keeps of [false, true]) {
  test(`an earned harder exercise is announced, and ${keeps ? "Keep current turns it down" : "arrives with the next cycle"}`, async ({
    page,
  }) => {
    await seedApp(page, { experience: "beginner", equipment: "free_weights", daysPerWeek: 2, premium: true });
    const [lift] = await exercisesShown(page);
    await topTheRange(page, lift!, 20);
    await skipAhead(page, 1);
    await reopenAt(page, "2027-01-11T09:00:00Z");
    await topTheRange(page, lift!, 25);

    const notice = await page
      .getByText(/^You have earned /)
      .first()
      .innerText();
    const harder = notice.replace("You have earned ", "");
    expect(exerciseNamed(harder).id).toBe(exerciseNamed(lift!).nextProgression);
    if (keeps) {
      await tapButton(page, `Keep current, ${lift}`);
      await expect(page.getByRole("button", { name: /^Move up after all/ })).toBeVisible();
    }
    await skipAhead(page, 5);
    const nextCycle = await exercisesOfWeek(page, 1);
    expect(nextCycle.filter((name) => name === lift || name === harder)).toEqual([keeps ? lift : harder]);
  });
}
