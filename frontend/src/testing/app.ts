import { openDatabase } from "@/db/database";
import { recordEntitlement } from "@/stores/entitlements";
import { hydrateStores } from "@/stores/hydrate";
import { insertDisk } from "./sqlite";

export const ANSWERS = {
  gender: "female",
  goal: "build_muscle",
  experience: "intermediate",
  daysPerWeek: 3,
  sessionMinutes: 45,
  equipment: "full_gym",
  focusAreas: [],
  cardioType: "none",
  unit: "kg",
  healthSync: false,
};

/** Launches the app's stores on an empty database, or on a stored one. */
export async function freshApp(file?: Uint8Array) {
  await insertDisk(file);
  await openDatabase();
  await hydrateStores();
}

export const subscribe = () =>
  recordEntitlement("store", { premium: true, productId: "premium_yearly", expiresAt: null });
