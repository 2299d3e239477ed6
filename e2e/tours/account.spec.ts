import { faultsOn, PHONES } from "../support/inspection";
import { tapButton } from "../support/onboarding";
import { seedApp } from "../support/seed";
import { createAccount, sendCredentials, tapSetting } from "../support/settings";
import { expect, openTab } from "../support/test";
import { tourOn } from "../support/tour";

const DAY = 86_400_000;

for (const phone of PHONES) {
  const test = tourOn(phone);

  test(`${phone.name}: a subscriber who is offline on day 8 is asked to connect`, async ({
    page,
    context,
    stop,
  }) => {
    await seedApp(page, { premium: true, workouts: 3 });
    await expect(page.getByRole("button", { name: "Start workout" })).toBeVisible();
    await context.setOffline(true);
    await page.clock.fastForward(8 * DAY);
    await stop("unconfirmed", "Connect to carry on.");
    await expect(page.getByText(/Premium has ended|Unlock with Premium/)).toHaveCount(0);
    await tapButton(page, "Check now");
    await expect(page.getByText("Still no answer.")).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByText("Connect to confirm Premium")).toHaveCount(0);
  });

  test(
    `${phone.name}: a purchase moves, and the web page deletes an account`,
    { tag: "@long" },
    async ({ page, stop }) => {
      test.slow();
      await seedApp(page, { premium: true, realClock: true });
      const first = await createAccount(page);
      await tapSetting(page, "Sign out");
      await createAccount(page);
      await page.getByRole("button", { name: "Got it" }).last().scrollIntoViewIfNeeded();
      await stop("moved-in", "Your subscription moved to this account");
      await tapSetting(page, "Sign out");
      await tapSetting(page, "Sign in");
      await sendCredentials(page, first);
      await openTab(page, "Today");
      await stop("moved-out", "Your subscription moved to another account");
      await tapButton(page, "Got it");
      await expect(page.getByText("Your subscription moved")).toHaveCount(0);

      await page.goto("/account/delete");
      for (const [password, answer] of [
        ["a wrong one", "Wrong email address or password."],
        [first.password, "has been erased"],
      ]) {
        await sendCredentials(page, { ...first, password }, "Delete account");
        await expect(page.getByText(answer)).toBeInViewport();
        // The inspection knows the app's scroll views, but not a document that scrolls.
        await page.setViewportSize({ ...phone.viewport, height: 2000 });
        for (const colorScheme of phone.schemes) {
          await page.emulateMedia({ colorScheme });
          expect(await faultsOn(page)).toEqual([]);
        }
        await page.setViewportSize(phone.viewport);
      }
    },
  );
}
