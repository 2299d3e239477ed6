import { frameAt, peakOf } from "../motion/frame";
import type { Film } from "../motion/types";
import { valueOf } from "../motion/values";
import { pointOf, type Part } from "../rig/parts";
import { SIDES } from "../rig/skeleton";
import { GAUGES } from "./measurements";

const TRUNK = ["hips", "chest", "head"] as const;
const LIMBS = ["shoulder", "elbow", "hand", "knee", "ankle", "toe"] as const;

/** Where the joints are and what each measurement reads, at the start, half-way and the peak. */
export function probe(film: Film, fault?: string): string {
  const frames = [0, 0.5, 1].map((share) => frameAt(film, share * peakOf(film), fault));
  const row = (label: string, cell: (frame: (typeof frames)[number]) => string) =>
    `  ${label.padEnd(16)}${frames.map((frame) => cell(frame).padEnd(20)).join("")}`.trimEnd();
  const parts: Part[] = [
    ...TRUNK,
    ...LIMBS.flatMap((part) => SIDES.map((side) => `${part}${side}` as const)),
  ];
  const rules = [...(film.setup.support.rules ?? []), ...film.keys.flatMap((key) => key.settle ?? [])];
  return [
    `  ${"".padEnd(16)}${["start", "half-way", "peak"].map((title) => title.padEnd(20)).join("")}`,
    ...[...new Set(rules.map(({ vary }) => vary))].map((field) =>
      row(`solved ${field}`, ({ posture }) => valueOf(posture.values, field).toFixed(2)),
    ),
    ...parts.map((part) =>
      row(part, (frame) =>
        pointOf(frame, part)
          .toArray()
          .map((value) => value.toFixed(2))
          .join(" "),
      ),
    ),
    ...Object.entries(GAUGES).map(([name, gauge]) =>
      row(name, (frame) => [...new Set(SIDES.map((side) => Math.round(gauge(frame, side))))].join(" / ")),
    ),
  ].join("\n");
}
