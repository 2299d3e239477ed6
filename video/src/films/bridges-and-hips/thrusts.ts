import {
  ARMS_CROSSED,
  at,
  BACK_ARCHES,
  barOverHips,
  BENCH_HEIGHT,
  block,
  bridging,
  crossbar,
  downToFloor,
  fixed,
  flatBench,
  floorRail,
  flush,
  group,
  HIPS_STAY_LOW,
  keep,
  LIFT_FIRST,
  machine,
  ONE_HIP_DROPS,
  PADDED,
  pair,
  plate,
  post,
  ruled,
  SIDE,
  smithMachine,
  STEEL,
  touch,
  tube,
  type Films,
  type Mistake,
  type Pose,
  type Prop,
  type Setup,
} from "../kit";
import {
  BAR_ON_HIPS,
  BAR_PAD,
  DUMBBELL_ON_HIPS,
  dumbbellOnHips,
  FEET_TOO_FAR,
  KNEES_FALL_IN,
  paddedBarbell,
} from "./bridging";
import { dumbbellToHips, intoThrustMachine, underSmithBar } from "./starts";

const LOW_BENCH = BENCH_HEIGHT - 0.03;
const AGAINST_BENCH: Setup = { ...bridging(LOW_BENCH), footZ: 0.54 };
const BENCH = flatBench({ under: at("chest", { offset: [0, 0, -0.132] }), across: true, height: LOW_BENCH });

const ARMS_ALONG_BENCH: Setup = {
  ...ruled(AGAINST_BENCH, touch("elbow", LOW_BENCH + 0.008, "raise"), flush("elbow", "wrist", 0, "elbow")),
  arms: { by: "angles", from: "world", hold: "open" },
  plane: 105,
  raise: 70,
  spread: 0,
  rotate: 90,
  elbow: 20,
  palm: 90,
  stance: 0.14,
};

const LOWERED: Pose = { pitch: -48, neck: 8 };
const LEVEL: Pose = { pitch: -90, neck: 32 };
const THRUST = {
  ...LIFT_FIRST,
  keys: [LOWERED, LEVEL],
  props: [BENCH],
  views: [[55, 8], SIDE],
  guide: "hips",
} as const;

const ARCHES_AT_THE_TOP: Mistake = { ...BACK_ARCHES, end: { round: -38, pitch: -7, neck: 2 } };

const PLATFORM = 0.18;

/** A spot on the belt, and how far out it is while the belt lies open. */
const beltAt = (x: number, open: number) => at([x, -0.39, 0.16], { whileHanging: [open, -0.39, 0.16] });

/** A back pad, a belt and plates on one carriage, which swings about the chest. */
function hipThrustMachine(): Prop {
  const hub = fixed("chest", { x: 0.4 });
  const carriage = group(
    { at: "chest" },
    block([0, -0.06, -0.135], [0.34, 0.6, 0.06], PADDED),
    crossbar([0, 0, -0.19], 0.4),
    crossbar([0, -0.36, -0.19], 0.62, 0.024, STEEL),
    pair(
      tube([beltAt(0, 0.26), beltAt(0.17, 0.4)], 0.04, PADDED),
      tube([
        [0.4, 0, 0],
        [0.4, 0, -0.19],
        [0.4, -0.36, -0.19],
      ]),
      tube(
        [
          beltAt(0.17, 0.4),
          at([0.21, -0.38, 0.08], { whileHanging: [0.3, -0.38, 0.02] }),
          [0.21, -0.36, -0.19],
        ],
        0.014,
        { finish: "rubber" },
      ),
      plate([0.52, -0.36, -0.19], 0.18),
    ),
  );
  const column = at(hub, { offset: [0.07, 0, 0] });
  return machine(
    carriage,
    group(
      { side: "both", mayFade: true },
      crossbar(at(hub, { offset: [0.03, 0, 0] }), 0.06, 0.045, STEEL),
      post(column, [0.08, 0.4]),
      floorRail(column, at(column, { z: 0.6 }), [0, 0, 0.6]),
    ),
    block([0, PLATFORM - 0.015, 0.6], [0.7, 0.03, 0.42], { finish: "rubber" }),
    post([0, PLATFORM - 0.04, 0.6], [0.6, 0.3]),
  );
}

export const THRUSTS: Films = {
  "bodyweight-hip-thrust": {
    ...THRUST,
    start: { by: downToFloor(), lines: ["sit", "ready"] },
    setup: ARMS_ALONG_BENCH,
    captions: { angle: "At the top the trunk is level and the shins are upright." },
    mistakes: { backArches: ARCHES_AT_THE_TOP, feetTooFarOut: FEET_TOO_FAR },
  },
  "dumbbell-hip-thrust": {
    ...THRUST,
    start: { by: dumbbellToHips, lines: ["take", "lean"] },
    setup: { ...AGAINST_BENCH, ...DUMBBELL_ON_HIPS, stance: 0.15 },
    props: [BENCH, dumbbellOnHips()],
    captions: { angle: "The hips rise until the trunk is level, with the chin tucked." },
    mistakes: { hipsStayLow: HIPS_STAY_LOW, backArches: ARCHES_AT_THE_TOP, feetTooFarOut: FEET_TOO_FAR },
  },
  "barbell-hip-thrust": {
    ...THRUST,
    start: { by: barOverHips(), lines: ["roll", "lean", "feet"] },
    setup: { ...AGAINST_BENCH, ...BAR_ON_HIPS },
    props: [BENCH, ...paddedBarbell()],
    guide: "path",
    captions: {
      grip: "Overhand and wide: the hands only steady the bar.",
      angle: "The bar rises until the trunk is level and the shins are upright.",
    },
    mistakes: {
      backArches: ARCHES_AT_THE_TOP,
      hipsStayLow: HIPS_STAY_LOW,
      feetTooFarOut: FEET_TOO_FAR,
    },
  },
  "single-leg-hip-thrust": {
    ...THRUST,
    start: { by: downToFloor(), until: { knee: { legR: "planted" } }, lines: ["sit", "knee"] },
    setup: { ...ARMS_ALONG_BENCH, legR: "angles", stance: 0.09, kneeR: 95 },
    keys: [
      { ...LOWERED, hipR: 105 },
      { ...LEVEL, hipR: 80 },
    ],
    captions: { angle: "One leg lifts the hips level with the shoulders, over an upright shin." },
    mistakes: { oneHipDrops: ONE_HIP_DROPS, hipsStayLow: HIPS_STAY_LOW },
  },
  "machine-hip-thrust": {
    ...THRUST,
    start: { by: intoThrustMachine, lines: ["sit", "belt", "ready"] },
    setup: {
      support: { on: "chest", height: LOW_BENCH + PLATFORM, pivot: "chest" },
      ...ARMS_CROSSED,
      stance: 0.19,
      footY: PLATFORM,
      footZ: 0.54,
    },
    keys: [{ ...LOWERED, pitch: -52 }, LEVEL],
    props: [hipThrustMachine()],
    captions: { angle: "The pad swings up until the trunk is level with the thighs." },
    mistakes: { hipsStayLow: HIPS_STAY_LOW, kneesCave: KNEES_FALL_IN },
  },
  "smith-machine-hip-thrust": {
    ...THRUST,
    start: { by: underSmithBar, lines: ["feet", "grip", "unrack"] },
    setup: { ...ruled(AGAINST_BENCH, keep("hand", "z", "handUp")), ...BAR_ON_HIPS },
    keys: [{ ...LOWERED, pitch: -54 }, LEVEL],
    props: [BENCH, smithMachine(), BAR_PAD],
    views: [
      [50, 16],
      [75, 6],
    ],
    guide: "path",
    captions: {
      grip: "Overhand, with the wrists ready to turn the hooks.",
      angle: "The bar goes straight up until the trunk is level.",
    },
    mistakes: { hipsStayLow: HIPS_STAY_LOW, backArches: ARCHES_AT_THE_TOP },
  },
};
