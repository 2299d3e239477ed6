import { useState } from "react";
import { Button, Dialog, Row, RowGroup, Screen, Text } from "@/components/ui";
import { counted } from "@/constants/labels";
import { useLoaded } from "@/hooks/useLoaded";
import { attempt } from "@/stores/attempt";
import { chooseExport, loadPastImports, type ChosenExport, type PastImport } from "@/stores/imports";
import { UndoDialog } from "./UndoDialog";
import { spanOf } from "./wording";

const WHERE_TO_EXPORT = {
  Strong: "Settings, then Export Workouts or Export Data",
  Hevy: "Settings, Export & Import Data, then Export Workouts",
  FitNotes: "Settings, then Spreadsheet Export",
};

interface Props {
  onChosen: (chosen: ChosenExport) => void;
  onBack: () => void;
}

export function ChooseFileStep({ onChosen, onBack }: Props) {
  const { value: past = [] } = useLoaded(loadPastImports);
  const [isReading, setReading] = useState(false);
  const [refused, setRefused] = useState<{ fileName: string; refusal: string } | null>(null);
  const [undoing, setUndoing] = useState<PastImport | null>(null);

  async function choose() {
    setReading(true);
    await attempt(async () => {
      const chosen = await chooseExport();
      if (chosen && "file" in chosen) onChosen(chosen);
      else setRefused(chosen);
    });
    setReading(false);
  }

  return (
    <Screen
      title="Import workouts"
      onBack={onBack}
      footer={
        <Button
          title={isReading ? "Reading the file…" : "Choose a file"}
          icon="file-text"
          busy={isReading}
          onPress={choose}
        />
      }
    >
      <Text color="muted">
        Bring your history from another app, and start from the lifts and weights that you already do. You see
        what is in the file before anything is added. It stays on this phone.
      </Text>
      <RowGroup title="First, export a CSV file" footer="A CSV export from this app works too.">
        {Object.entries(WHERE_TO_EXPORT).map(([app, where]) => (
          <Row key={app} title={app} subtitle={where} />
        ))}
      </RowGroup>
      {past.length > 0 && (
        <RowGroup title="Imported before">
          {past.map((each) => (
            <Row
              key={each.id}
              title={each.fileName}
              subtitle={`${counted(each.workouts, "workout")} · ${spanOf(each)}`}
              value="Undo"
              trailing={null}
              onPress={() => setUndoing(each)}
            />
          ))}
        </RowGroup>
      )}
      {undoing && <UndoDialog imported={undoing} onClose={() => setUndoing(null)} />}
      <Dialog
        visible={refused !== null}
        title="That file cannot be imported"
        message={`“${refused?.fileName}”\n\n${refused?.refusal} Nothing was changed.`}
        confirmTitle="OK"
        cancelTitle={null}
        onConfirm={() => setRefused(null)}
        onCancel={() => setRefused(null)}
      />
    </Screen>
  );
}
