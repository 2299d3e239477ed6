import {
  ARMS_DOWN,
  ARMS_HANGING,
  at,
  BACK_ROUNDS,
  band,
  bandUnderFeet,
  BAR_HANGING,
  BAR_ON_BACK,
  barbell,
  BELL_HANGING,
  bySole,
  dumbbell,
  DUMBBELL_AT_CHEST,
  dumbbells,
  GOBLET_DUMBBELL,
  HANDS_BEHIND_HEAD,
  keep,
  kettlebell,
  LOWER_FIRST,
  offAStand,
  offSmithHooks,
  offTheFloor,
  onOneLeg,
  ontoBand,
  OPEN_HANDS,
  outOfRack,
  pair,
  ruled,
  SIDE,
  smithMachine,
  SQUARE,
  STANDING,
  stepIn,
  STRIDING,
  WEIGHTS_IN_HANDS,
  type Film,
  type Films,
  type Mistake,
  type Pose,
  type Setup,
} from "../kit";
import { FROM_BEHIND, loadDrifts, SQUATS_THE_HINGE } from "./mistakes";
import { intoLoopBand } from "./starts";

const TALL: Pose = { knee: 8, pitch: 1 };
const HINGED: Pose = { knee: 28, pitch: 76, neck: -14 };
const HINGE = { ...LOWER_FIRST, views: [FROM_BEHIND, SIDE], guide: "path" } as const;
const FROM_THE_RIGHT = [-90, 4] as const;

/** They slide down the front of the legs. */
const DUMBBELLS_IN_FRONT = {
  ...BAR_HANGING,
  arms: { by: "reach", from: "world", hold: "free", stop: "front", clearance: 0.058 },
  handOut: 0.19,
  hunch: -4,
} as const;

const SQUATS_WITH_LOAD: Mistake = { ...SQUATS_THE_HINGE, end: { knee: 52, pitch: -32, handForward: 0.4 } };

const ON_LEFT_LEG: Setup = { ...onOneLeg("L"), ...OPEN_HANDS, kneeL: 14 };
const ONE_LEG_TALL: Pose = { hipR: -12, kneeR: 38, ankleR: -10 };
const ONE_LEG_HINGED: Pose = { pitch: 78, kneeL: 24, hipR: 2, kneeR: 6, neck: -8 };
const ONE_LEG_HINGE: Film = {
  ...LOWER_FIRST,
  setup: { ...ON_LEFT_LEG, spread: 62 },
  keys: [ONE_LEG_TALL, ONE_LEG_HINGED],
  props: [],
  views: [[115, 8], FROM_THE_RIGHT],
  guide: "spine",
  focus: "chest",
  mistakes: {
    hipRollsOpen: {
      end: { hipTwist: -38 },
      view: [175, 12],
      guide: "hips",
      measure: { name: "hipTilt", above: 18 },
    },
    backRounds: { ...BACK_ROUNDS, end: { ...BACK_ROUNDS.end, hipR: 14 }, view: FROM_THE_RIGHT },
  },
};

const LOADED_ONE_LEG_HINGE: Film = {
  ...ONE_LEG_HINGE,
  setup: { ...ON_LEFT_LEG, armR: ARMS_HANGING.arms, spreadL: 50, spreadR: 10, elbowR: 5 },
  keys: [ONE_LEG_TALL, { ...ONE_LEG_HINGED, pitch: 82, raiseR: -14, spreadR: 0 }],
  props: [dumbbell("R")],
  focus: "handR",
};

const GOOD_MORNING = {
  ...HINGE,
  guide: "spine",
  focus: "chest",
  mistakes: { backRounds: BACK_ROUNDS, squatsTheHinge: SQUATS_THE_HINGE },
} as const;

const KNEES_GIVE: Mistake = {
  ...SQUATS_THE_HINGE,
  end: { knee: 50, pitch: -22, handForward: 0.2 },
  measure: { name: "kneeBend", above: 40 },
};

const onChest = (x: number, y: number, z: number) => at("chest", { local: [x, y, z] });
/** A loop from the upper back, over the shoulders and through the fists, to the feet. */
const BAND_OVER_SHOULDERS = pair(
  band(
    onChest(0, 0.105, -0.108),
    onChest(0.07, 0.125, -0.085),
    onChest(0.105, 0.15, -0.02),
    onChest(0.11, 0.12, 0.07),
    "hand",
    bySole(0.062),
    at(bySole(0), { x: 0 }),
  ),
);

export const ROMANIAN_DEADLIFTS: Films = {
  "kettlebell-romanian-deadlift": {
    ...HINGE,
    start: { by: offTheFloor(), lines: ["stand", "grip", "lift"] },
    setup: { ...STANDING, ...BELL_HANGING, stance: 0.14, hunch: -4 },
    keys: [
      { ...TALL, handForward: 0.32 },
      { ...HINGED, knee: 24, pitch: 72, handForward: -0.14 },
    ],
    props: [kettlebell("both")],
    captions: {
      grip: "Both hands overhand, arms long and relaxed.",
      angle: "The hips go back, so the bell sinks close to the legs.",
    },
    mistakes: {
      backRounds: BACK_ROUNDS,
      squatsTheHinge: { ...SQUATS_THE_HINGE, end: { knee: 52, pitch: -34, handForward: 0.42 } },
    },
  },
  "dumbbell-romanian-deadlift": {
    ...HINGE,
    start: { by: offAStand(), lines: ["take", "stepBack", "raise"] },
    setup: { ...STANDING, ...DUMBBELLS_IN_FRONT },
    keys: [TALL, { ...HINGED, handForward: -0.24 }],
    props: [dumbbells()],
    captions: {
      grip: "Palms face your thighs, wrists straight.",
      angle: "The dumbbells slide down the legs as the hips go back.",
    },
    mistakes: { backRounds: BACK_ROUNDS, weightDrifts: loadDrifts("peak"), squatsTheHinge: SQUATS_WITH_LOAD },
  },
  "barbell-romanian-deadlift": {
    ...HINGE,
    start: { by: outOfRack(), lines: ["grip", "unrack"] },
    setup: { ...STANDING, ...BAR_HANGING, hunch: -4 },
    keys: [TALL, { ...HINGED, handForward: -0.24 }],
    props: [barbell()],
    captions: {
      grip: "Overhand, thumbs around, just outside the thighs.",
      angle: "The bar slides down the thighs while the shins stay upright.",
    },
    mistakes: {
      backRounds: BACK_ROUNDS,
      barDrifts: loadDrifts("peak"),
      squatsTheHinge: SQUATS_WITH_LOAD,
    },
  },
  "staggered-stance-romanian-deadlift": {
    ...HINGE,
    start: { by: offAStand(), until: { feet: SQUARE }, lines: ["take", "feet"] },
    setup: { ...STRIDING, ...DUMBBELLS_IN_FRONT, footZR: -0.36, heelR: 45, toeOut: 4 },
    keys: [
      { kneeL: 12, pitch: 3, hipZ: -0.02 },
      { kneeL: 26, pitch: 72, neck: -14, hipZ: -0.23, handForward: -0.2 },
    ],
    props: [dumbbells()],
    views: [[115, 8], FROM_THE_RIGHT],
    captions: {
      grip: "Palms face you, with the dumbbells on your thighs.",
      angle: "The front leg takes the weight; the back toes only balance.",
    },
    mistakes: {
      backRounds: BACK_ROUNDS,
      squatsTheHinge: {
        ...SQUATS_THE_HINGE,
        end: { kneeL: 50, pitch: -36, hipZ: 0.06, heelR: 14, handForward: 0.45 },
        measure: { name: "kneeBend", side: "L", above: 60 },
      },
    },
  },
  "single-leg-romanian-deadlift": {
    ...ONE_LEG_HINGE,
    start: {
      by: stepIn(),
      until: { arms: ARMS_DOWN },
      lines: ["stand", "arms"],
      finish: "Stand tall, put the free foot down, then change sides.",
    },
    captions: { angle: "Head, hips and back heel tip together, in one line." },
  },
  "dumbbell-single-leg-romanian-deadlift": {
    ...LOADED_ONE_LEG_HINGE,
    start: { by: offAStand(), until: { feet: SQUARE }, lines: ["take", "feet"] },
    captions: {
      grip: "Let it hang under the shoulder, wrist straight.",
      angle: "The back leg rises as far as the chest falls.",
    },
  },
  "smith-machine-romanian-deadlift": {
    ...HINGE,
    start: { by: offSmithHooks({ tooLow: true }), lines: ["stand", "grip", "unrack"] },
    setup: { ...ruled(STANDING, keep("hand", "z", "handForward")), ...BAR_HANGING, hunch: -4 },
    keys: [
      { ...TALL, handForward: 0.22 },
      { ...HINGED, handForward: -0.2 },
    ],
    props: [smithMachine()],
    views: [
      [145, 8],
      [70, 6],
    ],
    captions: {
      grip: "Overhand, wrists turned to keep the hooks open.",
      angle: "The rails hold the bar, so stand close and move only the hips back.",
    },
    mistakes: {
      backRounds: { ...BACK_ROUNDS, view: [75, 4] },
      standsTooFar: {
        always: { footZ: -0.26 },
        view: [75, 4],
        guide: "path",
        measure: { name: "offset", of: "hand", from: "ankle", axis: "z", above: 250 },
      },
    },
  },
  "bodyweight-good-morning": {
    ...GOOD_MORNING,
    start: {
      by: stepIn(),
      lines: ["stand", "ready"],
      finish: "Stand tall after the last rep, then lower your arms.",
    },
    setup: { ...STANDING, ...HANDS_BEHIND_HEAD, hunch: -4 },
    keys: [TALL, { ...HINGED, knee: 24, pitch: 78, neck: -6 }],
    props: [],
    captions: { angle: "The back keeps one line; all the bend is at the hips." },
  },
  "barbell-good-morning": {
    ...GOOD_MORNING,
    start: { by: outOfRack({ safeties: true, walkOut: 0.8 }), lines: ["safeties", "grip", "unrack"] },
    setup: { ...STANDING, ...BAR_ON_BACK, stance: 0.14, hunch: -4 },
    keys: [
      { ...TALL, pitch: 7 },
      { ...HINGED, pitch: 74 },
    ],
    props: [barbell({ plates: "small" })],
    captions: {
      grip: "Pull the bar down so that it cannot roll to your neck.",
      angle: "The hips go back as far as the bar goes forward, with a flat back.",
    },
  },
  "band-romanian-deadlift": {
    ...HINGE,
    start: { by: ontoBand(), lines: ["stand", "ready"] },
    setup: { ...STANDING, ...WEIGHTS_IN_HANDS, handOut: 0.26, handUp: -1, palm: 45, flare: 45, hunch: -4 },
    keys: [
      { ...TALL, handForward: 0.12 },
      { ...HINGED, handForward: -0.24 },
    ],
    props: [bandUnderFeet({ bare: true })],
    guide: "spine",
    captions: {
      angle: "The hips go back until the hamstrings stretch, with the back flat.",
    },
    mistakes: { backRounds: BACK_ROUNDS, squatsTheHinge: SQUATS_WITH_LOAD },
  },
  "dumbbell-stiff-leg-deadlift": {
    ...HINGE,
    start: { by: offAStand(), lines: ["take", "stepBack"] },
    setup: { ...STANDING, ...DUMBBELLS_IN_FRONT },
    keys: [{ knee: 5 }, { knee: 10, pitch: 90, neck: -14, handForward: -0.08 }],
    props: [dumbbells()],
    captions: {
      grip: "Overhand, with the arms hanging straight down.",
      angle: "The knees barely move, so the weights hang a little ahead of the shins.",
    },
    mistakes: { backRounds: BACK_ROUNDS, kneesBend: KNEES_GIVE },
  },
  "kettlebell-single-leg-romanian-deadlift": {
    ...LOADED_ONE_LEG_HINGE,
    start: { by: offTheFloor(), until: { feet: SQUARE }, lines: ["stand", "feet"] },
    keys: [ONE_LEG_TALL, { ...ONE_LEG_HINGED, pitch: 74, raiseR: -8, spreadR: 0 }],
    props: [kettlebell("R")],
    captions: {
      grip: "A firm grip keeps that shoulder from dropping.",
      angle: "The back stays long from head to heel as the bell sinks.",
    },
  },
  "band-good-morning": {
    ...GOOD_MORNING,
    start: { by: intoLoopBand(), lines: ["stand", "ready"] },
    setup: {
      ...STANDING,
      arms: { by: "reach", from: "chest", hold: "free" },
      handOut: 0.12,
      handUp: -0.12,
      handForward: 0.33,
      flare: 20,
      hunch: -4,
    },
    keys: [TALL, { ...HINGED, knee: 24 }],
    props: [BAND_OVER_SHOULDERS],
    captions: {
      angle: "The back stays flat as the hips go back and the band slackens.",
    },
    mistakes: {
      ...GOOD_MORNING.mistakes,
      squatsTheHinge: { ...SQUATS_THE_HINGE, end: { knee: 48, pitch: -26, handOut: 0.08, kneeOut: -4 } },
    },
  },
  "dumbbell-good-morning": {
    ...GOOD_MORNING,
    start: { by: offAStand(), lines: ["take", "stepBack"] },
    setup: { ...STANDING, ...DUMBBELL_AT_CHEST, hunch: -4 },
    keys: [TALL, { ...HINGED, knee: 24, pitch: 72 }],
    props: [GOBLET_DUMBBELL],
    captions: { angle: "The dumbbell stays on the chest, and the back stays flat under it." },
  },
};
