import type { Vector3 } from "three";
import type { Shape } from "../motion/types";
import { chain, toWorld, vec, Y, type Transform } from "../rig/math";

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

/** The bits of a corner's index say whether it lies at the high end of X, Y and Z. */
export function cornersOf(box: PlacedBox): Vector3[] {
  const half = (bit: number) => (bit ? 0.5 : -0.5);
  return Array.from({ length: 8 }, (_, bits) =>
    toWorld(box, vec(half(bits & 1), half(bits & 2), half(bits & 4)).multiply(box.size)),
  );
}
