import {
  atStart,
  BACK_ROUNDS,
  barbell,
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

/** The fingers are loose, so that the bar can turn over onto the shoulders. */
const OVER_THE_BAR: Setup = {
  ...STANDING,
  arms: { by: "reach", from: "world", hold: "free", stop: "front" },
  palm: 90,
  handOut: 0.33,
  handUp: -1,
  flare: 70,
  stance: 0.15,
  toeOut: 12,
};

const AT_THE_KNEES: Pose = { knee: 38, pitch: 48, neck: -16, handForward: -0.1 };
const RACKED: Pose = { handUp: 0.11, handForward: 0.17, retract: -14, shrug: 8, flare: -56, wrist: 55 };
const FROM_THE_KNEES: Pose[] = [
  AT_THE_KNEES,
  { knee: 6, pitch: -4, heel: 26, shrug: 20, handForward: 0.16 },
  { knee: 16, pitch: -4, heel: 22, shrug: 22, handUp: -0.42, handForward: 0.3, flare: 95, wrist: -20 },
  { knee: 48, pitch: 4, shrug: 14, handUp: -0.02, handForward: 0.36, flare: 25, wrist: 20 },
  { ...RACKED, knee: 68, pitch: 8 },
  { ...RACKED, knee: 5, pitch: -2 },
];

const CLEAN = {
  effort: "out",
  setup: OVER_THE_BAR,
  props: [barbell()],
  views: [
    [115, 8],
    [35, 8],
  ],
  guide: "path",
} satisfies Partial<Film>;

const ELBOWS_STAY_DOWN: Mistake = {
  end: { flare: 60, wrist: -18, hunch: 10, handForward: 0.1 },
  view: SIDE,
  guide: "elbows",
  measure: { name: "offset", of: "elbow", from: "shoulder", axis: "y", at: "peak", below: -240 },
};
const BAR_SWINGS_OUT: Mistake = {
  middle: { handForward: 0.5, pitch: -8 },
  view: SIDE,
  guide: "path",
  measure: { name: "offset", of: "hand", from: "shoulder", axis: "z", above: 320 },
};

export const CLEANS: Films = {
  "hang-power-clean": {
    ...CLEAN,
    tempo: { out: 1.5, pause: 0.8, back: 2.2, rest: 0.7 },
    keys: FROM_THE_KNEES,
    mistakes: { elbowsDrop: ELBOWS_STAY_DOWN, barDrifts: BAR_SWINGS_OUT },
  },
  "power-clean": {
    ...CLEAN,
    tempo: { out: 1.8, pause: 0.8, back: 2.8, rest: 0.8 },
    keys: [
      {
        knee: 88,
        pitch: 62,
        neck: -22,
        retract: -8,
        handForward: -0.1,
        settle: [touch("hand", BAR_ON_FLOOR, "knee")],
      },
      ...FROM_THE_KNEES,
    ],
    mistakes: { backRounds: atStart(BACK_ROUNDS), barDrifts: BAR_SWINGS_OUT, elbowsDrop: ELBOWS_STAY_DOWN },
  },
};
