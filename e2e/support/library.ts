import type { Page } from "@playwright/test";
import { expect, openTab } from "./test";

export const searchField = (page: Page) => page.getByRole("textbox", { name: "Search exercises" });

export const exerciseRow = (page: Page, name: string) =>
  page.getByRole("button", { name: new RegExp(`^${name},`) });

/** From any tab to an exercise's detail. */
export async function openExercise(page: Page, name: string) {
  await openTab(page, "Library");
  await searchField(page).fill(name);
  await exerciseRow(page, name).click();
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}
