import type { Exercise } from "../catalog";

/** One cue for a set, counted from 0. They come in the order of a rep, so three sets cover it. A custom exercise has none. */
export function cueFor({ cues }: Exercise, setIndex: number): string | undefined {
  const lines = [cues.start, cues.out, cues.turn, cues.back].filter(Boolean);
  return lines[setIndex % lines.length];
}
