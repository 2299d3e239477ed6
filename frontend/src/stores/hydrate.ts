import { create } from "zustand";
import { rewrite, write, type Transaction } from "@/db/database";
import { replacePersonalData, type PersonalData } from "@/db/repositories/allData";
import { attempt } from "./attempt";
import { hydrateChoices } from "./choices";
import { hydrateCustomExercises } from "./customExercises";
import { hydrateLog } from "./log";
import { hydrateNotes } from "./notes";
import { hydratePlan, refreshPlan } from "./plan";
import { hydratePreferences } from "./preferences";
import { hydratePremium } from "./premium";
import { hydrateProfile } from "./profile";
import { refreshToday } from "./today";
import { hydrateWorkout } from "./workout";

/** Counts the times that the app's state was read afresh. The screens start over with each. */
export const useHydration = create(() => ({ generation: 0 }));

const HYDRATORS = [
  hydratePreferences,
  hydrateProfile,
  hydratePremium,
  hydratePlan,
  hydrateCustomExercises,
  hydrateNotes,
  hydrateChoices,
  hydrateLog,
  hydrateWorkout,
];

async function readStores(transaction: Transaction): Promise<void> {
  refreshToday();
  for (const hydrate of HYDRATORS) await hydrate(transaction);
}

async function startOver(): Promise<void> {
  // A full disk must not keep the trainee from reading what is stored.
  await attempt(refreshPlan);
  useHydration.setState(({ generation }) => ({ generation: generation + 1 }));
}

/** Reads every store from the database. */
export const hydrateStores = (): Promise<void> => write(readStores).then(startOver);

/** The stores are read in the same transaction, so data that does not open replaces nothing. */
export const replaceAllData = (data: PersonalData): Promise<void> =>
  rewrite(async (transaction, connection) => {
    await replacePersonalData(connection, data);
    await readStores(transaction);
  }).then(startOver);
