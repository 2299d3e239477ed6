import type { Vector3 } from "three";
import type { Shape } from "../motion/types";
import { chain, vec, Y, type Transform } from "../rig/math";

/** The box that a shape just fills. A round shape's axis is the box's Y. */
export function boxOf(shape: Shape): Transform & { size: Vector3 } {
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
