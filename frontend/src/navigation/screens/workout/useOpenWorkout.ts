import { placedItemsOf, type PlanSession } from "@workout/engine/plan";
import { stationsOf, type Station, type WorkoutSet } from "@workout/engine/workout";
import { useMemo } from "react";
import { usePlan } from "@/stores/plan";
import { sessionOf, useWorkout, type OpenWorkout } from "@/stores/workout";

export interface Workout {
  open: OpenWorkout;
  session: PlanSession;
  sets: WorkoutSet[];
  stations: Station[];
  /** The one on screen; none for the cardio and the finish. */
  station: Station | undefined;
  setCount: number;
}

export function useOpenWorkout(): Workout | null {
  const open = useWorkout((state) => state.open);
  const sets = useWorkout((state) => state.sets);
  const session = usePlan(({ programme }) => sessionOf(programme, open));
  return useMemo(() => {
    if (!open || !session) return null;
    const stations = stationsOf(placedItemsOf(session), sets, open.extraSets);
    const station = stations.find(({ item }) => item.id === open.itemId);
    const setCount = stations.reduce((total, next) => total + next.setCount, 0);
    return { open, session, sets, stations, station, setCount };
  }, [open, session, sets]);
}
