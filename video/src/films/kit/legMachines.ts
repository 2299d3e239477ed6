/** The machines that squats and calf raises share. */
import type { Setup } from "../../motion/pose";
import { seatWithBack } from "../../props/kit/benches";
import { machine, seatHandles, stackFor } from "../../props/kit/machines";
import {
  at,
  block,
  floorRail,
  group,
  handle,
  handleEnd,
  PADDED,
  pair,
  post,
  skin,
  STEEL,
  tube,
} from "../../props/kit/pieces";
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

export const IN_SEATED_PRESS: Setup = {
  ...reclined(65, 0.48),
  ...GRIPPING_THE_SEAT,
  slope: 90,
  stance: 0.13,
  toeOut: 6,
  footZ: 0.15,
  neck: 14,
  handUp: -0.85,
  handForward: 0.4,
};

const TRACK_HEIGHT = 0.2;

/** An upright footplate that slides along a level track and lifts a stack. */
export const seatedLegPress = (soles = skin(["toe", "foot"], -90)) =>
  machine(
    seatWithBack(65),
    seatHandles(),
    group(
      { at: at(soles, { x: 0, tilt: 0 }) },
      block([0, -0.05, 0.015], [0.56, 0.5, 0.03], { finish: "rubber", mayFade: true }),
      pair(tube([[0.14, 0.1, 0.055], at([0.14, 0, 0.055], { y: TRACK_HEIGHT })])),
      block(at([0, 0, 0.08], { y: TRACK_HEIGHT }), [0.38, 0.08, 0.26]),
    ),
    pair(
      tube(
        [
          [0.14, TRACK_HEIGHT, 0.6],
          [0.14, TRACK_HEIGHT, 1.2],
        ],
        0.02,
        STEEL,
      ),
      post([0.14, TRACK_HEIGHT, 0.6], [0.28, 0.08]),
      post([0.14, TRACK_HEIGHT, 1.2], [0.28, 0.08]),
    ),
    floorRail([0, 0, 0], [0, 0, 1.2]),
    stackFor("toe", [-0.62, 0.6]),
  );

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
