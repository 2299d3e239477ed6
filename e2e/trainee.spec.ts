import { headline, skipShownSession } from "./support/plan";
import { purchase } from "./support/premium";
import { shown } from "./support/reading";
import { seedApp } from "./support/seed";
import { flipInLocalMode } from "./support/settings";
import { expect, openTab, test } from "./support/test";
import { browserPhone } from "./support/trainee/browserPhone";
import { longDay } from "./support/trainee/days";
import { Trainee } from "./support/trainee/trainee";

// `Trainee` checks every number on the way. frontend/src/stores/trainees.test.ts plays longer histories.
test(
  "in one cycle, someone misses weeks, lets premium lapse and buys it again",
  { tag: "@long" },
  async ({ page }) => {
    test.setTimeout(10 * 60_000);
    await seedApp(page, { goal: "strength", sessionMinutes: 30, cardioType: "bike", unit: "lb" });
    // Short of time: all workouts but one are finished after block 1.
    const blocks = (weekNo: number, dayNo: number) => (weekNo === 3 && dayNo === 3 ? 5 : 1);
    const trainee = new Trainee(browserPhone(page), {
      unit: "lb",
      weekdays: [0, 2, 4],
      strength: 115,
      blocks,
    });
    const lock = page.getByRole("button", { name: "Keep your plan going, unlock with Premium" });
    const start = page.getByRole("button", { name: /^(Start workout|Do it today|Train early)$/ });

    async function subscribe() {
      await expect(start).toHaveCount(0);
      await lock.click();
      await purchase(page, "Monthly");
      await expect(page.getByText("Premium is unlocked.")).toBeVisible();
    }

    await test.step("the free week, its last session a day late", async () => {
      await trainee.train();
      await trainee.keepTraining(1);
      await trainee.wakeOn("2027-01-09");
      await expect(shown(page, "missed on Friday 8 January")).toBeVisible();
      await trainee.train();
    });

    await test.step("a month of premium, cancelled at once, and a skipped session", async () => {
      await trainee.wakeOn("2027-01-11");
      await subscribe();
      await flipInLocalMode(page, "Subscription renews");
      await openTab(page, "Today");
      await trainee.train();
      await trainee.wakeOn("2027-01-14");
      await skipShownSession(page);
      trainee.noteSkipped();
      await trainee.keepTraining(1);
    });

    await test.step("24 days away", async () => {
      await trainee.wakeOn("2027-02-08");
      await expect(shown(page, "Your last workout was 24 days ago.")).toBeVisible();
      await trainee.train();
      await trainee.keepTraining(1);
    });

    await test.step("premium lapses: the plan and the charts lock, and the history stays", async () => {
      await trainee.wakeOn("2027-02-12");
      await expect(shown(page, "Premium has ended.")).toBeVisible();
      await trainee.wakeOn("2027-02-17");
      await openTab(page, "Plan");
      await expect(headline(page, "Phases")).toBeVisible();
      await openTab(page, "Settings");
      await openTab(page, "Progress");
      await expect(page.getByRole("button", { name: /^Full body, \d+ \w+ · / })).toHaveCount(7);
      await expect(page.getByRole("img", { name: /chart/ })).toHaveCount(0);
      await openTab(page, "Today");
    });

    await test.step("buying again picks up in week 3, with the intervals", async () => {
      await trainee.wakeOn("2027-03-02");
      await expect(shown(page, "Day 3 · Tue 2 Mar")).toBeVisible();
      await subscribe();
      await expect(shown(page, "Bike intervals")).toBeVisible();
      await trainee.train();
      // Not on Wednesday: two full-body sessions need a day between them.
      await trainee.wakeOn("2027-03-03");
      await trainee.keepTraining(3);
    });

    await test.step("reopened, the app shows the new cycle and the whole history", async () => {
      await page.reload();
      await expect(shown(page, "New cycle: Strength")).toBeVisible();
      await expect(
        page.getByRole("button", { name: new RegExp(`^${longDay(trainee.today)}, .*, Done$`) }),
      ).toBeVisible();
      await trainee.checkProgress();
    });
  },
);
