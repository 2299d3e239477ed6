import type { Vector3 } from "three";
import { turn, vec, Y } from "../rig/math";
import { pointOf, restingLevel, type Body } from "../rig/parts";
import { hipOffset, SIDES, SIGN, type Side } from "../rig/skeleton";
import { ARM_REACH, handShape, poseArm } from "./arms";
import { bendLeg, plantedFooting, pressingFooting, reachLeg, riseFor } from "./legs";
import { armRig, legRig, type Setup } from "./pose";
import { bodyRotation, poseTrunk } from "./trunk";
import { evened, type Values } from "./values";

export interface Posture extends Body {
  values: Values;
  /** How long each limb was asked to be, root to end. Longer than its bones means that it fell short. */
  spans: Record<`${"elbow" | "knee"}${Side}`, number>;
}

/** What a posture is solved against. */
export interface Setting {
  setup: Setup;
  /** Kilograms in the hands. */
  load: number;
  /** The first key, once it is in place: supports and pinned hands stay where it put them. */
  first?: Posture;
}

const shiftOf = ({ trunk }: Values) => vec(trunk.hipX, trunk.hipY, trunk.hipZ);

function pinOf({ setup, first }: Setting, values: Values, side: Side): Vector3 | undefined {
  if (!first || armRig(setup, side).from !== "pinned") return undefined;
  const [now, then] = [values[side], first.values[side]];
  return vec(
    SIGN[side] * (now.handOut - then.handOut),
    (now.handUp - then.handUp) * ARM_REACH,
    (now.handForward - then.handForward) * ARM_REACH,
  )
    .applyQuaternion(turn(Y, first.values.trunk.yaw))
    .add(pointOf(first, `hand${side}`));
}

/** With `loose`, nothing is fixed to the world yet, so every limb goes by the body. */
function assemble(setting: Setting, values: Values, pelvis: Vector3, loose?: "legs" | "limbs"): Posture {
  const { setup, first } = setting;
  const bones = poseTrunk(values, pelvis);
  const spans = { elbowL: 0, elbowR: 0, kneeL: 0, kneeR: 0 };
  for (const side of SIDES) {
    const rig = legRig(setup, side);
    const limb = values[side];
    if (rig === "plumb") bendLeg(bones, turn(Y, values.trunk.yaw), limb, side);
    else if (rig === "angles" || loose) bendLeg(bones, bodyRotation(values), limb, side);
    else {
      const origin = first?.bones.pelvis.position ?? pelvis;
      const footing =
        rig === "planted" ? plantedFooting(limb, side) : pressingFooting(bones, origin, limb, side);
      spans[`knee${side}`] = reachLeg(bones, footing, side);
    }
  }
  for (const side of loose === "legs" ? [] : SIDES) {
    const pin = loose ? undefined : pinOf(setting, values, side);
    spans[`elbow${side}`] = poseArm(bones, values, side, armRig(setup, side), pin);
  }
  const shape = (side: Side) => handShape(armRig(setup, side));
  return { bones, hands: { L: shape("L"), R: shape("R") }, values, spans };
}

/** As high as leaves every planted knee with at least its bend. */
function standingPelvis({ setup }: Setting, values: Values): Vector3 {
  const pelvis = shiftOf(values).setY(0);
  const rotation = bodyRotation(values);
  const heights = SIDES.filter((side) => legRig(setup, side) === "planted").map((side) => {
    const hip = hipOffset(side).applyQuaternion(rotation).add(pelvis);
    return riseFor(hip, { ...plantedFooting(values[side], side), normal: Y }, values[side].knee);
  });
  return pelvis.setY(Math.min(...heights) + values.trunk.hipY);
}

const ARM_PART = /^(shoulder|upperArm|elbow|forearm|wrist|hand|fist)/;

function pelvisOf(setting: Setting, values: Values): Vector3 {
  const { on, height = 0, pivot } = setting.setup.support;
  if (on === "feet") return standingPelvis(setting, values);
  const { first } = setting;
  const anchor = (first && pivot) ?? on;
  const body = assemble(setting, values, vec(), ARM_PART.test(anchor) ? "limbs" : "legs");
  const pelvis = shiftOf(values);
  if (first) pelvis.sub(shiftOf(first.values)).add(pointOf(first, anchor)).sub(pointOf(body, anchor));
  if (first && pivot) return pelvis;
  return pelvis.setY(height + values.trunk.hipY - restingLevel(body, on, Y));
}

export function postureOf(setting: Setting, values: Values): Posture {
  const carried = setting.setup.support.even ? evened(values) : values;
  return assemble(setting, values, pelvisOf(setting, carried));
}
