import type { Exercise } from "../catalog";
import type { Unit } from "../profile";
import { shownValue, type Parsed, type Weight } from "../weights";
import { parseLoad, parseReps } from "./entry";

/**
 * A set being entered. A field holds text once it is typed in, and otherwise the value itself, so that
 * a weight shown rounded in the other unit is logged unrounded.
 */
export interface SetInput {
  reps: string | number;
  weight: string | Weight;
}

export interface Field<Value> {
  text: string;
  parsed: Parsed<Value>;
}

export interface ParsedSet {
  reps: Field<number>;
  weight: Field<Weight> & { isTyped: boolean };
  /** Null until both fields are valid. */
  set: (Weight & { reps: number }) | null;
}

export const draftOf = ({ reps, weightKg, unit }: Weight & { reps: number }): SetInput => ({
  reps,
  weight: { weightKg, unit },
});

export function readDraft(draft: SetInput, exercise: Exercise, unit: Unit): ParsedSet {
  const reps = { text: String(draft.reps), parsed: parseReps(String(draft.reps), exercise) };
  const weight: Field<Weight> =
    typeof draft.weight === "string"
      ? { text: draft.weight, parsed: parseLoad(draft.weight, exercise, unit) }
      : { text: String(shownValue(draft.weight, unit)), parsed: { ok: true, value: draft.weight } };
  const set = reps.parsed.ok && weight.parsed.ok ? { ...weight.parsed.value, reps: reps.parsed.value } : null;
  return { reps, weight: { ...weight, isTyped: typeof draft.weight === "string" }, set };
}

/** An empty field is no mistake until the trainee tries to save it. */
export const errorOf = ({ parsed, text }: Field<unknown>, flagsEmpty: boolean): string | null =>
  !parsed.ok && (flagsEmpty || text.trim() !== "") ? parsed.error : null;
