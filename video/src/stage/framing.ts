/** Places the camera as near as it can be while the whole of a motion stays in view. */
import { MathUtils, PerspectiveCamera, type Sphere, type Vector3 } from "three";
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
/** A close-up zooms in, so that the camera never ends up among the equipment. */
const CLOSE_FIELD_OF_VIEW = 10;
/** How many times smaller the athlete may become, to make room for what is only wanted. */
const MOST_SHRINKING = 1.4;
/** The share of the box that the subject may fill. */
const FILL = 0.96;

export interface Framing {
  /** Always in view, unless the camera has moved in. */
  subject: readonly Sphere[];
  /** In view as well, as far as the subject stays large. */
  wanted?: readonly Sphere[];
  /** What the camera moves in on, and how far it has got, from 0 to 1. */
  detail?: { subject: readonly Sphere[]; share: number };
}

export function towardsCamera([azimuth, elevation]: View): Vector3 {
  return vec().setFromSphericalCoords(1, (90 - elevation) * DEGREE, azimuth * DEGREE);
}

function fit(subject: readonly Sphere[], view: View, { width, height }: Box, fieldOfView = FIELD_OF_VIEW) {
  const back = towardsCamera(view);
  const right = vec(Math.cos(view[0] * DEGREE), 0, -Math.sin(view[0] * DEGREE));
  const up = back.clone().cross(right);
  const slopePerPixel = Math.tan((fieldOfView / 2) * DEGREE) / Math.max(width, height);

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

function fitWide({ subject, wanted = [] }: Framing, view: View, box: Box) {
  const near = fit(subject, view, box);
  if (!wanted.length) return near;
  const far = fit([...subject, ...wanted], view, box);
  const distance = ({ position, back }: typeof near) => position.clone().sub(subject[0]!.center).dot(back);
  const allowed = distance(near) * (MOST_SHRINKING - 1);
  // Every place between two that see the whole subject sees it too.
  near.position.lerp(far.position, allowed / Math.max(allowed, distance(far) - distance(near)));
  return near;
}

function fitFraming(framing: Framing, view: View, box: Box) {
  const { detail } = framing;
  if (!detail) return fitWide(framing, view, box);
  const close = fit(detail.subject, view, box, CLOSE_FIELD_OF_VIEW);
  if (detail.share === 1) return close;
  const wide = fitWide(framing, view, box);
  wide.position.lerp(close.position, detail.share);
  return { ...wide, slopePerPixel: MathUtils.lerp(wide.slopePerPixel, close.slopePerPixel, detail.share) };
}

export function cameraFor(framing: Framing, view: View, box: Box): PerspectiveCamera {
  const { position, back, up, slopePerPixel } = fitFraming(framing, view, box);
  const fieldOfView = (2 * Math.atan(slopePerPixel * box.height)) / DEGREE;
  const camera = new PerspectiveCamera(fieldOfView, box.width / box.height, 0.5, 60);
  camera.up.copy(up);
  camera.position.copy(position);
  camera.lookAt(position.sub(back));
  return camera;
}

/** How many pixels a metre of the subject covers, for choosing between layouts. */
export function pixelsPerMetre(framing: Framing, view: View, box: Box): number {
  const { position, back, slopePerPixel } = fitFraming(framing, view, box);
  const { center } = (framing.detail ?? framing).subject[0]!;
  return 1 / (2 * slopePerPixel * position.sub(center).dot(back));
}
