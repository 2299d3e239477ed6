import type { Quaternion, Vector3 } from "three";
import type { Measurement } from "../checks/measurements";
import type { Prop } from "../props/types";
import type { Body, Part as BodyPart } from "../rig/parts";
import type { Acts } from "./acts/types";
import type { Pose, PoseChange, Setup } from "./pose";

export type Finish = "steel" | "frame" | "pad" | "rubber" | "iron" | "cable" | "band";

/** What may touch the skin and how deeply: a `pad` gives, a `handle` is held, the rest stay clear. */
export type Role = "pad" | "handle" | "load" | "frame" | "cable";

interface Part {
  /** What a caption calls it, and what a set-up adjusts it by. */
  name?: string;
  finish: Finish;
  role: Role;
  /** May be faded when it comes between the camera and the athlete. */
  mayFade?: boolean;
  /** Long or tall parts (a rack, a tower, a bar's sleeves) that the camera need not keep in view. */
  mayCrop?: boolean;
}

export type Shape = Part &
  (
    | { kind: "box"; position: Vector3; rotation: Quaternion; size: Vector3 }
    /** A cylinder: bars, tubes, rollers, cables. With `hexagonal`, a dumbbell's head. */
    | { kind: "rod"; from: Vector3; to: Vector3; radius: number; hexagonal?: boolean }
    /** A weight plate or a wheel, with `from` and `to` at the centres of its faces. */
    | { kind: "plate"; from: Vector3; to: Vector3; radius: number }
    | { kind: "ball"; position: Vector3; radius: number }
  );

export type { HandShape } from "../rig/parts";

/** One instant of a film. Its shapes keep their number, order, kind and finish throughout a clip. */
export interface Frame extends Body {
  shapes: Shape[];
  /** The point whose path is worth tracing: the load, or whatever moves most. */
  focus: Vector3;
}

/** Degrees round the athlete (0 from +Z, 90 from their left, 180 from behind), then above the horizon. */
export type View = readonly [azimuth: number, elevation: number];

/** Lines drawn over the athlete. `path` traces `Frame.focus`; `bodyLine` joins ankle, hip and shoulder. */
export type Guide =
  "path" | "spine" | "neck" | "bodyLine" | "hips" | "shoulders" | "elbows" | "wrists" | "knees" | "heels";

export interface Mistake {
  /** Added to the pose throughout. */
  always?: PoseChange;
  /** Added in full at the first key, fading to nothing at the peak. */
  start?: PoseChange;
  /** Added in full half-way to the peak, and not at all at either end. */
  middle?: PoseChange;
  /** Added in full at the peak, growing from nothing at the first key. */
  end?: PoseChange;
  /** The part of the correct range that is covered, such as [0, 0.5] for half reps. */
  range?: readonly [number, number];
  view: View;
  guide: Guide;
  /** Correct form stays on one side of the line and the mistake crosses it. */
  measure: Measurement;
}

/** Plain data: a page embeds its film as JSON. */
export interface Film {
  /**
   * `return` (the default): progress runs from 0 to 1 and back.
   * `cycle`: it runs from 0 to 1 in `tempo.out` seconds and starts again, for walks and alternating sides.
   * `hold`: 0 to 1 is the way into position, which is then held.
   */
  play?: "return" | "cycle" | "hold";
  /** What every key shares. */
  setup: Setup;
  /** Evenly spaced over progress. A cycle's last key is its first again, `travel` further on. */
  keys: readonly Pose[];
  props: readonly Prop[];
  /** Seconds from 0 to 1, at 1, from 1 to 0, and at 0. */
  tempo: { out: number; pause: number; back: number; rest: number };
  /** The half of a rep that lifts the load, on which the athlete breathes out. */
  effort: "out" | "back" | "steady";
  /** Metres along +Z that one cycle covers; the camera follows at `travel × progress`. */
  travel?: number;
  /** The progress at which a cycle is at its fullest. Other films peak at 1. */
  peak?: number;
  /** The part that `path` traces: the hands when they carry something, otherwise the hips. */
  focus?: BodyPart;
  views: readonly [View, View];
  guide: Guide;
  /** What to learn from the second angle and, in a film that has one, from the close look at the grip. */
  captions?: { grip?: string; angle: string };
  /** For each of the catalog's cues, its moment in a rep: 0 the start, 1 the turn, 2 back at the start. */
  cueMoments?: readonly number[];
  /** By the catalog's fault id. */
  mistakes: Readonly<Record<string, Mistake>>;
  /** The way into the lift and out of it, made from the film's `start`. */
  acts?: Acts;
}
