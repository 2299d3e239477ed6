import type { Exercise, Muscle } from "../../catalog";
import { FOCUS_MUSCLES, type FocusArea } from "../../profile";
import { dayKindsFor } from "../muscles";
import { WEEKS_PER_CYCLE } from "../phases";
import type { FocusMoves } from "../types";
import { bestFor, type Criteria, type Vacancy } from "./choice";
import { canShareBlock, hasTwin } from "./clashes";
import { exercisesOf, FEWEST_SETS, isMainLift, LENGTH, MOST_BLOCKS, movesOf, type Block } from "./model";
import type { Candidate } from "./pool";
import { roleLike, ROLES, type Role } from "./roles";
import { RoomMaker, secondsOverWhenLean, worksFocus } from "./room";
import { CEILINGS, type GrowingDay, type Workload } from "./workload";

/** Lead muscles whose moves can take turns in one block, because one partner opposes them all. */
interface FocusBlockRecipe {
  leads: readonly Muscle[];
  partner: Role;
}

// prettier-ignore
const RECIPES: Record<FocusArea, readonly FocusBlockRecipe[]> = {
  chest:      [{ leads: ["chest"], partner: ROLES.lightPull }],
  back:       [{ leads: FOCUS_MUSCLES.back, partner: ROLES.lightPush }],
  shoulders:  [{ leads: ["side_delts", "front_delts"], partner: ROLES.lightPull }, { leads: ["rear_delts"], partner: ROLES.lightPush }],
  arms:       [{ leads: ["biceps"], partner: ROLES.secondTriceps }, { leads: ["triceps"], partner: ROLES.secondCurl }],
  core:       [{ leads: FOCUS_MUSCLES.core, partner: ROLES.lowerBack }],
  glutes:     [{ leads: ["glutes"], partner: ROLES.gluteRest }],
  quads:      [{ leads: ["quads"], partner: ROLES.lightHips }],
  hamstrings: [{ leads: ["hamstrings"], partner: ROLES.legExtension }],
  calves:     [{ leads: ["calves"], partner: ROLES.abs }],
};

export const ROTATION = { fewest: 3, most: 4 };
/** A fourth move joins the rotation only if it is about as good as the third. */
const FOURTH_MOVE_SLACK = 12;
/** Points, on the scale of `merit.ts`. */
const MOVE_COST = { heldLastCycle: 10, twin: 30, oneSideInShortSession: 25 };
const DAY_COST = {
  perSecondOver: 0.3,
  perSet: 1,
  anotherFocus: 60,
  full: 100,
  wrongKind: 500,
  overCeiling: 800,
  perSecondWithNoRoom: 10,
  missingMove: 5000,
};

interface Placement {
  day: GrowingDay;
  recipe: FocusBlockRecipe;
  rotation: Exercise[];
  cost: number;
}

/** What the cycle has already settled about focus. */
export interface FocusHistory {
  planned: FocusMoves;
  /** Every exercise of the previous cycle's last week. */
  lastWeek: readonly string[];
}

/** A move for each week, keeping those already planned. It is never one that the week before held. */
function takeTurns(rotation: Exercise[], planned: readonly string[], lastWeek: readonly string[]): string[] {
  const turns: string[] = [];
  const queue = rotation.map(({ id }) => id);
  for (let week = 0; week < WEEKS_PER_CYCLE; week++) {
    const held = week === 0 ? lastWeek : [turns[week - 1], planned[week - 1]];
    const fresh = queue.filter((id) => !held.includes(id));
    const id = fresh.find((other) => other === planned[week]) ?? fresh[0] ?? queue[0] ?? "";
    turns.push(id);
    queue.push(...queue.splice(queue.indexOf(id), 1));
  }
  return turns;
}

/** Time is allowed for the rotation's slowest move. */
const focusBlock = (rotation: Exercise[], partner: Exercise, sets: number): Block => ({
  blockNo: Number.MAX_SAFE_INTEGER,
  a: {
    slot: "A",
    exercise: rotation.reduce((slowest, move) => (move.unilateral ? move : slowest)),
    sets,
    rotation,
  },
  b: { slot: "B", exercise: partner, sets: FEWEST_SETS },
  rests: "usual",
  isMakeshift: false,
});

class FocusPlanner {
  /** Moves that have their turns in a focus block, and so no other place in the week. */
  private readonly rotating = new Set<Exercise>();

  constructor(
    private readonly week: Workload,
    private readonly criteria: Criteria,
    private readonly history: FocusHistory,
  ) {}

  /** Adds the area's block on the day that suits it best. Null when the gym has no move, or no partner, for one. */
  addBlock(area: FocusArea): string[] | null {
    const { week, history } = this;
    const { experience, sessionMinutes } = week.setting.profile;
    const placements = this.optionsFor(area)
      .flatMap(({ recipe, free }) => week.days.map((day) => this.placementIn(day, recipe, free)))
      .sort((a, b) => a.cost - b.cost);
    for (const { day, recipe, rotation } of placements) {
      const partner = this.partnerFor(rotation, recipe.partner, day);
      if (!partner) continue;
      for (const move of rotation) this.rotating.add(move);
      const sets = experience === "beginner" || sessionMinutes === 30 ? FEWEST_SETS : FEWEST_SETS + 1;
      week.putIn(day, { ...focusBlock(rotation, partner, sets), focus: area });
      return takeTurns(rotation, history.planned[area] ?? [], history.lastWeek);
    }
    return null;
  }

  /** The isolation moves that could take turns, and that the week holds nowhere else. */
  private movesFor(area: FocusArea, { leads }: FocusBlockRecipe) {
    const { pool, profile } = this.criteria;
    const held = new Set(exercisesOf(...this.week.days));
    const all = ([] as Candidate[])
      .concat(...leads.map(pool.ledBy))
      .filter(
        ({ exercise }) =>
          exercise.pattern === (area === "core" ? "core" : "isolation") && !this.rotating.has(exercise),
      )
      .map(({ exercise, merit }) => {
        const wasHeld = this.history.lastWeek.includes(exercise.id);
        const isSlow = exercise.unilateral && profile.sessionMinutes <= 45;
        const cost =
          (wasHeld ? MOVE_COST.heldLastCycle : 0) + (isSlow ? MOVE_COST.oneSideInShortSession : 0) - merit;
        return { exercise, wasHeld, cost };
      });
    return { free: all.filter(({ exercise }) => !held.has(exercise)), all };
  }

  /** The recipes that have a full rotation. Failing one, the recipe with the most moves takes them from the week. */
  private optionsFor(area: FocusArea) {
    const options = RECIPES[area].map((recipe) => ({ recipe, ...this.movesFor(area, recipe) }));
    const isFull = ({ free }: (typeof options)[number]) =>
      free.length >= ROTATION.fewest && free.some(({ wasHeld }) => !wasHeld);
    if (options.some(isFull)) return options.filter(isFull);
    const [richest] = options.sort((a, b) => b.all.length - a.all.length);
    if (!richest) return [];
    const reserved = richest.all.map(({ exercise }) => exercise);
    for (const move of richest.all
      .filter((some) => !richest.free.includes(some))
      .sort((a, b) => a.cost - b.cost)) {
      const isWanted = richest.free.length < ROTATION.fewest || (!isFull(richest) && !move.wasHeld);
      if (isWanted && !this.criteria.pool.isArriving(move.exercise) && this.freeUp(move.exercise, reserved))
        richest.free.push(move);
    }
    return options.filter(({ free }) => free.length > 0);
  }

  private placementIn(
    day: GrowingDay,
    recipe: FocusBlockRecipe,
    moves: ReturnType<FocusPlanner["movesFor"]>["free"],
  ): Placement {
    const { week } = this;
    const session = exercisesOf(day);
    const movements = session.map(({ movement }) => movement);
    const isTwin = (exercise: Exercise) =>
      movements.includes(exercise.movement) && hasTwin(exercise, session);
    const ranked = moves
      .map((move) => (isTwin(move.exercise) ? { ...move, cost: move.cost + MOVE_COST.twin } : move))
      .sort((a, b) => a.cost - b.cost);
    const limit = (ranked[ROTATION.fewest - 1]?.cost ?? 0) + FOURTH_MOVE_SLACK;
    const chosen = ranked
      .slice(0, ROTATION.most)
      .filter(({ cost }, at) => at < ROTATION.fewest || cost < limit);
    const opener = ranked.find(({ wasHeld }) => !wasHeld);
    if (opener && !chosen.includes(opener)) chosen.splice(ROTATION.most - 1, 1, opener);

    const [lead = "abs"] = recipe.leads;
    const secondsOver = week.seconds(day) - week.setting.profile.sessionMinutes * 60 * LENGTH.least;
    const isCrowded =
      recipe.leads.some((muscle) => day.tally.of(muscle) + FEWEST_SETS > CEILINGS.muscle.session) ||
      (recipe.leads === FOCUS_MUSCLES.back && day.tally.of("back") + FEWEST_SETS > CEILINGS.back.session);
    const rotation = chosen.map(({ exercise }) => exercise);
    const cost =
      chosen.reduce((sum, move) => sum + move.cost, 0) / chosen.length +
      DAY_COST.missingMove * Math.max(0, ROTATION.fewest - chosen.length) +
      DAY_COST.perSecondOver * Math.max(0, secondsOver) +
      DAY_COST.perSet * day.tally.sets +
      (day.blocks.some(({ focus }) => focus) ? DAY_COST.anotherFocus : 0) +
      (day.blocks.length >= MOST_BLOCKS ? DAY_COST.full : 0) +
      (dayKindsFor(lead).includes(day.kind) ? 0 : DAY_COST.wrongKind) +
      DAY_COST.perSecondWithNoRoom * this.secondsLacking(day, rotation) +
      (isCrowded ? DAY_COST.overCeiling : 0);
    return { day, recipe, rotation, cost };
  }

  /** How far the day would run over with a block for the rotation, after every cut that spares its main lifts. */
  private secondsLacking(day: GrowingDay, rotation: Exercise[]): number {
    const { pool, profile } = this.criteria;
    const [first] = rotation;
    if (!first || profile.sessionMinutes === 30) return 0;
    const staying = day.blocks.filter(
      ({ a, b, focus }, at) =>
        at < 2 || focus || isMainLift(a) || pool.isArriving(a.exercise) || pool.isArriving(b.exercise),
    );
    return secondsOverWhenLean([...staying, focusBlock(rotation, first, FEWEST_SETS)], this.week);
  }

  /** A light move that opposes the whole rotation. */
  private partnerFor(rotation: Exercise[], role: Role, day: GrowingDay): Exercise | undefined {
    const { criteria } = this;
    const accepts = (exercise: Exercise) =>
      !this.rotating.has(exercise) &&
      rotation.every((move) => canShareBlock(move, exercise, criteria.profile));
    const vacancy = {
      slot: "B",
      role,
      isLight: true,
      partner: rotation[0],
      session: exercisesOf(day),
      accepts,
    } as const;
    return this.bestWithRoom(vacancy, day);
  }

  /** Prefers a move whose muscle has sets to spare. */
  private bestWithRoom(vacancy: Vacancy, day: GrowingDay): Exercise | undefined {
    const accepts = (exercise: Exercise) =>
      (vacancy.accepts?.(exercise) ?? true) && this.week.hasRoomFor(day, exercise);
    return bestFor({ ...vacancy, accepts }, this.criteria) ?? bestFor(vacancy, this.criteria);
  }

  /** Gives each of a move's regular places to a stand-in. False, and no change, when one of them has none. */
  private freeUp(old: Exercise, reserved: readonly Exercise[]): boolean {
    const { week, criteria, rotating } = this;
    const changes = week.days.flatMap((day) =>
      day.blocks.flatMap((block) =>
        [block.a, block.b]
          .filter(({ exercise }) => exercise === old)
          .map((move) => {
            const { slot } = move;
            const { exercise: partner, rotation = [partner] } = slot === "A" ? block.b : block.a;
            const accepts = (exercise: Exercise) =>
              !rotating.has(exercise) &&
              !reserved.includes(exercise) &&
              rotation.every((other) => canShareBlock(other, exercise, criteria.profile)) &&
              (!isMainLift({ slot, exercise }) || dayKindsFor(exercise.muscles[0]).includes(day.kind));
            const vacancy = {
              slot,
              role: roleLike(old),
              isLight: true,
              partner,
              session: exercisesOf(day),
              accepts,
            };
            return { day, block, move, standIn: this.bestWithRoom(vacancy, day) };
          }),
      ),
    );
    if (changes.some(({ standIn }) => !standIn)) return false;
    for (const { day, block, move, standIn = old } of changes) {
      week.changeExercise(day, move, standIn);
      if (!block.focus)
        week.changeSets(day, move, FEWEST_SETS + (worksFocus(standIn, criteria) ? 1 : 0) - move.sets);
    }
    return true;
  }
}

/**
 * Gives each focus muscle's exercises a set more, adds a block for each area, and makes room for it all.
 * Returns that block's slot A for each week.
 */
export function applyFocus(week: Workload, criteria: Criteria, history: FocusHistory): FocusMoves {
  const { focusAreas } = criteria.profile;
  const turns: FocusMoves = {};
  if (focusAreas.length === 0) return turns;
  for (const day of week.days)
    movesOf(day)
      .filter(({ exercise }) => worksFocus(exercise, criteria))
      .forEach((move) => week.changeSets(day, move, 1));
  const planner = new FocusPlanner(week, criteria, history);
  for (const area of focusAreas) turns[area] = planner.addBlock(area) ?? [];
  new RoomMaker(week, criteria).run();
  return turns;
}
