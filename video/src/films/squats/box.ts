/** Squats to a bench. The keys give `hipZ`, so that rocking back can leave the balance point. */
import {
  ARMS_AHEAD,
  BACK_ROUNDS,
  BAR_ON_BACK,
  barbell,
  BENCH_BEHIND,
  DUMBBELL_AT_CHEST,
  GOBLET_DUMBBELL,
  KNEES_CAVE,
  offAStand,
  ON_THE_BENCH,
  outOfRack,
  ROCKS_BACK,
  SIDE,
  stepIn,
  STRIDING,
  type Film,
  type Films,
  type Mistake,
  type Pose,
  type Setup,
} from "../kit";
import { SQUAT, SQUAT_STANCE } from "./squatting";

const BOX_SQUAT = {
  ...SQUAT,
  views: [[50, 10], SIDE],
  guide: "spine",
  cueMoments: [0, 0.7, 1.1],
} satisfies Partial<Film>;
const STANCE: Setup = { ...SQUAT_STANCE, ...STRIDING };

const KNEES_CAVE_ON_BENCH: Mistake = { ...KNEES_CAVE, end: { kneeOut: -36 } };

const sittingBack = (standing: number, seated: number): Pose[] => [
  { knee: 5, pitch: standing, hipZ: 0.02 },
  { knee: 98, pitch: seated, hipZ: -0.21, neck: -18, kneeOut: 4, settle: ON_THE_BENCH },
];

export const BOX_SQUATS: Films = {
  "bodyweight-box-squat": {
    ...BOX_SQUAT,
    start: {
      by: stepIn({ at: [0, 0.4] }),
      lines: ["stand", "ready"],
      finish: "Stand tall after the last rep, then lower your arms.",
    },
    setup: { ...STANCE, ...ARMS_AHEAD },
    keys: sittingBack(0, 38),
    props: [BENCH_BEHIND],
    captions: { angle: "The back stays long while the hips reach for the bench." },
    mistakes: { kneesCave: KNEES_CAVE_ON_BENCH, backRounds: BACK_ROUNDS },
  },
  "goblet-box-squat": {
    ...BOX_SQUAT,
    start: { by: offAStand(), lines: ["take", "stepBack"] },
    setup: { ...STANCE, ...DUMBBELL_AT_CHEST },
    keys: sittingBack(0, 38),
    props: [GOBLET_DUMBBELL, BENCH_BEHIND],
    captions: { angle: "The trunk keeps its lean on the bench, ready to stand." },
    mistakes: { rocksBack: ROCKS_BACK, kneesCave: KNEES_CAVE_ON_BENCH },
  },
  "barbell-box-squat": {
    ...BOX_SQUAT,
    start: { by: outOfRack({ safeties: "lean" }), lines: ["safeties", "grip", "unrack"] },
    setup: { ...STANCE, ...BAR_ON_BACK, stance: 0.25 },
    keys: sittingBack(8, 42),
    props: [barbell(), BENCH_BEHIND],
    captions: {
      grip: "Squeeze the bar and keep your elbows under it.",
      angle: "The shins stay nearly upright, and the back stays braced on the bench.",
    },
    mistakes: { rocksBack: ROCKS_BACK, backRounds: BACK_ROUNDS },
  },
};
