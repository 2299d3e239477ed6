import { read, write } from "@/db/database";
import { giveUpUnsynced, markWorkout, unsyncedWorkouts } from "@/db/repositories/health";
import { health } from "@/services/health";
import type { HealthRefusal } from "@/services/healthService";
import { storeProfile, useProfile } from "./profile";
import { showToast } from "./toast";

const REFUSALS: Record<HealthRefusal, string> = {
  denied:
    "Health sync is off because permission was denied. Allow this app under Health in your phone's system settings, then turn it on again in Settings.",
  unavailable:
    "Health sync is off because no health store was found. On Android, install or update Health Connect.",
};

/** Resolves to whether workouts may be written. A refusal is explained in a toast. */
async function askHealthPermission(): Promise<boolean> {
  const answer = await health.requestPermission();
  if (answer !== "granted") showToast(REFUSALS[answer]);
  return answer === "granted";
}

const storeHealthSync = (healthSync: boolean): Promise<void> =>
  write(async (transaction) => {
    const { profile } = useProfile.getState();
    if (profile) await storeProfile(transaction, { ...profile, healthSync });
    if (!healthSync) await giveUpUnsynced(transaction.db);
  });

export const setHealthSync = async (isOn: boolean): Promise<void> =>
  storeHealthSync(isOn && (await askHealthPermission()));

const isSyncOn = () => useProfile.getState().profile?.healthSync;

async function writeUnsynced(): Promise<void> {
  if (!isSyncOn()) return;
  for (const workout of await read(unsyncedWorkouts)) {
    if (!isSyncOn()) return;
    const outcome = await health.writeWorkout(workout);
    if (outcome === "denied" || outcome === "unavailable") {
      await storeHealthSync(false);
      return showToast(REFUSALS[outcome]);
    }
    await write(({ db }) => markWorkout(db, workout.id, outcome === "written" ? "synced" : "failed"));
  }
}

let syncing: Promise<void> = Promise.resolve();

/** Writes each pending or failed workout. Runs take turns, so that none is written twice. Never rejects. */
export function syncHealth(): Promise<void> {
  syncing = syncing.then(writeUnsynced).catch(console.warn);
  return syncing;
}
