import type { Db } from "../database";
import { profiles } from "../schema/profile";
import { upsert } from "../upsert";

export type StoredProfile = typeof profiles.$inferSelect;

export const loadProfile = async (db: Db): Promise<StoredProfile | null> =>
  (await db.select().from(profiles).get()) ?? null;

export const saveProfile = (db: Db, profile: StoredProfile): Promise<void> => upsert(db, profiles, [profile]);
