/** The bar comes down another way than it went up, so these play as cycles. */
import {
  atStart,
  BACK_ARCHES,
  BACK_ROUNDS,
  barbell,
  cycleOf,
  offTheFloor,
  SIDE,
  STANDING,
  touch,
  type Film,
  type Films,
  type Mistake,
  type Pose,
  type Setup,
} from "../kit";
import { BAR_ON_FLOOR } from "./deadlifts";

const SECONDS_PER_KEY = 0.3;

/** One rep's keys: up to the `catching` one, and from there back towards the first. Each half of the cycle is a rep. */
function reps(pull: readonly [Pose, ...Pose[]], catching: Pose, finish: readonly Pose[]) {
  const rep = [...pull, catching, ...finish];
  return {
    ...cycleOf(2 * rep.length * SECONDS_PER_KEY),
    play: "cycle",
    peak: pull.length / (2 * rep.length),
    keys: [...rep, ...rep, pull[0]],
    views: [
      [115, 8],
      [35, 8],
    ],
    guide: "path",
  } satisfies Partial<Film>;
}

/** The fingers are loose, so that the bar can turn over. */
const CLEAN_GRIP: Setup = {
  ...STANDING,
  arms: { by: "reach", from: "world", hold: "free", stop: "front" },
  palm: 90,
  handOut: 0.33,
  handUp: -1,
  flare: 70,
  stance: 0.17,
  toeOut: 16,
};
const CLEAN = { setup: CLEAN_GRIP, props: [barbell()] };
const SNATCH = { setup: { ...CLEAN_GRIP, handOut: 0.48, stance: 0.19, toeOut: 20 }, props: [barbell()] };

const ON_THE_FLOOR: Pose = {
  knee: 92,
  pitch: 62,
  neck: -22,
  retract: -8,
  handForward: -0.1,
  settle: [touch("hand", BAR_ON_FLOOR + 0.003, "knee")],
};
const AT_THE_KNEES: Pose = { knee: 38, pitch: 48, neck: -16, handForward: -0.1 };
const AT_THE_THIGHS: Pose = { knee: 24, pitch: 6, handForward: 0.2 };
const EXTENDED: Pose = { knee: 6, pitch: -4, heel: 26, shrug: 20, handForward: 0.16 };
const ELBOWS_HIGH: Pose = {
  knee: 16,
  pitch: -4,
  heel: 22,
  shrug: 22,
  handUp: -0.42,
  handForward: 0.3,
  flare: 95,
  wrist: -20,
};
const TURNING_OVER: Pose = {
  knee: 48,
  pitch: 4,
  shrug: 14,
  handUp: -0.02,
  handForward: 0.36,
  flare: 25,
  wrist: 20,
};

const racked = (knee: number, pitch: number): Pose => ({
  knee,
  pitch,
  handUp: 0.11 - pitch * 0.004,
  handForward: 0.17,
  retract: -14,
  shrug: 8,
  flare: -56,
  wrist: 55,
});
const overhead = (knee: number, pitch: number): Pose => ({
  knee,
  pitch,
  handUp: 1,
  handForward: -0.04,
  shrug: 22,
  flare: 60,
  wrist: 20,
  neck: -pitch / 3,
});
const RACKED = racked(5, -2);
const IN_THE_HOLE = { ...racked(118, 20), kneeOut: 4, flare: -70 };
const PAST_THE_FACE: Pose = {
  knee: 46,
  pitch: 2,
  shrug: 18,
  handUp: 0.4,
  handForward: 0.34,
  flare: 55,
  wrist: 10,
};

const HANG_PULL = [AT_THE_KNEES, AT_THE_KNEES, EXTENDED, ELBOWS_HIGH] as const;
const PULL = [ON_THE_FLOOR, ON_THE_FLOOR, AT_THE_KNEES, EXTENDED, ELBOWS_HIGH] as const;
const TO_THE_THIGHS: Pose[] = [
  { ...TURNING_OVER, knee: 12, pitch: -2, shrug: 6 },
  { ...ELBOWS_HIGH, heel: 0, shrug: 8, handUp: -0.55, flare: 70 },
  AT_THE_THIGHS,
];
const OFF_THE_SHOULDERS = [RACKED, RACKED, ...TO_THE_THIGHS];
const FROM_OVERHEAD = [
  overhead(5, 2),
  overhead(5, 2),
  { ...PAST_THE_FACE, knee: 10, pitch: -2 },
  ...TO_THE_THIGHS.slice(1),
  AT_THE_KNEES,
];

const SPLIT = { footZL: 0.36, footZR: -0.4, heelR: 42 };
const JERK: Pose[] = [
  racked(44, -2),
  {
    ...PAST_THE_FACE,
    knee: 10,
    pitch: -3,
    neck: -12,
    flare: 0,
    footY: 0.04,
    footZL: 0.18,
    footZR: -0.2,
    heelR: 24,
  },
];
const FEET_BACK_IN: Pose[] = [
  { ...overhead(26, 2), ...SPLIT, footZL: 0.18, footYL: 0.04, heelR: 30 },
  { ...overhead(16, 2), ...SPLIT, footZL: 0, heelR: 26 },
  { ...overhead(8, 2), footZR: -0.2, footYR: 0.05, heelR: 16 },
];

const STARTS_ROUNDED = atStart(BACK_ROUNDS);
const ELBOWS_STAY_DOWN: Mistake = {
  end: { flare: 60, wrist: -18, hunch: 10, handForward: 0.1 },
  view: SIDE,
  guide: "elbows",
  measure: { name: "offset", of: "elbow", from: "shoulder", axis: "y", at: "peak", below: -220 },
};
const BAR_SWINGS_OUT: Mistake = {
  middle: { handForward: 0.5, pitch: -8 },
  view: SIDE,
  guide: "path",
  measure: { name: "offset", of: "hand", from: "shoulder", axis: "z", at: "middle", above: 240 },
};
const CAUGHT_IN_FRONT: Mistake = {
  end: { handForward: 0.55 },
  view: SIDE,
  guide: "path",
  measure: { name: "offset", of: "hand", from: "shoulder", axis: "z", at: "peak", above: 160 },
};
const SOFT_LOCKOUT: Mistake = {
  end: { handUp: -0.26, shrug: -10 },
  view: [15, 6],
  guide: "elbows",
  measure: { name: "elbowBend", at: "peak", above: 40 },
};

export const OLYMPIC_LIFTS: Films = {
  "hang-power-clean": {
    ...CLEAN,
    ...reps([...HANG_PULL, TURNING_OVER], racked(68, 8), OFF_THE_SHOULDERS),
    start: {
      by: offTheFloor({ caught: true }),
      until: { hinge: { knee: 6, pitch: 1, neck: 0, handForward: 0.16 } },
      lines: ["stand", "lift", "hinge"],
    },
    captions: {
      grip: "Overhand, and loose enough to turn over in the catch.",
      angle: "The bar stays close as the hips snap and the elbows whip round.",
    },
    mistakes: { elbowsDrop: ELBOWS_STAY_DOWN, barDrifts: BAR_SWINGS_OUT },
  },
  "power-clean": {
    ...CLEAN,
    ...reps([...PULL, TURNING_OVER], racked(68, 8), [...OFF_THE_SHOULDERS, AT_THE_KNEES]),
    start: { by: offTheFloor({ caught: true }), lines: ["stand", "grip"] },
    captions: {
      grip: "Knuckles down, elbows turned out over the bar.",
      angle: "The bar brushes the thighs, then rises close to the chest.",
    },
    mistakes: { backRounds: STARTS_ROUNDED, barDrifts: BAR_SWINGS_OUT, elbowsDrop: ELBOWS_STAY_DOWN },
  },
  "squat-clean": {
    ...CLEAN,
    ...reps([...PULL, { ...TURNING_OVER, knee: 70 }], IN_THE_HOLE, [
      racked(84, 16),
      racked(44, 6),
      ...OFF_THE_SHOULDERS,
      AT_THE_KNEES,
    ]),
    start: { by: offTheFloor({ caught: true }), lines: ["stand", "grip"] },
    captions: {
      grip: "Hook grip: the fingers wrap over the thumb.",
      angle: "The bar rises only to the chest: you pull yourself under it.",
    },
    mistakes: { backRounds: STARTS_ROUNDED, elbowsDrop: ELBOWS_STAY_DOWN },
  },
  "clean-and-jerk": {
    ...CLEAN,
    ...reps(
      [...PULL, { ...TURNING_OVER, knee: 70 }, IN_THE_HOLE, racked(66, 12), RACKED, RACKED, ...JERK],
      { ...overhead(4, 2), ...SPLIT, kneeL: 52 },
      [...FEET_BACK_IN, ...FROM_OVERHEAD],
    ),
    start: { by: offTheFloor({ caught: true }), lines: ["stand", "grip"] },
    captions: {
      grip: "Hook it for the pull; take a full grip for the jerk.",
      angle: "The bar goes straight up twice: to the shoulders, then overhead.",
    },
    mistakes: {
      backRounds: { ...STARTS_ROUNDED, start: { round: 34, hunch: 8 } },
      backArches: { ...BACK_ARCHES, end: { round: -34, pitch: -10 } },
    },
  },
  "power-snatch": {
    ...SNATCH,
    ...reps([...PULL, PAST_THE_FACE], overhead(66, 14), FROM_OVERHEAD),
    start: { by: offTheFloor({ caught: true }), lines: ["stand", "grip"] },
    captions: {
      grip: "So wide that, standing, the bar meets your hip crease.",
      angle: "One close pull takes the bar from the floor to locked arms.",
    },
    mistakes: { backRounds: STARTS_ROUNDED, barDrifts: CAUGHT_IN_FRONT },
  },
  snatch: {
    ...SNATCH,
    ...reps([...PULL, { ...PAST_THE_FACE, knee: 76, pitch: 8 }], { ...overhead(120, 26), kneeOut: 4 }, [
      overhead(112, 26),
      overhead(62, 16),
      ...FROM_OVERHEAD,
    ]),
    start: { by: offTheFloor({ caught: true }), lines: ["stand", "grip"] },
    captions: {
      grip: "A wide hook grip, with the fingers over the thumb.",
      angle: "The bar stays close, and ends over the middle of the foot.",
    },
    mistakes: { barDrifts: CAUGHT_IN_FRONT, elbowsBend: SOFT_LOCKOUT },
  },
};
