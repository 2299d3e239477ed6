import type { Equipment, Exercise, Muscle } from "../../catalog";
import { gearOf } from "../../profile";
import { isBigLift, isCompound } from "../muscles";
import { WEEKS_PER_CYCLE } from "../phases";
import { overheadSeconds } from "../time";
import { MUSCLE_GROUPS } from "../volume";
import {
  FEWEST_BLOCKS,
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
import { blockTimerFor, type BlockTimer } from "./rests";
import { Tally } from "./tally";

export const CEILINGS = {
  exercise: { beginner: 3, intermediate: 4, advanced: 4 },
  beginnerWeek: 110,
  muscle: { session: 10, week: 20 },
  back: { session: 12, week: 24 },
  focusMuscleWeek: 26,
};
/** In tenths, so that a week exactly on a limit is not off it by rounding. */
const TENTHS_PULLED_PER_PRESS = { least: 8, most: 16 };

const BACK: readonly Muscle[] = MUSCLE_GROUPS.back;
const RAISE_TOOLS: readonly Equipment[] = ["dumbbell", "band", "cable"];

/** A day while its blocks and sets are being decided. Its `blocks` are in training order. */
export interface GrowingDay extends TrainingDay {
  /** Every block that the day could train, the most wanted first. */
  candidates: Block[];
  tally: Tally;
}

/** How far a session may grow. */
export interface Room {
  seconds: number;
  sets: number;
  leavesTimeForFocus?: boolean;
}

/** Big lifts, then other compound lifts, then isolation work, and focus work last. */
const stageOf = ({ a: { exercise }, focus }: Block) =>
  focus ? 3 : isBigLift(exercise) ? 0 : isCompound(exercise) ? 1 : 2;

const inTrainingOrder = (a: Block, b: Block) => stageOf(a) - stageOf(b) || a.blockNo - b.blockNo;

/** For blocks that are in training order. */
function withBlock(blocks: readonly Block[], block: Block): Block[] {
  const grown = blocks.slice();
  let at = grown.length;
  for (; at > 0 && inTrainingOrder(grown[at - 1] as Block, block) > 0; at--)
    grown[at] = grown[at - 1] as Block;
  grown[at] = block;
  return grown;
}

/** A week that changes a set or a block at a time, and keeps count of its sets and time. */
export class Workload {
  readonly days: GrowingDay[];
  readonly tally = new Tally();
  private readonly overhead: number;
  private readonly timeBlock: BlockTimer;

  constructor(
    days: readonly TrainingDay[],
    readonly setting: Setting,
  ) {
    const { profile, phase, intervals } = setting;
    this.overhead = overheadSeconds(phase, profile, intervals[WEEKS_PER_CYCLE - 2] ?? null);
    this.timeBlock = blockTimerFor(setting);
    this.days = days.map(({ dayNo, kind, blocks }) => ({
      dayNo,
      kind,
      blocks: [],
      candidates: blocks,
      tally: new Tally(),
    }));
    // In rounds, so that a gym with few exercises does not spend a muscle's weekly ceiling on its first days.
    for (let round = 0; round < FEWEST_BLOCKS; round++)
      for (const day of this.days) {
        const waiting = day.candidates.filter((block) => !day.blocks.includes(block));
        const fitting = round > 0 && waiting.some((block) => this.putInUnderCeilings(day, block));
        if (!fitting && waiting[0]) this.putIn(day, waiting[0]);
      }
  }

  /** In week 3, the full week with the most cardio. */
  seconds({ blocks }: Pick<TrainingDay, "blocks">): number {
    const { timeBlock } = this;
    return blocks.reduce(
      (seconds, block, position) =>
        seconds + timeBlock(block, position, block.rests, block.a.sets, block.b.sets),
      this.overhead,
    );
  }

  /** The same for blocks with short rests and other sets. */
  secondsInHaste(blocks: readonly Block[], setsOf: (move: Move) => number): number {
    const { timeBlock } = this;
    return blocks.reduce(
      (seconds, block, position) =>
        seconds + timeBlock(block, position, "short", setsOf(block.a), setsOf(block.b)),
      this.overhead,
    );
  }

  /** By how many sets pulling is too far from pressing, either way. */
  imbalance(): number {
    const pulling = this.tally.of("pulling");
    const pressing = this.tally.of("pressing");
    const under = TENTHS_PULLED_PER_PRESS.least * pressing - 10 * pulling;
    const over = 10 * pulling - TENTHS_PULLED_PER_PRESS.most * pressing;
    return Math.max(0, under, over) / 10;
  }

  /** Whether an exercise's lead muscle can take its fewest sets on this day. */
  hasRoomFor(day: GrowingDay, { muscles }: Exercise): boolean {
    const lead = muscles[0];
    const isUnder = (tag: Muscle | "back", most: typeof CEILINGS.muscle) =>
      day.tally.of(tag) + FEWEST_SETS <= most.session && this.tally.of(tag) + FEWEST_SETS <= most.week;
    return isUnder(lead, CEILINGS.muscle) && (!BACK.includes(lead) || isUnder("back", CEILINGS.back));
  }

  changeSets(day: GrowingDay, move: Move, by: number): void {
    move.sets += by;
    day.tally.add(move, by, this.tally);
  }

  changeExercise(day: GrowingDay, move: Move, exercise: Exercise): void {
    day.tally.add(move, -move.sets, this.tally);
    move.exercise = exercise;
    day.tally.add(move, move.sets, this.tally);
    day.blocks.sort(inTrainingOrder);
  }

  putIn(day: GrowingDay, block: Block): void {
    day.blocks = withBlock(day.blocks, block);
    day.tally.add(block.a, block.a.sets, this.tally);
    day.tally.add(block.b, block.b.sets, this.tally);
  }

  takeOut(day: GrowingDay, block: Block): void {
    day.blocks = day.blocks.filter((other) => other !== block);
    day.tally.add(block.a, -block.a.sets, this.tally);
    day.tally.add(block.b, -block.b.sets, this.tally);
  }

  /** Adds a set unless that would break a limit or, with `keepsBalance`, tip pulling against pressing. */
  addSet(day: GrowingDay, move: Move, room: Room, keepsBalance = true): boolean {
    if (move.sets >= CEILINGS.exercise[this.setting.profile.experience]) return false;
    // Time is the usual reason to refuse, and the cheapest to check.
    move.sets += 1;
    const hasRoom = day.tally.sets < room.sets && this.hasTime(day, room);
    move.sets -= 1;
    if (!hasRoom) return false;
    const before = keepsBalance ? this.imbalance() : Infinity;
    this.changeSets(day, move, 1);
    if (this.imbalance() <= before && this.isUnderCeilings(day, move)) return true;
    this.changeSets(day, move, -1);
    return false;
  }

  /** Adds one of the day's candidates unless that would break a limit. */
  addBlock(day: GrowingDay, block: Block, room: Room): boolean {
    if (day.blocks.length >= MOST_BLOCKS || day.blocks.includes(block)) return false;
    if (day.tally.sets + block.a.sets + block.b.sets > room.sets) return false;
    const grown = { dayNo: day.dayNo, kind: day.kind, blocks: withBlock(day.blocks, block) };
    return this.hasTime(grown, room) && this.putInUnderCeilings(day, block);
  }

  private putInUnderCeilings(day: GrowingDay, block: Block): boolean {
    this.putIn(day, block);
    if (this.isUnderCeilings(day, block.a) && this.isUnderCeilings(day, block.b)) return true;
    this.takeOut(day, block);
    return false;
  }

  private hasTime(day: TrainingDay, room: Room): boolean {
    return this.seconds(day) <= room.seconds && (!room.leavesTimeForFocus || this.leavesTimeForFocus(day));
  }

  /** Two focus areas can add a set to every exercise of an upper or a lower day. Its first blocks must still fit. */
  private leavesTimeForFocus(day: TrainingDay): boolean {
    const { profile, intervals } = this.setting;
    const isAmple = profile.sessionMinutes >= (intervals.length > 0 ? 75 : 60);
    if (isAmple || profile.sessionMinutes === 30 || day.kind === "full_body" || isThemed(day.kind))
      return true;
    const seconds = this.secondsInHaste(day.blocks.slice(0, FEWEST_BLOCKS), ({ sets }) => sets + 1);
    return seconds <= profile.sessionMinutes * 60 * LENGTH.most;
  }

  private isUnderCeilings(day: GrowingDay, { exercise }: Move): boolean {
    const lead = exercise.muscles[0];
    if (this.setting.profile.experience === "beginner" && this.tally.sets > CEILINGS.beginnerWeek)
      return false;
    if (!this.leavesRoomForFocus(day, lead, [lead], CEILINGS.muscle)) return false;
    return !BACK.includes(lead) || this.leavesRoomForFocus(day, "back", BACK, CEILINGS.back);
  }

  /**
   * Focus gives an exercise one more set than this week has, so each is counted with that set. Over the week a
   * focus muscle has a higher ceiling, and the usual one matters where the focus is on a second primary muscle.
   */
  private leavesRoomForFocus(
    day: GrowingDay,
    tag: Muscle | "back",
    leads: readonly Muscle[],
    most: typeof CEILINGS.muscle,
  ) {
    const today = day.tally.of(tag);
    const thisWeek = this.tally.of(tag);
    // An exercise has two sets or more, so focus adds half at most.
    if (1.5 * today <= CEILINGS.muscle.session && 1.5 * thisWeek <= most.week) return true;
    const isLed = ({ exercise }: Move) => leads.includes(exercise.muscles[0]);
    // The back's higher ceiling is kept for focus's added move.
    if (today + movesOf(day).filter(isLed).length > CEILINGS.muscle.session) return false;
    // A light antagonist can give its place to a move for another muscle, in a gym that has raises.
    const hasRaises = gearOf(this.setting.profile).some((piece) => RAISE_TOOLS.includes(piece));
    const led: Move[] = [];
    this.days.forEach(({ kind, blocks }) => {
      const keepsPartners = !hasRaises || !isThemed(kind);
      blocks.forEach(({ a, b }) => {
        if (isLed(a)) led.push(a);
        if (keepsPartners && isLed(b)) led.push(b);
      });
    });
    const shared = led.filter(({ exercise }) => exercise.muscles.some((muscle) => !leads.includes(muscle)));
    return (
      thisWeek + shared.length <= most.week && thisWeek + led.length + FEWEST_SETS <= CEILINGS.focusMuscleWeek
    );
  }
}
