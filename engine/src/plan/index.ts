export * from "./blocks";
export {
  cancelAway,
  catchUp,
  chooseWeekdays,
  goAway,
  movableDates,
  moveSession,
  todayView,
  trainToday,
  type TodayView,
} from "./calendar";
export * from "./effort";
export { PlanError } from "./errors";
export * from "./explain";
export { isDeloadWeek, phaseOfCycle, REP_RANGES, WEEKS_PER_CYCLE } from "./phases";
export * from "./preferences";
export { forecast, regenerate, replan, startProgramme } from "./programme";
export { isOpen, nextSession } from "./queue";
export * from "./sessions";
export { cardioSeconds, estimatedMinutes, intervalsLengthSec, type Intervals } from "./time";
export * from "./types";
export { substitutesFor } from "./substitutes";
export type { MuscleGroup } from "./volume";
export { crowdingWarning, weekdayOf } from "./weekdays";
