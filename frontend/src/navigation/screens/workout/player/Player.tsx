import { useKeepAwake } from "expo-keep-awake";
import type { Workout } from "../useOpenWorkout";
import { AllSetsDone } from "./AllSetsDone";
import { Intervals } from "./Intervals";
import { StationPage } from "./StationPage";

export function Player({ workout }: { workout: Workout }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { station, session } = workout;
  if (station) return <StationPage workout={workout} station={station} />;
  return session.cardio ? (
    <Intervals workout={workout} cardio={session.cardio} />
  ) : (
    <AllSetsDone workout={workout} />
  );
}
