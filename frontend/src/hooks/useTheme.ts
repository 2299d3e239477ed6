import { StyleSheet, useColorScheme } from "react-native";
import { themes, type Theme } from "@/constants/theme";

export const useTheme = (): Theme => themes[useColorScheme() === "dark" ? "dark" : "light"];

/** Makes a hook for a file's styles. Each scheme's sheet is built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheets: Partial<Record<Theme["scheme"], Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
