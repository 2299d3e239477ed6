import type { Exercise } from "../catalog";
import type { PlacedItem } from "../plan";
import { HEAVY_REP_HIGH } from "../progression";
import {
  isHeavier,
  KG_TOLERANCE,
  loadAtLeast,
  loadAtMost,
  usesBar,
  type Rack,
  type Weight,
} from "../weights";

interface WarmUpSet extends Weight {
  reps: number;
}

const LAST_BLOCK_WITH_WARM_UP = 2;
const BAR_REPS = 10;
/** A share of the working weight. Any closer, and a step is not worth changing the plates for. */
const SMALLEST_STEP = 0.1;
const RAMP = [
  { share: 0.5, reps: 6 },
  { share: 0.75, reps: 3 },
];
const HEAVY_RAMP = [...RAMP, { share: 0.9, reps: 1 }];

/** Lighter sets that lead up to the session's first heavy lifts. They are shown, never logged. */
export function warmUpSets(
  exercise: Exercise,
  item: Pick<PlacedItem, "blockNo" | "repHigh">,
  working: Weight,
  rack: Rack,
): WarmUpSet[] {
  const isHeavyLift = exercise.heavy && exercise.loadType === "external" && exercise.pattern !== "isolation";
  if (!isHeavyLift || exercise.timed || item.blockNo > LAST_BLOCK_WITH_WARM_UP) return [];
  const steps = (item.repHigh <= HEAVY_REP_HIGH ? HEAVY_RAMP : RAMP).map(({ share, reps }) => ({
    load: loadAtMost(rack, working.weightKg * share),
    reps,
  }));
  if (usesBar(exercise)) steps.unshift({ load: loadAtLeast(rack, 0), reps: BAR_REPS });

  const sets: WarmUpSet[] = [];
  for (const { load, reps } of steps) {
    const leastKg = (sets[sets.length - 1]?.weightKg ?? 0) + working.weightKg * SMALLEST_STEP - KG_TOLERANCE;
    if (load && isHeavier(working, load) && load.weightKg >= leastKg) sets.push({ ...load, reps });
  }
  return sets;
}
