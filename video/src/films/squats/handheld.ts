/** Squats with empty hands, dumbbells, kettlebells or a band. */
import {
  ARMS_AHEAD,
  ARMS_HANGING,
  at,
  BACK_ROUNDS,
  BAND_AT_SHOULDERS,
  bandUnderFeet,
  BELL_AT_CHEST,
  block,
  box,
  cuppedDumbbell,
  DUMBBELL_AT_CHEST,
  dumbbells,
  FRONT,
  GOBLET_DUMBBELL,
  group,
  kettlebell,
  KNEES_CAVE,
  offAStand,
  offTheFloor,
  ontoBand,
  PADDED,
  SIDE,
  SQUARE,
  STANDING,
  stepIn,
  type Films,
  type Pose,
} from "../kit";
import { CHEST_DROPS, HALF_SQUAT, KNEES_KNOCK, ONTO_THE_TOES, SQUAT, SQUAT_STANCE } from "./squatting";

const UPRIGHT_SQUAT: Pose[] = [{ knee: 5 }, { knee: 122, pitch: 27, neck: -12, kneeOut: 6 }];
const FISTS_AT_CHEST = { by: "reach", from: "chest", hold: "free" } as const;
const RACKED = { handOut: 0.09, handUp: 0.04, handForward: 0.31, flare: 1, palm: -24 };

const ON_WEDGE = { slope: -20, footY: 0.095 };
const WEDGE = group(
  PADDED,
  block(at([0, ON_WEDGE.footY, 0], { tilt: -ON_WEDGE.slope, local: [0, -0.006, 0.07] }), [0.52, 0.012, 0.36]),
  box([0, 0, -0.08], [0.52, 0.115, 0.03]),
  box([0, 0, 0.06], [0.52, 0.064, 0.03]),
  box([0, 0, 0.07], [0.52, 0.012, 0.33]),
);

export const HANDHELD_SQUATS: Films = {
  "bodyweight-squat": {
    ...SQUAT,
    start: {
      by: stepIn(),
      lines: ["stand", "ready"],
      finish: "Stand tall after the last rep, then lower your arms.",
    },
    setup: { ...SQUAT_STANCE, ...ARMS_AHEAD },
    keys: [{ knee: 5 }, { knee: 120, pitch: 33, neck: -18, kneeOut: 4 }],
    props: [],
    guide: "knees",
    captions: { angle: "Knees and hips bend together, until the thighs are level or lower." },
    mistakes: { kneesCave: KNEES_KNOCK, heelsLift: ONTO_THE_TOES },
  },
  "goblet-squat": {
    ...SQUAT,
    start: { by: offAStand(), until: { feet: { stance: 0.14, toeOut: 10 } }, lines: ["take", "feet"] },
    setup: { ...SQUAT_STANCE, ...DUMBBELL_AT_CHEST },
    keys: UPRIGHT_SQUAT,
    props: [GOBLET_DUMBBELL],
    captions: { angle: "The dumbbell stays on the chest and over the middle of the foot." },
    mistakes: { chestDrops: CHEST_DROPS, kneesCave: KNEES_KNOCK, heelsLift: ONTO_THE_TOES },
  },
  "kettlebell-goblet-squat": {
    ...SQUAT,
    start: { by: offTheFloor(), lines: ["stand", "grip", "lift"] },
    setup: { ...SQUAT_STANCE, ...BELL_AT_CHEST },
    keys: UPRIGHT_SQUAT,
    props: [kettlebell("both", "byHorns")],
    captions: {
      grip: "A fist round each horn, elbows pointing down.",
      angle: "The bell goes straight down and up, close to the breastbone.",
    },
    mistakes: {
      weightDrifts: {
        end: { handForward: 0.45, handUp: 0.12, pitch: 6 },
        view: SIDE,
        guide: "path",
        measure: { name: "offset", of: "hand", from: "shoulder", axis: "z", above: 350 },
      },
      heelsLift: ONTO_THE_TOES,
    },
  },
  "heels-elevated-goblet-squat": {
    ...SQUAT,
    start: { by: offAStand(), until: { wedge: { ...SQUARE, footZ: 0.42 } }, lines: ["take", "wedge"] },
    setup: { ...STANDING, ...DUMBBELL_AT_CHEST, ...ON_WEDGE, stance: 0.13, toeOut: 10 },
    keys: [{ knee: 5 }, { knee: 136, pitch: 14, neck: -6, kneeOut: 8 }],
    props: [GOBLET_DUMBBELL, WEDGE],
    views: [[50, 8], SIDE],
    captions: { angle: "Raised heels let the knees travel forward and the trunk stay tall." },
    mistakes: {
      hipsRiseFirst: {
        middle: { pitch: 52, knee: -14 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", above: 35 },
      },
      stopsShort: HALF_SQUAT,
    },
  },
  "dumbbell-squat": {
    ...SQUAT,
    start: { by: offAStand(), lines: ["take", "stepBack"] },
    setup: { ...STANDING, ...ARMS_HANGING, stance: 0.14, toeOut: 10, spread: 12 },
    keys: [{ knee: 5 }, { knee: 116, pitch: 36, neck: -18, spread: 14 }],
    props: [dumbbells()],
    captions: {
      grip: "Palms face your legs, and the arms just hang.",
      angle: "The dumbbells drop straight down beside the ankles.",
    },
    mistakes: {
      backRounds: { ...BACK_ROUNDS, end: { ...BACK_ROUNDS.end, knee: -14, pitch: 8 } },
      heelsLift: ONTO_THE_TOES,
    },
  },
  "dumbbell-front-squat": {
    ...SQUAT,
    start: { by: offAStand(), lines: ["take", "stepBack", "raise"] },
    setup: {
      ...SQUAT_STANCE,
      arms: { by: "angles", from: "chest", hold: "free" },
      raise: 68,
      spread: 0,
      elbow: 145,
    },
    keys: [{ knee: 5 }, { knee: 120, pitch: 25, neck: -12, kneeOut: 4, raise: 74, elbow: 142 }],
    props: [dumbbells()],
    captions: {
      grip: "Your shoulders carry them; the hands only steady.",
      angle: "High elbows keep the dumbbells over the middle of the foot.",
    },
    mistakes: {
      elbowsDrop: {
        end: { raise: -55, elbow: -2, hunch: 8, pitch: 2 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "armRaise", below: 40 },
      },
      kneesCave: KNEES_KNOCK,
    },
  },
  "dumbbell-sumo-squat": {
    ...SQUAT,
    start: { by: offAStand(), until: { feet: { stance: 0.2, toeOut: 20 } }, lines: ["take", "feet"] },
    setup: {
      ...STANDING,
      arms: { by: "reach", from: "world", hold: "open", cupped: true },
      stance: 0.38,
      toeOut: 40,
      handOut: 0.058,
      handUp: -1,
      flare: 60,
      retract: -8,
    },
    keys: [
      { knee: 6, pitch: 4, handForward: 0.3 },
      { knee: 104, pitch: 24, neck: -14, kneeOut: 6, handForward: 0.1 },
    ],
    props: [cuppedDumbbell()],
    views: [
      [15, 8],
      [65, 6],
    ],
    guide: "knees",
    captions: { angle: "The knees open out along the toes, and the weight drops between them." },
    mistakes: {
      kneesCave: { ...KNEES_CAVE, end: { kneeOut: -62, knee: -14 } },
      chestDrops: { ...CHEST_DROPS, end: { pitch: 42, round: 10, knee: -34 } },
    },
  },
  "single-arm-kettlebell-front-squat": {
    ...SQUAT,
    start: { by: offTheFloor(), lines: ["stand", "grip", "lift"] },
    setup: {
      ...SQUAT_STANCE,
      ...RACKED,
      armL: FISTS_AT_CHEST,
      armR: ARMS_AHEAD.arms,
      planeR: 70,
      raiseR: 65,
      spreadR: 0,
      palmR: 60,
    },
    keys: UPRIGHT_SQUAT,
    props: [kettlebell("L", "racked")],
    views: [
      [15, 8],
      [75, 6],
    ],
    guide: "shoulders",
    captions: {
      grip: "Hand deep in the handle, wrist straight.",
      angle: "The shoulders stay level, though only one side is loaded.",
    },
    mistakes: {
      leansSideways: {
        end: { sideBend: 26, roll: 6, knee: -14, pitch: -5 },
        view: FRONT,
        guide: "shoulders",
        measure: { name: "shoulderTilt", above: 12 },
      },
      chestDrops: { ...CHEST_DROPS, end: { ...CHEST_DROPS.end, knee: -30 } },
    },
  },
  "double-kettlebell-front-squat": {
    ...SQUAT,
    start: { by: offTheFloor(), lines: ["stand", "grip", "lift"] },
    setup: { ...SQUAT_STANCE, ...RACKED, arms: FISTS_AT_CHEST },
    keys: UPRIGHT_SQUAT,
    props: [kettlebell("each", "racked")],
    views: [[20, 8], SIDE],
    captions: {
      grip: "Knuckles up, wrists straight, bells on the forearms.",
      angle: "The bells stay tight to the chest and over the middle of the foot.",
    },
    mistakes: {
      backRounds: { ...BACK_ROUNDS, end: { ...BACK_ROUNDS.end, knee: -20 } },
      kneesCave: KNEES_KNOCK,
    },
  },
  "band-squat": {
    ...SQUAT,
    start: { by: ontoBand(), lines: ["stand", "ready"] },
    setup: { ...SQUAT_STANCE, ...BAND_AT_SHOULDERS },
    keys: UPRIGHT_SQUAT,
    props: [bandUnderFeet({ via: [at("thigh", { local: [0.102, -0.04, 0] })] })],
    guide: "knees",
    captions: {
      grip: "Wrists straight, handles level with the shoulders.",
      angle: "The knees bend past a right angle, with the trunk tall against the pull.",
    },
    mistakes: {
      chestDrops: { ...CHEST_DROPS, end: { ...CHEST_DROPS.end, knee: -32 } },
      kneesCave: KNEES_KNOCK,
    },
  },
};
