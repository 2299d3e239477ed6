/** The seated leg press and the hack squat. */
import {
  at,
  block,
  crossbar,
  fixed,
  floorRail,
  GRIPPING_THE_SEAT,
  group,
  machine,
  pad,
  pair,
  plate,
  post,
  reclined,
  seatHandles,
  seatWithBack,
  shoulderYoke,
  skin,
  stackFor,
  STEEL,
  tube,
  type Setup,
} from "../kit";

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
  seatHandles(),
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
