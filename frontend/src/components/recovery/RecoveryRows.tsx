import { useState } from "react";
import { Dialog, Row, RowGroup } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { saveReadableData, startAfresh } from "@/stores/backup";
import { prepareRepair } from "@/stores/recovery";
import { dropReplacement, putInPlace, type ReplacementData } from "@/stores/replacement";
import { showToast } from "@/stores/toast";
import { fullDate } from "@/utils/dateLabels";
import { useRestoreBackup } from "./useRestoreBackup";

const NOTHING_READABLE = "Nothing could be read. Restore a backup, or start afresh.";

function describe({ workouts, lastWorkout, hasPlan }: ReplacementData): string {
  const history = `${counted(workouts, "workout")}${lastWorkout ? `, the last on ${fullDate(lastWorkout)}` : ""}`;
  return hasPlan
    ? `You keep your plan and ${history}.`
    : `You keep ${history}. Your plan is lost, so you answer its questions again.`;
}

/** The ways out when the stored data is, or may be, at fault. */
export function RecoveryRows() {
  const restore = useRestoreBackup(true);
  const [question, setQuestion] = useState<ReplacementData | "afresh" | null>(null);

  async function findRepair() {
    const repair = await prepareRepair();
    if (repair) setQuestion(repair);
    else showToast(NOTHING_READABLE);
  }

  async function save() {
    if (!(await saveReadableData())) showToast(NOTHING_READABLE);
  }

  function dismiss() {
    if (question && question !== "afresh") dropReplacement(question);
    setQuestion(null);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="tool"
          title="Repair"
          subtitle="Keeps all that can be read."
          onPress={() => attempt(findRepair)}
        />
        <Row
          icon="upload"
          title="Save what can be read"
          subtitle="As a backup file."
          onPress={() => attempt(save)}
        />
        <Row icon="download" title="Restore from a backup" onPress={restore.choose} />
        <Row destructive icon="trash-2" title="Start afresh" onPress={() => setQuestion("afresh")} />
      </RowGroup>
      {restore.dialog}
      {question === "afresh" ? (
        <Dialog
          visible
          destructive
          title="Start afresh?"
          message="Your profile, plan and history are erased from this phone for good. No subscription is cancelled."
          confirmTitle="Delete everything"
          onConfirm={() => attempt(startAfresh)}
          onCancel={dismiss}
        />
      ) : (
        question && (
          <Dialog
            visible
            title="Repair your data?"
            message={describe(question)}
            confirmTitle="Repair now"
            onConfirm={() =>
              attempt(() => putInPlace(question).then(() => showToast("Your data is repaired.")))
            }
            onCancel={dismiss}
          />
        )
      )}
    </>
  );
}
