import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Dialog, Row } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { changeLog, type WorkoutRecord } from "@/stores/log";
import { showToast } from "@/stores/toast";
import { healthNote } from "./healthNote";

export function DeleteWorkoutRow({ record }: { record: WorkoutRecord }) {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);

  async function remove() {
    setAsking(false);
    if (!(await attempt(() => changeLog({ remove: [record.id] })))) return;
    navigation.goBack();
    showToast("The workout is deleted.", {
      title: "Undo",
      onPress: () => void attempt(() => changeLog({ save: [record] })),
    });
  }

  const consequences = [
    "Your weights, records and charts will follow from the workouts that are left.",
    record.sessionId && "Its session stays done in your plan.",
    healthNote(record),
  ];
  return (
    <>
      <Row destructive icon="trash-2" title="Delete workout" onPress={() => setAsking(true)} />
      <Dialog
        visible={isAsking}
        destructive
        title="Delete this workout?"
        message={consequences.filter(Boolean).join(" ")}
        confirmTitle="Delete"
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
