/** The hack squat. */
import {
  at,
  block,
  crossbar,
  fixed,
  floorRail,
  group,
  machine,
  pad,
  pair,
  plate,
  post,
  shoulderYoke,
  STEEL,
  tube,
} from "../kit";

/** Degrees back from upright. */
export const HACK_TILT = 38;
export const ON_HACK_PLATFORM = { slope: 28, footY: 0.2 };

export const HACK_SQUAT = machine(
  group(
    { at: at("hips", { tilt: -HACK_TILT }) },
    pad(["hips", "chest"], 90 - HACK_TILT, { size: [0.36, 0.95], shift: -0.35, moving: true }),
    block([0, 0.3, -0.22], [0.5, 0.76, 0.05]),
    shoulderYoke(-0.22),
    crossbar([0, 0.35, -0.36], 0.62, 0.024, { ...STEEL, name: "horn" }),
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
