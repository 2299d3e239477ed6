// Makes room for focus work, by the cuts that cost least first.
import type { Exercise, Muscle } from "../../catalog";
import { FOCUS_AREAS, FOCUS_MUSCLES } from "../../profile";
import { isBigLift } from "../muscles";
import { MUSCLE_GROUPS } from "../volume";
import { bestFor, type Criteria } from "./choice";
import {
  exercisesOf,
  FEWEST_BLOCKS,
  FEWEST_SETS,
  isMainLift,
  LENGTH,
  MOST_BLOCKS,
  movesOf,
  type Block,
  type Move,
  type Setting,
} from "./model";
import { perExercise } from "./perExercise";
import { coverageFor, floorsFor, shortfall, type WeekPromise } from "./promises";
import { roleOpposite } from "./roles";
import { tagsOfMove, type Tag } from "./tally";
import { CEILINGS, type GrowingDay, type Workload } from "./workload";

/** What losing a block costs, beyond the order in which blocks are wanted. */
const LOSS = { focusWork: 20, mainLift: 100, missingSet: 200, brokenPromise: 1000, earnedStep: 100_000 };
const ACCESSORY_LOSS = LOSS.mainLift - 1;

const areasOf = perExercise(({ muscles }) =>
  FOCUS_AREAS.filter((area) => muscles.some((muscle) => FOCUS_MUSCLES[area].includes(muscle))),
);

export const worksFocus = (exercise: Exercise, { profile }: Setting): boolean =>
  areasOf(exercise).some((area) => profile.focusAreas.includes(area));

/** How far blocks run over the longest allowed session once every set and rest that can be cut has been. */
export function secondsOverWhenLean(blocks: readonly Block[], week: Workload): number {
  const { setting } = week;
  const leanSets = ({ exercise, rotation, sets }: Move) =>
    sets !== FEWEST_SETS && !rotation && worksFocus(exercise, setting) ? sets : FEWEST_SETS;
  return Math.max(
    0,
    week.secondsInHaste(blocks, leanSets) - setting.profile.sessionMinutes * 60 * LENGTH.most,
  );
}

const subsetsOf = <Entry>([first, ...rest]: Entry[]): Entry[][] =>
  first === undefined ? [[]] : subsetsOf(rest).flatMap((subset) => [subset, [first, ...subset]]);

export class RoomMaker {
  private readonly floors: WeekPromise[];
  private readonly coverage: WeekPromise[];

  constructor(
    private readonly week: Workload,
    private readonly criteria: Criteria,
  ) {
    this.floors = floorsFor(week.setting);
    this.coverage = coverageFor(week.setting);
  }

  /** The opening block and focus's own always stay. */
  private optionalBlocks({ blocks }: GrowingDay): Block[] {
    return blocks.slice(1).filter(({ focus }) => !focus);
  }

  private lossWithout(day: GrowingDay, blocks: Block[]): number {
    const { week } = this;
    const { pool } = this.criteria;
    const owed = () =>
      LOSS.missingSet * shortfall(this.floors, week) + LOSS.brokenPromise * shortfall(this.coverage, week);
    let loss = -owed();
    for (const block of blocks) {
      const pair = [block.a.exercise, block.b.exercise];
      loss += 1 + MOST_BLOCKS - Math.min(block.blockNo, MOST_BLOCKS);
      if (pair.some((exercise) => worksFocus(exercise, week.setting))) loss += LOSS.focusWork;
      if (isMainLift(block.a) || pair.some(pool.isEarned)) loss += LOSS.mainLift;
      week.takeOut(day, block);
      const isGone = (exercise: Exercise) =>
        !week.days.some((other) => movesOf(other).some((move) => move.exercise === exercise));
      if (pair.some((exercise) => pool.isArriving(exercise) && isGone(exercise))) loss += LOSS.earnedStep;
    }
    loss += owed();
    for (const block of blocks) week.putIn(day, block);
    return loss;
  }

  run(): void {
    const { week } = this;
    const blockCounts = week.days.map(({ blocks }) => blocks.filter(({ focus }) => !focus).length);
    for (const day of week.days) while (day.blocks.length > MOST_BLOCKS && this.dropBlock([day], Infinity));
    this.keepUnderCeilings();
    week.days.forEach((day, at) => this.fitTime(day, blockCounts[at] ?? 0));
  }

  /** Takes a set from the last move that can spare one. Focus's extra sets are never taken. */
  private trimSet(
    days: GrowingDay[],
    concerns: (move: Move, block: Block) => boolean,
    keepsFloors = true,
  ): boolean {
    const { week } = this;
    let missing: number | undefined;
    const trims = (day: GrowingDay, block: Block, move: Move) => {
      if (!concerns(move, block) || (!block.focus && worksFocus(move.exercise, week.setting))) return false;
      missing ??= keepsFloors ? shortfall(this.floors, week) : Infinity;
      week.changeSets(day, move, -1);
      if (!keepsFloors || shortfall(this.floors, week) <= missing) return true;
      week.changeSets(day, move, 1);
      return false;
    };
    const trimsAbove = (fewest: number) =>
      days.some((day) =>
        [...day.blocks]
          .reverse()
          .some(
            (block) =>
              (block.b.sets > fewest && trims(day, block, block.b)) ||
              (block.a.sets > fewest && trims(day, block, block.a)),
          ),
      );
    return trimsAbove(FEWEST_SETS + 1) || trimsAbove(FEWEST_SETS);
  }

  /** Gives the slot B of one block to a move of another kind, for a muscle with sets to spare. */
  private replacePartner(days: GrowingDay[], concerns: (move: Move) => boolean): boolean {
    const { week, criteria } = this;
    const rotating = week.days.flatMap(movesOf).flatMap(({ rotation }) => rotation ?? []);
    const blocks = days.flatMap((day) => day.blocks.map((block) => ({ day, block })));
    // Big lifts are the last to go.
    blocks.sort(
      (one, other) => Number(isBigLift(one.block.b.exercise)) - Number(isBigLift(other.block.b.exercise)),
    );
    return blocks.some(({ day, block: { a, b, focus } }) => {
      if (focus || !concerns(b) || criteria.pool.isArriving(b.exercise)) return false;
      const accepts = (exercise: Exercise) =>
        !concerns({ ...b, exercise }) && !rotating.includes(exercise) && week.hasRoomFor(day, exercise);
      const session = exercisesOf(day);
      const standIn = bestFor(
        { slot: "B", role: roleOpposite(a.exercise), isLight: true, partner: a.exercise, session, accepts },
        criteria,
      );
      if (!standIn) return false;
      week.changeExercise(day, b, standIn);
      week.changeSets(day, b, FEWEST_SETS + (worksFocus(standIn, criteria) ? 1 : 0) - b.sets);
      return true;
    });
  }

  /** Takes out the block that the days would miss least, unless even that loss is too great. */
  private dropBlock(
    days: GrowingDay[],
    mostLoss: number,
    concerns: (block: Block) => boolean = () => true,
  ): boolean {
    const [least] = days
      .filter(({ blocks }) => blocks.length > FEWEST_BLOCKS)
      .flatMap((day) =>
        this.optionalBlocks(day)
          .filter(concerns)
          .map((block) => ({ day, block, loss: this.lossWithout(day, [block]) })),
      )
      .sort((a, b) => a.loss - b.loss);
    if (!least || least.loss > mostLoss) return false;
    this.week.takeOut(least.day, least.block);
    return true;
  }

  /** Takes out the blocks that the day would miss least, so that the rest can be cut to fit. An earned step stays. */
  private dropUntilItCanFit(day: GrowingDay) {
    const { week } = this;
    if (secondsOverWhenLean(day.blocks, week) === 0) return;
    const [best] = subsetsOf(this.optionalBlocks(day))
      .filter((out) => day.blocks.length - out.length >= FEWEST_BLOCKS)
      .map((out) => ({
        out,
        over: secondsOverWhenLean(
          day.blocks.filter((block) => !out.includes(block)),
          week,
        ),
        loss: this.lossWithout(day, out),
      }))
      .filter(({ loss }) => loss < LOSS.earnedStep)
      .sort((a, b) => a.over - b.over || a.loss - b.loss);
    for (const block of best?.out ?? []) week.takeOut(day, block);
  }

  private keepUnderCeilings() {
    const { week } = this;
    const { profile } = week.setting;
    const focused: readonly Muscle[] = profile.focusAreas.flatMap((area) => FOCUS_MUSCLES[area]);
    const cut = (days: GrowingDay[], isOver: () => boolean, tag?: Tag) => {
      const concerns = (move: Move) => !tag || tagsOfMove(move).includes(tag);
      const drop = (mostLoss: number) =>
        this.dropBlock(days, mostLoss, ({ a, b }) => concerns(a) || concerns(b));
      while (
        isOver() &&
        (this.trimSet(days, concerns) ||
          (tag && this.replacePartner(days, concerns)) ||
          drop(ACCESSORY_LOSS) ||
          this.trimSet(days, concerns, false) ||
          drop(LOSS.earnedStep - 1))
      );
    };
    const leads = new Set<Muscle>();
    const note = ({ muscles }: Exercise) => leads.add(muscles[0]);
    for (const day of week.days)
      movesOf(day).forEach(({ exercise, rotation }) => (rotation ? rotation.forEach(note) : note(exercise)));
    for (const tag of [...leads, "back" as const]) {
      const most = tag === "back" ? CEILINGS.back : CEILINGS.muscle;
      const isFocus = focused.includes(tag === "back" ? MUSCLE_GROUPS.back[0] : tag);
      if (week.tally.of(tag) <= most.session) continue;
      for (const day of week.days)
        if (day.tally.of(tag) > most.session) cut([day], () => day.tally.of(tag) > most.session, tag);
      cut(week.days, () => week.tally.of(tag) > (isFocus ? CEILINGS.focusMuscleWeek : most.week), tag);
    }
    if (profile.experience === "beginner") cut(week.days, () => week.tally.sets > CEILINGS.beginnerWeek);
  }

  /** A 30-minute session gives up only what it can spare, and may then run over. */
  private fitTime(day: GrowingDay, blocksBeforeFocus: number) {
    const { week } = this;
    const { sessionMinutes } = week.setting.profile;
    const cutWhileOver = (share: number, cut: () => boolean) => {
      while (week.seconds(day) > sessionMinutes * 60 * share && cut());
    };
    const changeRests = (from: Block["rests"], to: Block["rests"]) => {
      const block = [...day.blocks].reverse().find(({ rests }) => rests === from);
      if (block) block.rests = to;
      return block !== undefined;
    };
    const isAccessory = (move: Move, block: Block) => !block.focus && !isBigLift(move.exercise);

    if (!movesOf(day).some(({ exercise }) => worksFocus(exercise, week.setting))) return;
    if (sessionMinutes > 30) {
      this.dropUntilItCanFit(day);
      while (
        secondsOverWhenLean(day.blocks, week) > 0 &&
        this.replacePartner([day], ({ exercise }) => exercise.unilateral)
      );
    }
    cutWhileOver(LENGTH.wanted, () => changeRests("full", "usual") || this.trimSet([day], isAccessory));
    cutWhileOver(
      LENGTH.most,
      () => day.blocks.length > blocksBeforeFocus && this.dropBlock([day], ACCESSORY_LOSS),
    );
    cutWhileOver(LENGTH.most, () => this.trimSet([day], (move) => !isMainLift(move)));
    cutWhileOver(LENGTH.most, () => changeRests("usual", "short") || this.trimSet([day], () => true));
    if (sessionMinutes > 30)
      cutWhileOver(
        LENGTH.most,
        () => this.dropBlock([day], LOSS.missingSet - 1) || this.trimSet([day], () => true, false),
      );
  }
}
