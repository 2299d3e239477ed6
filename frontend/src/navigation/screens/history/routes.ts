import { EditWorkoutScreen } from "./EditWorkoutScreen";
import { PastWorkoutScreen } from "./PastWorkoutScreen";

export const historyRoutes = { PastWorkout: PastWorkoutScreen, EditWorkout: EditWorkoutScreen };
