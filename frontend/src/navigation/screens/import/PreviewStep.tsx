import { usePreventRemove } from "@react-navigation/native";
import { usualUnitOf, withChoice, type Answers, type ImportChoices } from "@workout/engine/transfer";
import { useState } from "react";
import { Button, Card, Metric, MetricRow, ProgressBar, Screen, Stack, Text } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { importChoices, importHistory, type ChosenExport, type PastImport } from "@/stores/imports";
import { FileQuestions } from "./FileQuestions";
import { HabitQuestion } from "./HabitQuestion";
import { LeftOutRows } from "./LeftOutRows";
import { MatchList } from "./MatchList";
import { usePreview } from "./usePreview";
import { APP_NAMES, spanOf } from "./wording";

interface Props {
  chosen: ChosenExport;
  onBack: () => void;
  onImported: (imported: PastImport | null) => void;
}

export function PreviewStep({ chosen, onBack, onImported }: Props) {
  const { file, fileName } = chosen;
  const [answers, setAnswers] = useState<Answers>({});
  const [choices, setChoices] = useState(importChoices.get);
  /** How many workouts are written, while the import runs. */
  const [saved, setSaved] = useState<number | null>(null);
  const { history, workouts, sets, matches, questions, isCurrent } = usePreview(chosen, answers, choices);
  const choose = (...more: ImportChoices) => setChoices((earlier) => more.reduce(withChoice, earlier));
  usePreventRemove(true, () => saved === null && onBack());

  const unit = file.unit ?? answers.unit;
  const isDated = !file.ambiguousDate || answers.dayFirst !== undefined;
  const isEmpty = isDated && isCurrent && workouts.length === 0;
  const isAnswered =
    isDated && unit !== undefined && questions.every(({ readings }) => readings.every(Boolean));
  const known = history.workouts.length - workouts.length;

  const start = () =>
    attempt(async () => {
      setSaved(0);
      onImported(await importHistory(fileName, history, choices, setSaved).finally(() => setSaved(null)));
    });

  if (saved !== null) {
    return (
      <Screen title="Importing" overline={fileName}>
        <ProgressBar label="Workouts saved" value={saved / workouts.length} />
        <Text color="muted">
          {saved < workouts.length
            ? `${saved} of ${counted(workouts.length, "workout")} saved.`
            : "Working out your records and next weights…"}
        </Text>
      </Screen>
    );
  }

  const action = isEmpty ? (
    <Button title="Choose another file" onPress={onBack} />
  ) : (
    <Button
      title={isAnswered ? `Import ${counted(workouts.length, "workout")}` : "Answer above to import"}
      disabled={!isAnswered}
      busy={!isCurrent}
      onPress={start}
    />
  );
  return (
    <Screen
      title={isEmpty ? "Nothing to add" : "Check and import"}
      overline={`From ${APP_NAMES[history.app]}`}
      onBack={onBack}
      footer={action}
    >
      <Card>
        {workouts.length > 0 && (
          <MetricRow>
            <Metric noun="Workout" value={workouts.length} />
            <Metric noun="Set" value={sets} />
            <Metric noun="Exercise" value={matches.length} />
          </MetricRow>
        )}
        <Stack gap="xxs">
          {isDated && workouts.length > 0 && (
            <Text>{spanOf({ from: workouts[0]!.date, until: workouts.at(-1)!.date })}</Text>
          )}
          {known > 0 && <Text>{`Already in your log, and skipped: ${counted(known, "workout")}.`}</Text>}
          {isEmpty && known > 0 && (
            <Text color="muted">
              To change the unit or a match of an earlier import, undo it and import the file again.
            </Text>
          )}
          {history.workouts.length === 0 && <Text>No row of this file could be read as a set.</Text>}
          <Text variant="hint">{file.unit ? `${fileName} · written in ${file.unit}` : fileName}</Text>
        </Stack>
      </Card>
      <FileQuestions
        file={isEmpty ? { ...file, unit: "kg" } : file}
        exercises={history.exercises}
        answers={answers}
        onAnswer={(change) => setAnswers({ ...answers, ...change })}
      />
      {unit &&
        questions.map((question) => (
          <HabitQuestion
            key={question.reading}
            {...question}
            unit={usualUnitOf(workouts) ?? unit}
            onChoose={choose}
          />
        ))}
      <MatchList matches={matches} onChoose={choose} />
      <LeftOutRows file={file} rows={history.leftOut} />
    </Screen>
  );
}
