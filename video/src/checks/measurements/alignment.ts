/** How the body lines up with itself and with gravity. */
import type { Vector3 } from "three";
import { axisOf, DEGREE, X, Y, Z } from "../../rig/math";
import { pointOf, type Body, type Part } from "../../rig/parts";
import { SIGN } from "../../rig/skeleton";
import type { Gauges } from "./gauge";

const line = (body: Body, from: Part, to: Part) => pointOf(body, to).sub(pointOf(body, from));
const slant = (direction: Vector3) => Math.abs(90 - direction.angleTo(Y) / DEGREE);

export const ALIGNMENTS = {
  /** Millimetres that the knee is inside the plane of its hip, ankle and toes. */
  kneeCave: ({ bones }, side) => {
    const foot = bones[`foot${side}`];
    const leg = foot.position.clone().sub(bones[`thigh${side}`].position);
    const outwards = axisOf(foot, X).projectOnPlane(leg).setLength(SIGN[side]);
    return foot.position.clone().sub(bones[`shin${side}`].position).dot(outwards) * 1000;
  },
  /** Millimetres that the heel is above the ball of the foot. */
  heelLift: (body, side) => (line(body, `toe${side}`, `heel${side}`).y - 0.022) * 1000,
  /** Millimetres that the hips are above the line from ankles to shoulders. */
  hipsAboveLine: (body) => {
    const length = line(body, "ankle", "shoulder");
    return line(body, "ankle", "hips").dot(Y.clone().projectOnPlane(length).normalize()) * 1000;
  },
  /** Degrees from upright, hips to shoulders: 90 face down, -90 face up. */
  torsoLean: ({ bones }) => {
    const { y, z } = bones.neck.position.clone().sub(bones.pelvis.position);
    return Math.atan2(z, y) / DEGREE;
  },
  /** Degrees, to either side. */
  torsoSideLean: ({ bones }) =>
    Math.abs(90 - bones.neck.position.clone().sub(bones.pelvis.position).angleTo(X) / DEGREE),
  /** Degrees that one shoulder is higher than the other. */
  shoulderTilt: ({ bones }) => slant(axisOf(bones.chest, X)),
  hipTilt: ({ bones }) => slant(axisOf(bones.pelvis, X)),
  /** Degrees that one shoulder is ahead of the other. */
  shoulderTurn: ({ bones }) => Math.abs(90 - axisOf(bones.chest, X).angleTo(Z) / DEGREE),
  hipTurn: ({ bones }) => Math.abs(90 - axisOf(bones.pelvis, X).angleTo(Z) / DEGREE),
  /** Degrees from upright, in any direction. */
  forearmTilt: (body, side) => 90 - slant(axisOf(body.bones[`forearm${side}`], Y)),
  shinTilt: (body, side) => 90 - slant(axisOf(body.bones[`shin${side}`], Y)),
  /** Millimetres between the hands. */
  gripWidth: (body) => line(body, "handL", "handR").length() * 1000,
  kneeWidth: (body) => line(body, "kneeL", "kneeR").length() * 1000,
} satisfies Gauges;
