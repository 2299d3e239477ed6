import { replan, startProgramme, withTrainingDays, type Weekday } from "@workout/engine/plan";
import type { Profile } from "@workout/engine/profile";
import { randomUUID } from "expo-crypto";
import { write } from "@/db/database";
import { now } from "@/services/clock";
import { currentProgramme, planContext, storeProgramme } from "./plan";
import { currentProfile, storeProfile, useProfile, type StoredProfile } from "./profile";

/** Stores the profile and its first plan together. A second call changes nothing. */
export const completeOnboarding = (answers: Profile & { healthSync: boolean }): Promise<void> =>
  write(async (transaction) => {
    if (useProfile.getState().profile) return;
    const profile = { ...answers, id: randomUUID(), bodyMassKg: null, createdAt: now() };
    await storeProfile(transaction, profile);
    await storeProgramme(transaction, startProgramme(planContext(profile)));
  });

/** Changes the profile, and with it the sessions that are still to come. */
export const editProfile = (change: Partial<Omit<StoredProfile, "id" | "createdAt">>): Promise<void> =>
  write(async (transaction) => {
    const profile = { ...currentProfile(), ...change };
    await storeProfile(transaction, profile);
    await storeProgramme(transaction, replan(currentProgramme(), planContext(profile)));
  });

/** Sets the weekdays, and with them the profile's days per week. */
export const editTrainingDays = (weekdays: readonly Weekday[]): Promise<void> =>
  write(async (transaction) => {
    const programme = withTrainingDays(currentProgramme(), weekdays, planContext(currentProfile()));
    await storeProfile(transaction, {
      ...currentProfile(),
      daysPerWeek: programme.memory.builtFor.daysPerWeek,
    });
    await storeProgramme(transaction, programme);
  });
