import type { GestureResponderEvent, NativeTouchEvent, ViewProps } from "react-native";
import { DOUBLE_TAP } from "@/constants/theme";

let firstTap: NativeTouchEvent | undefined;

/** Makes the second half of a double tap do nothing, whatever is under the finger by then. */
export function ignoreSecondTap(press?: GestureResponderEvent): void {
  firstTap = press?.nativeEvent;
}

/** For the app's root view, which is offered every touch before the controls are, in modals too. */
export const takesSecondTaps: ViewProps = {
  // By the touches' own times, since a timer would run late behind the first tap's work.
  onStartShouldSetResponderCapture: ({ nativeEvent: { timestamp, pageX, pageY } }) =>
    firstTap !== undefined &&
    timestamp - firstTap.timestamp < DOUBLE_TAP.withinMs &&
    Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) < DOUBLE_TAP.withinPoints,
};
