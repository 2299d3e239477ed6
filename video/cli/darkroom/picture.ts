import type { Build } from "@workout/engine/film";
import type { WorkedMuscles } from "../../src/athlete/tint";
import type { ActName } from "../../src/motion/acts/types";
import type { Film } from "../../src/motion/types";
import type { Shot } from "../../src/stage/stage";

export interface Cell extends Omit<Shot, "take" | "framed"> {
  /** The mistake that this cell acts out or is compared with. */
  fault?: string;
  mistaken?: boolean;
  /** The act that `progress` is of, in place of the lift. */
  act?: ActName;
}

export interface Label {
  text: string;
  x: number;
  y: number;
  colour: string;
  size: number;
}

/** Shots of one film on one image, as plain data that can be handed to the browser. */
export interface Picture {
  film: Film;
  muscles: WorkedMuscles;
  build: Build;
  width: number;
  height: number;
  /** Frames the camera by these moments alone, and not by the whole motion. */
  framedAt?: number[];
  cells: Cell[];
  labels: Label[];
}
