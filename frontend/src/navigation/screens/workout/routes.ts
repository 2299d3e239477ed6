import { OwnEquipmentScreen } from "./equipment/OwnEquipmentScreen";
import { WorkoutScreen } from "./WorkoutScreen";

export const workoutRoutes = {
  Workout: { screen: WorkoutScreen, options: { presentation: "fullScreenModal" } },
  OwnEquipment: OwnEquipmentScreen,
} as const;
