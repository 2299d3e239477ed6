import { exerciseById } from "@workout/engine/catalog";
import type { Unit } from "@workout/engine/profile";
import type { WorkoutSet } from "@workout/engine/workout";
import { useState } from "react";
import { Button, Sheet, Text } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { correctSet, undoSet } from "@/stores/player";
import { draftOf, readDraft } from "./setEntry";
import { SetFields } from "./SetFields";

export function EditSetSheet({ set, unit, onClose }: { set: WorkoutSet; unit: Unit; onClose: () => void }) {
  const exercise = exerciseById(set.exerciseId);
  const [draft, setDraft] = useState(() => draftOf(set));
  const entry = readDraft(draft, exercise, unit);
  const isDone = set.status === "done";

  async function closeAfter(change: () => Promise<void>) {
    if (await attempt(change)) onClose();
  }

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
            onPress={() => closeAfter(() => correctSet({ ...set, ...entry.set }))}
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
      <Button
        title="Undo this set"
        variant="secondary"
        compact
        onPress={() => closeAfter(() => undoSet(set))}
      />
    </Sheet>
  );
}
