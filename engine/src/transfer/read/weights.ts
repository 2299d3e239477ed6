import type { Unit } from "../../profile";
import { exactValue, weightOf, type Weight } from "../../weights";

/** A number in a file, with the unit that the file gives it. */
export interface Written {
  value: number;
  unit: Unit;
}

const OTHER: Record<Unit, Unit> = { kg: "lb", lb: "kg" };
/** Hevy rounds a converted weight to two decimals, not always to the nearest. */
const ROUNDING = 0.0065;

const nearest = (value: number, step: number) => Math.round(value / step) * step;
const isMultiple = (value: number, step: number) => Math.abs(value - nearest(value, step)) < 1e-4;
const isPlates = (value: number) => isMultiple(value, 0.25);
const isTyped = (value: number) => Math.abs(value - nearest(value, 0.001)) < 1e-9;

/** The weight in the other unit that an app would have converted into this number, if there is one. */
function originalOf({ value, unit }: Written): Weight | null {
  const [step, tolerance] = isTyped(value) ? [0.5, ROUNDING] : [0.01, value * 2e-6];
  const other = exactValue(weightOf(value, unit).weightKg, OTHER[unit]);
  const original = weightOf(Math.round(nearest(other, step) * 100) / 100, OTHER[unit]);
  return Math.abs(exactValue(original.weightKg, unit) - value) <= tolerance + 1e-6 ? original : null;
}

/**
 * Apps export every weight in one unit, so 135 lb becomes 61.23492 or 61.24 kg. This gives each weight back as it
 * was typed. A short decimal may be a coincidence, so it counts only in a file where most odd weights convert.
 */
export function weightReader(all: readonly Written[], exactOnly: boolean) {
  const known = { kg: new Map<number, Weight | null>(), lb: new Map<number, Weight | null>() };
  const original = (written: Written) => {
    const cache = known[written.unit];
    if (!cache.has(written.value)) cache.set(written.value, written.value > 0 ? originalOf(written) : null);
    return cache.get(written.value)!;
  };
  const odd = all.filter(({ value }) => !isPlates(value));
  const converts = !exactOnly && odd.filter(original).length > odd.length * 0.7;
  const isConverted = (written: Written) =>
    !isPlates(written.value) && (converts || !isTyped(written.value)) && original(written) !== null;

  /** Reads the weights of one workout. */
  return (workout: readonly Written[]): Weight[] => {
    // 63.5 kg is also 140 lb: it goes with the rest of its workout.
    const converted = converts ? workout.filter(isConverted).length : 0;
    const mostly = converted > workout.filter((written) => written.value > 0 && !original(written)).length;
    return workout.map(
      (written) =>
        ((mostly || isConverted(written)) && original(written)) ||
        weightOf(
          isTyped(written.value) ? Number(written.value.toFixed(3)) : Number(written.value.toFixed(2)),
          written.unit,
        ),
    );
  };
}
