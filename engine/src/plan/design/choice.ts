import type { Exercise } from "../../catalog";
import { antagonistsOf } from "../muscles";
import type { Position } from "../types";
import { canJoinSession, canShareBlock, hasTwin, isTooSlow } from "./clashes";
import { crowdingMerit, loadMerit, pairMerit } from "./merit";
import type { Setting } from "./model";
import type { Candidate, Pool } from "./pool";
import { ROLES, type Role } from "./roles";

/** Everything that ranks exercises, whichever slot they are for. */
export interface Criteria extends Setting {
  pool: Pool;
  /** Points off for exercises that should make way for others, by id. */
  stale?: ReadonlyMap<string, number>;
  /** The same for every rare variant, so that change alone never brings one in. */
  rareVariantCost?: number;
  /** Above 0, it breaks near-ties its own way. */
  variant?: number;
}

/** A slot that needs an exercise. */
export interface Vacancy {
  slot: Position["slot"];
  role: Role;
  /** It is a light antagonist's. */
  isLight?: boolean;
  /** The block's other exercise, once it has one. */
  partner?: Exercise;
  /** The exercises that the session has so far. */
  session: readonly Exercise[];
  /** How often the week has each exercise so far. */
  uses?: ReadonlyMap<Exercise, number>;
  accepts?: (exercise: Exercise) => boolean;
}

/** Points, on the scale of `merit.ts`. */
const POINTS = {
  nextMovement: -3,
  otherwise: -30,
  nextOtherwise: -8,
  anyMoveForTheMuscle: -70,
  anyAntagonist: -130,
  /** Four times as much for a third time or more. */
  secondTimeInWeek: -17,
  twin: -150,
  oneSideInHalfAnHour: -25,
  tooSlow: -180,
  tooSlowInHalfAnHour: -600,
};
const TIE_BREAK_RANGE = 7;

/** Whether the exercise breaks no rule of the pair or the session. */
export const fitsVacancy = (
  exercise: Exercise,
  { session, partner, accepts }: Vacancy,
  { profile }: Setting,
): boolean =>
  (!accepts || accepts(exercise)) &&
  canJoinSession(exercise, session) &&
  (!partner || canShareBlock(partner, exercise, profile));

/** A few points, fixed for an exercise and a variant. */
function tieBreak(id: string, variant: number): number {
  const seed = id.length * 131 + id.charCodeAt(0) * 31 + id.charCodeAt(id.length >> 1);
  return (Math.imul(seed + variant * 7919, 0x9e3779b1) >>> 16) % TIE_BREAK_RANGE;
}

/** Never above 0. A twin's points are not among them. */
function companyPoints(exercise: Exercise, vacancy: Vacancy, criteria: Criteria): number {
  const { session, partner, slot, isLight = false } = vacancy;
  const { profile, pool } = criteria;
  let points =
    crowdingMerit(exercise, session, criteria) +
    loadMerit(exercise, isLight, vacancy.role.isMinor ?? false, criteria);
  if (exercise.unilateral) {
    const isShort = profile.sessionMinutes === 30;
    if (isTooSlow(exercise, session, profile))
      points += isShort ? POINTS.tooSlowInHalfAnHour : POINTS.tooSlow;
    else if (isShort && vacancy.role !== ROLES.singleLeg) points += POINTS.oneSideInHalfAnHour;
  }
  if (!partner) return points;
  return (
    points + (slot === "A" ? pairMerit(exercise, partner, pool.gym) : pairMerit(partner, exercise, pool.gym))
  );
}

/** The exercise with the most points for a vacancy. The search widens while a wider one could find better. */
export function bestFor(vacancy: Vacancy, criteria: Criteria): Exercise | undefined {
  const { role, partner, slot, uses, session } = vacancy;
  const { pool, stale, rareVariantCost = 0, variant = 0 } = criteria;
  const mostTieBreak = variant === 0 ? 0 : TIE_BREAK_RANGE;
  const movements = session.map(({ movement }) => movement);
  let best: Exercise | undefined;
  let most = -Infinity;
  const consider = (candidates: readonly Candidate[], preference: number, anyLead = false) => {
    const isFirst = slot === "A";
    const bestCase = preference + mostTieBreak;
    for (let at = 0; at < candidates.length; at++) {
      const candidate = candidates[at] as Candidate;
      const merit = isFirst ? candidate.leadingMerit : candidate.merit;
      if (merit + bestCase <= most) {
        // Candidates come in the order of slot B's merit.
        if (isFirst) continue;
        return;
      }
      let points = preference + merit;
      const { exercise } = candidate;
      if (!anyLead && !role.leads.includes(exercise.muscles[0])) continue;
      const used = uses?.get(exercise);
      if (used) points += POINTS.secondTimeInWeek * Math.min(2, used) ** 2;
      if (variant > 0) points += tieBreak(exercise.id, variant);
      const staleness = stale?.get(exercise.id) ?? 0;
      points -= exercise.tier === "variant" ? Math.max(staleness, rareVariantCost) : staleness;
      // From here points only fall, so the cheapest checks come first.
      if (points <= most) continue;
      if (movements.includes(exercise.movement) && hasTwin(exercise, session)) points += POINTS.twin;
      if (points <= most || session.includes(exercise)) continue;
      points += companyPoints(exercise, vacancy, criteria);
      if (points <= most || !fitsVacancy(exercise, vacancy, criteria)) continue;
      best = exercise;
      most = points;
    }
  };
  role.movements.forEach((movement, rank) => consider(pool.of(movement), POINTS.nextMovement * rank));
  if (most < POINTS.otherwise)
    role.otherwise.forEach((movement, rank) =>
      consider(pool.of(movement), POINTS.otherwise + POINTS.nextOtherwise * rank),
    );
  if (most < POINTS.anyMoveForTheMuscle)
    role.leads.forEach((lead) => consider(pool.ledBy(lead), POINTS.anyMoveForTheMuscle));
  if (partner && !best)
    for (const lead of antagonistsOf(partner.muscles[0]))
      consider(pool.ledBy(lead), POINTS.anyAntagonist, true);
  return best;
}
