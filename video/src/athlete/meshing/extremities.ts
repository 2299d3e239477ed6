/** Heads, hands and shoes: finer than the body, and meshed apart from it. */
import type { Build } from "@workout/engine/film";
import type { HandShape } from "../../motion/types";
import type { Triple } from "../../rig/math";
import { capsule, hollow, spindle, type FormSpec } from "../forms";

const face = (width: number, jaw: number) => [
  spindle("trunk", [0, 1.6, 0], [0, 1.78, 0], [0.072 * width, 0.093]),
  spindle("trunk", [0, 1.558, 0.055], [0, 1.75, 0.025], [0.062 * width, 0.062], 0.02),
  capsule("trunk", [0.045 * width, 1.618, 0.008], [0.01, 1.577, 0.07], [jaw, jaw + 0.002]),
  hollow("trunk", [0.008, 1.683, 0.107], [0.066, 1.681, 0.088], [0.012, 0.015], 0.016),
  capsule("trunk", [0, 1.685, 0.087], [0, 1.648, 0.101], [0.005, 0.008], 0.012),
  spindle("trunk", [-0.022, 1.615, 0.089], [0.022, 1.615, 0.089], [0.007, 0.008], 0.008),
  spindle("trunk", [0.069 * width, 1.64, 0.002], [0.075 * width, 1.692, -0.006], [0.007, 0.015], 0.006),
];

export const HEAD: Record<Build, FormSpec[]> = {
  male: [...face(1, 0.016), spindle("trunk", [0, 1.645, -0.008], [0, 1.787, 0.008], [0.074, 0.091], 0.008)],
  female: [
    ...face(0.94, 0.011),
    spindle("trunk", [0, 1.635, -0.012], [0, 1.786, 0.004], [0.073, 0.09], 0.008),
    // The bun sits high, so that it clears a bench under the head and a bar behind the neck.
    spindle("trunk", [0, 1.742, -0.045], [0, 1.802, -0.088], [0.038, 0.036], 0.008),
  ],
};

const digit = (joints: Triple[], radius: number) =>
  joints
    .slice(1)
    .map((joint, index) =>
      capsule(
        "hand",
        joints[index]!,
        joint,
        index ? [radius, radius * 0.93] : [0.012, radius],
        index ? 0.002 : 0.008,
      ),
    );

const WRIST_AND_PALM = [
  capsule("hand", [0, 0.006, 0], [0, -0.015, 0], [0.022, 0.022], 0.01),
  spindle("hand", [0, 0.005, 0], [0, -0.1, -0.002], [0.04, 0.018]),
];

/** From the index finger to the little one: its place across the palm, and its length. */
const FINGERS = [
  [0.029, 0.078],
  [0.01, 0.086],
  [-0.01, 0.08],
  [-0.029, 0.062],
] as const;

// prettier-ignore
export const HAND: Record<HandShape, FormSpec[]> = {
  grip: [
    ...WRIST_AND_PALM,
    ...FINGERS.flatMap(([x]) =>
      digit([[x / 2, -0.02, 0], [x, -0.088, 0], [x, -0.103, 0.032], [x, -0.082, 0.052], [x, -0.062, 0.047]], 0.0102)),
    capsule("hand", [0.015, -0.018, 0.008], [0.043, -0.046, 0.03], [0.018, 0.012], 0.01),
    capsule("hand", [0.043, -0.046, 0.03], [0.034, -0.066, 0.057], [0.012, 0.01], 0.003),
  ],
  flat: [
    ...WRIST_AND_PALM,
    ...FINGERS.flatMap(([x, length]) =>
      digit([[x / 2, -0.02, 0.003], [x, -0.09, 0.006], [x * 1.25, -0.09 - length / 2, 0.01], [x * 1.42, -0.088 - length, 0.014]], 0.0094)),
    capsule("hand", [0.014, -0.018, 0.004], [0.048, -0.052, 0.01], [0.017, 0.012], 0.01),
    capsule("hand", [0.048, -0.052, 0.01], [0.07, -0.086, 0.013], [0.011, 0.0095], 0.003),
  ],
  cupped: [
    ...WRIST_AND_PALM,
    ...FINGERS.flatMap(([x, length]) =>
      digit([[x / 2, -0.02, 0.003], [x, -0.088, 0.005], [x, -0.088 - length * 0.42, 0.03], [x * 0.95, -0.088 - length * 0.52, 0.03 + length * 0.48]], 0.0098)),
    capsule("hand", [0.014, -0.018, 0.006], [0.046, -0.046, 0.022], [0.017, 0.012], 0.01),
    capsule("hand", [0.046, -0.046, 0.022], [0.056, -0.072, 0.052], [0.011, 0.0095], 0.003),
  ],
};

export const SHOE = [
  capsule("foot", [0, -0.04, -0.026], [0, -0.052, 0.13], [0.038, 0.036]),
  capsule("foot", [0, -0.005, -0.004], [0, -0.045, 0.11], [0.037, 0.03]),
  capsule("foot", [-0.014, -0.056, 0.125], [-0.01, -0.06, 0.178], [0.032, 0.026]),
  capsule("foot", [0.02, -0.058, 0.115], [0.012, -0.06, 0.165], [0.028, 0.024]),
  capsule("foot", [0, -0.066, -0.028], [0, -0.068, 0.1], [0.034, 0.036], 0.008),
];
