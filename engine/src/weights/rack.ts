import type { Exercise } from "../catalog";
import type { Unit } from "../profile";
import type { OwnEquipment } from "./ownEquipment";
import { barbellFor, sideTotals } from "./plates";
import { exactValue, mostIn, weightOf, type Weight } from "./weight";

/** The loads that can really be made for an exercise. */
export interface Rack {
  unit: Unit;
  /** Ascending, never empty. */
  loads: readonly number[];
  /** The step by which loads go on past the last; null on a rack that the trainee listed, which ends there. */
  step: number | null;
}

export const SMALL_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };

const GYM_RACKS: Record<"dumbbell" | "kettlebell", Record<Unit, Rack>> = {
  dumbbell: {
    kg: { unit: "kg", loads: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10], step: 2.5 },
    lb: { unit: "lb", loads: [2.5, 5, 7.5, 10, 12.5, 15, 17.5, 20], step: 5 },
  },
  kettlebell: {
    kg: { unit: "kg", loads: [4, 6, 8, 10, 12, 14, 16], step: 4 },
    lb: { unit: "lb", loads: [5], step: 5 },
  },
};

export const usesBarbell = (exercise: Exercise): boolean =>
  exercise.equipment[0] === "barbell" && exercise.loadType === "external";

export function rackFor(exercise: Exercise, unit: Unit, own: OwnEquipment | null): Rack {
  if (exercise.loadType !== "external") return { unit, loads: [0], step: SMALL_STEP[unit] };
  const carrier = exercise.equipment[0];
  if (carrier === "barbell") {
    const { unit: barUnit, bar, plates } = barbellFor(unit, own);
    return plates === own?.plates
      ? { unit: barUnit, loads: sideTotals(plates).map((side) => bar + 2 * side), step: null }
      : { unit: barUnit, loads: [bar], step: SMALL_STEP[barUnit] };
  }
  if (carrier === "dumbbell" || carrier === "kettlebell") {
    const listed = own?.[`${carrier}s`] ?? [];
    return own && listed.length > 0
      ? { unit: own.unit, loads: [...listed].sort((a, b) => a - b), step: null }
      : GYM_RACKS[carrier][unit];
  }
  return { unit, loads: [SMALL_STEP[unit]], step: SMALL_STEP[unit] };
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
