import type { LocalDate } from "@workout/engine/dates";
import { advise, type RepRange } from "@workout/engine/progression";
import { noOwnEquipment, ownEquipmentSchema } from "@workout/engine/weights";
import { useChoices } from "./choices";
import { exerciseOf } from "./customExercises";
import { stateOf } from "./log";
import { definePreference } from "./preferences";
import { currentProfile } from "./profile";

export type PlannedExercise = RepRange & { exerciseId: string };

export const ownEquipment = definePreference("ownEquipment", ownEquipmentSchema, noOwnEquipment("kg"));

/** The suggestion as things stand, in kilograms, for the plan's own record of it. */
export function suggestedKg(
  { exerciseId, repLow, repHigh }: PlannedExercise,
  date: LocalDate,
): number | null {
  const { weight } = advise({
    exercise: exerciseOf(exerciseId),
    adviceState: stateOf(exerciseId)?.adviceState ?? null,
    choices: useChoices.getState()[exerciseId],
    repLow,
    repHigh,
    date,
    unit: currentProfile().unit,
    ownEquipment: ownEquipment.get(),
  });
  return weight?.weightKg ?? null;
}
