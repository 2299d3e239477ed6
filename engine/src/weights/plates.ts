import type { Equipment, Exercise } from "../catalog";
import type { Unit } from "../profile";
import type { OwnEquipment, Plates } from "./ownEquipment";
import { exactValue, isHeavier, weightOf, type Weight } from "./weight";

const USUAL_BARS: Partial<Record<Equipment, Record<Unit, number>>> = {
  barbell: { kg: 20, lb: 45 },
  trap_bar: { kg: 25, lb: 55 },
  ez_bar: { kg: 10, lb: 25 },
};

const plenty = (weights: number[]): Plates => weights.map((weight) => ({ weight, pairs: Infinity }));
const GYM_PLATES: Record<Unit, Plates> = {
  kg: plenty([20, 15, 10, 5, 2.5, 1.25]),
  lb: plenty([45, 25, 10, 5, 2.5]),
};

export const usesBar = ({ loadType, equipment: [carrier] }: Exercise): boolean =>
  loadType === "external" && carrier in USUAL_BARS;

export interface Barbell {
  unit: Unit;
  bar: number;
  plates: Plates;
}

/**
 * The bar and plates of a lift, or null if it has no bar. Whatever the trainee has not listed is a gym's, and
 * a listed bar is the straight one.
 */
export function barbellFor(exercise: Exercise, unit: Unit, own: OwnEquipment | null): Barbell | null {
  const [carrier] = exercise.equipment;
  const usual = usesBar(exercise) && USUAL_BARS[carrier];
  if (!usual) return null;
  const listedBar = carrier === "barbell" ? (own?.bar ?? null) : null;
  if (!own || (listedBar === null && own.plates.length === 0)) {
    return { unit, bar: usual[unit], plates: GYM_PLATES[unit] };
  }
  return {
    unit: own.unit,
    bar: listedBar ?? usual[own.unit],
    plates: own.plates.length > 0 ? own.plates : GYM_PLATES[own.unit],
  };
}

const emptyBar = ({ bar, unit }: Barbell): Weight => weightOf(bar, unit);

const sideTotalsCache = new WeakMap<Plates, number[]>();

/** Every total that a limited set of plates can put on one side, ascending. Quarters add up exactly. */
export function sideTotals(plates: Plates): number[] {
  const cached = sideTotalsCache.get(plates);
  if (cached) return cached;
  const totals = new Set([0]);
  for (const { weight, pairs } of plates) {
    for (const total of [...totals]) {
      for (let count = 1; count <= pairs; count++) totals.add(total + count * weight);
    }
  }
  const sorted = [...totals].sort((a, b) => a - b);
  sideTotalsCache.set(plates, sorted);
  return sorted;
}

/** The plates for one side, heaviest first, in the barbell's unit; null if they cannot make the weight. */
function platesPerSide(weight: Weight, barbell: Barbell): number[] | null {
  const plates = [...barbell.plates].sort((a, b) => b.weight - a.weight);
  const deadEnds = new Set<string>();

  // Heaviest first is not enough: 30 from one 20 and two 15s needs the 20 put back.
  function fill(rest: number, index: number): number[] | null {
    if (rest === 0) return [];
    const plate = plates[index];
    if (!plate || deadEnds.has(`${index}:${rest}`)) return null;
    for (let count = Math.min(plate.pairs, Math.floor(rest / plate.weight)); count >= 0; count--) {
      const lighter = fill(rest - count * plate.weight, index + 1);
      if (lighter) return [...Array<number>(count).fill(plate.weight), ...lighter];
    }
    deadEnds.add(`${index}:${rest}`);
    return null;
  }

  const quarters = (exactValue(weight.weightKg, barbell.unit) - barbell.bar) * 2;
  const whole = Math.round(quarters);
  return whole >= 0 && Math.abs(quarters - whole) < 1e-4 ? fill(whole / 4, 0) : null;
}

/** "Each side: 20 + 1.25", or why there is nothing to load. */
export function describePlates(weight: Weight, barbell: Barbell): string {
  const plates = platesPerSide(weight, barbell);
  if (isHeavier(emptyBar(barbell), weight)) return `Under the ${barbell.bar} ${barbell.unit} bar`;
  if (!plates) return "No plates make this";
  if (plates.length === 0) return "Empty bar";
  const kinds = [...new Set(plates)].map((plate) => {
    const count = plates.filter((other) => other === plate).length;
    return count > 1 ? `${count}×${plate}` : plate;
  });
  return `Each side: ${kinds.join(" + ")} ${barbell.unit}`;
}
