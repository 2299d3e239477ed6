/** Ways to lie on the back, for presses, flies and bridges. */
import type { Pose, Setup } from "../../motion/pose";
import type { Mistake } from "../../motion/types";
import { BACK_ARCHES, stopsShort } from "./mistakes";
import { touch } from "./rules";
import { bridging, ruled, supine } from "./setups";

export const ON_FLAT: Setup = { ...supine(), round: -10, retract: 8, shrug: -4 };
export const ON_INCLINE: Setup = { ...supine(30), round: -4, retract: 8 };
export const ON_DECLINE: Setup = {
  ...supine(-15, 0.62),
  legs: "angles",
  hip: 8,
  knee: 85,
  hipOut: 3,
  retract: 8,
};
export const ON_FLOOR: Setup = { ...supine(0, 0), round: 4, retract: 4 };

/** The ribs rise while the hips and shoulders stay down. */
export const BACK_LIFTS: Mistake = { ...BACK_ARCHES, end: { round: -42, hunch: -4 } };

export const SHOULDERS_ON_FLOOR: Setup = {
  ...ruled(bridging(0), touch("head", 0, "neck")),
  stance: 0.13,
  footZ: 0.46,
};
export const HIPS_DOWN: Pose = { pitch: -90, settle: [touch("hips", 0, "pitch")] };

export const HIPS_STAY_LOW = stopsShort({ name: "hipFlexion", side: "L", above: 22 }, "hips");

/** The right hip, while the shoulders stay flat. */
export const ONE_HIP_DROPS: Mistake = {
  end: { hipTwist: -36, twist: 36, pitch: 4 },
  view: [-165, 24],
  guide: "hips",
  measure: { name: "hipTilt", above: 14 },
};
