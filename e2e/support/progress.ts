import type { Page } from "@playwright/test";
import type { Exercise } from "@workout/engine/catalog";
import { dayAndMonth, daysAfter, weekdayOf } from "./calendar";
import { expectMetric, labelsOf, metric, volumeWords } from "./reading";
import * as reckon from "./reckoning";
import { expect, openTab } from "./test";

/** What a trainee wrote down while training. */
export interface Notebook {
  unit: reckon.Unit;
  today: string;
  history: Map<Exercise, (reckon.Outing & { day: string })[]>;
  workouts: { day: string; volume: number; minutes: number }[];
}

/** From Today to Progress, over all time, and back. */
export async function checkProgress(page: Page, { unit, today, history, workouts }: Notebook) {
  const chart = (name: string) => page.getByRole("img", { name: `${name} chart` });
  const mondayOf = (day: string) => daysAfter(day, -weekdayOf(day));
  await openTab(page, "Progress");
  await page.getByRole("radio", { name: "All time" }).click();
  await expectMetric(page, "Workouts", workouts.length);
  await expectMetric(page, "Weeks", new Set(workouts.map(({ day }) => mondayOf(day))).size);
  const hours = reckon.sum(workouts.map(({ minutes }) => minutes)) / 60;
  const shownHours = Number(await metric(page, "Hours").innerText());
  expect(Math.abs(shownHours - hours)).toBeLessThan(hours < 10 ? 0.1 : 0.6);

  const monday = mondayOf(today);
  const week = workouts.filter(({ day }) => day >= monday).map(({ volume }) => volume);
  const thisWeek = `Week of ${dayAndMonth(monday)}`;
  await expect(chart("Weekly volume")).toHaveAccessibleName(
    new RegExp(`${thisWeek}: ${volumeWords(reckon.sum(week), unit).replace(/\s/g, "\\s")}$`),
  );
  await expect(chart("Session count")).toHaveAccessibleName(
    new RegExp(`${thisWeek}: ${week.length} session`),
  );

  const maxes = [...history]
    .map(([exercise, outings]) => ({
      exercise,
      outings,
      values: outings.map((outing) => reckon.nearestHalf(reckon.estimatedMax(exercise, outing))),
    }))
    .filter(({ values }) => values[0] > 0);
  await page.getByRole("button", { name: /^Choose a lift/ }).click();
  const lifts = page.getByRole("dialog").getByRole("button", { name: new RegExp(` ${unit}$`) });
  await expect(lifts).toHaveCount(maxes.length);
  expect((await labelsOf(lifts)).sort()).toEqual(
    maxes.map(({ exercise, values }) => `${exercise.name}, ${Math.max(...values)} ${unit}`).sort(),
  );
  const [{ exercise, outings, values }] = maxes;
  await page.clock.fastForward(1000);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`^${exercise.name},`) })
    .click();
  const ends = [0, outings.length - 1].map(
    (at) => `${dayAndMonth(outings[at].day)}: ${values[at]} ${unit}${exercise.perHand ? " per hand" : ""}`,
  );
  await expect(chart("Estimated 1RM")).toHaveAccessibleName(`Estimated 1RM chart. ${ends.join(". ")}`);
  await openTab(page, "Today");
}
