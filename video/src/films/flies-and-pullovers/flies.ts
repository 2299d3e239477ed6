import {
  ARMS_HANGING,
  atStart,
  BACK_LIFTS,
  cableStation,
  declineBench,
  dumbbells,
  flatBench,
  FRONT,
  inclineBench,
  keep,
  LIFT_FIRST,
  LOWER_FIRST,
  ON_DECLINE,
  ON_FLAT,
  ON_FLOOR,
  ON_INCLINE,
  reclined,
  ruled,
  SHOULDERS_SHRUG,
  STANDING,
  STRIDING,
  throughout,
  TORSO_SWINGS,
  touch,
  type Films,
  type Mistake,
} from "../kit";
import { pecDeck } from "./pecDeck";

/** Palms face each other, and `spread` opens the arms. */
const HUGGING = { raise: 85, rotate: -90, palm: -90, elbow: 22 };
export const SPLIT_STANCE = { ...STRIDING, footZL: 0.25, footZR: -0.25, knee: 18, hipZ: 0.02 };
export const TRACED = { guide: "path", focus: "handL" } as const;

/** Seen over the hands, which would hide the shoulders from straight ahead. */
export const SHRUGS: Mistake = { ...SHOULDERS_SHRUG, end: { shrug: 32, raise: -8 }, view: [0, 18] };

export const elbowsBend = (view: Mistake["view"]): Mistake => ({
  end: { elbow: 68 },
  view,
  guide: "elbows",
  measure: { name: "elbowBend", above: 55 },
});

/** `lengthwise` looks along the bench, where the arc is plain. */
const lyingFly = (lengthwise: Mistake["view"]) =>
  ({
    ...LOWER_FIRST,
    ...TRACED,
    keys: [{ spread: 4 }, { spread: 86 }],
    views: [[55, 22], lengthwise],
    mistakes: {
      elbowsBend: elbowsBend(lengthwise),
      armsDropTooLow: {
        end: { spread: 34 },
        view: lengthwise,
        guide: "elbows",
        measure: { name: "armForward", below: -15 },
      },
    },
  }) as const;

export const FLIES: Films = {
  "dumbbell-fly": {
    ...lyingFly([0, 20]),
    setup: { ...ON_FLAT, ...HUGGING },
    props: [dumbbells(), flatBench()],
    mistakes: {
      ...lyingFly([0, 20]).mistakes,
      backArches: {
        ...BACK_LIFTS,
        end: { round: -34, hunch: -4 },
        measure: { name: "spineFlexion", below: -26 },
      },
    },
  },
  "incline-dumbbell-fly": {
    ...lyingFly([0, 8]),
    setup: { ...ON_INCLINE, ...HUGGING, raise: 112 },
    props: [dumbbells(), inclineBench(30)],
  },
  "decline-dumbbell-fly": {
    ...lyingFly([180, 18]),
    setup: { ...ON_DECLINE, ...HUGGING, raise: 70 },
    props: [dumbbells(), declineBench(15)],
    views: [
      [130, 24],
      [180, 18],
    ],
  },
  "dumbbell-floor-fly": {
    ...lyingFly([180, 22]),
    setup: { ...ON_FLOOR, ...HUGGING },
    keys: [{ spread: 4 }, { spread: 90, settle: [touch("arm", 0.004, "spread")] }],
    props: [dumbbells()],
    mistakes: {
      elbowsBend: elbowsBend([180, 22]),
      backArches: { ...throughout(BACK_LIFTS), start: { raise: -18 } },
    },
  },
  "lying-cable-fly": {
    ...lyingFly([0, 20]),
    setup: { ...ON_FLAT, ...HUGGING },
    props: [cableStation({ pulley: [1, 0.14, -0.45], attachment: "handle", side: "both" }), flatBench()],
    views: [
      [28, 24],
      [0, 20],
    ],
  },
  "standing-upward-dumbbell-fly": {
    ...LIFT_FIRST,
    ...TRACED,
    setup: { ...STANDING, knee: 8, palm: -90, elbow: 16 },
    keys: [
      { raise: 0, spread: 22, rotate: 0 },
      { raise: 72, spread: -1, rotate: -12, retract: -8 },
    ],
    props: [dumbbells()],
    views: [[50, 8], FRONT],
    mistakes: { torsoSwings: TORSO_SWINGS, shrugs: SHRUGS },
  },
  "cable-crossover": {
    ...LIFT_FIRST,
    ...TRACED,
    setup: { ...SPLIT_STANCE, pitch: 16, rotate: -80, palm: -80, elbow: 24 },
    keys: [
      { raise: 70, spread: 84, retract: 12 },
      { raise: 70, spread: 4, retract: -10 },
    ],
    props: [cableStation({ pulley: [0.95, 1.92, -0.4], attachment: "handle", side: "both" })],
    views: [[25, 8], FRONT],
    mistakes: {
      elbowsBend: atStart(elbowsBend([0, 14])),
      torsoSwings: {
        start: { pitch: -14 },
        end: { pitch: 22, round: 14, raise: 12 },
        view: [65, 4],
        guide: "spine",
        measure: { name: "torsoLean", above: 28 },
      },
      shrugs: SHRUGS,
    },
  },
  "low-to-high-cable-fly": {
    ...LIFT_FIRST,
    ...TRACED,
    setup: { ...SPLIT_STANCE, pitch: 5, palm: -90, elbow: 18 },
    keys: [
      { raise: -10, spread: 36, rotate: 0, retract: 10 },
      { raise: 84, spread: -2, rotate: -40, retract: -8 },
    ],
    props: [cableStation({ pulley: [0.75, 0.16, -0.55], attachment: "handle", side: "both" })],
    views: [[30, 8], FRONT],
    mistakes: {
      shrugs: SHRUGS,
      elbowsBend: {
        ...elbowsBend([55, 6]),
        end: { elbow: 85, raise: -55, spread: 16, rotate: 25 },
      },
    },
  },
  "pec-deck": {
    ...LIFT_FIRST,
    ...TRACED,
    setup: {
      ...ruled(reclined(86), keep("hand", "y", "raise")),
      ...ARMS_HANGING,
      ...HUGGING,
      raise: 78,
      spread: 0,
    },
    // `rotate` turns with `plane`, which keeps the handles upright.
    keys: [
      { plane: 96, rotate: 6 },
      { plane: 0, rotate: -90 },
    ],
    props: [pecDeck(86)],
    views: [
      [35, 12],
      [0, 16],
    ],
    mistakes: {
      backLeavesPad: {
        end: { spine: 14, hunch: 16, elbow: 42, plane: 20, rotate: 20 },
        view: [80, 4],
        guide: "spine",
        measure: { name: "spineFlexion", above: 15 },
      },
      shrugs: { ...throughout(SHOULDERS_SHRUG), always: { shrug: 20 }, start: { shrug: 12 } },
      halfRange: {
        range: [0.55, 1],
        view: [0, 16],
        guide: "elbows",
        measure: { name: "gripWidth", at: "start", below: 1200 },
      },
    },
  },
};
