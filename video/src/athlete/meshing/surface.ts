/** Turns blended forms into triangles, by surface nets on the left half of space. */
import { Box3, Matrix4, type Vector3 } from "three";
import { vec } from "../../rig/math";
import { distanceToForm, distanceToSurface, type Form } from "../forms";

export interface Solid {
  forms: Form[];
  /** The edge of a grid cell. */
  cell: number;
  /** Everything below this height is cut off. */
  floor?: number;
}

export interface Surface {
  points: Vector3[];
  normals: Vector3[];
  /** From 0 in a deep crease to 1 in the open. */
  openness: number[];
  indices: number[];
}

type Field = (x: number, y: number, z: number) => number;

const BLOCK = 0.03;
const REACH = 0.09;
const CORNERS = Array.from({ length: 8 }, (_, bits) => [bits & 1, (bits >> 1) & 1, bits >> 2] as const);
const EDGES = CORNERS.flatMap((_, from) =>
  [1, 2, 4].filter((bit) => !(from & bit)).map((bit) => [from, from | bit] as const),
);

/** The solid's distance field, asking only the forms near each point. */
function fieldOf({ forms, floor = -Infinity }: Solid): Field {
  const nearby = new Map<number, Form[]>();
  return (x, y, z) => {
    const i = Math.round(Math.abs(x) / BLOCK);
    const j = Math.round(y / BLOCK);
    const k = Math.round(z / BLOCK);
    const key = (i * 256 + j) * 256 + k;
    let near = nearby.get(key);
    if (!near) {
      near = forms.filter((form) => distanceToForm(form, i * BLOCK, j * BLOCK, k * BLOCK) < REACH);
      nearby.set(key, near);
    }
    return Math.max(distanceToSurface(near, x, y, z), floor - y);
  };
}

function boundsOf(forms: Form[]): Box3 {
  const bounds = new Box3();
  for (const { toOwnSpace, length, radii } of forms) {
    const toBindSpace = new Matrix4().fromArray(toOwnSpace).invert();
    const ends = [vec(), vec(0, length, 0)].map((end) => end.applyMatrix4(toBindSpace));
    bounds.union(new Box3().setFromPoints(ends).expandByScalar(Math.max(...radii) + 0.02));
  }
  return bounds;
}

function gradient(field: Field, { x, y, z }: Vector3, step: number): Vector3 {
  return vec(
    field(x + step, y, z) - field(x - step, y, z),
    field(x, y + step, z) - field(x, y - step, z),
    field(x, y, z + step) - field(x, y, z - step),
  ).normalize();
}

function opennessAt(field: Field, point: Vector3, normal: Vector3): number {
  const clearShare = (distance: number) => {
    const { x, y, z } = point.clone().addScaledVector(normal, distance);
    return Math.min(1, Math.max(0, field(x, y, z) / distance));
  };
  return 0.65 * clearShare(0.014) + 0.35 * clearShare(0.04);
}

/** Where the surface crosses a cell, as the mean of its crossings of the cell's edges, in cell units. */
function crossing(corners: number[]): Vector3 {
  const crossed = EDGES.filter(([from, to]) => corners[from]! < 0 !== corners[to]! < 0);
  const sum = vec();
  for (const [from, to] of crossed) {
    const share = corners[from]! / (corners[from]! - corners[to]!);
    sum.add(vec(...CORNERS[from]!).lerp(vec(...CORNERS[to]!), share));
  }
  return sum.divideScalar(crossed.length);
}

export function meshLeftHalf(solid: Solid): Surface {
  const { cell } = solid;
  const field = fieldOf(solid);
  const { min: origin, max } = boundsOf(solid.forms);
  // The first cells straddle the midline, which puts their vertices exactly on it.
  origin.x = Math.max(origin.x, -cell / 2);
  const { x: width, y: height, z: depth } = max.sub(origin).divideScalar(cell).ceil();
  const steps = [1, width, width * height] as const;
  const gridPoint = (at: number) =>
    vec(at % width, Math.floor(at / width) % height, Math.floor(at / steps[2]));

  const samples = new Float32Array(width * height * depth);
  for (let k = 0, at = 0; k < depth; k++)
    for (let j = 0; j < height; j++)
      for (let i = 0; i < width; i++)
        samples[at++] = field(origin.x + i * cell, origin.y + j * cell, origin.z + k * cell);

  const points: Vector3[] = [];
  const vertexByCell = new Map<number, number>();
  const vertexIn = (at: number) => {
    if (!vertexByCell.has(at)) {
      const corners = CORNERS.map(([i, j, k]) => samples[at + i + j * steps[1] + k * steps[2]]!);
      vertexByCell.set(at, points.length);
      points.push(crossing(corners).add(gridPoint(at)).multiplyScalar(cell).add(origin));
    }
    return vertexByCell.get(at)!;
  };

  const indices: number[] = [];
  for (let at = steps[2]; at < samples.length - steps[2]; at++) {
    if (at % width === 0 || at % width === width - 1) continue;
    const inside = samples[at]! < 0;
    for (let axis = 0; axis < 3; axis++) {
      if (inside === samples[at + steps[axis]!]! < 0) continue;
      const u = steps[(axis + 1) % 3]!;
      const v = steps[(axis + 2) % 3]!;
      const quad = [at - u - v, at - v, at, at - u].map(vertexIn);
      indices.push(...(inside ? [0, 1, 2, 0, 2, 3] : [0, 2, 1, 0, 3, 2]).map((corner) => quad[corner]!));
    }
  }

  const normals = points.map((point) => gradient(field, point, cell * 0.7));
  const openness = points.map((point, vertex) => opennessAt(field, point, normals[vertex]!));
  return { points, normals, openness, indices };
}
