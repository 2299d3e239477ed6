import { useRef, useState, type ReactNode } from "react";
import { View, type ScrollViewProps } from "react-native";
import { themedStyles } from "@/hooks/useTheme";

/** Whether a scroll view holds more than it shows. Spread `measuring` on it. */
export function useOverflow() {
  const heights = useRef({ frame: Infinity, content: 0 });
  const [overflows, setOverflows] = useState(false);
  function measure(part: "frame" | "content", height: number) {
    heights.current[part] = height;
    setOverflows(heights.current.content > heights.current.frame + 1);
  }
  const measuring: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => measure("frame", nativeEvent.layout.height),
    onContentSizeChange: (_, height) => measure("content", height),
  };
  return { overflows, measuring };
}

/** Pinned under scrolling content, with a hairline for that content to pass beneath. */
export function Footer({ isRuled, children }: { isRuled: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.footer, isRuled && styles.ruled]}>{children}</View>;
}

const useStyles = themedStyles(({ colors, space, border }) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: border.hairline,
    borderColor: colors.page,
  },
  ruled: { borderColor: colors.hairline },
}));
