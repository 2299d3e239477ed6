import type { Exercise } from "../../catalog";
import type { Profile } from "../../profile";
import { isCompound } from "../muscles";
import type { Phase, SessionKind } from "../types";

export interface Move {
  /** Its key in a lineup. */
  place: string;
  exercise: Exercise;
  sets: number;
}

export interface Block {
  a: Move;
  b: Move;
  /** Gets the long rests of the strength phase, though it is not one of the first two blocks. */
  unhurried?: boolean;
}

/** One day of the training week, before the cycle's weeks vary it. */
export interface Day {
  kind: SessionKind;
  blocks: Block[];
}

export interface Setting {
  profile: Profile;
  phase: Phase;
}

export const FEWEST_BLOCKS = 3;
export const MOST_BLOCKS = 5;
export const FEWEST_SETS = 2;

export function movesOf({ blocks }: Day): Move[] {
  const moves: Move[] = [];
  for (const { a, b } of blocks) moves.push(a, b);
  return moves;
}

export const placeOf = (dayNo: number, blockNo: number, slot: "A" | "B"): string =>
  `${dayNo}.${blockNo}${slot}`;

/** A compound lift in slot A. */
export const isMainLift = ({ place, exercise }: Pick<Move, "place" | "exercise">): boolean =>
  place.endsWith("A") && isCompound(exercise);
