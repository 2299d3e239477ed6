import { BAR_SWUNG, cableStation, LIFT_FIRST, SIDE, STANDING, stopsShort, type Films } from "../kit";

export const TRICEPS_EXTENSIONS: Films = {
  "cable-pushdown": {
    ...LIFT_FIRST,
    setup: { ...STANDING, ...BAR_SWUNG, palm: 90, handOut: 0.19, knee: 16, pitch: 14, flare: 12 },
    keys: [
      { elbow: 105, raise: 16 },
      { elbow: 8, raise: 22 },
    ],
    props: [cableStation({ pulley: [0, 2, 0.62], attachment: "bar" })],
    views: [[120, 8], SIDE],
    guide: "elbows",
    focus: "hand",
    mistakes: {
      "Elbows drift forward": {
        start: { raise: 42, elbow: -8 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "armForward", above: 40 },
      },
      "Torso leans forward": {
        end: { pitch: 20, round: 10, raise: 30, neck: -14 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", above: 26 },
      },
    },
  },
  "rope-pushdown": {
    ...LIFT_FIRST,
    setup: {
      ...STANDING,
      arms: { by: "swing", from: "chest", hold: "free" },
      knee: 16,
      pitch: 14,
      flare: 14,
    },
    keys: [
      { elbow: 105, raise: 20, handOut: 0.08 },
      { elbow: 8, raise: 24, handOut: 0.2, palm: 30 },
    ],
    props: [cableStation({ pulley: [0, 2, 0.6], attachment: "rope" })],
    views: [[-50, 8], SIDE],
    guide: "elbows",
    focus: "hand",
    mistakes: {
      "Elbows flare out": {
        always: { flare: 45, handOut: 0.04 },
        view: [180, 8],
        guide: "elbows",
        measure: { name: "elbowFlare", above: 18 },
      },
      "Half range of motion": stopsShort({ name: "elbowBend", above: 35 }, "elbows"),
    },
  },
};
