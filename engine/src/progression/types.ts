import type { LocalDate } from "../dates";
import type { Unit } from "../profile";

export interface LoggedSet {
  /** Seconds on a timed move. */
  reps: number;
  /** Unrounded. The help on an assisted move, and the added load on a bodyweight one. */
  weightKg: number;
  /** The unit that the weight was typed in. */
  unit: Unit;
  status: "done" | "skipped";
}

/** One exercise in one workout. */
export interface Performance {
  date: LocalDate;
  repLow: number;
  repHigh: number;
  plannedSets: number;
  deload: boolean;
  sets: LoggedSet[];
}
