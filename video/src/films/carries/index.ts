import {
  ARMS_HANGING,
  CHIN_TO_CHEST,
  cycleOf,
  dumbbell,
  dumbbells,
  FRONT,
  kettlebell,
  offTheFloor,
  SIDE,
  SQUARE,
  STRIDING,
  trapBar,
  walking,
  WEIGHTS_IN_HANDS,
  type Films,
  type Mistake,
  type Setup,
} from "../kit";

const WALK = {
  ...cycleOf(1.4),
  ...walking(
    0.5,
    [
      { hipZ: 0.03, footZL: 0, footZR: 0, footYL: 0.05, heelL: 12, knee: 8 },
      { hipZ: 0.2, footZL: 0.5, footZR: 0, toesL: 14, heelR: 4, knee: 8 },
      { hipZ: 0.37, footZL: 0.5, footZR: 0, heelR: 30, knee: 12 },
    ],
    1,
  ),
  views: [[35, 8], SIDE],
  guide: "spine",
} as const;
const SLOW_WALK = { ...WALK, ...cycleOf(1.8) };

const UPRIGHT: Setup = { ...STRIDING, stance: 0.09, toeOut: 5 };
const AT_THE_SIDES: Setup = { ...UPRIGHT, ...ARMS_HANGING, retract: 6, spread: 12 };
const LEFT_ARM_OVERHEAD: Setup = {
  ...UPRIGHT,
  ...ARMS_HANGING,
  armL: WEIGHTS_IN_HANDS.arms,
  handOutL: 0.21,
  handUpL: 1,
  handForwardL: 0.02,
  shrugL: 22,
  flareL: 45,
  palmL: 70,
  spreadR: 15,
};

/** The left bell waits at the shoulder until it is pressed. */
const PRESSED_FIRST = {
  press: { handOutL: 0.13, handUpL: 0.04, handForwardL: 0.33, shrugL: 0, flareL: 4, palmL: -10 },
  feet: SQUARE,
};

/** The hips stay under the body, which tells it from a lean. */
const SLUMPS: Mistake = {
  always: { hunch: 36, retract: -28, chin: 14, neck: 6, pitch: -9, round: 6 },
  view: SIDE,
  guide: "spine",
  measure: { name: "retraction", below: -8 },
};
const LEANS_FORWARD: Mistake = {
  always: { pitch: 28, hipZ: -0.07, neck: -20 },
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", above: 12 },
};
const LEANS_BACK: Mistake = {
  always: { pitch: -15, round: -22, hipZ: 0.04, neck: 16 },
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", below: -10 },
};
const leansTo = (side: 1 | -1): Mistake => ({
  always: { sideBend: 24 * side, roll: 4 * side },
  view: FRONT,
  guide: "spine",
  measure: { name: "sideBend", above: 12 },
});

export const CARRIES: Films = {
  "farmers-carry": {
    ...WALK,
    start: {
      by: offTheFloor(),
      until: { feet: SQUARE },
      lines: ["stand", "grip"],
      finish: "Stop walking, then lower the weight to the floor with a flat back.",
    },
    setup: AT_THE_SIDES,
    props: [dumbbells()],
    captions: {
      grip: "Crush the middle of each handle, wrists straight.",
      angle: "Ears, shoulders and hips stay stacked on every step.",
    },
    mistakes: { shouldersSlump: SLUMPS, leansForward: LEANS_FORWARD, headDrops: CHIN_TO_CHEST },
  },
  "trap-bar-carry": {
    ...WALK,
    ...cycleOf(1.2),
    start: {
      by: offTheFloor(),
      until: { feet: SQUARE },
      lines: ["stand", "lift"],
      finish: "Stop walking, then lower the weight to the floor with a flat back.",
    },
    setup: {
      ...UPRIGHT,
      arms: { by: "reach", from: "world", hold: "rails" },
      handOut: 0.31,
      handUp: -1,
      handForward: 0.04,
      retract: 6,
    },
    props: [trapBar()],
    views: [[30, 16], SIDE],
    captions: {
      grip: "Hands dead centre keep the frame level.",
      angle: "The trunk stays upright, and short steps keep the bar from swinging.",
    },
    mistakes: { shouldersSlump: SLUMPS, leansForward: LEANS_FORWARD },
  },
  "suitcase-carry": {
    ...WALK,
    start: {
      by: offTheFloor(),
      until: { feet: SQUARE },
      lines: ["stand", "feet"],
      finish: "Stop walking, then lower the weight to the floor with a flat back.",
    },
    setup: { ...AT_THE_SIDES, armR: { by: "angles", from: "world", hold: "open" }, spreadR: 15, elbowR: 14 },
    props: [dumbbell("L")],
    views: [[40, 8], FRONT],
    captions: {
      grip: "Hold it in the middle, just clear of your thigh.",
      angle: "The spine stays upright, as if both hands were loaded.",
    },
    mistakes: {
      leansSideways: { ...leansTo(1), always: { ...leansTo(1).always, spreadL: -6, spreadR: 16 } },
      shouldersSlump: SLUMPS,
      leansAway: { ...leansTo(-1), always: { ...leansTo(-1).always, spreadL: 8 } },
    },
  },
  "goblet-carry": {
    ...WALK,
    start: {
      by: offTheFloor(),
      until: { feet: SQUARE },
      lines: ["stand", "lift"],
      finish: "Stop walking, then lower the weight to the floor with a flat back.",
    },
    setup: {
      ...UPRIGHT,
      arms: { by: "reach", from: "chest", hold: "free" },
      handOut: 0.09,
      handUp: -0.04,
      handForward: 0.37,
      flare: 16,
    },
    props: [kettlebell("both", "byHorns")],
    captions: {
      grip: "Fists round the horns, forearms nearly upright.",
      angle: "The ribs stay over the hips, with no lean back from the weight.",
    },
    mistakes: {
      leansBack: { ...LEANS_BACK, always: { ...LEANS_BACK.always, handForward: 0.08, handUp: -0.12 } },
      weightSinks: {
        always: { handUp: -0.54, handForward: 0.12, flare: 12 },
        view: [65, 6],
        guide: "elbows",
        measure: { name: "offset", of: "hand", from: "shoulder", axis: "y", below: -220 },
      },
    },
  },
  "kettlebell-front-rack-carry": {
    ...WALK,
    start: {
      by: offTheFloor(),
      until: { feet: SQUARE },
      lines: ["stand", "lift"],
      finish: "Stop walking, then lower the weight to the floor with a flat back.",
    },
    setup: {
      ...UPRIGHT,
      arms: { by: "reach", from: "chest", hold: "free" },
      handOut: 0.09,
      handUp: 0.04,
      handForward: 0.3,
      flare: -4,
      palm: -22,
    },
    props: [kettlebell("each", "racked")],
    captions: {
      grip: "Hands deep in the handles, knuckles to the ceiling.",
      angle: "The trunk stays upright behind the bells, ribs down.",
    },
    mistakes: {
      leansBack: LEANS_BACK,
      elbowsFlare: {
        always: { flare: 64, handOut: 0.1 },
        view: FRONT,
        guide: "elbows",
        measure: { name: "elbowFlare", above: 35 },
      },
    },
  },
  "waiters-carry": {
    ...SLOW_WALK,
    start: {
      by: offTheFloor(),
      until: PRESSED_FIRST,
      lines: ["stand", "lift", "press"],
      finish: "Stop walking, then lower the weight to the floor with a flat back.",
    },
    setup: { ...LEFT_ARM_OVERHEAD, armR: { by: "angles", from: "world", hold: "open" }, elbowR: 14 },
    props: [kettlebell("L", "racked")],
    captions: {
      grip: "Knuckles up, with the bell behind a straight wrist.",
      angle: "Wrist, shoulder and hip stay in one upright line.",
    },
    mistakes: {
      elbowsBend: {
        always: { handUpL: -0.26, handOutL: 0.1, handForwardL: 0.1, shrugL: -10 },
        view: [15, 6],
        guide: "elbows",
        measure: { name: "elbowBend", side: "L", above: 45 },
      },
      leansSideways: leansTo(-1),
    },
  },
  "cross-body-carry": {
    ...SLOW_WALK,
    start: {
      by: offTheFloor(),
      until: PRESSED_FIRST,
      lines: ["stand", "lift", "press"],
      amend: { 3: { shrugR: -13 } },
      finish: "Stop walking, then lower the weight to the floor with a flat back.",
    },
    setup: LEFT_ARM_OVERHEAD,
    props: [kettlebell("L", "racked"), kettlebell("R")],
    views: [[-25, 8], SIDE],
    captions: {
      grip: "Top wrist straight, with the bell behind the forearm.",
      angle: "The top arm stays by the ear, and the trunk stays tall between the bells.",
    },
    mistakes: {
      leansSideways: leansTo(-1),
      topArmDriftsForward: {
        always: { handForwardL: 0.7, shrugL: -6 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "offset", of: "handL", from: "shoulderL", axis: "z", above: 200 },
      },
    },
  },
};
