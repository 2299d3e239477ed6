import { useEffect, useState } from "react";
import { Button, ProgressBar, Screen, Section, Stack, Text, useIsCramped } from "@/components/ui";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import type { Answers } from "@/stores/onboarding";
import { AnswerControl, AnswerNote } from "./AnswerControl";
import { QUESTIONS, type Field } from "./questions";

interface Props {
  field: Field;
  /** An optional question that shares the screen, and so costs no tap. */
  beside?: Field;
  answers: Partial<Answers>;
  progress: number;
  onAnswer: (change: Partial<Answers>) => void;
  onNext: () => void;
  onBack: () => void;
}

export function QuestionStep({ field, beside, answers, progress, onAnswer, onNext, onBack }: Props) {
  const { title, hint, control } = QUESTIONS[field];
  const styles = useStyles();
  const { fadeMs } = useTheme().motion;
  const [isChosen, setChosen] = useState(false);
  const takesOneTap = control === "cards";

  // The tick shows for a moment.
  useEffect(() => {
    if (!isChosen) return;
    const advance = setTimeout(onNext, fadeMs);
    return () => clearTimeout(advance);
  }, [isChosen, onNext, fadeMs]);

  // It stays in view beside the button. Cards have none, so there it comes before them.
  const isCramped = useIsCramped();
  const note = <AnswerNote field={field} answers={answers} />;

  return (
    <Screen
      onBack={onBack}
      header={<ProgressBar label="Questions answered" value={progress} />}
      footer={
        !takesOneTap && (
          <>
            {!isCramped && note}
            <Button title="Continue" onPress={onNext} />
          </>
        )
      }
    >
      <Stack>
        <Text variant="title">{title}</Text>
        <Text color="muted">{hint}</Text>
      </Stack>
      <Stack gap="md" style={styles.answer}>
        {takesOneTap && note}
        <AnswerControl
          field={field}
          answers={answers}
          onChange={(change) => {
            onAnswer(change);
            setChosen(takesOneTap);
          }}
        />
        {beside && (
          <Section title={QUESTIONS[beside].title} footer={QUESTIONS[beside].hint}>
            <AnswerControl field={beside} answers={answers} onChange={onAnswer} />
          </Section>
        )}
        {!takesOneTap && isCramped && note}
      </Stack>
    </Screen>
  );
}

const useStyles = themedStyles(() => ({ answer: { flexGrow: 1, justifyContent: "center" } }));
