/** Lunges that step forwards or back. */
import {
  BACK_ROUNDS,
  BAR_ON_BACK,
  barbell,
  BELL_AT_CHEST,
  cycleOf,
  DUMBBELL_AT_CHEST,
  dumbbells,
  GOBLET_DUMBBELL,
  HANDS_ON_HIPS,
  kettlebell,
  smithMachine,
  touch,
  walking,
  type Films,
  type Pose,
} from "../kit";
import {
  BACK_KNEE_HOVERS,
  CHEST_FALLS,
  DUMBBELLS_AT_SIDES,
  HANDS_CLASPED,
  HEEL_LIFTS,
  IN_THE_SMITH,
  KNEE_CAVES,
  LUNGE,
  ON_TWO_TRACKS,
  STAYS_HIGH,
  STAYS_HIGH_IN_THE_SMITH,
  STEPPED_LUNGE,
} from "./lunging";

const STRIDE = 0.85;

const STEP_BACK: Pose[] = [
  { hipZ: 0.04, pitch: 3 },
  { hipZ: 0, hipX: 0.03, pitch: 7, kneeL: 18, footZR: -0.2, footYR: 0.06, heelR: 22 },
  { hipZ: -0.1, hipX: 0.03, pitch: 12, kneeL: 36, footZR: -0.6, footYR: 0.08, heelR: 42 },
  { hipZ: -0.27, pitch: 12, kneeL: 58, footZR: -STRIDE, heelR: 52 },
  { hipZ: -0.35, pitch: 10, kneeL: 98, footZR: -STRIDE, heelR: 62, settle: BACK_KNEE_HOVERS },
];

const STEP_FORWARD: Pose[] = [
  { hipZ: 0.04 },
  { hipZ: 0.07, hipX: -0.03, kneeR: 8, footZL: 0.18, footYL: 0.13 },
  { hipZ: 0.19, hipX: -0.02, kneeR: 12, footZL: 0.6, footYL: 0.11, toesL: 14, heelR: 8 },
  { hipZ: 0.38, knee: 22, footZL: STRIDE, toesL: 12, heelR: 36, pitch: 3 },
  { hipZ: 0.48, kneeL: 98, footZL: STRIDE, heelR: 62, pitch: 5, settle: BACK_KNEE_HOVERS },
];

export const STEPPING_LUNGES: Films = {
  "reverse-lunge": {
    ...STEPPED_LUNGE,
    setup: { ...ON_TWO_TRACKS, ...HANDS_CLASPED },
    keys: STEP_BACK,
    props: [],
    mistakes: { chestDrops: CHEST_FALLS, kneesCave: KNEE_CAVES },
  },
  "dumbbell-reverse-lunge": {
    ...STEPPED_LUNGE,
    setup: { ...ON_TWO_TRACKS, ...DUMBBELLS_AT_SIDES },
    keys: STEP_BACK,
    props: [dumbbells()],
    mistakes: {
      backRounds: { ...BACK_ROUNDS, end: { ...BACK_ROUNDS.end, pitch: 12 } },
      stopsShort: STAYS_HIGH,
    },
  },
  "barbell-reverse-lunge": {
    ...STEPPED_LUNGE,
    setup: { ...ON_TWO_TRACKS, ...BAR_ON_BACK },
    keys: STEP_BACK,
    props: [barbell()],
    mistakes: { chestDrops: CHEST_FALLS, kneesCave: KNEE_CAVES },
  },
  "forward-lunge": {
    ...STEPPED_LUNGE,
    setup: { ...ON_TWO_TRACKS, ...HANDS_ON_HIPS },
    keys: STEP_FORWARD,
    props: [],
    mistakes: { heelsLift: HEEL_LIFTS, chestDrops: CHEST_FALLS },
  },
  "walking-lunge": {
    ...LUNGE,
    ...cycleOf(5.6),
    ...walking(
      STRIDE,
      [
        { hipZ: 0.02, footZL: 0, footZR: 0, footYL: 0.1, kneeR: 12, pitch: 4 },
        { hipZ: 0.32, footZL: STRIDE, footZR: 0, heelR: 32, knee: 18, pitch: 4 },
        { hipZ: 0.48, footZL: STRIDE, footZR: 0, heelR: 62, kneeL: 98, pitch: 8, settle: BACK_KNEE_HOVERS },
        { hipZ: 0.66, footZL: STRIDE, footZR: 0, heelR: 55, kneeL: 55, pitch: 14 },
      ],
      2,
    ),
    setup: { ...ON_TWO_TRACKS, ...DUMBBELLS_AT_SIDES },
    props: [dumbbells()],
    mistakes: {
      kneesCave: KNEE_CAVES,
      chestDrops: { ...CHEST_FALLS, end: { ...CHEST_FALLS.end, spread: 3 } },
    },
  },
  "goblet-curtsy-lunge": {
    ...STEPPED_LUNGE,
    setup: { ...ON_TWO_TRACKS, ...DUMBBELL_AT_CHEST },
    keys: [
      { hipZ: 0.02 },
      { hipZ: 0, hipX: 0.04, pitch: 5, kneeL: 18, footZR: -0.22, footYR: 0.06, heelR: 22, stanceR: 0.07 },
      {
        hipZ: -0.08,
        hipX: 0.08,
        pitch: 10,
        kneeL: 36,
        footZR: -0.52,
        footYR: 0.07,
        heelR: 42,
        stanceR: -0.17,
        toeOutR: 12,
        kneeOutR: -12,
      },
      {
        hipZ: -0.18,
        hipX: 0.11,
        pitch: 12,
        kneeL: 58,
        footZR: -0.68,
        heelR: 52,
        stanceR: -0.44,
        toeOutR: 22,
        kneeOutR: -26,
      },
      {
        hipZ: -0.25,
        hipX: 0.14,
        pitch: 14,
        kneeL: 98,
        footZR: -0.68,
        heelR: 62,
        stanceR: -0.44,
        toeOutR: 22,
        kneeOutR: -26,
        settle: [touch("kneeR", 0.07, "kneeL")],
      },
    ],
    props: [GOBLET_DUMBBELL],
    views: [
      [0, 12],
      [55, 10],
    ],
    mistakes: {
      hipsTwist: {
        end: { yaw: -42 },
        view: [0, 18],
        guide: "hips",
        measure: { name: "hipTurn", above: 20 },
      },
      kneesCave: KNEE_CAVES,
    },
  },
  "kettlebell-reverse-lunge": {
    ...STEPPED_LUNGE,
    setup: { ...ON_TWO_TRACKS, ...BELL_AT_CHEST },
    keys: STEP_BACK,
    props: [kettlebell("both", "byHorns")],
    mistakes: {
      chestDrops: { ...CHEST_FALLS, end: { pitch: 30, round: 8, kneeL: -16, handUp: 0.14 } },
      kneesCave: KNEE_CAVES,
    },
  },
  "dumbbell-lunge": {
    ...STEPPED_LUNGE,
    setup: { ...ON_TWO_TRACKS, ...DUMBBELLS_AT_SIDES },
    keys: STEP_FORWARD,
    props: [dumbbells()],
    mistakes: { heelsLift: HEEL_LIFTS, chestDrops: CHEST_FALLS, kneesCave: KNEE_CAVES },
  },
  "barbell-lunge": {
    ...STEPPED_LUNGE,
    setup: { ...ON_TWO_TRACKS, ...BAR_ON_BACK, pitch: 4 },
    keys: STEP_FORWARD,
    props: [barbell()],
    mistakes: { chestDrops: CHEST_FALLS, heelsLift: HEEL_LIFTS },
  },
  "smith-machine-reverse-lunge": {
    ...STEPPED_LUNGE,
    ...IN_THE_SMITH,
    keys: [
      { hipZ: -0.2, pitch: 3, knee: 8 },
      { hipZ: -0.22, pitch: 7, kneeL: 18, footZR: -0.25, footYR: 0.06, heelR: 22 },
      { hipZ: -0.25, pitch: 10, kneeL: 32, footZR: -0.6, footYR: 0.08, heelR: 42 },
      { hipZ: -0.27, pitch: 13, kneeL: 58, footZR: -STRIDE, heelR: 52 },
      { hipZ: -0.3, pitch: 17, kneeL: 98, footZR: -STRIDE, heelR: 62, settle: BACK_KNEE_HOVERS },
    ],
    props: [smithMachine()],
    mistakes: { stopsShort: STAYS_HIGH_IN_THE_SMITH, kneesCave: KNEE_CAVES },
  },
};
