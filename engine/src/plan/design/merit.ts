// How gladly a coach would give an exercise, in points. The weights are judgement, checked by reading plans and
// by the audit. For scale, a staple is 12 points better than a common move.
import {
  isFiller,
  isSmallLift,
  liftersOf,
  type Equipment,
  type Exercise,
  type Movement,
} from "../../catalog";
import { gearOf, type Profile } from "../../profile";
import { isBigLift, isCompound, isHouseholdRow } from "../muscles";
import type { Phase } from "../types";
import type { Setting } from "./model";
import { perExercise } from "./perExercise";

type Tools = Partial<Record<Equipment, number>>;

const TIER = { staple: 0, common: -12, variant: -60 };
const DIFFICULTY = { 1: 0, 2: 0, 3: 0, 4: -8, 5: -45 };

/** By how many of the pooled logs hold the exercise. */
const POPULARITY = { manyLifters: 4, fewLifters: 2, few: -9, hardlyAny: -15 };
const FILLER = -35;

/** What a coach would use only for want of better. */
const MAKESHIFT = {
  bandBesideCables: -35,
  bandBesideDumbbells: -6,
  floorBesideMachines: -35,
  householdRow: -25,
};

/** Bands cannot be loaded in steps, and not every gym has a landmine or a full set of kettlebells. */
const AWKWARD_TOOLS = new Map(Object.entries({ kettlebell: -4, band: -8, landmine: -7 } satisfies Tools));

/** For moves that would be too light, or too hard for the reps. Most count once for each level above beginner. */
const LEVEL = {
  easyToLearn: 2,
  unloadedForBeginner: -10,
  assisted: -14,
  band: -5,
  lightLegLift: -5,
  bodyweightTooHardForTheReps: -8,
  bodyweightChallenge: 6,
  /** For each level of difficulty under 3. */
  easyBodyweight: { bigLift: -7, hold: -2, other: -3 },
};

const ENDURANCE = { feat: -80, oneSide: -4, holdOnEachSide: -14 };

const STRENGTH = {
  band: -25,
  goodMorning: -75,
  easyBodyweight: -45,
  hardBodyweight: -10,
  bigLiftThatLoadsBadly: -40,
  oneSide: -14,
  /** Side bends and long levers, where a five-rep load is a risk for nothing. */
  byMovement: { side_bend: -80, upright_row: -15 } as Partial<Record<Movement, number>>,
  smallLift: -100,
  smallLiftBesideMachines: -220,
  smallLiftAsLightAntagonist: -25,
};

const MAIN_LIFT = {
  unfitForPhase: -300,
  /** It would have to leave in the strength phase, and its history would stop. */
  notHeavy: -40,
  /** A bar is more than a beginner needs, or anyone on one leg. */
  needlessBar: -6,
  /** A trained lifter soon outgrows a leg lift with a weight in the hands. */
  lightLegLift: -10,
  /** In a two-day week the squat has to work the glutes too. */
  quadsAloneInTwoDays: -60,
  /** A press is paired with a pulldown or row, which needs a station of its own. */
  pressAtStation: -5,
  tools: {
    build_muscle: { barbell: 8, dumbbell: 6, machine: 6 },
    strength: { barbell: 32, trap_bar: 14, dumbbell: 3 },
    general_fitness: { dumbbell: 8, kettlebell: 8, trap_bar: 8, bodyweight: 6, barbell: 5 },
    fat_loss: { barbell: 6, trap_bar: 7, dumbbell: 7, kettlebell: 6 },
  } as Record<Profile["goal"], Tools>,
};

const SESSION = { anotherBarbell: -6, heavyAsLightAntagonist: -200 };

const PAIR = {
  barbellWithStation: -30,
  barbellLiftInSlotB: -22,
  barbellIsolationInSlotB: -4,
  twoStations: -16,
  stationWithBarbell: -7,
  reloadingDumbbells: -52,
};

const STATIONS: readonly Equipment[] = ["machine", "cable", "smith_machine"];
const isAtStation = ({ equipment }: Exercise) => STATIONS.includes(equipment[0]);

export const needsBarbell = ({ equipment }: Exercise): boolean =>
  equipment.includes("barbell") || equipment[0] === "landmine";

/** Whether a lift can lead a block in this phase: safe to load for fives, or possible for twenties. */
export function canLead(exercise: Exercise, phase: Phase): boolean {
  if (phase === "hypertrophy") return true;
  if (phase === "strength") return exercise.heavy;
  return exercise.difficulty < (exercise.loadType === "bodyweight" ? 3 : 4);
}

const isLightLegLift = (exercise: Exercise) =>
  exercise.difficulty === 1 &&
  (exercise.pattern === "squat" || exercise.pattern === "hinge") &&
  (exercise.equipment[0] === "dumbbell" || exercise.equipment[0] === "kettlebell") &&
  !exercise.unilateral;

function levelMerit(exercise: Exercise, profile: Profile, phase: Phase): number {
  const { loadType, difficulty } = exercise;
  const tool = exercise.equipment[0];
  if (profile.experience === "beginner") {
    if (difficulty > 1 || !isBigLift(exercise)) return 0;
    return tool === "bodyweight" ? LEVEL.unloadedForBeginner : LEVEL.easyToLearn;
  }
  const level = profile.experience === "advanced" ? 2 : 1;
  if (loadType === "assisted") return LEVEL.assisted * level;
  if (tool === "band") return LEVEL.band * level;
  if (loadType === "bodyweight") {
    if (difficulty >= 3)
      return level === 1 && phase !== "strength"
        ? LEVEL.bodyweightTooHardForTheReps
        : LEVEL.bodyweightChallenge;
    return (
      LEVEL.easyBodyweight[isBigLift(exercise) ? "bigLift" : exercise.timed ? "hold" : "other"] *
      (3 - difficulty) *
      level
    );
  }
  return isLightLegLift(exercise) ? LEVEL.lightLegLift * level : 0;
}

function phaseMerit(exercise: Exercise, phase: Phase): number {
  if (phase === "hypertrophy") return 0;
  const { unilateral, timed, heavy } = exercise;
  if (phase === "endurance") {
    if (!canLead(exercise, phase)) return ENDURANCE.feat;
    return unilateral ? (timed ? ENDURANCE.holdOnEachSide : ENDURANCE.oneSide) : 0;
  }
  if (heavy || isSmallLift(exercise)) return 0;
  if (exercise.movement === "good_morning") return STRENGTH.goodMorning;
  if (exercise.equipment[0] === "band") return STRENGTH.band;
  if (exercise.loadType === "bodyweight")
    return exercise.difficulty < 3 ? STRENGTH.easyBodyweight : STRENGTH.hardBodyweight;
  if (isBigLift(exercise)) return STRENGTH.bigLiftThatLoadsBadly;
  return (STRENGTH.byMovement[exercise.movement] ?? 0) + (unilateral ? STRENGTH.oneSide : 0);
}

const MACHINE_WORK: readonly Movement[] = [
  "leg_curl",
  "leg_extension",
  "hip_extension",
  "hip_abduction",
  "hip_adduction",
];

function makeshiftMerit(exercise: Exercise, profile: Profile): number {
  const { equipment, movement } = exercise;
  if (isHouseholdRow(exercise)) return MAKESHIFT.householdRow;
  if (equipment[0] !== "band" && !MACHINE_WORK.includes(movement)) return 0;
  const gear = gearOf(profile);
  if (equipment[0] === "band" && gear.includes("cable")) return MAKESHIFT.bandBesideCables;
  if (MACHINE_WORK.includes(movement))
    return gear.includes("machine") && !isAtStation(exercise) ? MAKESHIFT.floorBesideMachines : 0;
  return equipment[0] === "band" && gear.includes("dumbbell") ? MAKESHIFT.bandBesideDumbbells : 0;
}

/** How usual a choice the exercise is, for coaches and for lifters. */
export function reputationOf(exercise: Exercise): number {
  const lifters = liftersOf(exercise);
  const popularity =
    lifters >= POPULARITY.manyLifters
      ? 0
      : lifters >= POPULARITY.fewLifters
        ? POPULARITY.few
        : POPULARITY.hardlyAny;
  return TIER[exercise.tier] + popularity + (isFiller(exercise) ? FILLER : 0);
}

/** How well the exercise suits this trainee and phase, wherever it stands. */
export const fitnessOf = (exercise: Exercise, { profile, phase }: Setting): number =>
  DIFFICULTY[exercise.difficulty] +
  (AWKWARD_TOOLS.get(exercise.equipment[0]) ?? 0) +
  makeshiftMerit(exercise, profile) +
  levelMerit(exercise, profile, phase) +
  phaseMerit(exercise, phase);

/** What a compound lift gains or loses by leading its block. */
export function mainLiftMerit(exercise: Exercise, { profile, phase }: Setting): number {
  if (!canLead(exercise, phase)) return MAIN_LIFT.unfitForPhase;
  const tool = exercise.equipment[0];
  const needsNoBar =
    exercise.unilateral || (profile.experience === "beginner" && profile.goal !== "strength");
  return (
    (needsNoBar && tool === "barbell" ? MAIN_LIFT.needlessBar : (MAIN_LIFT.tools[profile.goal][tool] ?? 0)) +
    (exercise.pattern === "push" && isAtStation(exercise) ? MAIN_LIFT.pressAtStation : 0) +
    (profile.experience !== "beginner" && isLightLegLift(exercise) ? MAIN_LIFT.lightLegLift : 0) +
    (profile.daysPerWeek === 2 && exercise.pattern === "squat" && exercise.muscles.length === 1
      ? MAIN_LIFT.quadsAloneInTwoDays
      : 0) +
    (exercise.heavy || phase === "endurance" ? 0 : MAIN_LIFT.notHeavy)
  );
}

/** Strength wants moves that load well. A light antagonist must not tire muscles that lead the next day. */
export function loadMerit(
  exercise: Exercise,
  isLight: boolean,
  isMinor: boolean,
  { phase, profile }: Setting,
): number {
  if ((isLight || isMinor) && isBigLift(exercise) && (exercise.heavy || exercise.loadType === "external"))
    return SESSION.heavyAsLightAntagonist;
  if (phase !== "strength" || !isSmallLift(exercise)) return 0;
  if (isLight) return STRENGTH.smallLiftAsLightAntagonist;
  return gearOf(profile).includes("machine") ? STRENGTH.smallLiftBesideMachines : STRENGTH.smallLift;
}

/** Each further barbell is another set-up, and a second unsupported one tires the lower back. */
export function crowdingMerit(
  exercise: Exercise,
  session: readonly Exercise[],
  { profile }: Setting,
): number {
  if (profile.goal === "strength" || !needsBarbell(exercise)) return 0;
  const backIsTired = exercise.loadsSpine && session.some(({ loadsSpine }) => loadsSpine);
  return backIsTired || session.filter(needsBarbell).length >= 2 ? SESSION.anotherBarbell : 0;
}

export interface GymTraits {
  /** A gym without machines or cables is taken for a home, with one pair of adjustable dumbbells. */
  oneDumbbellPair: boolean;
  /** With no free weights, a good pair has to hold two stations. */
  hasOnlyStations: boolean;
}

export function traitsOf(profile: Profile): GymTraits {
  const has = (...pieces: Equipment[]) => gearOf(profile).some((piece) => pieces.includes(piece));
  return {
    oneDumbbellPair: !has("machine", "cable"),
    hasOnlyStations: !has("dumbbell", "barbell", "kettlebell"),
  };
}

/** Moves of one class can usually share a pair of dumbbells. */
const weightClassOf = perExercise((exercise): "light" | "medium" | "heavy" => {
  if (isSmallLift(exercise) && exercise.movement !== "chest_fly" && exercise.movement !== "pullover")
    return "light";
  const isHeavy = isBigLift(exercise) || ["shrug", "carry", "calf_raise"].includes(exercise.movement);
  return isHeavy ? "heavy" : "medium";
});

/** Two moves that take one dumbbell each can have a handle apiece. */
const needsReloading = (a: Exercise, b: Exercise) =>
  a.equipment[0] === "dumbbell" &&
  b.equipment[0] === "dumbbell" &&
  (a.perHand || b.perHand) &&
  weightClassOf(a) !== weightClassOf(b);

/** A pair should hold neither two stations of a busy gym nor one pair of dumbbells at two weights. */
export function pairMerit(a: Exercise, b: Exercise, { oneDumbbellPair, hasOnlyStations }: GymTraits): number {
  if (needsBarbell(b))
    return isAtStation(a)
      ? PAIR.barbellWithStation
      : isCompound(b)
        ? PAIR.barbellLiftInSlotB
        : PAIR.barbellIsolationInSlotB;
  if (isAtStation(b) && !hasOnlyStations)
    return isAtStation(a) ? PAIR.twoStations : needsBarbell(a) ? PAIR.stationWithBarbell : 0;
  return oneDumbbellPair && needsReloading(a, b) ? PAIR.reloadingDumbbells : 0;
}
