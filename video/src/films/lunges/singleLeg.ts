/** Step-ups, and squats with the other foot in the air. */
import {
  ARMS_AHEAD,
  ARMS_DOWN,
  balance,
  BENCH_BEHIND,
  BENCH_HEIGHT,
  dumbbells,
  flatBench,
  HANDS_ON_HIPS,
  KNEES_CAVE,
  LIFT_FIRST,
  offAStand,
  ON_THE_BENCH,
  onOneLeg,
  ROCKS_BACK,
  ruled,
  SIDE,
  SQUARE,
  stepIn,
  stopsShort,
  STRIDING,
  thenTurn,
  touch,
  type Film,
  type Films,
  type Mistake,
  type Setup,
} from "../kit";
import { CHEST_FALLS, DUMBBELLS_AT_SIDES, HEEL_LIFTS, LUNGE, ON_TWO_TRACKS } from "./lunging";

const FOOT_ON_TOP: Setup = { ...ON_TWO_TRACKS, footYL: BENCH_HEIGHT, footZL: 0.4 };
const STEP_UP = {
  ...LUNGE,
  ...LIFT_FIRST,
  keys: [
    { hipZ: 0.1, pitch: 14 },
    { hipZ: 0.26, pitch: 22, kneeL: 88, heelR: 40, footYR: 0.06 },
    { hipZ: 0.37, pitch: 14, kneeL: 45, heelR: 30, footYR: 0.48, footZR: 0.04 },
    { hipZ: 0.44, footYR: BENCH_HEIGHT + 0.003, footZR: 0.4 },
  ],
} satisfies Partial<Film>;
const BENCH_AHEAD = flatBench({ under: [0, 0, 0.47], across: true });
const TOP_KNEE_CAVES: Mistake = { ...KNEES_CAVE, end: undefined, middle: { kneeOutL: -38 } };

const ON_LEFT_LEG: Setup = { ...onOneLeg("L"), ...ARMS_AHEAD, legR: "plumb", hipOutR: 6, toeOut: 4 };
/** The free leg swings aside, as it does when the standing knee falls in towards it. */
const STANDING_KNEE_CAVES: Mistake = { ...KNEES_CAVE, end: { kneeOutL: -30, kneeL: -12, hipOutR: 16 } };

export const SINGLE_LEG_SQUATS: Films = {
  "step-up": {
    ...STEP_UP,
    start: {
      by: stepIn(),
      until: { feet: SQUARE },
      lines: ["stand", "feet"],
      finish: "Step down softly, take the top foot off, then change sides.",
    },
    setup: { ...FOOT_ON_TOP, ...HANDS_ON_HIPS },
    props: [BENCH_AHEAD],
    captions: { angle: "The top leg lifts you; the lower foot does not push off." },
    mistakes: {
      kneesCave: TOP_KNEE_CAVES,
      stopsShort: {
        end: { knee: 55, pitch: 22, hipZ: -0.16 },
        view: SIDE,
        guide: "knees",
        measure: { name: "kneeBend", at: "peak", above: 30 },
      },
    },
  },
  "dumbbell-step-up": {
    ...STEP_UP,
    start: { by: thenTurn(offAStand()), until: { feet: SQUARE }, lines: ["take", "turn", "feet"] },
    setup: { ...FOOT_ON_TOP, ...DUMBBELLS_AT_SIDES },
    props: [dumbbells(), BENCH_AHEAD],
    captions: {
      grip: "Hold the dumbbells clear of the bench, palms in.",
      angle: "Lean over the top foot, then straighten that knee fully.",
    },
    mistakes: {
      chestDrops: {
        ...CHEST_FALLS,
        end: undefined,
        start: { pitch: 20 },
        middle: { pitch: 32, round: 8, hipZ: -0.06 },
      },
      kneesCave: TOP_KNEE_CAVES,
    },
  },
  "single-leg-box-squat": {
    ...LUNGE,
    start: {
      by: stepIn({ at: [0, 0.4] }),
      lines: ["stand", "ready"],
      finish: "Stand tall, put the free foot down, then change sides.",
    },
    setup: { ...ON_LEFT_LEG, ...ruled(STRIDING, balance("hipX", "x")) },
    keys: [
      { knee: 5, hipZ: 0.01, hipR: 25 },
      { knee: 98, hipZ: -0.22, pitch: 38, neck: -20, hipR: 74, kneeR: 8, settle: ON_THE_BENCH },
    ],
    props: [BENCH_BEHIND],
    captions: { angle: "The hips go back to the bench slowly, with no drop at the end." },
    mistakes: {
      kneesCave: { ...KNEES_CAVE, end: { kneeOutL: -26, hipOutR: 16 } },
      rocksBack: ROCKS_BACK,
    },
  },
  "skater-squat": {
    ...LUNGE,
    start: {
      by: stepIn(),
      until: { arms: ARMS_DOWN },
      lines: ["stand", "arms"],
      finish: "Stand tall, put the free foot down, then change sides.",
    },
    setup: { ...ON_LEFT_LEG, ankleR: -20 },
    keys: [
      { kneeL: 6, pitch: 4, hipR: -4, kneeR: 80 },
      { kneeL: 110, pitch: 48, neck: -26, hipR: -14, kneeR: 105, settle: [touch("kneeR", 0.05, "kneeL")] },
    ],
    props: [],
    captions: { angle: "The chest leans over the standing knee as the back knee nears the floor." },
    mistakes: {
      kneesCave: STANDING_KNEE_CAVES,
      stopsShort: stopsShort({ name: "kneeBend", side: "L", below: 75 }, "knees", 0.45),
    },
  },
  "pistol-squat": {
    ...LUNGE,
    start: {
      by: stepIn(),
      until: { arms: ARMS_DOWN },
      lines: ["stand", "arms"],
      finish: "Stand tall, put the free foot down, then change sides.",
    },
    setup: ON_LEFT_LEG,
    keys: [
      { kneeL: 5, hipR: 35 },
      { kneeL: 78, pitch: 26, neck: -12, hipR: 60 },
      { kneeL: 136, pitch: 38, round: 18, neck: -26, hipR: 86 },
    ],
    props: [],
    captions: { angle: "The knee travels well forward while its heel stays down." },
    mistakes: {
      heelsLift: { ...HEEL_LIFTS, end: { heelL: 38, kneeL: 6, pitch: -14 } },
      kneesCave: STANDING_KNEE_CAVES,
    },
  },
};
