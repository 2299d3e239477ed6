import { isCustomId, type Equipment, type Exercise } from "@workout/engine/catalog";
import { itemsOf, type PlanSession, type Programme } from "@workout/engine/plan";
import { obstacleTo } from "@workout/engine/swaps";
import { useCallback, type ComponentProps } from "react";
import { obstacleLabel } from "@/components/gyms/wording";
import { ExercisePicker } from "@/components/picker/ExercisePicker";

interface Props extends Pick<
  ComponentProps<typeof ExercisePicker>,
  "title" | "first" | "onPick" | "onClose"
> {
  programme: Programme;
  session: PlanSession;
  /** That day's gym, if it may not be the usual one. */
  gear?: readonly Equipment[];
  /** For the workout in hand, which takes any exercise. The plan takes only those that it could keep. */
  takesAny?: boolean;
}

/** Picks an exercise that a session does not have yet. */
export function PlanExercisePicker({ programme, session, gear, takesAny, ...picker }: Props) {
  const accepts = useCallback(
    (exercise: Exercise) =>
      !itemsOf(session).some(({ exerciseId }) => exerciseId === exercise.id) &&
      (takesAny || (!isCustomId(exercise.id) && !obstacleTo(exercise, programme, gear))),
    [session, takesAny, programme, gear],
  );
  return (
    <ExercisePicker
      {...picker}
      subtitle={
        takesAny
          ? "Any exercise will do for today."
          : "These fit the gym and your joints, and are not excluded or in the session."
      }
      canCreate={takesAny}
      accepts={accepts}
      detailOf={takesAny ? (exercise) => obstacleLabel(obstacleTo(exercise, programme, gear)) : undefined}
    />
  );
}
