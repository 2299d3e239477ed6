/** The film's own few words. Everything about the exercise itself comes from the catalog. */
import type { Guide } from "../motion/types";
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
  caption: [film.captions?.grip ?? "See which way the palms face."],
});

export const BREATH_LABELS: Record<Breath, string> = {
  in: "Breathe in",
  out: "Breathe out",
  steady: "Keep breathing",
};

const WATCH: Record<Guide, string> = {
  path: "Watch the path: every rep follows the same line.",
  spine: "Watch the line of the back.",
  neck: "Watch the line of the neck.",
  bodyLine: "Watch the line through the hips to the shoulders.",
  hips: "Watch the hips.",
  shoulders: "Watch the shoulders.",
  elbows: "Watch the elbows.",
  wrists: "Watch the wrists.",
  knees: "Watch the knees.",
  heels: "Watch the heels.",
};

export function secondAngleCaption({ film, unilateral }: Script): string {
  const otherSide = unilateral && film.play !== "cycle" ? " Do the same on both sides." : "";
  return (film.captions?.angle ?? WATCH[film.guide]) + otherSide;
}
