import {
  at,
  atStart,
  BACK_LIFTS,
  BAR_IN_HANDS,
  barbell,
  benchFromRack,
  benchInSmith,
  block,
  declineBench,
  flatBench,
  inclineBench,
  keep,
  LOWER_FIRST,
  ON_DECLINE,
  ON_FLAT,
  ON_FLOOR,
  ON_INCLINE,
  pair,
  rack,
  ruled,
  SIDE,
  smithMachine,
  type Films,
  type Mistake,
  type PoseChange,
  type Setup,
} from "../kit";
import { ARMS_LAND, elbowsFlare, elbowsWing, HALF_REPS, HIPS_LEAVE_BENCH, HIPS_LEAVE_SEAT } from "./lying";

const GRIP = { ...BAR_IN_HANDS, handOut: 0.38, wrist: 12 };
const CLOSE_GRIP = { ...GRIP, handOut: 0.19 };
/** Winging elbows drag the hands a little wider, as the wrists can bend no further. */
const HANDS_SPREAD = { handOut: 0.035 };
const LOCKED_OUT = { handUp: 1, handForward: 0.02 };
const PRESS = { ...LOWER_FIRST, views: [[42, 28], SIDE], guide: "path" } as const;
/** From the feet, where the width of the grip is plain. */
const GRIP_VIEWS = [[14, 34], SIDE] as const;
const IN_RACK = [barbell(), flatBench(), rack({ z: -0.8, hooks: 1.05, safeties: 0.64 })];

/** The stops sit on the rails, just under the bar's lowest point. */
const SMITH_WITH_STOPS = [
  smithMachine(),
  pair(
    block(at("hand", { when: 1, tilt: 0, offset: [0, -0.15, 0], x: 0.66 }), [0.08, 0.06, 0.12], {
      finish: "rubber",
      mayCrop: true,
    }),
  ),
];

const onRails = (setup: Setup) => ruled(setup, keep("hand", "z", "handForward"));
/** On rails the bar lands high only when the athlete lies too far down the bench. */
const LYING_TOO_LOW = { hipZ: 0.13, footZ: 0.13 };

const barOverNeck = (end: PoseChange): Mistake => ({
  end,
  view: SIDE,
  guide: "path",
  measure: { name: "offset", of: "hand", from: "shoulder", axis: "z", below: -30 },
});

export const BARBELL_PRESSES: Films = {
  "barbell-bench-press": {
    ...PRESS,
    start: { by: benchFromRack(), lines: ["lie", "safeties", "grip", "unrack"] },
    setup: { ...ON_FLAT, ...GRIP },
    keys: [
      { ...LOCKED_OUT, flare: 50 },
      { handUp: 0.6, handForward: 0.18, flare: 55 },
      { handUp: 0.15, handForward: 0.22, flare: 55 },
    ],
    props: IN_RACK,
    mistakes: {
      elbowsFlare: elbowsFlare({ handForward: -0.2, flare: 33 }),
      hipsLift: HIPS_LEAVE_BENCH,
      halfRange: HALF_REPS,
    },
  },
  "incline-barbell-bench-press": {
    ...PRESS,
    setup: { ...ON_INCLINE, ...GRIP, flare: 46 },
    keys: [LOCKED_OUT, { handUp: 0.17, handForward: 0.15 }],
    props: [barbell(), inclineBench(30), rack({ z: -0.75, hooks: 1.3, safeties: 0.85 })],
    views: [[45, 18], SIDE],
    mistakes: {
      elbowsFlare: elbowsFlare({ handForward: -0.08, handUp: 0.08, flare: 42 }, [0, 50]),
      hipsLift: HIPS_LEAVE_SEAT,
      halfRange: HALF_REPS,
    },
  },
  "decline-barbell-bench-press": {
    ...PRESS,
    setup: { ...ON_DECLINE, ...GRIP, flare: 58 },
    keys: [LOCKED_OUT, { handUp: 0.2, handForward: 0.24 }],
    props: [barbell(), declineBench(15), rack({ z: -0.8, hooks: 1.12 })],
    views: [[128, 24], SIDE],
    mistakes: {
      barDrifts: barOverNeck({ handForward: -0.4, handUp: 0.06, flare: 25 }),
      halfRange: HALF_REPS,
    },
  },
  "close-grip-bench-press": {
    ...PRESS,
    setup: { ...ON_FLAT, ...CLOSE_GRIP, flare: 20 },
    keys: [LOCKED_OUT, { handUp: 0.66, handForward: 0.24 }, { handUp: 0.18, handForward: 0.34 }],
    props: IN_RACK,
    views: GRIP_VIEWS,
    mistakes: {
      elbowsFlare: { ...elbowsWing({ handForward: -0.14, flare: 30 }), always: HANDS_SPREAD },
      hipsLift: HIPS_LEAVE_BENCH,
    },
  },
  "reverse-grip-bench-press": {
    ...PRESS,
    setup: { ...ON_FLAT, ...GRIP, handOut: 0.31, palm: -90, wrist: 25, flare: 14 },
    keys: [LOCKED_OUT, { handUp: 0.66, handForward: 0.25 }, { handUp: 0.18, handForward: 0.35 }],
    props: IN_RACK,
    views: [
      [20, 30],
      [150, 30],
    ],
    mistakes: {
      barDrifts: barOverNeck({ handForward: -0.44, handUp: 0.24, flare: 8 }),
      hipsLift: HIPS_LEAVE_BENCH,
    },
  },
  "barbell-floor-press": {
    ...PRESS,
    setup: { ...ON_FLOOR, ...GRIP, flare: 50 },
    keys: [
      LOCKED_OUT,
      { handUp: 0.8, handForward: 0.2 },
      { handUp: 0.5, handForward: 0.27, settle: ARMS_LAND },
    ],
    props: [barbell(), rack({ z: -0.8, hooks: 0.6 })],
    mistakes: {
      elbowsFlare: elbowsFlare({ handForward: -0.26, flare: 36 }),
      backArches: atStart(BACK_LIFTS),
    },
  },
  "smith-machine-bench-press": {
    ...PRESS,
    start: { by: benchInSmith(), lines: ["lie", "stops", "grip", "unrack"] },
    setup: { ...onRails(ON_FLAT), ...GRIP, flare: 55, handForward: 0.21 },
    keys: [{ handUp: 0.975 }, { handUp: 0.15 }],
    props: [smithMachine(), flatBench()],
    mistakes: {
      elbowsFlare: { ...elbowsFlare({ flare: 33 }), always: LYING_TOO_LOW },
      hipsLift: HIPS_LEAVE_BENCH,
    },
  },
  "smith-machine-incline-press": {
    ...PRESS,
    setup: { ...onRails(ON_INCLINE), ...GRIP, flare: 46, handForward: 0.15 },
    keys: [{ handUp: 0.985 }, { handUp: 0.24 }],
    props: [...SMITH_WITH_STOPS, inclineBench(30)],
    views: [[42, 18], SIDE],
    mistakes: {
      elbowsFlare: elbowsFlare({ handUp: 0.08, flare: 48 }, [0, 50]),
      halfRange: HALF_REPS,
    },
  },
  "smith-machine-close-grip-bench-press": {
    ...PRESS,
    setup: { ...onRails(ON_FLAT), ...CLOSE_GRIP, flare: 20, handForward: 0.29 },
    keys: [{ handUp: 0.955 }, { handUp: 0.2 }],
    props: [...SMITH_WITH_STOPS, flatBench()],
    views: GRIP_VIEWS,
    mistakes: {
      elbowsFlare: {
        ...elbowsWing({ flare: 30 }),
        always: { ...HANDS_SPREAD, hipZ: 0.06, footZ: 0.06 },
      },
      halfRange: HALF_REPS,
    },
  },
  "wide-grip-bench-press": {
    ...PRESS,
    setup: { ...ON_FLAT, ...GRIP, handOut: 0.47 },
    keys: [
      { ...LOCKED_OUT, flare: 62 },
      { handUp: 0.15, handForward: 0.19, flare: 64 },
    ],
    props: IN_RACK,
    views: GRIP_VIEWS,
    mistakes: {
      barDrifts: barOverNeck({ handForward: -0.34, handUp: 0.06, flare: 22 }),
      hipsLift: HIPS_LEAVE_BENCH,
    },
  },
};
