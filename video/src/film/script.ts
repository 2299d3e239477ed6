import type { Exercise } from "@workout/engine/catalog";
import { musclesOf, type WorkedMuscles } from "../athlete/tint";
import type { Film } from "../motion/types";

/** All that a page knows about its exercise: the catalog's words and the film's motion. */
export interface Script extends Pick<Exercise, "name" | "setup" | "cues" | "faults" | "unilateral"> {
  muscles: WorkedMuscles;
  film: Film;
}

export function scriptOf(exercise: Exercise, film: Film): Script {
  const { name, setup, cues, faults, unilateral } = exercise;
  return { name, setup, cues, faults, unilateral, muscles: musclesOf(exercise), film };
}
