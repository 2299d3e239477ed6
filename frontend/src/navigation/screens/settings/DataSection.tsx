import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Dialog, Row, RowGroup } from "@/components/ui";
import { useRestoreBackup } from "@/components/recovery/useRestoreBackup";
import { PLATFORM } from "@/constants/platform";
import { attempt } from "@/stores/attempt";
import { deleteAllData, saveBackup } from "@/stores/backup";
import { lastBackup } from "@/stores/backupReminder";
import { saveCsvExport } from "@/stores/csvExport";
import { useHasHistory } from "@/stores/log";
import { showToast } from "@/stores/toast";
import { fullDate } from "@/utils/dateLabels";

export function DataSection({ hasProfile }: { hasProfile: boolean }) {
  const navigation = useNavigation();
  const hasHistory = useHasHistory();
  const hasData = hasProfile || hasHistory;
  const { savedOn } = lastBackup.useValue();
  const restore = useRestoreBackup(hasData);
  const [isAskingToDelete, setAskingToDelete] = useState(false);
  const [running, setRunning] = useState<"save" | "export" | "delete" | null>(null);
  const disabled = running !== null || restore.isReading;

  async function run(name: NonNullable<typeof running>, work: () => Promise<void>) {
    setRunning(name);
    await attempt(work);
    setRunning(null);
  }

  return (
    <>
      <RowGroup title="Other apps">
        <Row
          icon="log-in"
          title="Import workouts"
          subtitle="From Strong, Hevy or FitNotes"
          disabled={disabled}
          onPress={() => navigation.navigate("Import")}
        />
        {hasHistory && (
          <Row
            icon="file-text"
            title={running === "export" ? "Preparing the export…" : "Export as CSV"}
            subtitle="Every set, for a spreadsheet or another app"
            disabled={disabled}
            onPress={() => run("export", saveCsvExport)}
          />
        )}
      </RowGroup>
      <RowGroup
        title="Your data"
        footer="Your plan and history are only on this phone. Keep a backup somewhere else in case you lose it."
      >
        {hasData && (
          <Row
            icon="upload"
            title={running === "save" ? "Preparing the backup…" : "Save a backup"}
            subtitle={savedOn ? `Last saved on ${fullDate(savedOn)}` : "None saved yet"}
            disabled={disabled}
            onPress={() => run("save", saveBackup)}
          />
        )}
        <Row
          icon="download"
          title={restore.isReading ? "Reading the file…" : "Restore from a backup"}
          disabled={disabled}
          onPress={restore.choose}
        />
        <Row
          icon="trash-2"
          title="Delete all data"
          destructive
          disabled={disabled}
          onPress={() => setAskingToDelete(true)}
        />
      </RowGroup>
      {restore.dialog}
      <Dialog
        visible={isAskingToDelete}
        busy={running === "delete"}
        destructive
        title="Delete all data?"
        message={`Your profile, plan and history are erased from this phone for good, and you are signed out. This does not cancel your subscription: do that in ${PLATFORM.store}.`}
        confirmTitle="Delete everything"
        onConfirm={() =>
          run("delete", () =>
            deleteAllData().then(() => showToast("All data is deleted. No subscription was cancelled.")),
          )
        }
        onCancel={() => running === null && setAskingToDelete(false)}
      />
    </>
  );
}
