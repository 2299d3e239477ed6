import { tapButton } from "./support/onboarding";
import { buyPremium, purchase } from "./support/premium";
import { seedApp } from "./support/seed";
import { flipInLocalMode, inLocalMode, moveDate, settingsRow, tapSetting } from "./support/settings";
import { expect, openTab, test } from "./support/test";
import { finishWorkout, logSet, startWorkout } from "./support/workout";

const active = (page) => page.getByText("Premium is active");
const tapSwap = (page) => page.getByRole("button", { name: /^Swap/ }).first().click();
const alternatives = (page) => page.getByRole("button", { name: /^Swap in / });

test.beforeEach(({ page }) => seedApp(page, { focusAreas: ["glutes"] }));

test("acceptance 11: buying the monthly plan from a locked swap unlocks swaps without a restart", async ({
  page,
}) => {
  let loads = 0;
  page.on("load", () => (loads += 1));
  await tapSwap(page);
  await expect(page.getByRole("heading", { name: "Exercise swaps" })).toBeVisible();
  await expect(page.getByRole("radio", { name: /^Yearly/ })).toBeChecked();
  await purchase(page, "Monthly");
  await expect(page.getByText("Premium is unlocked.")).toBeVisible();

  await tapSwap(page);
  await expect(alternatives(page).first()).toBeVisible();
  await tapButton(page, "Close");
  await openTab(page, "Settings");
  await expect(page.getByText("Monthly, paid until 4 Feb 2027")).toBeVisible();
  expect(loads).toBe(0);
});

test("a cancelled, failed or pending purchase shows a message and changes no tier, until it is approved", async ({
  page,
}) => {
  for (const [outcome, message] of [
    ["Is cancelled", /was cancelled/],
    ["Fails", /did not go through/],
    ["Finds one paused", /paused or waiting for a payment/],
    ["Needs approval", /not confirmed your purchase yet/],
  ] as const) {
    await flipInLocalMode(page, outcome);
    await tapSetting(page, "Get Premium");
    await purchase(page, "Monthly");
    await expect(page.getByRole("alert").filter({ hasText: message })).toBeVisible();
    await tapButton(page, "Close");
    await expect(settingsRow(page, "Focus areas")).toHaveAccessibleName(/Glutes, unlock with Premium/);
  }
  await inLocalMode(page, () => tapButton(page, "Approve the purchase"));
  await expect(settingsRow(page, "Focus areas")).toHaveAccessibleName("Focus areas, Glutes");
});

test("offline, the paywall says so, and recovers with the connection", async ({ page, context }) => {
  await context.setOffline(true);
  await tapSetting(page, "Get Premium");
  await expect(page.getByText("The store cannot be reached.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Purchase", exact: true })).toBeDisabled();
  await context.setOffline(false);
  await purchase(page, "Yearly");
  await expect(active(page)).toBeVisible();
});

test("offline, premium holds on day 7 and ends on day 8, whatever the clock says next", async ({
  page,
  context,
}) => {
  await buyPremium(page);
  await context.setOffline(true);
  await moveDate(page, "+1 week", 7);
  await expect(active(page)).toBeVisible();
  await moveDate(page, "+1 day", 8);
  await expect(page.getByRole("group", { name: /^Connect to confirm Premium/ })).toBeVisible();
  await expect(active(page)).toBeHidden();

  await inLocalMode(page, () => tapButton(page, "Real date"));
  await expect(active(page)).toBeHidden();
  await context.setOffline(false);
  await expect(active(page)).toBeVisible();
});

test("a subscription renews, and lapses once it is cancelled and its month is over", async ({ page }) => {
  await buyPremium(page, "Monthly");
  await moveDate(page, "+4 weeks", 28);
  await moveDate(page, "+1 week", 35);
  await expect(page.getByText("Monthly, paid until 4 Mar 2027")).toBeVisible();
  await flipInLocalMode(page, "Subscription renews");
  await expect(active(page)).toBeVisible();
  await moveDate(page, "+4 weeks", 63);
  await tapSetting(page, "Restore purchases");
  await expect(page.getByText("No active subscription was found.")).toBeVisible();
  await expect(settingsRow(page, "Get Premium")).toBeVisible();
});

test("a workout finishes under the premium that it started with", async ({ page }) => {
  await buyPremium(page);
  await startWorkout(page);
  await page.reload();
  await inLocalMode(page, () => tapButton(page, "Remove the subscription"));
  await expect(settingsRow(page, "Get Premium")).toBeVisible();

  await openTab(page, "Today");
  await startWorkout(page);
  await tapSwap(page);
  const label = await alternatives(page).first().getAttribute("aria-label");
  await alternatives(page).first().click();
  const swappedIn = new RegExp(`^${label.replace(/^Swap in |[,.:].*/g, "")}$`);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("heading", { name: swappedIn })).toBeVisible();
  await logSet(page);
  await finishWorkout(page);
  await tapButton(page, "Done");
  await openTab(page, "Settings");
  await expect(settingsRow(page, "Cardio")).toHaveAccessibleName(/unlock with Premium/);
});
