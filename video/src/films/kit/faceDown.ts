/** What raises and pulls share when they are done face down. */
import type { Setup } from "../../motion/pose";
import type { Mistake } from "../../motion/types";
import { OPEN_HANDS, prone } from "./setups";

/** On the floor, where `raise` sweeps the arms round just above it. */
export const ARMS_HOVERING: Setup = {
  ...prone(0, 0.004),
  ...OPEN_HANDS,
  plane: 96,
  spread: 0,
  rotate: 92,
  neck: 0,
  hunch: -5,
};

/** What differs from it until the hands and forehead are lifted. */
export const RESTING_FACE_DOWN = { plane: 84, hunch: 0, neck: 4, retract: 0 };

/** The hands that lower the chest to the floor are still beside it. */
export const HANDS_BY_CHEST = { raise: 50, plane: 76, rotate: 80, elbow: 110, shrug: 0 };

export const HEAD_CRANES: Mistake = {
  end: { neck: -57, hunch: -6 },
  view: [70, 10],
  guide: "neck",
  measure: { name: "neckFlexion", below: -30 },
};

export const CHEST_LEAVES_FLOOR: Mistake = {
  end: { spine: -38, neck: 14 },
  view: [90, 8],
  guide: "spine",
  measure: { name: "spineFlexion", below: -18 },
};
