import { expect } from "@playwright/test";
import { strongFile } from "../../engine/src/transfer/testing/files";
import { pickExport } from "../support/import";
import { PHONES } from "../support/inspection";
import { choose, tapButton } from "../support/onboarding";
import { seedApp } from "../support/seed";
import { openTab, reopenAt } from "../support/test";
import { tourOn } from "../support/tour";
import { finishWorkout, logSet, nextTime, startWorkout } from "../support/workout";

const BENCH = "Barbell Bench Press";

/** Four workouts of the same bench press, so that a fifth is a stall. */
const STUCK = strongFile(
  Object.fromEntries(
    [24, 26, 28, 30].map((day) => [`2026-12-${day} 18:00:00`, ["Bench Press (Barbell),1,60,9"]]),
  ),
);

for (const phone of PHONES) {
  const test = tourOn(phone);

  test(`${phone.name}: coaching, a stall and a break`, { tag: "@long" }, async ({ page, stop }) => {
    test.slow();
    const chip = (name: string | RegExp) => page.getByRole("checkbox", { name });
    await seedApp(page, { premium: true });
    await openTab(page, "Settings");
    await page.getByRole("button", { name: /^Import workouts/ }).click();
    await pickExport(page, "strong.csv", STUCK);
    await choose(page, "Kilograms");
    await tapButton(page, "Import 4 workouts");
    await expect(page.getByText("4 workouts imported.")).toBeVisible();

    await reopenAt(page, "2027-01-04T10:00:00Z");
    await page.getByRole("button", { name: /^Start a workout of your own/ }).click();
    await tapButton(page, "Add an exercise");
    await page.getByRole("textbox", { name: "Search exercises" }).fill(BENCH);
    await page
      .getByRole("dialog")
      .getByRole("button", { name: new RegExp(`^${BENCH},`) })
      .click();
    await logSet(page, { reps: 9 });
    await finishWorkout(page);
    await stop("summary-stall", "No rep or weight gained in 4 sessions.");
    await tapButton(page, "Reset to 55 kg");
    await expect(nextTime(page, BENCH)).toContainText("Load 55 kg: to get past the stall.");
    await stop("summary-remedy", "Suggested: 60 kg");
    await tapButton(page, "Done");

    await startWorkout(page);
    await chip(/^Try /).click();
    await logSet(page);
    await chip("Too easy").click();
    await stop("player-effort", chip("Too easy"));
    await logSet(page);
    await stop("player-coached", "That felt too easy");
    await finishWorkout(page);

    await reopenAt(page, "2027-04-05T09:00:00Z");
    await stop("today-eased", "Your weights start lighter");
  });
}
