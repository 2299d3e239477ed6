import type { Exercise } from "@workout/engine/catalog";
import { allowExercise, excludeExercise } from "@workout/engine/plan";
import { useState } from "react";
import { Button, Dialog } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";
import { showToast } from "@/stores/toast";

interface Props {
  exercise: Exercise;
  /** Closes the sheet, whose place a toast with Undo takes. */
  onExcluded?: () => void;
}

export function ExcludeButton({ exercise: { id, name }, onExcluded }: Props) {
  const [isAsking, setAsking] = useState(false);

  async function exclude() {
    setAsking(false);
    const isSaved = await attempt(() => changePlan((plan, context) => excludeExercise(plan, id, context)));
    if (!isSaved || !onExcluded) return;
    onExcluded();
    showToast(`${name} is out of your plan.`, {
      title: "Undo",
      onPress: () => attempt(() => changePlan((plan, context) => allowExercise(plan, id, context))),
    });
  }

  return (
    <>
      <Button
        title="Never give me this exercise"
        icon="slash"
        variant="plain"
        compact
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        title={`Never plan ${name}?`}
        message="Another exercise takes its place, in this cycle and every later one. You can undo this under Excluded exercises, on the Plan tab."
        confirmTitle="Exclude it"
        onConfirm={exclude}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
