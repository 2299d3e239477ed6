import {
  BACK_ARCHES,
  BAR_IN_HANDS,
  barbell,
  dumbbell,
  FRONT,
  halfKneeling,
  kettlebell,
  landmine,
  LIFT_FIRST,
  orbit,
  ruled,
  SIDE,
  STANDING,
  stopsShort,
  STRIDING,
  WEIGHTS_IN_HANDS,
  type Films,
  type Mistake,
} from "../kit";

const LANDMINE_HINGE = [-0.2, 0.07, 1.95] as const;
const DRIFTS_FORWARD: Mistake = {
  end: { handForward: 0.5, shrug: -4 },
  view: SIDE,
  guide: "path",
  measure: { name: "offset", of: "hand", from: "shoulder", axis: "z", at: "peak", above: 200 },
};
const LEANS_SIDEWAYS: Mistake = {
  end: { sideBend: -22, roll: -5, spreadR: 14 },
  view: FRONT,
  guide: "spine",
  measure: { name: "sideBend", above: 12 },
};

export const OVERHEAD_PRESSES: Films = {
  "barbell-overhead-press": {
    ...LIFT_FIRST,
    setup: { ...STANDING, ...BAR_IN_HANDS, handOut: 0.29, wrist: 12 },
    keys: [
      { handUp: 0.08, handForward: 0.2, pitch: -4, neck: -10, flare: 12 },
      { handUp: 0.5, handForward: 0.2, pitch: -4, neck: -10, shrug: 8, flare: 28 },
      { handUp: 1, handForward: 0.02, pitch: 2, neck: 4, shrug: 24, flare: 55 },
    ],
    props: [barbell({ plates: "small" })],
    views: [[30, 8], SIDE],
    guide: "path",
    mistakes: {
      "Torso leans back": { ...BACK_ARCHES, end: { round: -26, pitch: -18, knee: 8 } },
      "Weight drifts forward": DRIFTS_FORWARD,
      "Half range of motion": stopsShort({ name: "elbowBend", above: 45 }, "elbows", 0.6),
    },
  },
  "standing-landmine-press": {
    ...LIFT_FIRST,
    setup: {
      ...ruled(STRIDING, orbit("handR", LANDMINE_HINGE, "hipZ")),
      armR: { by: "reach", from: "world", hold: "free" },
      footZL: 0.2,
      footZR: -0.25,
      knee: 14,
      hipZ: 0.02,
      handOutR: 0.2,
    },
    keys: [
      { pitch: 6, handUpR: -0.05, handForwardR: 0.33 },
      { pitch: 12, handUpR: 0.6, handForwardR: 0.8, shrugR: 12, flareR: 20 },
    ],
    props: [landmine(LANDMINE_HINGE, "handR")],
    views: [
      [-55, 8],
      [-90, 4],
    ],
    guide: "path",
    focus: "handR",
    mistakes: {
      "Torso twists": {
        end: { twist: 35, handForwardR: -0.12, handOutR: 0.04 },
        view: [-20, 30],
        guide: "shoulders",
        measure: { name: "spineTwist", above: 18 },
      },
      "Torso leans back": {
        end: { round: -24, pitch: -18, handUpR: -0.2, handForwardR: 0.12 },
        view: [-90, 4],
        guide: "spine",
        measure: { name: "spineFlexion", below: -15 },
      },
    },
  },
  "half-kneeling-dumbbell-press": {
    ...LIFT_FIRST,
    setup: { ...halfKneeling("L"), armL: WEIGHTS_IN_HANDS.arms },
    keys: [
      { handOutL: 0.23, handUpL: 0.12, handForwardL: 0.27, flareL: 8 },
      { handOutL: 0.25, handUpL: 0.6, handForwardL: 0.34, shrugL: 8, flareL: 15 },
      { handOutL: 0.2, handUpL: 1, handForwardL: 0.02, shrugL: 22, flareL: 25 },
    ],
    props: [dumbbell("L")],
    views: [[40, 8], SIDE],
    guide: "path",
    focus: "handL",
    mistakes: { "Lower back arches": BACK_ARCHES, "Torso leans sideways": LEANS_SIDEWAYS },
  },
  "one-arm-kettlebell-press": {
    ...LIFT_FIRST,
    setup: { ...STANDING, armL: WEIGHTS_IN_HANDS.arms, stance: 0.17, spreadR: 24 },
    keys: [
      { handOutL: 0.14, handUpL: 0.02, handForwardL: 0.33, flareL: 8, palmL: 0 },
      { handOutL: 0.28, handUpL: 0.5, handForwardL: 0.3, shrugL: 8, flareL: 22, palmL: 25 },
      { handOutL: 0.21, handUpL: 1, handForwardL: 0.02, shrugL: 22, flareL: 45, palmL: 70 },
    ],
    props: [kettlebell("L", "racked")],
    views: [[40, 8], SIDE],
    guide: "path",
    focus: "handL",
    mistakes: { "Torso leans sideways": LEANS_SIDEWAYS, "Weight drifts forward": DRIFTS_FORWARD },
  },
};
