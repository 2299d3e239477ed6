import { BAR_SWUNG, cableStation, LIFT_FIRST, SIDE, STANDING, type Films } from "../kit";

export const TRICEPS_EXTENSIONS: Films = {
  "cable-pushdown": {
    ...LIFT_FIRST,
    setup: { ...STANDING, ...BAR_SWUNG, palm: 90, handOut: 0.19, knee: 16, pitch: 14, flare: 12 },
    keys: [
      { elbow: 105, raise: 16 },
      { elbow: 8, raise: 22 },
    ],
    props: [cableStation({ pulley: [0, 2, 0.55], attachment: "bar" })],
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
        end: { pitch: 22, round: 16, raise: 22 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", above: 26 },
      },
    },
  },
};
