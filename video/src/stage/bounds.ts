import { Box3, Ray, type Vector3 } from "three";
import type { Shape } from "../motion/types";
import { chain, toLocal, toWorld, vec, Y, type Transform } from "../rig/math";

type PlacedBox = Transform & { size: Vector3 };

/** The box that a shape just fills. A round shape's axis is the box's Y. */
export function boxOf(shape: Shape): PlacedBox {
  if (shape.kind === "box") return shape;
  const width = shape.radius * 2;
  if (shape.kind === "ball")
    return { position: shape.position, rotation: chain(), size: vec(width, width, width) };
  const along = shape.to.clone().sub(shape.from);
  const length = Math.max(along.length(), 1e-4);
  return {
    position: shape.from.clone().lerp(shape.to, 0.5),
    rotation: chain().setFromUnitVectors(Y, along.divideScalar(length)).normalize(),
    size: vec(width, length, width),
  };
}

/** A placed box in its own space, with a margin all round. */
export const boundsOf = ({ size }: PlacedBox, margin = 0) =>
  new Box3().setFromCenterAndSize(vec(), size).expandByScalar(margin);

/** Gives a test of whether the box hides one of `points`, by its index, from a far camera in some direction. */
export function blocks(box: PlacedBox, points: readonly Vector3[]) {
  const bounds = boundsOf(box);
  const undo = box.rotation.clone().invert();
  const rays = points.map((point) => new Ray(toLocal(box, point)));
  return (at: number, direction: Vector3): boolean => {
    const ray = rays[at]!;
    ray.direction.copy(direction).applyQuaternion(undo);
    return !bounds.containsPoint(ray.origin) && ray.intersectsBox(bounds);
  };
}

/** The bits of a corner's index say whether it lies at the high end of X, Y and Z. */
export function cornersOf(box: PlacedBox): Vector3[] {
  const half = (bit: number) => (bit ? 0.5 : -0.5);
  return Array.from({ length: 8 }, (_, bits) =>
    toWorld(box, vec(half(bits & 1), half(bits & 2), half(bits & 4)).multiply(box.size)),
  );
}
