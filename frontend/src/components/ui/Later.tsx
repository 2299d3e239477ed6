import { useIsFocused } from "@react-navigation/native";
import { startTransition, useDeferredValue, useEffect, useState, type ReactNode } from "react";

/** For what starts below the screen's edge: it is drawn, and redrawn, just after what a tap is waiting for. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

/** Longer than the screen in front takes to store a change and show it. */
const COVERED_DELAY_MS = 500;

/** While its screen is covered, it follows a change after the screen in front has. */
export function LaterIfCovered({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState(children);
  const isFocused = useIsFocused();
  if (isFocused && shown !== children) setShown(children);
  useEffect(() => {
    if (shown === children) return;
    const timer = setTimeout(() => startTransition(() => setShown(children)), COVERED_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shown, children]);
  return shown;
}

/** The first `count` of a list for the first frame, and all of it just after. Mark it `aria-busy` in between. */
export function useFirstThenAll<Item>(items: readonly Item[], count: number): readonly Item[] {
  return useDeferredValue(true, false) ? items : items.slice(0, count);
}
