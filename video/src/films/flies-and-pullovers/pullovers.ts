import {
  at,
  BACK_LIFTS,
  BAR_SWUNG,
  barbell,
  cableStation,
  dumbbellAt,
  flatBench,
  fromPulley,
  kettlebellByHorns,
  LIFT_FIRST,
  LOWER_FIRST,
  offAStand,
  ON_FLOOR,
  reclined,
  SETTING_THE_SEAT,
  SHRUGS_TO_EARS,
  SIDE,
  sitDown,
  STANDING,
  stopsShort,
  supine,
  type Film,
  type Films,
  type Mistake,
  type PoseChange,
} from "../kit";
import { pulloverMachine } from "./pulloverMachine";

const PULLOVER = { ...LOWER_FIRST, views: [[55, 24], SIDE], guide: "path", focus: "hand" } as const;
/** It ends at the crown, so that the weight can pass behind it. */
const BENCH = flatBench({ under: [0, 0, -0.3] });
const SWUNG = { by: "swing", from: "world" } as const;

const ON_PALMS = dumbbellAt(at("hand", { tilt: 0, offset: [0, -0.06, -0.02], spin: [0, 0, 90] }));
const CUPPING = {
  arms: { ...SWUNG, hold: "open", cupped: true },
  handOut: 0.06,
  palm: 80,
  elbow: 24,
  flare: 25,
} as const;

const ARMS_DROP: Mistake = {
  end: { raise: 32, shrug: 6 },
  view: SIDE,
  guide: "elbows",
  measure: { name: "offset", of: "hand", from: "shoulder", axis: "y", below: -100 },
};

const elbowsBend = (end: PoseChange): Mistake => ({
  end,
  view: SIDE,
  guide: "elbows",
  measure: { name: "elbowBend", above: 55 },
});

export const STRAIGHT_ARM_PULLDOWN: Film = {
  ...PULLOVER,
  ...LIFT_FIRST,
  setup: {
    ...STANDING,
    ...BAR_SWUNG,
    stance: 0.15,
    knee: 22,
    pitch: 30,
    handOut: 0.23,
    palm: 90,
    elbow: 12,
  },
  keys: [
    { raise: 158, shrug: 16 },
    { raise: 8, retract: 8, shrug: -4 },
  ],
  props: [cableStation({ pulley: [0, 2.1, 1], attachment: "bar" })],
  views: [[112, 8], SIDE],
  mistakes: {
    elbowsBend: { ...elbowsBend({ elbow: 78, raise: -8 }), middle: { elbow: 30, raise: -25 } },
    torsoSwings: {
      start: { pitch: -18 },
      end: { pitch: 22, round: 20, knee: 10, raise: 52, neck: -20 },
      view: SIDE,
      guide: "spine",
      measure: { name: "torsoLean", above: 45 },
    },
    shrugs: SHRUGS_TO_EARS,
  },
};

export const PULLOVERS: Films = {
  "dumbbell-pullover": {
    ...PULLOVER,
    start: { by: offAStand(), lines: ["take", "lie", "raise"] },
    setup: { ...supine(), ...CUPPING },
    keys: [
      { raise: 156, wrist: 80 },
      { raise: 252, wrist: 5, shrug: 18 },
    ],
    props: [ON_PALMS, BENCH],
    captions: { angle: "The weight arcs back until the arms are beside the ears, and no lower." },
    mistakes: {
      backArches: BACK_LIFTS,
      elbowsBend: elbowsBend({ elbow: 56, raise: -24, wrist: -30 }),
      armsDropTooLow: ARMS_DROP,
    },
  },
  "kettlebell-floor-pullover": {
    ...PULLOVER,
    start: { by: offAStand(), lines: ["sit", "take", "raise"] },
    setup: {
      ...ON_FLOOR,
      arms: { by: "reach", from: "world", hold: "free" },
      handOut: 0.09,
      flare: 25,
    },
    keys: [
      { handUp: 0.955, handForward: 0.24 },
      { handUp: 0.98, handForward: -0.11, shrug: 4 },
      { handUp: 0.87, handForward: -0.46, shrug: 9 },
      { handUp: 0.61, handForward: -0.77, shrug: 14 },
      { handUp: 0.25, handForward: -0.95, shrug: 18 },
    ],
    props: [kettlebellByHorns()],
    captions: {
      grip: "A full fist round each horn: it passes over your face.",
      angle: "The bell arcs back to just above the floor while the ribs stay down.",
    },
    mistakes: {
      backArches: BACK_LIFTS,
      elbowsBend: elbowsBend({ handForward: 0.26, handUp: 0.03 }),
    },
  },
  "barbell-pullover": {
    ...PULLOVER,
    start: { by: offAStand(), lines: ["take", "lie", "raise"] },
    setup: { ...supine(), arms: { ...SWUNG, hold: "bar" }, handOut: 0.23, palm: 90, elbow: 20 },
    keys: [{ raise: 166 }, { raise: 252, shrug: 18 }],
    props: [barbell({ plates: "small" }), BENCH],
    captions: {
      grip: "Thumbs around the bar: it passes over your face.",
      angle: "The bar arcs back until the arms are in line with the trunk.",
    },
    mistakes: {
      backArches: BACK_LIFTS,
      armsDropTooLow: ARMS_DROP,
    },
  },
  "straight-arm-pulldown": {
    ...STRAIGHT_ARM_PULLDOWN,
    start: { by: fromPulley(), lines: ["grip", "stepBack"] },
    captions: {
      grip: "Press with the heel of the palm, wrists straight.",
      angle: "The bar sweeps to the thighs in one arc, and only the shoulders move.",
    },
  },
  "dumbbell-floor-pullover": {
    ...PULLOVER,
    start: { by: offAStand(), lines: ["sit", "take", "raise"] },
    setup: { ...ON_FLOOR, ...CUPPING },
    keys: [
      { raise: 156, wrist: 80 },
      { raise: 234, wrist: 16, shrug: 16 },
    ],
    props: [ON_PALMS],
    captions: { angle: "The weight arcs back to just above the floor, with the lower back down." },
    mistakes: { backArches: BACK_LIFTS, elbowsBend: elbowsBend({ elbow: 52, raise: -32, wrist: -20 }) },
  },
  "machine-pullover": {
    ...PULLOVER,
    ...LIFT_FIRST,
    start: {
      by: sitDown({ arms: { raise: 60, spread: -22, elbow: 70 } }),
      adjust: [SETTING_THE_SEAT],
      lines: ["seat", "sit", "grip"],
    },
    setup: {
      ...reclined(80),
      arms: { by: "swing", from: "chest", hold: "bar" },
      handOut: 0.24,
      palm: 90,
      elbow: 72,
      flare: 10,
    },
    keys: [
      { raise: 156, shrug: 12 },
      { raise: 26, shrug: 0 },
    ],
    props: [pulloverMachine(80)],
    views: [[62, 8], SIDE],
    focus: "elbowL",
    captions: {
      grip: "The hands only rest there: the elbows do the pushing.",
      angle: "The elbows sweep from overhead to the ribs, with the back on the pad.",
    },
    mistakes: {
      backArches: {
        ...BACK_LIFTS,
        end: {},
        start: { round: -44, pitch: -2, raise: -8, hipZ: 0.065, hipY: 0.006 },
      },
      halfRange: stopsShort({ name: "armRaise", above: 60 }, "elbows", 0.5),
    },
  },
  "rope-straight-arm-pulldown": {
    ...STRAIGHT_ARM_PULLDOWN,
    start: { by: fromPulley({ hangs: 0.34 }), lines: ["grip", "stepBack"] },
    setup: { ...STRAIGHT_ARM_PULLDOWN.setup, arms: { by: "swing", from: "chest", hold: "free" }, palm: 0 },
    keys: [
      { raise: 158, shrug: 16, handOut: 0.08 },
      { raise: 18, retract: 8, shrug: -4, handOut: 0.24 },
    ],
    props: [cableStation({ pulley: [0, 2.1, 1.2], attachment: "rope" })],
    captions: {
      grip: "Little fingers against the knots, wrists straight.",
      angle: "The hands part on the way down and finish beside the hips.",
    },
  },
};
