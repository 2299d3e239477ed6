import {
  ARMS_DOWN,
  at,
  BENCH_HEIGHT,
  block,
  downToFloor,
  flatBench,
  HIPS_DOWN,
  HIPS_STAY_LOW,
  LIFT_FIRST,
  LOWER_FIRST,
  ONE_HIP_DROPS,
  PADDED,
  ruled,
  SHOULDERS_ON_FLOOR,
  SIDE,
  stopsShort,
  touch,
  withPalmsOnFloor,
  type Films,
  type Mistake,
  type Pose,
} from "../kit";

const LYING = withPalmsOnFloor(SHOULDERS_ON_FLOOR);

/** Where the left and the right heel are at each key. Every second key has one of them in the air. */
const HEEL_STEPS = [
  [0.5, 0.5],
  [0.57, 0.5],
  [0.64, 0.5],
  [0.64, 0.64],
  [0.64, 0.78],
  [0.76, 0.78],
  [0.88, 0.78],
  [0.88, 0.83],
  [0.88, 0.88],
] as const;

const WALKOUT = HEEL_STEPS.map(([footZL, footZR], index): Pose => ({
  footZL,
  footZR,
  footYL: index % 4 === 1 ? 0.05 : 0,
  footYR: index % 4 === 3 ? 0.05 : 0,
  pitch: -116 + index * 1.6,
}));

const KNEES_SPLAY: Mistake = {
  end: { kneeOut: 34, toeOut: 22 },
  view: [165, 30],
  guide: "knees",
  measure: { name: "kneeWidth", above: 360 },
};

const TOWEL = 0.01;

export const HAMSTRING_BRIDGES: Films = {
  "hamstring-walkout": {
    start: { by: downToFloor(), until: { lift: { ...HIPS_DOWN, toes: 0 } }, lines: ["sit", "lift"] },
    tempo: { out: 3.2, pause: 0.5, back: 3.2, rest: 0.4 },
    effort: "steady",
    setup: { ...LYING, toes: 38, toeOut: 3, neck: 30 },
    keys: WALKOUT,
    props: [],
    views: [[60, 3], SIDE],
    guide: "hips",
    focus: "ankleL",
    captions: { angle: "The hips stay off the floor, however far the heels walk out." },
    mistakes: {
      hipsSag: {
        middle: { pitch: 11 },
        end: { pitch: 11 },
        view: SIDE,
        guide: "hips",
        measure: { name: "hipFlexion", at: "middle", above: 22 },
      },
      kneesSplayOutward: {
        ...KNEES_SPLAY,
        start: { kneeOut: 20 },
        end: undefined,
        always: { toeOut: 26 },
        view: [10, 24],
      },
    },
  },
  "hamstring-bridge": {
    ...LIFT_FIRST,
    start: {
      by: downToFloor(),
      until: {
        heels: {
          ...ARMS_DOWN,
          spread: 20,
          raise: 4,
          support: LYING.support,
          hipZ: -0.24,
          footY: 0,
          footZ: 0.26,
          slope: 0,
        },
        over: { support: LYING.support, footY: 0.5, footZ: 0.42, slope: 40 },
      },
      lines: ["sit", "heels"],
      retraces: true,
    },
    setup: {
      ...ruled(LYING, touch("foot", BENCH_HEIGHT, "footY")),
      footY: 0.48,
      footZ: 0.79,
      slope: 65,
      toeOut: 3,
      stance: 0.11,
    },
    keys: [HIPS_DOWN, { pitch: -118, neck: 34 }],
    props: [flatBench({ under: [0, 0, 0.8], across: true })],
    views: [[66, 2], SIDE],
    guide: "hips",
    captions: { angle: "The heels press down until knees, hips and shoulders line up." },
    mistakes: {
      hipsStayLow: HIPS_STAY_LOW,
      kneesSplayOutward: KNEES_SPLAY,
    },
  },
  "sliding-leg-curl": {
    ...LOWER_FIRST,
    start: {
      by: downToFloor(),
      until: { lift: { ...HIPS_DOWN, hip: 135, knee: 100 } },
      lines: ["sit", "lift"],
    },
    setup: { ...ruled(LYING, touch("heel", TOWEL, "hip")), legs: "plumb", hipOut: 1, ankle: 5 },
    keys: [
      { pitch: -116, neck: 30, hip: 115, knee: 105, ankle: 12 },
      { pitch: -109, hip: 104, knee: 62 },
      { pitch: -99, hip: 92, knee: 18, ankle: -5 },
    ],
    props: [
      block(at("heel", { tilt: 0, y: TOWEL / 2 }), [0.46, TOWEL, 0.26], {
        ...PADDED,
        finish: "band",
        name: "towel",
      }),
    ],
    views: [[60, 3], SIDE],
    guide: "hips",
    focus: "ankle",
    captions: { angle: "The hips stay up as the heels slide out and back in." },
    mistakes: {
      hipsSag: {
        start: { pitch: 20 },
        end: { pitch: 5 },
        view: SIDE,
        guide: "hips",
        measure: { name: "hipFlexion", above: 28 },
      },
      stopsShort: stopsShort({ name: "kneeBend", above: 50 }, "knees", 0.3),
    },
  },
  "single-leg-hamstring-bridge": {
    ...LIFT_FIRST,
    start: {
      by: downToFloor(),
      until: { knee: { legR: "planted", footZR: 0.55, toesR: 0 } },
      lines: ["sit", "knee"],
    },
    setup: { ...LYING, legR: "plumb", kneeR: 90, stance: 0.09, footZ: 0.76, toes: 45, toeOut: 3 },
    keys: [
      { ...HIPS_DOWN, hipR: 178 },
      { pitch: -113, neck: 28, hipR: 172 },
    ],
    props: [],
    views: [[60, 3], SIDE],
    guide: "hips",
    captions: { angle: "The working knee stays nearly straight as the heel lifts the hips." },
    mistakes: {
      hipsStayLow: stopsShort({ name: "offset", of: "hips", axis: "y", below: 70 }, "hips", 0.25),
      oneHipDrops: ONE_HIP_DROPS,
    },
  },
};
