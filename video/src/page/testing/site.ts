import { catalog } from "@workout/engine/catalog";
import { allScripts } from "../scripts";
import { writeSite } from "../site";

/** A real site with only these films, which is quick to build. */
export const writeSmallSite = (folder, videoIds) =>
  writeSite(folder, allScripts(catalog.filter(({ videoId }) => videoIds.includes(videoId))), "test");
