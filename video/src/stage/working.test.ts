import { describe, expect, it } from "vitest";
import { loadAthlete } from "../athlete";
import { muscleDepths } from "../athlete/tint";
import { FILMS } from "../films";
import { workingSides } from "./working";

const sidesOf = (videoId, fault) => {
  const { arms, legs } = workingSides(FILMS[videoId], fault);
  return `arms ${arms.join("")}, legs ${legs.join("")}`;
};

describe("the working sides", () => {
  it.each([
    ["barbell-bench-press", "arms LR, legs LR"],
    ["one-arm-dumbbell-row", "arms L, legs LR"],
    ["half-kneeling-landmine-press", "arms R, legs LR"],
    ["kettlebell-suitcase-deadlift", "arms L, legs LR"],
    ["pistol-squat", "arms LR, legs L"],
    ["single-leg-glute-bridge", "arms LR, legs L"],
    ["dumbbell-single-leg-romanian-deadlift", "arms R, legs L"],
    ["cable-woodchop", "arms LR, legs LR"],
  ])("of %s are %s", (videoId, expected) => expect(sidesOf(videoId)).toBe(expected));

  it("of a mistake are the side that it is measured on, unless both do the same", () => {
    const measuredOnLeft = (videoId) => {
      const [fault, mistake] = Object.entries(FILMS[videoId].mistakes)[0];
      const mistakes = { [fault]: { ...mistake, measure: { ...mistake.measure, side: "L" } } };
      return workingSides({ ...FILMS[videoId], mistakes }, fault).legs;
    };
    expect(["split-squat", "barbell-back-squat"].map(measuredOnLeft)).toEqual([["L"], ["L", "R"]]);
  });

  it("are the only ones tinted, except on the trunk", async () => {
    const athlete = await loadAthlete("male");
    const tintedSides = (muscle) => {
      const depths = muscleDepths(
        athlete,
        { primary: [muscle], secondary: [] },
        { arms: ["L"], legs: ["R"] },
      );
      const xs = athlete.body.positions.filter((_, at) => at % 3 === 0 && depths[(at / 3) * 2] > 0);
      return new Set(xs.map(Math.sign));
    };
    expect(["triceps", "calves", "obliques"].map(tintedSides)).toEqual([
      new Set([1]),
      new Set([-1]),
      new Set([1, -1]),
    ]);
  });
});
