import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";

/** Whether any of the film can be seen. It heads its screen, so it can only leave by the top. */
export function useSight() {
  const edges = useRef({ filmBottom: Infinity, screenTop: 0 });
  const [isScrolledAway, setScrolledAway] = useState(false);

  function measure(edge: keyof typeof edges.current, y: number) {
    edges.current[edge] = y;
    setScrolledAway(edges.current.screenTop >= edges.current.filmBottom);
  }

  return {
    isInSight: useIsFocused() && !isScrolledAway,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      measure("filmBottom", layout.y + layout.height),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      measure("screenTop", nativeEvent.contentOffset.y),
  };
}
