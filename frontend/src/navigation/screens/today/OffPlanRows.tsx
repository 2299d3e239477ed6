import { useNavigation } from "@react-navigation/native";
import type { PlanSession } from "@workout/engine/plan";
import { Button, Row, RowGroup } from "@/components/ui";
import { useGate } from "@/hooks/useGate";
import { attempt } from "@/stores/attempt";
import { canTrainOffPlan, startWorkoutOffPlan, useWorkout } from "@/stores/workout";
import { longDate } from "@/utils/dateLabels";

/** Training that the plan did not see. `missed` is its session that is overdue and open to the trainee. */
export function OffPlanRows({ missed }: { missed: PlanSession | null }) {
  const navigation = useNavigation();
  const gate = useGate();
  if (useWorkout((state) => state.open !== null)) return null;

  async function start() {
    if (!canTrainOffPlan()) gate.openPaywall("plan");
    else if (await attempt(startWorkoutOffPlan)) navigation.navigate("Workout");
  }

  return (
    <RowGroup>
      {missed && (
        <Row
          icon="check"
          title="I did it, but did not log it"
          subtitle={`Add it to ${longDate(missed.date)}.`}
          onPress={() => navigation.navigate("EditWorkout", { sessionId: missed.id })}
        />
      )}
      <Row
        icon="plus"
        title="Start a workout of your own"
        subtitle="Your plan stays as it is."
        onPress={start}
      />
    </RowGroup>
  );
}

export function ResumeOffPlanButton() {
  const navigation = useNavigation();
  return <Button title="Resume your own workout" onPress={() => navigation.navigate("Workout")} />;
}
