/** Joint angles, in degrees. */
import type { Vector3 } from "three";
import { axisOf, chain, DEGREE, turn, X, Y, Z, type Transform } from "../../rig/math";
import { SIGN, twistBetween } from "../../rig/skeleton";
import type { Gauges } from "./gauge";

const seenFrom = (parent: Transform, child: Transform, axis: Vector3) =>
  axisOf(child, axis).applyQuaternion(parent.rotation.clone().invert());
const angle = (opposite: number, adjacent: number) => Math.atan2(opposite, adjacent) / DEGREE;
const tilt = (sine: number) => Math.asin(Math.max(-1, Math.min(1, sine))) / DEGREE;

/** How far the child's length is tipped about the parent's X. */
function flexion(parent: Transform, child: Transform): number {
  const { y, z } = seenFrom(parent, child, Y);
  return angle(z, y);
}

export const JOINT_ANGLES = {
  kneeBend: ({ bones }, side) => flexion(bones[`thigh${side}`], bones[`shin${side}`]),
  elbowBend: ({ bones }, side) => -flexion(bones[`upperArm${side}`], bones[`forearm${side}`]),
  hipFlexion: ({ bones }, side) => -flexion(bones.pelvis, bones[`thigh${side}`]),
  hipAbduction: ({ bones }, side) => tilt(-SIGN[side] * seenFrom(bones.pelvis, bones[`thigh${side}`], Y).x),
  ankleFlexion: ({ bones }, side) => tilt(seenFrom(bones[`shin${side}`], bones[`foot${side}`], Z).y),
  wristExtension: ({ bones }, side) => -flexion(bones[`hand${side}`], bones[`forearm${side}`]),
  wristDeviation: ({ bones }, side) =>
    Math.abs(tilt(seenFrom(bones[`hand${side}`], bones[`forearm${side}`], Y).x)),
  /** 90 with the palm turned fully over, -90 turned fully up. */
  pronation: ({ bones }, side) =>
    -SIGN[side] *
    twistBetween(
      chain(bones[`forearm${side}`].rotation, turn(Y, -SIGN[side] * 90)),
      bones[`hand${side}`].rotation,
    ),
  /** The upper arm from the side of the body, in any direction. */
  armRaise: ({ bones }, side) => 90 - tilt(seenFrom(bones.chest, bones[`upperArm${side}`], Y).y),
  /** How far the upper arm is in front of the chest's plane; below 0, behind it. */
  armForward: ({ bones }, side) => tilt(-seenFrom(bones.chest, bones[`upperArm${side}`], Y).z),
  /** How far the upper arm points out to the side: 90 is straight out. */
  elbowFlare: ({ bones }, side) => tilt(-SIGN[side] * seenFrom(bones.chest, bones[`upperArm${side}`], Y).x),
  shrug: ({ bones }, side) => tilt(SIGN[side] * seenFrom(bones.chest, bones[`collar${side}`], X).y),
  retraction: ({ bones }, side) => tilt(-SIGN[side] * seenFrom(bones.chest, bones[`collar${side}`], X).z),
  /** Below 0, an arch. */
  spineFlexion: ({ bones }) =>
    tilt(-seenFrom(bones.chest, bones.pelvis, Y).z / 2 + seenFrom(bones.pelvis, bones.chest, Y).z / 2),
  sideBend: ({ bones }) => Math.abs(tilt(seenFrom(bones.chest, bones.pelvis, Y).x)),
  spineTwist: ({ bones }) => Math.abs(twistBetween(bones.pelvis.rotation, bones.chest.rotation)),
  neckFlexion: ({ bones }) => flexion(bones.chest, bones.head),
  /** The neck alone, which tips forwards when the chin juts. */
  neckCrane: ({ bones }) => flexion(bones.chest, bones.neck),
} satisfies Gauges;
