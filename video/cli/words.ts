/** Copies the words of every film's ways out to where the app reads them. */
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { catalog } from "@workout/engine/catalog";
import { WAYS_OUT, type WaysOutTable } from "@workout/engine/film";
import { format, resolveConfig } from "prettier";
import { filmOf } from "../src/films";
import { VIDEO_ROOT } from "../src/sources";

const table: WaysOutTable = { finish: [], stuck: [] };
for (const exercise of catalog)
  for (const kind of WAYS_OUT) {
    const lines = filmOf(exercise).acts?.[kind]?.beats.map(({ say = "" }) => say);
    if (!lines) continue;
    const shared = table[kind].find((entry) => entry.lines.join("\n") === lines.join("\n"));
    if (shared) shared.exerciseIds.push(exercise.id);
    else table[kind].push({ lines, exerciseIds: [exercise.id] });
  }

const filepath = join(VIDEO_ROOT, "../engine/src/film/waysOutTable.json");
writeFileSync(
  filepath,
  await format(JSON.stringify(table), { ...(await resolveConfig(filepath)), filepath }),
);
