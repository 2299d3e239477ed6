import type { Page } from "@playwright/test";
import { longDay } from "./support/calendar";
import { exerciseNamed } from "./support/catalog";
import { onboard } from "./support/onboarding";
import { exercisesOfWeek, headline, nameIn, skipShownSession } from "./support/plan";
import { buyPremium, purchase } from "./support/premium";
import { shown } from "./support/reading";
import { flipInLocalMode } from "./support/settings";
import { expect, openApp, openTab, test } from "./support/test";
import { Trainee } from "./support/trainee";

// Three people train for three full cycles. `Trainee` checks every number that they meet on the way.
test.describe.configure({ timeout: 30 * 60_000 });

/** After a cycle's last session: the app is reopened, and Progress and the new phase are checked. */
async function expectNewCycle(page: Page, trainee: Trainee, phase: string) {
  await page.reload();
  await expect(shown(page, `New cycle: ${phase}`)).toBeVisible();
  await expect(
    page.getByRole("button", { name: new RegExp(`^${longDay(trainee.today)}, .*, Done$`) }),
  ).toBeVisible();
  await trainee.checkProgress();
}

test.describe("in the United States", () => {
  test.use({ locale: "en-US" });

  test("a beginner trains at home in pounds, logs every set and earns harder moves", async ({ page }) => {
    await openApp(page);
    await onboard(page, {
      goal: "General fitness",
      experience: "Beginner",
      gender: "Female",
      days: 2,
      equipment: "Free weights only",
    });
    await buyPremium(page);
    const trainee = new Trainee(page, { unit: "lb", weekdays: [0, 3], strength: 65 });
    await trainee.train();

    for (const [sessions, nextPhase] of [
      [7, "Strength"],
      [8, "Endurance"],
      [8, "Hypertrophy"],
    ] as const) {
      trainee.earned.clear();
      await trainee.keepTraining(sessions);
      await expectNewCycle(page, trainee, nextPhase);

      const planned = (await exercisesOfWeek(page, 1)).map(exerciseNamed);
      if (nextPhase === "Strength")
        expect([...trainee.earned]).toEqual(expect.arrayContaining(["Goblet Squat", "Push-Up"]));
      for (const { id, name, nextProgression } of [...trainee.earned].map(exerciseNamed)) {
        expect(
          planned.map(({ id }) => id),
          `the step after ${name}`,
        ).toContain(nextProgression);
        expect(planned.map(({ id }) => id)).not.toContain(id);
      }
      const barbellLegLifts = planned.map(
        ({ equipment, pattern }) => equipment.includes("barbell") && ["squat", "hinge"].includes(pattern),
      );
      expect(barbellLegLifts.some((isOne, at) => isOne && at % 2 === 0 && barbellLegLifts[at + 1])).toBe(
        false,
      );
      const atHome = ["dumbbell", "barbell", "kettlebell", "bench", "bodyweight"];
      expect(atHome).toEqual(expect.arrayContaining(planned.flatMap(({ equipment }) => equipment)));
      await openTab(page, "Today");
    }
  });
});

test("an advanced lifter trains on six days with focus and cardio", async ({ page }) => {
  await openApp(page);
  await onboard(page, {
    experience: "Advanced",
    days: 6,
    minutes: 45,
    focus: ["Glutes", "Arms"],
    cardio: "Row",
  });
  await buyPremium(page);
  // To keep the test short, one session a cycle is logged whole, with its intervals. The rest log block 1.
  const blocks = (weekNo: number, dayNo: number) => (weekNo === 2 && dayNo === 3 ? 5 : 1);
  const trainee = new Trainee(page, { unit: "kg", weekdays: [0, 1, 2, 3, 4, 5], strength: 100, blocks });

  let lastFocus: string[] = [];
  for (const nextPhase of ["Strength", "Endurance", "Hypertrophy"]) {
    let lastWorkSec = 0;
    for (const weekNo of [1, 2, 3, 4]) {
      if (trainee.today === "2027-01-04") await trainee.train();
      else await trainee.keepTraining(1);
      await trainee.keepTraining(5);

      const week = trainee.seen.slice(-6);
      const focus = week.flatMap(({ rows }) => rows.filter((row) => row.includes("focus")).map(nameIn));
      expect(focus, `week ${weekNo}`).toHaveLength(2);
      expect(focus.filter((name) => lastFocus.includes(name))).toEqual([]);
      lastFocus = focus;

      for (const { intervals } of week) expect(intervals).toBe(week[0].intervals);
      const [rounds, workSec, restSec] = week[0].intervals!.match(/\d+/g)!.map(Number);
      expect([rounds >= 6 && rounds <= 10, workSec >= 30 && workSec <= 60]).toEqual([true, true]);
      expect([workSec, 2 * workSec]).toContain(restSec);
      expect(rounds * workSec).toBeGreaterThan(lastWorkSec);
      lastWorkSec = rounds * workSec;
    }
    await expectNewCycle(page, trainee, nextPhase);
  }
});

test("someone misses weeks, lets premium lapse and buys it again", async ({ page }) => {
  await openApp(page);
  await onboard(page, { goal: "Get stronger", minutes: 30, cardio: "Bike" });
  // Always short of time: each workout is finished after block 1.
  const trainee = new Trainee(page, { unit: "kg", weekdays: [0, 2, 4], strength: 50, blocks: () => 1 });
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
    await trainee.train({ easeBackIn: true });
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
    await expectNewCycle(page, trainee, "Strength");
  });

  await test.step("nine weeks away in the strength cycle, with the subscription renewing", async () => {
    await trainee.keepTraining(4);
    await trainee.wakeOn("2027-05-21");
    await expect(shown(page, "Your last workout was 63 days ago.")).toBeVisible();
    await trainee.train({ easeBackIn: true });
    await trainee.keepTraining(7);
    await expectNewCycle(page, trainee, "Endurance");
  });

  await test.step("a cycle without a miss", async () => {
    await trainee.keepTraining(12);
    await expectNewCycle(page, trainee, "Hypertrophy");
  });
});
