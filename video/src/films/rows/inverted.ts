import {
  BENCH_HEIGHT,
  bend,
  fixed,
  flatBench,
  flush,
  halfPull,
  HIPS_SAG,
  HOLDING_ON,
  LIFT_FIRST,
  rackedBar,
  SHRUGS_TO_EARS,
  SIDE,
  throughout,
  underBar,
  type Films,
  type Mistake,
  type Setup,
} from "../kit";
import { doorway, table, towelRoundPost } from "./household";
import { leaningBack, underTheBar, underTheTable } from "./starts";

const GRIP = { handOut: 0.34, flare: 40 };
const HANG = { elbow: 8, retract: -8 };
const TOP = { elbow: 132, retract: 16 };

const INVERTED_ROW = {
  ...LIFT_FIRST,
  keys: [HANG, TOP],
  props: [rackedBar()],
  views: [[125, 3], SIDE],
  guide: "bodyLine",
  focus: "chest",
} as const;

const SAGS: Mistake = { ...throughout(HIPS_SAG), always: { hip: 30, round: 10 }, end: { elbow: -14 } };

const TABLE_HEIGHT = 0.76;

/** Straight from the heels, hanging back from the hands: `elbow` sets how upright the body is. */
const LEANING_BACK: Setup = {
  ...HOLDING_ON,
  support: { on: "heel", rules: [bend("elbow", "pitch"), flush("heel", "toe", 0, "ankle")] },
  legs: "angles",
  hipOut: 3,
  ankle: -20,
};
const LEANING_ROW = { ...INVERTED_ROW, views: [[125, 12], SIDE] } as const;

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
    start: { by: underTheBar(0.1), lines: ["sit", "grip", "hang"] },
    captions: {
      grip: "Overhand, thumbs around the bar.",
      angle: "Shoulders, hips and knees rise as one line.",
    },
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
    start: { by: underTheBar(0.25), lines: ["sit", "grip", "hang"] },
    captions: {
      grip: "Overhand and wide, thumbs around the bar.",
      angle: "The body rises as one line from the heels, chest to the bar.",
    },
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
    start: { by: underTheBar(-0.04), lines: ["sit", "grip", "hang"] },
    captions: {
      grip: "Overhand and wide, thumbs around the bar.",
      angle: "The hips stay in line with the shoulders and the heels.",
    },
    mistakes: { hipsSag: SAGS, halfRange: halfPull(SIDE, 0.5) },
  },
  "table-row": {
    ...INVERTED_ROW,
    setup: { ...underBar(TABLE_HEIGHT), ...GRIP, pitch: -86, handForward: 0.3 },
    keys: [HANG, { ...TOP, elbow: 112 }],
    props: [table(TABLE_HEIGHT)],
    start: { by: underTheTable(), lines: ["grip", "slide", "hang"] },
    captions: {
      grip: "Fingers over the top of the table, wide apart.",
      angle: "The body stays straight from the heels as the chest rises.",
    },
    mistakes: {
      hipsSag: { ...SAGS, always: {}, end: { hip: 28, round: 10, elbow: -4 }, middle: { hip: -8 } },
      halfRange: halfPull(SIDE, 0.4),
    },
  },
  "doorway-row": {
    ...LEANING_ROW,
    setup: { ...LEANING_BACK, pitch: -33, handOut: 0.39, handUp: 0.04, handForward: 1, flare: 40 },
    keys: [HANG, { ...TOP, elbow: 112 }],
    props: [doorway()],
    start: { by: leaningBack(), lines: ["grip", "lean"] },
    captions: {
      grip: "Fingers hooked round the frame, at chest height.",
      angle: "The body tips up as one line, from the heels to the head.",
    },
    mistakes: {
      hipsSag: { ...SAGS, view: [100, 4] },
      shrugs: { ...SHRUGS_TO_EARS, end: { ...SHRUGS_TO_EARS.end, elbow: -14 } },
    },
  },
  "towel-row": {
    ...LEANING_ROW,
    setup: { ...LEANING_BACK, pitch: -36, handOut: 0.2, handUp: 0.06, handForward: 1, flare: 22 },
    keys: [HANG, { ...TOP, elbow: 120 }],
    props: [towelRoundPost(1.3, 0.78)],
    start: { by: leaningBack([0.09, 1.02, 0.62]), lines: ["grip", "lean"] },
    captions: { angle: "The body stays straight while the hands come to the ribs." },
    mistakes: { hipsSag: SAGS, halfRange: halfPull(SIDE, 0.4) },
  },
};
