import type { Axis } from "../../motion/pose";
import { onSide, pointOf, type Body, type Part } from "../../rig/parts";
import { SIDES, type Side } from "../../rig/skeleton";
import { ALIGNMENTS } from "./alignment";
import { JOINT_ANGLES } from "./joints";

export const GAUGES = { ...JOINT_ANGLES, ...ALIGNMENTS };
export type GaugeName = keyof typeof GAUGES;

/** What shows a mistake: it goes `above` or `below` a line that correct form never crosses. */
export type Measurement = (
  | { name: GaugeName }
  /** Millimetres along a world axis from another part, or from where the correct form starts this one. */
  | { name: "offset"; of: Part; from?: Part; axis: Axis }
) &
  ({ above: number } | { below: number }) & {
    /** Read at this moment only, instead of throughout. */
    at?: "start" | "middle" | "peak";
    /** Read on this side only, instead of on the worse one. */
    side?: Side;
  };

/** One reading for each side that the measurement looks at. */
export function read(measurement: Measurement, body: Body, start: Body): number[] {
  return (measurement.side ? [measurement.side] : SIDES).map((side) => {
    if (measurement.name !== "offset") return GAUGES[measurement.name](body, side);
    const part = onSide(measurement.of, side);
    const origin = measurement.from ? pointOf(body, onSide(measurement.from, side)) : pointOf(start, part);
    return pointOf(body, part).sub(origin)[measurement.axis] * 1000;
  });
}
