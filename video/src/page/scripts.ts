import { catalog } from "@workout/engine/catalog";
import { scriptOf, type Script } from "../film/script";
import { filmOf } from "../films";

/** By video id. */
export const allScripts = (): Map<string, Script> =>
  new Map(catalog.map((exercise) => [exercise.videoId, scriptOf(exercise, filmOf(exercise))]));
