/** Connects the page's buttons, scrubber and captions to the playback. */
import { BUILDS } from "@workout/engine/film";
import type { Moment } from "../film/moment";
import { BREATH_LABELS } from "../film/wording";
import { clockText } from "../page/clock";
import { isEmbedded, tellApp } from "./bridge";
import { byId, setAttribute, setText } from "./dom";
import type { Playback } from "./playback";

const onClick = (id: string, action: () => void) => byId(id).addEventListener("click", action);
const chapterButtons = () => [...byId("chapters").querySelectorAll("button")];

function showMenu(open: boolean): void {
  byId("menu").hidden = !open;
  setAttribute(byId("more"), "aria-expanded", open);
  (open ? chapterButtons()[0] : byId("more"))?.focus({ preventScroll: true });
}

function bindMenu(playback: Playback): void {
  onClick("more", () => showMenu(!!byId("menu").hidden));
  byId("menu").addEventListener("keydown", ({ key }) => key === "Escape" && showMenu(false));
  chapterButtons().forEach((button, at) =>
    button.addEventListener("click", () => {
      playback.update({ seconds: playback.timeline.chapters[at]!.start, playing: true });
      showMenu(false);
    }),
  );
  for (const build of BUILDS)
    onClick(build, () => {
      playback.update({ build });
      tellApp({ type: "buildChanged", build });
      showMenu(false);
    });
  // The voice is the app's: Android's web view has none.
  byId("voice").hidden = !isEmbedded();
  onClick("voice", () => {
    playback.update({ voice: !playback.state.voice });
    tellApp({ type: "voiceChanged", on: playback.state.voice });
  });
}

function bindFullScreen(playback: Playback): void {
  onClick("full", () => {
    const on = !playback.state.fullScreen;
    if (!isEmbedded())
      return void (on ? document.documentElement.requestFullscreen() : document.exitFullscreen());
    playback.update({ fullScreen: on });
    tellApp({ type: "fullScreen", on });
  });
  byId("full").hidden = !isEmbedded() && !document.fullscreenEnabled;
  document.addEventListener("fullscreenchange", () =>
    playback.update({ fullScreen: !!document.fullscreenElement }),
  );
}

export function bindControls(playback: Playback): void {
  onClick("play", () => playback.togglePlaying());
  onClick("speed", () => playback.update({ halfSpeed: !playback.state.halfSpeed }));
  const position = byId<HTMLInputElement>("position");
  position.addEventListener("input", () => playback.update({ seconds: position.valueAsNumber }));
  position.addEventListener("pointerdown", () => playback.update({ waiting: true }));
  for (const event of ["pointerup", "pointercancel"])
    position.addEventListener(event, () => playback.update({ waiting: false }));
  const lift = playback.timeline.chapters.find(({ kind }) => kind === "lift")!;
  onClick("skip", () => {
    playback.update({ seconds: lift.start, playing: true });
    byId("play").focus({ preventScroll: true });
  });
  bindMenu(playback);
  bindFullScreen(playback);
}

export function showControls({ state, timeline, ended }: Playback, { scene, breath }: Moment): void {
  const playLabel = state.playing ? "Pause" : "Play";
  setAttribute(byId("play"), "aria-label", ended ? "Replay" : playLabel);
  const pressed = { speed: state.halfSpeed, voice: state.voice, full: state.fullScreen };
  for (const [id, on] of Object.entries(pressed)) setAttribute(byId(id), "aria-pressed", on);
  for (const build of BUILDS) setAttribute(byId(build), "aria-pressed", build === state.build);
  chapterButtons().forEach((button, at) =>
    setAttribute(button, "aria-current", timeline.chapters[at] === scene.chapter),
  );

  const position = byId<HTMLInputElement>("position");
  // The thumb moves a few pixels a second, so painting it every frame would be wasted.
  if (Math.abs(position.valueAsNumber - state.seconds) > 0.2) position.valueAsNumber = state.seconds;
  setAttribute(position, "aria-valuenow", Math.floor(state.seconds));
  setAttribute(position, "aria-valuetext", `${clockText(state.seconds)}, ${scene.chapter.title}`);
  byId("track").style.setProperty("--played", String(position.valueAsNumber / timeline.seconds));
  setText(byId("time"), clockText(state.seconds));

  byId("skip").hidden = scene.chapter.kind !== "setup";
  setText(byId("breath"), breath ? BREATH_LABELS[breath] : "");
  byId("caption")
    .querySelectorAll("section")
    .forEach((words, at) => setAttribute(words, "aria-hidden", timeline.scenes[at] !== scene));
}
