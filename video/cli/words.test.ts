import { catalog } from "@workout/engine/catalog";
import { WAYS_OUT, waysOutOf } from "@workout/engine/film";
import { expect, it } from "vitest";
import { timelineOf } from "../src/film/timeline";
import { allScripts } from "../src/page/scripts";

it("the app lists the ways out that each film plays, once `npm run films:words` has run", () => {
  const scripts = allScripts();
  const played = catalog.map(({ id, videoId }) => [
    id,
    timelineOf(scripts.get(videoId))
      .scenes.filter(({ chapter }) => WAYS_OUT.includes(chapter.kind))
      .map(({ line }) => line),
  ]);
  expect(catalog.map(({ id }) => [id, Object.values(waysOutOf(id)).flat()])).toEqual(played);
  expect(waysOutOf("barbell-bench-press").stuck).not.toEqual([]);
});
