import type { Page } from "@playwright/test";
import { strongFile } from "../../engine/src/transfer/testing/files";
import { tapButton } from "./onboarding";

const SESSION = [
  "Front Squat (Barbell),1,185,10",
  "Front Squat (Barbell),2,185,10",
  "Front Squat (Barbell),Rest Timer,0,0,0,120",
  "Bench Press (Dumbbell),1,120,10",
  "Tricep Thing,1,40,12",
];

/** Three workouts in pounds, which the file does not say, with both dumbbells added up. */
export const STRONG_EXPORT = strongFile(
  Object.fromEntries([26, 28, 30].map((day) => [`2026-12-${day} 18:00:00`, SESSION])),
);

/** On the import screen. */
export async function pickExport(page: Page, name: string, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tapButton(page, "Choose a file")]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text) });
}
