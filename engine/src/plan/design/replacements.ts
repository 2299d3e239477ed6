import { exerciseById, type Exercise } from "../../catalog";
import type { Replacement } from "../types";
import { leadAlike } from "../volume";
import { isMainLift, type Move } from "./model";

/** Among moves for the same muscle: the same movement first, and an accessory before a main lift. */
const likeness = ({ exercise, slot }: Move, wanted: Exercise) =>
  (exercise.movement === wanted.movement ? 4 : 0) +
  (isMainLift({ slot, exercise }) ? 0 : 2) +
  (exercise.pattern === wanted.pattern ? 1 : 0);

/** The moves that an exercise could stand in for, the most similar first. */
export const likeliestFor = (wanted: Exercise, moves: readonly Move[]): Move[] =>
  moves
    .filter(({ exercise }) => leadAlike(exercise, wanted))
    .sort((a, b) => likeness(b, wanted) - likeness(a, wanted));

/**
 * The exercise that a replacement displaces: the one it names or, once the plan has moved on from
 * that, the most similar. Null when the newcomer is already there, or nothing is similar.
 */
export function displacedBy({ from, to }: Replacement, moves: readonly Move[]): string | null {
  if (moves.some(({ exercise }) => exercise.id === from)) return from;
  if (moves.some(({ exercise }) => exercise.id === to)) return null;
  return likeliestFor(exerciseById(to), moves)[0]?.exercise.id ?? null;
}
