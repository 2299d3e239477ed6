import { formatRange } from "@workout/engine/progression";
import { useState } from "react";
import { Card, Row, Section, Stack } from "@/components/ui";
import { useNextAdvice } from "@/hooks/useAdvice";
import { useNotes } from "@/stores/notes";
import { AdviceNote } from "./AdviceNote";
import { ExerciseHistory } from "./ExerciseHistory";
import { NextWeight } from "./NextWeight";
import { NoteSheet } from "./NoteSheet";
import { StallNotice } from "./StallNotice";

/** The trainee's side of an exercise: the next suggestion, the history and their note. */
export function ExerciseProgress({ exerciseId }: { exerciseId: string }) {
  const advised = useNextAdvice(exerciseId);
  const { exercise, adviceState, unit } = advised.request;
  const note = useNotes((notes) => notes[exerciseId]);
  const [isNoting, setNoting] = useState(false);
  return (
    <Stack gap="xl">
      {adviceState && (
        <>
          <Section title={`Next time · ${formatRange(exercise, advised.request)}`}>
            <Card>
              <NextWeight {...advised} />
              <AdviceNote {...advised} />
              <StallNotice {...advised} />
            </Card>
          </Section>
          <ExerciseHistory key={exerciseId} exercise={exercise} unit={unit} />
        </>
      )}
      <Card variant="flush">
        <Row
          icon="edit-3"
          title={note ? "Your note" : "Add a note"}
          subtitle={note || "Seat height, grip, anything to remember"}
          onPress={() => setNoting(true)}
        />
      </Card>
      {isNoting && <NoteSheet exercise={exercise} onClose={() => setNoting(false)} />}
    </Stack>
  );
}
