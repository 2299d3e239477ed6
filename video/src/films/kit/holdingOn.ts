/** Ways of holding on while the legs work. */
import type { Setup } from "../../motion/pose";
import { cableStation } from "../../props/kit/cables";
import { fixedHandles } from "../../props/kit/machines";
import { fixed, floorRail, group, post } from "../../props/kit/pieces";
import type { Prop } from "../../props/types";
import { BRACED, HOLDING_ON, reclined } from "./setups";

/** On the right leg, facing the tower with both hands on it. */
export const AT_THE_TOWER: Setup = {
  ...BRACED,
  ...HOLDING_ON,
  legL: "plumb",
  stanceR: 0.08,
  handOut: 0.075,
  handUp: -0.3,
  handForward: 0.66,
  flare: 25,
};

export const towerAhead = (z: number, x = 0.02): Prop[] => [
  cableStation({ pulley: [x, 0.12, z], attachment: "cuff", side: "L" }),
  fixedHandles(fixed("hand", { x, z: z + 0.13 })),
];

/** Handles where the fists are, on a post of their own. */
export function uprightHandles(): Prop {
  const root = fixed("hand", { x: 0, offset: [0, -0.12, 0.06] });
  return group({}, fixedHandles(root), post(root), floorRail(root, [0, 0, 0.3]));
}

/** Face down on a flat bench, with a fist on each edge. */
export const GRIPPING_BENCH = {
  ...HOLDING_ON,
  handOut: 0.18,
  handUp: -0.28,
  handForward: 0.4,
  flare: 50,
  neck: -22,
} as const;

/** In a machine's seat, with the thighs level and a handle beside each hip. */
export const inMachineSeat = (incline: number): Setup => ({
  ...reclined(incline, 0.56),
  ...HOLDING_ON,
  legs: "plumb",
  hip: 88,
  hipOut: 3,
  handOut: 0.27,
  handUp: -0.83,
  handForward: 0.3,
});
