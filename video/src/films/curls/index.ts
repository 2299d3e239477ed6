import {
  BAR_SWUNG,
  barbell,
  dumbbells,
  ezBar,
  LIFT_FIRST,
  preacherBench,
  seated,
  SIDE,
  STANDING,
  TORSO_SWINGS,
  type Films,
  type Mistake,
} from "../kit";

const ELBOWS_DRIFT: Mistake = {
  end: { raise: 45, elbow: -12 },
  view: SIDE,
  guide: "elbows",
  measure: { name: "armForward", above: 30 },
};

export const CURLS: Films = {
  "dumbbell-curl": {
    ...LIFT_FIRST,
    setup: { ...STANDING, palm: -85, spread: 13 },
    keys: [
      { elbow: 10, raise: 6 },
      { elbow: 135, raise: 10 },
    ],
    props: [dumbbells()],
    views: [[35, 8], SIDE],
    guide: "elbows",
    mistakes: {
      "Torso swings": { ...TORSO_SWINGS, start: { ...TORSO_SWINGS.start, raise: 16 } },
      "Elbows drift forward": ELBOWS_DRIFT,
    },
  },
  "barbell-curl": {
    ...LIFT_FIRST,
    setup: { ...STANDING, ...BAR_SWUNG, palm: -90, handOut: 0.24 },
    keys: [
      { elbow: 12, raise: 2 },
      { elbow: 132, raise: 10 },
    ],
    props: [barbell({ plates: "small" })],
    views: [[35, 8], SIDE],
    guide: "elbows",
    mistakes: { "Torso swings": TORSO_SWINGS, "Elbows drift forward": ELBOWS_DRIFT },
  },
  "ez-bar-preacher-curl": {
    ...LIFT_FIRST,
    setup: {
      ...seated(),
      arms: { by: "swing", from: "world", hold: "bar" },
      palm: -68,
      handOut: 0.19,
      pitch: 16,
      raise: 54,
      retract: -16,
      stance: 0.28,
    },
    keys: [{ elbow: 16 }, { elbow: 118 }],
    props: [ezBar("underhand"), preacherBench()],
    views: [[40, 10], SIDE],
    guide: "elbows",
    mistakes: {
      "Elbows lift off the pad": {
        end: { raise: 30, pitch: -6, elbow: -15 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "offset", of: "elbow", axis: "y", above: 50 },
      },
      "Half range of motion": {
        range: [0.5, 1],
        view: SIDE,
        guide: "elbows",
        measure: { name: "elbowBend", at: "start", above: 45 },
      },
    },
  },
};
