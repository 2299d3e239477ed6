import { PastWorkoutScreen } from "./PastWorkoutScreen";

export const progressRoutes = { PastWorkout: PastWorkoutScreen };
