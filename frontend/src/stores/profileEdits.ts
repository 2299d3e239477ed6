import {
  checkPlannable,
  planAlike,
  replan,
  startProgramme,
  withTrainingDays,
  type Weekday,
} from "@workout/engine/plan";
import type { Profile } from "@workout/engine/profile";
import { noOwnEquipment } from "@workout/engine/weights";
import { randomUUID } from "expo-crypto";
import { write, type Transaction } from "@/db/database";
import { now } from "@/services/clock";
import { gymById, storeGym } from "./gyms";
import { currentProgramme, planContext, storeProgramme } from "./plan";
import { currentProfile, storeProfile, useProfile, type StoredProfile } from "./profile";

const FIRST_GYM_NAME = "My gym";

type ProfileChange = Partial<Omit<StoredProfile, "id" | "createdAt">>;

/** Stores the profile, its gym and its first plan together. A second call changes nothing. */
export const completeOnboarding = (answers: Profile & { healthSync: boolean }): Promise<void> =>
  write(async (transaction) => {
    if (useProfile.getState().profile) return;
    const { equipment, gear, spare = [], unit } = answers;
    const gym = { id: randomUUID(), name: FIRST_GYM_NAME, equipment, gear, weights: noOwnEquipment(unit) };
    const profile = {
      ...answers,
      spare,
      id: randomUUID(),
      gymId: gym.id,
      bodyMassKg: null,
      createdAt: now(),
    };
    await storeGym(transaction, gym);
    await storeProfile(transaction, profile);
    await storeProgramme(transaction, startProgramme(planContext(profile)));
  });

/** Answers are refused when they are given, not when a later cycle fails on them. */
function checkChange(profile: Profile): void {
  const { builtFor, excluded } = currentProgramme().memory;
  const planned = planContext(profile).profile;
  if (!planAlike(planned, builtFor)) checkPlannable(planned, excluded);
}

/** A new `equipment` is also the usual gym's, and is that preset unless it comes with `gear`. */
export async function editProfileIn(transaction: Transaction, change: ProfileChange): Promise<void> {
  const profile = { ...currentProfile(), ...(change.equipment && { gear: undefined }), ...change };
  checkChange(profile);
  const gym = gymById(profile.gymId);
  if (gym && change.equipment)
    await storeGym(transaction, { ...gym, equipment: profile.equipment, gear: profile.gear });
  await storeProfile(transaction, profile);
  await storeProgramme(transaction, replan(currentProgramme(), planContext(profile)));
}

/** Changes the profile, and with it the sessions that are still to come. */
export const editProfile = (change: ProfileChange): Promise<void> =>
  write((transaction) => editProfileIn(transaction, change));

/** Sets the weekdays, and with them the profile's days per week. */
export const editTrainingDays = (weekdays: readonly Weekday[]): Promise<void> =>
  write(async (transaction) => {
    const programme = withTrainingDays(currentProgramme(), weekdays, planContext(currentProfile()));
    checkChange(programme.memory.builtFor);
    await storeProfile(transaction, {
      ...currentProfile(),
      daysPerWeek: programme.memory.builtFor.daysPerWeek,
    });
    await storeProgramme(transaction, programme);
  });
