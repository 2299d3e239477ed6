/** The page's script, shared by every film. */
import { unpackParts } from "../athlete/pack";
import { momentAt } from "../film/moment";
import type { Script } from "../film/script";
import { timelineOf } from "../film/timeline";
import { listenToApp, tellApp } from "./bridge";
import { bindControls, showControls } from "./controls";
import { byId } from "./dom";
import { Playback } from "./playback";
import { QualityGovernor } from "./quality";
import { Screen } from "./screen";
import { bindTurning } from "./turning";

const LOAD_MS = 10_000;
const FAILURES = {
  network: "The film could not be loaded. Check your connection.",
  webgl: "This device cannot draw the 3D film, because WebGL is missing or turned off.",
};

const script = JSON.parse(byId("script").textContent) as Script;
const picture = byId("picture");
const governor = new QualityGovernor(devicePixelRatio);
const prefersStillness = matchMedia("(prefers-reduced-motion: reduce)").matches;
const playback = new Playback(timelineOf(script), prefersStillness, tellApp, requestFrame);
let screen: Screen | undefined;
let size = { width: picture.clientWidth, height: picture.clientHeight };
let frameRequested = false;
/** When the last frame was drawn, if the film was running then. */
let lastFrameMs: number | undefined;

function requestFrame(): void {
  if (frameRequested) return;
  frameRequested = true;
  requestAnimationFrame(drawFrame);
}

function fail(reason: keyof typeof FAILURES): void {
  screen = undefined;
  playback.waitFor("noPicture", true);
  playback.update({ playing: false });
  byId("loading").hidden = true;
  Object.assign(byId("notice"), { hidden: false, textContent: FAILURES[reason] });
  tellApp({ type: "failed", reason });
}

function drawFrame(nowMs: number): void {
  if (lastFrameMs !== undefined && playback.running) {
    governor.record(nowMs - lastFrameMs);
    playback.advance((nowMs - lastFrameMs) / 1000);
  }
  frameRequested = false;
  lastFrameMs = undefined;
  const { seconds, reducedMotion, build, turn } = playback.state;
  const moment = momentAt(playback.timeline, seconds, reducedMotion);
  showControls(playback, moment);
  if (!screen || !size.width || !size.height) return;
  try {
    screen.draw(moment, { build, turn, quality: governor.quality, ...size });
  } catch (error) {
    reportError(error);
    return fail("webgl");
  }
  const poster = document.getElementById("poster");
  if (poster) {
    poster.remove();
    byId("loading").hidden = true;
    tellApp({ type: "ready" });
    playback.waitFor("noPicture", false);
  } else if (playback.running) lastFrameMs = nowMs;
  if (playback.running) requestFrame();
}

function waitWhileOutOfSight(): void {
  let inView = true;
  const check = () => playback.waitFor("hidden", document.hidden || !inView);
  document.addEventListener("visibilitychange", check);
  // The whole page, so that Play works for as long as it can be reached.
  new IntersectionObserver((entries) => {
    inView = entries.at(-1)!.isIntersecting;
    check();
  }).observe(document.body);
}

async function loadAthlete(): Promise<void> {
  // The poster is painted first: setting up WebGL would hold it back.
  const painted = new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  const response = await fetch(byId<HTMLLinkElement>("athlete").href, {
    signal: AbortSignal.timeout(LOAD_MS),
  });
  if (!response.ok) throw new Error(`The athlete's file answered ${response.status}.`);
  const file = new Uint8Array(await response.arrayBuffer());
  await painted;
  screen = new Screen(script, unpackParts(file), requestFrame);
  requestFrame();
}

bindControls(playback);
bindTurning(picture, playback);
waitWhileOutOfSight();
new ResizeObserver(() => {
  size = { width: picture.clientWidth, height: picture.clientHeight };
  requestFrame();
}).observe(picture);
listenToApp((message) => playback.receive(message));
tellApp({ type: "loaded" });
loadAthlete().catch(() => fail("network"));
