import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_MS = 300;

/** Covers its parent for a moment, so that the second half of a double tap does not press what has just appeared. */
export function TapShield() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const lowering = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(lowering);
  }, []);
  return isUp ? <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

const useClosings = create(() => 0);

/** For what goes at once when it is tapped, such as a dialog: the screen beneath is then shielded. */
export function useShieldOnClose(isOpen: boolean): void {
  useEffect(() => (isOpen ? () => useClosings.setState((count) => count + 1) : undefined), [isOpen]);
}

/** Mounted once, after the navigator. */
export function ScreenShield() {
  const closings = useClosings();
  return closings > 0 ? <TapShield key={closings} /> : null;
}
