import {
  alternating,
  BAR_SWUNG,
  barbell,
  cycleOf,
  dumbbells,
  ezBar,
  FRONT,
  inPlace,
  kettlebellByHorns,
  offAStand,
  SHOULDERS_SHRUG,
  SIDE,
  STANDING,
  type Films,
} from "../kit";
import { CURL, ELBOWS_DRIFT, HALF_RANGE, HEAVES, WRISTS_CURL } from "./curling";

const DUMBBELL_CURL = {
  ...CURL,
  keys: [
    { elbow: 10, raise: 6 },
    { elbow: 135, raise: 10 },
  ],
  props: [dumbbells()],
  mistakes: { torsoSwings: HEAVES, elbowsDriftForward: ELBOWS_DRIFT, halfRange: HALF_RANGE },
};

const BAR_CURL = {
  ...CURL,
  keys: [
    { elbow: 12, raise: 2 },
    { elbow: 132, raise: 10 },
  ],
  props: [barbell({ plates: "small" })],
};

export const STANDING_CURLS: Films = {
  "dumbbell-curl": {
    ...DUMBBELL_CURL,
    setup: { ...STANDING, palm: -85, spread: 13 },
    start: { by: offAStand(), lines: ["take", "raise"] },
    captions: {
      grip: "Palms forward, wrists straight.",
      angle: "The elbows stay under the shoulders from bottom to top.",
    },
  },
  "hammer-curl": {
    ...DUMBBELL_CURL,
    setup: { ...STANDING, spread: 10 },
    keys: [
      { elbow: 8, raise: 0 },
      { elbow: 128, raise: 10 },
    ],
    start: { by: offAStand(), lines: ["take", "stepBack"] },
    captions: {
      grip: "Thumbs forward, as if holding a hammer.",
      angle: "The thumbs lead all the way up, and the elbows stay by the ribs.",
    },
  },
  "cross-body-hammer-curl": {
    ...cycleOf(6),
    ...alternating(
      {},
      { elbowL: 68, raiseL: 18, rotateL: -42, spreadL: 6 },
      { elbowL: 110, raiseL: 36, rotateL: -60, spreadL: -4 },
    ),
    setup: { ...STANDING, spread: 10, raise: 5, elbow: 10 },
    props: [dumbbells()],
    views: [[-20, 8], FRONT],
    guide: "elbows",
    focus: "handL",
    start: { by: offAStand(), lines: ["take", "stepBack"] },
    captions: {
      grip: "Palms in, and they stay so all the way up.",
      angle: "Each dumbbell crosses to the opposite shoulder; the chest stays square.",
    },
    mistakes: {
      torsoTwists: {
        end: { twist: -38, hipTwist: -12 },
        view: [0, 14],
        guide: "shoulders",
        measure: { name: "shoulderTurn", above: 20 },
      },
      shrugs: { ...SHOULDERS_SHRUG, end: { shrug: 32, spreadL: 12 } },
    },
  },
  "barbell-curl": {
    ...BAR_CURL,
    setup: { ...STANDING, ...BAR_SWUNG, palm: -90, handOut: 0.24 },
    start: { by: offAStand(), lines: ["take", "stepBack"] },
    captions: {
      grip: "Palms up at shoulder width, thumbs around the bar.",
      angle: "The elbows stay by the ribs, so the bar travels in an arc.",
    },
    mistakes: DUMBBELL_CURL.mistakes,
  },
  "ez-bar-curl": {
    ...BAR_CURL,
    setup: {
      ...STANDING,
      arms: { by: "swing", from: "chest", hold: "bar", stop: "front", clearance: 0.04 },
      palm: -65,
      handOut: 0.21,
    },
    props: [ezBar("underhand")],
    views: [
      [20, 12],
      [65, 6],
    ],
    start: {
      by: offAStand(),
      amend: { 3: { handForward: 0.32 }, 4: { handForward: 0.32 } },
      lines: ["take", "stepBack"],
    },
    captions: {
      grip: "On the outer bends, which turn the palms a little in.",
      angle: "The elbows stay by the ribs, and straighten fully at the bottom.",
    },
    mistakes: {
      torsoSwings: HEAVES,
      halfRange: { ...HALF_RANGE, view: [65, 6] },
      elbowsDriftForward: { ...ELBOWS_DRIFT, view: [70, 6] },
    },
  },
  "reverse-barbell-curl": {
    ...BAR_CURL,
    setup: { ...STANDING, ...BAR_SWUNG, palm: 90, handOut: 0.23 },
    views: [
      [25, 10],
      [65, 6],
    ],
    start: { by: offAStand(), lines: ["take", "stepBack"] },
    captions: {
      grip: "Palms down, knuckles in line with the forearms.",
      angle: "The elbows stay tucked in, under the shoulders.",
    },
    mistakes: {
      elbowsFlare: {
        end: { flare: 44 },
        view: FRONT,
        guide: "elbows",
        measure: { name: "elbowFlare", above: 28 },
      },
      torsoSwings: HEAVES,
    },
  },
  "kettlebell-curl": {
    ...DUMBBELL_CURL,
    setup: { ...STANDING, arms: { by: "swing", from: "chest", hold: "free" }, handOut: 0.09, flare: 8 },
    keys: [
      { elbow: 22, raise: 16 },
      { elbow: 118, raise: 16 },
    ],
    props: [kettlebellByHorns(72)],
    views: [[45, 8], SIDE],
    start: { by: offAStand(), lines: ["take", "stepBack"] },
    captions: { angle: "The elbows stay by the ribs as the bell comes up to the chest." },
  },
  "reverse-dumbbell-curl": {
    ...DUMBBELL_CURL,
    setup: { ...STANDING, palm: 85, spread: 11 },
    keys: [
      { elbow: 12, raise: 8 },
      { elbow: 130, raise: 10 },
    ],
    start: { by: offAStand(), lines: ["take", "raise"] },
    captions: {
      grip: "Palms down, knuckles in line with the forearms.",
      angle: "The elbows stay by the ribs, and the wrists never droop.",
    },
    mistakes: { wristsDrop: WRISTS_CURL, elbowsDriftForward: ELBOWS_DRIFT },
  },
  "self-resisted-curl": {
    ...CURL,
    setup: {
      ...STANDING,
      armL: { by: "reach", from: "chest", hold: "free" },
      armR: { by: "reach", from: "chest", hold: "open", cupped: true },
      handOutL: 0.03,
      handOutR: -0.02,
      palmL: -75,
      palmR: 75,
      flareL: 12,
      flareR: 45,
      retractR: -14,
    },
    keys: [
      { handUpL: -0.86, handForwardL: 0.38, handUpR: -0.71, handForwardR: 0.36 },
      { handUpL: -0.5, handForwardL: 0.6, handUpR: -0.41, handForwardR: 0.45 },
      { handUpL: -0.14, handForwardL: 0.53, handUpR: -0.15, handForwardR: 0.34 },
    ],
    props: [],
    views: [[48, 10], SIDE],
    focus: "handL",
    start: {
      by: inPlace(),
      until: {
        fist: { handOutL: 0.27, handUpL: -1, handForwardL: 0.05, palmL: 0 },
        lay: { handOutR: 0.27, handUpR: -1, handForwardR: 0.05, palmR: 0, flareR: 10, retractR: 0 },
      },
      lines: ["fist", "lay"],
      finish: "Ease off the pressure before you let go, then change arms.",
    },
    captions: { angle: "The working elbow stays by the ribs while the other hand pushes down." },
    mistakes: {
      halfRange: { ...HALF_RANGE, measure: { name: "elbowBend", at: "start", side: "L", above: 65 } },
      shrugs: { ...SHOULDERS_SHRUG, end: { shrug: 32 } },
    },
  },
};
