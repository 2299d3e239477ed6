import type { Cycle } from "@workout/engine/plan";
import { Notice } from "@/components/plan/Notice";
import { Chip, ChipRow } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { saveBackup } from "@/stores/backup";
import { isBackupDue, lastBackup } from "@/stores/backupReminder";
import { fullDate } from "@/utils/dateLabels";

export function BackupNotice({ cycle }: { cycle: Cycle }) {
  const last = lastBackup.useValue();
  if (!isBackupDue(last, cycle)) return null;
  const age = last.savedOn
    ? `Your last backup is from ${fullDate(last.savedOn)}.`
    : "You have no backup yet.";
  return (
    <Notice
      icon="upload"
      title="Keep your history safe"
      message={`It is only on this phone, and would be lost with it. ${age}`}
    >
      <ChipRow>
        <Chip title="Save a backup" onPress={() => attempt(saveBackup)} />
        <Chip
          title="Not now"
          onPress={() => attempt(() => lastBackup.set({ ...last, declinedIn: cycle.index }))}
        />
      </ChipRow>
    </Notice>
  );
}
