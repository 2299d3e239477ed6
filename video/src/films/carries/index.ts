import { ARMS_HANGING, cycleOf, dumbbells, SIDE, STRIDING, walking, type Films } from "../kit";

export const CARRIES: Films = {
  "farmers-carry": {
    ...cycleOf(1.4),
    ...walking(
      0.5,
      [
        { hipZ: 0.03, footZL: 0, footZR: 0, footYL: 0.05, heelL: 12, knee: 8 },
        { hipZ: 0.2, footZL: 0.5, footZR: 0, toesL: 14, heelR: 4, knee: 8 },
        { hipZ: 0.37, footZL: 0.5, footZR: 0, heelR: 30, knee: 12 },
      ],
      1,
    ),
    setup: { ...STRIDING, ...ARMS_HANGING, stance: 0.09, toeOut: 5, retract: 6, spread: 12 },
    props: [dumbbells()],
    views: [[40, 8], SIDE],
    guide: "spine",
    mistakes: {
      "Shoulders slump forward": {
        always: { hunch: 26, retract: -24, chin: 12 },
        view: SIDE,
        guide: "spine",
        measure: { name: "retraction", below: -8 },
      },
      "Torso leans forward": {
        always: { pitch: 22, hipZ: -0.06 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", above: 12 },
      },
    },
  },
};
