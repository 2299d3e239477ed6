/**
 * Metres and degrees. Y is up, the athlete faces +Z and their left is +X.
 * Trunk bones run up their own +Y and limb bones down their own -Y, with +Z to the front.
 * A hand's fingers run down -Y, its palm faces +Z and its thumb is at +X (left) or -X (right).
 */
import type { Quaternion } from "three";
import { reachLimb, type LimbBuild } from "./limb";
import { chain, DEGREE, toWorld, turn, vec, X, Y, Z, type Transform } from "./math";

export const SIDES = ["L", "R"] as const;
export type Side = (typeof SIDES)[number];
export const SIGN = { L: 1, R: -1 } as const;

export const TRUNK_BONES = ["pelvis", "lumbar", "midBack", "chest", "neck", "head"] as const;
export type TrunkBone = (typeof TRUNK_BONES)[number];

/** `deltoid` and `forearmTwist` only spread a limb's twist over the skin. */
export const LIMB_BONES = [
  "collar",
  "deltoid",
  "upperArm",
  "forearm",
  "forearmTwist",
  "hand",
  "thigh",
  "shin",
  "foot",
  "toe",
] as const;
export type LimbBone = (typeof LIMB_BONES)[number];

export type Bone = TrunkBone | `${LimbBone}${Side}`;
export const BONES: readonly Bone[] = [
  ...TRUNK_BONES,
  ...SIDES.flatMap((side) => LIMB_BONES.map((bone) => `${bone}${side}` as const)),
];
/** Without the helpers that only spread a twist over the skin. */
export const SOLVED_BONES = BONES.filter((bone) => !/^(deltoid|forearmTwist)/.test(bone));

/** Every bone's joint and rotation, in world space. */
export type Skeleton = Record<Bone, Transform>;

export const LEG: LimbBuild = { upper: 0.43, lower: 0.43, bend: 1 };
export const ARM: LimbBuild = { upper: 0.305, lower: 0.26, bend: -1 };

export const TRUNK_JOINTS = {
  pelvis: vec(0, 0.935, 0),
  lumbar: vec(0, 1.02, -0.025),
  midBack: vec(0, 1.14, -0.025),
  chest: vec(0, 1.28, -0.035),
  neck: vec(0, 1.5, -0.03),
  head: vec(0, 1.61, -0.005),
};
export const hipOffset = (side: Side) => vec(SIGN[side] * 0.088, 0, 0);
export const collarOffset = (side: Side) => vec(SIGN[side] * 0.02, 0.18, 0.04);
export const shoulderOffset = (side: Side) => vec(SIGN[side] * 0.17, -0.02, -0.015);

/** The centre of a held handle, in the hand's space; the handle lies along the hand's X. */
export const GRIP = vec(0, -0.078, 0.027);
/** The middle of a flat hand's palm, on the skin; nothing of a flat hand reaches beyond this Z. */
export const PALM = vec(0, -0.05, 0.024);
/** The sole is this far below the ankle. */
export const ANKLE_HEIGHT = 0.075;
/** The toe joint, in the foot's space. */
export const TOE_JOINT = vec(0, -0.06, 0.135);

/** Degrees that `to` is turned about its own length, seen from `from`. */
export function twistBetween(from: Quaternion, to: Quaternion): number {
  const { y, w } = from.clone().invert().multiply(to);
  return (((2 * Math.atan2(y, w)) / DEGREE + 540) % 360) - 180;
}

/** The two bones that follow an arm, so that neither shoulder nor wrist creases. */
export function twistBones(bones: Skeleton, side: Side) {
  const sign = SIGN[side];
  const upperArm = bones[`upperArm${side}`];
  const forearm = bones[`forearm${side}`];
  const relaxed = chain(bones[`collar${side}`].rotation, turn(X, -20), turn(Z, sign * 55));
  const shoulderTwist = twistBetween(relaxed, upperArm.rotation);
  // Past a third of a turn the share shrinks to nothing, so the skin cannot snap where the angle wraps.
  const eased = (twist: number, from: number) => twist * Math.min(1, (180 - Math.abs(twist)) / (180 - from));
  const neutral = chain(forearm.rotation, turn(Y, -sign * 90));
  const wristTwist = twistBetween(neutral, bones[`hand${side}`].rotation);
  bones[`deltoid${side}`] = {
    position: upperArm.position.clone(),
    rotation: chain(upperArm.rotation, turn(Y, -eased(shoulderTwist, 100) * 0.65)),
  };
  bones[`forearmTwist${side}`] = {
    position: forearm.position.clone(),
    rotation: chain(forearm.rotation, turn(Y, wristTwist * 0.9)),
  };
}

function bindPose(): Skeleton {
  const bones = {} as Skeleton;
  const upright = (position = vec()) => ({ position, rotation: chain() });
  for (const bone of TRUNK_BONES) bones[bone] = upright(TRUNK_JOINTS[bone].clone());
  for (const side of SIDES) {
    const sign = SIGN[side];
    const foot = upright(vec(sign * 0.24, 0.0933, 0));
    const leg = reachLimb(toWorld(bones.pelvis, hipOffset(side)), foot.position, Z, LEG);
    const collar = upright(toWorld(bones.chest, collarOffset(side)));
    const upperArm = { position: toWorld(collar, shoulderOffset(side)), rotation: turn(Z, sign * 42) };
    const forearm = {
      position: toWorld(upperArm, vec(0, -ARM.upper, 0)),
      rotation: chain(upperArm.rotation, turn(X, -25)),
    };
    bones[`thigh${side}`] = leg.upper;
    bones[`shin${side}`] = leg.lower;
    bones[`foot${side}`] = foot;
    bones[`toe${side}`] = upright(toWorld(foot, TOE_JOINT));
    bones[`collar${side}`] = collar;
    bones[`upperArm${side}`] = upperArm;
    bones[`forearm${side}`] = forearm;
    bones[`hand${side}`] = {
      position: toWorld(forearm, vec(0, -ARM.lower, 0)),
      rotation: chain(forearm.rotation, turn(Y, -sign * 90)),
    };
    twistBones(bones, side);
  }
  return bones;
}

/** The pose in which the skin is modelled: feet apart, arms out, palms in. */
export const BIND = bindPose();
