import {
  ARMS_DOWN,
  at,
  BAND_AT_SHOULDERS,
  BAR_ON_BACK,
  barbell,
  BENCH_HEIGHT,
  dumbbells,
  flatBench,
  HANDS_ON_HIPS,
  heldBand,
  offAStand,
  offSmithHooks,
  ontoBand,
  outOfRack,
  smithMachine,
  SQUARE,
  stepIn,
  type Films,
  type Pose,
  type Prop,
  type Setup,
} from "../kit";
import {
  BACK_KNEE_HOVERS,
  CHEST_FALLS,
  DUMBBELLS_AT_SIDES,
  HEEL_LIFTS,
  IN_THE_SMITH,
  KNEE_CAVES,
  LUNGE,
  ON_TWO_TRACKS,
  STAYS_HIGH,
  STAYS_HIGH_IN_THE_SMITH,
} from "./lunging";

const SPLIT: Setup = { ...ON_TWO_TRACKS, footZL: 0.42, footZR: -0.43 };
const SPLIT_KEYS: Pose[] = [
  { hipZ: 0.04, knee: 16, heelR: 45, pitch: 4 },
  { hipZ: 0.05, kneeL: 98, heelR: 62, pitch: 7, settle: BACK_KNEE_HOVERS },
];

const FOOT_ON_BENCH: Setup = {
  ...ON_TWO_TRACKS,
  footZL: 0.3,
  footZR: -0.78,
  footYR: BENCH_HEIGHT,
  heelR: 156,
};
const BULGARIAN_KEYS: Pose[] = [
  { kneeL: 16, hipZ: 0.03, pitch: 12 },
  { kneeL: 104, hipZ: -0.04, pitch: 20, heelR: 168 },
];
/** The feet side by side, then the back one lifted towards the bench. */
const FOOT_UP = {
  feet: { ...SQUARE, footZ: 0.3, footZR: 0.3, footYR: 0, heelR: 0, pitch: 8 },
  laces: { footZR: -0.25, footYR: 0.42, heelR: 105, hipZ: 0.2 },
};
const REAR_BENCH = flatBench({ under: [0, 0, -0.62], across: true });

/** The front foot pins its middle, and an end runs up each side of that leg. */
function bandUnderFrontFoot(): Prop {
  const sole = (x: number) => at("footL", { offset: [x, 0.009, 0] });
  return heldBand([sole(0.066), sole(0)]);
}

export const SPLIT_SQUATS: Films = {
  "split-squat": {
    ...LUNGE,
    start: {
      by: stepIn(),
      until: { arms: ARMS_DOWN },
      lines: ["stand", "arms"],
      finish: "Bring your feet together, then do the same on the other side.",
    },
    setup: { ...SPLIT, ...HANDS_ON_HIPS },
    keys: SPLIT_KEYS,
    props: [],
    captions: { angle: "The hips drop straight down, until both knees make right angles." },
    mistakes: { kneesCave: KNEE_CAVES, heelsLift: HEEL_LIFTS },
  },
  "dumbbell-split-squat": {
    ...LUNGE,
    start: { by: offAStand(), until: { feet: { ...SQUARE, footZ: 0.42 } }, lines: ["take", "feet"] },
    setup: { ...SPLIT, ...DUMBBELLS_AT_SIDES },
    keys: SPLIT_KEYS,
    props: [dumbbells()],
    captions: {
      grip: "Arms long, each dumbbell held in the middle.",
      angle: "The back knee drops under the hip and stops just off the floor.",
    },
    mistakes: { stopsShort: STAYS_HIGH, kneesCave: KNEE_CAVES, heelsLift: HEEL_LIFTS },
  },
  "bulgarian-split-squat": {
    ...LUNGE,
    start: { by: offAStand(), until: FOOT_UP, lines: ["take", "stepBack", "feet"] },
    setup: { ...FOOT_ON_BENCH, ...DUMBBELLS_AT_SIDES },
    keys: BULGARIAN_KEYS,
    props: [dumbbells(), REAR_BENCH],
    captions: {
      grip: "Grip firmly and let the dumbbells hang by your hips.",
      angle: "The front leg does the work; the back knee sinks down and back.",
    },
    mistakes: {
      heelsLift: { ...HEEL_LIFTS, end: { heelL: 38, kneeL: 14, hipZ: 0.17 } },
      kneesCave: KNEE_CAVES,
      stopsShort: STAYS_HIGH,
    },
  },
  "barbell-bulgarian-split-squat": {
    ...LUNGE,
    start: {
      by: outOfRack({ safeties: "lean", walkOut: 0.45 }),
      until: FOOT_UP,
      lines: ["safeties", "grip", "unrack", "feet"],
    },
    setup: { ...FOOT_ON_BENCH, ...BAR_ON_BACK },
    keys: BULGARIAN_KEYS,
    props: [barbell(), REAR_BENCH],
    captions: {
      grip: "An even grip keeps the bar level on one leg.",
      angle: "The front thigh comes level while its heel stays down.",
    },
    mistakes: {
      chestDrops: { ...CHEST_FALLS, end: { pitch: 30, round: 8 } },
      kneesCave: KNEE_CAVES,
    },
  },
  "band-split-squat": {
    ...LUNGE,
    start: { by: ontoBand(), lines: ["stand", "ready"] },
    setup: { ...SPLIT, ...BAND_AT_SHOULDERS },
    keys: SPLIT_KEYS,
    props: [bandUnderFrontFoot()],
    captions: {
      grip: "Keep the handles at your shoulders, elbows down.",
      angle: "The hips sink straight down, with the band upright beside the front leg.",
    },
    mistakes: { chestDrops: CHEST_FALLS, kneesCave: KNEE_CAVES },
  },
  "smith-machine-bulgarian-split-squat": {
    ...LUNGE,
    ...IN_THE_SMITH,
    start: {
      by: offSmithHooks(),
      until: { feet: { ...SQUARE, ...IN_THE_SMITH.setup, footZL: 0.3, footZR: -0.1, pitch: 12 } },
      lines: ["stops", "grip", "unrack", "feet"],
    },
    setup: { ...FOOT_ON_BENCH, ...IN_THE_SMITH.setup },
    keys: [
      { kneeL: 16, hipZ: 0.05, pitch: 12 },
      { kneeL: 104, hipZ: -0.04, pitch: 18, heelR: 168 },
    ],
    props: [smithMachine(), REAR_BENCH],
    captions: {
      grip: "Hold the hooks open with your wrists all set.",
      angle: "The front shin stays nearly upright as the hips sink.",
    },
    mistakes: { stopsShort: STAYS_HIGH_IN_THE_SMITH, kneesCave: KNEE_CAVES },
  },
};
