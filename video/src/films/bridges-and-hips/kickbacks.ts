import {
  ALL_FOURS,
  ankleBand,
  AT_THE_TOWER,
  BACK_ARCHES,
  BENCH_HEIGHT,
  block,
  downToFloor,
  faceDownOn,
  flatBench,
  flush,
  GRIPPING_BENCH,
  LIFT_FIRST,
  machine,
  pastTheRoller,
  rollerLever,
  SIDE,
  stackFor,
  standingPad,
  stopsShort,
  strapAnkle,
  towerAhead,
  uprightHandles,
  type Film,
  type Films,
  type Mistake,
  type PoseChange,
} from "../kit";

const ON_ALL_FOURS = {
  ...LIFT_FIRST,
  setup: { ...ALL_FOURS, flare: 20 },
  props: [],
  focus: "kneeL",
} as const;

const leftHipOpens = (leg: PoseChange): Mistake => ({
  end: { hipTwist: 30, twist: -24, hipY: 0.035, elbow: 26, ...leg },
  view: [165, 16],
  guide: "hips",
  measure: { name: "hipTilt", above: 14 },
});

const STANDING_KICKBACK: Film = {
  ...LIFT_FIRST,
  setup: { ...AT_THE_TOWER, kneeR: 16, hipZ: -0.06, pitch: 32 },
  keys: [
    { hipL: 22, kneeL: 50, ankleL: 12 },
    { hipL: -12, kneeL: 36, ankleL: 14 },
    { hipL: -42, kneeL: 8, ankleL: -5 },
  ],
  props: towerAhead(0.6),
  views: [[120, 10], SIDE],
  guide: "path",
  focus: "ankleL",
  mistakes: {
    backArches: { ...BACK_ARCHES, end: { round: -38, hipL: -22, neck: -14 } },
    hipRollsOpen: {
      end: { hipTwist: 38, twist: -22, hipOutL: 24, hipTurnL: 45 },
      view: [160, 14],
      guide: "hips",
      measure: { name: "hipTurn", above: 14 },
    },
  },
};

/** It lets the working foot swing clear. */
const DECK = 0.1;

export const KICKBACKS: Films = {
  "donkey-kick": {
    ...ON_ALL_FOURS,
    start: { by: downToFloor(), lines: ["kneel", "hands"] },
    keys: [{}, { hipL: -42, kneeL: 92, ankleL: -20 }, { hipL: -86, kneeL: 90, ankleL: 0 }],
    views: [[125, 14], SIDE],
    guide: "spine",
    captions: { angle: "The back stays flat, and the thigh stops in line with it." },
    mistakes: {
      backArches: { ...BACK_ARCHES, end: { round: -36, hipL: -26, neck: -20 } },
      hipRollsOpen: leftHipOpens({ hipOutL: 22, hipTurnL: 38 }),
    },
  },
  "fire-hydrant": {
    ...ON_ALL_FOURS,
    start: { by: downToFloor(), lines: ["kneel", "hands"] },
    keys: [{}, { hipOutL: 66, ankleL: -30 }],
    views: [
      [160, 16],
      [35, 16],
    ],
    guide: "path",
    captions: { angle: "The knee opens to the side while both hips face the floor." },
    mistakes: {
      hipRollsOpen: leftHipOpens({ hipOutL: 28 }),
      elbowsBend: {
        end: { elbow: 75, flare: 25, twist: 10 },
        view: [45, 12],
        guide: "elbows",
        measure: { name: "elbowBend", above: 45 },
      },
    },
  },
  "bench-reverse-hyperextension": {
    ...LIFT_FIRST,
    start: { by: faceDownOn(0.035, BENCH_HEIGHT), lines: ["lie", "ready"] },
    setup: {
      support: { on: "waist", height: BENCH_HEIGHT - 0.006, rules: [flush("waist", "chest", 0, "pitch")] },
      ...GRIPPING_BENCH,
      legs: "plumb",
      pitch: 90,
      hipOut: 0,
      ankle: -25,
    },
    keys: [
      { hip: -30, knee: 70 },
      { hip: -60, knee: 40 },
      { hip: -89, knee: 4 },
    ],
    props: [flatBench({ under: [0, 0, 0.61] })],
    views: [[125, 16], SIDE],
    guide: "bodyLine",
    focus: "ankle",
    captions: { angle: "The legs rise to the line of the trunk, and no higher." },
    mistakes: {
      legsSwingTooHigh: { ...BACK_ARCHES, end: { round: -28, hip: -30 } },
      stopsShort: stopsShort({ name: "hipFlexion", above: 20 }, "bodyLine", 0.35),
    },
  },
  "cable-glute-kickback": {
    ...STANDING_KICKBACK,
    start: { by: strapAnkle(), lines: ["strap", "ready"] },
    captions: { angle: "The heel sweeps back from the hip, under a still, flat back." },
    mistakes: {
      ...STANDING_KICKBACK.mistakes,
      torsoSwings: {
        start: { pitch: -10 },
        end: { pitch: 26, hipL: -24, hipZ: -0.1 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", above: 45 },
      },
    },
  },
  "band-glute-kickback": {
    ...STANDING_KICKBACK,
    start: { by: strapAnkle(), lines: ["strap", "ready"] },
    setup: {
      ...STANDING_KICKBACK.setup,
      arms: { by: "reach", from: "pinned", hold: "open" },
      handOut: 0.063,
    },
    props: [ankleBand([0, 0.14, 0.56], "L")],
    captions: { angle: "The leg straightens behind you while the lower back stays still." },
  },
  "machine-glute-kickback": {
    ...LIFT_FIRST,
    start: { by: pastTheRoller(), lines: ["stepUp", "roller", "grip"] },
    setup: {
      ...AT_THE_TOWER,
      kneeR: 12,
      footYR: DECK,
      hipZ: -0.04,
      pitch: 52,
      neck: -12,
      kneeL: 48,
      ankleL: 8,
      hipOutL: 6,
      handOut: 0.26,
      handUp: -0.35,
      handForward: 0.55,
    },
    keys: [{ hipL: 30 }, { hipL: -52 }],
    props: [
      machine(
        standingPad("chest", "front", { size: [0.22, 0.24], shift: -0.06 }),
        rollerLever("hipL", "shinL", "back", 0.42, 0.09),
        uprightHandles(),
        block([-0.18, DECK / 2, 0.05], [0.36, DECK, 0.4]),
        stackFor("ankleL", [0.0, 1.1]),
      ),
    ],
    views: [[125, 10], SIDE],
    guide: "path",
    focus: "ankleL",
    captions: { angle: "The thigh swings back to the line of the trunk, and stops there." },
    mistakes: {
      backArches: { ...BACK_ARCHES, end: { round: -34, hipL: -20, neck: -14, pitch: -6 } },
      stopsShort: stopsShort({ name: "hipFlexion", side: "L", above: 30 }, "knees"),
    },
  },
};
