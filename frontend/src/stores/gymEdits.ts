import { localDateOf } from "@workout/engine/dates";
import { visitTo, type Gym, type GymEquipment, type VisitLength } from "@workout/engine/gyms";
import { PlanError } from "@workout/engine/plan";
import { noOwnEquipment, type OwnEquipment } from "@workout/engine/weights";
import { randomUUID } from "expo-crypto";
import { write, type Transaction } from "@/db/database";
import { deleteGym } from "@/db/repositories/gyms";
import { now } from "@/services/clock";
import { gymById, hydrateGyms, lastVisit, storeGym, venueOn } from "./gyms";
import { currentProfile } from "./profile";
import { editProfileIn } from "./profileEdits";

function existing(id: string): Gym {
  const gym = gymById(id);
  if (!gym) throw new PlanError("That gym has been deleted.");
  return gym;
}

function startVisit(transaction: Transaction, gymId: string, length: VisitLength): Promise<void> {
  const today = localDateOf(now());
  return lastVisit.setIn(transaction, { visit: visitTo(gymId, length, today, venueOn(today).visit) });
}

/** With `visit`, the trainee also trains there from today. */
export const addGym = (gym: Pick<Gym, "name"> & GymEquipment, visit?: VisitLength): Promise<void> =>
  write(async (transaction) => {
    const id = randomUUID();
    await storeGym(transaction, { ...gym, id, weights: noOwnEquipment(currentProfile().unit) });
    if (visit) await startVisit(transaction, id, visit);
  });

export const renameGym = (id: string, name: string): Promise<void> =>
  write((transaction) => storeGym(transaction, { ...existing(id), name }));

/** The usual gym's equipment is the profile's, so the plan follows it. */
export const equipGym = (id: string, { equipment, gear }: GymEquipment): Promise<void> =>
  write((transaction) =>
    id === currentProfile().gymId
      ? editProfileIn(transaction, { equipment, gear })
      : storeGym(transaction, { ...existing(id), equipment, gear }),
  );

/** Each edit sees the one before, so that quick taps build on each other. */
export const editWeights = (id: string, change: (weights: OwnEquipment) => OwnEquipment): Promise<void> =>
  write((transaction) => storeGym(transaction, { ...existing(id), weights: change(existing(id).weights) }));

/** It ends a visit there, which would otherwise come back with the next change of gym. */
export const makeUsualGym = (id: string): Promise<void> =>
  write(async (transaction) => {
    const { equipment, gear } = existing(id);
    await editProfileIn(transaction, { gymId: id, equipment, gear });
    if (lastVisit.get().visit?.gymId === id) await lastVisit.setIn(transaction, { visit: null });
  });

/** Its workouts stay in the log. */
export const removeGym = (id: string): Promise<void> =>
  write(async (transaction) => {
    if (id === currentProfile().gymId) throw new PlanError("Make another gym your usual one first.");
    await deleteGym(transaction.db, id);
    await hydrateGyms(transaction);
  });

export const visitGym = (id: string, length: VisitLength): Promise<void> =>
  write((transaction) => startVisit(transaction, existing(id).id, length));

export const endVisit = (): Promise<void> => lastVisit.set({ visit: null });
