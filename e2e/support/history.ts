import { expect, type Page } from "@playwright/test";
import { tapButton } from "./onboarding";
import { openTab } from "./test";

export const pastWorkouts = (page: Page) => page.getByRole("button", { name: /^[^,]+, \d+ \w+ · \d+\smin/ });

export const setField = (page: Page, exercise: string, name: RegExp) =>
  page.getByRole("group", { name: exercise, exact: true }).getByRole("textbox", { name });

export async function editLatestWorkout(page: Page) {
  await openTab(page, "Progress");
  await pastWorkouts(page).first().click();
  await tapButton(page, "Edit workout");
}

/** In the picker that is open. */
export async function pickExercise(page: Page, name: string) {
  const picker = page.getByRole("dialog").last();
  await picker.getByRole("textbox", { name: "Search exercises" }).fill(name);
  await picker.getByRole("button", { name: new RegExp(`^${name},`) }).click();
  await expect(page.getByRole("textbox", { name: "Search exercises" })).toBeHidden();
}
