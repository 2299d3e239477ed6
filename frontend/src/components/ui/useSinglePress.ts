import { useRef, useState } from "react";
import type { GestureResponderEvent } from "react-native";
import { DOUBLE_TAP } from "@/constants/theme";
import { ignoreSecondTap } from "./doubleTap";

/** Acts once for a double tap, and not again until a promise that `onPress` returned has settled. */
export function useSinglePress(onPress?: () => unknown) {
  const isRunning = useRef(false);
  // Quick work does not make the control flicker or lose the focus.
  const [isSlow, setSlow] = useState(false);

  function press(event: GestureResponderEvent) {
    if (isRunning.current) return;
    ignoreSecondTap(event);
    const work = onPress?.();
    if (!(work instanceof Promise)) return;
    isRunning.current = true;
    const slowing = setTimeout(() => setSlow(true), DOUBLE_TAP.withinMs);
    void work.finally(() => {
      isRunning.current = false;
      clearTimeout(slowing);
      setSlow(false);
    });
  }

  return { press, isSlow };
}
