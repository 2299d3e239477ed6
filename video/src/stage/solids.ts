/** The unit solids that equipment is drawn with. */
import {
  BoxGeometry,
  CylinderGeometry,
  LatheGeometry,
  SphereGeometry,
  Vector2,
  type BufferGeometry,
} from "three";
import { vec } from "../rig/math";

/** Every vertex sits on a corner, and the shader pushes it out along its normal, which rounds the edges. */
function roundedBox(): BufferGeometry {
  const box = new BoxGeometry(1, 1, 1, 3, 3, 3);
  const positions = box.getAttribute("position");
  for (let vertex = 0; vertex < positions.count; vertex++) {
    const point = vec().fromBufferAttribute(positions, vertex);
    const normal = point.clone().multiplyScalar(2).round().normalize();
    box.getAttribute("normal").setXYZ(vertex, normal.x, normal.y, normal.z);
    positions.setXYZ(vertex, Math.sign(point.x) / 2, Math.sign(point.y) / 2, Math.sign(point.z) / 2);
  }
  return box;
}

function plate(): BufferGeometry {
  // prettier-ignore
  const face = [[0, 0.5], [0.15, 0.5], [0.165, 0.26], [0.4, 0.26], [0.42, 0.5], [0.485, 0.5], [0.5, 0.36]] as const;
  const outline = [
    ...face.map(([radius, height]) => new Vector2(radius, -height)),
    ...face.map(([radius, height]) => new Vector2(radius, height)).reverse(),
  ];
  // Doubling a point keeps the edge there sharp.
  return new LatheGeometry(outline.flatMap((point) => [point, point]).slice(1, -1), 32);
}

function hexagon(): BufferGeometry {
  const prism = new CylinderGeometry(0.5, 0.5, 1, 6).toNonIndexed();
  prism.computeVertexNormals();
  return prism;
}

export const SOLIDS = {
  box: roundedBox(),
  rod: new CylinderGeometry(0.5, 0.5, 1, 14),
  hexagon: hexagon(),
  plate: plate(),
  ball: new SphereGeometry(0.5, 20, 14),
};

/** The stand-ins that cast shadows, which are too blurred to show their corners. */
export const SHADOW_SOLIDS = { box: new BoxGeometry(), round: new CylinderGeometry(0.5, 0.5, 1, 7) };
