import {
  BACK_ARCHES,
  BAR_IN_HANDS,
  barbell,
  chestPress,
  declineBench,
  dumbbells,
  flatBench,
  inclineBench,
  LIFT_FIRST,
  LOWER_FIRST,
  rack,
  reclined,
  SIDE,
  stopsShort,
  supine,
  WEIGHTS_IN_HANDS,
  type Films,
  type Mistake,
} from "../kit";

const HIPS_LEAVE_BENCH: Mistake = {
  end: { pitch: -12, round: -8 },
  view: SIDE,
  guide: "spine",
  measure: { name: "offset", of: "hips", axis: "y", above: 40 },
};

export const CHEST_PRESSES: Films = {
  "barbell-bench-press": {
    ...LOWER_FIRST,
    setup: { ...supine(), ...BAR_IN_HANDS, round: -12, retract: 8, shrug: -4, handOut: 0.38, wrist: 12 },
    keys: [
      { handUp: 1, handForward: 0.02, flare: 50 },
      { handUp: 0.15, handForward: 0.22, flare: 55 },
    ],
    props: [barbell(), flatBench(), rack({ z: -0.8, hooks: 1.08 })],
    views: [
      [42, 28],
      [90, 6],
    ],
    guide: "path",
    mistakes: {
      "Elbows flare out": {
        end: { handForward: -0.2, flare: 30 },
        view: [0, 62],
        guide: "elbows",
        measure: { name: "offset", of: "elbow", from: "shoulder", axis: "z", at: "peak", below: 60 },
      },
      "Hips lift off the bench": HIPS_LEAVE_BENCH,
      "Half range of motion": stopsShort({ name: "elbowBend", below: 105 }, "elbows", 0.36),
    },
  },
  "incline-dumbbell-press": {
    ...LOWER_FIRST,
    setup: { ...supine(30), ...WEIGHTS_IN_HANDS, round: -6, retract: 8, palm: 80 },
    keys: [
      { handOut: 0.2, handUp: 1, handForward: 0.04, flare: 55 },
      { handOut: 0.37, handUp: 0.66, handForward: 0.18, flare: 48 },
      { handOut: 0.4, handUp: 0.25, handForward: 0.24, flare: 45 },
    ],
    props: [dumbbells(), inclineBench(30)],
    views: [[40, 20], SIDE],
    guide: "path",
    mistakes: {
      "Elbows flare out": {
        end: { handForward: -0.24, handOut: 0.04, flare: 40 },
        view: [0, 45],
        guide: "elbows",
        measure: { name: "offset", of: "elbow", from: "shoulder", axis: "z", at: "peak", below: 60 },
      },
      "Lower back arches": { ...BACK_ARCHES, end: { round: -36, pitch: -10, hunch: 20 } },
    },
  },
  "decline-dumbbell-press": {
    ...LOWER_FIRST,
    setup: {
      ...supine(-15, 0.62),
      ...WEIGHTS_IN_HANDS,
      legs: "angles",
      hip: 8,
      knee: 85,
      hipOut: 3,
      retract: 8,
      palm: 80,
    },
    keys: [
      { handOut: 0.2, handUp: 1, handForward: 0.06, flare: 55 },
      { handOut: 0.37, handUp: 0.68, handForward: 0.18, flare: 55 },
      { handOut: 0.4, handUp: 0.3, handForward: 0.22, flare: 55 },
    ],
    props: [dumbbells(), declineBench(15)],
    views: [[60, 20], SIDE],
    guide: "path",
    mistakes: {
      "Elbows flare out": {
        end: { handForward: -0.27, handOut: 0.04, flare: 32 },
        view: [180, 55],
        guide: "elbows",
        measure: { name: "offset", of: "elbow", from: "shoulder", axis: "z", at: "peak", below: 60 },
      },
      "Weights drift wide": {
        end: { handOut: 0.2, handUp: -0.05 },
        view: [180, 20],
        guide: "elbows",
        measure: { name: "gripWidth", above: 1000 },
      },
    },
  },
  "machine-chest-press": {
    ...LIFT_FIRST,
    setup: { ...reclined(80), ...WEIGHTS_IN_HANDS, palm: 90, retract: 6 },
    keys: [
      { handOut: 0.36, handUp: -0.17, handForward: 0.3, flare: 45 },
      { handOut: 0.33, handUp: -0.1, handForward: 0.98, flare: 50 },
    ],
    props: [chestPress(80)],
    views: [[40, 10], SIDE],
    guide: "path",
    focus: "hand",
    mistakes: {
      "Back leaves the pad": {
        end: { spine: 14, hunch: 14, retract: -18, handForward: -0.18, handUp: 0.04 },
        view: SIDE,
        guide: "spine",
        measure: { name: "spineFlexion", above: 15 },
      },
      "Elbows flare out": {
        always: { flare: 55, shrug: 8, handUp: 0.02 },
        view: [15, 10],
        guide: "elbows",
        measure: { name: "offset", of: "elbow", from: "shoulder", axis: "y", at: "start", above: -90 },
      },
    },
  },
};
