import { openExport, readHistory, type Answers } from "..";
import { exactValue } from "../../weights";
import { bytesOf } from "./files";

export function opened(file: string | Uint8Array) {
  const result = openExport(typeof file === "string" ? bytesOf(file) : file);
  if (!result.ok) throw new Error(result.error);
  return result.value;
}

export const historyOf = (file: string | Uint8Array, answers: Answers = { unit: "kg" }) =>
  readHistory(opened(file), answers);

/** Each exercise as "2027-01-04 barbell-back-squat W40kg×8 100kg×5". */
export function linesOf(file: string | Uint8Array, answers?: Answers): string[] {
  const { workouts, exercises } = historyOf(file, answers);
  const marks = { working: "", warm_up: "W", drop: "D" };
  return workouts.flatMap(({ date, entries }) =>
    entries.map(({ key, sets }) => {
      const { exerciseId, name, timed } = exercises.find((each) => each.key === key)!;
      const written = sets.map(
        (set) =>
          `${marks[set.kind]}${exactValue(set.weightKg, set.unit)}${set.unit}×${set.reps}${timed ? "s" : ""}`,
      );
      return [date, exerciseId ?? `“${name}”`, ...written].join(" ");
    }),
  );
}
