import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { catalog } from "@workout/engine/catalog";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { VIDEO_ROOT } from "../src/sources";

const folder = join(VIDEO_ROOT, "../frontend/assets/stills");
const text = (name) => readFileSync(join(folder, name), "utf8");
const ids = catalog.map(({ id }) => id).sort();
const files = readdirSync(folder).filter((name) => name.endsWith(".webp") && name !== "sheet.webp");

describe("the stills, which `npm run films:stills` draws", () => {
  it("are one for each exercise", () => {
    expect(files.map((name) => name.replace(".webp", "")).sort()).toEqual(ids);
  });

  it("are all named in the phones' modules", () => {
    const modules = [...text("index.ts").matchAll(/\.\.\.(\w+)/g)].map(([, name]) => text(`${name}.ts`));
    const named = [...modules.join("").matchAll(/"(.+)": require\("\.\/\1\.webp"\)/g)];
    expect(named.map(([, id]) => id).sort()).toEqual(ids);
  });

  it("each have a tile on the browser's sheet", async () => {
    const sheet = JSON.parse(text("sheet.json"));
    const { width, height } = await sharp(join(folder, "sheet.webp")).metadata();
    expect(sheet.ids.toSorted()).toEqual(ids);
    expect(height / (width / sheet.columns)).toBe(Math.ceil(ids.length / sheet.columns));
  });

  it("take at most half of the phones' 2 MB of assets", () => {
    const bytes = files.reduce((sum, name) => sum + statSync(join(folder, name)).size, 0);
    expect(bytes).toBeLessThanOrEqual(1_000_000);
  });
});
