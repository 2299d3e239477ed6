import { WEEKS_PER_CYCLE } from "@workout/engine/plan";
import { useLoaded } from "@/hooks/useLoaded";
import { loadWorkouts, type PastWorkout } from "@/stores/progress";

/** A cycle's sessions, and as many workouts again outside the plan. */
const loadCycleOfWorkouts = () => loadWorkouts(2 * WEEKS_PER_CYCLE * 7);

/** Enough of the history to cover any day that the plan shows. Empty until it is read. */
export const useRecentWorkouts = (): PastWorkout[] => useLoaded(loadCycleOfWorkouts).value ?? [];
