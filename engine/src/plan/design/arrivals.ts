import { exerciseById, type Exercise } from "../../catalog";
import { areAntagonists } from "../muscles";
import type { Replacement } from "../types";
import { needsBarbell } from "./merit";
import { isMainLift, movesOf, type Day, type Move } from "./model";
import { likeliestFor } from "./replacements";
import { bestFor, fitsSession, type Brief, type Opening } from "./selection";

type Fit = (exercise: Exercise, opening: Opening, brief: Brief) => boolean;

const isBarbellLegLift = (exercise: Exercise) =>
  needsBarbell(exercise) && (exercise.pattern === "squat" || exercise.pattern === "hinge");

/** No earned step is worth a block that loses its antagonist, or pairs a barbell squat with a barbell hinge. */
export const canShareBlock = (a: Exercise, b: Exercise): boolean =>
  areAntagonists(a, b) && !(isBarbellLegLift(a) && isBarbellLegLift(b));

const isSafe: Fit = (exercise, { partner, session }) =>
  !session.includes(exercise) && (!partner || canShareBlock(exercise, partner));

/** The day's exercises with `harder` in a move's place, and a like accessory for any that clashes with it. */
function seated(harder: Exercise, at: Move, day: Day, brief: Brief, fits: Fit): Map<Move, Exercise> | null {
  const seats = new Map<Move, Exercise>();
  const openingOf = (move: Move): Opening => {
    const block = day.blocks.find(({ a, b }) => a === move || b === move);
    const partner = block && seats.get(block.a === move ? block.b : block.a);
    const { muscles, movement } = move.exercise;
    const role = { leads: [muscles[0]], movements: [movement], otherwise: [] };
    return { place: move.place, role, partner, session: [...seats.values()] };
  };
  const others = movesOf(day).filter((move) => move !== at);
  const stays = (move: Move) => isMainLift(move) || (!isMainLift(at) && brief.pool.isEarned(move.exercise));
  const accessories = others.filter((move) => !stays(move));

  for (const move of others.filter(stays)) seats.set(move, move.exercise);
  if (!fits(harder, openingOf(at), brief)) return null;
  seats.set(at, harder);
  for (const move of accessories) {
    const keeps = brief.pool.isEarned(move.exercise) ? isSafe : fitsSession;
    if (keeps(move.exercise, openingOf(move), brief)) seats.set(move, move.exercise);
  }
  for (const move of accessories.filter((unseated) => !seats.has(unseated))) {
    const standIn = bestFor(openingOf(move), brief);
    if (!standIn) return null;
    seats.set(move, standIn);
  }
  return seats;
}

/**
 * Puts an earned step in the place of the move that earned it. Where it would clash with a main lift, it takes
 * a like accessory's place instead, and failing that its own after all, if that is safe.
 */
export function bringIn({ from, to }: Replacement, days: Day[], brief: Brief): void {
  const harder = exerciseById(to);
  const moves = days.flatMap(movesOf);
  const hasArrived = () => moves.some(({ exercise }) => exercise === harder);
  const take = (at: Move, fits: Fit) => {
    const day = days.find((candidate) => movesOf(candidate).includes(at));
    const seats = day && seated(harder, at, day, brief, fits);
    seats?.forEach((exercise, move) => (move.exercise = exercise));
  };
  const own = moves.filter(({ exercise }) => exercise.id === from);
  for (const move of own) take(move, fitsSession);

  const alike = likeliestFor(harder, moves).filter(
    (move) => !brief.pool.isEarned(move.exercise) && (own.length === 0 || !isMainLift(move)),
  );
  for (const move of alike) if (!hasArrived()) take(move, fitsSession);
  for (const move of own.length > 0 ? own : alike) if (!hasArrived()) take(move, isSafe);
}
