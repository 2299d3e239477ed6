import { exerciseById, type Equipment, type Exercise } from "../catalog";
import { fitsGear } from "../profile";
import { itemsOf } from "./blocks";
import { bestFor } from "./design/choice";
import { poolFor } from "./design/pool";
import { roleLike } from "./design/roles";
import { isBigLift } from "./muscles";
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
  const setting = { profile: { ...memory.builtFor, gear: [...gear] }, phase: cycle.phase, intervals: [] };
  const progressions = memory.progressions.filter(({ fromCycle }) => fromCycle <= cycle.index);
  const criteria = { ...setting, pool: poolFor(setting, { ...memory, progressions, arriving: [] }) };
  const seated = new Map<string, Exercise>();
  for (const { id, exerciseId } of itemsOf(session))
    if (fitsGear(exerciseById(exerciseId), gear)) seated.set(id, exerciseById(exerciseId));
  const substitutes = new Map<string, Exercise | null>();
  for (const { items } of session.blocks)
    for (const [at, { id, exerciseId }] of items.entries()) {
      if (seated.has(id)) continue;
      const original = exerciseById(exerciseId);
      const vacancy = {
        slot: at === 0 ? "A" : "B",
        role: roleLike(original),
        isLight: !isBigLift(original),
        partner: items.map((other) => seated.get(other.id)).find(Boolean),
        session: [...seated.values()],
      } as const;
      const substitute = bestFor(vacancy, criteria);
      substitutes.set(id, substitute ?? null);
      if (substitute) seated.set(id, substitute);
    }
  return substitutes;
}
