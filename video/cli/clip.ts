/** Records part of a film from its real page, as an animated image. */
import { join } from "node:path";
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import { writeFilmMessage } from "@workout/engine/film";
import sharp from "sharp";
import * as v from "valibot";
import { chromiumOptions } from "../../scripts/chromium";
import { BUILT_FILMS, pageFile } from "../src";
import { timelineOf } from "../src/film/timeline";
import { allScripts } from "../src/page/scripts";
import { buildFlag, runCommand } from "./command";

const USAGE = `npm run -s films:clip -- <video id> --out <file.webp or file.gif>
  --build female|male   the athlete (female unless told)
  --from 12 --to 20     seconds of the film (the second angle and the first mistake unless told)`;

const FRAME_MS = 70;
const VIEWPORT = { width: 390, height: 500 };

const seconds = v.optional(v.pipe(v.string(), v.toNumber("--from and --to are seconds.")));
const flags = v.object(
  { out: v.string(), build: v.optional(buildFlag, "female"), from: seconds, to: seconds },
  "--out is missing.",
);

runCommand(USAGE, async () => {
  const text = { type: "string" } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: text, build: text, from: text, to: text },
  });
  const [videoId = ""] = positionals;
  const script = allScripts().get(videoId);
  if (!script) throw new Error(`No film is called "${videoId}".`);
  const { chapters } = timelineOf(script);
  const secondAngle = chapters.findIndex(({ kind }) => kind === "angle");
  const {
    out,
    build,
    from = chapters[secondAngle]!.start,
    to = chapters[secondAngle + 1]!.end,
  } = v.parse(flags, values);
  if (!(from < to)) throw new Error("--from must come before --to.");

  const browser = await chromium.launch(chromiumOptions());
  const frames: Buffer[] = [];
  try {
    const page = await browser.newPage({
      viewport: VIEWPORT,
      deviceScaleFactor: 1.5,
      reducedMotion: "reduce",
    });
    // Every request is answered from the built files, so no server is needed.
    await page.route("**", (route) =>
      route.fulfill({ path: join(BUILT_FILMS, new URL(route.request().url()).pathname) }),
    );
    await page.goto(`http://localhost/${pageFile(videoId)}`);
    await page.evaluate((message) => postMessage(message), writeFilmMessage({ type: "settings", build }));
    await page.locator("#poster").waitFor({ state: "detached" });
    for (let now = from; now < to; now += FRAME_MS / 1000) {
      await page.locator("#position").evaluate((slider: HTMLInputElement, value) => {
        slider.valueAsNumber = value;
        slider.dispatchEvent(new Event("input"));
        return new Promise(requestAnimationFrame);
      }, now);
      frames.push(await page.screenshot());
    }
  } finally {
    await browser.close();
  }
  const animation = { loop: 0, delay: frames.map(() => FRAME_MS) };
  await sharp(frames, { join: { animated: true } })
    .toFormat(out.endsWith(".gif") ? "gif" : "webp", animation)
    .toFile(out);
  console.log(`${out}: ${frames.length} frames`);
});
