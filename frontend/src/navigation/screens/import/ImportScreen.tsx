import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ChosenExport, PastImport } from "@/stores/imports";
import { ChooseFileStep } from "./ChooseFileStep";
import { ImportedStep } from "./ImportedStep";
import { PreviewStep } from "./PreviewStep";

export function ImportScreen() {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<ChosenExport | null>(null);
  const [imported, setImported] = useState<PastImport | null>(null);

  if (imported) return <ImportedStep imported={imported} onUndone={() => setImported(null)} />;
  if (!chosen) return <ChooseFileStep onChosen={setChosen} onBack={() => navigation.goBack()} />;
  return (
    <PreviewStep
      chosen={chosen}
      onBack={() => setChosen(null)}
      onImported={(result) => {
        setChosen(null);
        setImported(result);
      }}
    />
  );
}
