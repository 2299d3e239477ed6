import { createContext, useContext, useSyncExternalStore, type ReactNode } from "react";
import { Appearance, StyleSheet } from "react-native";
import { themes, type Theme } from "@/constants/theme";

const systemTheme = (): Theme => themes[Appearance.getColorScheme() === "dark" ? "dark" : "light"];

function followSystem(onChange: () => void) {
  const listener = Appearance.addChangeListener(onChange);
  return () => listener.remove();
}

const CurrentTheme = createContext<Theme>(themes.light);

/** One listener for the app. In a browser `useColorScheme` misses a change that comes during a render. */
export function SystemTheme({ children }: { children: ReactNode }) {
  return <CurrentTheme value={useSyncExternalStore(followSystem, systemTheme)}>{children}</CurrentTheme>;
}

export const useTheme = (): Theme => useContext(CurrentTheme);

/** Makes a hook for a file's styles. Each scheme's sheet is built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheets: Partial<Record<Theme["scheme"], Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
