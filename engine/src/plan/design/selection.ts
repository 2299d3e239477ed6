import { exerciseById, isFiller, isSingleLeg, isSmallLift, type Exercise } from "../../catalog";
import { fitsGear, gearOf } from "../../profile";
import { PlanError } from "../errors";
import { isBigLift, isCompound, isHouseholdRow } from "../muscles";
import type { Lineup, LineupEntry } from "../types";
import { bestFor, type Criteria, type Vacancy } from "./choice";
import { hasTwin, isTooSlow } from "./clashes";
import { seatArrivals } from "./earned";
import { canLead } from "./merit";
import {
  FEWEST_BLOCKS,
  FEWEST_SETS,
  isMainLift,
  isThemed,
  type Block,
  type Move,
  type TrainingDay,
} from "./model";
import { roleLike, roleOpposite, ROLES } from "./roles";
import { isLightSeat, Seating, type DaySeats, type Seat, type SeatPair } from "./seating";
import { LAST_RESORTS, RESERVES, type RolePair } from "./templates";

/** What is decided before any exercise is chosen. */
export interface Commitments {
  /** Exercises that keep their place if they still fit. */
  pinned: Lineup;
  /** Harder steps to bring in, each with the places of the move that earned it. */
  arrivals: readonly { step: Exercise; places: Lineup }[];
  /** The pinned exercises are known to fit the session's length. */
  pinsFitTime: boolean;
}

/** An entry's seat. A block that the templates lack was added for it, and is added again. */
function seatFor({ dayNo, blockNo, slot, exerciseId }: LineupEntry, seating: Seating): Seat | undefined {
  const day = seating.days[dayNo - 1];
  const exercise = exerciseById(exerciseId);
  const [own, opposite] = [roleLike, roleOpposite];
  const pair =
    day?.pairs.find((candidate) => candidate.blockNo === blockNo) ??
    (day &&
      seating.addPair(
        day,
        (slot === "A" ? own : opposite)(exercise),
        (slot === "A" ? opposite : own)(exercise),
        blockNo,
      ));
  return pair?.[slot];
}

/** An exercise that had to leave gets its place back as soon as it may. */
function seatPinned(entry: LineupEntry, seating: Seating, criteria: Criteria, pinsFitTime: boolean) {
  const { pool, profile, phase } = criteria;
  const seat = seatFor(entry, seating);
  if (!seat || seat.exercise) return;
  const offer = (exercise: Exercise) =>
    pool.allows(exercise) &&
    (pinsFitTime || !isTooSlow(exercise, seat.day.session, profile)) &&
    seating.offer(seat, exercise);
  const current = exerciseById(entry.exerciseId);
  const original = entry.standsInFor === undefined ? undefined : exerciseById(entry.standsInFor);
  const suitsPhase = (exercise: Exercise) =>
    !isMainLift({ slot: entry.slot, exercise }) || canLead(exercise, phase);
  if (original && suitsPhase(original) && offer(original)) return;
  seat.standsInFor = entry.standsInFor;
  if (!offer(current) && !pool.allows(current) && fitsGear(current, gearOf(profile)))
    seat.standsInFor ??= current.id;
}

/** Below this an exercise is a rare variant, or a makeshift for what the gym has. */
const LEAST_SOUND_MERIT = -60;

const isVerticalPull = ({ movement }: Exercise) => movement === "vertical_pull";

/** The kind of work that the seat should provide however it scores, while the week has none of it. */
function dutyOf({ role }: Seat, { profile }: Criteria) {
  if (role === ROLES.verticalPull) return isVerticalPull;
  if (profile.goal !== "general_fitness") return undefined;
  // With no lunges, single-leg work falls to the hips.
  const providers = profile.spare?.includes("knees")
    ? [ROLES.legCurl, ROLES.hamstringWork]
    : [ROLES.singleLeg];
  return providers.includes(role) ? isSingleLeg : undefined;
}

function bestForDuty(seat: Seat, vacancy: Vacancy, seating: Seating, criteria: Criteria) {
  const duty = dutyOf(seat, criteria);
  if (!duty || seating.days.some(({ session }) => session.some(duty))) return undefined;
  const suitsStrength = (exercise: Exercise) =>
    seat.slot === "A" && duty === isSingleLeg ? exercise.heavy : !isSmallLift(exercise);
  const accepts = (exercise: Exercise) =>
    duty(exercise) &&
    !hasTwin(exercise, vacancy.session) &&
    (criteria.phase !== "strength" || suitsStrength(exercise));
  return bestFor({ ...vacancy, accepts }, criteria);
}

function fillSeat(seat: Seat, seating: Seating, criteria: Criteria, isFirstPick = false) {
  if (seat.exercise) return;
  const vacancy = seating.vacancyAt(seat);
  const dutiful = bestForDuty(seat, vacancy, seating, criteria);
  const best = dutiful ?? bestFor(vacancy, criteria);
  if (!best) return;
  if (!isFirstPick || isBigLift(best) || seat.role.movements.includes(best.movement))
    return dutiful ? void seating.offer(seat, best) : seating.place(seat, best);
  // A light version of the lift still beats a small move. Failing one, the stand-in waits for other roles to pick.
  const { movements, otherwise } = seat.role;
  const sound = [...movements, ...otherwise].flatMap((movement) =>
    criteria.pool
      .of(movement)
      .filter(
        ({ exercise, merit }) =>
          merit > LEAST_SOUND_MERIT && isBigLift(exercise) && canLead(exercise, criteria.phase),
      ),
  );
  const isSound = (exercise: Exercise) =>
    sound.some((some) => some.exercise === exercise) && !hasTwin(exercise, vacancy.session);
  seating.offer(seat, bestFor({ ...vacancy, accepts: isSound }, criteria));
}

/** Slot A picks first. If that leaves slot B with nothing, B does, and a pair that is still short gives its exercise back. */
function completePair({ A, B }: SeatPair, seating: Seating, criteria: Criteria) {
  fillSeat(A, seating, criteria);
  if (A.exercise) fillSeat(B, seating, criteria);
  if (A.exercise && !B.exercise) {
    seating.vacate(A);
    fillSeat(B, seating, criteria);
    if (B.exercise) fillSeat(A, seating, criteria);
  }
  if (!A.exercise) seating.vacate(B);
}

/** Whether a coach would rather leave the seat's block out than train it. */
function isMakeshift(seat: Seat, earlier: readonly Exercise[], { phase, pool }: Criteria): boolean {
  const { exercise, isRepeat } = seat;
  if (!exercise || pool.isEarned(exercise)) return false;
  if (
    isRepeat ||
    isFiller(exercise) ||
    isHouseholdRow(exercise) ||
    exercise.tier === "variant" ||
    hasTwin(exercise, earlier)
  )
    return true;
  return phase === "strength" && isSmallLift(exercise) && !isLightSeat(seat);
}

const moveAt = ({ exercise, standsInFor }: Seat, slot: Move["slot"]): Move | undefined =>
  exercise && { slot, exercise, sets: FEWEST_SETS, standsInFor };

function blocksOf(day: DaySeats, criteria: Criteria): Block[] {
  const blocks: Block[] = [];
  const earlier: Exercise[] = [];
  day.pairs.forEach(({ blockNo, A, B }) => {
    const a = moveAt(A, "A");
    const b = moveAt(B, "B");
    if (!a || !b) return;
    const makeshift = isMakeshift(A, earlier, criteria) || isMakeshift(B, earlier, criteria);
    blocks.push({ blockNo, a, b, rests: "usual", isMakeshift: makeshift });
    earlier.push(a.exercise, b.exercise);
  });
  return blocks;
}

/** When slot A's role fell to a small move and slot B has a big lift, the big lift goes first. */
function putBigLiftFirst({ A, B }: SeatPair, { phase, pool }: Criteria) {
  if (!A.exercise || !B.exercise || isThemed(A.day.kind) || A.role.movements.includes(A.exercise.movement))
    return;
  if (isCompound(A.exercise) || !isBigLift(B.exercise)) return;
  const hasOpener = A.day.pairs
    .slice(0, FEWEST_BLOCKS)
    .some((pair) => pair.A.exercise && isBigLift(pair.A.exercise));
  const gymLoadsWell = pool.of("squat").some(({ exercise }) => exercise.heavy && !exercise.perHand);
  if (canLead(B.exercise, phase) || !hasOpener || !gymLoadsWell)
    [A.exercise, B.exercise] = [B.exercise, A.exercise];
}

function withReserves(day: DaySeats, seating: Seating, criteria: Criteria): Block[] {
  const add = ([a, b]: RolePair) => completePair(seating.addPair(day, ROLES[a], ROLES[b]), seating, criteria);
  const own = blocksOf(day, criteria);
  // In a two-day week, any block may have to make up for what the other day lacks.
  if (seating.days.length > 2 && own.length === day.pairs.length && !own.some((block) => block.isMakeshift))
    return own;
  RESERVES[day.kind].forEach(add);
  for (const roles of LAST_RESORTS) if (day.session.length < 2 * FEWEST_BLOCKS) add(roles);
  if (day.session.length < 2 * FEWEST_BLOCKS)
    throw new PlanError("Too few exercises are left for a full session. Allow some again first.");
  // A further big lift would become a main lift, and stay for good.
  const isExtraLift = ({ blockNo, a }: Block) =>
    isMainLift(a) && !own.some((block) => block.blockNo === blockNo);
  return blocksOf(day, criteria).map((block) =>
    isExtraLift(block) ? { ...block, isMakeshift: true } : block,
  );
}

/** Fills every block of the week's templates, at the fewest sets. Sizing decides which are trained. */
export function selectWeek(
  { pinned, arrivals, pinsFitTime }: Commitments,
  criteria: Criteria,
): TrainingDay[] {
  const seating = new Seating(criteria);
  const leads = ({ slot, exerciseId }: LineupEntry) =>
    isMainLift({ slot, exercise: exerciseById(exerciseId) });
  const comesFirst = (entry: LineupEntry) =>
    leads(entry) || criteria.pool.isEarned(exerciseById(entry.exerciseId));
  const pin = (entry: LineupEntry) => seatPinned(entry, seating, criteria, pinsFitTime);

  pinned.filter(comesFirst).forEach(pin);
  const steps = arrivals.map(({ step, places }) => ({
    step,
    own: places.flatMap((place) => seatFor(place, seating) ?? []),
  }));
  seatArrivals(steps, seating, criteria);
  pinned.filter((entry) => !comesFirst(entry)).forEach(pin);

  // The blocks that every session has get first pick, and of those the lifts that lead.
  const opening = seating.days.flatMap(({ pairs }) => pairs.slice(0, FEWEST_BLOCKS));
  for (const { A } of opening) fillSeat(A, seating, criteria, true);
  for (const pair of [...opening, ...seating.days.flatMap(({ pairs }) => pairs.slice(FEWEST_BLOCKS))])
    completePair(pair, seating, criteria);
  for (const pair of opening) putBigLiftFirst(pair, criteria);
  return seating.days.map((day) => ({
    dayNo: day.dayNo,
    kind: day.kind,
    blocks: withReserves(day, seating, criteria),
  }));
}
