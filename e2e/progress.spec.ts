import type { Page } from "@playwright/test";
import { choose, tapButton } from "./support/onboarding";
import { seedApp } from "./support/seed";
import { expect, openTab, reopenAt, test } from "./support/test";
import { trainBriefly } from "./support/workout";

const chart = (page: Page, name: string) => page.getByRole("img", { name: `${name} chart` });

test("Progress is empty before it is locked, and one's own history is free", async ({ page }) => {
  await seedApp(page);
  await openTab(page, "Progress");
  await expect(page.getByText("Log your first workout to see progress.")).toBeVisible();
  await expect(page.getByRole("button", { name: /unlock with Premium/ })).toHaveCount(0);

  await tapButton(page, "Go to Today");
  await trainBriefly(page, { weight: 61.25, reps: 10 });
  await openTab(page, "Progress");
  await expect(page.getByRole("button", { name: /unlock with Premium/ })).toBeVisible();
  await expect(chart(page, "Estimated 1RM")).toHaveCount(0);
  await page.getByRole("button", { name: /^Full body, 4 January/ }).click();
  await expect(page.getByText("10 × 61.25 kg")).toBeVisible();
});

test("the charts follow the log from week to week, and a touch reads a point", async ({ page }) => {
  await seedApp(page, { goal: "strength", daysPerWeek: 2, premium: true });
  await trainBriefly(page, { weight: 60, reps: 12 });
  await reopenAt(page, "2027-01-07T09:00:00Z");
  await trainBriefly(page, { weight: 40, reps: 10 });
  await reopenAt(page, "2027-01-11T09:00:00Z");
  await trainBriefly(page, { weight: 70, reps: 9 });

  await openTab(page, "Progress");
  await expect(chart(page, "Estimated 1RM")).toHaveAccessibleName(/4 January: 84 kg\. 11 January: 91 kg$/);
  await expect(page.getByText("Up 7 kg in this period")).toBeVisible();
  await expect(chart(page, "Weekly volume")).toHaveAccessibleName(/Week of 11 January: 630 kg$/);
  await expect(chart(page, "Session count")).toHaveAccessibleName(/Week of 11 January: 1 session$/);

  await chart(page, "Estimated 1RM").click({ position: { x: 10, y: 60 } });
  await expect(page.getByText("84 kg", { exact: true })).toBeVisible();

  await page.getByRole("button", { name: /^Choose a lift/ }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /, 53.5 kg$/ })
    .click();
  await expect(chart(page, "Estimated 1RM")).toHaveAccessibleName(/7 January: 53.5 kg/);

  await reopenAt(page, "2027-06-01T09:00:00Z");
  await openTab(page, "Progress");
  await expect(page.getByText("Not trained in this period")).toBeVisible();
  await choose(page, "1 year");
  await expect(chart(page, "Estimated 1RM")).toHaveAccessibleName(/11 January: 91 kg$/);
});

// In UTC, the first of these is still 5 October and the second already 7 October.
for (const [zone, timezoneId, time] of [
  ["UTC+2", "Europe/Berlin", "2027-10-06T00:30:00+02:00"],
  ["UTC−8", "America/Anchorage", "2027-10-06T23:30:00-08:00"],
]) {
  test.describe(zone, () => {
    test.use({ timezoneId });

    test("a workout logged on 6 October is charted on 6 October, also after the clocks change", async ({
      page,
    }) => {
      await seedApp(page, { premium: true, startedAt: time });
      await trainBriefly(page, { weight: 60, reps: 12 });

      for (const now of [time, "2027-11-15T12:00:00Z"]) {
        await reopenAt(page, now);
        await openTab(page, "Progress");
        await expect(chart(page, "Estimated 1RM")).toHaveAccessibleName(/chart\. 6 October: 84 kg/);
        await expect(page.getByRole("button", { name: /^Full body, 6 October/ })).toBeVisible();
      }
    });
  });
}
