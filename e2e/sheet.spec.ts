import type { Page } from "@playwright/test";
import { tapButton } from "./support/onboarding";
import { expect, openApp, openTab, test } from "./support/test";

const sheet = (page: Page) => page.getByRole("dialog", { name: "Equipment" });

async function openSheet(page: Page) {
  await page.getByRole("button", { name: /^Filter by equipment/ }).click();
  // Hovering waits for it to stop moving.
  await sheet(page).getByRole("heading").hover();
}

async function dragDown(page: Page, points: number) {
  const { x, y } = (await sheet(page).getByRole("heading").boundingBox())!;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + points, { steps: 5 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await openApp(page);
  await tapButton(page, "Look around first");
  await openTab(page, "Library");
});

test("a sheet survives a short drag, and closes by a long one, the scrim or Escape", async ({ page }) => {
  await openSheet(page);
  await dragDown(page, 40);
  await sheet(page).getByRole("heading").hover();
  await dragDown(page, 120);
  await expect(sheet(page)).toBeHidden();

  for (const dismiss of [() => page.mouse.click(100, 60), () => page.keyboard.press("Escape")]) {
    await openSheet(page);
    await dismiss();
    await expect(sheet(page)).toBeHidden();
  }
});

test("in a wide window a sheet stays inside the phone column", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openSheet(page);
  for (const control of await sheet(page).getByRole("radio").all()) {
    const { x, width } = (await control.boundingBox())!;
    expect(x).toBeGreaterThan((1280 - 430) / 2);
    expect(x + width).toBeLessThan((1280 + 430) / 2);
  }
});

test("a tap at a sheet that is still sliding in does not close it", async ({ page }) => {
  const filter = page.getByRole("button", { name: /^Filter by equipment/ });
  await filter.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await filter.click();
  await expect(page.getByText("Any equipment")).toBeAttached();
  await page.mouse.click(200, 700);
  await page.clock.runFor(2000);
  await expect(sheet(page).getByRole("radio", { name: "Any equipment" })).toBeInViewport();
});

test("with reduced motion, a sheet is in place at once", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  const filter = page.getByRole("button", { name: /^Filter by equipment/ });
  await filter.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await filter.click();
  await expect(page.getByText("Any equipment")).toBeInViewport();
});
