import { useState } from "react";
import { Dialog } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { chooseBackup, restoreBackup, type ChosenBackup } from "@/stores/backup";
import { dropReplacement } from "@/stores/replacement";
import { showToast } from "@/stores/toast";
import { useWorkout } from "@/stores/workout";
import { fullDate } from "@/utils/dateLabels";

function describe({ fileName, savedOn, workouts, hasPlan }: ChosenBackup, replaces: boolean): string {
  const contents = `“${fileName}” was saved on ${fullDate(savedOn)} and holds ${counted(workouts, "workout")}${hasPlan ? "" : ", but no plan"}.`;
  const underWay = useWorkout.getState().open ? ", and the workout that is under way" : "";
  return replaces ? `${contents} It replaces the plan and history on this phone${underWay}.` : contents;
}

/** `choose` has the trainee pick a backup. Render `dialog`, which asks before restoring it. */
export function useRestoreBackup(hasData: boolean) {
  const [chosen, setChosen] = useState<ChosenBackup | { refusal: string } | null>(null);
  const [isBusy, setBusy] = useState(false);

  function dismiss() {
    if (isBusy) return;
    if (chosen && "staged" in chosen) dropReplacement(chosen);
    setChosen(null);
  }

  async function run(work: () => Promise<void>) {
    setBusy(true);
    await attempt(work);
    setBusy(false);
  }

  const dialog =
    chosen &&
    ("refusal" in chosen ? (
      <Dialog
        visible
        title="That file cannot be restored"
        message={chosen.refusal}
        confirmTitle="OK"
        cancelTitle={null}
        onConfirm={dismiss}
        onCancel={dismiss}
      />
    ) : (
      <Dialog
        visible
        busy={isBusy}
        destructive={hasData}
        title="Restore this backup?"
        message={describe(chosen, hasData)}
        confirmTitle={hasData ? "Replace and restore" : "Restore"}
        onConfirm={() => run(() => restoreBackup(chosen).then(() => showToast("Your backup is restored.")))}
        onCancel={dismiss}
      />
    ));
  return {
    choose: () => run(async () => setChosen(await chooseBackup())),
    isReading: isBusy && !chosen,
    dialog,
  };
}
