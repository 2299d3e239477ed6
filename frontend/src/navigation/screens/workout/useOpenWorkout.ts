import { progressOf, type ItemProgress, type OpenWorkout } from "@workout/engine/workout";
import { useMemo } from "react";
import { attempt } from "@/stores/attempt";
import { changeWorkout, useWorkout } from "@/stores/workout";

/** The open workout, with how far it has got. */
export interface WorkoutView {
  open: OpenWorkout;
  items: ItemProgress[];
  /** The one on screen; none for the cardio and the finish. */
  current: ItemProgress | undefined;
  setCount: number;
}

export function useOpenWorkout(): WorkoutView | null {
  const open = useWorkout((state) => state.open);
  return useMemo(() => {
    if (!open) return null;
    const items = progressOf(open);
    const current = items.find(({ item }) => item.id === open.itemId);
    return { open, items, current, setCount: items.reduce((total, next) => total + next.setCount, 0) };
  }, [open]);
}

/** Changes the open workout from a tap. Resolves to whether that was stored. */
export const send = (event: Parameters<typeof changeWorkout>[0]): Promise<boolean> =>
  attempt(() => changeWorkout(event));
