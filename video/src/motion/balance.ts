import type { Vector3 } from "three";
import { vec } from "../rig/math";
import { pointOf, type Body, type Part } from "../rig/parts";
import { SIDES } from "../rig/skeleton";
import { legRig, type Setup } from "./pose";
import type { Posture } from "./posture";

const BODY_KILOGRAMS = 75;
/** Shares of body mass, after Dempster (1955). */
const MASSES: readonly (readonly [Part, number])[] = [
  ["hips", 0.13],
  ["waist", 0.15],
  ["chest", 0.22],
  ["head", 0.08],
  ["thigh", 0.2],
  ["shin", 0.093],
  ["foot", 0.029],
  ["upperArm", 0.056],
  ["forearm", 0.042],
];

export function centreOfMass(body: Body, load: number): Vector3 {
  const loadShare = load / BODY_KILOGRAMS;
  const sum = vec().addScaledVector(pointOf(body, "hand"), loadShare);
  for (const [part, share] of MASSES) sum.addScaledVector(pointOf(body, part), share);
  return sum.divideScalar(1 + loadShare);
}

/** Where the weight goes down: each planted mid-foot, or its ball or heel as the other end lifts. */
export function basesOf(setup: Setup, posture: Posture): Vector3[] {
  const { on } = setup.support;
  if (on !== "feet") return [pointOf(posture, on)];
  const lifted = (degrees: number) => Math.min(1, Math.abs(degrees) / 15);
  return SIDES.filter((side) => legRig(setup, side) === "planted").map((side) => {
    const { heel, toes } = posture.values[side];
    return pointOf(posture, `foot${side}`)
      .lerp(pointOf(posture, `toe${side}`), lifted(heel))
      .lerp(pointOf(posture, `heel${side}`), lifted(toes));
  });
}
