import type { Exercise, Movement, Muscle } from "../../catalog";
import { FOCUS_MUSCLES, type FocusArea } from "../../profile";
import { areAntagonists, isBigLift, isCompound } from "../muscles";
import { WEEKS_PER_CYCLE } from "../phases";
import type { FocusMoves, SessionKind } from "../types";
import { FEWEST_SETS, MOST_BLOCKS, movesOf, type Block, type Day } from "./model";
import { ROLES, type Role } from "./roles";
import { bestFor, type Brief } from "./selection";

/** Moves that can take turns in one block, because one partner opposes them all. */
interface Rota {
  leads: readonly Muscle[];
  movements: readonly Movement[];
  partner: Role;
}

interface Recipe {
  days: readonly SessionKind[];
  rotas: readonly Rota[];
}

const PUSH_DAYS: SessionKind[] = ["full_body", "upper", "push"];
const PULL_DAYS: SessionKind[] = ["full_body", "upper", "pull"];
const LEG_DAYS: SessionKind[] = ["full_body", "lower", "legs"];

const rota = (leads: readonly Muscle[], movements: Movement[], partner: Role): Rota => ({
  leads,
  movements,
  partner,
});

// prettier-ignore
const RECIPES: Record<FocusArea, Recipe> = {
  chest:      { days: PUSH_DAYS, rotas: [rota(["chest"], ["chest_fly"], ROLES.lightPull)] },
  back:       { days: PULL_DAYS, rotas: [rota(FOCUS_MUSCLES.back, ["pullover", "scapular_raise"], ROLES.lightPush)] },
  shoulders:  { days: PUSH_DAYS, rotas: [rota(["side_delts", "front_delts"], ["lateral_raise", "front_raise"], ROLES.lightPull),
                                         rota(["rear_delts"], ["rear_delt_fly"], ROLES.lightPush)] },
  arms:       { days: [...PUSH_DAYS, "pull"],
                                 rotas: [rota(["biceps"], ["curl", "hammer_curl"], ROLES.secondTriceps),
                                         rota(["triceps"], ["triceps_extension", "overhead_triceps_extension"], ROLES.secondCurl)] },
  core:       { days: [...PUSH_DAYS, ...PULL_DAYS, ...LEG_DAYS],
                                 rotas: [rota(FOCUS_MUSCLES.core, ["crunch", "leg_raise", "rotation", "anti_rotation", "rollout", "plank", "side_plank"], ROLES.lowerBack)] },
  glutes:     { days: LEG_DAYS,  rotas: [rota(["glutes"], ["hip_extension", "hip_abduction"], ROLES.gluteRest)] },
  quads:      { days: LEG_DAYS,  rotas: [rota(["quads"], ["leg_extension"], ROLES.lightHips)] },
  hamstrings: { days: LEG_DAYS,  rotas: [rota(["hamstrings"], ["leg_curl", "hip_extension"], ROLES.legExtension)] },
  calves:     { days: LEG_DAYS,  rotas: [rota(["calves"], ["calf_raise", "seated_calf_raise"], ROLES.shins)] },
};

const ROTATION = { fewest: 3, most: 4 };
/** A fourth move joins the rotation only if it is about as good as the third. */
const FOURTH_MOVE_SLACK = 12;
const COST = { replacedBlock: 1000, lostFocusWork: 400, lostMainLift: 200, twin: 60, perSet: 1 };

export const focusPlace = (area: FocusArea): string => `focus.${area}`;

const worksFocus = ({ muscles }: Exercise, areas: readonly FocusArea[]): boolean =>
  areas.some((area) => muscles.some((muscle) => FOCUS_MUSCLES[area].includes(muscle)));

interface Placement {
  day: Day;
  /** The day's blocks that stay. */
  kept: Block[];
  rotation: Exercise[];
  partner: Exercise;
  cost: number;
}

/** A full session gives up its least needed block: the latest, sparing focus work, main lifts and earned moves. */
function makeRoom({ blocks }: Day, { profile, pool }: Brief): { kept: Block[]; cost: number } {
  if (blocks.length < MOST_BLOCKS) return { kept: blocks, cost: 0 };
  const [cheapest] = blocks
    .map((block, position) => {
      const essential = position < 2 || block.a.place.startsWith("focus");
      const pair = [block.a.exercise, block.b.exercise];
      const focused = pair.some((exercise) => worksFocus(exercise, profile.focusAreas));
      const prized = isCompound(block.a.exercise) || pair.some(pool.isEarned);
      const loss = (focused ? COST.lostFocusWork : 0) + (prized ? COST.lostMainLift : 0);
      return { block, cost: essential ? Infinity : COST.replacedBlock + loss - position };
    })
    .sort((a, b) => a.cost - b.cost);
  return { kept: blocks.filter((block) => block !== cheapest?.block), cost: cheapest?.cost ?? 0 };
}

function placementIn(day: Day, rota: Rota, taken: ReadonlySet<Exercise>, brief: Brief): Placement | null {
  const { kept, cost } = makeRoom(day, brief);
  const present = movesOf(day).map(({ exercise }) => exercise);
  const session = kept.flatMap(({ a, b }) => [a.exercise, b.exercise]);
  const ranked = rota.movements
    .flatMap((movement) => {
      const twin = session.some((other) => other.movement === movement);
      return brief.pool
        .of(movement)
        .map(({ exercise, merit }) => ({ exercise, cost: (twin ? COST.twin : 0) - merit }));
    })
    .filter(({ exercise }) => rota.leads.includes(exercise.muscles[0]))
    .filter(({ exercise }) => !present.includes(exercise) && !taken.has(exercise))
    .sort((a, b) => a.cost - b.cost);
  const limit = (ranked[ROTATION.fewest - 1]?.cost ?? Infinity) + FOURTH_MOVE_SLACK;
  const chosen = ranked.slice(0, ROTATION.most).filter((move) => move.cost <= limit);
  const [first] = chosen;
  if (!first) return null;
  const rotation = chosen.map(({ exercise }) => exercise);
  const partner = partnerFor(rotation, rota.partner, [...session, ...taken], brief);
  if (!partner) return null;
  const shortfall = Math.max(0, ROTATION.fewest - rotation.length) * 2 * COST.replacedBlock;
  const quality = chosen.reduce((sum, move) => sum + move.cost, 0) / chosen.length;
  const load = kept.reduce((sum, { a, b }) => sum + (a.sets + b.sets) * COST.perSet, 0);
  return { day, kept, rotation, partner, cost: cost + shortfall + quality + load };
}

/** A light move that opposes the whole rotation: no near-twin of the session's if there is one, else any. */
function partnerFor(rotation: Exercise[], role: Role, session: Exercise[], brief: Brief) {
  const accepts = (exercise: Exercise) =>
    !isBigLift(exercise) &&
    !session.includes(exercise) &&
    rotation.every((move) => areAntagonists(move, exercise));
  const opening = { place: "", role, partner: rotation[0], accepts };
  return bestFor({ ...opening, session }, brief) ?? bestFor({ ...opening, session: [] }, brief);
}

/** A move for each week, keeping those already planned. It is never that of the week before. */
function takeTurns(rotation: Exercise[], planned: Record<number, string>): Record<number, string> {
  const turns: Record<number, string> = planned[0] === undefined ? {} : { 0: planned[0] };
  const queue = rotation.map(({ id }) => id);
  for (let week = 1; week <= WEEKS_PER_CYCLE; week++) {
    const fresh = queue.filter((id) => id !== turns[week - 1] && id !== planned[week - 1]);
    const id = fresh.find((other) => other === planned[week]) ?? fresh[0] ?? queue[0] ?? "";
    turns[week] = id;
    queue.push(...queue.splice(queue.indexOf(id), 1));
  }
  return turns;
}

/**
 * Gives each focus muscle's exercises a set more, and adds a block for each area.
 * That block's slot A changes by week, as the returned `turns` say.
 */
export function applyFocus(days: Day[], brief: Brief, planned: FocusMoves): FocusMoves {
  const { focusAreas, experience, sessionMinutes } = brief.profile;
  const turns: FocusMoves = {};
  if (focusAreas.length === 0) return turns;
  for (const move of days.flatMap(movesOf)) if (worksFocus(move.exercise, focusAreas)) move.sets += 1;

  const rotating = new Map<Day, Set<Exercise>>();
  for (const area of focusAreas) {
    const { days: kinds, rotas } = RECIPES[area];
    const [best] = days
      .filter(({ kind }) => kinds.includes(kind))
      .flatMap((day) => rotas.map((rota) => placementIn(day, rota, rotating.get(day) ?? new Set(), brief)))
      .filter((placement) => placement !== null)
      .sort((a, b) => a.cost - b.cost);
    const exercise = best?.rotation[0];
    if (!best || !exercise) continue;
    const sets = experience === "beginner" || sessionMinutes === 30 ? FEWEST_SETS : 3;
    const a = { place: focusPlace(area), exercise, sets };
    const b = { place: "", exercise: best.partner, sets: FEWEST_SETS };
    best.day.blocks = [...best.kept, { a, b }];
    rotating.set(best.day, new Set(best.rotation));
    turns[area] = takeTurns(best.rotation, planned[area] ?? {});
  }
  return turns;
}
