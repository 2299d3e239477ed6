import {
  ARMS_CROSSED,
  at,
  BACK_ARCHES,
  barOverHips,
  BENCH_HEIGHT,
  block,
  bridging,
  crossbar,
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

/** A back pad, a belt and plates on one carriage, which swings about the chest. */
function hipThrustMachine(): Prop {
  const hub = fixed("chest", { x: 0.4 });
  const carriage = group(
    { at: "chest" },
    block([0, -0.06, -0.135], [0.34, 0.6, 0.06], PADDED),
    crossbar([0, -0.39, 0.16], 0.17, 0.04, PADDED),
    crossbar([0, 0, -0.19], 0.4),
    crossbar([0, -0.36, -0.19], 0.62, 0.024, STEEL),
    pair(
      tube([
        [0.4, 0, 0],
        [0.4, 0, -0.19],
        [0.4, -0.36, -0.19],
      ]),
      tube(
        [
          [0.17, -0.39, 0.16],
          [0.21, -0.38, 0.08],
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
    setup: ARMS_ALONG_BENCH,
    mistakes: { backArches: ARCHES_AT_THE_TOP, feetTooFarOut: FEET_TOO_FAR },
  },
  "dumbbell-hip-thrust": {
    ...THRUST,
    setup: { ...AGAINST_BENCH, ...DUMBBELL_ON_HIPS, stance: 0.15 },
    props: [BENCH, dumbbellOnHips()],
    mistakes: { hipsStayLow: HIPS_STAY_LOW, backArches: ARCHES_AT_THE_TOP, feetTooFarOut: FEET_TOO_FAR },
  },
  "barbell-hip-thrust": {
    ...THRUST,
    start: { by: barOverHips(), lines: ["roll", "lean", "feet"] },
    setup: { ...AGAINST_BENCH, ...BAR_ON_HIPS },
    props: [BENCH, ...paddedBarbell()],
    guide: "path",
    mistakes: {
      backArches: ARCHES_AT_THE_TOP,
      hipsStayLow: HIPS_STAY_LOW,
      feetTooFarOut: FEET_TOO_FAR,
    },
  },
  "single-leg-hip-thrust": {
    ...THRUST,
    setup: { ...ARMS_ALONG_BENCH, legR: "angles", stance: 0.09, kneeR: 95 },
    keys: [
      { ...LOWERED, hipR: 105 },
      { ...LEVEL, hipR: 80 },
    ],
    mistakes: { oneHipDrops: ONE_HIP_DROPS, hipsStayLow: HIPS_STAY_LOW },
  },
  "machine-hip-thrust": {
    ...THRUST,
    setup: {
      support: { on: "chest", height: LOW_BENCH + PLATFORM, pivot: "chest" },
      ...ARMS_CROSSED,
      stance: 0.19,
      footY: PLATFORM,
      footZ: 0.54,
    },
    keys: [{ ...LOWERED, pitch: -52 }, LEVEL],
    props: [hipThrustMachine()],
    mistakes: { hipsStayLow: HIPS_STAY_LOW, kneesCave: KNEES_FALL_IN },
  },
  "smith-machine-hip-thrust": {
    ...THRUST,
    setup: { ...ruled(AGAINST_BENCH, keep("hand", "z", "handUp")), ...BAR_ON_HIPS },
    keys: [{ ...LOWERED, pitch: -54 }, LEVEL],
    props: [BENCH, smithMachine(), BAR_PAD],
    views: [
      [50, 16],
      [75, 6],
    ],
    guide: "path",
    mistakes: { hipsStayLow: HIPS_STAY_LOW, backArches: ARCHES_AT_THE_TOP },
  },
};
