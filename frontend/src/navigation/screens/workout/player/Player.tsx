import { useKeepAwake } from "expo-keep-awake";
import type { WorkoutView } from "../useOpenWorkout";
import { AllSetsDone } from "./AllSetsDone";
import { Intervals } from "./Intervals";
import { SetPage } from "./SetPage";

export function Player({ workout }: { workout: WorkoutView }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { current, open } = workout;
  if (current) return <SetPage workout={workout} current={current} />;
  return open.cardio ? (
    <Intervals workout={workout} cardio={open.cardio} />
  ) : (
    <AllSetsDone workout={workout} />
  );
}
