/** Each rule names what must be true, then the field that may change to make it so. */
import type { Axis, Field, Rule } from "../../motion/pose";
import type { Triple } from "../../rig/math";
import type { Part } from "../../rig/parts";
import type { Side } from "../../rig/skeleton";

/** The part's lowest skin is at this height. For `hand`, the middle of its grip or its palm is. */
export const touch = (part: Part, height: number, vary: Field): Rule => ({ touch: part, height, vary });

/** Both parts rest on one surface, which is tilted like a pad's face. */
export const flush = (one: Part, other: Part, tilt: number, vary: Field): Rule => ({
  flush: [one, other],
  tilt,
  vary,
});

/** Seen from the side, the part is straight above or below the other, or `gap` ahead of it. */
export const over = (part: Part, other: Part, vary: Field, gap = 0): Rule => ({
  align: [part, other],
  axis: "z",
  gap,
  vary,
});

/** The part is as high as the other, or `gap` higher. */
export const level = (part: Part, other: Part, vary: Field, gap = 0): Rule => ({
  align: [part, other],
  axis: "y",
  gap,
  vary,
});

/** The part stays where the first key has it on this axis, or on a rail tilted so many degrees back from upright. */
export const keep = (part: Part, axis: Axis | number, vary: Field): Rule => ({ keep: part, axis, vary });

/** The part stays as far from a point as the first key has it, like the end of a landmine. */
export const orbit = (part: Part, around: Triple, vary: Field): Rule => ({ keep: part, around, vary });

/** A pinned arm or a planted leg has the bend that the pose's `elbow` or `knee` asks for. */
export const bend = (joint: "elbow" | "knee", vary: Field, side: Side = "L"): Rule => ({
  bend: joint,
  side,
  vary,
});

/** The centre of mass is over the support, from front to back or from side to side. */
export const balance = (vary: Field, axis: "x" | "z" = "z"): Rule => ({ balance: axis, vary });

/** The rule only puts the first key in place. */
export const placing = (rule: Rule): Rule => ({ ...rule, placing: true });
