import {
  BENCH_HEIGHT,
  fixed,
  flatBench,
  halfPull,
  HIPS_SAG,
  LIFT_FIRST,
  rackedBar,
  SIDE,
  throughout,
  underBar,
  type Films,
  type Mistake,
} from "../kit";

const GRIP = { handOut: 0.34, flare: 40 };
const HANG = { elbow: 8, retract: -8 };
const TOP = { elbow: 132, retract: 16 };

const INVERTED_ROW = {
  ...LIFT_FIRST,
  keys: [HANG, TOP],
  props: [rackedBar()],
  views: [[55, 16], SIDE],
  guide: "bodyLine",
  focus: "chest",
} as const;

const SAGS: Mistake = { ...throughout(HIPS_SAG), always: { hip: 30, round: 10 }, end: { elbow: -14 } };

export const INVERTED_ROWS: Films = {
  "bent-knee-inverted-row": {
    ...INVERTED_ROW,
    setup: { ...underBar(1), ...GRIP, legs: "plumb", pitch: -96, handForward: 0.4, hipOut: 4 },
    // Equal hip and knee angles keep the shins upright and the feet flat.
    keys: [
      { ...HANG, hip: 96, knee: 96 },
      { elbow: 80, retract: 4, hip: 87, knee: 87 },
      { ...TOP, hip: 66, knee: 66 },
    ],
    guide: "spine",
    mistakes: {
      hipsSag: {
        always: { hip: 24, knee: 24 },
        end: { hip: 10, knee: 10, elbow: -14 },
        view: SIDE,
        guide: "spine",
        measure: { name: "hipFlexion", above: 25 },
      },
      halfRange: halfPull(SIDE, 0.45),
    },
  },
  "inverted-row": {
    ...INVERTED_ROW,
    setup: { ...underBar(0.95), ...GRIP, handForward: 0.66 },
    mistakes: {
      hipsSag: SAGS,
      headPokes: {
        end: { chin: 42, neck: 14, elbow: -35 },
        view: SIDE,
        guide: "neck",
        measure: { name: "neckCrane", above: 20 },
      },
    },
  },
  "feet-elevated-inverted-row": {
    ...INVERTED_ROW,
    setup: { ...underBar(1, BENCH_HEIGHT), ...GRIP, pitch: -92, handForward: 0.4, ankle: -10 },
    props: [rackedBar(), flatBench({ under: fixed("heel", { offset: [0, 0, 0.03] }), across: true })],
    mistakes: { hipsSag: SAGS, halfRange: halfPull(SIDE, 0.5) },
  },
};
