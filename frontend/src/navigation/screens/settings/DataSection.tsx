import { format } from "date-fns/format";
import { useState } from "react";
import { Dialog, Row, RowGroup } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { chooseBackup, deleteAllData, restoreBackup, saveBackup, type ChosenBackup } from "@/stores/backup";
import { showToast } from "@/stores/toast";

type Question = "delete" | ChosenBackup | { refusal: string } | null;

function describe({ fileName, savedAt, workouts }: ChosenBackup, replaces: boolean): string {
  const contents = `“${fileName}” was saved on ${format(savedAt, "d MMMM yyyy")} and holds ${counted(workouts, "workout")}.`;
  return replaces ? `${contents} It replaces the plan and history on this phone.` : contents;
}

export function DataSection({ hasData }: { hasData: boolean }) {
  const [question, setQuestion] = useState<Question>(null);
  const [running, setRunning] = useState<"save" | "choose" | "replace" | null>(null);
  const dismiss = () => setQuestion(null);

  async function run(name: NonNullable<typeof running>, work: () => Promise<void>) {
    setRunning(name);
    await attempt(work);
    setRunning(null);
  }

  const replacing = (work: () => Promise<void>, done: string) => ({
    visible: true,
    busy: running === "replace",
    onCancel: () => running === null && dismiss(),
    onConfirm: () => run("replace", () => work().then(() => showToast(done))),
  });

  function dialog() {
    if (question === null) return null;
    if (question === "delete") {
      return (
        <Dialog
          destructive
          title="Delete all data?"
          message="Your profile, plan and history are erased from this phone for good, and you are signed out. This does not cancel your subscription: do that in your App Store or Google Play account."
          confirmTitle="Delete everything"
          {...replacing(deleteAllData, "All data is deleted. No subscription was cancelled.")}
        />
      );
    }
    if ("refusal" in question) {
      return (
        <Dialog
          visible
          title="That file cannot be restored"
          message={question.refusal}
          confirmTitle="OK"
          cancelTitle={null}
          onConfirm={dismiss}
          onCancel={dismiss}
        />
      );
    }
    return (
      <Dialog
        destructive={hasData}
        title="Restore this backup?"
        message={describe(question, hasData)}
        confirmTitle={hasData ? "Replace and restore" : "Restore"}
        {...replacing(() => restoreBackup(question), "Your backup is restored.")}
      />
    );
  }

  return (
    <>
      <RowGroup
        title="Your data"
        footer="Your plan and history are only on this phone. Keep a backup somewhere else in case you lose it."
      >
        {hasData && (
          <Row
            icon="upload"
            title={running === "save" ? "Preparing the backup…" : "Save a backup"}
            disabled={running !== null}
            onPress={() => run("save", saveBackup)}
          />
        )}
        <Row
          icon="download"
          title={running === "choose" ? "Reading the file…" : "Restore from a backup"}
          disabled={running !== null}
          onPress={() => run("choose", async () => setQuestion(await chooseBackup()))}
        />
        <Row
          icon="trash-2"
          title="Delete all data"
          destructive
          disabled={running !== null}
          onPress={() => setQuestion("delete")}
        />
      </RowGroup>
      {dialog()}
    </>
  );
}
