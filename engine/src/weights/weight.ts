import type { Unit } from "../profile";

/** Unrounded kilograms, with the unit that the weight was typed in. */
export interface Weight {
  weightKg: number;
  unit: Unit;
}

export const MOST_KG = 1000;
const KG_PER: Record<Unit, number> = { kg: 1, lb: 0.45359237 };

/** Weights closer than this are the same weight: it absorbs floating-point error and nothing else. */
export const KG_TOLERANCE = 1e-6;

export const weightOf = (value: number, unit: Unit): Weight => ({ weightKg: value * KG_PER[unit], unit });

/** Kilograms in a unit, rid of floating-point error but not rounded for display. */
export const exactValue = (kg: number, unit: Unit): number => Math.round((kg / KG_PER[unit]) * 1e6) / 1e6;

export const nearestHalf = (value: number): number => Math.round(value * 2 + KG_TOLERANCE) / 2;

/** A computed figure, such as a volume or an estimated 1RM, to the nearest 0.5. */
export const roundedValue = (kg: number, unit: Unit): number => nearestHalf(exactValue(kg, unit));

/** As typed in the weight's own unit, and to the nearest 0.5 in the other. */
export const shownValue = (weight: Weight, unit: Unit): number =>
  weight.unit === unit ? exactValue(weight.weightKg, unit) : roundedValue(weight.weightKg, unit);

export const formatWeight = (weight: Weight, unit: Unit): string => `${shownValue(weight, unit)} ${unit}`;

export const formatKg = (kg: number, unit: Unit): string => `${roundedValue(kg, unit)} ${unit}`;

/** A total in whole units, its thousands set apart by a narrow space, which no locale reads as a decimal mark. */
export const formatVolume = (kg: number, unit: Unit): string =>
  `${String(Math.round(exactValue(kg, unit))).replace(/\B(?=(\d{3})+$)/g, "\u202f")} ${unit}`;

export const isSameWeight = (a: Weight, b: Weight): boolean =>
  Math.abs(a.weightKg - b.weightKg) < KG_TOLERANCE;

export const isHeavier = (a: Weight, b: Weight): boolean => a.weightKg - b.weightKg >= KG_TOLERANCE;

/** The heaviest weight that can be logged, in whole units. */
export const mostIn = (unit: Unit): number => Math.floor(exactValue(MOST_KG, unit));
