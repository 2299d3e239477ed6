import {
  BACK_ARCHES,
  BAR_IN_HANDS,
  barbell,
  landmine,
  LIFT_FIRST,
  SIDE,
  STANDING,
  stopsShort,
  STRIDING,
  type Films,
} from "../kit";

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
      "Weight drifts forward": {
        end: { handForward: 0.5, shrug: -8 },
        view: SIDE,
        guide: "path",
        measure: { name: "offset", of: "hand", from: "shoulder", axis: "z", above: 200 },
      },
      "Half range of motion": stopsShort({ name: "elbowBend", above: 45 }, "elbows", 0.6),
    },
  },
  "standing-landmine-press": {
    ...LIFT_FIRST,
    setup: {
      ...STRIDING,
      armR: { by: "reach", from: "world", hold: "free" },
      footZL: 0.2,
      footZR: -0.25,
      knee: 14,
      hipZ: 0.02,
      handOutR: 0.2,
    },
    keys: [
      { pitch: 6, handUpR: -0.05, handForwardR: 0.33 },
      { pitch: 12, handUpR: 0.68, handForwardR: 0.73, shrugR: 12, flareR: 20 },
    ],
    props: [landmine([-0.2, 1.75], "handR")],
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
        end: { round: -24, pitch: -18, hipZ: 0.12, handUpR: -0.1, handForwardR: 0.08 },
        view: [-90, 4],
        guide: "spine",
        measure: { name: "spineFlexion", below: -15 },
      },
    },
  },
};
