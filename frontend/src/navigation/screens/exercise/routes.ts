import { ExerciseDetailScreen } from "./ExerciseDetailScreen";

export const exerciseRoutes = { ExerciseDetail: ExerciseDetailScreen };
