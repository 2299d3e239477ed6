import type { LocalDate } from "@workout/engine/dates";
import {
  itemsOf,
  REP_RANGES,
  type Cycle,
  type Phase,
  type PlanSession,
  type SessionStatus,
} from "@workout/engine/plan";
import { PHASE_LABELS } from "@/constants/labels";

export const totalSets = (session: PlanSession): number =>
  itemsOf(session).reduce((sum, { sets }) => sum + sets, 0);

/** A session's status, with a planned one told apart by where it falls. */
export type SessionState = Exclude<SessionStatus, "planned"> | "missed" | "today" | "ahead";

export function sessionStateOn({ status, date }: PlanSession, today: LocalDate): SessionState {
  if (status !== "planned") return status;
  return date === today ? "today" : date < today ? "missed" : "ahead";
}

export const SESSION_STATE_LABELS: Record<SessionState, string> = {
  in_progress: "In progress",
  done: "Done",
  skipped: "Skipped",
  missed: "Missed",
  today: "Today",
  ahead: "Planned",
};

/** "Hypertrophy · Week 2 of 4". */
export const placeInCycle = ({ phase, weeks }: Cycle, weekNo: number): string =>
  `${PHASE_LABELS[phase]} · Week ${weekNo} of ${weeks}`;

/** "8–12 reps". */
export const repsOfPhase = (phase: Phase): string =>
  `${REP_RANGES[phase].repLow}–${REP_RANGES[phase].repHigh} reps`;
