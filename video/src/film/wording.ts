/** The film's own few words. Everything about the exercise itself comes from the catalog. */
import type { Breath } from "./rep";
import type { Script } from "./script";

export const CHAPTER_TITLES = {
  setup: "Set-up",
  lift: "Technique",
  angle: "Second angle",
  finish: "Finish",
  stuck: "If you get stuck",
  recap: "Recap",
};

export const gripWords = ({ film }: Script) => ({
  heading: "The grip",
  caption: [film.captions?.grip ?? ""],
});

export const BREATH_LABELS: Record<Breath, string> = {
  in: "Breathe in",
  out: "Breathe out",
  steady: "Keep breathing",
};

export function secondAngleCaption({ film, unilateral }: Script): string {
  const otherSide = unilateral && film.play !== "cycle" ? " Do the same on both sides." : "";
  return (film.captions?.angle ?? "") + otherSide;
}
