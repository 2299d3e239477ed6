/** Places the camera as near as it can be while the whole of a motion stays in view. */
import { PerspectiveCamera, type Sphere, type Vector3 } from "three";
import type { View } from "../motion/types";
import { DEGREE, vec } from "../rig/math";

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A long lens keeps lines straight and angles true. This is the view across a box's longer side. */
const FIELD_OF_VIEW = 22;
/** The share of the box that the subject may fill. */
const FILL = 0.96;

export function towardsCamera([azimuth, elevation]: View): Vector3 {
  return vec().setFromSphericalCoords(1, (90 - elevation) * DEGREE, azimuth * DEGREE);
}

function fit(subject: readonly Sphere[], view: View, { width, height }: Box) {
  const back = towardsCamera(view);
  const right = vec(Math.cos(view[0] * DEGREE), 0, -Math.sin(view[0] * DEGREE));
  const up = back.clone().cross(right);
  const slopePerPixel = Math.tan((FIELD_OF_VIEW / 2) * DEGREE) / Math.max(width, height);

  // Two opposite faces of the view close in until they touch the subject; the camera is where they meet.
  const closeIn = (axis: Vector3, pixels: number) => {
    const slope = slopePerPixel * pixels * FILL;
    let high = -Infinity;
    let low = -Infinity;
    for (const { center, radius } of subject) {
      const margin = radius + slope * center.dot(back);
      high = Math.max(high, margin + center.dot(axis));
      low = Math.max(low, margin - center.dot(axis));
    }
    return { offset: (high - low) / 2, distance: (high + low) / (2 * slope) };
  };
  const across = closeIn(right, width);
  const upright = closeIn(up, height);
  const position = right
    .multiplyScalar(across.offset)
    .addScaledVector(up, upright.offset)
    .addScaledVector(back, Math.max(across.distance, upright.distance));
  return { position, back, up, slopePerPixel };
}

export function cameraFor(subject: readonly Sphere[], view: View, box: Box): PerspectiveCamera {
  const { position, back, up, slopePerPixel } = fit(subject, view, box);
  const fieldOfView = (2 * Math.atan(slopePerPixel * box.height)) / DEGREE;
  const camera = new PerspectiveCamera(fieldOfView, box.width / box.height, 0.5, 60);
  camera.up.copy(up);
  camera.position.copy(position);
  camera.lookAt(position.sub(back));
  return camera;
}

/** How many pixels a metre of the subject covers, for choosing between layouts. */
export function pixelsPerMetre(subject: readonly Sphere[], view: View, box: Box): number {
  const { position, back, slopePerPixel } = fit(subject, view, box);
  return 1 / (2 * slopePerPixel * position.sub(subject[0]!.center).dot(back));
}
