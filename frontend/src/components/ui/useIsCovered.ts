import { useEffect, useId } from "react";
import { create } from "zustand";

/** In the order of mounting, which is the order in which they lie on the screen. */
const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller as a layer, and says whether a later one lies over it. */
export function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => ids.includes(id) && ids.at(-1) !== id);
}
