import { pickExport, STRONG_EXPORT } from "../support/import";
import { PHONES } from "../support/inspection";
import { exerciseRow } from "../support/library";
import { choose, tapButton } from "../support/onboarding";
import { openApp } from "../support/test";
import { tourOn } from "../support/tour";

for (const phone of PHONES) {
  const test = tourOn(phone);

  test(`${phone.name}: importing`, async ({ page, stop, peek }) => {
    test.slow();
    await openApp(page);
    await tapButton(page, "Import workouts");
    await stop("import", "First, export a CSV file");
    await pickExport(page, "notes.txt", "Milk, eggs");
    await peek("import-refused");
    await pickExport(page, "strong.csv", STRONG_EXPORT);
    await choose(page, "Pounds");
    await choose(page, "Both added together");
    await stop("import-preview", "Check and import");
    await exerciseRow(page, "Bench Press \\(Dumbbell\\)").click();
    await peek("import-match");
    await tapButton(page, "Import 3 workouts");
    await stop("import-done", "3 workouts imported.");
    await tapButton(page, "Undo this import");
    await peek("import-undo");
  });
}
