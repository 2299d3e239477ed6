import type { Finish } from "../motion/types";

/** The studio is dark in both of the app's themes, like any film. */
export const COLOURS = {
  backdropCentre: "#646569",
  backdropEdge: "#2e2e31",
  skin: "#c9c9cb",
  cloth: "#2b2b2f",
  trim: "#77777c",
  hair: "#343437",
  shoe: "#f6f6f6",
  sole: "#8d8d92",
  muscle: "#f01616",
  ghost: "#ffffff",
  guide: "#ffffff",
  correct: "#3ddc97",
  mistake: "#ff6b6b",
} as const;

export const FINISHES: Record<Finish, { colour: string; gloss: number }> = {
  steel: { colour: "#b4b6bb", gloss: 0.7 },
  frame: { colour: "#92949a", gloss: 0.12 },
  pad: { colour: "#222225", gloss: 0.05 },
  rubber: { colour: "#28282b", gloss: 0.07 },
  iron: { colour: "#303034", gloss: 0.2 },
  cable: { colour: "#d4d4d8", gloss: 0 },
  band: { colour: "#7f93f8", gloss: 0.05 },
};
