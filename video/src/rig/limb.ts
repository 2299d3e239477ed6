import type { Vector3 } from "three";
import { basis, DEGREE, type Transform } from "./math";

export interface Limb {
  upper: Transform;
  lower: Transform;
  /** Short of the target when that is out of reach: bones never stretch. */
  end: Vector3;
}

export interface LimbBuild {
  upper: number;
  lower: number;
  /** 1 when the middle joint points forwards (a knee), -1 when backwards (an elbow). */
  bend: 1 | -1;
}

/** Two-bone IK: the middle joint points towards `pole`. */
export function reachLimb(root: Vector3, target: Vector3, pole: Vector3, build: LimbBuild): Limb {
  const { upper, lower, bend } = build;
  const along = target.clone().sub(root);
  const span = Math.min(Math.max(along.length(), Math.abs(upper - lower) + 0.01), upper + lower - 1e-5);
  along.normalize();
  const outwards = pole.clone().projectOnPlane(along).normalize();
  const toMiddle = (upper ** 2 - lower ** 2 + span ** 2) / (2 * span);
  const middle = root
    .clone()
    .addScaledVector(along, toMiddle)
    .addScaledVector(outwards, Math.sqrt(upper ** 2 - toMiddle ** 2));
  const end = root.clone().addScaledVector(along, span);
  const hinge = outwards.cross(along).multiplyScalar(bend);
  return {
    upper: { position: root, rotation: basis(root.clone().sub(middle), hinge) },
    lower: { position: middle, rotation: basis(middle.clone().sub(end), hinge) },
    end,
  };
}

/** From a limb's root to its end, when its middle joint is bent by `degrees`. */
export const spanAt = ({ upper, lower }: LimbBuild, degrees: number) =>
  Math.sqrt(upper ** 2 + lower ** 2 + 2 * upper * lower * Math.cos(degrees * DEGREE));
