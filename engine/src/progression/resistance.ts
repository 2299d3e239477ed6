import type { Exercise } from "../catalog";
import type { Profile } from "../profile";
import { isHeavier, type Weight } from "../weights";

export const DEFAULT_BODY_MASS_KG: Record<Profile["gender"], number> = { female: 65, male: 80, other: 72 };

/** However much help is logged, this share of the body is taken to be lifted. */
const LEAST_BODY_SHARE = 0.1;

/** More weight, or on an assisted move less help. */
export const isHarder = (exercise: Exercise, a: Weight, b: Weight): boolean =>
  exercise.loadType === "assisted" ? isHeavier(b, a) : isHeavier(a, b);

export const easierOf = <Load extends Weight>(exercise: Exercise, a: Load, b: Load): Load =>
  isHarder(exercise, a, b) ? b : a;

export const hardestOf = <Load extends Weight>(exercise: Exercise, loads: readonly Load[]): Load | null =>
  loads.reduce<Load | null>((best, load) => (!best || isHarder(exercise, load, best) ? load : best), null);

/** Nothing is added to the body, so only reps can progress. */
export const isUnloaded = (exercise: Exercise, weight: Weight): boolean =>
  exercise.loadType === "bodyweight" && weight.weightKg === 0;

/** A pull-up or a dip: the whole body is the load. A band's help is unknown, so such a move is left out. */
export const liftsTheBody = ({ loadType, movement, equipment }: Exercise): boolean =>
  loadType === "assisted" ||
  (loadType === "bodyweight" &&
    (movement === "vertical_pull" || (movement === "dip" && equipment.includes("dip_bars"))) &&
    !equipment.includes("band"));

/** What the muscles work against, for a weight as it is logged. */
export function resistanceKg(exercise: Exercise, loggedKg: number, bodyMassKg: number): number {
  if (exercise.loadType === "assisted") return Math.max(bodyMassKg - loggedKg, bodyMassKg * LEAST_BODY_SHARE);
  return liftsTheBody(exercise) ? bodyMassKg + loggedKg : loggedKg;
}

/** The weight to log for a resistance, or none where the body alone is too much or too little. */
export function loggedKgFor(exercise: Exercise, resistance: number, bodyMassKg: number): number {
  if (exercise.loadType === "assisted") return Math.max(0, bodyMassKg - resistance);
  return liftsTheBody(exercise) ? Math.max(0, resistance - bodyMassKg) : resistance;
}
