import {
  alternating,
  ARMS_AHEAD,
  BACK_ROUNDS,
  bend,
  cycleOf,
  DUMBBELL_AT_CHEST,
  GOBLET_DUMBBELL,
  offAStand,
  STANDING,
  stepIn,
  type Film,
  type Films,
  type Mistake,
  type Setup,
} from "../kit";
import { HANDS_CLASPED, HEEL_LIFTS, KNEE_CAVES, LUNGE, STEPPED_LUNGE } from "./lunging";

/** The hips go as far over the bent leg as leaves the other one straight. */
const OTHER_LEG_LONG = [bend("knee", "hipX", "R")];
const VIEWS = [
  [0, 8],
  [55, 8],
] as const;

const FEET_TOGETHER: Setup = { ...STANDING, stance: 0.08, toeOut: 5 };
const SIDE_STEP = {
  ...STEPPED_LUNGE,
  keys: [
    {},
    { hipX: 0.02, kneeR: 8, stanceL: 0.24, footYL: 0.09, pitch: 4 },
    { hipX: 0.18, kneeR: 8, stanceL: 0.62, footYL: 0.07, pitch: 8 },
    { hipX: 0.42, kneeL: 45, stanceL: 0.85, pitch: 18, neck: -8, settle: OTHER_LEG_LONG },
    { hipX: 0.62, kneeL: 102, stanceL: 0.85, pitch: 38, neck: -20, kneeOutL: 6, settle: OTHER_LEG_LONG },
  ],
  views: VIEWS,
} satisfies Partial<Film>;

const BENT_LEG_HEEL_LIFTS: Mistake = {
  ...HEEL_LIFTS,
  end: { heelL: 38, kneeL: 8, pitch: -10 },
  view: [80, 4],
};

export const SIDE_LUNGES: Films = {
  "lateral-lunge": {
    ...SIDE_STEP,
    start: {
      by: stepIn(),
      lines: ["stand", "ready"],
      finish: "Bring your feet together, then do the same on the other side.",
    },
    setup: { ...FEET_TOGETHER, ...HANDS_CLASPED },
    props: [],
    captions: { angle: "One knee bends over its foot while the other leg stays long." },
    mistakes: { backRounds: BACK_ROUNDS, heelsLift: BENT_LEG_HEEL_LIFTS },
  },
  "goblet-lateral-lunge": {
    ...SIDE_STEP,
    start: { by: offAStand(), lines: ["take", "stepBack"] },
    setup: { ...FEET_TOGETHER, ...DUMBBELL_AT_CHEST },
    props: [GOBLET_DUMBBELL],
    captions: { angle: "The hips sit back behind the bent knee, with both feet flat." },
    mistakes: {
      kneesCave: { ...KNEE_CAVES, end: { kneeOutL: -52 } },
      backRounds: { ...BACK_ROUNDS, end: { round: 36, hunch: 12 } },
    },
  },
  "cossack-squat": {
    ...LUNGE,
    ...cycleOf(7.6),
    ...alternating(
      { knee: 5 },
      { hipX: 0.15, kneeL: 76, pitch: 18, neck: -8, toeOutR: 34, toesR: 12, settle: OTHER_LEG_LONG },
      { hipX: 0.33, kneeL: 128, pitch: 34, neck: -18, toeOutR: 58, toesR: 58, settle: OTHER_LEG_LONG },
    ),
    start: {
      by: stepIn(),
      lines: ["stand", "ready"],
      finish: "Come up to the middle, then step your feet back together.",
    },
    setup: { ...STANDING, ...ARMS_AHEAD, stance: 0.48, toeOut: 22 },
    props: [],
    views: [
      [0, 8],
      [28, 12],
    ],
    captions: { angle: "The bent leg keeps its heel down; the long leg turns its toes up." },
    mistakes: { heelsLift: BENT_LEG_HEEL_LIFTS, backRounds: BACK_ROUNDS },
  },
};
