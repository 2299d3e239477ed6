import type { Unit } from "@workout/engine/profile";
import {
  isSuspiciousJump,
  type WorkoutEvent,
  type WorkoutSet,
  draftOf,
  readDraft,
} from "@workout/engine/workout";
import { useState } from "react";
import { JumpDialog } from "@/components/progression/JumpDialog";
import { SetKindChoice } from "@/components/progression/SetKindChoice";
import { Button, Sheet, Text } from "@/components/ui";
import { exerciseOf } from "@/stores/customExercises";
import { send } from "../useOpenWorkout";
import { SetFields } from "./SetFields";

export function EditSetSheet({ set, unit, onClose }: { set: WorkoutSet; unit: Unit; onClose: () => void }) {
  const exercise = exerciseOf(set.exerciseId);
  const [draft, setDraft] = useState(() => draftOf(set));
  const [kind, setKind] = useState(set.kind);
  const [isConfirming, setConfirming] = useState(false);
  const entry = readDraft(draft, exercise, unit);
  const isDone = set.status === "done";
  const place = { itemId: set.itemId, setNo: set.setNo };

  async function closeAfter(event: WorkoutEvent) {
    setConfirming(false);
    if (await send(event)) onClose();
  }

  const save = () => closeAfter({ type: "corrected", ...place, change: { ...entry.set, kind } });
  const isJump = entry.set !== null && isSuspiciousJump(entry.set, set);

  return (
    <Sheet
      visible
      title={`Set ${set.setNo}`}
      subtitle={exercise.name}
      onClose={onClose}
      footer={
        isDone && (
          <Button
            title="Save set"
            disabled={!entry.set}
            onPress={isJump ? () => setConfirming(true) : save}
          />
        )
      }
    >
      {isDone ? (
        <SetFields
          exercise={exercise}
          unit={unit}
          entry={entry}
          flagsEmpty
          onChange={(change) => setDraft({ ...draft, ...change })}
        />
      ) : (
        <Text color="muted">You skipped this set. Undo that to do it after all.</Text>
      )}
      {isDone && <SetKindChoice kind={kind} onChange={setKind} />}
      <Button
        title="Undo this set"
        variant="secondary"
        compact
        onPress={() => closeAfter({ type: "undone", ...place })}
      />
      {isConfirming && entry.set && (
        <JumpDialog
          exercise={exercise}
          unit={unit}
          weight={entry.set}
          last={set}
          confirmTitle="Yes, save it"
          onConfirm={save}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Sheet>
  );
}
