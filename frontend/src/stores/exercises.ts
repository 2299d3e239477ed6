import { exerciseById } from "@workout/engine/catalog";
import type { LocalDate } from "@workout/engine/dates";
import { advise, type AdviceRequest, type RepRange } from "@workout/engine/progression";
import { noOwnEquipment, ownEquipmentSchema } from "@workout/engine/weights";
import { create } from "zustand";
import { write, type Transaction } from "@/db/database";
import { loadExerciseStates, saveExerciseStates, type ExerciseState } from "@/db/repositories/workout";
import { definePreference } from "./preferences";
import { currentProfile } from "./profile";

type States = Partial<Record<string, ExerciseState>>;

export type PlannedExercise = RepRange & { exerciseId: string };

/** By exercise. At most a row for each catalog entry, however long the history. */
export const useExercises = create<States>(() => ({}));

export const ownEquipment = definePreference("ownEquipment", ownEquipmentSchema, noOwnEquipment("kg"));

const byId = (states: ExerciseState[]): States =>
  Object.fromEntries(states.map((state) => [state.id, state]));

export async function hydrateExercises({ db, afterCommit }: Transaction): Promise<void> {
  const states = await loadExerciseStates(db);
  afterCommit(() => useExercises.setState(byId(states), true));
}

export const stateOf = (id: string): ExerciseState =>
  useExercises.getState()[id] ?? { id, track: { standing: null, bests: [] }, choices: {}, note: "" };

export async function storeExerciseStates(
  { db, afterCommit }: Transaction,
  states: ExerciseState[],
): Promise<void> {
  await saveExerciseStates(db, states);
  afterCommit(() => useExercises.setState(byId(states)));
}

export const editExercise = (
  id: string,
  change: Partial<Pick<ExerciseState, "choices" | "note">>,
): Promise<void> => write((transaction) => storeExerciseStates(transaction, [{ ...stateOf(id), ...change }]));

export function adviceRequest(
  { exerciseId, repLow, repHigh }: PlannedExercise,
  state: ExerciseState | undefined,
  setting: Pick<AdviceRequest, "date" | "unit" | "ownEquipment">,
): AdviceRequest {
  return {
    exercise: exerciseById(exerciseId),
    adviceState: state?.track.standing ?? null,
    choices: state?.choices,
    repLow,
    repHigh,
    ...setting,
  };
}

/** The suggestion as things stand, in kilograms, for the plan's own record of it. */
export function suggestedKg(item: PlannedExercise, date: LocalDate): number | null {
  const setting = { date, unit: currentProfile().unit, ownEquipment: ownEquipment.get() };
  return advise(adviceRequest(item, stateOf(item.exerciseId), setting)).weight?.weightKg ?? null;
}
