import type { ExerciseLookup } from "../log";
import { adviceStateAfter, type LiftedExercise } from "../progression";
import type { OpenWorkout } from "./openWorkout";

/** The log with the exercises that the open workout has lifted for the first time, which also say what a new lift should weigh. */
export function logSoFar(
  log: readonly LiftedExercise[],
  { date, sets }: Pick<OpenWorkout, "date" | "sets">,
  exerciseOf: ExerciseLookup,
): LiftedExercise[] {
  const newIds = new Set(sets.map(({ exerciseId }) => exerciseId));
  for (const { exercise } of log) newIds.delete(exercise.id);
  const today = [...newIds].flatMap((id) => {
    const exercise = exerciseOf(id);
    const own = sets.filter(({ exerciseId }) => exerciseId === id);
    const adviceState = adviceStateAfter(exercise, null, {
      date,
      bodyMassKg: null,
      prescription: null,
      sets: own,
    });
    return adviceState ? [{ exercise, adviceState }] : [];
  });
  return [...log, ...today];
}
