import type { Page } from "@playwright/test";
import { exerciseNamed } from "../catalog";
import { tapButton } from "../onboarding";
import { exerciseRows } from "../plan";
import { expectListsWhole, expectMetric, labelsOf, metric, shown } from "../reading";
import { expect, openTab } from "../test";
import { expectSetsLogged, finishWorkout, logButton, repsField, startWorkout, weightField } from "../workout";
import { dayAndMonth, longDay } from "./days";
import type { Item, Phone, Progress, Summary } from "./phone";
import { sum } from "./reckoning";

const ROW = /^(.+), (\d+) × (\S+ \w+)( a side)?(?:, (.+?)( per hand)?)?$/;
const LOAD = /^(Bodyweight|\+?[\d.]+ (kg|lb)( per hand| of help)?)$/;

function itemIn(row: string): Item {
  const facts = row.replace(/, a step \w+|, This week’s focus/g, "");
  const [, name, sets, range, aSide, load = null, perHand] = facts.match(ROW)!;
  const exercise = exerciseNamed(name);
  expect([!!aSide, !!perHand], row).toEqual([!!exercise.unilateral, !!exercise.perHand && /\d/.test(load)]);
  return { exercise, sets: Number(sets), range, load, isFocus: row.includes("This week’s focus") };
}

async function readSummary(page: Page): Promise<Summary> {
  await expectListsWhole(page);
  const nextTime: Summary["nextTime"] = {};
  for (const card of await page.getByRole("group", { name: /^Next time: / }).all()) {
    const name = (await card.getAttribute("aria-label"))!.replace("Next time: ", "");
    nextTime[name] = (await card.getByText(LOAD).innerText()).replace(" per hand", "").toLowerCase();
  }
  const keepers = await labelsOf(page.getByRole("button", { name: /^Keep current, / }));
  return {
    volume: await metric(page, "Volume").innerText(),
    sets: Number(await metric(page, "Sets").innerText()),
    minutes: Number(await metric(page, "Minutes").innerText()),
    records: await labelsOf(page.getByRole("group", { name: /, (Heaviest|Least|Most|Longest|Estimated)/ })),
    nextTime,
    earned: keepers.map((label) => exerciseNamed(label.replace("Keep current, ", ""))),
  };
}

/** From Today to Progress and back. */
async function expectProgress(page: Page, { unit, workouts, weeks, hours, thisWeek, lifts }: Progress) {
  const chart = (name: string) => page.getByRole("img", { name: `${name} chart` });
  await openTab(page, "Progress");
  await page.getByRole("radio", { name: "All time" }).click();
  await expectMetric(page, "Workouts", workouts);
  await expectMetric(page, "Weeks", weeks);
  const shownHours = Number(await metric(page, "Hours").innerText());
  expect(Math.abs(shownHours - hours)).toBeLessThan(hours < 10 ? 0.1 : 0.6);

  const week = `Week of ${dayAndMonth(thisWeek.monday)}`;
  await expect(chart("Weekly volume")).toHaveAccessibleName(
    new RegExp(`${week}: ${thisWeek.volume.replace(/\s/g, "\\s")}$`),
  );
  await expect(chart("Session count")).toHaveAccessibleName(
    new RegExp(`${week}: ${thisWeek.workouts} session`),
  );

  await page.getByRole("button", { name: /^Choose a lift/ }).click();
  const rows = page.getByRole("dialog").getByRole("button", { name: new RegExp(` ${unit}$`) });
  await expect(rows).toHaveCount(lifts.length);
  const withoutMuscles = (label: string) => label.replace(/, .*, /, ", ");
  expect((await labelsOf(rows)).map(withoutMuscles).sort()).toEqual(
    lifts
      .map(
        ({ exercise, maxes }) => `${exercise.name}, ${Math.max(...maxes.map(({ value }) => value))} ${unit}`,
      )
      .sort(),
  );
  const [{ exercise, maxes }] = lifts;
  await page.clock.fastForward(1000);
  await rows.and(page.getByRole("button", { name: new RegExp(`^${exercise.name},`) })).click();
  const ends = [maxes[0], maxes.at(-1)!].map(
    ({ day, value }) => `${dayAndMonth(day)}: ${value} ${unit}${exercise.perHand ? " per hand" : ""}`,
  );
  await expect(chart("Estimated 1RM")).toHaveAccessibleName(`Estimated 1RM chart. ${ends.join(". ")}`);
  await openTab(page, "Today");
}

/** The app in a browser, with Today on screen between workouts. */
export const browserPhone = (page: Page): Phone => ({
  async wakeOn(day) {
    await page.clock.setSystemTime(`${day}T09:00:00Z`);
    await page.clock.fastForward("01:00");
    await expect(page.getByText(longDay(day), { exact: true })).toBeVisible();
  },
  now: () => page.evaluate(() => Date.now()),
  wait: (ms) => page.clock.fastForward(ms),
  async expectNextSession(day, inDays) {
    const when = inDays === 1 ? "tomorrow" : `in ${inDays} days`;
    await expect(page.getByText(`Next session ${when}, ${longDay(day)}.`)).toBeVisible();
  },
  async readToday(phase, weekNo) {
    await expect(shown(page, `${phase} · Week ${weekNo} of 4`)).toBeVisible();
    await expect(exerciseRows(page).first()).toBeVisible();
    await expectListsWhole(page);
    const blocks: Item[][] = [];
    for (const block of await page.getByRole("group", { name: /^Block \d/ }).all())
      blocks.push((await labelsOf(block.getByRole("button", { name: /, \d+ × / }))).map(itemIn));
    await expectMetric(page, "Sets", sum(blocks.flat().map(({ sets }) => sets)));
    await expect(shown(page, "Deload week")).toHaveCount(weekNo === 4 ? 1 : 0);
    const [intervals] = await labelsOf(page.getByRole("group", { name: / intervals, / }));
    return { blocks, intervals: intervals?.match(/\d+/g)!.map(Number) ?? null };
  },
  start: () => startWorkout(page),
  expectTurn: ({ name }, done, total) =>
    expect(page.getByRole("tab", { selected: true, name: `${name}, ${done} of ${total} set` })).toBeVisible(),
  expectWeightOffered: (weight) => expect(weightField(page)).toHaveValue(String(weight ?? "")),
  async logSet(reps, weight) {
    if (weight !== undefined) await weightField(page).fill(String(weight));
    await repsField(page).fill(String(reps));
    await logButton(page).click();
  },
  expectSetsLogged: (count) => expectSetsLogged(page, count),
  async runIntervals() {
    await tapButton(page, "Start intervals");
    await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
    await page.clock.fastForward("20:00");
    await expect(page.getByText("Intervals done")).toBeVisible();
  },
  async finish() {
    await finishWorkout(page);
    const summary = await readSummary(page);
    await tapButton(page, "Done");
    await expect(page.getByText("Done for today.")).toBeVisible();
    return summary;
  },
  expectProgress: (progress) => expectProgress(page, progress),
});
