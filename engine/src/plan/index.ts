export * from "./blocks";
export * from "./calendar";
export * from "./effort";
export { PlanError } from "./errors";
export * from "./explain";
export { isDeloadWeek, phaseOfCycle, REP_RANGES, WEEKS_PER_CYCLE } from "./phases";
export { planMemorySchema } from "./memory";
export * from "./preferences";
export * from "./previews";
export {
  choosePhase,
  forecast,
  nextPhaseOf,
  phaseAfter,
  regenerate,
  replan,
  startProgramme,
} from "./programme";
export { isOpen, nextSession } from "./queue";
export type { BackToBack } from "./recovery";
export { withDates } from "./schedule";
export * from "./sessions";
export { cardioSeconds, estimatedMinutes, intervalsLengthSec, type Intervals } from "./time";
export * from "./types";
export { substitutesFor } from "./substitutes";
export type { MuscleGroup } from "./volume";
export { crowdingWarning, isAway, proposeWeekdays, weekdayOf } from "./weekdays";
