import { sittingsOf } from "@workout/engine/workout";
import { useState } from "react";
import { Button, Dialog } from "@/components/ui";
import { counted } from "@/constants/labels";
import { now } from "@/services/clock";
import { haptics } from "@/services/haptics";
import { attempt } from "@/stores/attempt";
import { finishWorkout } from "@/stores/finishWorkout";
import { discardWorkout } from "@/stores/workout";
import type { WorkoutView } from "../useOpenWorkout";

async function finish() {
  if (await attempt(finishWorkout)) haptics.success();
}

/** Finishes the workout, asking first if sets are left. With nothing done there is nothing to record. */
export function FinishButton({ workout, variant }: { workout: WorkoutView; variant?: "secondary" }) {
  const [isAsking, setAsking] = useState(false);
  const { setCount, open } = workout;
  const setsLeft = setCount - open.sets.length;
  const isEmpty = sittingsOf(open, now()).length === 0;
  const question = isEmpty
    ? {
        title: "Nothing is logged yet",
        message:
          open.sessionId === null
            ? "Leave now, and nothing is recorded."
            : "Leave now, and this session goes back into your plan.",
        confirmTitle: "Leave workout",
        onConfirm: () => attempt(discardWorkout),
      }
    : {
        title: `Finish with ${counted(setsLeft, "set")} left?`,
        message:
          open.sessionId === null
            ? "What you logged is saved."
            : "What you logged is saved. An exercise of the plan with sets left does not go up in weight.",
        confirmTitle: "Finish now",
        onConfirm: finish,
      };
  return (
    <>
      <Button
        title="Finish workout"
        variant={variant}
        onPress={isEmpty || setsLeft > 0 ? () => setAsking(true) : finish}
      />
      <Dialog
        visible={isAsking}
        cancelTitle="Keep training"
        onCancel={() => setAsking(false)}
        {...question}
      />
    </>
  );
}
