import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, type IconName } from "@/components/ui";
import { themes } from "@/constants/theme";
import { LibraryScreen } from "./screens/library/LibraryScreen";
import { PlanScreen } from "./screens/plan/PlanScreen";
import { ProgressScreen } from "./screens/progress/ProgressScreen";
import { SettingsScreen } from "./screens/settings/SettingsScreen";
import { TodayScreen } from "./screens/today/TodayScreen";
import { ResumePill } from "./screens/workout/ResumePill";
import { TabPage } from "./TabPage";
import { whenOpened } from "./whenOpened";

/** Builds a hidden tab after the first paint, in slices that give way to a tap, so that it opens at once. */
function BuiltAhead({ children }: { children: ReactNode }) {
  const isIdle = useDeferredValue(true, false);
  const isShown = useIsFocused();
  return <TabPage isShown={isShown}>{isShown || isIdle ? children : null}</TabPage>;
}

const withIcon = (name: IconName): BottomTabNavigationOptions => ({
  tabBarIcon: ({ focused }) => <Icon name={name} size="large" color={focused ? "ink" : "muted"} />,
});

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => (
    <View>
      <ResumePill />
      {/* With no home bar under them, the labels would touch the screen's edge. */}
      <BottomTabBar
        {...props}
        insets={{ ...props.insets, bottom: Math.max(props.insets.bottom, themes.light.space.sm) }}
      />
    </View>
  ),
  screenLayout: ({ children }) => <BuiltAhead>{children}</BuiltAhead>,
  screenOptions: ({ route }) => ({
    // Progress reads the history when it opens, so it has nothing to build before then.
    lazy: route.name === "Progress",
    headerShown: false,
    tabBarLabelPosition: "below-icon",
    tabBarAccessibilityLabel: route.name,
    tabBarItemStyle: { minHeight: themes.light.size.target },
    tabBarLabel: ({ focused, children }) => (
      <Text variant="caption" color={focused ? "ink" : "muted"} allowFontScaling={false}>
        {children}
      </Text>
    ),
  }),
  screens: {
    Today: { screen: TodayScreen, options: withIcon("sun") },
    Plan: { screen: whenOpened(() => PlanScreen), options: withIcon("calendar") },
    Library: { screen: whenOpened(() => LibraryScreen), options: withIcon("book-open") },
    Progress: { screen: whenOpened(() => ProgressScreen), options: withIcon("trending-up") },
    Settings: { screen: whenOpened(() => SettingsScreen), options: withIcon("settings") },
  },
});
