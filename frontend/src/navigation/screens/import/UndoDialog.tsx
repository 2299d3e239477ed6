import { useState } from "react";
import { Dialog } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { undoImport, type PastImport } from "@/stores/imports";
import { showToast } from "@/stores/toast";

interface Props {
  imported: PastImport;
  onUndone?: () => void;
  onClose: () => void;
}

export function UndoDialog({ imported, onUndone, onClose }: Props) {
  const [isBusy, setBusy] = useState(false);

  async function undo() {
    setBusy(true);
    await attempt(async () => {
      await undoImport(imported.id);
      showToast("The import is undone.");
      onUndone?.();
    });
    onClose();
  }

  return (
    <Dialog
      visible
      destructive
      busy={isBusy}
      title="Undo this import?"
      message={`This removes ${counted(imported.workouts, "workout")} that came from “${imported.fileName}”, with any corrections that you made. Your other workouts stay.`}
      confirmTitle="Remove"
      onConfirm={undo}
      onCancel={() => !isBusy && onClose()}
    />
  );
}
