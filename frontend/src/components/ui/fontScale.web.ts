import type { TextStyle } from "react-native";

const USUAL_ROOT_PX = 16;

// React Native Web sizes text in pixels, which would ignore the browser's font size setting.
const browserScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_PX;

export const useFontScale = (): number => browserScale;

export function scaledFont<Font extends TextStyle>(font: Font, limit: number): Font {
  const scale = Math.min(browserScale, limit);
  const { fontSize, lineHeight } = font;
  return { ...font, fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
