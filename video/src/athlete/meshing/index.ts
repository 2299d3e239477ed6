/** Makes every part of the athlete. It takes seconds, so it runs at build time and never in the page. */
import { MeshoptEncoder, MeshoptSimplifier } from "meshoptimizer";
import { ANKLE_HEIGHT, BIND } from "../../rig/skeleton";
import { BODY } from "../body";
import { placeForm, type FormSpec } from "../forms";
import { packParts, PART_NAMES, type HalfPart, type PartName } from "../pack";
import { HAND, HEAD, SHOE } from "./extremities";
import { meshLeftHalf, type Solid, type Surface } from "./surface";
import { nearestWeights, rigidWeights, spreadWeights } from "./weights";

interface Recipe extends Omit<Solid, "forms"> {
  forms: FormSpec[];
  /** What the left half is simplified to. */
  triangles: number;
  weigh: (surface: Surface, solid: Solid) => Float32Array[];
}

const body = { cell: 0.006, triangles: 5200, weigh: spreadWeights };
const head = { cell: 0.003, triangles: 800, weigh: rigidWeights("head") };
const hand = { cell: 0.003, triangles: 700, weigh: rigidWeights("handL") };
const sole = BIND.footL.position.y - ANKLE_HEIGHT;

const RECIPES: Record<PartName, Recipe> = {
  femaleBody: { ...body, forms: BODY.female },
  maleBody: { ...body, forms: BODY.male },
  femaleHead: { ...head, forms: HEAD.female },
  maleHead: { ...head, forms: HEAD.male },
  gripHand: { ...hand, forms: HAND.grip },
  flatHand: { ...hand, forms: HAND.flat },
  cuppedHand: { ...hand, forms: HAND.cupped },
  shoe: { cell: 0.004, triangles: 440, weigh: nearestWeights, forms: SHOE, floor: sole },
};

const COARSE_SHARE = 0.33;
const OUTLINE_SHARE = 0.06;
const NORMAL_IMPORTANCE = 0.25;
const WEIGHT_IMPORTANCE = 0.6;

/** Keeps triangles where the shading or the bending changes, in an order that packs well. */
function simplify(surface: Surface, weights: Float32Array[], triangles: number): HalfPart {
  const { points, normals, openness } = surface;
  const moving = weights.filter((weight) => weight.some((share) => share > 0.3));
  const attributes = normals.flatMap((normal, vertex) => [
    ...normal,
    ...moving.map((weight) => weight[vertex]!),
  ]);
  const positions = Float32Array.from(points.flatMap((point) => [...point]));
  const reduce = (indices: Uint32Array, share: number) =>
    MeshoptSimplifier.simplifyWithAttributes(
      indices,
      positions,
      3,
      Float32Array.from(attributes),
      3 + moving.length,
      [...Array<number>(3).fill(NORMAL_IMPORTANCE), ...moving.map(() => WEIGHT_IMPORTANCE)].map(
        (importance) => importance * share,
      ),
      null,
      Math.round(triangles * share) * 3,
      1,
      ["Regularize"],
    )[0];
  const fine = reduce(Uint32Array.from(surface.indices), 1);
  const reordered = fine.slice();
  const [newPlaces, count] = MeshoptEncoder.reorderMesh(reordered, true, true);
  const kept = Array<number>(count);
  newPlaces.forEach((place, vertex) => {
    if (place < count) kept[place] = vertex;
  });
  const lighter = (share: number) => {
    const indices = reduce(fine, share);
    const [places] = MeshoptEncoder.reorderMesh(indices, true, false);
    const vertexAt = new Map([...places].map((place, vertex) => [place, vertex]));
    return [...indices].map((place) => newPlaces[vertexAt.get(place)!]!);
  };
  const axes = (vectors: Surface["points"]) =>
    [0, 1, 2].map((axis) => kept.map((vertex) => vectors[vertex]!.getComponent(axis)));
  return {
    positions: axes(points),
    normals: axes(normals),
    openness: [kept.map((vertex) => openness[vertex]!)],
    weights: weights.map((weight) => kept.map((vertex) => weight[vertex]!)),
    fine: [...reordered],
    coarse: lighter(COARSE_SHARE),
    outline: lighter(OUTLINE_SHARE),
  };
}

export async function meshAthlete(): Promise<Uint8Array> {
  await Promise.all([MeshoptSimplifier.ready, MeshoptEncoder.ready]);
  return packParts(
    PART_NAMES.map((name) => {
      const recipe = RECIPES[name];
      const solid = { ...recipe, forms: recipe.forms.map(placeForm) };
      const surface = meshLeftHalf(solid);
      return simplify(surface, recipe.weigh(surface, solid), recipe.triangles);
    }),
  );
}
