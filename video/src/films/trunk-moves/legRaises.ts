import {
  at,
  BACK_ARCHES,
  balance,
  block,
  CHIN_TO_CHEST,
  dipBars,
  downToFloor,
  FEET_FLAT,
  fixed,
  floorRail,
  flush,
  group,
  handle,
  handleEnd,
  hanging,
  LIFT_FIRST,
  machine,
  PADDED,
  pair,
  post,
  pullUpBar,
  ruled,
  SIDE,
  standingPad,
  stopsShort,
  supine,
  tube,
  upToBar,
  withPalmsOnFloor,
  type Films,
  type Mistake,
  type Prop,
  type Setup,
} from "../kit";
import { intoCaptainsChair } from "./starts";

const RAISE = { ...LIFT_FIRST, props: [], views: [[50, 12], SIDE], guide: "spine", focus: "knee" } as const;
const LEGS_TOGETHER = { legs: "plumb", hipOut: -1, ankle: -25 } as const;

const FROM_THE_BAR: Setup = {
  ...ruled(hanging(), balance("handForward")),
  ...LEGS_TOGETHER,
  handUp: 1,
  handOut: 0.26,
  shrug: 18,
  flare: 50,
};

const BODY_SWINGS: Mistake = {
  start: { handForward: 0.22, pitch: 20, round: -18, hip: -36, knee: 25 },
  end: { handForward: -0.25, pitch: -16 },
  view: SIDE,
  guide: "bodyLine",
  measure: { name: "offset", of: "ankle", axis: "z", below: -250 },
};
const KNEES_STAY_LOW = stopsShort(
  { name: "offset", of: "knee", from: "hips", axis: "y", below: -100 },
  "knees",
  0.42,
);

const ARM_PADS = 1.32;
const STEP = [0.22, 0.26, 0.3] as const;

/** A back pad, a pad and a handle for each forearm, and a step for each foot. */
function captainsChair(): Prop {
  const under = (z: number) => fixed("elbow", { y: ARM_PADS - 0.08, offset: [0, 0, z] });
  return machine(
    standingPad(["hips", "chest"], 90, { size: [0.26, 0.5], shift: -0.24 }),
    pair(
      block(fixed("elbow", { y: ARM_PADS - 0.03, offset: [0, 0, 0.07] }), [0.11, 0.06, 0.28], PADDED),
      handle(),
      block([STEP[0], STEP[1] - 0.015, STEP[2]], [0.14, 0.03, 0.2], { finish: "rubber" }),
      post([STEP[0], STEP[1] - 0.03, STEP[2]], [0.08, 0.08]),
      tube([under(-0.22), at(handleEnd("little"), { y: ARM_PADS - 0.08 }), handleEnd("little")], 0.018),
      group(
        { mayFade: true },
        post(under(-0.22), [0.08, 0.08]),
        floorRail(under(0.5), under(-0.22), at(under(-0.22), { x: 0 })),
      ),
    ),
  );
}

const ON_THE_BARS: Setup = {
  ...ruled(hanging("rails", 1.25), balance("handForward")),
  ...LEGS_TOGETHER,
  handOut: 0.27,
  handUp: -1,
  shrug: -4,
  flare: 12,
};

const KNEES_BEND: Mistake = {
  end: { knee: 80 },
  view: SIDE,
  guide: "knees",
  measure: { name: "kneeBend", above: 35 },
};

export const LEG_RAISES: Films = {
  "reverse-crunch": {
    ...RAISE,
    setup: withPalmsOnFloor({
      support: { on: "chest", rules: [flush("head", "chest", 0, "neck")] },
      ...LEGS_TOGETHER,
      pitch: -90,
      knee: 95,
    }),
    keys: [
      { hip: 178, settle: [flush("hips", "chest", 0, "pitch")] },
      { hip: 244, pitch: -142, spine: 44 },
    ],
    views: [[108, 28], SIDE],
    focus: "hips",
    start: { by: downToFloor(), until: { legs: FEET_FLAT }, lines: ["sit", "legs"] },
    captions: { angle: "The hips curl off the floor, and the knees keep their bend." },
    mistakes: {
      legsKick: {
        start: { hip: -50, knee: -55 },
        end: { hip: -40, knee: -85 },
        view: SIDE,
        guide: "knees",
        measure: { name: "kneeBend", below: 55 },
      },
      hipsStayLow: {
        end: { pitch: 47, spine: -41, hip: -36 },
        view: SIDE,
        guide: "spine",
        measure: { name: "offset", of: "hips", axis: "y", at: "peak", below: 50 },
      },
      headCranes: {
        ...CHIN_TO_CHEST,
        always: undefined,
        start: { neck: 52, chin: 10 },
        end: { neck: 10 },
        measure: { ...CHIN_TO_CHEST.measure, at: "start" },
      },
    },
  },
  "lying-leg-raise": {
    ...RAISE,
    setup: { ...withPalmsOnFloor(supine(0, 0)), ...LEGS_TOGETHER, knee: 3 },
    keys: [{ hip: 100 }, { hip: 178 }],
    focus: "ankle",
    start: { by: downToFloor(), until: { legs: FEET_FLAT }, lines: ["sit", "legs"] },
    captions: { angle: "The lower back stays on the floor, most of all when the legs are low." },
    mistakes: {
      backArches: { ...BACK_ARCHES, end: {}, start: { round: -46, hip: -6 }, view: [90, 10] },
      headCranes: {
        always: { neck: 52, chin: 10 },
        view: SIDE,
        guide: "neck",
        measure: { name: "neckFlexion", above: 28 },
      },
    },
  },
  "dip-bar-knee-raise": {
    ...RAISE,
    setup: ON_THE_BARS,
    keys: [
      { hip: 2, knee: 8, pitch: 3 },
      { hip: 110, knee: 108, round: 20, pitch: 0 },
    ],
    props: [dipBars()],
    start: { by: upToBar(), lines: ["stepUp", "grip", "hang"] },
    captions: {
      grip: "Palms facing in, wrists stacked over the bars.",
      angle: "The knees rise above the hips while the trunk stays upright and still.",
    },
    mistakes: {
      stopsShort: KNEES_STAY_LOW,
      bodySwings: {
        ...BODY_SWINGS,
        start: { pitch: 24, round: -14, hip: -34, knee: 25 },
        end: { pitch: -22, knee: -30 },
      },
    },
  },
  "hanging-knee-raise": {
    ...RAISE,
    setup: FROM_THE_BAR,
    keys: [
      { hip: 3, knee: 6 },
      { hip: 128, knee: 118, round: 30, pitch: -16, neck: 6 },
    ],
    props: [pullUpBar()],
    views: [
      [40, 8],
      [72, 4],
    ],
    start: { by: upToBar(), lines: ["stepUp", "grip", "hang"] },
    captions: {
      grip: "Overhand at shoulder width, thumbs around the bar.",
      angle: "The pelvis curls up at the top, so the knees pass the hips.",
    },
    mistakes: {
      bodySwings: BODY_SWINGS,
      stopsShort: KNEES_STAY_LOW,
      elbowsBend: {
        end: { handUp: -0.24, shrug: -8 },
        view: [40, 8],
        guide: "elbows",
        measure: { name: "elbowBend", above: 45 },
      },
    },
  },
  "hanging-leg-raise": {
    ...RAISE,
    tempo: { out: 1.5, pause: 0.4, back: 2.2, rest: 0.5 },
    setup: { ...FROM_THE_BAR, knee: 3 },
    keys: [{ hip: 3 }, { hip: 110, round: 28, pitch: -20, neck: 8 }],
    props: [pullUpBar()],
    views: [
      [40, 8],
      [72, 4],
    ],
    focus: "ankle",
    start: { by: upToBar(), lines: ["stepUp", "grip", "hang"] },
    captions: {
      grip: "Overhand, thumbs around the bar, arms long.",
      angle: "The pelvis tucks under as the legs rise, and the body never swings.",
    },
    mistakes: {
      bodySwings: BODY_SWINGS,
      kneesBend: KNEES_BEND,
    },
  },
  "captains-chair-knee-raise": {
    ...RAISE,
    setup: {
      support: { on: "elbow", height: ARM_PADS },
      ...LEGS_TOGETHER,
      arms: { by: "angles", from: "world", hold: "free" },
      spread: 14,
      elbow: 92,
      shrug: -4,
      pitch: -2,
    },
    keys: [
      { hip: 4, knee: 8 },
      { hip: 112, knee: 108, round: 12 },
    ],
    props: [captainsChair()],
    views: [
      [35, 10],
      [70, 6],
    ],
    start: { by: intoCaptainsChair(STEP), lines: ["stepUp", "grip", "hang"] },
    captions: { angle: "The back stays on the pad while the knees rise above the hips." },
    mistakes: {
      stopsShort: KNEES_STAY_LOW,
      shrugs: {
        always: { shrug: 34, neck: 10, hipZ: 0.005 },
        view: [10, 8],
        guide: "shoulders",
        measure: { name: "shrug", above: 18 },
      },
    },
  },
  "dip-bar-leg-raise": {
    ...RAISE,
    setup: { ...ON_THE_BARS, knee: 3 },
    keys: [
      { hip: 2, pitch: 3 },
      { hip: 92, round: 20, pitch: -2 },
    ],
    props: [dipBars()],
    focus: "ankle",
    start: { by: upToBar(), lines: ["stepUp", "grip", "hang"] },
    captions: {
      grip: "Bars deep in the palms, elbows locked.",
      angle: "Straight legs rise to level, with no swing of the trunk.",
    },
    mistakes: { kneesBend: KNEES_BEND, stopsShort: KNEES_STAY_LOW },
  },
};
