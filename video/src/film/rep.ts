/** One rep against the clock: rest, out, pause, back. A cycle is all `out`. */
import type { Film } from "../motion/types";

export type Rhythm = Pick<Film, "play" | "tempo" | "effort">;
export type Breath = "in" | "out" | "steady";

const ease = (share: number) => (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, share)))) / 2;

export function repSeconds({ play, tempo }: Rhythm): number {
  return play === "cycle" ? tempo.out : tempo.rest + tempo.out + tempo.pause + tempo.back;
}

/** How often a cue's moment comes round. A cycle works each side in turn, so it has each moment twice. */
export const beatSeconds = (rhythm: Rhythm) => repSeconds(rhythm) / (rhythm.play === "cycle" ? 2 : 1);

export function progressAt(rhythm: Rhythm, seconds: number): number {
  const { rest, out, pause, back } = rhythm.tempo;
  const within = seconds % repSeconds(rhythm);
  if (rhythm.play === "cycle") return within / out;
  const turn = rest + out + pause;
  return within <= turn ? ease((within - rest) / out) : 1 - ease((within - turn) / back);
}

/** When a rep first reaches `progress`. */
export function secondsTo({ play, tempo }: Rhythm, progress: number): number {
  if (play === "cycle") return progress * tempo.out;
  return tempo.rest + (Math.acos(1 - 2 * progress) / Math.PI) * tempo.out;
}

/** When a cue's moment comes: 0 is the start, 1 the turn (`peak` of a cycle) and 2 the end. */
export function secondsToMoment(rhythm: Rhythm, peak: number, moment: number): number {
  if (moment === 0) return 0;
  if (moment <= 1) return secondsTo(rhythm, moment * peak);
  const { play, tempo } = rhythm;
  return beatSeconds(rhythm) - (2 - moment) * (play === "cycle" ? (0.5 - peak) * tempo.out : tempo.back);
}

/** The breath goes out on the effort, and in for the rest of the rep. */
export function breathAt(rhythm: Rhythm, seconds: number): Breath {
  if (rhythm.effort === "steady" || (rhythm.play ?? "return") !== "return") return "steady";
  const { rest, out, pause } = rhythm.tempo;
  const within = seconds % repSeconds(rhythm);
  const straining =
    rhythm.effort === "out" ? within >= rest && within < rest + out + pause : within >= rest + out + pause;
  return straining ? "out" : "in";
}
