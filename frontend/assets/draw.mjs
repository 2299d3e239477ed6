// Draws the app's pictures from one mark. Run `node frontend/assets/draw.mjs` after changing it.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = JSON.parse(readFileSync(here("mark.json"), "utf8"));

const INK = "#0a0a0a";
const PAPER = "#ffffff";

// `share` is the mark's part of the width; Android may crop an adaptive icon to its middle 61%.
const PICTURES = [
  { name: "icon.png", pixels: 1024, share: 0.68, color: PAPER, ground: INK },
  { name: "adaptive-icon.png", pixels: 1024, share: 0.48, color: PAPER },
  { name: "splash-icon.png", pixels: 512, share: 0.62, color: INK },
  { name: "splash-icon-dark.png", pixels: 512, share: 0.62, color: PAPER },
  { name: "favicon.png", pixels: 64, share: 0.84, color: PAPER, ground: INK },
];

for (const { name, pixels, share, color, ground } of PICTURES) {
  const side = mark.side / share;
  const corner = (mark.side - side) / 2;
  const bars = mark.bars.map(
    ({ x, y, width, height }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${mark.rounding}" fill="${color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">${bars.join("")}</svg>`;
  const picture = sharp(new TextEncoder().encode(svg));
  await (ground ? picture.flatten({ background: ground }) : picture)
    .png({ compressionLevel: 9 })
    .toFile(here(name));
}
