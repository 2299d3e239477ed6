/** What the idle arm and leg do while the left arm works. */
import type { Setup } from "../../motion/pose";
import { BENCH_HEIGHT, flatBench } from "../../props/kit/benches";
import { bend, placing, touch } from "./rules";
import { HANDS_ON_HIPS } from "./setups";

/** The right knee and hand are on `BENCH_UNDER_KNEE`, leaving the left arm to work. */
export const KNEE_ON_BENCH: Setup = {
  support: {
    on: "kneeR",
    height: BENCH_HEIGHT,
    rules: [placing(touch("handR", BENCH_HEIGHT, "pitch")), bend("elbow", "pitch", "R")],
  },
  legR: "plumb",
  kneeR: 102,
  hipR: 12,
  hipOutR: 4,
  ankleR: -35,
  stanceL: 0.27,
  footZL: -0.02,
  armR: { by: "reach", from: "pinned", hold: "flat" },
  handOutR: 0.15,
  handUpR: -0.97,
  handForwardR: 0.24,
  pitch: 80,
  neck: -8,
};
export const BENCH_UNDER_KNEE = flatBench({ under: [-0.13, 0, 0.27] });

/** The right palm stays where `handUpR` and `handForwardR` first put it. */
export const RIGHT_HAND_RESTS = {
  armR: { by: "reach", from: "pinned", hold: "flat" },
  handOutR: 0.16,
  handTurnR: -30,
  flareR: 35,
} as const;

export const RIGHT_HAND_ON_HIP = {
  armR: HANDS_ON_HIPS.arms,
  handOutR: HANDS_ON_HIPS.handOut,
  handUpR: HANDS_ON_HIPS.handUp,
  handForwardR: HANDS_ON_HIPS.handForward,
  flareR: HANDS_ON_HIPS.flare,
  palmR: HANDS_ON_HIPS.palm,
  wristR: HANDS_ON_HIPS.wrist,
};
