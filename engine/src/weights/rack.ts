import type { Unit } from "../profile";
import { exactValue, mostIn, weightOf, type Weight } from "./weight";

/** The loads that can really be made for an exercise. */
export interface Rack {
  unit: Unit;
  /** Ascending, never empty. */
  loads: readonly number[];
  /** The step by which loads go on past the last; null on a rack that the trainee listed, which ends there. */
  step: number | null;
}

export const isOwnRack = (rack: Rack): boolean => rack.step === null;

const HAIR = 1e-4;

/** The loads on either side of a value that is itself no load. */
function neighbours({ unit, loads, step }: Rack, wanted: number): [Weight | null, Weight | null] {
  const value = Math.min(wanted, mostIn(unit) + HAIR);
  const above = loads.findIndex((load) => load > value);
  const last = loads[loads.length - 1] ?? 0;
  const toWeight = (load: number | undefined) =>
    load === undefined || load > mostIn(unit) ? null : weightOf(load, unit);
  if (above >= 0) return [toWeight(loads[above - 1]), toWeight(loads[above])];
  if (step === null) return [toWeight(last), null];
  const below = last + Math.floor((value - last) / step) * step;
  return [toWeight(below), toWeight(below + step)];
}

const justOver = (rack: Rack, kg: number) => neighbours(rack, exactValue(kg, rack.unit) + HAIR);
const justUnder = (rack: Rack, kg: number) => neighbours(rack, exactValue(kg, rack.unit) - HAIR);

export const loadAtMost = (rack: Rack, kg: number): Weight | null => justOver(rack, kg)[0];
export const loadAbove = (rack: Rack, kg: number): Weight | null => justOver(rack, kg)[1];
export const loadBelow = (rack: Rack, kg: number): Weight | null => justUnder(rack, kg)[0];
export const loadAtLeast = (rack: Rack, kg: number): Weight | null => justUnder(rack, kg)[1];

/** The closest load, the lighter on a tie. */
export function nearestLoad(rack: Rack, kg: number): Weight | null {
  const [below, above] = justOver(rack, kg);
  if (!below || !above) return below ?? above;
  return above.weightKg - kg < kg - below.weightKg - HAIR ? above : below;
}
