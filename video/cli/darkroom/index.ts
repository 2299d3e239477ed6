import { join } from "node:path";
import { chromium } from "@playwright/test";
import { build } from "esbuild";
import { chromiumOptions } from "../../../scripts/chromium";
import { athleteFile } from "../../src/athlete";
import { VIDEO_ROOT } from "../../src/sources";
import type { Picture } from "./picture";

export type Develop = (picture: Picture) => Promise<Buffer>;

/** Opens one headless browser for as many PNGs as `work` asks for. */
export async function inDarkroom(work: (develop: Develop) => Promise<void>): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [join(VIDEO_ROOT, "cli/darkroom/page.ts")],
    define: { ATHLETE_FILE: JSON.stringify((await athleteFile()).toString("base64")) },
    bundle: true,
    write: false,
  });
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    page.on("pageerror", console.error);
    page.on("console", (message) => message.type() === "error" && console.error(message.text()));
    await page.addScriptTag({ content: outputFiles[0]!.text });
    await work(async (picture) => {
      const png = await page.evaluate(
        (json) => develop(JSON.parse(json) as Picture),
        JSON.stringify(picture),
      );
      return Buffer.from(png, "base64");
    });
  } finally {
    await browser.close();
  }
}
