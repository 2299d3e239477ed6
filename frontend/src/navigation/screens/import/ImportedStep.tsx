import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button, Row, RowGroup, Screen, Stack, Text } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { exerciseOf } from "@/stores/customExercises";
import { familiarLifts } from "@/stores/familiarLifts";
import type { PastImport } from "@/stores/imports";
import { onboardingDraft } from "@/stores/onboarding";
import { useProfile } from "@/stores/profile";
import { UndoDialog } from "./UndoDialog";
import { spanOf } from "./wording";

export function ImportedStep({ imported, onUndone }: { imported: PastImport; onUndone: () => void }) {
  const navigation = useNavigation();
  const hasPlan = useProfile(({ profile }) => profile !== null);
  const lifts = familiarLifts.useValue();
  const [isUndoing, setUndoing] = useState(false);

  async function toQuestions() {
    await onboardingDraft.edit((draft) => ({ ...draft, step: Math.max(1, draft.step) }));
    navigation.reset({ routes: [{ name: "Onboarding" }] });
  }

  return (
    <Screen
      footer={
        <>
          {hasPlan ? (
            <Button title="Done" onPress={() => navigation.goBack()} />
          ) : (
            <Button title="Build my plan" onPress={() => attempt(toQuestions)} />
          )}
          <Button title="Undo this import" variant="plain" compact onPress={() => setUndoing(true)} />
        </>
      }
      onBack={() => navigation.goBack()}
      backIcon="close"
    >
      <Stack>
        <Text variant="overline">{spanOf(imported)}</Text>
        <Text variant="hero">{`${counted(imported.workouts, "workout")} imported.`}</Text>
        <Text color="muted">Your weights, records and charts now follow from this history.</Text>
      </Stack>
      {lifts.length > 0 && (
        <RowGroup
          title="Your main lifts"
          footer={`Plans prefer these, where they suit your equipment and experience.${hasPlan ? " A cycle that you have begun keeps its exercises, unless you regenerate it." : ""}`}
        >
          {lifts.map((id) => (
            <Row key={id} title={exerciseOf(id).name} />
          ))}
        </RowGroup>
      )}
      {isUndoing && <UndoDialog imported={imported} onUndone={onUndone} onClose={() => setUndoing(false)} />}
    </Screen>
  );
}
