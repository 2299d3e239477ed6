import { Matrix4, Quaternion, Vector3 } from "three";

export type Triple = readonly [number, number, number];

export interface Transform {
  position: Vector3;
  rotation: Quaternion;
}

export const DEGREE = Math.PI / 180;
export const vec = (x = 0, y = 0, z = 0) => new Vector3(x, y, z);
export const X = vec(1, 0, 0);
export const Y = vec(0, 1, 0);
export const Z = vec(0, 0, 1);

export const turn = (axis: Vector3, degrees: number) =>
  new Quaternion().setFromAxisAngle(axis, degrees * DEGREE);

/** The rotations one after another, each about the axes that the one before it left. */
export const chain = (...rotations: Quaternion[]) =>
  rotations.reduce((product, rotation) => product.multiply(rotation), new Quaternion());

export const toWorld = ({ position, rotation }: Transform, local: Vector3) =>
  local.clone().applyQuaternion(rotation).add(position);

export const toLocal = ({ position, rotation }: Transform, world: Vector3) =>
  world.clone().sub(position).applyQuaternion(rotation.clone().invert());

export const axisOf = ({ rotation }: Transform, axis: Vector3) => axis.clone().applyQuaternion(rotation);

/** The rotation whose Y axis is `up` and whose X axis is as near `across` as it can be. */
export function basis(up: Vector3, across: Vector3): Quaternion {
  const y = up.clone().normalize();
  const z = across.clone().cross(y).normalize();
  return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(y.clone().cross(z), y, z));
}
