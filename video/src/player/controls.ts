/** Connects the page's buttons, scrubber and captions to the playback. */
import { BUILDS } from "@workout/engine/film";
import type { Moment } from "../film/moment";
import { BREATH_LABELS } from "../film/wording";
import { clockText } from "../page/clock";
import { isEmbedded, tellApp } from "./bridge";
import { byId, setAttribute, setText } from "./dom";
import type { Playback } from "./playback";

/** The styles size all text in rem. */
const USUAL_FONT_PX = 16;

const onClick = (id: string, action: () => void) => byId(id).addEventListener("click", action);
const chapterButtons = () => [...byId("chapters").querySelectorAll("button")];

function showMenu(open: boolean): void {
  const menu = byId("menu");
  if (menu.hidden === !open) return;
  // A line tapped in the app closes the menu too, and the focus then stays in the app.
  const hadFocus = document.hasFocus() && menu.contains(document.activeElement);
  menu.hidden = !open;
  menu.scrollTop = 0;
  setAttribute(byId("more"), "aria-expanded", open);
  if (open) chapterButtons()[0]?.focus({ preventScroll: true });
  else if (hadFocus) byId("more").focus({ preventScroll: true });
}

function bindMenu(playback: Playback): void {
  onClick("more", () => playback.update({ menuOpen: !playback.state.menuOpen }));
  document.addEventListener("keydown", ({ key }) => key === "Escape" && playback.update({ menuOpen: false }));
  chapterButtons().forEach((button, at) =>
    button.addEventListener("click", () => playback.playFrom(playback.timeline.chapters[at]!.start)),
  );
  for (const build of BUILDS)
    onClick(build, () => {
      playback.show({ build });
      tellApp({ type: "buildChanged", build });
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
    playback.show({ fullScreen: on });
    tellApp({ type: "fullScreen", on });
  });
  byId("full").hidden = !isEmbedded() && !document.fullscreenEnabled;
  document.addEventListener("fullscreenchange", () =>
    playback.show({ fullScreen: !!document.fullscreenElement }),
  );
}

export function bindControls(playback: Playback): void {
  onClick("play", () => playback.togglePlaying());
  onClick("speed", () => playback.update({ halfSpeed: !playback.state.halfSpeed }));
  const position = byId<HTMLInputElement>("position");
  position.addEventListener("input", () => playback.show({ seconds: position.valueAsNumber }));
  position.addEventListener("pointerdown", () => playback.waitFor("scrubbing", true));
  for (const event of ["pointerup", "pointercancel"])
    position.addEventListener(event, () => playback.waitFor("scrubbing", false));
  const lift = playback.timeline.chapters.find(({ kind }) => kind === "lift")!;
  onClick("skip", () => {
    playback.playFrom(lift.start);
    byId("play").focus({ preventScroll: true });
  });
  bindMenu(playback);
  bindFullScreen(playback);
}

export function showControls({ state, timeline, ended }: Playback, { scene, breath }: Moment): void {
  if (state.textScale) document.documentElement.style.fontSize = `${USUAL_FONT_PX * state.textScale}px`;
  showMenu(state.menuOpen);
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
