import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ToastHost } from "@/components/ui";
import { whenOpened } from "../../whenOpened";
import { exerciseRoutes } from "../exercise/routes";
import { historyRoutes } from "../history/routes";
import { premiumRoutes } from "../premium/routes";
import { WorkoutScreen } from "./WorkoutScreen";

// What the player opens is pushed inside its modal. On the root stack, iOS would present each as another modal.
const WorkoutStack = createNativeStackNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <ToastHost />
    </>
  ),
  screenOptions: { headerShown: false },
  screens: { Player: whenOpened(() => WorkoutScreen), ...exerciseRoutes, ...historyRoutes, ...premiumRoutes },
});

export const workoutRoutes = {
  Workout: {
    screen: WorkoutStack,
    options: { presentation: "fullScreenModal", animation: "slide_from_bottom" },
  },
} as const;
