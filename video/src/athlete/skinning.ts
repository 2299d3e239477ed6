/** Dual-quaternion skinning. The page does the same sums in its vertex shader. */
import { Quaternion } from "three";
import type { Frame } from "../motion/types";
import { BIND, BONES, type Skeleton } from "../rig/skeleton";
import { BONES_PER_VERTEX, type Athlete, type SkinMesh } from "./mesh";

/** Eight numbers a bone: its rotation from the bind pose, then the dual part that holds its translation. */
export function dualQuaternions(bones: Skeleton, into = new Float32Array(BONES.length * 8)) {
  BONES.forEach((bone, index) => {
    const real = bones[bone].rotation.clone().multiply(BIND[bone].rotation.clone().invert());
    const { x, y, z } = BIND[bone].position.clone().applyQuaternion(real).negate().add(bones[bone].position);
    real.toArray(into, index * 8);
    new Quaternion(x / 2, y / 2, z / 2, 0).multiply(real).toArray(into, index * 8 + 4);
  });
  return into;
}

function skinMesh({ positions, bones, weights }: SkinMesh, duals: Float32Array, into: Float32Array): void {
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    // prettier-ignore
    let x = 0, y = 0, z = 0, w = 0, dx = 0, dy = 0, dz = 0, dw = 0;
    for (
      let slot = vertex * BONES_PER_VERTEX;
      slot < (vertex + 1) * BONES_PER_VERTEX && weights[slot];
      slot++
    ) {
      const at = bones[slot]! * 8;
      const agrees = x * duals[at]! + y * duals[at + 1]! + z * duals[at + 2]! + w * duals[at + 3]! >= 0;
      const weight = agrees ? weights[slot]! : -weights[slot]!;
      x += weight * duals[at]!;
      y += weight * duals[at + 1]!;
      z += weight * duals[at + 2]!;
      w += weight * duals[at + 3]!;
      dx += weight * duals[at + 4]!;
      dy += weight * duals[at + 5]!;
      dz += weight * duals[at + 6]!;
      dw += weight * duals[at + 7]!;
    }
    const scale = 2 / (x * x + y * y + z * z + w * w);
    const px = positions[vertex * 3]!;
    const py = positions[vertex * 3 + 1]!;
    const pz = positions[vertex * 3 + 2]!;
    const tx = y * pz - z * py + w * px + dx;
    const ty = z * px - x * pz + w * py + dy;
    const tz = x * py - y * px + w * pz + dz;
    into[vertex * 3] = px + scale * (y * tz - z * ty + w * dx - dw * x);
    into[vertex * 3 + 1] = py + scale * (z * tx - x * tz + w * dy - dw * y);
    into[vertex * 3 + 2] = pz + scale * (x * ty - y * tx + w * dz - dw * z);
  }
}

export interface Skin {
  count: number;
  /** x, y, z for each vertex, in world space. */
  positions: Float32Array;
  /** For each vertex, the place in `BONES` of the bone that moves it most. */
  bones: Uint8Array;
}

/** The surface that the page draws for a frame. */
export function skinAthlete(athlete: Athlete, frame: Pick<Frame, "bones" | "hands">): Skin {
  const meshes = [athlete.body, athlete.hands.L[frame.hands.L], athlete.hands.R[frame.hands.R]];
  const count = meshes.reduce((sum, mesh) => sum + mesh.regions.length, 0);
  const skin = { count, positions: new Float32Array(count * 3), bones: new Uint8Array(count) };
  const duals = dualQuaternions(frame.bones);
  let done = 0;
  for (const mesh of meshes) {
    skinMesh(mesh, duals, skin.positions.subarray(done * 3));
    for (let slot = 0; slot < mesh.bones.length; slot += BONES_PER_VERTEX)
      skin.bones[done++] = mesh.bones[slot]!;
  }
  return skin;
}
