import Feather from "@expo/vector-icons/Feather";
import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import { themes, type ColorName, type Theme } from "@/constants/theme";
import { mapValues } from "@/utils/mapValues";
import { useTints } from "./Text";

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: keyof Theme["icon"];
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. The font is loaded at launch. */
export const Icon = memo(function Icon({ name, size = "regular", color = "ink" }: Props) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[sizes[size], useTints()[color]]}>
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
});

const sizes = StyleSheet.create(
  mapValues(
    themes.light.icon,
    (fontSize) => ({ fontSize, fontFamily: Feather.getFontFamily(), userSelect: "none" }) as const,
  ),
);
