import { catalog } from "@workout/engine/catalog";
import { scriptOf, type Script } from "../film/script";
import { filmOf } from "../films";

/** By video id. */
export const allScripts = (exercises = catalog): Map<string, Script> =>
  new Map(exercises.map((exercise) => [exercise.videoId, scriptOf(exercise, filmOf(exercise))]));
