import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useWorkout } from "@/stores/workout";
import { Player } from "./player/Player";
import { Summary } from "./summary/Summary";
import { useOpenWorkout } from "./useOpenWorkout";

/** The player while a workout is open, and then its summary. */
export function WorkoutScreen() {
  const navigation = useNavigation();
  const workout = useOpenWorkout();
  const summary = useWorkout((state) => state.summary);
  const isDiscarded = useWorkout((state) => !state.open && !state.summary);

  useEffect(() => {
    if (isDiscarded) navigation.goBack();
  }, [isDiscarded, navigation]);

  return workout ? <Player workout={workout} /> : summary && <Summary summary={summary} />;
}
