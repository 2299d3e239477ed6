import {
  BAR_IN_HANDS,
  hanging,
  latPulldown,
  LIFT_FIRST,
  pullUpBar,
  seated,
  SIDE,
  stopsShort,
  type Films,
} from "../kit";

export const VERTICAL_PULLS: Films = {
  "pull-up": {
    ...LIFT_FIRST,
    setup: { ...hanging(), handOut: 0.31, knee: 10 },
    keys: [
      { handUp: 1, handForward: 0.03, shrug: 26, hip: 8, flare: 50 },
      { handUp: 0.55, handForward: 0.22, shrug: 8, pitch: -9, hip: 4, neck: -8, flare: 40 },
      { handUp: 0.08, handForward: 0.2, shrug: -3, retract: 10, pitch: -14, hip: 0, neck: -10, flare: 18 },
    ],
    props: [pullUpBar()],
    views: [
      [155, 6],
      [70, 4],
    ],
    guide: "elbows",
    mistakes: {
      "Legs swing": {
        start: { hip: -25, knee: 35, round: -14 },
        end: { hip: 60, knee: 30, pitch: -10 },
        view: [75, 4],
        guide: "bodyLine",
        measure: { name: "hipFlexion", above: 35 },
      },
      "Half range of motion": { ...stopsShort({ name: "elbowBend", below: 120 }, "elbows"), view: [160, 6] },
    },
  },
  "lat-pulldown": {
    ...LIFT_FIRST,
    setup: { ...seated(), ...BAR_IN_HANDS, handOut: 0.38, stance: 0.16 },
    keys: [
      { pitch: -6, handUp: 1, handForward: 0.22, shrug: 24, flare: 55 },
      { pitch: -14, handUp: 0.03, handForward: 0.22, shrug: -3, retract: 12, hunch: -8, neck: -8, flare: 15 },
    ],
    props: [latPulldown()],
    views: [[140, 10], SIDE],
    guide: "elbows",
    focus: "hand",
    mistakes: {
      "Torso leans back": {
        end: { pitch: -28, handUp: 0.12, handForward: 0.08, flare: 10 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", below: -30 },
      },
      "Half range of motion": { ...stopsShort({ name: "elbowBend", below: 112 }, "elbows"), view: [160, 8] },
    },
  },
};
