import { localDateOf } from "@workout/engine/dates";
import { getTableName } from "drizzle-orm";
import { readBackup, writeBackup, type Backup, type BackupFault } from "@/db/backupFormat";
import { read } from "@/db/database";
import { dumpPersonalData, NO_DATA } from "@/db/repositories/allData";
import { workoutRecords } from "@/db/schema/log";
import { discardCopies, offerFile, pickFile, type PickedFile } from "@/services/files";
import { now } from "@/services/clock";
import { signOut } from "./account";
import { setHealthSync } from "./health";
import { replaceAllData } from "./hydrate";
import { useProfile } from "./profile";

/** Several times what ten years of training fill, and little enough for a phone to hold in memory. */
const LARGEST_MB = 100;

const FAULTS: Record<BackupFault | "oversized" | "unreadable", string> = {
  foreign: "is not a backup from this app. Choose a file made by Save a backup.",
  incomplete: "is cut off or damaged. Copy or download it again.",
  newer: "was saved by a newer version of the app. Update the app, then try again.",
  damaged: "was damaged or edited after it was saved. Try another copy.",
  oversized: `is too large to be a backup: the limit is ${LARGEST_MB} MB.`,
  unreadable: "could not be read. Copy it to this phone and try again.",
};

export interface ChosenBackup extends Backup {
  fileName: string;
  workouts: number;
}

export async function saveBackup(): Promise<void> {
  const text = await writeBackup(await read(dumpPersonalData), now());
  await offerFile(`workout-plan-backup-${localDateOf(now())}.json`, text, "backup");
}

async function backupIn(file: PickedFile): Promise<Backup | keyof typeof FAULTS> {
  if (file.bytes > LARGEST_MB * 1e6) return "oversized";
  const text = await file.text().catch(() => null);
  return text === null ? "unreadable" : readBackup(text);
}

/** Has the trainee pick a file, and checks it without changing anything. Null when they pick none. */
export async function chooseBackup(): Promise<ChosenBackup | { refusal: string } | null> {
  const file = await pickFile("backup");
  if (!file) return null;
  const backup = await backupIn(file).finally(discardCopies);
  if (typeof backup === "string") return { refusal: `“${file.name}” ${FAULTS[backup]} Nothing was changed.` };
  const records = backup.tables.find(({ name }) => name === getTableName(workoutRecords));
  return { ...backup, fileName: file.name, workouts: records?.rows.length ?? 0 };
}

export async function restoreBackup(backup: Backup): Promise<void> {
  await replaceAllData(backup);
  // The permission belonged to the phone that saved the backup.
  if (useProfile.getState().profile?.healthSync) setHealthSync(true).catch(console.warn);
}

/** The store's last answer stays, so that a subscriber who is offline keeps what they paid for. */
export async function deleteAllData(): Promise<void> {
  await signOut();
  discardCopies();
  await replaceAllData(NO_DATA);
}
