import { test as base, expect, type Page } from "@playwright/test";
import { enlargeText, inspector, type Phone } from "./inspection";

export const dialog = (page: Page) => page.getByRole("dialog").last();

export async function dismiss(page: Page) {
  const before = await page.locator("[aria-modal=true]").count();
  await page.keyboard.press("Escape");
  await expect(page.locator("[aria-modal=true]")).toHaveCount(before - 1);
}

/** Tests that inspect each screen they stop at, on one of the phones. */
export const tourOn = (phone: Phone) =>
  base.extend<ReturnType<typeof inspector> & { peek: (name: string) => Promise<void> }>({
    viewport: phone.viewport,
    page: async ({ page }, use) => {
      await enlargeText(page, phone.textScale);
      await use(page);
    },
    stop: ({ page }, use) => use(inspector(page, phone).stop),
    withKeyboard: ({ page }, use) => use(inspector(page, phone).withKeyboard),
    /** Inspects the sheet or dialog that has just opened, and closes it. */
    peek: ({ page, stop }, use) => use((name) => stop(name, dialog(page)).then(() => dismiss(page))),
  });
