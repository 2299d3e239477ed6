import type { Quaternion, Vector3 } from "three";
import { reachLimb, spanAt } from "../rig/limb";
import { axisOf, chain, toWorld, turn, vec, X, Y, Z, type Transform } from "../rig/math";
import { BALLS, restingLevel, type Body } from "../rig/parts";
import { ANKLE_HEIGHT, hipOffset, LEG, SIGN, TOE_JOINT, type Side, type Skeleton } from "../rig/skeleton";
import type { LimbValues } from "./values";

/** Past this the toes leave the surface, and the foot tips onto them and then onto its laces. */
const MOST_TOE_BEND = 65;
const HEEL = vec(...BALLS.heelEdge[1]);

interface Footing {
  foot: Transform;
  toe: Transform;
  /** The axis that the knee bends about. */
  hinge: Vector3;
  /** Straight up from the surface. */
  normal: Vector3;
}

function rockAbout(foot: Transform, pivot: Vector3, degrees: number): Transform {
  const rotation = chain(foot.rotation, turn(X, degrees));
  return { position: toWorld(foot, pivot).sub(pivot.clone().applyQuaternion(rotation)), rotation };
}

/** A foot whose flat sole would be under the ankle at `ground`. */
function footingAt(ground: Vector3, limb: LimbValues, side: Side): Footing {
  const surface = turn(X, -limb.slope);
  const normal = Y.clone().applyQuaternion(surface);
  const flat = {
    position: ground.clone().addScaledVector(normal, ANKLE_HEIGHT),
    rotation: chain(surface, turn(Y, SIGN[side] * limb.toeOut)),
  };
  const foot = rockAbout(rockAbout(flat, HEEL, -limb.toes), TOE_JOINT, limb.heel);
  const toe = {
    position: toWorld(foot, TOE_JOINT),
    rotation: chain(foot.rotation, turn(X, -Math.min(limb.heel, MOST_TOE_BEND))),
  };
  if (limb.heel > MOST_TOE_BEND) {
    const body = { bones: { [`foot${side}`]: foot, [`toe${side}`]: toe } } as Body;
    const sunk = Math.max(0, ground.dot(normal) - restingLevel(body, `foot${side}`, normal));
    foot.position.addScaledVector(normal, sunk);
    toe.position.addScaledVector(normal, sunk);
  }
  const kneeward = chain(surface, turn(Y, SIGN[side] * (limb.toeOut + limb.kneeOut)));
  return { foot, toe, normal, hinge: X.clone().applyQuaternion(kneeward) };
}

export const plantedFooting = (limb: LimbValues, side: Side) =>
  footingAt(vec(SIGN[side] * limb.stance, limb.footY, limb.footZ), limb, side);

/** How far the hip must move along the surface's normal for the knee to have its bend. */
export function riseFor(hip: Vector3, { foot, normal }: Footing, knee: number): number {
  const toHip = hip.clone().sub(foot.position);
  const above = toHip.dot(normal);
  const asideSquared = toHip.lengthSq() - above ** 2;
  return Math.sqrt(Math.max(spanAt(LEG, knee) ** 2 - asideSquared, 1e-4)) - above;
}

/** A foot on a sled whose rails run out from `origin`; `footZ` is how far up the plate it stands. */
export function pressingFooting(bones: Skeleton, origin: Vector3, limb: LimbValues, side: Side): Footing {
  const rails = { position: origin, rotation: turn(X, -limb.slope) };
  const near = toWorld(rails, vec(SIGN[side] * limb.stance, 0, limb.footZ));
  const rise = riseFor(toWorld(bones.pelvis, hipOffset(side)), footingAt(near, limb, side), limb.knee);
  return footingAt(near.addScaledVector(axisOf(rails, Y), -rise), limb, side);
}

/** Returns how far the foot is from the hip. */
export function reachLeg(bones: Skeleton, { foot, toe, hinge }: Footing, side: Side): number {
  const hip = toWorld(bones.pelvis, hipOffset(side));
  const pole = foot.position.clone().sub(hip).cross(hinge);
  const leg = reachLimb(hip, foot.position, pole, LEG);
  const short = leg.end.clone().sub(foot.position);
  bones[`thigh${side}`] = leg.upper;
  bones[`shin${side}`] = leg.lower;
  bones[`foot${side}`] = { position: leg.end, rotation: foot.rotation };
  bones[`toe${side}`] = { position: short.add(toe.position), rotation: toe.rotation };
  return hip.distanceTo(foot.position);
}

export function bendLeg(bones: Skeleton, frame: Quaternion, limb: LimbValues, side: Side) {
  const sign = SIGN[side];
  const thigh = {
    position: toWorld(bones.pelvis, hipOffset(side)),
    rotation: chain(frame, turn(X, -limb.hip), turn(Z, sign * limb.hipOut), turn(Y, sign * limb.hipTurn)),
  };
  const joint = (parent: Transform, offset: Vector3, bend: number) => ({
    position: toWorld(parent, offset),
    rotation: chain(parent.rotation, turn(X, bend)),
  });
  const shin = joint(thigh, vec(0, -LEG.upper, 0), limb.knee);
  const foot = joint(shin, vec(0, -LEG.lower, 0), -limb.ankle);
  bones[`thigh${side}`] = thigh;
  bones[`shin${side}`] = shin;
  bones[`foot${side}`] = foot;
  bones[`toe${side}`] = joint(foot, TOE_JOINT, -limb.toeBend);
}
