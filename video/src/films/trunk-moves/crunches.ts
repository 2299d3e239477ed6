import {
  alternating,
  ARMS_CROSSED,
  ARMS_RESTING,
  BACK_ARCHES,
  cycleOf,
  declineBench,
  downToFloor,
  downWithWeight,
  dumbbellAt,
  FEET_FLAT,
  HANDS_BEHIND_HEAD,
  LIFT_FIRST,
  ON_BACK,
  ON_DECLINE,
  OPEN_HANDS,
  reclined,
  SIDE,
  stopsShort,
  type Films,
  type Mistake,
} from "../kit";
import { ontoDeclineBench } from "./starts";

const CRUNCH = { ...LIFT_FIRST, props: [], views: [[50, 18], SIDE], guide: "spine", focus: "chest" } as const;
const CURLED = { spine: 22, hunch: 20, neck: 8 };

const PULLS_NECK: Mistake = {
  end: { neck: 46, flare: -50, handUp: 0.04, spine: -8 },
  view: SIDE,
  guide: "neck",
  measure: { name: "neckFlexion", above: 30 },
};
const BARELY_CURLS = stopsShort({ name: "spineFlexion", below: 22 }, "spine", 0.25);

export const CRUNCHES: Films = {
  crunch: {
    ...CRUNCH,
    setup: { ...ON_BACK, ...HANDS_BEHIND_HEAD },
    keys: [{}, CURLED],
    start: { by: downToFloor(), until: { hands: ARMS_RESTING }, lines: ["sit", "hands"] },
    captions: { angle: "The shoulder blades curl off the floor while the lower back stays down." },
    mistakes: { pullsNeck: PULLS_NECK, stopsShort: BARELY_CURLS },
  },
  "sit-up": {
    ...CRUNCH,
    tempo: { out: 1.7, pause: 0.3, back: 2.2, rest: 0.4 },
    setup: { ...ON_BACK, ...ARMS_CROSSED, footZ: 0.62 },
    keys: [{}, { pitch: -72, spine: 34, hunch: 12, neck: 14 }, { pitch: -22, spine: 24, hunch: 6, neck: 4 }],
    start: { by: downToFloor(), until: { hands: ARMS_RESTING }, lines: ["sit", "hands"] },
    captions: { angle: "The spine peels up from the top, and the feet stay on the floor." },
    mistakes: {
      feetLift: {
        middle: { footY: 0.1, toes: 20 },
        end: { footY: 0.24, footZ: 0.08, toes: 45, pitch: -16 },
        view: SIDE,
        guide: "heels",
        measure: { name: "offset", of: "heel", axis: "y", above: 80 },
      },
      armsThrowForward: {
        middle: { rotate: 20, spread: 14 },
        end: { raiseL: 62, raiseR: 50, rotate: 72, elbow: -110, spread: 8 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "elbowBend", below: 60 },
      },
    },
  },
  "dumbbell-crunch": {
    ...CRUNCH,
    setup: {
      ...ON_BACK,
      arms: { by: "reach", from: "chest", hold: "open", cupped: true },
      handOut: 0.137,
      handUp: -0.16,
      handForward: 0.275,
      flare: 35,
    },
    keys: [{}, CURLED],
    props: [dumbbellAt("hand")],
    start: { by: downWithWeight(), lines: ["hold", "sit"] },
    captions: { angle: "The weight stays on the chest while the ribs curl towards the hips." },
    mistakes: {
      armsSwingToKnees: {
        end: { handUp: -0.24, handForward: 0.6 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "elbowBend", below: 70 },
      },
      stopsShort: BARELY_CURLS,
    },
  },
  "v-up": {
    ...CRUNCH,
    setup: { ...ON_BACK, ...OPEN_HANDS, legs: "plumb", hipOut: -1, knee: 0, ankle: -35, spread: 4 },
    keys: [
      { hip: 89, raise: 170, shrug: 20 },
      { hip: 150, pitch: -58, spine: 28, hunch: 8, neck: 4, raise: 100, retract: -14 },
    ],
    views: [[60, 14], SIDE],
    focus: "hand",
    start: { by: downToFloor(), until: { arms: ARMS_RESTING, reach: { raise: 90 } }, lines: ["sit", "arms"] },
    captions: { angle: "Trunk and legs rise together and meet over the hips." },
    mistakes: {
      kneesBend: {
        end: { knee: 85, hip: 6, spread: 10 },
        view: SIDE,
        guide: "knees",
        measure: { name: "kneeBend", above: 35 },
      },
      onlyLegsLift: {
        end: { pitch: -28, spine: -28, hunch: -8, neck: 0, raise: 62, shrug: 18, retract: 14, hip: 15 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", at: "peak", below: -70 },
      },
    },
  },
  "bicycle-crunch": {
    ...cycleOf(4),
    ...alternating({}, { twist: 40, spine: 26, hunch: 26, hipL: 200, kneeL: 105, hipR: 114, kneeR: 6 }),
    setup: {
      ...ON_BACK,
      ...HANDS_BEHIND_HEAD,
      ...CURLED,
      legs: "plumb",
      hip: 175,
      knee: 90,
      ankle: -25,
      support: { on: "hips" },
      pitch: -97,
    },
    props: [],
    views: [[55, 24], SIDE],
    guide: "spine",
    focus: "elbowR",
    start: {
      by: downToFloor(),
      until: { hands: ARMS_RESTING, lift: { ...FEET_FLAT, spine: 6, hunch: 4, neck: 0 } },
      lines: ["sit", "hands", "lift"],
    },
    captions: { angle: "The ribs turn towards the knee, and the lower back stays down." },
    mistakes: {
      pullsNeck: {
        ...PULLS_NECK,
        end: { neck: 48, flare: -55, handUp: 0.04, twist: -28, spine: -8 },
      },
      backArches: {
        ...BACK_ARCHES,
        end: { spine: -22, hunch: -18, round: -46, pitch: 15, twist: -28, hipR: -18, hipL: -30, neck: 20 },
        measure: { name: "spineFlexion", below: -10 },
      },
    },
  },
  "heel-touch": {
    ...cycleOf(3.2),
    ...alternating({}, { sideBend: 32, spreadL: -8, spreadR: 26, shrugL: -10 }),
    setup: {
      ...ON_BACK,
      support: { on: "hips" },
      pitch: -90,
      arms: { by: "angles", from: "world", hold: "open" },
      spine: 20,
      hunch: 14,
      neck: 12,
      stance: 0.16,
      footZ: 0.42,
      raise: 77,
      elbow: 4,
    },
    props: [],
    views: [
      [60, 30],
      [10, 62],
    ],
    guide: "shoulders",
    focus: "handL",
    start: {
      by: downToFloor(),
      until: { lift: { spine: 2, hunch: 0, neck: 0, raise: 84, spread: 18 } },
      lines: ["sit", "lift"],
    },
    captions: { angle: "The shoulders stay up and swing from side to side over still hips." },
    mistakes: {
      shouldersDropToFloor: {
        always: { spine: -19, hunch: -13, neck: -14, raise: 12 },
        view: SIDE,
        guide: "spine",
        measure: { name: "spineFlexion", below: 14 },
      },
      stopsShort: { ...stopsShort({ name: "sideBend", below: 14 }, "shoulders", 0.25), view: [40, 55] },
    },
  },
  "decline-crunch": {
    ...CRUNCH,
    setup: { ...ON_DECLINE, support: reclined(-15, 0.62).support, ...HANDS_BEHIND_HEAD, retract: 0, neck: 2 },
    keys: [{}, { spine: 36, hunch: 22, neck: 8 }],
    props: [declineBench(15)],
    views: [[75, 28], SIDE],
    start: { by: ontoDeclineBench(), lines: ["sit", "lie"] },
    captions: { angle: "The ribs curl towards the hips, and the lower back stays near the bench." },
    mistakes: { pullsNeck: PULLS_NECK, stopsShort: BARELY_CURLS },
  },
};
