import { expect, type Locator, type Page } from "@playwright/test";
import { tapButton } from "./onboarding";
import { labelsOf } from "./reading";
import { openTab } from "./test";

export const headline = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });

const namesOf = async (controls: Locator) => {
  await expect(controls.first()).toBeVisible();
  return labelsOf(controls);
};

export const exerciseRows = (page: Page) =>
  page.getByRole("group", { name: /^Block \d/ }).getByRole("button", { name: /, \d+ × / });

/** The rows of the session on screen, as "Barbell back squat, 3 × 8–12 reps". */
export const rowsShown = (page: Page) => namesOf(exerciseRows(page));

export const nameIn = (row: string) => row.replace(/, \d+ × .*/, "");

export const exercisesShown = async (page: Page) => (await rowsShown(page)).map(nameIn);

export const sessionCards = (page: Page) => page.getByRole("button", { name: /^[A-Z][\w ]+ session, / });

export async function showWeek(page: Page, weekNo: number) {
  await openTab(page, "Plan");
  await page.getByRole("radio", { name: `Week ${weekNo}` }).click();
  // The last part of the page to be drawn.
  await expect(headline(page, "Phases")).toBeVisible();
}

/** Checks a week's cards, each given as "Monday 4 January, Done" or any start of that. */
export async function expectWeek(page: Page, weekNo: number, days: string[]) {
  await showWeek(page, weekNo);
  await expect
    .poll(() => namesOf(sessionCards(page)))
    .toEqual(days.map((day) => expect.stringContaining(` session, ${day}`)));
}

/** Opens the preview of a week's session, counted from 0. */
export async function openSession(page: Page, weekNo: number, position: number) {
  await showWeek(page, weekNo);
  await sessionCards(page).nth(position).click();
}

/** The rows of every session of a week. */
export async function rowsOfWeek(page: Page, weekNo: number): Promise<string[][]> {
  await showWeek(page, weekNo);
  const sessions: string[][] = [];
  for (const position of (await namesOf(sessionCards(page))).keys()) {
    await sessionCards(page).nth(position).click();
    sessions.push(await rowsShown(page));
    await tapButton(page, "Back");
  }
  return sessions;
}

export const exercisesOfWeek = async (page: Page, weekNo: number) =>
  (await rowsOfWeek(page, weekNo)).flat().map(nameIn);

/** On a preview, or on Today with a missed session. */
export async function skipShownSession(page: Page) {
  await tapButton(page, "Skip");
  await tapButton(page, "Skip session");
}

/** Skips the next `count` sessions from the Plan tab, which follows them from week to week. */
export async function skipAhead(page: Page, count: number) {
  await openTab(page, "Plan");
  for (let skipped = 0; skipped < count; skipped++) {
    await page
      .getByRole("button", { name: /^[A-Z][\w ]+ session, .*, (Today|Planned|Missed)/ })
      .first()
      .click();
    await skipShownSession(page);
    await expect(headline(page, "Plan")).toBeVisible();
  }
}

export const alternatives = (page: Page) =>
  page.getByRole("dialog").getByRole("button", { name: /^Swap in / });

/** The names in the open swap sheet, best first. */
export const alternativesShown = async (page: Page) =>
  (await namesOf(alternatives(page))).map((label) => label.replace(/^Swap in ([^,]+),.*/, "$1"));

export const pickDay = (page: Page, name: string) =>
  page.getByRole("checkbox", { name, exact: true }).click();
