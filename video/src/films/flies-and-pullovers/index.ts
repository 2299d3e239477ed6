import { dumbbells, flatBench, LOWER_FIRST, supine, type Films } from "../kit";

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
};
