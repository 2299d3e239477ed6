import {
  ARMS_HANGING,
  cycleOf,
  dumbbells,
  KNEES_CAVE,
  SIDE,
  STRIDING,
  touch,
  walking,
  type Films,
} from "../kit";

export const LUNGES: Films = {
  "walking-lunge": {
    ...cycleOf(5.6),
    ...walking(
      0.85,
      [
        { hipZ: 0.02, footZL: 0, footZR: 0, footYL: 0.1, kneeR: 12, pitch: 4 },
        { hipZ: 0.3, footZL: 0.85, footZR: 0, heelR: 22, knee: 18, pitch: 4 },
        {
          hipZ: 0.48,
          footZL: 0.85,
          footZR: 0,
          heelR: 62,
          kneeL: 98,
          pitch: 8,
          settle: [touch("kneeR", 0.04, "kneeL")],
        },
        { hipZ: 0.66, footZL: 0.85, footZR: 0, heelR: 55, kneeL: 55, pitch: 14 },
      ],
      2,
    ),
    setup: { ...STRIDING, ...ARMS_HANGING, stance: 0.11, toeOut: 3, spread: 12 },
    props: [dumbbells()],
    views: [[50, 8], SIDE],
    guide: "knees",
    focus: "hips",
    mistakes: {
      "Knee caves in": { ...KNEES_CAVE, end: { kneeOutL: -24 } },
      "Chest drops forward": {
        end: { pitch: 30, round: 18, spread: 3 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", above: 28 },
      },
    },
  },
};
