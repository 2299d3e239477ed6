import type { LocalDate } from "../dates";
import type { CardioType } from "../profile";

export const PHASES = ["hypertrophy", "strength", "endurance"] as const;
export type Phase = (typeof PHASES)[number];

export const SESSION_KINDS = ["full_body", "upper", "lower", "push", "pull", "legs"] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export type SessionStatus = "planned" | "in_progress" | "done" | "skipped";
export type SwapScope = "session" | "cycle";

/** 0 is Sunday, as in Date. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface PlanItem {
  id: string;
  blockNo: number;
  slot: "A" | "B";
  exerciseId: string;
  sets: number;
  repLow: number;
  repHigh: number;
  restSec: number;
  /** Kilograms, fixed when the session starts. */
  suggestedWeight: number | null;
  swappedFrom: string | null;
  swapScope: SwapScope | null;
}

export interface CardioBlock {
  id: string;
  type: Exclude<CardioType, "none">;
  rounds: number;
  workSec: number;
  restSec: number;
  completed: boolean;
}

export interface PlanSession {
  id: string;
  weekNo: number;
  dayNo: number;
  date: LocalDate;
  kind: SessionKind;
  focusWeekRefresh: number;
  status: SessionStatus;
  /** By block, slot A before slot B. */
  items: PlanItem[];
  cardio: CardioBlock | null;
}

export interface Cycle {
  id: string;
  /** From 1. */
  index: number;
  phase: Phase;
  startDate: LocalDate;
  weeks: number;
  status: "active" | "done";
  /** In the order they are trained. */
  sessions: PlanSession[];
}

/** What the planner remembers between cycles and regenerations. Plain JSON. */
export interface PlanMemory {
  weekdays: Weekday[];
}

/** The plan as it stands. Every change returns a new one that shares its unchanged sessions with the old. */
export interface Programme {
  cycle: Cycle;
  memory: PlanMemory;
}
