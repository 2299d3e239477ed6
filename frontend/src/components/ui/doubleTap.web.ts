import type { GestureResponderEvent, ViewProps } from "react-native";
import { DOUBLE_TAP } from "@/constants/theme";

/** A browser's click cannot be taken from above as a touch can, so the control's place is covered for a moment. */
export function ignoreSecondTap(press?: GestureResponderEvent): void {
  const control: unknown = press?.currentTarget;
  // A key press comes from the document.
  if (!(control instanceof Element)) return;
  const { left, top, width, height } = control.getBoundingClientRect();
  const cover = document.createElement("div");
  // Over React Native for Web's modals, which are at 9999.
  cover.style.cssText = `position: fixed; z-index: 10000; left: ${left}px; top: ${top}px; width: ${width}px; height: ${height}px`;
  // The focus stays where the first tap put it.
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  setTimeout(() => cover.remove(), DOUBLE_TAP.withinMs);
}

export const takesSecondTaps: ViewProps = {};
