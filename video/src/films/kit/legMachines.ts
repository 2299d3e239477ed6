/** The machines that squats and calf raises share. */
import type { Setup } from "../../motion/pose";
import { seatWithBack } from "../../props/kit/benches";
import { machine, seatHandles } from "../../props/kit/machines";
import { block, handle, handleEnd, PADDED, pair, tube } from "../../props/kit/pieces";
import type { Prop } from "../../props/types";
import { HOLDING_ON, reclined } from "./setups";

export const SLED_SLOPE = 135;
export const GRIPPING_THE_SEAT = { ...HOLDING_ON, handOut: 0.3, legs: "pressing" } as const;

export const IN_LEG_PRESS: Setup = {
  ...reclined(30, 0.4),
  ...GRIPPING_THE_SEAT,
  slope: SLED_SLOPE,
  stance: 0.17,
  footZ: 0.15,
  neck: 12,
  handUp: -0.5,
  handForward: 0.72,
};
/** A leg press whose sled is fitted to something other than both whole feet. */
export const legPressWith = (carriage: Prop) => machine(seatWithBack(30), carriage, seatHandles());

/** Fists on the handles of a `shoulderYoke`. */
export const UNDER_YOKE = {
  arms: { by: "reach", from: "chest", hold: "free" },
  handOut: 0.25,
  handUp: 0.08,
  handForward: 0.38,
  flare: 10,
} satisfies Partial<Setup>;

/** Two pads on the shoulders, each with a handle. Its group has the trunk's axes, and is centred on the hips. */
export const shoulderYoke = (beamZ: number) =>
  pair(
    block([0.165, 0.612, 0], [0.11, 0.08, 0.24], PADDED),
    tube(
      [
        [0, 0.665, beamZ],
        [0.165, 0.665, beamZ],
        [0.165, 0.665, Math.sign(-beamZ) * 0.1],
      ],
      0.02,
    ),
    tube([[0.165, 0.665, 0.1], [0.25, 0.665, 0.12], handleEnd("thumb")], 0.014),
    handle(),
  );
