import { Text as NativeText, type TextProps } from "react-native";
import { MAX_FONT_SCALE, MAX_TIGHT_SCALE, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { scaledFont } from "./fontScale";

interface Props extends TextProps {
  variant?: TextVariant;
  /** Hints, overlines and captions are muted unless told otherwise; the rest are ink. */
  color?: ColorName;
  centered?: boolean;
}

const MUTED: TextVariant[] = ["hint", "overline", "caption"];
const HEADINGS: TextVariant[] = ["hero", "title", "heading"];
const DISPLAY: TextVariant[] = ["hero", "title", "timer", "metric"];

export function Text({ variant = "body", color, centered, style, ...rest }: Props) {
  const { type, colors } = useTheme();
  const tint = colors[color ?? (MUTED.includes(variant) ? "muted" : "ink")];
  const usualLimit = DISPLAY.includes(variant) ? MAX_TIGHT_SCALE : MAX_FONT_SCALE;
  const limit = rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? usualLimit);
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? "heading" : undefined}
      maxFontSizeMultiplier={limit}
      style={[scaledFont(type[variant], limit), { color: tint }, centered && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
