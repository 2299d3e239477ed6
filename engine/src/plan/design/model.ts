import type { Exercise } from "../../catalog";
import type { FocusArea, Profile } from "../../profile";
import { isCompound } from "../muscles";
import type { Intervals } from "../time";
import type { Phase, Position, SessionKind } from "../types";

/** An exercise in the week being designed. */
export interface Move {
  slot: Position["slot"];
  exercise: Exercise;
  sets: number;
  /** See `LineupEntry`. */
  standsInFor?: string;
  /** On focus's added move: every exercise that takes a turn. `exercise` is then the slowest of them. */
  rotation?: readonly Exercise[];
}

export interface Block {
  /** Its number in the day's template, which is also how much it is wanted: 1 most. */
  blockNo: number;
  a: Move;
  b: Move;
  /** "full" gives a later block the strength phase's long rests; "short" gives any block those of a dense session. */
  rests: "full" | "usual" | "short";
  /** Trained only when a promise of the plan needs it. */
  isMakeshift: boolean;
  /** Set on the block that focus adds. Its slot A changes by week. */
  focus?: FocusArea;
}

/** One day of the training week, before the cycle's weeks vary it. */
export interface TrainingDay {
  dayNo: number;
  kind: SessionKind;
  blocks: Block[];
}

/** Whom and what a week is designed for. */
export interface Setting {
  profile: Profile;
  phase: Phase;
  /** By week; empty without cardio. */
  intervals: readonly Intervals[];
}

export const FEWEST_BLOCKS = 3;
export const MOST_BLOCKS = 5;
export const FEWEST_SETS = 2;

/** Shares of the chosen session length. Only what the plan promises may run over. */
export const LENGTH = { least: 0.55, wanted: 1.02, most: 1.1 };

export function movesOf({ blocks }: Pick<TrainingDay, "blocks">): Move[] {
  const moves: Move[] = [];
  blocks.forEach(({ a, b }) => moves.push(a, b));
  return moves;
}

export function exercisesOf(...days: Pick<TrainingDay, "blocks">[]): Exercise[] {
  const exercises: Exercise[] = [];
  days.forEach(({ blocks }) => blocks.forEach(({ a, b }) => exercises.push(a.exercise, b.exercise)));
  return exercises;
}

/** A compound lift in slot A. */
export const isMainLift = ({ slot, exercise }: Pick<Move, "slot" | "exercise">): boolean =>
  slot === "A" && isCompound(exercise);

/** On push and pull days slot A carries the theme, and slot B is a light antagonist. */
export const isThemed = (kind: SessionKind): boolean => kind === "push" || kind === "pull";
