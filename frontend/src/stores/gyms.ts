import { isWithin, type LocalDate } from "@workout/engine/dates";
import { sessionAt, visitSchema, type Gym, type Visit } from "@workout/engine/gyms";
import type { PlanSession, Programme } from "@workout/engine/plan";
import * as v from "valibot";
import { create } from "zustand";
import type { Transaction } from "@/db/database";
import { loadGyms, saveGym } from "@/db/repositories/gyms";
import { definePreference } from "./preferences";
import { useProfile } from "./profile";

/** Empty until onboarding ends. */
export const useGyms = create<{ gyms: Gym[] }>(() => ({ gyms: [] }));

export const lastVisit = definePreference("gymVisit", v.object({ visit: v.nullable(visitSchema) }), {
  visit: null,
});

export async function hydrateGyms({ db, afterCommit }: Transaction): Promise<void> {
  const gyms = await loadGyms(db);
  afterCommit(() => useGyms.setState({ gyms }));
}

export async function storeGym(transaction: Transaction, gym: Gym): Promise<void> {
  await saveGym(transaction.db, gym);
  await hydrateGyms(transaction);
}

export const gymById = (id: string | null | undefined): Gym | undefined =>
  useGyms.getState().gyms.find((gym) => gym.id === id);

export const useGym = (id: string): Gym | undefined => useGyms(() => gymById(id));

/** Where the trainee trains on some day. */
export interface Venue {
  /** Missing only for someone who is looking around. */
  gym: Gym | undefined;
  isUsual: boolean;
  /** The visit that takes them there. */
  visit: Visit | null;
}

/** A workout stays in the gym where it began, so give its `gymId`. */
export function venueOn(date: LocalDate, gymId?: string | null): Venue {
  const usual = gymById(useProfile.getState().profile?.gymId);
  const { visit } = lastVisit.get();
  const visited = isWithin(visit, date) ? gymById(visit?.gymId) : undefined;
  const gym = (gymId === undefined ? visited : gymById(gymId)) ?? usual;
  return { gym, isUsual: gym === usual, visit: gym !== usual && gym === visited ? visit : null };
}

export const sessionIn = (
  { gym, isUsual, visit }: Venue,
  session: PlanSession,
  programme: Programme,
): PlanSession => (gym && !isUsual ? sessionAt(session, gym, visit?.picks ?? {}, programme) : session);
