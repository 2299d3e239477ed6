import { WEEKS_PER_CYCLE } from "@workout/engine/plan";
import { useLoaded } from "@/hooks/useLoaded";
import { loadWorkouts, type PastWorkout } from "@/stores/progress";

/** A cycle never holds more than one workout for each of its days. */
const loadCycleOfWorkouts = () => loadWorkouts(WEEKS_PER_CYCLE * 7);

/** Enough of the history to cover any day that the plan shows. Empty until it is read. */
export const useRecentWorkouts = (): PastWorkout[] => useLoaded(loadCycleOfWorkouts).value ?? [];
