/** Puts a build together from the left halves of its parts. */
import type { Build } from "@workout/engine/film";
import type { HandShape } from "../motion/types";
import { BONES, type Bone, type Side } from "../rig/skeleton";
import { DETAILS, type Detail, type HalfPart, type Parts } from "./pack";

export const BONES_PER_VERTEX = 4;
export const REGION = { body: 0, head: 1, hand: 2, shoe: 3 } as const;

export interface SkinMesh {
  /** In the bind pose. */
  positions: Float32Array;
  normals: Float32Array;
  openness: Float32Array;
  regions: Uint8Array;
  /** For each vertex, its bones' places in `BONES`, the strongest first. */
  bones: Uint8Array;
  weights: Float32Array;
  indices: Uint16Array;
  /** Fewer triangles over the same vertices. */
  lighter: Record<Exclude<Detail, "fine">, Uint16Array>;
}

export interface Athlete {
  build: Build;
  /** Everything but the hands. */
  body: SkinMesh;
  hands: Record<Side, Record<HandShape, SkinMesh>>;
}

/** For each bone, the place of its twin on the other side. */
export const MIRRORED_BONE = BONES.map((bone) =>
  BONES.indexOf(bone.replace(/[LR]$/, (side) => (side === "L" ? "R" : "L")) as Bone),
);

export const onMidline = (x: number) => Math.abs(x) < 1e-4;

function strongestBones({ weights }: HalfPart, vertex: number) {
  const found: { bone: number; weight: number }[] = [];
  weights.forEach((channel, bone) => channel[vertex] && found.push({ bone, weight: channel[vertex] }));
  return found.sort((a, b) => b.weight - a.weight);
}

function assemble(pieces: [HalfPart, keyof typeof REGION][], sides: Side[]): SkinMesh {
  const list = (): number[] => [];
  const [positions, normals, openness, regions] = [list(), list(), list(), list()];
  const [bones, weights] = [list(), list()];
  const triangles = { fine: list(), coarse: list(), outline: list() };
  for (const [part, region] of pieces) {
    let leftPlaces: number[] | undefined;
    for (const side of sides) {
      const sign = side === "L" ? 1 : -1;
      const places = part.positions[0]!.map((x, vertex) => {
        // Both halves share the midline's vertices, so that no pose can open a crack there.
        if (leftPlaces && onMidline(x)) return leftPlaces[vertex]!;
        positions.push(x * sign, part.positions[1]![vertex]!, part.positions[2]![vertex]!);
        normals.push(part.normals[0]![vertex]! * sign, part.normals[1]![vertex]!, part.normals[2]![vertex]!);
        openness.push(part.openness[0]![vertex]!);
        const strongest = strongestBones(part, vertex);
        for (let slot = 0; slot < BONES_PER_VERTEX; slot++) {
          const { bone, weight } = strongest[slot] ?? { bone: 0, weight: 0 };
          bones.push(side === "L" ? bone : MIRRORED_BONE[bone]!);
          weights.push(weight);
        }
        return regions.push(REGION[region]) - 1;
      });
      // A mirror turns triangles inside out, and reading the corners backwards turns them back.
      for (const detail of DETAILS)
        for (const index of side === "L" ? part[detail] : [...part[detail]].reverse())
          triangles[detail].push(places[index]!);
      leftPlaces = places;
    }
  }
  return {
    positions: new Float32Array(positions),
    normals: new Float32Array(normals),
    openness: new Float32Array(openness),
    regions: new Uint8Array(regions),
    bones: new Uint8Array(bones),
    weights: new Float32Array(weights),
    indices: new Uint16Array(triangles.fine),
    lighter: { coarse: new Uint16Array(triangles.coarse), outline: new Uint16Array(triangles.outline) },
  };
}

export function assembleAthlete(parts: Parts, build: Build): Athlete {
  const hand = (side: Side) => ({
    grip: assemble([[parts.gripHand, "hand"]], [side]),
    flat: assemble([[parts.flatHand, "hand"]], [side]),
    cupped: assemble([[parts.cuppedHand, "hand"]], [side]),
  });
  const body = assemble(
    [
      [parts[`${build}Body`], "body"],
      [parts[`${build}Head`], "head"],
      [parts.shoe, "shoe"],
    ],
    ["L", "R"],
  );
  return { build, body, hands: { L: hand("L"), R: hand("R") } };
}
