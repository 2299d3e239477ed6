import {
  barbell,
  cableStation,
  dipAndLift,
  dumbbells,
  flatBench,
  fromPulley,
  LIFT_FIRST,
  offAStand,
  seated,
  SHOULDERS_SHRUG,
  SIDE,
  STANDING,
  type Film,
  type Films,
  type Mistake,
  type Setup,
} from "../kit";

const FOREARMS_ON_THIGHS: Setup = {
  ...seated(0.44),
  arms: { by: "angles", from: "world", hold: "free" },
  stance: 0.19,
  toeOut: 6,
  pitch: 38,
  spine: 8,
  raise: -18,
  spread: -5,
  rotate: 6,
  elbow: 96,
};

const WRIST_CURL = {
  ...LIFT_FIRST,
  props: [dumbbells(), flatBench()],
  views: [
    [18, 24],
    [62, 10],
  ],
  guide: "wrists",
} as const;

const FOREARMS_LIFT: Mistake = {
  end: { elbow: 36, raise: 12 },
  view: SIDE,
  guide: "elbows",
  measure: { name: "elbowBend", above: 112 },
};

const BAR_OVER_KNEES = {
  props: [barbell({ plates: "small" }), flatBench()],
  setup: { ...FOREARMS_ON_THIGHS, arms: { by: "swing", from: "world", hold: "bar" }, handOut: 0.17 },
} as const;

const PALMS_UP: Film = {
  ...WRIST_CURL,
  setup: { ...FOREARMS_ON_THIGHS, palm: -88 },
  keys: [{ wrist: 50 }, { wrist: -60 }],
  mistakes: {
    forearmsLift: FOREARMS_LIFT,
    torsoSwings: {
      end: { pitch: -34, spine: -8, raise: 22, elbow: -26 },
      view: SIDE,
      guide: "spine",
      measure: { name: "torsoLean", below: 22 },
    },
  },
};

export const WRIST_CURLS: Films = {
  "dumbbell-wrist-curl": {
    ...PALMS_UP,
    start: { by: offAStand(), amend: { 6: { handUp: -0.4 } }, lines: ["take", "raise"] },
    captions: {
      grip: "Palms up, with the handles low in the fingers.",
      angle: "Only the hands move: the forearms stay on the thighs.",
    },
  },
  "reverse-wrist-curl": {
    ...WRIST_CURL,
    setup: { ...FOREARMS_ON_THIGHS, palm: 88 },
    keys: [{ wrist: -50 }, { wrist: 55 }],
    start: { by: offAStand(), lines: ["take", "raise"] },
    captions: {
      grip: "Palms down, thumbs around the handles.",
      angle: "The knuckles lift, and the forearms stay on the thighs.",
    },
    mistakes: {
      forearmsLift: FOREARMS_LIFT,
      elbowsFlare: {
        end: { spread: 40, rotate: -34, palm: -30 },
        view: [10, 14],
        guide: "elbows",
        measure: { name: "elbowFlare", above: 20 },
      },
    },
  },
  "behind-the-back-wrist-curl": {
    ...LIFT_FIRST,
    setup: {
      ...STANDING,
      arms: { by: "swing", from: "chest", hold: "bar" },
      palm: 90,
      handOut: 0.25,
      raise: -17,
      elbow: 8,
      retract: 10,
    },
    keys: [{ wrist: 0 }, { wrist: -68 }],
    props: [barbell({ plates: "small" })],
    views: [
      [140, 8],
      [112, 6],
    ],
    guide: "wrists",
    start: {
      by: dipAndLift(),
      lines: ["stand", "grip"],
      views: [
        [125, 10],
        [125, 10],
      ],
    },
    captions: {
      grip: "Palms facing back, at shoulder width.",
      angle: "The arms stay straight while the wrists curl the bar up behind.",
    },
    mistakes: {
      elbowsBend: {
        end: { raise: -42, elbow: 68, wrist: 30 },
        view: [112, 6],
        guide: "elbows",
        measure: { name: "elbowBend", above: 40 },
      },
      shrugs: { ...SHOULDERS_SHRUG, end: { shrug: 32, raise: -3 }, view: [170, 6] },
    },
  },
  "barbell-wrist-curl": {
    ...PALMS_UP,
    ...BAR_OVER_KNEES,
    setup: { ...BAR_OVER_KNEES.setup, palm: -90 },
    start: { by: offAStand(), lines: ["take", "raise"] },
    captions: {
      grip: "Palms up, hands in line with the forearms.",
      angle: "The bar rolls up by the wrists alone; the elbows stay down.",
    },
  },
  "barbell-reverse-wrist-curl": {
    ...PALMS_UP,
    ...BAR_OVER_KNEES,
    setup: { ...BAR_OVER_KNEES.setup, palm: 90 },
    keys: [{ wrist: -50 }, { wrist: 55 }],
    start: { by: offAStand(), amend: { 5: { flare: 25 } }, lines: ["take", "raise"] },
    captions: {
      grip: "Palms down, thumbs around the bar.",
      angle: "The knuckles lift the bar, and the forearms stay on the thighs.",
    },
  },
  "cable-wrist-curl": {
    ...PALMS_UP,
    setup: { ...BAR_OVER_KNEES.setup, palm: -90 },
    props: [cableStation({ pulley: [0, 0.14, 1.05], attachment: "bar" }), flatBench()],
    views: [
      [42, 22],
      [75, 10],
    ],
    start: { by: fromPulley(), lines: ["grip", "sit", "raise"] },
    captions: {
      grip: "Palms up, thumbs around the bar.",
      angle: "The wrists curl against the cable while the forearms stay down.",
    },
  },
};
