import type { Exercise } from "../catalog";
import type { Unit } from "../profile";
import { learnedRack, type UsualRack } from "./learnedRack";
import type { OwnEquipment } from "./ownEquipment";
import { barbellFor, sideTotals, type Barbell } from "./plates";
import type { Rack } from "./rack";
import { exactValue, roundedValue, type Weight } from "./weight";

export const SMALL_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };

const USUAL_RACKS: Record<"dumbbell" | "kettlebell" | "stack" | "added", Record<Unit, UsualRack>> = {
  dumbbell: {
    kg: {
      unit: "kg",
      loads: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
      step: 2.5,
      evenStep: 2,
      isStandard: true,
      widestStep: 5,
    },
    lb: {
      unit: "lb",
      loads: [2.5, 5, 7.5, 10, 12.5, 15, 17.5, 20],
      step: 5,
      isStandard: true,
      widestStep: 10,
    },
  },
  kettlebell: {
    kg: { unit: "kg", loads: [4, 6, 8, 10, 12, 14, 16], step: 4, isStandard: true, widestStep: 4 },
    lb: { unit: "lb", loads: [5], step: 5, isStandard: true, widestStep: 9 },
  },
  stack: {
    kg: { unit: "kg", loads: [2.5], step: 2.5, widestStep: 10 },
    lb: { unit: "lb", loads: [5], step: 5, widestStep: 20 },
  },
  added: {
    kg: { unit: "kg", loads: [1.25, 2.5], step: 2.5, widestStep: 2.5 },
    lb: { unit: "lb", loads: [2.5, 5], step: 5, widestStep: 5 },
  },
};

/** What the log shows of the weights that an exercise is loaded with. */
export interface SeenWeights {
  /** Each once, in the trainee's unit. */
  lifted: readonly number[];
  /** What other exercises lifted from the same dumbbells or kettlebells. */
  shared: readonly number[];
  /** Where on the rack the trainee works. */
  aroundKg: number;
  /** The lightest working set, which may reveal a lighter bar. */
  lightest: Weight | null;
}

const NOTHING_SEEN: SeenWeights = { lifted: [], shared: [], aroundKg: 0, lightest: null };

/** The hand weights that an exercise shares with every other that uses them, if it has any. */
export function handWeightsOf({ loadType, equipment }: Exercise): "dumbbell" | "kettlebell" | null {
  const carrier = equipment[0];
  return loadType === "external" && (carrier === "dumbbell" || carrier === "kettlebell") ? carrier : null;
}

/** A machine or a cable, whose loads differ from one make to the next. */
export const usesStack = ({ loadType, equipment: [carrier] }: Exercise): boolean =>
  loadType === "external" && (carrier === "machine" || carrier === "cable");

function barRack({ unit, bar, plates }: Barbell, own: OwnEquipment | null, seen: SeenWeights): Rack {
  const { lightest } = seen;
  const lifted = lightest && (lightest.unit === unit ? exactValue : roundedValue)(lightest.weightKg, unit);
  const bars = lifted && lifted < bar ? [lifted, bar] : [bar];
  if (plates === own?.plates) {
    const loads = new Set(bars.flatMap((empty) => sideTotals(plates).map((side) => empty + 2 * side)));
    return { unit, loads: [...loads].sort((a, b) => a - b), step: null };
  }
  const step = SMALL_STEP[unit];
  const [first = bar] = bars;
  const upTo = (from: number, end: number) =>
    Array.from({ length: Math.ceil((end - from) / step) }, (_, index) => from + index * step);
  // Whatever made the working weight, a pair of small plates more makes the next.
  const working = exactValue(seen.aroundKg, unit);
  const last = working > bar && seen.lifted.includes(working) ? working : bar;
  return { unit, loads: [...upTo(first, bar), ...upTo(bar, last), last], step };
}

/** The loads of an exercise: those that the trainee listed, or else what the log shows, or else a usual gym's. */
export function rackFor(exercise: Exercise, unit: Unit, own: OwnEquipment | null, seen = NOTHING_SEEN): Rack {
  const barbell = barbellFor(exercise, unit, own);
  if (barbell) return barRack(barbell, own, seen);

  const handWeights = handWeightsOf(exercise);
  const listed = handWeights ? (own?.[`${handWeights}s`] ?? []) : [];
  if (own && listed.length > 0)
    return { unit: own.unit, loads: [...listed].sort((a, b) => a - b), step: null };

  const usual = USUAL_RACKS[handWeights ?? (exercise.loadType === "bodyweight" ? "added" : "stack")][unit];
  const rack = learnedRack(usual, seen, exactValue(seen.aroundKg, unit));
  return exercise.loadType === "external" ? rack : { ...rack, loads: [0, ...rack.loads] };
}
