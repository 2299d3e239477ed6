import { useNavigation } from "@react-navigation/native";
import { comeBack, type TodayView } from "@workout/engine/plan";
import { Button } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";
import { startWorkout } from "@/stores/workout";

const TITLES = {
  due: "Start workout",
  in_progress: "Resume",
  missed: "Do it today",
  rest: "Train early",
} as const;

/** Opens the next session in the player. There is never a second one in a day, and none while away. */
export function StartButton({ state }: Pick<TodayView, "state">) {
  const navigation = useNavigation();
  if (state === "done") return null;
  if (state === "away")
    return (
      <Button title="I am back" variant="secondary" onPress={() => attempt(() => changePlan(comeBack))} />
    );
  const start = async () => {
    if (await attempt(startWorkout)) navigation.navigate("Workout");
  };
  return (
    <Button title={TITLES[state]} variant={state === "rest" ? "secondary" : "primary"} onPress={start} />
  );
}
