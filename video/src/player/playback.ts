/** Where the film is and how it is being watched. It knows nothing of the page, and tells the app what it needs. */
import type { Build, MessageToApp, MessageToPage } from "@workout/engine/film";
import { sceneAt, sceneOf, type Scene, type Timeline } from "../film/timeline";
import type { View } from "../motion/types";

/** After a stall the film carries on from where it was, and does not leap ahead. */
const LONGEST_STEP_SECONDS = 0.25;

/** Why the clock waits without the film being paused. `hidden` is the page's own view, `outOfSight` the app's. */
export type Wait = "noPicture" | "scrubbing" | "hidden" | "outOfSight";

export interface PlaybackState {
  seconds: number;
  playing: boolean;
  menuOpen: boolean;
  /** The app's text size. Without one, the page follows the browser's. */
  textScale?: number;
  halfSpeed: boolean;
  voice: boolean;
  build: Build;
  reducedMotion: boolean;
  fullScreen: boolean;
  /** How far the viewer has dragged the camera. */
  turn: View;
}

export class Playback {
  state: Readonly<PlaybackState>;
  private readonly waits = new Set<Wait>(["noPicture"]);
  private told = { running: false, menu: false };
  private announced?: Scene;
  private spoken?: Scene;

  constructor(
    readonly timeline: Timeline,
    reducedMotion: boolean,
    private readonly tellApp: (message: MessageToApp) => void,
    private readonly onChange: () => void,
  ) {
    this.state = {
      seconds: 0,
      playing: !reducedMotion,
      menuOpen: false,
      halfSpeed: false,
      voice: false,
      build: "male",
      reducedMotion,
      fullScreen: false,
      turn: [0, 0],
    };
  }

  get scene(): Scene {
    return sceneAt(this.timeline, this.state.seconds);
  }

  get running(): boolean {
    return this.state.playing && this.waits.size === 0;
  }

  get ended(): boolean {
    return this.state.seconds >= this.timeline.seconds;
  }

  update(change: Partial<PlaybackState>): void {
    const { chapter } = this.scene;
    this.state = { ...this.state, ...change };
    const { scene } = this;
    // Each chapter has the camera that shows it best.
    if (scene.chapter !== chapter) this.state = { ...this.state, turn: [0, 0] };
    if (scene !== this.announced) this.tellApp({ type: "playing", line: scene.line });
    this.announced = scene;
    const toSpeak = this.running && this.state.voice ? scene : undefined;
    if (toSpeak !== this.spoken) this.tellApp({ type: "speak", text: toSpeak ? speechOf(toSpeak) : null });
    this.spoken = toSpeak;
    const toTell = { running: this.running, menu: this.state.menuOpen };
    for (const type of ["running", "menu"] as const)
      if (toTell[type] !== this.told[type]) this.tellApp({ type, on: toTell[type] });
    this.told = toTell;
    this.onChange();
  }

  waitFor(reason: Wait, waits: boolean): void {
    if (waits) this.waits.add(reason);
    else this.waits.delete(reason);
    this.update({});
  }

  /** For whatever the viewer asks to see: the menu gets out of its way. */
  show(change: Partial<PlaybackState>): void {
    this.update({ ...change, menuOpen: false });
  }

  playFrom(seconds: number): void {
    this.show({ seconds, playing: true });
  }

  advance(realSeconds: number): void {
    if (!this.running) return;
    const step = Math.min(realSeconds, LONGEST_STEP_SECONDS) * (this.state.halfSpeed ? 0.5 : 1);
    const seconds = Math.min(this.state.seconds + step, this.timeline.seconds);
    this.update({ seconds, playing: seconds < this.timeline.seconds });
  }

  togglePlaying(): void {
    this.show(this.ended ? { seconds: 0, playing: true } : { playing: !this.state.playing });
  }

  receive(message: MessageToPage): void {
    if (message.type === "pause") return this.update({ playing: false });
    if (message.type === "seek") {
      const scene = sceneOf(this.timeline, message.line);
      return scene && this.playFrom(scene.start);
    }
    const { state } = this;
    const { build = state.build, voice = state.voice, fullScreen = state.fullScreen } = message;
    const { reducedMotion = state.reducedMotion, textScale = state.textScale, inSight } = message;
    const playing = state.playing && !(reducedMotion && !state.reducedMotion);
    // First, so that a voice turned on by the same message says nothing out of sight.
    if (inSight !== undefined) this.waitFor("outOfSight", !inSight);
    this.update({ build, voice, fullScreen, reducedMotion, textScale, playing });
  }
}

/** The recap's cues have been spoken once, and would outlast it. */
function speechOf({ chapter, heading, caption }: Scene): string {
  if (chapter.kind === "recap") return heading;
  return chapter.kind === "mistake" ? `Mistake: ${heading}. ${caption.join(" ")}` : caption.join(" ");
}
