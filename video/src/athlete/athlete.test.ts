import { MUSCLES } from "@workout/engine/catalog";
import { BUILDS } from "@workout/engine/film";
import { describe, expect, it } from "vitest";
import { chain, turn, vec, X } from "../rig/math";
import { BIND, BONES } from "../rig/skeleton";
import { loadAthlete, skinAthlete } from ".";
import { muscleDepths } from "./tint";

const hands = { L: "grip", R: "flat" };

describe.each(BUILDS)("the %s build", async (build) => {
  const athlete = await loadAthlete(build);

  it("has a closed skin", () => {
    const { indices } = athlete.body;
    const edges = [...indices].map((from, at) => [from, indices[at % 3 === 2 ? at - 2 : at + 1]]);
    const all = new Set(edges.map(String));
    expect(edges.filter(([from, to]) => !all.has(`${to},${from}`))).toEqual([]);
  });

  it("moves rigidly with its skeleton", () => {
    const rotation = turn(X, 130);
    const move = (point) => point.applyQuaternion(rotation).add(vec(0.3, 1, -2));
    const moved = (bone) => ({
      position: move(BIND[bone].position.clone()),
      rotation: chain(rotation, BIND[bone].rotation),
    });
    const before = skinAthlete(athlete, { bones: BIND, hands });
    const after = skinAthlete(athlete, {
      bones: Object.fromEntries(BONES.map((bone) => [bone, moved(bone)])),
      hands,
    });
    const errors = Array.from({ length: before.count }, (_, vertex) =>
      move(vec().fromArray(before.positions, vertex * 3)).distanceTo(
        vec().fromArray(after.positions, vertex * 3),
      ),
    );
    expect(Math.max(...errors)).toBeLessThan(1e-4);
  });

  it.each(MUSCLES)("shows its %s, strongly only when primary", (muscle) => {
    const inside = (muscles, channel) =>
      muscleDepths(athlete, muscles, { arms: ["L", "R"], legs: ["L", "R"] }).filter(
        (depth, at) => at % 2 === channel && depth > 0,
      ).length;
    expect(inside({ primary: [muscle], secondary: [] }, 0)).toBeGreaterThan(40);
    expect(inside({ primary: [], secondary: [muscle] }, 1)).toBeGreaterThan(40);
    expect(inside({ primary: [], secondary: [muscle] }, 0)).toBe(0);
  });
});
