/** Draws the small picture of each exercise that the app's lists show, and the module that names them. */
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { catalog } from "@workout/engine/catalog";
import { BUILDS } from "@workout/engine/film";
import sharp from "sharp";
import { musclesOf } from "../src/athlete/tint";
import { filmOf } from "../src/films";
import { peakOf } from "../src/motion/frame";
import { VIDEO_ROOT } from "../src/sources";
import { runCommand } from "./command";
import { inDarkroom } from "./darkroom";
import type { Picture } from "./darkroom/picture";
import type { Subject } from "./subjects";

const FOLDER = join(VIDEO_ROOT, "../frontend/assets/stills");
/** 56 points on the densest phone screens. */
const PIXELS = 168;
const MOST_BYTES = 1_000_000;
const SHEET = { columns: 18, tilePixels: 112 };
/** Well into the rep, where a lift looks most like itself. */
const TELLING_PROGRESS = 0.7;

function stillOf({ exercise, film }: Subject, place: number): Picture {
  const progress = peakOf(film) * (film.play === "hold" || film.play === "cycle" ? 1 : TELLING_PROGRESS);
  const size = { width: PIXELS * 2, height: PIXELS * 2 };
  return {
    ...size,
    film,
    muscles: musclesOf(exercise),
    build: BUILDS[place % BUILDS.length]!,
    framedAt: [progress],
    cells: [{ progress, view: film.views[0], tint: 1, box: { x: 0, y: 0, ...size } }],
    labels: [],
  };
}

const moduleFor = (ids: string[]) => `// Written by \`npm run films:stills\`.
// prettier-ignore
export const stills: Record<string, number | undefined> = {
${ids.map((id) => `  "${id}": require("./${id}.webp"),`).join("\n")}
};
`;

/** Every still in one image, row by row, for the browser. */
async function sheetOf(images: Buffer[]): Promise<Buffer> {
  const tiles = await Promise.all(
    images.map((image) => sharp(image).resize(SHEET.tilePixels).png().toBuffer()),
  );
  return sharp(tiles, { join: { across: SHEET.columns } })
    .removeAlpha()
    .webp({ quality: 80, effort: 6 })
    .toBuffer();
}

runCommand("npm run films:stills", async () => {
  const images = new Map<string, Buffer>();
  await inDarkroom(async (develop) => {
    for (const [place, exercise] of catalog.entries()) {
      const png = await develop(stillOf({ exercise, film: filmOf(exercise) }, place));
      images.set(
        exercise.id,
        await sharp(png)
          .resize(PIXELS)
          .removeAlpha()
          .webp({ quality: 80, effort: 6, smartSubsample: true })
          .toBuffer(),
      );
    }
  });
  const bytes = [...images.values()].reduce((sum, image) => sum + image.length, 0);
  if (bytes > MOST_BYTES)
    throw new Error(`The stills would take ${bytes} bytes, and may take ${MOST_BYTES}.`);

  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER, { recursive: true });
  for (const [id, image] of images) writeFileSync(join(FOLDER, `${id}.webp`), image);
  writeFileSync(join(FOLDER, "index.ts"), moduleFor([...images.keys()]));
  writeFileSync(join(FOLDER, "sheet.webp"), await sheetOf([...images.values()]));
  writeFileSync(
    join(FOLDER, "sheet.json"),
    JSON.stringify({ columns: SHEET.columns, ids: [...images.keys()] }, null, 2) + "\n",
  );
  console.log(`Drew ${images.size} stills for ${catalog.length} exercises, in ${bytes} bytes.`);
});
