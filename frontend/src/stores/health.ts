import { PLATFORM } from "@/constants/platform";
import { read, write } from "@/db/database";
import { giveUpUnsynced, markWorkout, unsyncedWorkouts } from "@/db/repositories/health";
import { health } from "@/services/health";
import type { HealthRefusal } from "@/services/healthService";
import { createQueue } from "@/utils/queue";
import { storeProfile, useProfile } from "./profile";
import { showToast } from "./toast";

const REFUSALS: Record<HealthRefusal, string> = {
  denied: `Health sync is off because permission was denied. ${PLATFORM.allowHealth}, then turn it on again in Settings.`,
  unavailable: `Health sync is off because ${PLATFORM.healthMissing}.`,
};

const storeHealthSync = (healthSync: boolean): Promise<void> =>
  write(async (transaction) => {
    const { profile } = useProfile.getState();
    if (profile) await storeProfile(transaction, { ...profile, healthSync });
    if (!healthSync) await giveUpUnsynced(transaction.db);
  });

/** The toast says that sync is off, so it waits until that is stored. */
async function turnOffAfter(refusal: HealthRefusal): Promise<void> {
  await storeHealthSync(false);
  showToast(REFUSALS[refusal]);
}

/** Turning it on asks for the permission. */
export async function setHealthSync(isOn: boolean): Promise<void> {
  if (!isOn) return storeHealthSync(false);
  const answer = await health.requestPermission();
  return answer === "granted" ? storeHealthSync(true) : turnOffAfter(answer);
}

const isSyncOn = () => useProfile.getState().profile?.healthSync;

async function writeUnsynced(): Promise<void> {
  if (!isSyncOn()) return;
  for (const workout of await read(unsyncedWorkouts)) {
    if (!isSyncOn()) return;
    const outcome = await health.writeWorkout(workout);
    if (outcome === "denied" || outcome === "unavailable") return turnOffAfter(outcome);
    await write(({ db }) => markWorkout(db, workout.id, outcome === "written" ? "synced" : "failed"));
  }
}

const enqueue = createQueue();

/** Writes each pending or failed workout. Runs take turns, so that none is written twice. Never rejects. */
export const syncHealth = (): Promise<void> => enqueue(writeUnsynced).catch(console.warn);
