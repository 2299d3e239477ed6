import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { CustomExerciseSheet } from "@/components/picker/CustomExerciseSheet";
import { ExerciseProgress } from "@/components/progression/ExerciseProgress";
import { Dialog, Row, RowGroup, Screen } from "@/components/ui";
import { EQUIPMENT_LABELS, LOAD_TYPE_LABELS, MUSCLE_LABELS } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { isInUse, removeCustomExercise } from "@/stores/customExerciseEdits";
import { useCustomExercises } from "@/stores/customExercises";
import { useRestFooter } from "./useRestFooter";

/** An exercise of the trainee's own: its advice and history, and what they said of it. */
export function CustomExerciseDetail({ exerciseId }: { exerciseId: string }) {
  const navigation = useNavigation();
  const custom = useCustomExercises((all) => all[exerciseId]?.custom);
  const [action, setAction] = useState<"edit" | "delete" | null>(null);
  const restFooter = useRestFooter();
  const dismiss = () => setAction(null);
  if (!custom) return null;

  async function remove() {
    dismiss();
    if (await attempt(() => removeCustomExercise(exerciseId))) navigation.goBack();
  }

  return (
    <Screen onBack={navigation.goBack} overline="Your own exercise" title={custom.name} footer={restFooter}>
      <ExerciseProgress exerciseId={exerciseId} />
      <RowGroup>
        <Row title="Lead muscle" value={custom.muscle ? MUSCLE_LABELS[custom.muscle] : "Not set"} />
        <Row title="Equipment" value={EQUIPMENT_LABELS[custom.equipment]} />
        <Row title="Kind of load" value={LOAD_TYPE_LABELS[custom.loadType]} />
        <Row icon="edit-2" title="Edit exercise" onPress={() => setAction("edit")} />
        {!isInUse(exerciseId) && (
          <Row destructive icon="trash-2" title="Delete exercise" onPress={() => setAction("delete")} />
        )}
      </RowGroup>
      {action === "edit" && <CustomExerciseSheet initial={custom} onClose={dismiss} />}
      <Dialog
        visible={action === "delete"}
        destructive
        title={`Delete ${custom.name}?`}
        message="No workout holds it."
        confirmTitle="Delete"
        onConfirm={remove}
        onCancel={dismiss}
      />
    </Screen>
  );
}
