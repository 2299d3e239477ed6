import type * as v from "valibot";
import type { LocalDate } from "../dates";
import type { CardioType, FocusArea, Profile } from "../profile";
import type { lineupEntrySchema } from "./design/memory";
import type { calendarSchema, planMemorySchema } from "./memory";

export const PHASES = ["hypertrophy", "strength", "endurance"] as const;
export type Phase = (typeof PHASES)[number];

export const SESSION_KINDS = ["full_body", "upper", "lower", "push", "pull", "legs"] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export type SessionStatus = "planned" | "in_progress" | "done" | "skipped";
export type SwapScope = "session" | "cycle";

/** 0 is Sunday, as in Date. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Where an item stands in its session. */
export interface Position {
  /** From 1. */
  blockNo: number;
  slot: "A" | "B";
}

export interface PlanItem {
  id: string;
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

/** Exercises whose sets alternate: slot A, then its antagonist in slot B. A trainee's edit may leave one. */
export interface PlanBlock<Item = PlanItem> {
  items: Item[];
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
  /** When it was trained or skipped. While it is planned, what `withDates` last gave it. */
  date: LocalDate;
  kind: SessionKind;
  focusWeekRefresh: number;
  status: SessionStatus;
  blocks: PlanBlock[];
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

/** One exercise id in the place of another. */
export interface Replacement {
  from: string;
  to: string;
}

export interface EarnedProgression extends Replacement {
  /** The index of the first cycle to use it. */
  fromCycle: number;
  /** The trainee chose to stay on the current move. */
  kept: boolean;
}

/** An exercise and its place in the training week. */
export type LineupEntry = v.InferOutput<typeof lineupEntrySchema>;
export type Lineup = LineupEntry[];

/** Each area's added move, from week 1. */
export type FocusMoves = Partial<Record<FocusArea, string[]>>;

export type Calendar = v.InferOutput<typeof calendarSchema>;

/** What the plan remembers beside its sessions. Plain JSON. */
export type PlanMemory = v.InferOutput<typeof planMemorySchema>;

/** The plan as it stands. Every change returns a new one that shares its unchanged sessions with the old. */
export interface Programme {
  cycle: Cycle;
  memory: PlanMemory;
}

export interface PlanContext {
  /** As it applies now: without focus areas and cardio while they are locked. */
  profile: Profile;
  /** Ids of exercises that the trainee's imported history shows. The compound lifts among them are preferred. */
  familiar?: readonly string[];
  today: LocalDate;
  newId: () => string;
}

/** The result of closing a session. When it was its cycle's last, `programme` holds the next cycle. */
export interface SessionOutcome {
  programme: Programme;
  finishedCycle: Cycle | null;
}
