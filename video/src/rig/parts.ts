/** The body as a few dozen balls, close enough to the skin to rest it on floors, pads and bars. */
import type { Vector3 } from "three";
import { toWorld, vec, type Transform, type Triple } from "./math";
import { GRIP, PALM, SIDES, SIGN } from "./skeleton";
import type { Bone, LimbBone, Side, Skeleton, TrunkBone } from "./skeleton";

export const HAND_SHAPES = ["grip", "flat", "cupped"] as const;
export type HandShape = (typeof HAND_SHAPES)[number];

export interface Body {
  bones: Skeleton;
  hands: Record<Side, HandShape>;
}

/** For the left side; the right is its mirror. */
type Ball = readonly [bone: TrunkBone | LimbBone, centre: Triple, radius: number];

export const BALLS = {
  seat: ["pelvis", [0.066, -0.012, -0.02], 0.11],
  waist: ["lumbar", [0.032, 0.05, 0.026], 0.102],
  ribs: ["midBack", [0.036, 0.07, 0.027], 0.114],
  chest: ["chest", [0.056, 0.062, 0.036], 0.124],
  yoke: ["chest", [0.06, 0.145, 0.022], 0.094],
  nape: ["chest", [0.02, 0.205, 0], 0.066],
  neck: ["neck", [0, 0.05, 0.012], 0.06],
  skull: ["head", [0, 0.085, 0], 0.09],
  bun: ["head", [0, 0.163, -0.062], 0.038],
  jaw: ["head", [0, -0.012, 0.06], 0.05],
  shoulder: ["upperArm", [0.003, -0.01, 0], 0.058],
  biceps: ["upperArm", [0, -0.16, 0], 0.055],
  elbow: ["forearm", [0, 0, 0], 0.04],
  forearm: ["forearm", [0, -0.08, 0], 0.04],
  wrist: ["hand", [0, 0, 0], 0.026],
  fist: ["hand", [0, -0.07, 0.022], 0.043],
  sitBone: ["thigh", [0, -0.012, -0.036], 0.09],
  groin: ["thigh", [0, -0.08, -0.005], 0.089],
  thigh: ["thigh", [0.003, -0.2, 0.004], 0.088],
  knee: ["shin", [0, 0, 0], 0.053],
  calf: ["shin", [0, -0.14, -0.014], 0.064],
  ankle: ["shin", [0, -0.38, -0.005], 0.034],
  heel: ["foot", [0, -0.038, -0.026], 0.037],
  heelEdge: ["foot", [0, -0.06, -0.051], 0.015],
  instep: ["foot", [0, -0.043, 0.11], 0.032],
  outerSole: ["foot", [0.033, -0.06, 0.12], 0.015],
  innerSole: ["foot", [-0.031, -0.06, 0.12], 0.015],
  toeJoint: ["toe", [0, 0, 0], 0.015],
  toeTip: ["toe", [0, 0, 0.054], 0.015],
  toeCap: ["toe", [0, 0.008, 0.04], 0.022],
} as const satisfies Record<string, Ball>;
export type BallName = keyof typeof BALLS;

/** A part's own point, then the balls that are its skin. */
type PartShape = readonly [bone: TrunkBone | LimbBone, point: Triple, ...skin: BallName[]];

const TRUNK_PARTS = {
  hips: ["pelvis", [0, 0, 0], "seat", "sitBone"],
  waist: ["lumbar", [0, 0.05, 0.026], "waist", "ribs"],
  chest: ["chest", [0, 0.1, 0.03], "chest", "yoke", "nape"],
  head: ["head", [0, 0.085, 0], "skull", "bun", "jaw"],
} as const satisfies Record<string, PartShape>;

const LIMB_PARTS = {
  shoulder: ["upperArm", [0, 0, 0], "shoulder"],
  upperArm: ["upperArm", [0, -0.17, 0], "biceps"],
  elbow: ["forearm", [0, 0, 0], "elbow"],
  forearm: ["forearm", [0, -0.12, 0], "elbow", "forearm", "wrist"],
  wrist: ["hand", [0, 0, 0], "wrist"],
  /** A bare point: the middle of what it holds, or of its palm when it is open. */
  hand: ["hand", [GRIP.x, GRIP.y, GRIP.z]],
  fist: ["hand", [0, -0.07, 0.022], "fist"],
  arm: ["forearm", [0, 0, 0], "biceps", "elbow", "forearm", "wrist"],
  leg: [
    "shin",
    [0, 0, 0],
    "thigh",
    "knee",
    "calf",
    "ankle",
    "heel",
    "instep",
    "outerSole",
    "toeTip",
    "toeCap",
  ],
  hip: ["thigh", [0, 0, 0], "groin"],
  thigh: ["thigh", [0, -0.22, 0], "thigh"],
  knee: ["shin", [0, 0, 0], "knee"],
  shin: ["shin", [0, -0.18, 0], "calf"],
  ankle: ["shin", [0, -0.38, 0], "ankle"],
  heel: ["foot", [0, -0.038, -0.026], "heel", "heelEdge"],
  foot: [
    "foot",
    [0, -0.075, 0.062],
    "heel",
    "heelEdge",
    "instep",
    "outerSole",
    "innerSole",
    "toeJoint",
    "toeTip",
    "toeCap",
  ],
  toe: ["toe", [0, 0, 0], "instep", "outerSole", "innerSole", "toeJoint", "toeTip", "toeCap"],
} as const satisfies Record<string, PartShape>;

type LimbPart = keyof typeof LIMB_PARTS;
/** A limb's part means both sides, or one with `L` or `R` after it. */
export type Part = keyof typeof TRUNK_PARTS | LimbPart | `${LimbPart}${Side}`;

const PARTS = Object.fromEntries([
  ...Object.entries({ ...TRUNK_PARTS, ...LIMB_PARTS }).map(([name, shape]) => [name, [shape, SIDES]]),
  ...SIDES.flatMap((side) =>
    Object.entries(LIMB_PARTS).map(([name, shape]) => [name + side, [shape, [side]]]),
  ),
]) as Record<Part, [PartShape, readonly Side[]]>;

export const onSide = (part: Part, side: Side | undefined) =>
  side && part in LIMB_PARTS ? (`${part}${side}` as Part) : part;

export const boneOn = (bones: Skeleton, bone: TrunkBone | LimbBone, side: Side): Transform =>
  bones[bone as Bone] ?? bones[`${bone as LimbBone}${side}`];

const pointOn = (bones: Skeleton, bone: TrunkBone | LimbBone, [x, y, z]: Triple, side: Side) => {
  const { position, rotation } = boneOn(bones, bone, side);
  return vec(SIGN[side] * x, y, z)
    .applyQuaternion(rotation)
    .add(position);
};

export function ballAt(bones: Skeleton, name: BallName, side: Side) {
  const [bone, centre, radius] = BALLS[name];
  return { centre: pointOn(bones, bone, centre, side), radius: radius as number };
}

export function pointOf({ bones, hands }: Body, part: Part): Vector3 {
  const [shape, sides] = PARTS[part];
  const sum = vec();
  for (const side of sides) {
    const isPalm = shape === LIMB_PARTS.hand && hands[side] !== "grip";
    sum.add(isPalm ? toWorld(bones[`hand${side}`], PALM) : pointOn(bones, shape[0], shape[1], side));
  }
  return sum.divideScalar(sides.length);
}

/** The rotations of the bones that carry a part, one for each of its sides. */
export function rotationsOf({ bones }: Body, part: Part) {
  const [[bone], sides] = PARTS[part];
  return sides.map((side) => boneOn(bones, bone, side).rotation);
}

export function skinOf({ bones }: Body, part: Part) {
  const [[, , ...skin], sides] = PARTS[part];
  return sides.flatMap((side) => skin.map((name) => ballAt(bones, name, side)));
}

/** How far along `normal` a surface facing that way is when the part rests on it. */
export function restingLevel(body: Body, part: Part, normal: Vector3): number {
  const skin = skinOf(body, part);
  if (skin.length === 0) return pointOf(body, part).dot(normal);
  return Math.min(...skin.map(({ centre, radius }) => centre.dot(normal) - radius));
}

/** Two balls and the tapered flesh between them. */
export type Link = readonly [BallName, BallName];
export const TRUNK_LINKS: readonly Link[] = [
  ["seat", "waist"],
  ["waist", "ribs"],
  ["ribs", "chest"],
  ["chest", "yoke"],
];
export const HEAD_LINKS: readonly Link[] = [
  ["neck", "skull"],
  ["jaw", "skull"],
];
export const LEG_LINKS: readonly Link[] = [
  ["groin", "thigh"],
  ["thigh", "knee"],
  ["knee", "calf"],
  ["calf", "ankle"],
];
