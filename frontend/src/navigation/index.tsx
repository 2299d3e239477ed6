import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTheme } from "@/hooks/useTheme";
import { useProfile } from "@/stores/profile";
import { OnboardingScreen } from "./onboarding/OnboardingScreen";
import { editRoutes } from "./screens/edit/routes";
import { exerciseRoutes } from "./screens/exercise/routes";
import { gymRoutes } from "./screens/gyms/routes";
import { historyRoutes } from "./screens/history/routes";
import { importRoutes } from "./screens/import/routes";
import { planRoutes } from "./screens/plan/routes";
import { premiumRoutes } from "./screens/premium/routes";
import { workoutRoutes } from "./screens/workout/routes";
import { Tabs } from "./Tabs";
import { whenOpened } from "./whenOpened";

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    Onboarding: { screen: whenOpened(() => OnboardingScreen), options: { gestureEnabled: false } },
    ...editRoutes,
    ...exerciseRoutes,
    ...gymRoutes,
    ...historyRoutes,
    ...importRoutes,
    ...planRoutes,
    ...premiumRoutes,
    ...workoutRoutes,
  },
});

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges our routes into the library's type
  interface RootNavigator extends RootStackType {}
}
type RootStackType = typeof RootStack;

const Container = createStaticNavigation(RootStack);

export function Navigation() {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: {
        ...DefaultTheme.colors,
        primary: colors.ink,
        text: colors.ink,
        background: colors.page,
        card: colors.page,
        border: colors.hairline,
      },
    }),
    [scheme, colors],
  );
  const first = useProfile.getState().profile ? "Tabs" : "Onboarding";
  return (
    <Container
      theme={theme}
      initialState={{ routes: [{ name: first }] }}
      documentTitle={{ enabled: false }}
      linking={{ enabled: false, prefixes: [] }}
    />
  );
}
