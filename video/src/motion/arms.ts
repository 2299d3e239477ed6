import { Quaternion, type Vector3 } from "three";
import { reachLimb, spanAt, type Limb } from "../rig/limb";
import { axisOf, basis, chain, DEGREE, toWorld, turn, vec, X, Y, Z } from "../rig/math";
import type { HandShape } from "../rig/parts";
import { ARM, GRIP, PALM, shoulderOffset, SIGN, type Side, type Skeleton } from "../rig/skeleton";
import { barStop } from "./barStop";
import type { ArmRig } from "./pose";
import type { LimbValues, Values } from "./values";

/** From the shoulder to the middle of the grip, with the arm straight. */
export const ARM_REACH = 0.646;
/** A locked elbow keeps a little bend, which also keeps its direction defined. */
const LONGEST_SPAN = spanAt(ARM, 7);
const ARM_TO_GRIP = { ...ARM, lower: ARM_REACH - ARM.upper };
const PALM_DOWN = basis(vec(0, 0, -1), vec(-1, 0, 0));
const DOWN = vec(0, -1, 0);

interface Arm {
  bones: Skeleton;
  side: Side;
  rig: ArmRig;
  limb: LimbValues;
  shoulder: Vector3;
  /** The axes that the pose's directions are given in. */
  frame: Quaternion;
  across: Vector3;
}

type PosedArm = Limb & { hand: Quaternion; span: number };

const isOpen = ({ hold }: ArmRig) => hold === "open" || hold === "flat";

export function handShape(rig: ArmRig): HandShape {
  if (!isOpen(rig)) return "grip";
  return rig.cupped ? "cupped" : "flat";
}

function handRotation({ rig, limb, side, frame, across }: Arm, forearm: Quaternion): Quaternion {
  const sign = SIGN[side];
  if (rig.hold === "flat") {
    const surface = rig.from === "world" || rig.from === "pinned" ? frame : chain();
    return chain(surface, turn(X, -limb.handTilt), turn(Y, sign * limb.handTurn), PALM_DOWN);
  }
  const bend = turn(X, limb.wrist);
  if (rig.hold === "open" || (rig.by === "angles" && rig.hold === "free")) {
    return chain(forearm, turn(Y, -sign * (90 + limb.palm)), bend);
  }
  const back = Y.clone().applyQuaternion(forearm);
  if (rig.hold === "rails") {
    const rail = Z.clone().applyQuaternion(frame);
    const thumb = rail.clone().multiplyScalar(Math.sign(across.clone().cross(back).dot(rail)) * sign);
    return basis(back.projectOnPlane(rail), thumb).multiply(bend);
  }
  if (rig.hold === "bar") back.projectOnPlane(across);
  const thumb = across.clone().cross(back).multiplyScalar(sign);
  return chain(basis(back, thumb), turn(Y, -sign * limb.palm), bend);
}

function bendArm(arm: Arm): PosedArm {
  const { limb, side, shoulder, frame } = arm;
  const sign = SIGN[side];
  const upper = {
    position: shoulder,
    rotation: chain(
      frame,
      turn(Y, sign * limb.plane),
      turn(X, -limb.raise),
      turn(Y, -sign * limb.plane),
      turn(Z, sign * limb.spread),
      turn(Y, sign * limb.rotate),
    ),
  };
  const lower = {
    position: toWorld(upper, vec(0, -ARM.upper, 0)),
    rotation: chain(upper.rotation, turn(X, -limb.elbow)),
  };
  const end = toWorld(lower, vec(0, -ARM.lower, 0));
  return { upper, lower, end, hand: handRotation(arm, lower.rotation), span: end.distanceTo(shoulder) };
}

/** Draws a wrist that is out of reach in towards the shoulder, keeping its distance from the midline. */
function withinReach({ shoulder, across }: Arm, wrist: Vector3): Vector3 {
  const reach = wrist.clone().sub(shoulder);
  const sideways = reach.dot(across);
  reach.addScaledVector(across, -sideways);
  reach.clampLength(0, Math.sqrt(Math.max(LONGEST_SPAN ** 2 - sideways ** 2, 1e-4)));
  return reach.addScaledVector(across, sideways).add(shoulder);
}

/** Tucked, an elbow points down with the hand in front, back with it below and forwards with it overhead. */
function elbowPole({ bones, shoulder, side, limb }: Arm, target: Vector3): Vector3 {
  const along = target.clone().sub(shoulder).normalize();
  return DOWN.clone()
    .applyQuaternion(bones.chest.rotation)
    .applyQuaternion(new Quaternion().setFromUnitVectors(axisOf(bones.chest, Z), along))
    .applyAxisAngle(along, SIGN[side] * limb.flare * DEGREE);
}

/** How far the hand is to the left of its own shoulder. */
function sidewaysReach({ bones, shoulder, across, side, limb }: Arm, handAcross: number): number {
  const midline = bones.collarL.position.clone().lerp(bones.collarR.position, 0.5);
  return SIGN[side] * limb.handOut + handAcross + midline.sub(shoulder).dot(across);
}

function swingArm(arm: Arm, handAcross: number): PosedArm {
  const { bones, rig, limb, side, shoulder, frame, across } = arm;
  const sideways = sidewaysReach(arm, handAcross);
  const direction = vec(0, -ARM.lower, 0)
    .applyQuaternion(turn(X, -limb.elbow))
    .add(vec(0, -ARM.upper, 0))
    .applyQuaternion(chain(frame, turn(X, -limb.raise)));
  direction.setLength(Math.sqrt(Math.max(direction.lengthSq() - sideways ** 2, 1e-4)));
  const solve = (wanted: Vector3): PosedArm => {
    const wrist = withinReach(arm, wanted);
    const along = wrist.clone().sub(shoulder).normalize();
    const pole = across
      .clone()
      .cross(along)
      .applyAxisAngle(along, SIGN[side] * limb.flare * DEGREE);
    const solved = reachLimb(shoulder, wrist, pole, ARM);
    return { ...solved, hand: handRotation(arm, solved.lower.rotation), span: wrist.distanceTo(shoulder) };
  };
  let posed = solve(direction.addScaledVector(across, sideways).add(shoulder));
  if (!rig.stop) return posed;
  const stop = barStop(bones, across, rig);
  for (let pass = 0; pass < 3; pass++) {
    const toGrip = GRIP.clone().applyQuaternion(posed.hand);
    posed = solve(stop(posed.end.clone().add(toGrip)).sub(toGrip));
  }
  return posed;
}

function handTarget(arm: Arm, handAcross: number): Vector3 {
  const { bones, rig, limb, side, shoulder, frame, across } = arm;
  const shares = vec(0, limb.handUp, limb.handForward).applyQuaternion(frame);
  const stop = rig.stop ? barStop(bones, across, rig) : (point: Vector3) => point;
  if (rig.from === "hips" || rig.from === "head") {
    const { position } = rig.from === "hips" ? bones.pelvis : bones.head;
    const out = SIGN[side] * limb.handOut + handAcross;
    return stop(shares.multiplyScalar(ARM_REACH).addScaledVector(across, out).add(position));
  }
  // Both hands take the shorter reach of the two, so that they stay together on what they hold.
  const widest = Math.abs(sidewaysReach(arm, 0)) + Math.abs(handAcross);
  const reach = Math.sqrt(Math.max(ARM_REACH ** 2 - widest ** 2, 1e-4));
  const origin = shoulder.clone().addScaledVector(across, sidewaysReach(arm, handAcross));
  const target = shares.clampLength(0, 1).multiplyScalar(reach).add(origin);
  return stop(stop(target).sub(origin).clampLength(0, reach).add(origin));
}

function reachArm(arm: Arm, target: Vector3, isPinned: boolean): PosedArm {
  const { rig, shoulder } = arm;
  const pole = elbowPole(arm, target);
  let solved = reachLimb(shoulder, target, pole, ARM_TO_GRIP);
  let hand = chain();
  let wrist = target;
  // The wrist's place depends on the hand's angle, which depends on the forearm's.
  for (let pass = 0; pass < 3; pass++) {
    hand = handRotation(arm, solved.lower.rotation);
    wrist = (isOpen(rig) ? PALM : GRIP).clone().applyQuaternion(hand).negate().add(target);
    if (!isPinned) wrist = withinReach(arm, wrist);
    solved = reachLimb(shoulder, wrist, pole, ARM);
  }
  return { ...solved, hand, span: wrist.distanceTo(shoulder) };
}

/** Adds an arm to `bones`, and returns how far from the shoulder its wrist was asked to be. */
export function poseArm(bones: Skeleton, values: Values, side: Side, rig: ArmRig, pin?: Vector3): number {
  const { yaw, handAcross } = values.trunk;
  const carriers = { chest: bones.chest, hips: bones.pelvis, head: bones.head };
  const frame = rig.from === "world" || rig.from === "pinned" ? turn(Y, yaw) : carriers[rig.from].rotation;
  const shoulder = toWorld(bones[`collar${side}`], shoulderOffset(side));
  const arm = {
    bones,
    side,
    rig,
    limb: values[side],
    shoulder,
    frame,
    across: X.clone().applyQuaternion(frame),
  };
  const solvers = {
    angles: () => bendArm(arm),
    swing: () => swingArm(arm, handAcross),
    reach: () => reachArm(arm, handTarget(arm, handAcross), false),
  };
  const posed = pin ? reachArm(arm, pin, true) : solvers[rig.by]();
  bones[`upperArm${side}`] = posed.upper;
  bones[`forearm${side}`] = posed.lower;
  bones[`hand${side}`] = { position: posed.end, rotation: posed.hand };
  return posed.span;
}
