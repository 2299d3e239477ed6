import type { Page } from "@playwright/test";
import { PHONES } from "../support/inspection";
import { choose, tapButton } from "../support/onboarding";
import { seedApp } from "../support/seed";
import { tapSetting } from "../support/settings";
import { expect, openApp } from "../support/test";
import { dialog, dismiss, tourOn } from "../support/tour";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const tick = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true }).click();

for (const phone of PHONES) {
  const test = tourOn(phone);

  test(`${phone.name}: onboarding with a list of equipment`, { tag: "@long" }, async ({ page, stop }) => {
    await openApp(page);
    await tapButton(page, "Build my plan");
    for (const answer of ["Build muscle", "Beginner", "Female"]) await choose(page, answer);
    for (const next of ["How long is a session?", "What can you train with?"]) {
      await tapButton(page, "Continue");
      await expect(page.getByText(next)).toBeVisible();
    }
    await stop("equipment-question", "Choose my equipment");
    await choose(page, "Choose my equipment");
    for (const piece of ["Dumbbell", "Band", "Pull-up bar"]) await tick(page, piece);
    await stop("checklist", dialog(page));
    await tapButton(page, "Use this equipment");
    await tick(page, "Go easy on knees");
    await stop("focus-and-joints", /not treatment/);
    await tapButton(page, "Continue");
    await choose(page, "No cardio");
    await choose(page, "Not now");
    await stop("plan-with-joints", button(page, "Go easy on, Knees"));
    await tapButton(page, "Start my plan");
    await tapSetting(page, "Equipment, Dumbbell, Pull-up bar, Band");
    await stop("settings-own-equipment", dialog(page));
  });

  test(
    `${phone.name}: editing a session, with no equipment`,
    { tag: "@long" },
    async ({ page, stop, peek }) => {
      await seedApp(page, { gear: [], premium: true });
      await stop("today-no-equipment", "What this plan lacks");
      await button(page, /^Swap /)
        .first()
        .click();
      await peek("swap");
      await tapButton(page, "Edit session");
      await button(page, /^Change /)
        .first()
        .click();
      await tapButton(page, "Sets, higher");
      await choose(page, "10–15");
      await stop("change-item", dialog(page));
      await tapButton(page, "Save");
      await button(page, /^Change /)
        .last()
        .click();
      await tapButton(page, "Remove for this cycle");
      await stop("edit-session", "Removed");
    },
  );

  test(`${phone.name}: gyms and joints`, { tag: "@long" }, async ({ page, stop, peek, withKeyboard }) => {
    await seedApp(page, { sessionMinutes: 60, premium: true });
    await tapButton(page, "Somewhere else");
    await choose(page, "This week");
    await stop("somewhere-else", dialog(page));
    await tapButton(page, "Somewhere new");
    await tick(page, "Dumbbell");
    await stop("new-gym", button(page, "Train here"));
    await withKeyboard("new-gym", dialog(page).getByRole("textbox"), button(page, "Train here"));
    await tapButton(page, "Train here");
    await stop("today-elsewhere", button(page, "At Hotel"));
    await button(page, /^Swap /)
      .first()
      .click();
    await stop("swap-elsewhere", dialog(page));
    await tapButton(page, "Search all exercises");
    await peek("swap-search");
    await dismiss(page);

    await tapSetting(page, "Go easy on");
    await tick(page, "Go easy on knees");
    await peek("go-easy-on");
    await tapSetting(page, "Your gyms");
    await stop("gyms", button(page, "Add a gym"));
    await button(page, /^Hotel/).click();
    await stop("gym", button(page, "Delete this gym"));
    await button(page, /^Equipment, Dumbbell/).click();
    await peek("gym-equipment");
    await button(page, /^Name/).click();
    await dialog(page).getByRole("textbox").fill(" my  GYM ");
    await tapButton(page, "Save");
    await stop("gym-name-taken", page.getByRole("alert"));
    await dismiss(page);
    await tapButton(page, "Make it my usual gym");
    await peek("make-usual");
  });
}
