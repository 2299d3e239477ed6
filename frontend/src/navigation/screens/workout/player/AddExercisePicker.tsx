import { ExercisePicker } from "@/components/picker/ExercisePicker";
import { attempt } from "@/stores/attempt";
import { addExercise } from "@/stores/workout";

export function AddExercisePicker({ onClose }: { onClose: () => void }) {
  return (
    <ExercisePicker
      canCreate
      title="Add an exercise"
      onPick={({ id }) => attempt(() => addExercise(id))}
      onClose={onClose}
    />
  );
}
