import type { Exercise, Muscle } from "@workout/engine/catalog";
import { SIDES, type Side } from "../rig/skeleton";
import { BODY } from "./body";
import { distanceToForm, placeForm } from "./forms";
import { REGION, type Athlete } from "./mesh";

export interface WorkedMuscles {
  primary: readonly Muscle[];
  secondary: readonly Muscle[];
}

export type WorkingSides = Record<"arms" | "legs", readonly Side[]>;

/** The limbs that each muscle works with. Those of the trunk brace on both sides. */
const SERVES: Record<Muscle, keyof WorkingSides | "trunk"> = {
  chest: "arms",
  lats: "arms",
  upper_back: "arms",
  traps: "arms",
  front_delts: "arms",
  side_delts: "arms",
  rear_delts: "arms",
  biceps: "arms",
  triceps: "arms",
  forearms: "arms",
  lower_back: "trunk",
  abs: "trunk",
  obliques: "trunk",
  glutes: "legs",
  quads: "legs",
  hamstrings: "legs",
  adductors: "legs",
  calves: "legs",
  tibialis: "legs",
};

export const musclesOf = ({ muscles, secondaryMuscles }: Exercise): WorkedMuscles => ({
  primary: muscles,
  secondary: secondaryMuscles,
});

const FAR = 0.02;
/** A muscle claims the skin a little beyond where it stands out from plain flesh. */
const CLAIM = 0.007;

/**
 * Two numbers for each vertex of the body: how far it lies inside the primary muscles, and inside any worked
 * muscle. Being distances, they give a smooth edge between vertices.
 */
export function muscleDepths(
  { build, body }: Athlete,
  { primary, secondary }: WorkedMuscles,
  working: WorkingSides,
): Float32Array {
  const forms = BODY[build].map(placeForm);
  const sides = { ...working, trunk: SIDES };
  const ranksOn = (side: Side) =>
    forms.map(({ muscle }) => {
      if (!muscle || !sides[SERVES[muscle]].includes(side)) return 2;
      if (primary.includes(muscle)) return 0;
      return secondary.includes(muscle) ? 1 : 2;
    });
  const [leftRanks, rightRanks] = [ranksOn("L"), ranksOn("R")];
  const { positions, regions } = body;
  const depths = new Float32Array(regions.length * 2).fill(-FAR);
  regions.forEach((region, vertex) => {
    if (region !== REGION.body) return;
    const x = Math.abs(positions[vertex * 3]!);
    const ranks = positions[vertex * 3]! > 0 ? leftRanks : rightRanks;
    const nearest: [number, number, number] = [1, 1, 1];
    forms.forEach((form, at) => {
      const distance = distanceToForm(form, x, positions[vertex * 3 + 1]!, positions[vertex * 3 + 2]!);
      nearest[ranks[at]!] = Math.min(nearest[ranks[at]!], form.muscle ? distance - CLAIM : distance);
    });
    const [toPrimary, toSecondary, toRest] = nearest;
    depths[vertex * 2] = Math.max(-FAR, Math.min(toSecondary, toRest) - toPrimary);
    depths[vertex * 2 + 1] = Math.max(-FAR, toRest - Math.min(toPrimary, toSecondary));
  });
  return depths;
}
