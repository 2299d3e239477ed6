import {
  at,
  BACK_STAYS_ROUND,
  balance,
  BAR_HANGING,
  barbell,
  BELL_HANGING,
  between,
  dumbbells,
  FROM_BEHIND,
  GRIPPED,
  halfPull,
  handle,
  handleEnd,
  keep,
  kettlebell,
  landmine,
  leansBack,
  LIFT_FIRST,
  liftLandmine,
  offAStand,
  offSmithHooks,
  offTheFloor,
  orbit,
  pair,
  placing,
  ruled,
  smithMachine,
  STANDING,
  STRIDING,
  touch,
  tube,
  WEIGHTS_IN_HANDS,
  type Films,
} from "../kit";

const HANG = { handUp: -1, retract: -10 };
const UPRIGHT = { pitch: 0, knee: 4, neck: 0 };
const T_BAR_HINGE = [0, 0.07, -1.3] as const;
const UNDER_HANDS = at(between("handL", "handR"), { tilt: 0, offset: [0, -0.19, 0] });

/** A close-grip handle is hooked under the bar, just behind the plate. */
const T_BAR = [
  landmine(T_BAR_HINGE, at(UNDER_HANDS, { aim: T_BAR_HINGE, local: [0, -0.52, 0] })),
  pair(handle(), tube([handleEnd("thumb"), UNDER_HANDS, handleEnd("little")], 0.008, GRIPPED)),
];

export const BENT_OVER_ROWS: Films = {
  "barbell-row": {
    ...LIFT_FIRST,
    start: { by: offTheFloor(), until: { hinge: UPRIGHT }, lines: ["stand", "hinge"] },
    setup: { ...STANDING, ...BAR_HANGING, handOut: 0.29, stance: 0.14, knee: 32, pitch: 62, neck: -10 },
    keys: [
      { ...HANG, flare: 30 },
      { handUp: -0.43, handForward: -0.27, retract: 16, flare: 32 },
    ],
    props: [barbell({ plates: "small" })],
    views: FROM_BEHIND,
    guide: "path",
    captions: {
      grip: "Overhand, just outside the legs, thumbs around the bar.",
      angle: "The bar travels close to the thighs, up to the lower ribs.",
    },
    mistakes: {
      backRounds: BACK_STAYS_ROUND,
      torsoSwings: leansBack({ pitch: -36, knee: -14, handUp: -0.1, handForward: 0.32 }, 40),
      halfRange: halfPull([65, 6], 0.25),
    },
  },
  "underhand-barbell-row": {
    ...LIFT_FIRST,
    setup: { ...STANDING, ...BAR_HANGING, palm: -90, handOut: 0.23, knee: 26, pitch: 47, neck: -6 },
    keys: [
      { ...HANG, flare: 0 },
      { handUp: -0.6, handForward: -0.27, retract: 16, flare: 10 },
    ],
    props: [barbell({ plates: "small" })],
    views: FROM_BEHIND,
    guide: "path",
    start: { by: offTheFloor(), until: { hinge: UPRIGHT }, lines: ["stand", "hinge"] },
    captions: {
      grip: "Palms forward at shoulder width, wrists straight.",
      angle: "The bar runs up the thighs to the navel, with the elbows close.",
    },
    mistakes: {
      backRounds: BACK_STAYS_ROUND,
      torsoSwings: leansBack({ pitch: -36, knee: -12, handForward: 0.38 }, 28),
    },
  },
  "pendlay-row": {
    ...LIFT_FIRST,
    tempo: { out: 0.9, pause: 0.2, back: 1.4, rest: 1 },
    setup: { ...STANDING, ...BAR_HANGING, handOut: 0.34, stance: 0.16, knee: 40, pitch: 84, neck: -14 },
    keys: [
      { ...HANG, settle: [touch("hand", 0.226, "knee")] },
      { handUp: -0.28, handForward: -0.27, retract: 16, flare: 50 },
    ],
    props: [barbell()],
    views: FROM_BEHIND,
    guide: "path",
    start: { by: offTheFloor(), lines: ["stand", "grip"] },
    captions: {
      grip: "Overhand and wide, thumbs around the bar.",
      angle: "The back stays level, and every rep starts from the floor.",
    },
    mistakes: {
      backRounds: { ...BACK_STAYS_ROUND, always: { ...BACK_STAYS_ROUND.always, pitch: -8 } },
      torsoSwings: leansBack({ pitch: -38, handUp: -0.14, handForward: 0.2 }, 62),
    },
  },
  "bent-over-dumbbell-row": {
    ...LIFT_FIRST,
    setup: { ...STANDING, ...WEIGHTS_IN_HANDS, knee: 30, pitch: 62, neck: -10 },
    keys: [
      { ...HANG, handOut: 0.23 },
      { handUp: -0.42, handForward: -0.34, handOut: 0.27, retract: 18, flare: 14 },
    ],
    props: [dumbbells()],
    views: FROM_BEHIND,
    guide: "path",
    start: { by: offAStand(), lines: ["take", "raise"] },
    captions: {
      grip: "Palms facing in, wrists straight.",
      angle: "The dumbbells arc back to the hips while the back holds its angle.",
    },
    mistakes: {
      backRounds: BACK_STAYS_ROUND,
      torsoSwings: leansBack({ pitch: -38, knee: -14, handUp: -0.12, handForward: 0.25 }, 40),
    },
  },
  "t-bar-row": {
    ...LIFT_FIRST,
    setup: {
      ...ruled(STANDING, orbit("hand", T_BAR_HINGE, "handForward")),
      ...WEIGHTS_IN_HANDS,
      handOut: 0.075,
      stance: 0.26,
      toeOut: 14,
      knee: 40,
      pitch: 52,
      neck: -8,
    },
    keys: [
      { handUp: -0.99, handForward: 0.08, retract: -10, flare: 20 },
      { handUp: -0.56, handForward: -0.1, retract: 16, flare: 38 },
    ],
    props: T_BAR,
    views: FROM_BEHIND,
    guide: "path",
    start: { by: liftLandmine(), lines: ["grip", "lift"] },
    captions: {
      grip: "Palms facing, with the handle just behind the plate.",
      angle: "The handle arcs up to the stomach while the back holds its angle.",
    },
    mistakes: {
      backRounds: BACK_STAYS_ROUND,
      torsoSwings: leansBack({ pitch: -26, knee: -8, handUp: -0.18 }, 36),
    },
  },
  "two-hand-kettlebell-row": {
    ...LIFT_FIRST,
    setup: {
      ...STANDING,
      ...BELL_HANGING,
      ...WEIGHTS_IN_HANDS,
      stance: 0.22,
      toeOut: 14,
      knee: 32,
      pitch: 60,
      neck: -10,
    },
    keys: [
      { ...HANG, flare: 30 },
      { handUp: -0.56, handForward: -0.14, retract: 16, flare: 42 },
    ],
    props: [kettlebell("both")],
    views: FROM_BEHIND,
    guide: "path",
    start: {
      by: offTheFloor(),
      until: { hinge: { ...UPRIGHT, handForward: 0.36, flare: 60 } },
      lines: ["stand", "hinge"],
    },
    captions: {
      grip: "Both hands overhand, side by side on the handle.",
      angle: "The bell rises to the stomach, and the back stays flat.",
    },
    mistakes: {
      backRounds: BACK_STAYS_ROUND,
      torsoSwings: leansBack({ pitch: -32, knee: -14, handUp: -0.04, handForward: 0.44 }, 40),
    },
  },
  "smith-machine-row": {
    ...LIFT_FIRST,
    setup: {
      ...ruled(STRIDING, placing(balance("hipZ")), keep("hand", "z", "handForward")),
      ...BAR_HANGING,
      handOut: 0.29,
      stance: 0.14,
      knee: 30,
      pitch: 62,
      neck: -10,
      flare: 36,
    },
    keys: [
      { ...HANG, handForward: -0.2 },
      { handUp: -0.36, handForward: -0.15, retract: 16 },
    ],
    props: [smithMachine()],
    views: [
      [128, 22],
      [62, 8],
    ],
    guide: "path",
    start: { by: offSmithHooks({ tooLow: true }), lines: ["stand", "grip"] },
    captions: {
      grip: "Overhand, just outside the legs.",
      angle: "The bar runs straight up its rails, so stand where it meets your ribs.",
    },
    mistakes: {
      backRounds: { ...BACK_STAYS_ROUND, view: [70, 6] },
      halfRange: halfPull([65, 6], 0.25),
    },
  },
  "barbell-rear-delt-row": {
    ...LIFT_FIRST,
    setup: { ...STANDING, ...BAR_HANGING, handOut: 0.46, stance: 0.15, knee: 34, pitch: 72, neck: -8 },
    keys: [
      { ...HANG, flare: 70 },
      { handUp: -0.4, handForward: 0, retract: 14, flare: 84 },
    ],
    props: [barbell({ plates: "small" })],
    views: [
      [140, 36],
      [25, 12],
    ],
    guide: "elbows",
    start: { by: offAStand(), lines: ["take", "raise"] },
    captions: {
      grip: "Overhand, and so wide that the forearms finish upright.",
      angle: "The elbows go straight out to the sides, in line with the shoulders.",
    },
    mistakes: {
      backRounds: BACK_STAYS_ROUND,
      torsoSwings: leansBack({ pitch: -36, knee: -14, handUp: -0.04, handForward: 0.3 }, 48),
    },
  },
};
