import {
  BACK_ARCHES,
  band,
  dumbbells,
  FRONT,
  LIFT_FIRST,
  SHOULDERS_SHRUG,
  STANDING,
  TORSO_SWINGS,
  type Films,
} from "../kit";

export const RAISES_AND_SHRUGS: Films = {
  "dumbbell-lateral-raise": {
    ...LIFT_FIRST,
    setup: { ...STANDING, plane: 72, spread: 0, elbow: 16, pitch: 4 },
    keys: [{ raise: 13 }, { raise: 86, shrug: 5 }],
    props: [dumbbells()],
    views: [[25, 8], FRONT],
    guide: "path",
    focus: "handL",
    mistakes: {
      "Shoulders shrug up": SHOULDERS_SHRUG,
      "Torso swings": { ...TORSO_SWINGS, measure: { name: "torsoLean", below: -6 } },
    },
  },
  "band-pull-apart": {
    ...LIFT_FIRST,
    setup: { ...STANDING, raise: 82, rotate: -90, elbow: 10 },
    keys: [
      { spread: 6, retract: -8 },
      { spread: 70, retract: 14 },
    ],
    props: [band("handL", "handR")],
    views: [
      [30, 14],
      [160, 16],
    ],
    guide: "shoulders",
    focus: "handL",
    mistakes: { "Shoulders shrug up": SHOULDERS_SHRUG, "Lower back arches": BACK_ARCHES },
  },
};
