import { Appearance, StyleSheet } from "react-native";
import { create } from "zustand";
import { themes, type Theme } from "@/constants/theme";

const systemTheme = (): Theme => themes[Appearance.getColorScheme() === "dark" ? "dark" : "light"];

// One listener for the app. In a browser `useColorScheme` adds one for each text, and misses a change that comes during a render.
const useSystemTheme = create(systemTheme);
Appearance.addChangeListener(() => useSystemTheme.setState(systemTheme(), true));

export const useTheme = (): Theme => useSystemTheme();

/** Makes a hook for a file's styles. Each scheme's sheet is built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheets: Partial<Record<Theme["scheme"], Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
