import type { Quaternion, Vector3 } from "three";
import { chain, toWorld, turn, X, Y, Z } from "../rig/math";
import { collarOffset, SIDES, SIGN, TRUNK_JOINTS, type Skeleton, type TrunkBone } from "../rig/skeleton";
import type { Values } from "./values";

/** The share of `round` that the pelvis takes by tucking, which leaves the shoulders about where they were. */
const TUCK = 0.55;

/** The way the body faces and leans, before the pelvis tucks. */
export const bodyRotation = ({ trunk }: Values) =>
  chain(turn(Y, trunk.yaw), turn(X, trunk.pitch), turn(Z, -trunk.roll), turn(Y, trunk.hipTwist));

/** The spine, head and collar bones; the limbs are still to be added. */
export function poseTrunk(values: Values, position: Vector3): Skeleton {
  const { spine, round, hunch, sideBend, twist, neck, chin, neckTurn, neckTilt } = values.trunk;
  const bones = {} as Skeleton;
  bones.pelvis = { position, rotation: bodyRotation(values).multiply(turn(X, -round * TUCK)) };
  let parent: TrunkBone = "pelvis";
  const stack = (bone: TrunkBone, bend: Quaternion) => {
    bones[bone] = {
      position: toWorld(bones[parent], TRUNK_JOINTS[bone].clone().sub(TRUNK_JOINTS[parent])),
      rotation: bend.premultiply(bones[parent].rotation),
    };
    parent = bone;
  };
  const spinal = (flexShare: number, hunchShare: number, twistShare: number) =>
    turn(X, (spine + round) * flexShare + hunch * hunchShare)
      .multiply(turn(Z, -sideBend / 3))
      .multiply(turn(Y, twist * twistShare));
  stack("lumbar", spinal(0.35, 0, 0.2));
  stack("midBack", spinal(0.35, 0.4, 0.4));
  stack("chest", spinal(0.3, 0.6, 0.4));
  const cervical = (jut: number) =>
    chain(turn(X, neck / 2 + jut), turn(Y, neckTurn / 2), turn(Z, -neckTilt / 2));
  stack("neck", cervical(chin));
  stack("head", cervical(-chin));
  for (const side of SIDES) {
    const { retract, shrug } = values[side];
    bones[`collar${side}`] = {
      position: toWorld(bones.chest, collarOffset(side)),
      rotation: chain(bones.chest.rotation, turn(Y, SIGN[side] * retract), turn(Z, SIGN[side] * shrug)),
    };
  }
  return bones;
}
