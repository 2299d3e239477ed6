import { useNavigation } from "@react-navigation/native";
import type { TodayView } from "@workout/engine/plan";
import { useState } from "react";
import { EndAwayDialog } from "@/components/plan/EndAwayDialog";
import { Button } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { startWorkout } from "@/stores/workout";

const TITLES = {
  due: "Start workout",
  in_progress: "Resume",
  missed: "Do it today",
  rest: "Train early",
} as const;

function ComeBackButton() {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button title="I am back" variant="secondary" onPress={() => setAsking(true)} />
      {isAsking && <EndAwayDialog onClose={() => setAsking(false)} />}
    </>
  );
}

/** Opens the next session in the player. There is never a second one in a day, and none while away. */
export function StartButton({ state }: Pick<TodayView, "state">) {
  const navigation = useNavigation();
  if (state === "done") return null;
  if (state === "away") return <ComeBackButton />;
  const start = async () => {
    if (await attempt(startWorkout)) navigation.navigate("Workout");
  };
  return (
    <Button title={TITLES[state]} variant={state === "rest" ? "secondary" : "primary"} onPress={start} />
  );
}
