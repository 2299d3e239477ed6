import { Matrix4, type Vector3 } from "three";
import type { Shape } from "../motion/types";
import { toWorld, vec } from "../rig/math";

/** Metres from a point to a shape's surface; below 0 inside it. */
type Distance = (x: number, y: number, z: number) => number;

const length = (x: number, y: number, z = 0) => Math.sqrt(x * x + y * y + z * z);

export function distanceTo(shape: Shape): Distance {
  if (shape.kind === "ball") {
    const { position, radius } = shape;
    return (x, y, z) => length(x - position.x, y - position.y, z - position.z) - radius;
  }
  if (shape.kind === "box") {
    const [across, up, along] = [vec(), vec(), vec()];
    new Matrix4().makeRotationFromQuaternion(shape.rotation).extractBasis(across, up, along);
    const offset = vec();
    return (x, y, z) => {
      offset.set(x, y, z).sub(shape.position);
      const a = Math.abs(offset.dot(across)) - shape.size.x / 2;
      const b = Math.abs(offset.dot(up)) - shape.size.y / 2;
      const c = Math.abs(offset.dot(along)) - shape.size.z / 2;
      return length(Math.max(a, 0), Math.max(b, 0), Math.max(c, 0)) + Math.min(Math.max(a, b, c), 0);
    };
  }
  const centre = centreOf(shape);
  const axis = shape.to.clone().sub(shape.from);
  const half = axis.length() / 2;
  axis.normalize();
  const offset = vec();
  return (x, y, z) => {
    const along = offset.set(x, y, z).sub(centre).dot(axis);
    const out = Math.sqrt(Math.max(0, offset.lengthSq() - along * along)) - shape.radius;
    const past = Math.abs(along) - half;
    return length(Math.max(out, 0), Math.max(past, 0)) + Math.min(Math.max(out, past), 0);
  };
}

export const centreOf = (shape: Shape) =>
  "position" in shape ? shape.position : shape.from.clone().lerp(shape.to, 0.5);

/** Points that, with `reach` round each, roughly fill a shape. */
export function probesOf(shape: Shape): { points: Vector3[]; reach: number } {
  if (shape.kind === "ball") return { points: [shape.position], reach: shape.radius };
  if (shape.kind === "box") {
    const steps = [-0.5, 0, 0.5];
    const grid = steps.flatMap((x) => steps.flatMap((y) => steps.map((z) => vec(x, y, z))));
    return { points: grid.map((point) => toWorld(shape, point.multiply(shape.size))), reach: 0 };
  }
  const count = Math.ceil(shape.from.distanceTo(shape.to) / 0.04) || 1;
  const points = Array.from({ length: count + 1 }, (_, index) =>
    shape.from.clone().lerp(shape.to, index / count),
  );
  const reach = Math.min(shape.radius, 0.05);
  // A plate may stand on its rim.
  const down = vec(0, -1, 0).projectOnPlane(shape.to.clone().sub(shape.from));
  if (shape.kind === "plate") points.push(down.setLength(shape.radius - reach).add(centreOf(shape)));
  return { points, reach };
}

/** Far below a shape, the distance to it is all but the height of its lowest point. */
export function lowestOf(shape: Shape): number {
  const { x, z } = centreOf(shape);
  return distanceTo(shape)(x, -1e4, z) - 1e4;
}

export const describe = (shape: Shape) =>
  `${shape.finish} ${shape.kind} (at ${centreOf(shape)
    .toArray()
    .map((value) => value.toFixed(2))
    .join(", ")})`;
