import type { Exercise, Muscle, Pattern } from "../src/catalog";
import {
  DAYS_PER_WEEK,
  EXPERIENCES,
  GOALS,
  GYMS,
  SESSION_MINUTES,
  UNITS,
  type Profile,
} from "../src/profile";

/** Numbers in [0, 1) named by a key, so that every policy meets the same lifter on the same days. */
export type Luck = (key: string) => number;

const SQUAT_MAX_KG = { beginner: 65, intermediate: 105, advanced: 145 };
const YEARLY_GAIN = { beginner: 0.4, intermediate: 0.15, advanced: 0.05 };
const FEMALE_STRENGTH = 0.65;

/** A one-rep maximum as a share of the squat's. */
const PATTERN_SHARE: Record<Pattern, number> = {
  squat: 1,
  hinge: 1.05,
  push: 0.75,
  pull: 0.7,
  carry: 0.8,
  core: 0.35,
  isolation: 0.35,
};
const LIGHT_LEAD_SHARE: Partial<Record<Muscle, number>> = {
  front_delts: 0.65,
  side_delts: 0.6,
  rear_delts: 0.6,
};
const ONE_LIMB_SHARE = 0.5;
const HAND_WEIGHT_SHARE = 0.8;

const DAILY_SWING = 0.05;
/** On real logs, 3–16 weeks off cost a median of 5%, and a quarter of lifters 13% or more. */
const MOST_LOSS_IN_A_BREAK = 0.23;
const REGAIN_DAYS = 30;

/**
 * The share of a 1RM that can be lifted for r reps is 0.4 + 0.6 × e^(−decay × (r − 1)). The engine assumes Epley's
 * formula, which is another curve, and the same one for everybody.
 */
const ENDLESS_SHARE = 0.4;
const MOST_REPS_DONE = 50;

/** On real logs most lifters stop at a target, and 53% of exercises of three or more sets are straight. */
const STOP_AT_GOAL_SHARE = 0.75;
const STRAIGHT_SHARE = 0.53;

export function drawLifter(luck: Luck) {
  const between = (key: string, low: number, high: number) => low + luck(key) * (high - low);
  const pick = <Option>(key: string, options: readonly Option[]) =>
    options[Math.floor(luck(key) * options.length)] as Option;

  const profile: Profile = {
    gender: pick("gender", ["female", "male"] as const),
    goal: pick("goal", GOALS),
    experience: pick("experience", EXPERIENCES),
    daysPerWeek: pick("days", DAYS_PER_WEEK),
    sessionMinutes: pick("minutes", SESSION_MINUTES),
    equipment: pick("gym", GYMS),
    unit: pick("unit", UNITS),
    focusAreas: [],
    cardioType: "none",
  };
  const squatKg =
    SQUAT_MAX_KG[profile.experience] *
    (profile.gender === "female" ? FEMALE_STRENGTH : 1) *
    between("size", 0.8, 1.2);
  const gain = YEARLY_GAIN[profile.experience] * between("gain", 0.5, 1.5);
  const fatiguePerSet = between("fatigue", 0.01, 0.03);
  const breakStart = Math.floor(between("break start", 60, 280));
  const breakDays = luck("takes a break") < 0.5 ? Math.floor(between("break length", 21, 112)) : 0;

  function form(day: number): number {
    const daysBack = day - breakStart - breakDays;
    const lost = breakDays > 0 ? MOST_LOSS_IN_A_BREAK * luck("loss") ** 2 : 0;
    const trainedDays = daysBack >= 0 ? day - breakDays : day;
    return (
      (1 + gain * Math.sqrt(trainedDays / 365)) *
      (daysBack >= 0 ? 1 - lost * Math.exp(-daysBack / REGAIN_DAYS) : 1)
    );
  }

  function maxKg(exercise: Exercise, day: number): number {
    const { id, pattern, muscles, perHand, unilateral, equipment } = exercise;
    const share =
      PATTERN_SHARE[pattern] *
      (LIGHT_LEAD_SHARE[muscles[0]] ?? 1) *
      (perHand ? ONE_LIMB_SHARE : 1) *
      (unilateral ? ONE_LIMB_SHARE : 1) *
      (equipment[0] === "dumbbell" || equipment[0] === "kettlebell" ? HAND_WEIGHT_SHARE : 1);
    const readiness = 1 + DAILY_SWING * (luck(`sleep ${day}`) + luck(`${id} ${day}`) - 1);
    return squatKg * share * between(`${id} knack`, 0.85, 1.15) * form(day) * readiness;
  }

  const decayOf = ({ id }: Exercise) => between("decay", 0.042, 0.058) * between(`${id} decay`, 0.9, 1.1);
  const stopsAtGoal = luck("stops at the goal") < STOP_AT_GOAL_SHARE;
  const reserveError = Math.round(between("reserve error", -1.5, 1.5));

  return {
    profile,
    isAway: (day: number) =>
      (day >= breakStart && day < breakStart + breakDays) || luck(`busy ${day}`) < 0.05,
    /** The reps to failure on a set, counted from 0. */
    repsPossible(exercise: Exercise, kg: number, day: number, setIndex: number): number {
      const share = kg / (maxKg(exercise, day) * (1 - fatiguePerSet * setIndex));
      const left = (share - ENDLESS_SHARE) / (1 - ENDLESS_SHARE);
      if (left <= 0) return MOST_REPS_DONE;
      return share > 1 ? 0 : Math.min(MOST_REPS_DONE, Math.floor(1 - Math.log(left) / decayOf(exercise)));
    },
    /** The lifter leaves about the week's reps in reserve, but uses them to reach the range. */
    repsDone(possible: number, target: { repLow: number; goal: number; inReserve: number }): number {
      const comfortable = Math.max(target.repLow, possible - Math.max(0, target.inReserve + reserveError));
      return Math.min(possible, comfortable, stopsAtGoal ? target.goal : Infinity);
    },
    /** The set that the lifter likes lighter, if any: the first as a ramp, or the last as a back-off set. */
    lighterSetOf({ id }: Exercise, sets: number): number | null {
      if (sets < 3 || luck(`${id} straight`) < STRAIGHT_SHARE) return null;
      return luck(`${id} ramps`) < 0.5 ? 0 : sets - 1;
    },
    /** A first weight, found by feel and up to 10% off. */
    guessKg: (exercise: Exercise, reps: number, day: number) =>
      maxKg(exercise, day) *
      (ENDLESS_SHARE + (1 - ENDLESS_SHARE) * Math.exp(-decayOf(exercise) * (reps - 1))) *
      between(`${exercise.id} guess`, 0.9, 1.1),
  };
}

export type Lifter = ReturnType<typeof drawLifter>;
