import type { frameAt } from "../motion/frame";
import type { Frame } from "../motion/types";

export type Sample = ReturnType<typeof frameAt> & { progress: number };

/** A frame, with the progress that a miss in it is reported at. */
export type Shown = Frame & { progress: number };

/** Millimetres, but for the turns, which are degrees. */
export const LIMITS = {
  boneLength: 1,
  footSlide: 1,
  handToGrip: 3,
  throughFloor: 3,
  ruleUnmet: 3,
  skinIntoPad: 15,
  propIntoSkin: 10,
  /** Measured on the body's balls rather than its skin, and flesh gives. */
  limbThroughBody: 30,
  centreOfMass: 50,
  mistakeMoves: 60,
  /** Levers are drawn to the hands, whose path is only close to their arc. */
  propStretch: 60,
  gapUnderBody: 15,
  /** In a 128th of a rep. */
  turn: 15,
  /** In a twelfth of a second of an act, as is `jump`. */
  actTurn: 40,
  jump: 300,
  /** Between the end of the set-up and the start of the lift. */
  seam: 3,
  propIntoProp: 10,
};

export interface Miss {
  check: string;
  /** The mistake that it is in; none for the correct form. */
  fault?: string;
  /** The move of an act that it is in. */
  move?: string;
  detail: string;
}

/** Keeps the worst miss of each check and place in one clip. */
export class Findings {
  private readonly worst = new Map<string, Miss & { excess: number }>();

  /** Records a miss unless `value` is within `limit`; a value that is not a number never is. */
  atMost(check: string, where: string, value: number, limit: number, progress: number, unit = "mm") {
    const excess = value - limit;
    const key = `${check} ${where.replace(/[LR]\b/g, "").replace(/ \(.*/, "")}`;
    if (excess <= 0 || excess <= (this.worst.get(key)?.excess ?? 0)) return;
    const detail = `${where}: ${value.toFixed(1)} ${unit} (limit ${limit}) at ${progress.toFixed(2)}`;
    this.worst.set(key, { check, detail, excess });
  }

  within(check: keyof typeof LIMITS, where: string, metres: number, progress: number) {
    this.atMost(check, where, metres * 1000, LIMITS[check], progress);
  }

  fail(check: string, detail: string) {
    this.worst.set(`${check} ${detail}`, { check, detail, excess: 0 });
  }

  get misses(): Miss[] {
    return [...this.worst.values()].map(({ check, detail }) => ({ check, detail }));
  }
}
