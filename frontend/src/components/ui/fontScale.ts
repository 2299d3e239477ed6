import { useWindowDimensions, type TextStyle } from "react-native";

/** How far the trainee has enlarged text. */
export const useFontScale = (): number => useWindowDimensions().fontScale;

/** A phone enlarges text by itself, up to the `limit` that its props give. */
export const scaledFont: <Font extends TextStyle>(font: Font, limit: number) => Font = (font) => font;
