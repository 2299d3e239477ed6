import {
  cableStation,
  dumbbells,
  flatBench,
  FRONT,
  LIFT_FIRST,
  LOWER_FIRST,
  STRIDING,
  supine,
  type Films,
} from "../kit";

export const FLIES_AND_PULLOVERS: Films = {
  "dumbbell-fly": {
    ...LOWER_FIRST,
    setup: { ...supine(), raise: 85, rotate: -90, palm: -90, elbow: 22, round: -8, retract: 8 },
    keys: [{ spread: 0 }, { spread: 86 }],
    props: [dumbbells(), flatBench()],
    views: [
      [35, 28],
      [0, 20],
    ],
    guide: "path",
    focus: "handL",
    mistakes: {
      "Elbows bend too much": {
        end: { elbow: 68 },
        view: [0, 20],
        guide: "elbows",
        measure: { name: "elbowBend", above: 55 },
      },
      "Arms drop too low": {
        end: { spread: 32 },
        view: [0, 14],
        guide: "elbows",
        measure: { name: "armForward", below: -15 },
      },
    },
  },
  "cable-crossover": {
    ...LIFT_FIRST,
    setup: {
      ...STRIDING,
      footZL: 0.25,
      footZR: -0.25,
      knee: 18,
      hipZ: 0.02,
      pitch: 16,
      rotate: -80,
      palm: -80,
      elbow: 24,
    },
    keys: [
      { raise: 70, spread: 84, retract: 12 },
      { raise: 62, spread: 4, retract: -10 },
    ],
    props: [cableStation({ pulley: [1.25, 1.95, -0.15], attachment: "handle", side: "both" })],
    views: [[20, 8], FRONT],
    guide: "path",
    focus: "handL",
    mistakes: {
      "Elbows bend too much": {
        start: { elbow: 70 },
        view: [0, 14],
        guide: "elbows",
        measure: { name: "elbowBend", above: 55 },
      },
      "Torso swings": {
        start: { pitch: -14 },
        end: { pitch: 22, round: 14, raise: 20 },
        view: [65, 4],
        guide: "spine",
        measure: { name: "torsoLean", above: 28 },
      },
    },
  },
};
