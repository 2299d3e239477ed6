import * as v from "valibot";
import type { LocalDate } from "../dates";
import { UNITS } from "../profile";
import type { Weight } from "../weights";

export const SET_KINDS = ["working", "warm_up", "drop"] as const;
export type SetKind = (typeof SET_KINDS)[number];

export const EFFORTS = ["easy", "right", "hard"] as const;
export type Effort = (typeof EFFORTS)[number];

/** Its weight is the help on an assisted move, and the added load on a bodyweight one. */
export interface LoggedSet extends Weight {
  kind: SetKind;
  /** Seconds on a timed move. */
  reps: number;
  status: "done" | "skipped";
  effort: Effort | null;
}

export const weightSchema = v.object({ weightKg: v.number(), unit: v.picklist(UNITS) });

export const loggedSetSchema = v.object({
  ...weightSchema.entries,
  kind: v.picklist(SET_KINDS),
  reps: v.number(),
  status: v.picklist(["done", "skipped"]),
  effort: v.nullable(v.picklist(EFFORTS)),
}) satisfies v.GenericSchema<LoggedSet>;

export interface RepRange {
  repLow: number;
  repHigh: number;
}

/** What the plan asked of an exercise. */
export interface Prescription extends RepRange {
  sets: number;
  deload: boolean;
}

/** One exercise in one workout. */
export interface Performance {
  date: LocalDate;
  bodyMassKg: number | null;
  /** Null for imported and off-plan work. */
  prescription: Prescription | null;
  sets: LoggedSet[];
}

/** The sets that were lifted, of every kind. */
export const doneSets = <Set extends Pick<LoggedSet, "status">>(sets: readonly Set[]): Set[] =>
  sets.filter((set) => set.status === "done");

/** The sets that say something about strength: done, and neither a warm-up nor a drop set. */
export const workingSets = <Set extends Pick<LoggedSet, "status" | "kind">>(sets: readonly Set[]): Set[] =>
  sets.filter((set) => set.status === "done" && set.kind === "working");

export const weightIn = ({ weightKg, unit }: Weight): Weight => ({ weightKg, unit });
