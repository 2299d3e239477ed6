import { UNITS } from "@workout/engine/profile";
import type { Answers, ExportFile, FileExercise } from "@workout/engine/transfer";
import { UNIT_LABELS } from "@/constants/labels";
import { fullDate } from "@/utils/dateLabels";
import { Question } from "./Question";

interface Props {
  file: ExportFile;
  exercises: FileExercise[];
  answers: Answers;
  onAnswer: (change: Answers) => void;
}

/** What the file leaves unsaid. Nothing is preselected, since a wrong answer spoils every set. */
export function FileQuestions({ file, exercises, answers, onAnswer }: Props) {
  const { ambiguousDate, dates, unit } = file;
  const example = exercises.find(({ usualKg }) => usualKg > 0);
  return (
    <>
      {ambiguousDate && (
        <Question
          title="Day first, or month first?"
          hint={`Line ${ambiguousDate.line} has “${ambiguousDate.text}”, and no date in the file shows which it is.`}
          options={[true, false].map((value) => ({
            value,
            title: fullDate(dates.read(ambiguousDate.text, value)!.date),
          }))}
          answer={answers.dayFirst}
          onAnswer={(dayFirst) => onAnswer({ dayFirst })}
        />
      )}
      {unit === null && (
        <Question
          title="Kilograms or pounds?"
          hint={`The file does not say.${example ? ` It has ${example.name} at about ${example.usualValue}.` : ""}`}
          options={UNITS.map((value) => ({ value, title: UNIT_LABELS[value] }))}
          answer={answers.unit}
          onAnswer={(answer) => onAnswer({ unit: answer })}
        />
      )}
    </>
  );
}
