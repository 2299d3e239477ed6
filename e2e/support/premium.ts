import type { Page } from "@playwright/test";
import { expect, openTab } from "./test";

/** On the open paywall. */
export async function purchase(page: Page, plan: "Monthly" | "Yearly") {
  await page.getByRole("radio", { name: new RegExp(`^${plan}`) }).click();
  await page.getByRole("button", { name: /^Purchase/ }).click();
}

/** From any tab, to Today. The test store renews the subscription for as long as the test runs. */
export async function buyPremium(page: Page, plan: "Monthly" | "Yearly" = "Yearly") {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: /^Get Premium/ }).click();
  await purchase(page, plan);
  await expect(page.getByText("Premium is active")).toBeVisible();
  await openTab(page, "Today");
}
