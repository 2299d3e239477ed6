/** How strongly each bone moves each vertex: one array of weights for every bone of `BONES`. */
import { MathUtils, type Vector3 } from "three";
import { toLocal } from "../../rig/math";
import { BIND, BONES, TRUNK_BONES, type Bone } from "../../rig/skeleton";
import { distanceToForm, type Form } from "../forms";
import { MIRRORED_BONE, onMidline } from "../mesh";
import type { Solid, Surface } from "./surface";

type Shares = Partial<Record<Bone, number>>;

/** Weights fade over about this distance across a joint. */
const SPREAD = 0.034;
/** The heights over which each trunk bone takes over from the one below it. */
const TRUNK_HANDOVERS = [
  [0.97, 1.07],
  [1.08, 1.2],
  [1.21, 1.34],
  [1.49, 1.55],
  [1.57, 1.62],
] as const;

const { smoothstep } = MathUtils;
const between = (from: Bone, to: Bone, share: number): Shares => ({ [from]: 1 - share, [to]: share });

function trunkShares({ x, y }: Vector3): Shares {
  const above = [1, ...TRUNK_HANDOVERS.map(([low, high]) => smoothstep(y, low, high)), 0];
  const shares: Shares = Object.fromEntries(
    TRUNK_BONES.map((bone, at) => [bone, above[at]! - above[at + 1]!]),
  );
  const thighL = 0.5 * (1 - smoothstep(y, 0.83, 0.97)) * smoothstep(x, 0, 0.06);
  return { ...shares, pelvis: shares.pelvis! - thighL, thighL };
}

function sharesAt(point: Vector3, { carrier }: Form): Shares {
  switch (carrier) {
    case "trunk":
      return trunkShares(point);
    case "collar":
      return between("chest", "collarL", smoothstep(point.x, 0.02, 0.15));
    case "upperArm":
      return between("deltoidL", "upperArmL", smoothstep(-toLocal(BIND.upperArmL, point).y, 0.03, 0.2));
    case "forearm":
      return between("forearmL", "forearmTwistL", smoothstep(-toLocal(BIND.forearmL, point).y, 0.03, 0.22));
    case "foot":
      return between("footL", "toeL", smoothstep(toLocal(BIND.footL, point).z, 0.115, 0.15));
    default:
      return { [`${carrier}L`]: 1 };
  }
}

const byBone = (shares: Shares[]) =>
  BONES.map((bone) => Float32Array.from(shares, (share) => share[bone] ?? 0));

export const rigidWeights = (bone: Bone) => (surface: Surface) =>
  byBone(surface.points.map(() => ({ [bone]: 1 })));

/** Each vertex follows the form nearest to it. */
export function nearestWeights({ points }: Surface, { forms }: Solid): Float32Array[] {
  return byBone(
    points.map((point) => {
      const distances = forms.map((form) => distanceToForm(form, point.x, point.y, point.z));
      return sharesAt(point, forms[distances.indexOf(Math.min(...distances))]!);
    }),
  );
}

/** Nearest weights, spread along the skin (never through the air) so that joints bend softly. */
export function spreadWeights(surface: Surface, solid: Solid): Float32Array[] {
  const { points, indices } = surface;
  const weights = nearestWeights(surface, solid);
  const neighbours = points.map((): number[] => []);
  indices.forEach((vertex, at) => neighbours[vertex]!.push(indices[at % 3 === 2 ? at - 2 : at + 1]!));
  const midline = points.flatMap((point, vertex) => (onMidline(point.x) ? [vertex] : []));

  for (let pass = 0; pass < (SPREAD / solid.cell) ** 2; pass++) {
    for (const weight of weights)
      for (let vertex = 0; vertex < neighbours.length; vertex++) {
        const around = neighbours[vertex]!;
        let sum = 0;
        for (let at = 0; at < around.length; at++) sum += weight[around[at]!]!;
        weight[vertex] = sum / around.length;
      }
    // The midline belongs to both halves, so it follows left and right bones alike.
    weights.forEach((weight, bone) => {
      const twin = weights[MIRRORED_BONE[bone]!]!;
      for (const vertex of midline) weight[vertex] = twin[vertex] = (weight[vertex]! + twin[vertex]!) / 2;
    });
  }
  return weights;
}
