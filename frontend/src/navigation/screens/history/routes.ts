import { whenOpened } from "../../whenOpened";
import { EditWorkoutScreen } from "./EditWorkoutScreen";
import { PastWorkoutScreen } from "./PastWorkoutScreen";

export const historyRoutes = {
  PastWorkout: whenOpened(() => PastWorkoutScreen),
  EditWorkout: whenOpened(() => EditWorkoutScreen),
};
