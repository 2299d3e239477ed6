import {
  alternating,
  at,
  band,
  box,
  cycleOf,
  fixed,
  flush,
  halfPull,
  hanging,
  keep,
  LIFT_FIRST,
  pullUpBar,
  ruled,
  upToBar,
  type Films,
  type Mistake,
  type Pose,
  type Setup,
  type Spot,
} from "../kit";
import { assistMachine } from "./machines";
import { feetOntoBox, ontoKneePad } from "./starts";

/** From a dead hang to the chin over the bar. The elbows point out by `flare`, and close in as they bend. */
const pullUp = (flare: number, ahead = 0.2): Pose[] => [
  { handUp: 1, handForward: 0.03, shrug: 26, flare },
  { handUp: 0.55, handForward: ahead + 0.04, shrug: 8, pitch: -9, neck: -8, flare: flare * 0.8 },
  { handUp: 0.08, handForward: ahead, shrug: -3, retract: 10, pitch: -14, neck: -10, flare: flare * 0.4 },
];

const HANGING: Setup = { ...hanging(), legs: "plumb", hip: 10, knee: 10 };
const UNDERHAND = { palm: -90, handOut: 0.21 };
/** The knees stay over the same spot with the shins level, as the pad needs. */
const ON_KNEE_PAD: Setup = {
  ...ruled(hanging("bar", 2.2), keep("knee", "z", "hip"), flush("knee", "shin", 0, "knee")),
  legs: "plumb",
  knee: 92,
  ankle: -45,
};

const PULL_UP = {
  ...LIFT_FIRST,
  props: [pullUpBar()],
  views: [
    [155, 6],
    [40, 6],
  ],
  guide: "elbows",
} as const;

const LEGS_KICK: Mistake = {
  end: { hip: 65, knee: 55, pitch: -8 },
  view: [75, 4],
  guide: "bodyLine",
  measure: { name: "hipFlexion", above: 35 },
};
const LEGS_SWING: Mistake = { ...LEGS_KICK, start: { hip: -25, knee: 35, round: -14 } };
/** The shoulders roll up and forwards to get the chin over. */
const HUNCHES: Mistake = {
  end: { shrug: 38, retract: -20, hunch: 12, handUp: 0.04 },
  view: [172, 8],
  guide: "shoulders",
  measure: { name: "shrug", above: 18, at: "peak" },
};
const NO_HANG: Mistake = {
  range: [0.5, 1],
  view: [150, 6],
  guide: "elbows",
  measure: { name: "elbowBend", at: "start", above: 60 },
};
const HALF_REP = halfPull([160, 6]);
const HALF_REP_FROM_SIDE = halfPull([65, 4]);
const HIPS_FOLD: Mistake = {
  end: { pitch: 29, handUp: 0.04, handForward: 0.06, neck: -16 },
  view: [95, 4],
  guide: "spine",
  measure: { name: "hipFlexion", above: 35 },
};

/** A doorway's bar is low enough for the feet to stay on a box. */
const LOW_BAR = 1.89;
const BOX_HEIGHT = 0.45;

const onBar = (x: number, y: number, z: number) => fixed("hand", { x, offset: [0, y, z] });
const HITCH = onBar(0.15, -0.05, 0);
/** One turn of the band round the bar, drawn tight under it. */
const turnRoundBar = (x: number): Spot[] => [
  HITCH,
  onBar(x, 0.008, 0.02),
  onBar(x, 0.022, 0),
  onBar(x, 0.008, -0.02),
];

/** One strand of a band: from its hitch, down the front of the chest, to a side of the left foot. */
const strand = (x: number): Spot[] => [
  HITCH,
  at("chest", { local: [0.12 + x / 3, -0.03, 0.135] }),
  at("footL", { local: [x, -0.008, 0] }),
];

export const PULL_UPS: Films = {
  "pull-up": {
    ...PULL_UP,
    start: { by: upToBar(), lines: ["stepUp", "grip", "hang"] },
    setup: { ...HANGING, handOut: 0.255 },
    keys: pullUp(38, 0.27),
    captions: {
      grip: "Overhand, thumbs around the bar.",
      angle: "The elbows drive down to the ribs, from a full hang.",
    },
    mistakes: { legsSwing: LEGS_SWING, halfRange: HALF_REP, stopsShort: NO_HANG, shrugs: HUNCHES },
  },
  "chin-up": {
    ...PULL_UP,
    setup: { ...HANGING, ...UNDERHAND },
    keys: pullUp(6, 0.3),
    views: [
      [122, 6],
      [35, 6],
    ],
    start: { by: upToBar(), lines: ["stepUp", "grip", "hang"] },
    captions: {
      grip: "Palms facing you, at shoulder width.",
      angle: "The elbows stay in front of the body and drive straight down.",
    },
    mistakes: {
      legsSwing: LEGS_SWING,
      halfRange: HALF_REP_FROM_SIDE,
      stopsShort: { ...NO_HANG, view: [65, 4] },
    },
  },
  "neutral-grip-pull-up": {
    ...PULL_UP,
    setup: { ...HANGING, arms: hanging("rails").arms, handOut: 0.24 },
    keys: pullUp(14, 0.3),
    props: [pullUpBar("rails")],
    views: [
      [140, 16],
      [68, 20],
    ],
    start: { by: upToBar(), lines: ["stepUp", "grip", "hang"] },
    captions: {
      grip: "Palms facing each other, thumbs around the handles.",
      angle: "The elbows pass close to the ribs as the chest rises to the hands.",
    },
    mistakes: { legsSwing: LEGS_SWING, halfRange: HALF_REP_FROM_SIDE },
  },
  "wide-grip-pull-up": {
    ...PULL_UP,
    setup: { ...HANGING, handOut: 0.46 },
    keys: pullUp(70),
    views: [
      [170, 6],
      [30, 6],
    ],
    start: { by: upToBar(), lines: ["stepUp", "grip", "hang"] },
    captions: {
      grip: "Overhand and wide, thumbs around the bar.",
      angle: "The elbows travel out and down, under the hands.",
    },
    mistakes: {
      halfRange: HALF_REP,
      legsSwing: LEGS_SWING,
    },
  },
  "assisted-pull-up": {
    ...PULL_UP,
    setup: { ...ON_KNEE_PAD, handOut: 0.33 },
    keys: pullUp(55),
    props: [assistMachine()],
    views: [
      [150, 8],
      [85, 4],
    ],
    start: { by: ontoKneePad(), lines: ["grip", "kneel"] },
    captions: {
      grip: "Overhand, thumbs around the handles.",
      angle: "The hips stay over the knees while the elbows drive down.",
    },
    mistakes: { halfRange: HALF_REP, hipsSitBack: HIPS_FOLD, shrugs: HUNCHES },
  },
  "assisted-chin-up": {
    ...PULL_UP,
    setup: { ...ON_KNEE_PAD, ...UNDERHAND },
    keys: pullUp(6, 0.3),
    props: [assistMachine()],
    views: [
      [140, 8],
      [60, 6],
    ],
    start: { by: ontoKneePad(), lines: ["grip", "kneel"] },
    captions: {
      grip: "Palms facing you, at shoulder width.",
      angle: "The elbows stay in front, and the body rises straight up.",
    },
    mistakes: { halfRange: halfPull([110, 4]), hipsSitBack: HIPS_FOLD },
  },
  "band-assisted-pull-up": {
    ...PULL_UP,
    setup: { ...HANGING, handOut: 0.3, hipL: 14, kneeL: 3, ankleL: -5, hipR: 18, kneeR: 28 },
    keys: pullUp(50),
    props: [
      pullUpBar(),
      band(...turnRoundBar(0.135), ...turnRoundBar(0.165), ...strand(0.055), ...strand(-0.055).reverse()),
    ],
    views: [
      [125, 6],
      [-30, 6],
    ],
    start: {
      by: upToBar(),
      amend: { 4: { hipL: 21, kneeL: 17, ankleL: -8, hipR: 18, kneeR: 28 } },
      lines: ["stepUp", "grip", "hang"],
    },
    captions: {
      grip: "Overhand, with the band between the hands.",
      angle: "The banded leg stays straight while the elbows drive down.",
    },
    mistakes: {
      legsSwing: { ...LEGS_KICK, end: { hip: 48, pitch: -10 } },
      halfRange: halfPull([25, 6]),
    },
  },
  "l-sit-pull-up": {
    ...PULL_UP,
    setup: { ...HANGING, handOut: 0.25, hip: 90, knee: 0, round: 10 },
    keys: pullUp(35, 0.28),
    views: [
      [120, 6],
      [50, 8],
    ],
    start: {
      by: upToBar(),
      until: { tuck: { hip: 10, knee: 10, round: 0 }, legs: { hip: 80, knee: 80 } },
      lines: ["stepUp", "hang", "tuck"],
    },
    captions: {
      grip: "Overhand at shoulder width, thumbs around the bar.",
      angle: "The legs stay level while the elbows drive down.",
    },
    mistakes: {
      legsDrop: {
        always: { hip: -18 },
        end: { hip: -32, knee: 16 },
        view: [80, 4],
        guide: "bodyLine",
        measure: { name: "hipFlexion", below: 50 },
      },
      halfRange: HALF_REP_FROM_SIDE,
    },
  },
  "archer-pull-up": {
    ...PULL_UP,
    ...cycleOf(7),
    ...alternating(
      { handUp: 1, handForward: 0.03, shrug: 22, flare: 65 },
      { handAcross: -0.15, handUp: 0.82, handForward: 0.36, shrug: 10, pitch: -6, flareL: 40, flareR: 65 },
      { handAcross: -0.26, handUp: 0.33, handForward: 0.9, pitch: -10, neck: -10, flareL: 15, flareR: 65 },
    ),
    // The long arm's wrist rolls over the bar, so the fists follow the forearms.
    setup: { ...HANGING, arms: { by: "reach", from: "world", hold: "free" }, handOut: 0.54 },
    views: [
      [172, 6],
      [15, 6],
    ],
    start: { by: upToBar(), lines: ["stepUp", "grip", "hang"] },
    captions: {
      grip: "Very wide; the long arm's wrist rolls over the bar.",
      angle: "One elbow bends to the ribs while the other arm stays long.",
    },
    mistakes: {
      legsSwing: { ...LEGS_KICK, view: [60, 4] },
      halfRange: {
        ...HALF_REP,
        measure: { name: "elbowBend", below: 110, at: "peak", side: "L" },
      },
    },
  },
  "foot-assisted-pull-up": {
    ...PULL_UP,
    tempo: { ...PULL_UP.tempo, back: 3 },
    setup: {
      ...hanging("bar", LOW_BAR),
      legs: "planted",
      handOut: 0.27,
      footY: BOX_HEIGHT,
      footZ: 0.2,
      heel: 14,
    },
    keys: pullUp(40, 0.27),
    props: [pullUpBar(), box([0, 0, 0.29], [0.5, BOX_HEIGHT, 0.36])],
    views: [
      [135, 8],
      [75, 6],
    ],
    start: { by: feetOntoBox(), lines: ["grip", "hang"] },
    captions: {
      grip: "Overhand, just outside the shoulders.",
      angle: "The elbows drive down, and the feet push only as much as they must.",
    },
    mistakes: { halfRange: HALF_REP, shrugs: HUNCHES },
  },
};
