import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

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
