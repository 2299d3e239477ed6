import {
  BENCH_HEIGHT,
  flatBench,
  HIPS_DOWN,
  HIPS_STAY_LOW,
  LIFT_FIRST,
  ruled,
  SHOULDERS_ON_FLOOR,
  SIDE,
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

export const HAMSTRING_BRIDGES: Films = {
  "hamstring-walkout": {
    tempo: { out: 3.2, pause: 0.5, back: 3.2, rest: 0.4 },
    effort: "steady",
    setup: { ...LYING, toes: 38, toeOut: 3, neck: 30 },
    keys: WALKOUT,
    props: [],
    views: [[55, 18], SIDE],
    guide: "hips",
    focus: "ankleL",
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
    views: [[120, 20], SIDE],
    guide: "hips",
    mistakes: {
      hipsStayLow: HIPS_STAY_LOW,
      kneesSplayOutward: KNEES_SPLAY,
    },
  },
};
