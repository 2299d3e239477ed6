import { whenOpened } from "../../whenOpened";
import { ExcludedExercisesScreen } from "./ExcludedExercisesScreen";
import { SessionPreviewScreen } from "./SessionPreviewScreen";
import { WeekdaysScreen } from "./WeekdaysScreen";
import { WhyThisPlanScreen } from "./WhyThisPlanScreen";

export const planRoutes = {
  SessionPreview: whenOpened(() => SessionPreviewScreen),
  WhyThisPlan: whenOpened(() => WhyThisPlanScreen),
  Weekdays: whenOpened(() => WeekdaysScreen),
  ExcludedExercises: whenOpened(() => ExcludedExercisesScreen),
};
