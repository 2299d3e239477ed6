import * as v from "valibot";
import { customExerciseId, exerciseById, isExerciseId, type CustomExercise } from "../catalog";
import { newWorkout, type Workout } from "../log";
import { importKeyOf, startOf, withoutLogged } from "./alreadyLogged";
import { customExerciseFor } from "./customs";
import { customNameOf, keyOfName } from "./names";
import { otherReadingOf, weightConverter } from "./readings";
import { READINGS, type FileExercise, type FileHistory, type FileWorkout, type Reading } from "./types";

export const importChoicesSchema = v.array(
  v.object({
    /** Of a `FileExercise`. */
    key: v.string(),
    /** Null keeps it a custom exercise. */
    exerciseId: v.optional(v.nullable(v.string())),
    reading: v.optional(v.picklist(READINGS)),
  }),
);

/** What the trainee said about the names in their files. */
export type ImportChoices = v.InferOutput<typeof importChoicesSchema>;

export const withChoice = (choices: ImportChoices, choice: ImportChoices[number]): ImportChoices => [
  ...choices.filter(({ key }) => key !== choice.key),
  { ...choices.find(({ key }) => key === choice.key), ...choice },
];

export interface Match {
  found: FileExercise;
  /** A catalog exercise or an existing custom one. Null when a custom one will be made. */
  exerciseId: string | null;
  /** Undefined until the trainee says. */
  reading: Reading | undefined;
}

/** By key. The trainee's choice comes first, then a custom exercise of that name, then the catalog's match. */
export function matchesOf(
  { app, exercises }: FileHistory,
  choices: ImportChoices,
  customs: readonly CustomExercise[],
): Map<string, Match> {
  const chosen = new Map(choices.map((choice) => [choice.key, choice]));
  const namesakes = new Map(customs.map(({ id, name, timed }) => [`${keyOfName(name)} ${timed}`, id]));
  const exerciseOf = (id: string) =>
    isExerciseId(id) ? exerciseById(id) : customs.find((custom) => custom.id === id);

  function idFor(found: FileExercise): string | null {
    const choice = chosen.get(found.key)?.exerciseId;
    if (choice && exerciseOf(choice)?.timed === found.timed) return choice;
    const called = (name: string) => namesakes.get(`${keyOfName(name)} ${found.timed}`);
    const namesake =
      called(found.name) ?? (customs.length > 0 ? called(customNameOf(found.name)) : null) ?? null;
    if (choice === null) return namesake;
    // Our own export marks a custom exercise that shares a catalog name.
    return app === "own" ? (found.exerciseId ?? namesake) : (namesake ?? found.exerciseId);
  }

  return new Map(
    exercises.map((found) => {
      const exerciseId = idFor(found);
      const { reading } = chosen.get(found.key) ?? {};
      const applies =
        app !== "own" && (reading === "as_written" || reading === otherReadingOf(found, exerciseId));
      return [found.key, { found, exerciseId, reading: applies ? reading : undefined }];
    }),
  );
}

const SEC_A_SET = 150;
const LONGEST_GUESS_SEC = 2 * 3600;

const lengthOf = ({ lengthSec, entries }: FileWorkout) =>
  lengthSec ??
  Math.min(LONGEST_GUESS_SEC, SEC_A_SET * entries.reduce((sum, { sets }) => sum + sets.length, 0));

export const newWorkoutsIn = (
  history: FileHistory,
  matches: Map<string, Match>,
  log: readonly Workout[],
): FileWorkout[] => withoutLogged(history.workouts, log, (key) => matches.get(key)!.exerciseId);

/** What an import adds: the workouts that the log lacks, and the custom exercises that those need. */
export function additionsOf(
  history: FileHistory,
  matches: Map<string, Match>,
  log: readonly Workout[],
  importId: string,
  newId: () => string,
): { workouts: Workout[]; customs: CustomExercise[] } {
  const customs = new Map<string, CustomExercise>();
  function idOf({ found, exerciseId }: Match): string {
    if (exerciseId !== null) return exerciseId;
    if (!customs.has(found.key)) customs.set(found.key, customExerciseFor(found, customExerciseId(newId())));
    return customs.get(found.key)!.id;
  }
  const readingOf = (key: string) => matches.get(key)!.reading ?? "as_written";
  const convert = weightConverter(history, readingOf);

  const workouts = newWorkoutsIn(history, matches, log).map((found) => {
    const { date, name, note, entries } = found;
    const start = startOf(found);
    const exercises = entries.map(({ key, note, sets }) => ({
      exerciseId: idOf(matches.get(key)!),
      planItemId: null,
      prescription: null,
      note,
      sets: sets.map((set) => ({ ...set, ...convert(set, readingOf(key), date), loggedAt: null })),
    }));
    const end = start + lengthOf(found) * 1000;
    return newWorkout({
      id: newId(),
      date,
      start,
      end,
      title: name || null,
      note,
      importId,
      importKey: importKeyOf(found),
      exercises,
    });
  });
  return { workouts, customs: [...customs.values()] };
}
