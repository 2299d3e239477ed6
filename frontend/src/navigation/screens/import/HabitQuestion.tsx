import type { Unit } from "@workout/engine/profile";
import type { FileExercise, ImportChoices, Reading, ReadingQuestion } from "@workout/engine/transfer";
import { formatKg } from "@workout/engine/weights";
import { Question } from "./Question";
import { READING_WORDS } from "./wording";

const NAMES_SHOWN = 3;

interface Props extends ReadingQuestion {
  /** Of each exercise concerned, where it is settled. */
  readings: (Reading | undefined)[];
  unit: Unit;
  onChoose: (...choices: ImportChoices) => void;
}

/** How the trainee logged a kind of exercise in the other app. */
export function HabitQuestion({ reading, concerned, suspects, readings, unit, onChoose }: Props) {
  const { question, plain, other } = READING_WORDS[reading];
  const example = suspects[0] ?? concerned[0]!;
  const appliesTo: Record<"none" | "all" | "some", FileExercise[]> = {
    none: [],
    all: concerned,
    some: suspects,
  };
  const count = readings.filter((each) => each === reading).length;
  const answer = count === 0 ? "none" : count === concerned.length ? "all" : "some";

  const isMixed = suspects.length > 0 && suspects.length < concerned.length;
  const names =
    suspects
      .slice(0, NAMES_SHOWN)
      .map(({ name }) => name)
      .join(", ") + (suspects.length > NAMES_SHOWN ? " and others" : "");
  return (
    <Question<keyof typeof appliesTo>
      title={question}
      hint={`The file has ${example.name} at about ${formatKg(example.usualKg, unit)}. To answer for one exercise alone, tap it below.`}
      options={[
        { value: "none", title: plain },
        { value: "all", title: other },
        ...(isMixed ? [{ value: "some" as const, title: "Both, only in the heavy ones", hint: names }] : []),
      ]}
      answer={readings.every(Boolean) ? answer : undefined}
      onAnswer={(value) =>
        onChoose(
          ...concerned.map((found) => ({
            key: found.key,
            reading: appliesTo[value].includes(found) ? reading : ("as_written" as const),
          })),
        )
      }
    />
  );
}
