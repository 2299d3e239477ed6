import { now } from "@/services/clock";
import { useWorkout } from "@/stores/workout";
import { LINGER_MS, RestBar } from "../workout/player/RestBar";

/** The open workout's rest timer, since the time between two sets is when a trainee looks an exercise up. */
export function useRestFooter() {
  const rest = useWorkout((state) => state.open?.rest);
  return rest && now() - rest.endsAt <= LINGER_MS ? <RestBar {...rest} /> : null;
}
