// The audit restates every number of the training rules and borrows none from the planner,
// so that a mistake in the generator cannot excuse itself.
import { exerciseById, type Equipment, type Exercise, type Muscle } from "../catalog";
import {
  placedItemsOf,
  type Cycle,
  type GapTopic,
  type Phase,
  type PlacedItem,
  type PlanSession,
  type Programme,
} from "../plan";
import type { FocusArea, Profile } from "../profile";

/** One cycle under audit. */
export interface Subject {
  profile: Profile;
  plan: Programme;
  cycle: Cycle;
  /** The same cycle made without focus areas; `cycle` itself when there are none. */
  unfocused: Cycle;
  previous: { cycle: Cycle; unfocused: Cycle } | null;
  /** The harder steps that the trainee has earned so far. */
  earned: readonly string[];
}

/** Yields each fault that it finds. One that a sparse gym could cause names the gap that would explain it. */
export type Check = (subject: Subject) => Iterable<Fault>;
export type Fault = string | { detail: string; gap: GapTopic };

export interface Move extends PlacedItem {
  exercise: Exercise;
  lead: Muscle;
}

const movesBySession = new WeakMap<PlanSession, Move[]>();

export function movesOf(session: PlanSession): Move[] {
  let moves = movesBySession.get(session);
  if (!moves) {
    moves = placedItemsOf(session).map((item) => {
      const exercise = exerciseById(item.exerciseId);
      return { exercise, lead: exercise.muscles[0], ...item };
    });
    movesBySession.set(session, moves);
  }
  return moves;
}

/** The complete pairs of a session, in order. */
export function blocksOf(session: PlanSession): [Move, Move][] {
  const moves = movesOf(session);
  return session.blocks.flatMap((_, at): [Move, Move][] => {
    const [a, b, third] = moves.filter(({ blockNo }) => blockNo === at + 1);
    return a && b && !third ? [[a, b]] : [];
  });
}

export const weekOf = (cycle: Cycle, weekNo: number): PlanSession[] =>
  cycle.sessions.filter((session) => session.weekNo === weekNo);

export const FULL_WEEKS = [1, 2, 3];

export const placeOf = ({ weekNo, dayNo }: PlanSession): string => `week ${weekNo} day ${dayNo}`;

export const isCompound = ({ pattern }: Exercise): boolean =>
  ["push", "pull", "squat", "hinge"].includes(pattern);

export const isMainLift = (move: Move): boolean => move.slot === "A" && isCompound(move.exercise);

export const usesBarbell = (move: Move): boolean => move.exercise.equipment.includes("barbell");

export const works = ({ muscles }: Exercise, group: readonly Muscle[]): boolean =>
  muscles.some((muscle) => group.includes(muscle));

export const totalSets = (moves: readonly Move[]): number => moves.reduce((sum, { sets }) => sum + sets, 0);

export const setsLedBy = (moves: readonly Move[], group: readonly Muscle[]): number =>
  totalSets(moves.filter(({ lead }) => group.includes(lead)));

export const BACK: readonly Muscle[] = ["lats", "upper_back"];
export const PRESSERS: readonly Muscle[] = ["chest", "front_delts", "side_delts"];
export const PULLERS: readonly Muscle[] = [...BACK, "rear_delts"];
export const CORE: readonly Muscle[] = ["abs", "obliques"];

export const AREAS: Record<FocusArea, readonly Muscle[]> = {
  chest: ["chest"],
  back: BACK,
  shoulders: ["front_delts", "side_delts", "rear_delts"],
  arms: ["biceps", "triceps"],
  core: CORE,
  glutes: ["glutes"],
  quads: ["quads"],
  hamstrings: ["hamstrings"],
  calves: ["calves"],
};

export const focusMusclesOf = ({ focusAreas }: Profile): Muscle[] =>
  focusAreas.flatMap((area) => AREAS[area]);

const FREE_WEIGHTS = ["dumbbell", "barbell", "kettlebell", "bench"];

export const hasFullGym = ({ equipment, gear }: Profile): boolean => equipment === "full_gym" && !gear;

export const hasPiece = (profile: Profile, piece: Equipment): boolean =>
  piece === "bodyweight" || hasFullGym(profile) || (profile.gear ?? FREE_WEIGHTS).includes(piece);

export const isLeftOutOfEndurance = ({ name, movement, equipment: [tool] }: Exercise): boolean =>
  /(Front|Zercher|Overhead) Squat/i.test(name) ||
  movement === "good_morning" ||
  ((tool === "barbell" || tool === "trap_bar") && movement === "deadlift");

export function modelSeconds(session: PlanSession, phase: Phase, profile: Profile): number {
  const perSet = { hypertrophy: 40, strength: 25, endurance: 58 }[phase];
  const blocks = blocksOf(session);
  let seconds = profile.sessionMinutes === 30 ? 180 : 300;
  if (phase === "strength") seconds += 120;
  seconds += 60 * blocks.length + 30 * (blocks.length - 1);
  for (const block of blocks) {
    let restOwed = 0;
    for (let round = 1; round <= Math.max(block[0].sets, block[1].sets); round++) {
      for (const move of block.filter(({ sets }) => sets >= round)) {
        seconds += restOwed + perSet * (move.exercise.unilateral ? 2 : 1);
        restOwed = move.restSec;
      }
    }
  }
  if (!session.cardio) return seconds;
  const { rounds, workSec, restSec } = session.cardio;
  return seconds + 60 + rounds * (workSec + restSec) - restSec;
}
