import type { Exercise } from "../catalog";
import type { LocalDate } from "../dates";
import type { Unit } from "../profile";
import type { OwnEquipment, Weight } from "../weights";
import type { LoggedSet, RepRange } from "./performance";

/** A performance's working sets, with the range that they are judged by. */
export interface JudgedPerformance extends RepRange {
  date: LocalDate;
  plannedSets: number;
  deload: boolean;
  sets: LoggedSet[];
}

/** All that advice needs of an exercise's history, however long. Plain JSON. */
export interface AdviceState {
  /** The latest performance with a set done. */
  last: JudgedPerformance;
  working: Weight;
  verdict: "up" | "hold" | "down";
  /** The last session had a set below the range, so another one means a drop. */
  missed: boolean;
  /** Successive increases, deload sessions aside. */
  increases: number;
  /** The lightest load ever lifted, which may reveal a lighter bar. */
  lightest: Weight;
}

/** What the trainee has chosen for an exercise. Plain JSON. */
export interface Choices {
  /** Which way to go when a suggestion cannot be loaded; "exact" ignores the trainee's own equipment. */
  rounding?: "down" | "up" | "exact";
  gentle?: boolean;
  easeAfterBreak?: boolean;
  /** The date of the performance whose weight is kept through a change of range. It lapses with the next one. */
  keepWeightOf?: LocalDate;
}

export interface AdviceRequest extends RepRange {
  exercise: Exercise;
  adviceState: AdviceState | null;
  /** The day that the weight will be lifted. */
  date: LocalDate;
  unit: Unit;
  choices?: Choices;
  ownEquipment?: OwnEquipment | null;
}

export interface Suggestion {
  /** "increase" means harder, so less help on an assisted move. */
  action: "increase" | "hold" | "decrease" | "convert" | "none";
  weight: Weight | null;
  reason: string;
  /** The reps (seconds, if timed) on every set that earn the next step. */
  goal: number;
}

/** A switch beside the suggestion. */
export interface AdviceOption {
  kind: "keep" | "ease" | "gentle" | "lighter" | "heavier" | "exact";
  label: string;
  /** The weight while it is on. */
  weight: Weight;
  selected: boolean;
  /** The choices to remember once it is tapped. */
  choices: Choices;
}

export interface Advice extends Suggestion {
  nextStep: string;
  alternatives: AdviceOption[];
  /** The easier step of the chain, when the weight can go no lower. */
  easierExerciseId: string | null;
}
