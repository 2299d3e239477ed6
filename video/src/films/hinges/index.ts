import {
  ARMS_CROSSED,
  atStart,
  BACK_ARCHES,
  BACK_ROUNDS,
  BAR_HANGING,
  barbell,
  BELL_HANGING,
  kettlebell,
  KNEES_CAVE,
  LIFT_FIRST,
  LOWER_FIRST,
  onOneLeg,
  OPEN_HANDS,
  romanChair,
  SIDE,
  STANDING,
  stopsShort,
  touch,
  trapBar,
  type Films,
  type Mistake,
} from "../kit";

const SQUATS_THE_HINGE: Mistake = {
  end: { knee: 55, pitch: -32 },
  view: SIDE,
  guide: "knees",
  measure: { name: "kneeBend", above: 60 },
};

export const HINGES: Films = {
  "barbell-romanian-deadlift": {
    ...LOWER_FIRST,
    setup: { ...STANDING, ...BAR_HANGING, hunch: -4 },
    keys: [
      { knee: 8, pitch: 1 },
      { knee: 30, pitch: 76, neck: -14, handForward: -0.24 },
    ],
    props: [barbell()],
    views: [[55, 8], SIDE],
    guide: "path",
    mistakes: {
      "Back rounds": BACK_ROUNDS,
      "Bar drifts from the legs": {
        end: { handForward: 0.45 },
        view: SIDE,
        guide: "path",
        measure: { name: "offset", of: "hand", from: "knee", axis: "z", at: "peak", above: 170 },
      },
      "Squatting the hinge": { ...SQUATS_THE_HINGE, end: { knee: 45, pitch: -26, handForward: 0.3 } },
    },
  },
  "kettlebell-deadlift": {
    ...LIFT_FIRST,
    setup: { ...STANDING, ...BELL_HANGING, stance: 0.23, toeOut: 15 },
    keys: [
      { knee: 72, pitch: 70, neck: -14, handForward: -0.15, settle: [touch("hand", 0.265, "knee")] },
      { knee: 4, handForward: 0.3 },
    ],
    props: [kettlebell("both")],
    views: [[35, 8], SIDE],
    guide: "path",
    mistakes: {
      "Back rounds": atStart(BACK_ROUNDS),
      "Squatting the hinge": {
        ...SQUATS_THE_HINGE,
        end: undefined,
        start: { pitch: -24, handForward: 0.1 },
        measure: { name: "kneeBend", above: 95 },
      },
    },
  },
  "trap-bar-deadlift": {
    ...LIFT_FIRST,
    setup: {
      ...STANDING,
      arms: { by: "reach", from: "world", hold: "rails" },
      handOut: 0.31,
      handUp: -1,
      stance: 0.13,
    },
    keys: [
      { knee: 90, pitch: 56, neck: -14, handForward: -0.16, settle: [touch("hand", 0.305, "knee")] },
      { knee: 4 },
    ],
    props: [trapBar()],
    views: [[35, 12], SIDE],
    guide: "path",
    mistakes: {
      "Back rounds": atStart(BACK_ROUNDS),
      "Knees cave in": { ...KNEES_CAVE, end: undefined, start: { kneeOut: -18 } },
    },
  },
  "back-extension": {
    ...LOWER_FIRST,
    setup: {
      support: { on: "foot", height: 0.18 },
      legs: "plumb",
      hip: -45,
      knee: 2,
      hipOut: 1,
      ...ARMS_CROSSED,
    },
    keys: [{ pitch: 45 }, { pitch: 122 }],
    props: [romanChair()],
    views: [[55, 8], SIDE],
    guide: "spine",
    focus: "chest",
    mistakes: {
      "Lower back arches": { ...BACK_ARCHES, end: undefined, start: { spine: -32, pitch: -8 } },
      "Stopping short": stopsShort({ name: "hipFlexion", below: 50 }, "spine", 0.4),
    },
  },
  "barbell-deadlift": {
    ...LIFT_FIRST,
    setup: { ...STANDING, ...BAR_HANGING, handOut: 0.27, hunch: -4 },
    keys: [
      {
        knee: 78,
        pitch: 70,
        neck: -14,
        retract: -8,
        handForward: -0.16,
        settle: [touch("hand", 0.225, "knee")],
      },
      { knee: 36, pitch: 58, neck: -10, retract: -4, handForward: -0.14 },
      { knee: 4 },
    ],
    props: [barbell()],
    views: [[50, 8], SIDE],
    guide: "path",
    mistakes: {
      "Back rounds": atStart(BACK_ROUNDS),
      "Bar drifts from the legs": {
        middle: { handForward: 0.42 },
        view: SIDE,
        guide: "path",
        measure: { name: "offset", of: "hand", from: "knee", axis: "z", at: "middle", above: 170 },
      },
      "Hips rise first": {
        middle: { knee: -14, pitch: 30, handForward: -0.1 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", at: "middle", above: 72 },
      },
    },
  },
  "single-leg-romanian-deadlift": {
    ...LOWER_FIRST,
    setup: { ...onOneLeg("L"), ...OPEN_HANDS, spread: 62, kneeL: 14 },
    keys: [
      { hipR: -12, kneeR: 38, ankleR: -10 },
      { pitch: 78, kneeL: 24, hipR: 2, kneeR: 6, neck: -8 },
    ],
    props: [],
    views: [
      [-50, 8],
      [-90, 4],
    ],
    guide: "spine",
    focus: "chest",
    mistakes: {
      "Hip rolls open": {
        end: { hipTwist: -34 },
        view: [170, 12],
        guide: "hips",
        measure: { name: "hipTilt", above: 18 },
      },
      "Back rounds": BACK_ROUNDS,
    },
  },
};
