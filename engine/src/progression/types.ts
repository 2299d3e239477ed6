import * as v from "valibot";
import type { Exercise } from "../catalog";
import type { LocalDate } from "../dates";
import type { Profile, Unit } from "../profile";
import type { OwnEquipment, Weight } from "../weights";
import type { AdviceState } from "./adviceState";
import type { RepRange } from "./performance";

/** What the trainee has chosen for an exercise. Each holds the date of the session it answers, and lapses with the next. */
export const choicesSchema = v.object({
  /** The weight is kept through a change of range. */
  keepWeightOf: v.optional(v.string()),
  /** The remedy for a stall is accepted. */
  remedyAfter: v.optional(v.string()),
});

export type Choices = v.InferOutput<typeof choicesSchema>;

export interface Trainee extends Pick<Profile, "gender" | "experience"> {
  bodyMassKg: number | null;
}

export interface LiftedExercise {
  exercise: Exercise;
  adviceState: AdviceState;
}

export interface AdviceRequest extends RepRange {
  exercise: Exercise;
  adviceState: AdviceState | null;
  /** The day that the weight will be lifted. */
  date: LocalDate;
  unit: Unit;
  trainee: Trainee;
  deload: boolean;
  /** The days of the latest workouts of any kind, oldest first, with none left out between them. */
  workoutDates: readonly LocalDate[];
  /** Every exercise with a history; this one may be among them. What is read from it is cached by identity. */
  log: readonly LiftedExercise[];
  choices?: Choices;
  ownEquipment?: OwnEquipment | null;
}

/** "increase" means harder, so less help on an assisted move. */
export type Action = "increase" | "hold" | "decrease" | "convert";

/** Another weight than the one in the field, a tap away. */
export interface AdviceOption {
  /** The suggestion where the load differs from it, the weight lifted before a change, or a change that is only offered. */
  kind: "exact" | "keep" | "lighter" | "heavier";
  label: string;
  weight: Weight;
}

export interface FirstWeight {
  weight: Weight;
  /** "Try 40 kg, from your lat pulldown" */
  label: string;
}

export interface Stall {
  /** "No rep or weight gained in 4 sessions." */
  finding: string;
  /** A variant has no weight: the trainee swaps to a close exercise. */
  remedy: { kind: "reset" | "smaller_step"; label: string; weight: Weight } | { kind: "variant" };
  isAccepted: boolean;
}

export interface Advice {
  /** Of the suggestion. */
  action: Action | "none";
  /** The suggestion: the progression rule's own number. Null with no history. */
  weight: Weight | null;
  reason: string;
  /** What the entry field holds for a working set: the suggestion, made real and safe. */
  load: Weight | null;
  /** The load beside the working weight; "convert" in a new range. */
  move: Action | "none";
  /** Why the load is not the suggestion, or null if it is. */
  loadReason: string | null;
  /** The reps (seconds, if timed) on every set that earn the next step. */
  goal: number;
  nextStep: string;
  options: AdviceOption[];
  /** Offered only with no history. */
  firstWeight: FirstWeight | null;
  stall: Stall | null;
  /** Where no weight will do, the way to go, and an exercise that way if there is one. */
  otherExercise: { way: "easier" | "harder"; exerciseId: string | null } | null;
}
