export {
  catchUp,
  chooseWeekdays,
  movableDates,
  moveSession,
  todayView,
  trainToday,
  type TodayView,
} from "./calendar";
export { PlanError } from "./errors";
export * from "./explain";
export { isDeloadWeek, phaseOfCycle, REP_RANGES, WEEKS_PER_CYCLE } from "./phases";
export * from "./preferences";
export { regenerate, replan, startProgramme } from "./programme";
export { nextSession } from "./queue";
export * from "./sessions";
export { cardioSeconds, estimatedMinutes } from "./time";
export * from "./types";
export type { MuscleGroup } from "./volume";
export { crowdingWarning, weekdayOf } from "./weekdays";
