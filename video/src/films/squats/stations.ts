/** The leg machines, which calf raises use too. */
import {
  at,
  block,
  crossbar,
  fixed,
  fixedHandles,
  floorRail,
  group,
  handle,
  handleEnd,
  HOLDING_ON,
  machine,
  pad,
  PADDED,
  pair,
  plate,
  post,
  reclined,
  seatWithBack,
  skin,
  stackFor,
  STEEL,
  tube,
  type Prop,
  type Setup,
} from "../kit";

export const SLED_SLOPE = 135;
const GRIPPING_THE_SEAT = { ...HOLDING_ON, handOut: 0.3, legs: "pressing" } as const;
const SIDE_HANDLES = fixedHandles(fixed("hips", { offset: [0, -0.22, 0.04] }));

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
export const legPressWith = (carriage: Prop) => machine(seatWithBack(30), carriage, SIDE_HANDLES);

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

const FOOTPLATE = at(skin(["toe", "foot"], -90), { x: 0, tilt: 0 });
const TRACK_HEIGHT = 0.2;

/** An upright footplate that slides along a level track and lifts a stack. */
export const SEATED_PRESS = machine(
  seatWithBack(65),
  SIDE_HANDLES,
  group(
    { at: FOOTPLATE },
    block([0, -0.05, 0.015], [0.56, 0.5, 0.03], { finish: "rubber", mayFade: true }),
    pair(tube([[0.14, 0.1, 0.055], at([0.14, 0, 0.055], { y: TRACK_HEIGHT })])),
    block(at([0, 0, 0.08], { y: TRACK_HEIGHT }), [0.38, 0.08, 0.26]),
  ),
  pair(
    tube(
      [
        [0.14, TRACK_HEIGHT, 0.3],
        [0.14, TRACK_HEIGHT, 1.2],
      ],
      0.02,
      STEEL,
    ),
    post([0.14, TRACK_HEIGHT, 0.3], [0.28, 0.08]),
    post([0.14, TRACK_HEIGHT, 1.2], [0.28, 0.08]),
  ),
  floorRail([0, 0, 0], [0, 0, 1.2]),
  stackFor("toe", [-0.62, 0.3]),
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

/** Degrees back from upright. */
export const HACK_TILT = 38;
export const ON_HACK_PLATFORM = { slope: 28, footY: 0.2 };

export const HACK_SQUAT = machine(
  group(
    { at: at("hips", { tilt: -HACK_TILT }) },
    pad(["hips", "chest"], 90 - HACK_TILT, { size: [0.36, 0.95], shift: -0.35, moving: true }),
    block([0, 0.3, -0.22], [0.5, 0.76, 0.05]),
    shoulderYoke(-0.22),
    crossbar([0, 0.35, -0.36], 0.62, 0.024, STEEL),
    block([0, 0.35, -0.3], [0.1, 0.1, 0.14]),
    pair(plate([0.5, 0.35, -0.36], 0.2)),
  ),
  group(
    { at: fixed("hips", { tilt: -HACK_TILT }), mayCrop: true },
    pair(
      tube(
        [
          [0.22, -0.66, -0.26],
          [0.22, 0.9, -0.26],
        ],
        0.022,
        STEEL,
      ),
      post([0.22, 0.9, -0.26], [0.16, 0.08]),
      post([0.22, -0.66, -0.26], [0.16, 0.08]),
      floorRail([0.22, 0.9, -0.26], at([0.22, 0, 0], { z: 0.2 })),
    ),
    crossbar([0, 0.9, -0.26], 0.22),
  ),
  group(
    { at: at([0, ON_HACK_PLATFORM.footY, 0], { tilt: -ON_HACK_PLATFORM.slope }) },
    block([0, -0.015, 0.06], [0.7, 0.03, 0.54], { finish: "rubber" }),
    pair(post([0.22, -0.04, 0.24], [0.16, 0.08]), post([0.22, -0.04, -0.14], [0.16, 0.08])),
  ),
);
