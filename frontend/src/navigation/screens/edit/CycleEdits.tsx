import { exerciseById, type Exercise } from "@workout/engine/catalog";
import { editsOf, undoEdit, type CycleEdit, type Programme } from "@workout/engine/plan";
import { formatRange } from "@workout/engine/progression";
import { Button, Row, RowGroup } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";

function describe(edit: CycleEdit, exercise: Exercise): string {
  if (edit.type === "removed") return "Removed";
  if (edit.type === "added") return `Added to day ${edit.dayNo}`;
  const { sets, range, restSec } = edit.change;
  return [sets && counted(sets, "set"), range && formatRange(exercise, range), restSec && `rest ${restSec} s`]
    .filter(Boolean)
    .join(" · ");
}

export const undo = (edit: CycleEdit) =>
  attempt(() => changePlan((plan, context) => undoEdit(plan, edit, context)));

/** Every edit to the cycle, each with its way back. */
export function CycleEdits({ programme }: { programme: Programme }) {
  const edits = editsOf(programme);
  if (edits.length === 0) return null;
  return (
    <RowGroup title="Your changes this cycle">
      {edits.map((edit) => {
        const swap = programme.memory.cycleSwaps.find(({ from }) => from === edit.exerciseId);
        const exercise = exerciseById(swap?.to ?? edit.exerciseId);
        const description = describe(edit, exercise);
        return (
          <Row
            key={`${edit.exerciseId} ${description}`}
            title={exercise.name}
            subtitle={description}
            trailing={
              <Button
                title="Undo"
                label={`Undo: ${exercise.name}, ${description}`}
                variant="plain"
                compact
                onPress={() => undo(edit)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
