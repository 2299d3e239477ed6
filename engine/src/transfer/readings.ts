import { exerciseById, isExerciseId, type Exercise } from "../catalog";
import { exactValue, weightOf, type Weight } from "../weights";
import type { FileExercise, FileHistory, Reading } from "./types";

export type OtherReading = Exclude<Reading, "as_written">;

/** Few add this much to a pull-up in most of their sets, and no adult weighs less. */
const LIGHTEST_BODY_KG = 42;
/** A pair of dumbbells is lighter than the bar that its lifter presses, so one is under half of it. */
const ONE_HAND_SHARE = 0.42;
const HEAVY_DUMBBELL_KG = { small: 24, press: 40, other: 50 };

/** The other way in which people log an exercise's weight, if there is one. */
export function otherReadingOf(found: FileExercise, exerciseId: string | null): OtherReading | null {
  if (exerciseId === null || !isExerciseId(exerciseId) || found.heavyKg === 0) return null;
  const { perHand, loadType, equipment } = exerciseById(exerciseId);
  if (perHand && equipment[0] !== "cable") return "both_hands";
  return loadType === "bodyweight" && found.usualKg >= LIGHTEST_BODY_KG ? "with_body_mass" : null;
}

/** Something to ask once for a file: how its lifter logged a kind of exercise. */
export interface ReadingQuestion {
  reading: OtherReading;
  /** Every exercise that it could apply to, and those whose weights suggest that it does. */
  concerned: FileExercise[];
  suspects: FileExercise[];
}

function heaviestDumbbellKg({ pattern, movement }: Exercise, benchKg: number): number {
  if (pattern === "push") return Math.min(HEAVY_DUMBBELL_KG.press, benchKg * ONE_HAND_SHARE || Infinity);
  return pattern === "isolation" && movement !== "shrug" ? HEAVY_DUMBBELL_KG.small : HEAVY_DUMBBELL_KG.other;
}

/** Asks only where the weights, or the habits of the app's users, leave a doubt. */
export function readingQuestions(
  { app, exercises }: FileHistory,
  idOf: (key: string) => string | null,
): ReadingQuestion[] {
  if (app === "own") return [];
  const benchKg = exercises.find(({ key }) => idOf(key) === "barbell-bench-press")?.heavyKg ?? 0;
  const seemsBoth = ({ key, usualKg }: FileExercise) =>
    usualKg > heaviestDumbbellKg(exerciseById(idOf(key)!), benchKg);
  return (["both_hands", "with_body_mass"] as const).flatMap((reading) => {
    const concerned = exercises.filter((found) => otherReadingOf(found, idOf(found.key)) === reading);
    const suspects = reading === "both_hands" ? concerned.filter(seemsBoth) : concerned;
    // Many of Hevy's users add the two dumbbells up, however light they are.
    return (app === "hevy" ? concerned : suspects).length > 0 ? { reading, concerned, suspects } : [];
  });
}

const ADDED_STEP = { kg: 2.5, lb: 5 };
/** Body mass drifts by this much within a month. */
const DRIFT_KG = 4;

/** Gives a function that turns a weight as written into the one that the log holds. */
export function weightConverter({ workouts }: FileHistory, readingOf: (key: string) => Reading) {
  // The lightest such weight in a month is the body alone.
  const bodyKg = new Map<string, number>();
  for (const { date, entries } of workouts)
    for (const { sets } of entries.filter(({ key }) => readingOf(key) === "with_body_mass"))
      for (const { weightKg } of sets)
        if (weightKg >= LIGHTEST_BODY_KG)
          bodyKg.set(date.slice(0, 7), Math.min(weightKg, bodyKg.get(date.slice(0, 7)) ?? Infinity));

  return ({ weightKg, unit }: Weight, reading: Reading, date: string): Weight => {
    if (reading === "both_hands") return weightOf(Math.round(exactValue(weightKg, unit) * 50) / 100, unit);
    if (reading === "as_written" || weightKg < LIGHTEST_BODY_KG) return { weightKg, unit };
    const addedKg = weightKg - bodyKg.get(date.slice(0, 7))!;
    const steps = addedKg < DRIFT_KG ? 0 : Math.round(exactValue(addedKg, unit) / ADDED_STEP[unit]);
    return weightOf(steps * ADDED_STEP[unit], unit);
  };
}
