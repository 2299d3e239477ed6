/** Draws the small picture of each exercise that the app's lists show, and the modules that name them. */
import { createHash } from "node:crypto";
import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { catalog, PATTERNS } from "@workout/engine/catalog";
import { BUILDS } from "@workout/engine/film";
import sharp from "sharp";
import { musclesOf } from "../src/athlete/tint";
import { filmOf } from "../src/films";
import { peakOf } from "../src/motion/frame";
import { VIDEO_ROOT } from "../src/sources";
import { runCommand } from "./command";
import { inDarkroom } from "./darkroom";
import type { Picture } from "./darkroom/picture";
import { findSubjects, type Subject } from "./subjects";

const FOLDER = join(VIDEO_ROOT, "../frontend/assets/stills");
/** 56 points on the densest phone screens. */
const PIXELS = 168;
const SHEET = { columns: 18, tilePixels: 112 };

/** Where a lift looks most like itself: well into the rep, or low down if it ends by just standing. */
function tellingProgress({ exercise, film }: Subject): number {
  if (film.play === "hold" || film.play === "cycle") return peakOf(film);
  return exercise.movement.endsWith("deadlift") && film.effort === "out" ? 0.25 : 0.7;
}

const fileOf = (id: string) => join(FOLDER, `${id}.webp`);
/** Mixes the builds through the lists, and gives the same one whatever else is in the catalog. */
const buildOf = (id: string) => BUILDS[createHash("sha256").update(id).digest()[0]! % BUILDS.length]!;

function stillOf({ exercise, film }: Subject): Picture {
  const progress = tellingProgress({ exercise, film });
  const size = { width: PIXELS * 2, height: PIXELS * 2 };
  return {
    ...size,
    film,
    muscles: musclesOf(exercise),
    build: buildOf(exercise.id),
    framedAt: [progress],
    cells: [{ progress, view: film.views[0], tint: 1, box: { x: 0, y: 0, ...size } }],
    labels: [],
  };
}

const NOTICE = "// Written by `npm run films:stills`.";
const objectOf = (entries: string[]) => `{\n${entries.map((entry) => `  ${entry},\n`).join("")}};\n`;

/** Metro bundles only the files that a module names: one module for each pattern, and an index of them. */
function saveModules(): void {
  for (const pattern of PATTERNS) {
    const named = catalog
      .filter((exercise) => exercise.pattern === pattern)
      .map(({ id }) => `"${id}": require("./${id}.webp")`);
    writeFileSync(
      join(FOLDER, `${pattern}.ts`),
      `${NOTICE}\n// prettier-ignore\nexport default ${objectOf(named)}`,
    );
  }
  const imports = PATTERNS.map((pattern) => `import ${pattern} from "./${pattern}";\n`).join("");
  const all = objectOf(PATTERNS.map((pattern) => `...${pattern}`));
  writeFileSync(
    join(FOLDER, "index.ts"),
    `${NOTICE}\n${imports}\nexport const stills: Record<string, number | undefined> = ${all}`,
  );
}

async function draw(subjects: Subject[]): Promise<void> {
  await inDarkroom(async (develop) => {
    for (const subject of subjects) {
      await sharp(await develop(stillOf(subject)))
        .resize(PIXELS)
        .removeAlpha()
        .webp({ quality: 80, effort: 6, smartSubsample: true })
        .toFile(fileOf(subject.exercise.id));
    }
  });
}

/** Every still in one image, row by row, for the browser. */
async function saveSheet(ids: string[]): Promise<void> {
  const tiles = await Promise.all(
    ids.map((id) => sharp(fileOf(id)).resize(SHEET.tilePixels).png().toBuffer()),
  );
  await sharp(tiles, { join: { across: SHEET.columns } })
    .removeAlpha()
    .webp({ quality: 80, effort: 6 })
    .toFile(join(FOLDER, "sheet.webp"));
  writeFileSync(join(FOLDER, "sheet.json"), JSON.stringify({ columns: SHEET.columns, ids }, null, 2) + "\n");
}

runCommand("npm run -s films:stills -- [video ids, families or all, to draw again]", async () => {
  const named = await findSubjects(parseArgs({ allowPositionals: true }).positionals);
  const wanted = catalog.filter(
    ({ id }) => !existsSync(fileOf(id)) || named.some(({ exercise }) => exercise.id === id),
  );
  if (wanted.length > 0) await draw(wanted.map((exercise) => ({ exercise, film: filmOf(exercise) })));

  const ids = catalog.map(({ id }) => id);
  saveModules();
  await saveSheet(ids);
  console.log(`Drew ${wanted.length} of ${ids.length} stills.`);
});
