import type { Equipment } from "@workout/engine/catalog";
import type { Finish, Role } from "../motion/types";
import type { Triple } from "../rig/math";
import type { Part } from "../rig/parts";
import type { Side } from "../rig/skeleton";

/**
 * The side of a body part that a surface is on, by the part's own bone; or the surface's tilt in the world:
 * 0 underneath, 90 upright behind (towards -Z), -90 upright in front, 180 on top.
 */
export type Face = "front" | "back" | "top" | "bottom" | "outer" | "inner" | number;

/** Steps taken from a spot, in this order. On the right of a pair, every X is mirrored. */
export interface Steps {
  /** Freezes the spot where the correct form has it at this progress. Otherwise it follows the athlete. */
  when?: number;
  /** Replaces its axes with the world's, tipped forwards by so many degrees. */
  tilt?: number;
  /** Turns its Y axis to point at another spot. */
  aim?: Spot;
  /** Turns it about its own X, Y and Z axes. */
  spin?: Triple;
  /** The spin is undone while an act lets the load hang. */
  unlessHanging?: boolean;
  /** While an act lets the load hang, it is at this spot instead. */
  whileHanging?: Spot;
  /** A move along its own axes. */
  local?: Triple;
  /** A move along the world's axes. */
  offset?: Triple;
  /** World coordinates that replace its own. */
  x?: number;
  y?: number;
  z?: number;
  /** Lifts it by half of what these two spots have drawn apart, as a cable lifts a stack. */
  liftedBy?: readonly [Spot, Spot];
}

/** A place with axes. A triple is in the axes of the enclosing group; a part has its bone's. */
export type Spot =
  | Triple
  | Part
  /** Never mirrored, whatever group it is in. */
  | { world: Triple }
  | ({ on: Spot } & Steps)
  /** On the skin, with Y pointing into the body. */
  | { against: readonly Part[]; face: Face }
  | { between: readonly [Spot, Spot]; share: number }
  /** The fixed point `length` from both ends of a moving spot's path, on the side that `towards` points to. */
  | { pivotOf: Spot; towards: Triple; length: number };

export interface Look {
  name?: string;
  finish?: Finish;
  role?: Role;
  mayFade?: boolean;
  mayCrop?: boolean;
}

export interface Group extends Look {
  kind: "group";
  parts: readonly Prop[];
  at?: Spot;
  /** Builds the parts for that side of the body, or once for each. */
  side?: Side | "both";
  equipment?: Equipment;
  /** What it weighs in the hands, for balance. */
  kilograms?: number;
}

/** Unless it or its group says otherwise, a prop is painted frame. */
export type Prop =
  | Group
  | (Look &
      (
        | { kind: "tube"; path: readonly Spot[]; radius: number; hexagonal?: boolean }
        | { kind: "plate"; from: Spot; to: Spot; radius: number }
        | { kind: "block"; at: Spot; size: Triple }
        | { kind: "ball"; at: Spot; radius: number }
      ));
