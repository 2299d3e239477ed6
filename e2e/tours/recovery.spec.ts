import { PHONES } from "../support/inspection";
import { tapButton } from "../support/onboarding";
import { seedApp } from "../support/seed";
import { tourOn } from "../support/tour";

for (const phone of PHONES) {
  const test = tourOn(phone);

  test(`${phone.name}: damage, and the backup reminder`, async ({ page, stop, peek }) => {
    await seedApp(page, { premium: true, daysPerWeek: 2, workouts: 8, damagedTable: "set_logs" });
    await stop("damage", "Your data needs repair");
    await page.getByRole("button", { name: /^Repair,/ }).click();
    await peek("repair");
    await tapButton(page, "Not now");
    await stop("backup-reminder", "Keep your history safe");
  });
}
