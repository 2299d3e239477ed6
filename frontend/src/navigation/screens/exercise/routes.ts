import { whenOpened } from "../../whenOpened";
import { ExerciseDetailScreen } from "./ExerciseDetailScreen";

export const exerciseRoutes = { ExerciseDetail: whenOpened(() => ExerciseDetailScreen) };
