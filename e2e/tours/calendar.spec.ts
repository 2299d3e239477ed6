import { PHONES } from "../support/inspection";
import { tapButton } from "../support/onboarding";
import { pickDay } from "../support/plan";
import { seedApp } from "../support/seed";
import { openTab } from "../support/test";
import { tourOn } from "../support/tour";

for (const phone of PHONES) {
  const test = tourOn(phone);

  test(
    `${phone.name}: today's limits, time away and the next phase`,
    { tag: "@long" },
    async ({ page, stop, peek }) => {
      const button = (name: string | RegExp) => page.getByRole("button", { name });
      await seedApp(page, { sessionMinutes: 60, openAt: "2027-01-05T09:00:00Z" });
      await tapButton(page, "Short on time");
      await stop("short-on-time", page.getByRole("dialog"));
      await page.getByRole("radio", { name: /^25 minutes/ }).click();
      await stop("today-shortened", button("I have 25 minutes"));

      await openTab(page, "Plan");
      await tapButton(page, "Change next phase");
      await peek("next-phase");
      await button(/^Going away/).click();
      await pickDay(page, "Tuesday 5 January");
      await pickDay(page, "Sunday 10 January");
      await stop("going-away", button(/^Pause/));
      await button(/^Pause/).click();
      await openTab(page, "Today");
      await stop("today-away", "Enjoy the break.");
      await tapButton(page, "I am back");
      await peek("end-time-away");
    },
  );
}
