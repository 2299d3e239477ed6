import { exerciseById, type Equipment, type Exercise } from "../catalog";
import { fitsGear } from "../profile";
import { itemsOf } from "./blocks";
import { poolFor } from "./design/pool";
import { bestFor } from "./design/selection";
import type { PlanSession, Programme } from "./types";

/**
 * For training somewhere else: by item id, the best stand-in for each exercise that `gear` rules out, or null where
 * that gym has none. Stand-ins respect the trainee's level, joints and exclusions, and keep the pairs sound.
 */
export function substitutesFor(
  session: Pick<PlanSession, "blocks">,
  { cycle, memory }: Programme,
  gear: readonly Equipment[],
): Map<string, Exercise | null> {
  const setting = { profile: { ...memory.builtFor, gear: [...gear] }, phase: cycle.phase };
  const pool = poolFor(setting, memory.excluded, []);
  const brief = { ...setting, pool, pinned: {}, stale: new Map(), variant: 0 };
  const seated = new Map<string, Exercise>();
  for (const { id, exerciseId } of itemsOf(session))
    if (fitsGear(exerciseById(exerciseId), gear)) seated.set(id, exerciseById(exerciseId));
  const substitutes = new Map<string, Exercise | null>();
  for (const { items } of session.blocks)
    for (const { id, exerciseId } of items.filter((item) => !seated.has(item.id))) {
      const { muscles, movement } = exerciseById(exerciseId);
      const role = { leads: [muscles[0]], movements: [movement], otherwise: [] };
      const partner = items.map((other) => seated.get(other.id)).find(Boolean);
      const substitute = bestFor({ place: "", role, partner, session: [...seated.values()] }, brief);
      substitutes.set(id, substitute ?? null);
      if (substitute) seated.set(id, substitute);
    }
  return substitutes;
}
