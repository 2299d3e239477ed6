import {
  AGAINST_WALL,
  at,
  band,
  BENCH_HEIGHT,
  downToFloor,
  dumbbellAt,
  fixed,
  flatBench,
  HIPS_PIKE,
  leanOnHands,
  onHands,
  ontoHandles,
  pair,
  SIDE,
  wall,
  type Films,
  type Mistake,
} from "../kit";
import { BENCH_UNDER_TOES, downTo, elbowsFlare, HALF_REPS, HANDS, hipsSag, PUSH_UP } from "./pushing";
import { feetOntoBench, withBandRound } from "./starts";

const HANDS_TOO_HIGH = { handForward: 0.16, handOut: 0.06, handTurn: -25 };
/** From the front, where the hands' spacing is plain. */
const HAND_VIEWS = [[15, 20], SIDE] as const;

const HEAD_POKES: Mistake = {
  always: { chin: 38, neck: 26 },
  end: { elbow: -30 },
  view: SIDE,
  guide: "neck",
  measure: { name: "neckCrane", above: 20 },
};

/** From under each palm, over the shoulder and across the shoulder blades. */
const BAND_OVER_BACK = pair(
  band(
    at(at("hand", { y: 0.008 }), { whileHanging: "hand" }),
    at(at("hand", { y: 0.008 }), { whileHanging: "hand", offset: [0.055, 0, -0.03] }),
    at("shoulder", { local: [0.07, -0.05, 0.01] }),
    at("shoulder", { local: [0.05, -0.04, -0.055] }),
    at("chest", { local: [0.09, 0.01, -0.13] }),
    at("chest", { local: [0, 0.01, -0.13] }),
  ),
);

export const PUSH_UPS: Films = {
  "push-up": {
    ...PUSH_UP,
    setup: { ...onHands(), ...HANDS },
    keys: downTo(116),
    start: { by: downToFloor(), lines: ["kneel", "ready"] },
    captions: { angle: "Head, hips and heels stay in one line, and the chest reaches the floor first." },
    mistakes: {
      hipsSag: hipsSag(26),
      elbowsFlare: elbowsFlare(HANDS_TOO_HIGH, 40),
      halfRange: HALF_REPS,
      headPokes: HEAD_POKES,
    },
  },
  "incline-push-up": {
    ...PUSH_UP,
    setup: {
      ...onHands({ hands: BENCH_HEIGHT }),
      ...HANDS,
      handForward: 0.22,
      pitch: 52,
      ankle: 10,
      toeBend: 46,
    },
    keys: downTo(112),
    props: [flatBench({ under: at("hand", { offset: [0, 0, 0.07] }), across: true })],
    views: [[38, 12], SIDE],
    captions: { angle: "The body tips as one plank, and the chest meets the edge of the bench." },
    start: { by: leanOnHands(), lines: ["stand", "feet"] },
    mistakes: {
      hipsSag: hipsSag(10),
      elbowsFlare: elbowsFlare({ ...HANDS_TOO_HIGH, handForward: 0.1 }, 40),
    },
  },
  "knee-push-up": {
    ...PUSH_UP,
    setup: {
      ...onHands(),
      ...HANDS,
      support: { ...onHands().support, on: "knee", height: 0.003 },
      pitch: 60,
      knee: 70,
      ankle: -35,
      toeBend: 0,
      handForward: 0,
      hip: 3,
    },
    keys: downTo(111),
    start: { by: downToFloor(), lines: ["kneel", "ready"] },
    captions: { angle: "The body stays straight from head to knees, so the hips go down with the chest." },
    mistakes: {
      hipsPike: {
        ...HIPS_PIKE,
        always: { hip: 30, handForward: -0.06 },
        end: { hip: 32, elbow: -14, neck: -20 },
        measure: { name: "hipFlexion", above: 25 },
        guide: "spine",
      },
      headPokes: HEAD_POKES,
    },
    guide: "spine",
  },
  "decline-push-up": {
    ...PUSH_UP,
    setup: {
      ...onHands({ feet: BENCH_HEIGHT }),
      ...HANDS,
      pitch: 90,
      ankle: 18,
      toeBend: 70,
      neck: -14,
      handForward: -0.14,
    },
    keys: downTo(108),
    props: [BENCH_UNDER_TOES],
    captions: { angle: "The hips stay in line with the shoulders and the raised feet." },
    start: { by: feetOntoBench(), lines: ["hands", "ready"] },
    mistakes: { hipsSag: hipsSag(10), halfRange: HALF_REPS },
  },
  "deficit-push-up": {
    ...PUSH_UP,
    setup: {
      ...onHands({ hands: 0.056 }),
      ...HANDS,
      arms: { by: "reach", from: "pinned", hold: "rails" },
      palm: 90,
      handOut: 0.3,
      handForward: 0,
      flare: 32,
    },
    keys: downTo(133),
    props: [pair(dumbbellAt(fixed("hand", { spin: [0, 90, 0] })))],
    start: { by: ontoHandles(), lines: ["kneel", "hands", "ready"] },
    captions: {
      grip: "Palms facing in, wrists straight above the handles.",
      angle: "The chest sinks below the hands, and the body stays in one line.",
    },
    mistakes: { hipsSag: hipsSag(38), halfRange: HALF_REPS },
  },
  "wide-push-up": {
    ...PUSH_UP,
    setup: { ...onHands(), ...HANDS, handOut: 0.44, handTurn: 28, flare: 62 },
    keys: downTo(102),
    views: HAND_VIEWS,
    start: { by: downToFloor(), lines: ["kneel", "ready"] },
    captions: { angle: "The hands stay level with the chest, under one straight line." },
    mistakes: { hipsSag: hipsSag(30), headPokes: HEAD_POKES },
  },
  "diamond-push-up": {
    ...PUSH_UP,
    setup: { ...onHands(), handOut: 0.08, handForward: -0.1, handTurn: -26, flare: 28 },
    keys: downTo(112),
    views: [
      [125, 20],
      [15, 20],
    ],
    captions: { angle: "The elbows fold back along the ribs as the chest meets the hands." },
    start: {
      by: downToFloor(),
      lines: ["kneel", "ready"],
      views: [
        [20, 22],
        [50, 16],
      ],
    },
    mistakes: {
      elbowsFlare: {
        ...elbowsFlare({ handForward: 0.14, handTurn: -20 }, 52),
        measure: { name: "elbowFlare", above: 30 },
      },
      hipsSag: hipsSag(),
    },
  },
  "band-push-up": {
    ...PUSH_UP,
    setup: { ...onHands(), ...HANDS },
    keys: downTo(116),
    props: [BAND_OVER_BACK],
    views: [
      [32, 14],
      [60, 30],
    ],
    start: { by: withBandRound(), lines: ["kneel", "hands", "ready"] },
    captions: { angle: "The band stays on the shoulder blades and pulls hardest at the top." },
    mistakes: { hipsSag: hipsSag(26), headPokes: HEAD_POKES },
  },
  "wall-push-up": {
    ...PUSH_UP,
    setup: {
      ...AGAINST_WALL,
      handOut: 0.28,
      handUp: -0.1,
      handForward: 0.99,
      flare: 40,
    },
    keys: downTo(104),
    props: [wall(0.715)],
    views: [
      [48, 8],
      [135, 10],
    ],
    captions: { angle: "The body leans from the ankles in one line, heels on the floor." },
    start: { by: leanOnHands(), lines: ["stand", "hands"] },
    mistakes: {
      hipsSag: hipsSag(10),
      elbowsFlare: elbowsFlare({ handUp: 0.16, handOut: 0.06 }, 44, [180, 10]),
    },
  },
};
