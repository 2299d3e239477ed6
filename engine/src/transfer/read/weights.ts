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
/** Strong has converted at both 0.453592 and 0.45359237. */
const RATE_ERROR = 2e-6;
const FLOAT_ERROR = 1e-6;
const SHARE_CONVERTED = 0.7;

const nearest = (value: number, step: number) => Number((Math.round(value / step) * step).toFixed(3));
const isMultiple = (value: number, step: number) => Math.abs(value - nearest(value, step)) < FLOAT_ERROR / 2;

/** The multiple of `step` in the other unit that converts into this number, if there is one. */
function originalOf({ value, unit }: Written, step: number, tolerance: number): Weight | null {
  const original = weightOf(
    nearest(exactValue(weightOf(value, unit).weightKg, OTHER[unit]), step),
    OTHER[unit],
  );
  return value > 0 && Math.abs(exactValue(original.weightKg, unit) - value) <= tolerance ? original : null;
}

function readingsOf(written: Written, isOwn: boolean) {
  const { value, unit } = written;
  const tolerance = FLOAT_ERROR + (isOwn ? 0 : value * RATE_ERROR);
  // The app takes three decimals. Where a number could have been typed in either unit, the shorter one wins.
  const step = isOwn && !isMultiple(value, 0.001) ? 0.001 : 0.01;
  const certain = isMultiple(value, 0.01) ? null : originalOf(written, step, tolerance);
  return {
    asWritten: weightOf(nearest(value, isMultiple(value, 0.001) ? 0.001 : 0.01), unit),
    isPlates: isMultiple(value, 0.25),
    certain,
    possible: certain ?? (isOwn ? null : originalOf(written, 0.5, ROUNDING)),
  };
}

/**
 * Apps export every weight in one unit, so 135 lb becomes 61.23492 or 61.24 kg. This gives each weight back as it
 * was typed. A short decimal may be a coincidence, so it counts only in a file where most odd weights convert.
 */
export function weightReader(all: readonly Written[], isOwn: boolean) {
  type Readings = ReturnType<typeof readingsOf>;
  const known = { kg: new Map<number, Readings>(), lb: new Map<number, Readings>() };
  function read(written: Written): Readings {
    let readings = known[written.unit].get(written.value);
    if (!readings) known[written.unit].set(written.value, (readings = readingsOf(written, isOwn)));
    return readings;
  }
  const odd = all.map(read).filter(({ isPlates }) => !isPlates);
  const converts = odd.filter(({ possible }) => possible).length > odd.length * SHARE_CONVERTED;

  /** Reads the weights of one workout. */
  return (workout: readonly Written[]): Weight[] => {
    const weights = workout.map(read);
    if (!converts) return weights.map(({ certain, asWritten }) => certain ?? asWritten);
    // 63.5 kg is also 140 lb: it goes with most of its workout.
    const converted = weights.filter(({ isPlates, possible }) => possible && !isPlates).length;
    const mostly =
      converted > weights.filter(({ possible, asWritten }) => !possible && asWritten.weightKg > 0).length;
    return weights.map(({ isPlates, possible, asWritten }) =>
      possible && (mostly || !isPlates) ? possible : asWritten,
    );
  };
}
