import { catalog, exerciseById, MOVEMENTS, type Exercise, type Movement } from "../../catalog";
import { DIFFICULTY_CAP, suits } from "../../profile";
import type { Replacement } from "../types";
import { meritOf } from "./merit";
import type { Setting } from "./model";

const OUTGROWN = -40;
const EARNED = 6;

const byMovement = new Map(MOVEMENTS.map((movement) => [movement, [] as Exercise[]]));
for (const exercise of catalog) byMovement.get(exercise.movement)?.push(exercise);

interface Candidate {
  exercise: Exercise;
  merit: number;
}

/** The exercises that one trainee can be given. */
export interface Pool {
  allows: (exercise: Exercise) => boolean;
  /** The trainee's own choices answer to the equipment, and not to the difficulty cap. */
  canSwapIn: (exercise: Exercise) => boolean;
  isEarned: (exercise: Exercise) => boolean;
  of(movement: Movement): readonly Candidate[];
}

export function poolFor(
  setting: Setting,
  excluded: readonly string[],
  progressions: readonly Replacement[],
): Pool {
  const { experience } = setting.profile;
  const barred = new Set(excluded);
  const earned = new Set(progressions.map(({ to }) => to));
  const canSwapIn = (exercise: Exercise) => !barred.has(exercise.id) && suits(exercise, setting.profile);
  const allows = (exercise: Exercise) =>
    exercise.difficulty <= DIFFICULTY_CAP[experience] + (earned.has(exercise.id) ? 1 : 0) &&
    canSwapIn(exercise);
  const outgrown = new Set(progressions.filter(({ to }) => allows(exerciseById(to))).map(({ from }) => from));
  const rate = (exercise: Exercise): Candidate => {
    // An earned step counts as a staple, however seldom a coach would pick it otherwise.
    const merit = earned.has(exercise.id)
      ? meritOf({ ...exercise, tier: "staple" }, setting) + EARNED
      : meritOf(exercise, setting);
    return { exercise, merit: merit + (outgrown.has(exercise.id) ? OUTGROWN : 0) };
  };
  const rated = new Map<Movement, Candidate[]>();
  return {
    allows,
    canSwapIn,
    isEarned: ({ id }) => earned.has(id),
    of(movement) {
      const candidates = rated.get(movement) ?? byMovement.get(movement)?.filter(allows).map(rate) ?? [];
      rated.set(movement, candidates);
      return candidates;
    },
  };
}
