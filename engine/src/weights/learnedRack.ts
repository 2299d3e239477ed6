import type { Rack } from "./rack";

/** What is assumed of a kind of rack until the log shows otherwise. */
export interface UsualRack extends Rack {
  step: number;
  /** The step of the other common make, which an even weight that is not on this one gives away. */
  evenStep?: number;
  /** Its loads are much the same everywhere, so an odd weight is one more of them and shifts no other. */
  isStandard?: boolean;
  /** A wider gap between two lifted weights is a jump over several loads, not the rack's step. */
  widestStep: number;
}

/** How many lifted weights, the nearest first, say what the step is. */
const WITNESSES = 6;
/** A gap is taken for the rack's step only up to this share of the weight, */
const WIDEST_SHARE = 1 / 3 + 1e-6;
/** or this share, where it is the only gap. */
const WIDEST_LONE_SHARE = 0.15;
/** A gap under this share of a step is an add-on plate or another gym's weight, and no step. */
const NEAR_ENOUGH = 0.75;

const ascending = (a: number, b: number) => a - b;
const tidy = (value: number) => Math.round(value * 100) / 100;

/** The values of an ascending list that are nearest to `to`, the lighter on a tie. Still ascending. */
function nearestIn(sorted: readonly number[], to: number, count: number): number[] {
  let start = 0;
  while (to - (sorted[start] ?? to) > (sorted[start + count] ?? Infinity) - to) start++;
  return sorted.slice(start, start + count);
}

/** The usual rack's step upward from a value, and whether the value is one of its loads. */
function usualAt({ loads, step }: UsualRack, value: number): { step: number; isLoad: boolean } {
  const above = loads.findIndex((load) => load > value);
  if (above < 0) return { step, isLoad: (value - (loads.at(-1) ?? 0)) % step === 0 };
  const below = loads[above - 1] ?? 0;
  return { step: (loads[above] ?? 0) - below, isLoad: below === value };
}

/** The middle gap between the weights lifted near an anchor, if it can be the step of a rack. */
function stepShownBy(
  lifted: readonly number[],
  anchor: number,
  narrowest: number,
  widest: number,
): number | null {
  const near = nearestIn(lifted, anchor, WITNESSES);
  const gaps = near
    .slice(1)
    .map((value, index) => tidy(value - (near[index] ?? 0)))
    .filter((gap) => gap >= narrowest)
    .sort(ascending);
  // Of two middle gaps, the wider: 39, 45 and 52 are a stack of 15 lb plates, and 59 is next.
  const [lower = 0, upper = 0] = [gaps[(gaps.length - 1) >> 1], gaps[gaps.length >> 1]];
  const gap = upper - lower <= 1 ? upper : lower;
  const share = gaps.length > 1 ? WIDEST_SHARE : WIDEST_LONE_SHARE;
  return gap > 0 && gap <= Math.min(widest, anchor * share) ? gap : null;
}

/**
 * A rack with every weight that was lifted on it and, between and beyond them, the step that they show near
 * `around`. `shared` holds what other exercises lifted from the same rack. Those work at other weights, so their
 * gaps can show a finer step than the usual one, but never a wider.
 */
export function learnedRack(
  usual: UsualRack,
  { lifted, shared }: { lifted: readonly number[]; shared: readonly number[] },
  around: number,
): Rack {
  const known = [...new Set([...lifted, ...shared])].sort(ascending);
  const [anchor] = nearestIn(known, around, 1);
  if (anchor === undefined) return usual;
  const expected = usualAt(usual, anchor);
  const narrowest = expected.step * NEAR_ENOUGH;
  const step =
    stepShownBy([...lifted].sort(ascending), anchor, narrowest, usual.widestStep) ??
    stepShownBy(known, anchor, narrowest, expected.step) ??
    (expected.isLoad || anchor % 2 !== 0
      ? expected.step
      : Math.min(expected.step, usual.evenStep ?? Infinity));
  const isUsual = step === expected.step && (expected.isLoad || usual.isStandard);

  const guessed = isUsual ? [...usual.loads] : [tidy(anchor - Math.floor(anchor / step - 0.5) * step)];
  const onward = isUsual ? usual.step : step;
  const end = (known.at(-1) ?? 0) + onward / 2;
  for (let load = guessed.at(-1) ?? 0; load < end;) guessed.push((load = tidy(load + onward)));

  // A guess gives way to a lifted weight beside it. Both lists ascend, so one pass merges them.
  const clearance = step * (isUsual ? 1 - NEAR_ENOUGH : NEAR_ENOUGH);
  const loads: number[] = [];
  let next = 0;
  for (const load of guessed) {
    while ((known[next] ?? Infinity) <= load) loads.push(known[next++] ?? 0);
    const gap = Math.min(load - (known[next - 1] ?? -Infinity), (known[next] ?? Infinity) - load);
    if (gap >= clearance) loads.push(load);
  }
  return { unit: usual.unit, loads, step: onward };
}
