import { localDateOf } from "@workout/engine/dates";
import {
  matchesOf,
  newWorkoutsIn,
  readHistory,
  readingQuestions,
  type Answers,
  type ImportChoices,
} from "@workout/engine/transfer";
import { useDeferredValue, useMemo } from "react";
import { now } from "@/services/clock";
import { useCustomExercises } from "@/stores/customExercises";
import type { ChosenExport } from "@/stores/imports";

/** What an import would do, given the answers and choices so far. */
export function usePreview({ file, log }: ChosenExport, answers: Answers, choices: ImportChoices) {
  // A long file takes a moment to read again, so the tapped answer shows first.
  const answered = useDeferredValue(answers);
  const { unit = "kg", dayFirst = false } = answered;
  const history = useMemo(
    () => readHistory(file, { unit, dayFirst, latest: localDateOf(now()) }),
    [file, unit, dayFirst],
  );
  const customs = useCustomExercises();

  const preview = useMemo(() => {
    const all = matchesOf(
      history,
      choices,
      Object.values(customs).flatMap((own) => own?.custom ?? []),
    );
    const workouts = newWorkoutsIn(history, all, log);
    const entries = workouts.flatMap((workout) => workout.entries);
    const keys = new Set(entries.map(({ key }) => key));
    const exercises = history.exercises.filter(({ key }) => keys.has(key));
    return {
      history,
      workouts,
      sets: entries.reduce((total, { sets }) => total + sets.length, 0),
      matches: exercises.map(({ key }) => all.get(key)!),
      questions: readingQuestions({ ...history, exercises }, (key) => all.get(key)!.exerciseId).map(
        (question) => ({ ...question, readings: question.concerned.map(({ key }) => all.get(key)!.reading) }),
      ),
    };
  }, [history, choices, customs, log]);

  return { ...preview, isCurrent: answered === answers };
}
