import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

/** A browser may refuse the lock, and the film plays without it. */
const ignore = () => undefined;

export function useAwakeWhile(isNeeded: boolean): void {
  useEffect(() => {
    if (!isNeeded) return;
    // The screen stays on while any tag is held, so letting go of this one leaves a workout's alone.
    const tag = randomUUID();
    // In a browser, a lock that is let go before it was granted would be kept for good.
    const granted = activateKeepAwakeAsync(tag).catch(ignore);
    return () => void granted.then(() => deactivateKeepAwake(tag)).catch(ignore);
  }, [isNeeded]);
}
