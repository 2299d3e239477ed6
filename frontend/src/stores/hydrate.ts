import { create } from "zustand";
import { write, type Db } from "@/db/database";
import { hydratePlan, refreshPlan } from "./plan";
import { attempt } from "./attempt";
import { hydratePreferences } from "./preferences";
import { hydratePremium } from "./premium";
import { hydrateProfile } from "./profile";
import { refreshToday } from "./today";
import { hydrateWorkout } from "./workout";

/** Counts the times that the app's state was read afresh. The screens start over with each. */
export const useHydration = create(() => ({ generation: 0 }));

/**
 * Reads every store from the database. A restore or a deletion goes in `replaceData`, in the same transaction:
 * a change that slipped in between would write the old state over the new.
 */
export async function hydrateStores(replaceData?: (db: Db) => Promise<void>): Promise<void> {
  refreshToday();
  await write(async (transaction) => {
    await replaceData?.(transaction.db);
    for (const hydrate of [hydratePreferences, hydrateProfile, hydratePremium, hydratePlan, hydrateWorkout]) {
      await hydrate(transaction);
    }
  });
  // A full disk must not keep the trainee from reading what is stored.
  await attempt(refreshPlan);
  useHydration.setState(({ generation }) => ({ generation: generation + 1 }));
}
