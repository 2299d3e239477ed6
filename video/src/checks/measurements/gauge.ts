import type { Body } from "../../rig/parts";
import type { Side } from "../../rig/skeleton";

/** Reads one side of a body, in degrees or millimetres. */
export type Gauges = Record<string, (body: Body, side: Side) => number>;
