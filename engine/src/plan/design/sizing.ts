import type { Exercise } from "../../catalog";
import type { Profile } from "../../profile";
import { isBigLift, isCompound } from "../muscles";
import { cardioSeconds } from "../time";
import { setCredit, type MuscleGroup } from "../volume";
import {
  FEWEST_SETS,
  isThemed,
  LENGTH,
  MOST_BLOCKS,
  movesOf,
  type Block,
  type Move,
  type Setting,
  type TrainingDay,
} from "./model";
import { coverageFor, floorsFor, LOADED_BACK_WORK, shortfall, type WeekPromise } from "./promises";
import { tagsOf } from "./tally";
import { Workload, type GrowingDay, type Room } from "./workload";

/** Beyond these, time is left unused rather than padded. */
const ENOUGH_SETS: Record<Profile["experience"], { session: number; week: number }> = {
  beginner: { session: 22, week: 96 },
  intermediate: { session: 28, week: 138 },
  advanced: { session: 32, week: 174 },
};

/** Exercises whose blocks are trained before any other that time decides. */
export interface Priorities {
  /** Earned steps: trained whatever else has to go, and even if the session then runs over. */
  required: ReadonlySet<Exercise>;
  /** Main lifts that stay from the last cycle. */
  staying: ReadonlySet<Exercise>;
  /** Blocks that the trainee already has. */
  keeps?: (day: TrainingDay, block: Block) => boolean;
}

function wantedSets(
  block: Block,
  move: Move,
  { kind, blocks }: TrainingDay,
  { profile, phase }: Setting,
): number {
  const { experience, goal } = profile;
  const leads = move === block.a;
  if (isThemed(kind) && !leads) return 2;
  const big = isBigLift(move.exercise);
  const position = blocks.indexOf(block);
  if (!big && position < 2 && (isThemed(kind) || experience !== "beginner")) return 3;
  if (experience === "beginner") return big ? 3 : 2;
  if (!big) return goal === "build_muscle" || experience === "advanced" ? 3 : 2;
  const heavyBlocks =
    (goal === "strength" || phase === "strength" ? 2 : 0) + (experience === "advanced" ? 2 : 0);
  // Pull days have few big lifts, and the chest gets little help from other lifts.
  const lagging = kind === "pull" || (goal === "build_muscle" && move.exercise.muscles[0] === "chest");
  return leads && (position < heavyBlocks || lagging) ? 4 : 3;
}

/** The least that a session should take in week 3, for which it is sized. Week 1 has less cardio. */
export function leastSeconds({ profile, intervals: [first, , third] }: Setting): number {
  if (profile.experience === "beginner") return 0;
  return (
    profile.sessionMinutes * 60 * LENGTH.least +
    (first && third ? cardioSeconds(third) - cardioSeconds(first) : 0)
  );
}

const holds = ({ a, b }: Block, wanted: (exercise: Exercise) => boolean) =>
  wanted(a.exercise) || wanted(b.exercise);

class Sizing {
  private readonly coverage: WeekPromise[];
  private readonly floors: WeekPromise[];
  private readonly promised: Room;
  private readonly wanted: Room;

  constructor(
    private readonly week: Workload,
    private readonly priorities: Priorities,
  ) {
    const { profile } = week.setting;
    const seconds = profile.sessionMinutes * 60;
    const enough = ENOUGH_SETS[profile.experience];
    this.coverage = coverageFor(week.setting);
    this.floors = floorsFor(week.setting);
    this.promised = { seconds: seconds * LENGTH.most, sets: Infinity };
    this.wanted = {
      seconds: seconds * LENGTH.wanted,
      sets: Math.min(enough.session, enough.week / profile.daysPerWeek),
      leavesTimeForFocus: true,
    };
  }

  run() {
    const { week, priorities } = this;
    for (const exercise of priorities.required) this.train(exercise, Infinity);
    for (const exercise of priorities.staying) this.train(exercise, 0);
    const { keeps } = priorities;
    if (keeps)
      for (const day of week.days)
        for (const block of day.candidates) if (keeps(day, block)) week.addBlock(day, block, this.promised);
    for (const promise of this.coverage) this.cover(promise);
    for (const floor of this.floors) this.reachFloor(floor);
    this.addFor(LOADED_BACK_WORK);
    this.growAsWanted();
    this.restoreBalance();
    for (const day of week.days) {
      this.fillShortSession(day);
      this.restFully(day);
    }
  }

  /** Untrained blocks with a wanted exercise: sound ones first, and in the shortest session first. */
  private spareWith(wanted: (exercise: Exercise) => boolean) {
    const spare: { day: GrowingDay; block: Block }[] = [];
    this.week.days.forEach((day) =>
      day.candidates.forEach((block) => {
        if (!day.blocks.includes(block) && holds(block, wanted)) spare.push({ day, block });
      }),
    );
    return spare.sort(
      (a, b) =>
        Number(a.block.isMakeshift) - Number(b.block.isMakeshift) || a.day.tally.sets - b.day.tally.sets,
    );
  }

  private addBlockWith(wanted: (exercise: Exercise) => boolean, room = this.promised): boolean {
    return this.spareWith(wanted).some(({ day, block }) => this.week.addBlock(day, block, room));
  }

  /**
   * Trains a block with a wanted exercise in the place of the block whose loss costs least, if the week's shortfall
   * then rises by at most `mostRise`. Earned steps never make way, and lifts that stay only for those.
   */
  private exchangeFor(
    wanted: (exercise: Exercise) => boolean,
    promises: WeekPromise[],
    mostRise: number,
    room = this.promised,
  ): boolean {
    const { week, priorities } = this;
    const before = shortfall(promises, week);
    let best: { day: GrowingDay; block: Block; out: Block; cost: number } | undefined;
    for (const { day, block } of this.spareWith(wanted))
      for (const out of [...day.blocks].reverse()) {
        const isOnlyOne = (exercise: Exercise) =>
          !week.days.some(({ blocks }) =>
            blocks.some((other) => other !== out && holds(other, (held) => held === exercise)),
          );
        const loses = (kept: ReadonlySet<Exercise>) =>
          holds(out, (exercise) => kept.has(exercise) && isOnlyOne(exercise));
        if (
          loses(priorities.required) ||
          (mostRise < Infinity && (loses(priorities.staying) || priorities.keeps?.(day, out)))
        )
          continue;
        week.takeOut(day, out);
        if (week.addBlock(day, block, room)) {
          const rise = shortfall(promises, week) - before;
          const opensWell = day.blocks.some(({ a }) => isCompound(a.exercise));
          const cost = rise + (loses(priorities.staying) ? 0.25 : 0);
          if (opensWell && rise <= mostRise && cost < (best?.cost ?? Infinity))
            best = { day, block, out, cost };
          week.takeOut(day, block);
        }
        week.putIn(day, out);
      }
    if (!best) return false;
    week.takeOut(best.day, best.out);
    week.putIn(best.day, best.block);
    return true;
  }

  private train(exercise: Exercise, mostRise: number) {
    const isIt = (other: Exercise) => other === exercise;
    if (this.week.days.some(({ blocks }) => blocks.some((block) => holds(block, isIt)))) return;
    if (this.addBlockWith(isIt) || this.exchangeFor(isIt, this.coverage, mostRise) || mostRise < Infinity)
      return;
    const endless = { seconds: Infinity, sets: Infinity };
    if (!this.exchangeFor(isIt, this.coverage, mostRise, endless)) this.addBlockWith(isIt, endless);
  }

  /** Adds blocks, on days that lack the promised work, until the promise is kept or none fits. */
  private addFor({ tag, missing }: WeekPromise) {
    const { week } = this;
    if (missing(week) === 0) return;
    for (const { day, block } of this.spareWith((exercise) => tagsOf(exercise).includes(tag)))
      if (missing(week) > 0 && day.tally.of(tag) === 0) week.addBlock(day, block, this.promised);
  }

  private cover(promise: WeekPromise) {
    const helps = (exercise: Exercise) => tagsOf(exercise).includes(promise.tag);
    this.addFor(promise);
    while (promise.missing(this.week) > 0 && this.exchangeFor(helps, this.coverage, -1));
  }

  /** Brings a major muscle to its weekly floor: third sets, then more blocks, then fourth sets. */
  private reachFloor({ topic, missing }: WeekPromise) {
    const { week } = this;
    if (missing(week) === 0) return;
    const creditOf = (exercise: Exercise) => setCredit(exercise, topic as MuscleGroup);
    const raise = (upTo: number, credit: number) => {
      if (missing(week) === 0) return;
      for (const day of week.days)
        movesOf(day).forEach((move) => {
          if (move.sets < upTo && creditOf(move.exercise) === credit && missing(week) > 0)
            week.addSet(day, move, this.promised, false);
        });
    };
    const isDirect = (exercise: Exercise) => creditOf(exercise) === 1;
    const all = () => [
      ...this.floors,
      ...this.coverage.map((promise) => ({ ...promise, missing: () => 100 * promise.missing(week) })),
    ];
    while (missing(week) > 0) {
      raise(3, 1);
      if (missing(week) > 0 && this.addBlockWith(isDirect)) continue;
      raise(4, 1);
      raise(3, 0.5);
      raise(4, 0.5);
      if (missing(week) === 0) return;
      if (
        !this.addBlockWith((exercise) => creditOf(exercise) > 0) &&
        !this.exchangeFor(isDirect, all(), -0.5)
      )
        return;
    }
  }

  /** Spends the time that is left, on what matters most first, and evenly across the week. */
  private growAsWanted() {
    const { week, wanted } = this;
    const raise = (upTo: number, matters: (move: Move, position: number) => boolean) => {
      const wantsMore = (block: Block, move: Move, position: number, day: GrowingDay) =>
        move.sets < upTo &&
        day.tally.sets < wanted.sets &&
        matters(move, position) &&
        move.sets < wantedSets(block, move, day, week.setting);
      for (const day of week.days)
        day.blocks.forEach((block, position) => {
          if (wantsMore(block, block.a, position, day)) week.addSet(day, block.a, wanted);
          if (wantsMore(block, block.b, position, day)) week.addSet(day, block.b, wanted);
        });
    };
    const addBlocks = (upTo: number) => {
      for (const day of week.days)
        if (day.blocks.length < upTo)
          day.candidates.some((block) => !block.isMakeshift && week.addBlock(day, block, wanted));
    };
    const isBig = ({ exercise }: Move) => isBigLift(exercise);

    raise(3, ({ slot }, position) => position < 2 && slot === "A");
    raise(3, (move, position) => position < 2 && isBig(move));
    if (week.setting.profile.goal === "strength") raise(4, (_, position) => position < 2);
    addBlocks(4);
    raise(3, isBig);
    raise(4, isBig);
    addBlocks(MOST_BLOCKS);
    raise(3, () => true);
    // A press that was held back for balance may have room by now.
    raise(4, isBig);
  }

  /** Adds sets to the side that lags, or else takes them from the other, or else adds a block. */
  private restoreBalance() {
    const { week } = this;
    for (let before = week.imbalance(); before > 0; before = week.imbalance()) {
      const lagging = week.tally.of("pulling") < week.tally.of("pressing") ? "pulling" : "pressing";
      const other = lagging === "pulling" ? "pressing" : "pulling";
      const movesFor = (tag: typeof lagging) =>
        week.days.flatMap((day) =>
          movesOf(day)
            .filter(({ exercise }) => tagsOf(exercise).includes(tag))
            .map((move) => ({ day, move })),
        );
      const trims = ({ day, move }: { day: GrowingDay; move: Move }) => {
        if (move.sets <= FEWEST_SETS) return false;
        const missing = shortfall(this.floors, week);
        week.changeSets(day, move, -1);
        if (shortfall(this.floors, week) <= missing) return true;
        week.changeSets(day, move, 1);
        return false;
      };
      const addsBlock = ({ day, block }: { day: GrowingDay; block: Block }) => {
        if (!week.addBlock(day, block, this.promised)) return false;
        if (week.imbalance() >= before) week.takeOut(day, block);
        return week.imbalance() < before;
      };
      const mended =
        movesFor(lagging)
          .sort((a, b) => a.move.sets - b.move.sets)
          .some(({ day, move }) => week.addSet(day, move, this.promised)) ||
        movesFor(other).reverse().some(trims) ||
        this.spareWith((exercise) => tagsOf(exercise).includes(lagging)).some(addsBlock);
      if (!mended || week.imbalance() >= before) return;
    }
  }

  /** A long slot that is barely used would feel like a mistake. */
  private fillShortSession(day: GrowingDay) {
    const { week, promised } = this;
    const least = leastSeconds(week.setting);
    const isShort = () => week.seconds(day) < least;
    const addBlocks = (isMakeshift: boolean) => {
      for (const block of day.candidates) {
        const imbalance = week.imbalance();
        if (block.isMakeshift !== isMakeshift || !isShort() || !week.addBlock(day, block, promised)) continue;
        if (week.imbalance() > imbalance) week.takeOut(day, block);
      }
    };
    const raise = (upTo: number) => {
      for (const move of movesOf(day)) if (move.sets < upTo && isShort()) week.addSet(day, move, promised);
    };
    if (!isShort()) return;
    addBlocks(false);
    raise(3);
    raise(4);
    addBlocks(true);
    for (const upTo of [3, 4, 4]) raise(upTo);
  }

  /** In strength, later big lifts get the long rests too, where there is time. */
  private restFully(day: GrowingDay) {
    if (this.week.setting.phase !== "strength") return;
    for (const block of day.blocks.filter((some) => holds(some, isBigLift))) {
      block.rests = "full";
      if (this.week.seconds(day) > this.wanted.seconds) block.rests = "usual";
    }
  }
}

/** Decides which of each day's blocks are trained, and with how many sets. */
export function sizeWeek(days: readonly TrainingDay[], setting: Setting, priorities: Priorities): Workload {
  const copyOf = (block: Block) => ({ ...block, a: { ...block.a }, b: { ...block.b } });
  const week = new Workload(
    days.map((day) => ({ ...day, blocks: day.blocks.map(copyOf) })),
    setting,
  );
  new Sizing(week, priorities).run();
  return week;
}
