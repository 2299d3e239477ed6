import type { Exercise, Muscle } from "../../catalog";
import type { Profile } from "../../profile";
import { intervalsFor } from "../cardio";
import { PRESSING, PULLING } from "../muscles";
import { WEEKS_PER_CYCLE } from "../phases";
import { overheadSeconds } from "../time";
import { MUSCLE_GROUPS } from "../volume";
import { FEWEST_BLOCKS, type Block, type Day, type Move, type Setting } from "./model";
import { secondsOf } from "./rests";

const MOST_SETS: Record<Profile["experience"], { exercise: number; week: number }> = {
  beginner: { exercise: 3, week: 110 },
  intermediate: { exercise: 4, week: Infinity },
  advanced: { exercise: 4, week: Infinity },
};
const MUSCLE_CEILING = { session: 10, week: 20 };
const BACK_CEILING = { session: 12, week: 24 };
const PULLS_PER_PRESS = { least: 0.8, most: 1.6 };

const BACK: readonly Muscle[] = MUSCLE_GROUPS.back;

/** Sets by lead muscle and in all. */
class Tally {
  sets = 0;
  pressing = 0;
  pulling = 0;
  private back = 0;
  private led: Partial<Record<Muscle, number>> = {};

  add({ muscles: [lead] }: Exercise, sets: number) {
    this.sets += sets;
    this.led[lead] = (this.led[lead] ?? 0) + sets;
    if (PRESSING.includes(lead)) this.pressing += sets;
    else if (PULLING.includes(lead)) this.pulling += sets;
    if (BACK.includes(lead)) this.back += sets;
  }

  exceeds({ muscles: [lead] }: Exercise, span: "session" | "week"): boolean {
    if ((this.led[lead] ?? 0) > MUSCLE_CEILING[span]) return true;
    return BACK.includes(lead) && this.back > BACK_CEILING[span];
  }
}

export interface Session extends Day {
  /** Blocks that wait for room, in order. */
  spare: Block[];
  tally: Tally;
}

/** How far a session may grow. */
export interface Room {
  seconds: number;
  sets: number;
}

/** A week that grows a set or a block at a time, and refuses any step that would break a limit. */
export class Workload {
  readonly sessions: Session[];
  private readonly week = new Tally();
  private readonly overhead: number;

  constructor(
    days: readonly Day[],
    private readonly setting: Setting,
  ) {
    const { profile, phase } = setting;
    const longestCardio = intervalsFor(profile, WEEKS_PER_CYCLE - 1);
    this.overhead = overheadSeconds(phase, profile, longestCardio);
    this.sessions = days.map(({ kind, blocks }) => {
      const [opening, spare] = [blocks.slice(0, FEWEST_BLOCKS), blocks.slice(FEWEST_BLOCKS)];
      const session = { kind, blocks: opening, spare, tally: new Tally() };
      for (const block of opening) this.countBlock(session, block, 1);
      return session;
    });
  }

  /** In the week with the most cardio. */
  seconds({ blocks }: Day): number {
    return blocks.reduce((sum, block, at) => sum + secondsOf(block, at, this.setting), this.overhead);
  }

  addSet(session: Session, move: Move, room: Room): boolean {
    if (move.sets >= MOST_SETS[this.setting.profile.experience].exercise) return false;
    move.sets += 1;
    this.count(session, move, 1);
    if (this.withinCeilings(session, move) && this.balanced(move) && this.fits(session, room)) return true;
    move.sets -= 1;
    this.count(session, move, -1);
    return false;
  }

  /** Adds one of the session's spare blocks, in its template's order. */
  addBlock(session: Session, block: Block, room: Room): boolean {
    const { blocks, spare } = session;
    if (blocks.includes(block)) return false;
    session.blocks = [
      ...blocks.slice(0, FEWEST_BLOCKS),
      ...spare.filter((other) => other === block || blocks.includes(other)),
    ];
    this.countBlock(session, block, 1);
    const withinCeilings = this.withinCeilings(session, block.a) && this.withinCeilings(session, block.b);
    if (withinCeilings && this.fits(session, room)) return true;
    session.blocks = blocks;
    this.countBlock(session, block, -1);
    return false;
  }

  restFully(session: Session, block: Block, room: Room) {
    block.unhurried = true;
    block.unhurried = this.seconds(session) <= room.seconds;
  }

  private count(session: Session, { exercise }: Move, sets: number) {
    session.tally.add(exercise, sets);
    this.week.add(exercise, sets);
  }

  private countBlock(session: Session, { a, b }: Block, sign: 1 | -1) {
    this.count(session, a, sign * a.sets);
    this.count(session, b, sign * b.sets);
  }

  private withinCeilings({ tally }: Session, { exercise }: Move): boolean {
    return (
      !tally.exceeds(exercise, "session") &&
      !this.week.exceeds(exercise, "week") &&
      this.week.sets <= MOST_SETS[this.setting.profile.experience].week
    );
  }

  private balanced({ exercise: { muscles } }: Move): boolean {
    const ratio = this.week.pulling / this.week.pressing;
    if (PRESSING.includes(muscles[0])) return ratio >= PULLS_PER_PRESS.least;
    return !PULLING.includes(muscles[0]) || ratio <= PULLS_PER_PRESS.most;
  }

  private fits(session: Session, room: Room): boolean {
    return session.tally.sets <= room.sets && this.seconds(session) <= room.seconds;
  }
}
