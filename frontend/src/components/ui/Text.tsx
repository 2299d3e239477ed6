import { Text as NativeText, type TextProps } from "react-native";
import { MAX_FONT_SCALE, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface Props extends TextProps {
  variant?: TextVariant;
  /** Hints, overlines and captions are muted unless told otherwise; the rest are ink. */
  color?: ColorName;
  centered?: boolean;
}

const MUTED: TextVariant[] = ["hint", "overline", "caption"];
const HEADINGS: TextVariant[] = ["hero", "title", "heading"];

export function Text({ variant = "body", color, centered, style, ...rest }: Props) {
  const { type, colors } = useTheme();
  const tint = colors[color ?? (MUTED.includes(variant) ? "muted" : "ink")];
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? "heading" : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[type[variant], { color: tint }, centered && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
