/** Squats on machines whose weight swings on a lever. */
import {
  at,
  BACKDROP,
  block,
  BRACED,
  crossbar,
  floorRail,
  GRIPPED,
  group,
  lever,
  like,
  LOWER_FIRST,
  machine,
  orbit,
  pad,
  pair,
  plate,
  post,
  ruled,
  shoulderYoke,
  SIDE,
  standing,
  STEEL,
  STRIDING,
  touch,
  tube,
  UNDER_YOKE,
  underYoke,
  WIRE,
  type Films,
  type Kind,
  type Prop,
} from "../kit";
import type { Stance } from "../../motion/acts/types";
import type { Triple } from "../../rig/math";
import { HALF_SQUAT, KNEES_KNOCK, SQUAT_STANCE } from "./squatting";

const ON_A_LEVER = {
  ...LOWER_FIRST,
  views: [[50, 10], SIDE],
  guide: "knees",
  mistakes: { stopsShort: HALF_SQUAT, kneesCave: KNEES_KNOCK },
} as const;
const RUBBER = { finish: "rubber" } as const;

/** A loaded back pad and yoke, on an arm that passes to the athlete's right and is hinged at `pivot`. */
function swingingYoke([, y, z]: Triple): Prop {
  const x = -0.44;
  const hub: Triple = [x, y, z];
  return group(
    {},
    pad(["hips", "chest"], "back", { size: [0.34, 0.72], shift: -0.27, moving: true }),
    group(
      { at: "hips" },
      block([0, 0.33, -0.2], [0.2, 0.7, 0.06]),
      shoulderYoke(-0.22),
      block([0, 0.3, -0.29], [0.1, 0.1, 0.16]),
      crossbar([0, 0.3, -0.36], 0.66, 0.024, { ...STEEL, name: "horn" }),
      pair(plate([0.55, 0.3, -0.36], 0.2)),
    ),
    lever(hub, at("hips", { local: [x, 0.3, -0.36] })),
    group(
      BACKDROP,
      post([x - 0.06, y, z], [0.1, 0.4]),
      floorRail([x - 0.06, 0, z], [x - 0.06, 0, 0], [-0.3, 0, 0]),
    ),
  );
}

/** In front, so that the athlete lies back on the way down. */
const PENDULUM_PIVOT: Triple = [0, 1, 0.8];
const PENDULUM_PLATE = { slope: 14, footY: 0.14 };
/** Behind, so that the athlete leans forward. */
const LEVER_PIVOT: Triple = [0, 1.2, -1.35];
const DECK = 0.05;

const BELT_DECK = 0.3;
const UNDER_HIPS = at("hips", { tilt: 0, offset: [0, -0.62, 0], z: 0.17 });
/** Where the lever lies on its stop, just below the bottom of a rep. */
const TIP_AT_REST: Triple = [0, 0.13, 0.17];
const LEVER_TIP = at(UNDER_HIPS, { whileHanging: TIP_AT_REST });
const BELT_PIVOT: Triple = [0, 0.4, 1.25];
const onBelt = (x: number, z: number) => at("hips", { local: [x, 0.1, z] });
const RAIL = at("hand", { when: 0, tilt: 0 });

/** A belt, chained to a lever that swings between two decks. */
const BELT_SQUAT = machine(
  pair(
    tube(
      [
        onBelt(0, -0.125),
        onBelt(0.11, -0.11),
        onBelt(0.168, -0.02),
        onBelt(0.15, 0.07),
        onBelt(0.07, 0.135),
        onBelt(0, 0.15),
      ],
      0.016,
      { finish: "rubber", role: "pad" },
    ),
    block([0.3, BELT_DECK / 2, 0.05], [0.36, BELT_DECK, 0.6], RUBBER),
    group({ at: RAIL, mayFade: true }, post([0.24, 0, 0], [0.08, 0.3])),
  ),
  crossbar(RAIL, 0.48, 0.014, GRIPPED),
  tube(
    [onBelt(0, 0.15), at(UNDER_HIPS, { whileHanging: at(onBelt(0, 0.15), { offset: [0, -0.4, 0.02] }) })],
    0.007,
    WIRE,
  ),
  lever(BELT_PIVOT, LEVER_TIP),
  group(
    { at: at(BELT_PIVOT, { aim: LEVER_TIP, local: [0, 0.5, 0] }) },
    crossbar([0, 0, 0], 0.3, 0.024, STEEL),
    pair(plate([0.16, 0, 0], 0.2)),
  ),
  post(BELT_PIVOT),
  floorRail(BELT_PIVOT, [0, 0, 0.3], [0.2, 0, 0.3]),
);

/** Up onto the decks with the belt on, and down to hook its chain to the lever. Beats: `stepUp`, `hook`, `stand`. */
const ontoDecks: Kind = (lift) => {
  const unhooked = (stance: Stance): Stance => ({ ...stance, holding: true, hangs: true });
  const bottom: Stance = { lift: 1, holding: true };
  const hipsAtRest = touch("hip", TIP_AT_REST[1] + 0.53, "knee");
  const sunk = like(bottom, { settle: [hipsAtRest] });
  const arms = {
    arms: { by: "reach", from: "world", hold: "free" },
    handOut: 0.05,
    handUp: -0.9,
    handForward: 0.3,
    palm: 20,
    flare: 40,
  } as const;
  const hooking = like(sunk, { ...arms, kneeOut: 8 });
  const onDecks = standing({}, { ...lift.feet, footY: BELT_DECK });
  const reaching = unhooked(like(onDecks, { ...arms, handForward: 0.42, knee: 30, pitch: 16 }));
  const oneUp = standing(
    {},
    { ...STRIDING, ...lift.feet, footYL: BELT_DECK, footZR: -0.5, heelR: 24, hipZ: -0.28, pitch: 16 },
  );
  return {
    from: unhooked(standing({ at: [0, -0.5] }, lift.feet)),
    beats: {
      stepUp: [oneUp, onDecks].map(unhooked),
      hook: [reaching, unhooked(hooking), hooking],
      stand: [sunk, lift.ready],
    },
    finish: {
      say: "Squat until the lever rests, then unhook the chain and stand.",
      moves: [sunk, hooking, unhooked(hooking), reaching, unhooked(onDecks)],
    },
    stuck: {
      from: { lift: 0.7, holding: true },
      beats: {
        "If you cannot stand up, keep hold of the rail and sink until the lever rests on its stop.": [sunk],
      },
    },
    scenery: [
      block([0, (TIP_AT_REST[1] - 0.022) / 2, TIP_AT_REST[2]], [0.1, TIP_AT_REST[1] - 0.022, 0.1], {
        finish: "band",
      }),
    ],
    view: [24, 12],
  };
};

export const LEVER_SQUATS: Films = {
  "pendulum-squat": {
    ...ON_A_LEVER,
    start: { by: underYoke("side"), lines: ["stepOn", "under", "release"] },
    setup: {
      ...ruled(BRACED, orbit("hips", PENDULUM_PIVOT, "hipZ")),
      ...UNDER_YOKE,
      ...PENDULUM_PLATE,
      stance: 0.17,
      toeOut: 14,
      neck: 8,
    },
    keys: [
      { knee: 12, hipZ: -0.36, pitch: -10 },
      { knee: 126, hipZ: -0.27, pitch: -34 },
    ],
    captions: {
      grip: "Fists on the handles, elbows down and close.",
      angle: "The pad swings down and back, so the knees can bend fully.",
    },
    mistakes: { ...ON_A_LEVER.mistakes, kneesCave: { ...KNEES_KNOCK, end: { kneeOut: -24, knee: -8 } } },
    props: [
      machine(
        swingingYoke(PENDULUM_PIVOT),
        group(
          { at: at([0, PENDULUM_PLATE.footY, 0], { tilt: -PENDULUM_PLATE.slope }) },
          block([0, -0.015, 0.06], [0.7, 0.03, 0.5], RUBBER),
          pair(post([0.26, -0.04, 0.24], [0.16, 0.08]), post([0.26, -0.04, -0.1], [0.16, 0.08])),
        ),
      ),
    ],
  },
  "machine-squat": {
    ...ON_A_LEVER,
    start: { by: underYoke("front"), lines: ["stepOn", "under", "release"] },
    setup: {
      ...SQUAT_STANCE,
      ...ruled(BRACED, orbit("hips", LEVER_PIVOT, "hipZ")),
      ...UNDER_YOKE,
      footY: DECK,
    },
    keys: [
      { knee: 8, hipZ: -0.12, pitch: -2 },
      { knee: 108, hipZ: -0.3, pitch: 19, neck: -8 },
    ],
    props: [machine(swingingYoke(LEVER_PIVOT), block([0, DECK / 2, 0.06], [0.8, DECK, 0.56], RUBBER))],
    captions: {
      grip: "Hold the handles to keep the pads snug, not to push.",
      angle: "The hips go back and down, until the thighs are about level.",
    },
  },
  "belt-squat": {
    ...ON_A_LEVER,
    start: { by: ontoDecks, lines: ["stepUp", "hook", "stand"] },
    setup: {
      ...SQUAT_STANCE,
      arms: { by: "reach", from: "pinned", hold: "bar" },
      palm: 90,
      handOut: 0.24,
      handUp: -0.62,
      handForward: 0.62,
      flare: 25,
      stance: 0.25,
      footY: BELT_DECK,
    },
    keys: [
      { knee: 6, pitch: 3 },
      { knee: 112, pitch: 22, neck: -10, kneeOut: 5 },
    ],
    props: [BELT_SQUAT],
    captions: {
      grip: "Rest your hands on the rail; do not pull on it.",
      angle: "The belt pulls the hips straight down, and the trunk stays tall.",
    },
  },
};
