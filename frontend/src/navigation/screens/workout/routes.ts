import { RISES } from "@/navigation/transitions";
import { OwnEquipmentScreen } from "./equipment/OwnEquipmentScreen";
import { WorkoutScreen } from "./WorkoutScreen";

export const workoutRoutes = {
  Workout: { screen: WorkoutScreen, options: RISES },
  OwnEquipment: OwnEquipmentScreen,
} as const;
