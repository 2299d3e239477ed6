import { create } from "zustand";
import { read } from "@/db/database";
import { hydratePlan, refreshPlan } from "./plan";
import { attempt } from "./attempt";
import { hydratePreferences } from "./preferences";
import { hydratePremium } from "./premium";
import { hydrateProfile } from "./profile";
import { refreshToday } from "./today";
import { hydrateWorkout } from "./workout";

/** Counts the times that the app's state was read afresh. The screens start over with each. */
export const useHydration = create(() => ({ generation: 0 }));

/** Reads every store from the database: at launch, and after all data is deleted or restored. */
export async function hydrateStores(): Promise<void> {
  refreshToday();
  await read(async (db) => {
    for (const hydrate of [hydratePreferences, hydrateProfile, hydratePremium, hydratePlan, hydrateWorkout]) {
      await hydrate(db);
    }
  });
  // A full disk must not keep the trainee from reading what is stored.
  await attempt(refreshPlan);
  useHydration.setState(({ generation }) => ({ generation: generation + 1 }));
}
