import { create } from "zustand";
import type { Db, Transaction } from "@/db/database";
import { loadProfile, saveProfile, type StoredProfile } from "@/db/repositories/profile";

export type { StoredProfile };

/** Null until onboarding ends. */
export const useProfile = create<{ profile: StoredProfile | null }>(() => ({ profile: null }));

export async function hydrateProfile(db: Db): Promise<void> {
  useProfile.setState({ profile: await loadProfile(db) });
}

export function currentProfile(): StoredProfile {
  const { profile } = useProfile.getState();
  if (!profile) throw new Error("There is no profile yet.");
  return profile;
}

export async function storeProfile({ db, afterCommit }: Transaction, profile: StoredProfile): Promise<void> {
  await saveProfile(db, profile);
  afterCommit(() => useProfile.setState({ profile }));
}
