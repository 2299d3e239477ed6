/** The room that the athlete, or one region of them, takes up: balls that hold either build between them. */
import { Sphere } from "three";
import type { WorkingSides } from "../athlete/tint";
import { toWorld, vec, type Triple } from "../rig/math";
import { SIDES, type Bone, type Side, type Skeleton } from "../rig/skeleton";

export type Ball = readonly [bone: Bone, centre: Triple, radius: number];

const HIPS: Ball = ["pelvis", [0, 0, -0.01], 0.19];
const WAIST: Ball = ["midBack", [0, 0, 0.02], 0.16];
const CHEST: Ball = ["chest", [0, 0.08, 0.03], 0.18];
const HEAD: Ball = ["head", [0, 0.08, -0.005], 0.15];
const shoulder = (side: Side): Ball => [`upperArm${side}`, [0, 0, 0], 0.09];
const forearm = (side: Side): Ball[] => [
  [`forearm${side}`, [0, 0, 0], 0.07],
  [`hand${side}`, [0, -0.09, 0.01], 0.1],
];
const thigh = (side: Side): Ball => [`thigh${side}`, [0, -0.2, 0], 0.11];
const lowerLeg = (side: Side): Ball[] => [
  [`shin${side}`, [0, 0, 0], 0.08],
  [`foot${side}`, [0, -0.03, -0.01], 0.07],
  [`toe${side}`, [0, 0, 0.03], 0.05],
];

export const WHOLE_BODY: readonly Ball[] = [
  HIPS,
  WAIST,
  CHEST,
  HEAD,
  ...SIDES.flatMap((side) => [shoulder(side), ...forearm(side), thigh(side), ...lowerLeg(side)]),
];

export const REGIONS = {
  upperBody: ({ arms }) => [WAIST, CHEST, HEAD, ...SIDES.map(shoulder), ...arms.flatMap(forearm)],
  shoulders: () => [WAIST, CHEST, HEAD, ...SIDES.map(shoulder)],
  forearms: ({ arms }) => arms.flatMap(forearm),
  legs: () => [HIPS, ...SIDES.flatMap(lowerLeg)],
  feet: ({ legs }) => legs.flatMap(lowerLeg),
} satisfies Record<string, (working: WorkingSides) => Ball[]>;
export type Region = keyof typeof REGIONS;

export const placeBalls = (balls: readonly Ball[], bones: Skeleton, margin = 0) =>
  balls.map(([bone, centre, radius]) => new Sphere(toWorld(bones[bone], vec(...centre)), radius + margin));
