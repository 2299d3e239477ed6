import type { Locator, Page } from "@playwright/test";
import { expect } from "./test";

/** Text on the screen in front: the other tabs stay in the page behind it. */
export const shown = (page: Page, text: string | RegExp, options?: { exact: boolean }) =>
  page.getByText(text, options).and(page.locator(":not([aria-hidden=true] *):visible"));

/** A long list draws its first rows a moment before the rest. */
export const expectListsWhole = (page: Page) =>
  expect(page.locator("[aria-busy=true]:not([role])")).toHaveCount(0);

export async function labelsOf(controls: Locator) {
  await expectListsWhole(controls.page());
  return controls.evaluateAll((all) => all.map((one) => one.ariaLabel!));
}

/** The figure over a label, which is given in the plural. */
export const metric = (page: Page, label: string) =>
  shown(page, new RegExp(`^${label}?$`)).locator("xpath=../*[1]");

export const expectMetric = (page: Page, label: string, value: string | number) =>
  expect(metric(page, label), label).toHaveText(String(value));
