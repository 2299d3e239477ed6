import { test as base, expect, type Page } from "@playwright/test";

/** A Monday morning. */
export const FIRST_DAY = "2027-01-04T09:00:00Z";

/** Sets the phone's clock, which then runs on, and reopens the app. */
export async function reopenAt(page: Page, time: string | number | Date) {
  await page.clock.setSystemTime(time);
  await page.goto("/");
}

/** Opens a fresh install, on its welcome. */
export const openApp = (page: Page) => reopenAt(page, FIRST_DAY);

export const openTab = (page: Page, name: "Today" | "Plan" | "Library" | "Progress" | "Settings") =>
  page.getByRole("tab", { name }).click();

/** Every test starts with `seedApp` or `openApp`, and fails on an uncaught error. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    // A set clock also fakes animation frames, so a playing film would flood the software GPU. This keeps films paused.
    await page.emulateMedia({ reducedMotion: "reduce" });
    await use(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
