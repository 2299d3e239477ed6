import { exerciseById, MOVEMENTS, type Exercise, type Movement } from "../../catalog";
import { PlanError } from "../errors";
import { areAntagonists, isCompound } from "../muscles";
import type { Lineup } from "../types";
import { crowdingMerit, mainLiftMerit, needsBarbell, partnerMerit } from "./merit";
import { FEWEST_BLOCKS, FEWEST_SETS, placeOf, type Block, type Day, type Setting } from "./model";
import type { Pool } from "./pool";
import { ROLES, type Role } from "./roles";
import { templatesFor } from "./templates";

export interface Brief extends Setting {
  pool: Pool;
  /** Exercises that keep their place if they still fit. */
  pinned: Lineup;
  /** Points off for exercises that should make way for others, by id. */
  stale: ReadonlyMap<string, number>;
  /** Above 0, it breaks near-ties its own way. */
  variant: number;
}

const NEXT_MOVEMENT = -3;
const OTHERWISE = -50;
const NEXT_OTHERWISE = -15;
const SECOND_TIME = -17;
const MOST_SPINE_LOADS = 2;

export interface Opening {
  place: string;
  role: Role;
  /** Slot A's exercise, when this is slot B. */
  partner?: Exercise;
  /** The exercises that the session has so far. */
  session: readonly Exercise[];
  accepts?: (exercise: Exercise) => boolean;
}

export function fitsSession(
  exercise: Exercise,
  { session, partner, accepts }: Opening,
  { profile }: Setting,
): boolean {
  if (accepts && !accepts(exercise)) return false;
  let spineLoads = 0;
  let unilaterals = 0;
  for (const other of session) {
    if (other.movement === exercise.movement) return false;
    if (other.loadsSpine) spineLoads += 1;
    if (other.unilateral) unilaterals += 1;
  }
  if (exercise.loadsSpine && spineLoads >= MOST_SPINE_LOADS) return false;
  // One side at a time takes twice as long.
  if (exercise.unilateral && unilaterals >= (profile.sessionMinutes === 30 ? 1 : 3)) return false;
  if (!partner) return true;
  return areAntagonists(partner, exercise) && !(needsBarbell(partner) && needsBarbell(exercise));
}

/** From 0 to 6, fixed for an exercise and a variant. */
function tieBreak(id: string, variant: number): number {
  if (variant === 0) return 0;
  const seed = id.length * 131 + id.charCodeAt(0) * 31 + id.charCodeAt(id.length >> 1);
  return (Math.imul(seed + variant * 7919, 0x9e3779b1) >>> 16) % 7;
}

/** The exercise with the most points for an opening. `uses` counts this week's choices so far. */
export function bestFor(
  opening: Opening,
  brief: Brief,
  uses: ReadonlyMap<Exercise, number> = new Map(),
): Exercise | undefined {
  const { role, partner } = opening;
  let best: Exercise | undefined;
  let most = -Infinity;
  const consider = (movement: Movement, preference: number) => {
    for (const { exercise, merit } of brief.pool.of(movement)) {
      if (!role.leads.includes(exercise.muscles[0])) continue;
      let points = preference + merit + SECOND_TIME * (uses.get(exercise) ?? 0);
      points += tieBreak(exercise.id, brief.variant) - (brief.stale.get(exercise.id) ?? 0);
      points += crowdingMerit(exercise, opening.session, brief);
      if (partner) points += partnerMerit(exercise, partner);
      else if (isCompound(exercise)) points += mainLiftMerit(exercise, brief);
      if (points > most && fitsSession(exercise, opening, brief)) [best, most] = [exercise, points];
    }
  };
  role.movements.forEach((movement, rank) => consider(movement, NEXT_MOVEMENT * rank));
  if (most < OTHERWISE)
    role.otherwise.forEach((movement, rank) => consider(movement, OTHERWISE + NEXT_OTHERWISE * rank));
  // Only a long list of excluded exercises leaves a role with none of its own movements.
  if (!best) for (const movement of MOVEMENTS) consider(movement, 0);
  return best;
}

function pinnedFor(opening: Opening, brief: Brief): Exercise | undefined {
  const id = brief.pinned[opening.place];
  const exercise = id === undefined ? undefined : exerciseById(id);
  return exercise && brief.pool.allows(exercise) && fitsSession(exercise, opening, brief)
    ? exercise
    : undefined;
}

/** Fills every block of the week's templates, at the fewest sets. Sizing decides which are trained. */
export function selectWeek(brief: Brief): Day[] {
  const uses = new Map<Exercise, number>();
  const days = templatesFor(brief.profile).map(({ kind, pairs }, day) => {
    const session: Exercise[] = [];
    const slots = pairs.map(([a, b], block) => ({
      a: { place: placeOf(day + 1, block + 1, "A"), role: ROLES[a], session },
      b: { place: placeOf(day + 1, block + 1, "B"), role: ROLES[b], session },
    }));
    return { kind, slots };
  });
  const slots = days.flatMap((day) => day.slots);
  const chosen = new Map<string, Exercise>();

  const fill = (slot: "a" | "b", choose: (opening: Opening) => Exercise | undefined) => {
    for (const pair of slots) {
      const { place, role, session } = pair[slot];
      const partner = slot === "b" ? chosen.get(pair.a.place) : undefined;
      if (chosen.has(place) || (slot === "b" && !partner)) continue;
      const exercise = choose({ place, role, session, partner });
      if (!exercise) continue;
      chosen.set(place, exercise);
      session.push(exercise);
      uses.set(exercise, (uses.get(exercise) ?? 0) + 1);
    }
  };
  // Exercises that stay are seated first. Of the new ones, the lifts that lead have first pick.
  const stays = (opening: Opening) => pinnedFor(opening, brief);
  const best = (opening: Opening) => bestFor(opening, brief, uses);
  fill("a", stays);
  fill("b", stays);
  fill("a", best);
  fill("b", (opening) => stays(opening) ?? best(opening));

  const moveAt = ({ place }: Opening) => {
    const exercise = chosen.get(place);
    return exercise && { place, exercise, sets: FEWEST_SETS };
  };
  return days.map(({ kind, slots }) => {
    const blocks = slots.flatMap((pair): Block[] => {
      const [a, b] = [moveAt(pair.a), moveAt(pair.b)];
      return a && b ? [{ a, b }] : [];
    });
    if (blocks.length < FEWEST_BLOCKS)
      throw new PlanError("Too few exercises are left for a full session. Allow some again first.");
    return { kind, blocks: inTrainingOrder(blocks) };
  });
}

/** Compound lifts first, for when a role fell to another kind of move than its template expected. */
function inTrainingOrder(blocks: Block[]): Block[] {
  const leads = ({ a }: Block) => isCompound(a.exercise);
  return [...blocks.filter(leads), ...blocks.filter((block) => !leads(block))];
}
