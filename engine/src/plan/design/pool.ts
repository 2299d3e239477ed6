import {
  catalog,
  exerciseById,
  failsWhenTired,
  type Exercise,
  type Movement,
  type Muscle,
} from "../../catalog";
import { DIFFICULTY_CAP } from "../../profile";
import { isCompound } from "../muscles";
import type { Replacement } from "../types";
import { fitnessOf, mainLiftMerit, reputationOf, traitsOf, type GymTraits } from "./merit";
import type { Setting } from "./model";
import { suitsFor } from "./suitsFor";

/** Points, on the scale of `merit.ts`. An earned step or a familiar lift is a staple, whatever its reputation. */
const HISTORY = { outgrown: -40, earned: 6, familiar: 30 };

/** Lifters log these, but every phase has too many reps for them. */
const NEVER_PLANNED: readonly Movement[] = ["olympic_lift"];

/** An exercise with the facts about it that hold for every trainee. */
interface Entry {
  /** Its place among all entries. */
  at: number;
  exercise: Exercise;
  reputation: number;
  isCompound: boolean;
}

const ENTRIES = catalog
  .filter(({ movement }) => !NEVER_PLANNED.includes(movement))
  .map((exercise, at): Entry => ({
    at,
    exercise,
    reputation: reputationOf(exercise),
    isCompound: isCompound(exercise),
  }));

function indexBy(keyOf: (exercise: Exercise) => Movement | Muscle) {
  const index = new Map<Movement | Muscle, Entry[]>();
  for (const entry of ENTRIES) {
    const key = keyOf(entry.exercise);
    const others = index.get(key);
    if (others) others.push(entry);
    else index.set(key, [entry]);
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
  const suits = suitsFor(profile);
  const cap = DIFFICULTY_CAP[profile.experience];
  const canSwapIn = (exercise: Exercise) => suits(exercise) && !barred.has(exercise.id);
  // A hold lasts 30 s or more, which is no set of five.
  const allows = (exercise: Exercise) =>
    (exercise.difficulty <= cap || (exercise.difficulty === cap + 1 && earned.has(exercise.id))) &&
    canSwapIn(exercise) &&
    (phase === "hypertrophy" ||
      (phase === "strength" ? !exercise.timed : !failsWhenTired(exercise)) ||
      arriving.has(exercise.id));
  const outgrown = new Set(
    history.progressions.filter(({ to }) => allows(exerciseById(to))).map(({ from }) => from),
  );

  const hasHistory = earned.size + familiar.size > 0;
  const standingOf = ({ exercise: { id }, reputation, isCompound }: Entry) => {
    const standing = earned.has(id) ? HISTORY.earned : reputation;
    if (outgrown.has(id)) return standing + HISTORY.outgrown;
    return isCompound && familiar.has(id) ? HISTORY.familiar : standing;
  };
  const ratings = new Array<Candidate | null | undefined>(ENTRIES.length);
  const rate = (entry: Entry): Candidate | null => {
    const { exercise } = entry;
    if (!allows(exercise)) return null;
    const merit = (hasHistory ? standingOf(entry) : entry.reputation) + fitnessOf(exercise, setting);
    return {
      exercise,
      merit,
      leadingMerit: entry.isCompound ? merit + mainLiftMerit(exercise, setting) : merit,
    };
  };
  // Exercises are rated when first asked for, since a week looks at only part of the catalog.
  const lists = new Map<Movement | Muscle, Candidate[]>();
  const lookUp = (index: typeof byLead) => (key: Movement | Muscle) => {
    const known = lists.get(key);
    if (known) return known;
    const sorted: Candidate[] = [];
    lists.set(key, sorted);
    index.get(key)?.forEach((entry) => {
      let candidate = ratings[entry.at];
      if (candidate === undefined) candidate = ratings[entry.at] = rate(entry);
      if (candidate) sorted.push(candidate);
    });
    return sorted.sort((a, b) => b.merit - a.merit);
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
