import { doneSets } from "@workout/engine/progression";
import { useState } from "react";
import { Button, Dialog } from "@/components/ui";
import { counted } from "@/constants/labels";
import { haptics } from "@/services/haptics";
import { attempt } from "@/stores/attempt";
import { finishWorkout } from "@/stores/finishWorkout";
import { discardWorkout } from "@/stores/workout";
import type { Workout } from "../useOpenWorkout";

async function finish() {
  if (await attempt(finishWorkout)) haptics.success();
}

/** Finishes the workout, asking first if sets are left. With nothing done there is nothing to record. */
export function FinishButton({ workout, variant }: { workout: Workout; variant?: "secondary" }) {
  const [isAsking, setAsking] = useState(false);
  const { sets, setCount, open } = workout;
  const setsLeft = setCount - sets.length;
  const isEmpty = doneSets(sets).length === 0 && open.intervals.stoppedAt === null;
  const question = isEmpty
    ? {
        title: "Nothing is logged yet",
        message: "Leave now, and this session goes back into your plan.",
        confirmTitle: "Leave workout",
        onConfirm: () => attempt(discardWorkout),
      }
    : {
        title: `Finish with ${counted(setsLeft, "set")} left?`,
        message: "What you logged is saved. An exercise with sets left does not go up in weight.",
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
