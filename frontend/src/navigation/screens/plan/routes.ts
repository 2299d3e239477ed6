import { ExcludedExercisesScreen } from "./ExcludedExercisesScreen";
import { SessionPreviewScreen } from "./SessionPreviewScreen";
import { WeekdaysScreen } from "./WeekdaysScreen";
import { WhyThisPlanScreen } from "./WhyThisPlanScreen";

export const planRoutes = {
  SessionPreview: SessionPreviewScreen,
  WhyThisPlan: WhyThisPlanScreen,
  Weekdays: WeekdaysScreen,
  ExcludedExercises: ExcludedExercisesScreen,
};
