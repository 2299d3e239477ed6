import type { Page } from "@playwright/test";
import fc from "fast-check";
import { seedApp } from "./support/seed";
import { expect, reopenAt, test } from "./support/test";
import {
  expectSetsLogged,
  finishWorkout,
  logButton,
  repsField,
  setCounts,
  startWorkout,
  weightField,
} from "./support/workout";

const RELOADS = 100;
/** They are shared among tests, which run side by side. */
const RELOADS_A_TEST = 25;
const SHOWN_KEY = "sets shown";

/** What is tapped, and how soon after the tap the page dies. */
const points = fc.sample(
  fc.noBias(
    fc.record({
      action: fc.constantFrom("log", "log", "log", "log", "log", "log", "skip", "undo", "switch"),
      delayMs: fc.nat(40),
    }),
  ),
  { seed: 4, numRuns: RELOADS },
);

const CONTROLS = {
  log: logButton,
  skip: (page: Page) => page.getByRole("button", { name: /^Skip set/ }),
  undo: (page: Page) => page.getByRole("button", { name: "Undo last set" }),
  switch: (page: Page) => page.getByRole("tab", { name: /^[AB]: /, selected: false }),
};

/** Returns how many sets showed as logged at the last moment before the reload. */
async function tapAndReload(page: Page, { action, delayMs }: (typeof points)[number]): Promise<number> {
  const reloaded = page.waitForEvent("load", { timeout: 60_000 });
  await CONTROLS[action](page).evaluate(
    (control: HTMLElement, [delay, key]) => {
      addEventListener("pagehide", () => {
        const label = document.querySelector('[aria-label$="sets logged"]')?.getAttribute("aria-label");
        sessionStorage.setItem(key, label ?? "");
      });
      control.click();
      setTimeout(() => location.reload(), delay);
    },
    [delayMs, SHOWN_KEY] as const,
  );
  await reloaded;
  return parseInt((await page.evaluate((key) => sessionStorage.getItem(key), SHOWN_KEY)) ?? "");
}

/** A switch can land on an exercise that is finished. */
async function showOpenSet(page: Page) {
  const moveOn = page.getByRole("button", { name: /^Next: / });
  await expect(logButton(page).or(moveOn)).toBeVisible();
  if (await moveOn.isVisible()) await moveOn.click();
}

async function expectLogToBe(page: Page, expected: string[]) {
  const rows = page.getByRole("button", { name: /^Edit set/ });
  await expect(rows).toHaveCount(expected.length);
  const labels = await rows.evaluateAll((all) => all.map((row) => row.getAttribute("aria-label") ?? ""));
  expect(labels.map((label) => label.match(/: (\d+|Skipped)/)?.[1]).sort()).toEqual([...expected].sort());
}

async function reloadAt(page: Page, first: number) {
  await seedApp(page, { sessionMinutes: 75, premium: true });
  await startWorkout(page);
  let day = 4;
  let log: string[] = [];

  async function checkAndFinish() {
    await expectLogToBe(page, log);
    await finishWorkout(page);
    log = [];
    await reopenAt(page, new Date(Date.UTC(2027, 0, (day += 2), 9)));
    await startWorkout(page);
  }

  for (const [index, point] of [...points.entries()].slice(first, first + RELOADS_A_TEST)) {
    if (log.length === (await setCounts(page)).total) await checkAndFinish();
    await showOpenSet(page);
    // Each set's reps are its own mark.
    await repsField(page).fill(String(index));
    if (await weightField(page).isVisible()) await weightField(page).fill("20");
    const shown = await tapAndReload(page, point);
    await startWorkout(page);
    const { logged } = await setCounts(page);

    const ifApplied = {
      log: [...log, String(index)],
      skip: [...log, "Skipped"],
      undo: log.slice(0, -1),
      switch: log,
    }[point.action];
    // A tap may be lost with the page, but only if it had not yet shown.
    expect(shown === log.length ? [log.length, ifApplied.length] : [ifApplied.length]).toContain(logged);
    if (logged !== log.length) log = ifApplied;
  }

  for (const { total } = await setCounts(page); log.length < total; log.push("Skipped")) {
    await showOpenSet(page);
    await CONTROLS.skip(page).click();
    await expectSetsLogged(page, log.length + 1);
  }
  await checkAndFinish();
}

for (let first = 0; first < RELOADS; first += RELOADS_A_TEST) {
  const span = `${first + 1} to ${first + RELOADS_A_TEST} of ${RELOADS}`;
  test(
    `reloading at random points loses no set that showed as done and doubles none: ${span}`,
    { tag: "@long" },
    ({ page }) => {
      test.slow();
      return reloadAt(page, first);
    },
  );
}
