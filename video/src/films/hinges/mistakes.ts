import { SIDE, type Mistake } from "../kit";

/** Shows the glutes and hamstrings, and still the line of the back. */
export const FROM_BEHIND = [125, 8] as const;

export const SQUATS_THE_HINGE: Mistake = {
  end: { knee: 55, pitch: -32 },
  view: SIDE,
  guide: "knees",
  measure: { name: "kneeBend", above: 60 },
};

export const LEANS_BACK: Mistake = {
  end: { pitch: -16, round: -24, knee: 10 },
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", below: -14 },
};

export const loadDrifts = (moment: "middle" | "peak"): Mistake => ({
  [moment === "peak" ? "end" : moment]: { handForward: 0.52 },
  view: SIDE,
  guide: "path",
  measure: { name: "offset", of: "hand", from: "knee", axis: "z", at: moment, above: 170 },
});
