/** A drag or the arrow keys turn the view, and a tap plays, pauses or closes the menu. */
import { MathUtils } from "three";
import type { Playback } from "./playback";

const DEGREES_PER_PIXEL = 0.55;
const TAP_PIXELS = 6;
const MOST_TILT = 70;
const KEY_TURNS: Partial<Record<string, [number, number]>> = {
  ArrowLeft: [15, 0],
  ArrowRight: [-15, 0],
  ArrowUp: [0, 10],
  ArrowDown: [0, -10],
};

export function bindTurning(picture: HTMLElement, playback: Playback): void {
  const turnBy = (round: number, up: number) => {
    const [azimuth, elevation] = playback.state.turn;
    playback.update({ turn: [azimuth + round, MathUtils.clamp(elevation + up, -MOST_TILT, MOST_TILT)] });
  };
  let drag: { last: PointerEvent; pixels: number } | undefined;

  picture.addEventListener("pointerdown", (event) => {
    if (!event.isPrimary || event.button !== 0) return;
    picture.setPointerCapture(event.pointerId);
    drag = { last: event, pixels: 0 };
  });
  picture.addEventListener("pointermove", (event) => {
    if (!drag || !event.isPrimary) return;
    const right = event.clientX - drag.last.clientX;
    const down = event.clientY - drag.last.clientY;
    drag = { last: event, pixels: drag.pixels + Math.hypot(right, down) };
    // A finger that moves up or down is scrolling the app's screen.
    const tilts = event.pointerType === "mouse";
    turnBy(-right * DEGREES_PER_PIXEL, tilts ? down * DEGREES_PER_PIXEL : 0);
  });
  picture.addEventListener("pointerup", () => {
    const isTap = drag && drag.pixels < TAP_PIXELS;
    if (playback.state.menuOpen) playback.update({ menuOpen: false });
    else if (isTap) playback.togglePlaying();
    drag = undefined;
  });
  picture.addEventListener("pointercancel", () => (drag = undefined));
  picture.addEventListener("keydown", (event) => {
    const turn = KEY_TURNS[event.key];
    if (!turn) return;
    event.preventDefault();
    turnBy(...turn);
  });
}
