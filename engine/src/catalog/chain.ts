import { exerciseById } from "./exercises";
import type { Exercise } from "./schema";

function follow(from: Exercise, link: "progressionOf" | "nextProgression"): Exercise[] {
  const id = from[link];
  if (id === null) return [];
  const step = exerciseById(id);
  return [step, ...follow(step, link)];
}

/** The progression chain through an exercise, easiest first. */
export const chainOf = (exercise: Exercise): Exercise[] => [
  ...follow(exercise, "progressionOf").reverse(),
  exercise,
  ...follow(exercise, "nextProgression"),
];
