import {
  catalog,
  exerciseById,
  failsWhenTired,
  type Exercise,
  type Movement,
  type Muscle,
} from "../../catalog";
import { DIFFICULTY_CAP, gearOf, PRESET_GEAR, suits } from "../../profile";
import { isCompound } from "../muscles";
import type { Replacement } from "../types";
import { fitnessOf, mainLiftMerit, reputationOf, traitsOf, type GymTraits } from "./merit";
import type { Setting } from "./model";

/** Points, on the scale of `merit.ts`. An earned step or a familiar lift is a staple, whatever its reputation. */
const HISTORY = { outgrown: -40, earned: 6, familiar: 30 };

/** Lifters log these, but every phase has too many reps for them. */
const NEVER_PLANNED: readonly Movement[] = ["olympic_lift"];

/** The catalog by movement or lead muscle, less what is never planned. */
function indexBy(keyOf: (exercise: Exercise) => Movement | Muscle) {
  const index = new Map<Movement | Muscle, Exercise[]>();
  for (const exercise of catalog) {
    if (NEVER_PLANNED.includes(exercise.movement)) continue;
    const others = index.get(keyOf(exercise));
    if (others) others.push(exercise);
    else index.set(keyOf(exercise), [exercise]);
  }
  return index;
}

const byMovement = indexBy(({ movement }) => movement);
const byLead = indexBy(({ muscles }) => muscles[0]);

export interface Candidate {
  exercise: Exercise;
  merit: number;
  /** Its merit in slot A, where a compound lift is a main lift. */
  leadingMerit: number;
}

/** The exercises that one trainee can be given. */
export interface Pool {
  allows: (exercise: Exercise) => boolean;
  /** The trainee's own choices answer to their gym, joints and exclusions, and not to their level or the phase. */
  canSwapIn: (exercise: Exercise) => boolean;
  isEarned: (exercise: Exercise) => boolean;
  /** An earned step that comes in with this cycle. */
  isArriving: (exercise: Exercise) => boolean;
  /** Both lists have the most merit first. */
  of: (movement: Movement) => readonly Candidate[];
  ledBy: (muscle: Muscle) => readonly Candidate[];
  gym: GymTraits;
}

interface History {
  excluded: readonly string[];
  /** Harder steps that the trainee has earned. */
  progressions: readonly Replacement[];
  /** Those that come in with this cycle, which they do in any phase. */
  arriving: readonly Replacement[];
  familiar: readonly string[];
}

export function poolFor(setting: Setting, history: History): Pool {
  const { profile, phase } = setting;
  const barred = new Set(history.excluded);
  const familiar = new Set(history.familiar);
  const earned = new Set(history.progressions.map(({ to }) => to));
  const arriving = new Set(history.arriving.map(({ to }) => to));
  const hasEverything = gearOf(profile) === PRESET_GEAR.full_gym && !profile.spare?.length;
  const cap = DIFFICULTY_CAP[profile.experience];
  const canSwapIn = (exercise: Exercise) =>
    !barred.has(exercise.id) && (hasEverything || suits(exercise, profile));
  // A hold lasts 30 s or more, which is no set of five.
  const suitsPhase = (exercise: Exercise) =>
    phase === "strength" ? !exercise.timed : phase !== "endurance" || !failsWhenTired(exercise);
  const allows = (exercise: Exercise) =>
    (exercise.difficulty <= cap || (exercise.difficulty === cap + 1 && earned.has(exercise.id))) &&
    canSwapIn(exercise) &&
    (suitsPhase(exercise) || arriving.has(exercise.id));
  const outgrown = new Set(
    history.progressions.filter(({ to }) => allows(exerciseById(to))).map(({ from }) => from),
  );

  const standingOf = (exercise: Exercise) => {
    const standing = earned.has(exercise.id) ? HISTORY.earned : reputationOf(exercise);
    if (outgrown.has(exercise.id)) return standing + HISTORY.outgrown;
    return familiar.has(exercise.id) && isCompound(exercise) ? HISTORY.familiar : standing;
  };
  const ratings = new Map<Exercise, Candidate | null>();
  const rate = (exercise: Exercise): Candidate | null => {
    if (!allows(exercise)) return null;
    const merit = standingOf(exercise) + fitnessOf(exercise, setting);
    return {
      exercise,
      merit,
      leadingMerit: merit + (isCompound(exercise) ? mainLiftMerit(exercise, setting) : 0),
    };
  };
  // Exercises are rated when first asked for, since a week looks at only part of the catalog.
  const lists = new Map<Movement | Muscle, Candidate[]>();
  const lookUp = (index: typeof byLead) => (key: Movement | Muscle) => {
    let candidates = lists.get(key);
    if (candidates) return candidates;
    lists.set(key, (candidates = []));
    for (const exercise of index.get(key) ?? []) {
      let candidate = ratings.get(exercise);
      if (candidate === undefined) ratings.set(exercise, (candidate = rate(exercise)));
      if (candidate) candidates.push(candidate);
    }
    return candidates.sort((a, b) => b.merit - a.merit);
  };
  return {
    allows,
    canSwapIn,
    isEarned: ({ id }) => earned.has(id) && !outgrown.has(id),
    isArriving: ({ id }) => arriving.has(id),
    of: lookUp(byMovement),
    ledBy: lookUp(byLead),
    gym: traitsOf(profile),
  };
}
