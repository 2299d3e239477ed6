import { catalog } from "@workout/engine/catalog";
import { scriptOf, type Script } from "../film/script";
import { FILMS } from "../films";

/** By video id. */
export const allScripts = (): Map<string, Script> =>
  new Map(
    catalog.flatMap((exercise) => {
      const film = FILMS[exercise.videoId];
      return film ? [[exercise.videoId, scriptOf(exercise, film)]] : [];
    }),
  );
