import {
  alternating,
  BACK_ARCHES,
  CHIN_TO_CHEST,
  cycleOf,
  downToFloor,
  HIPS_PIKE,
  HIPS_SAG,
  HOLD,
  ON_FOREARMS,
  onHands,
  PELVIS_ROLLS,
  SIDE,
  touch,
  type Films,
  type Pose,
} from "../kit";

const PLANK = {
  ...HOLD,
  props: [],
  views: [[62, 1], SIDE],
  guide: "bodyLine",
  mistakes: { hipsSag: { ...HIPS_SAG, end: { hip: -19, round: -30 } }, hipsPike: HIPS_PIKE },
} as const;

const kneesDown = (hip: number, knee: number): Pose => ({ hip, knee, settle: [touch("knee", 0, "knee")] });

export const FRONT_PLANKS: Films = {
  plank: {
    ...PLANK,
    start: { by: downToFloor(), lines: ["kneel", "ready"] },
    setup: ON_FOREARMS,
    keys: [kneesDown(14, 30), { hip: 4 }],
    mistakes: { ...PLANK.mistakes, headDrops: CHIN_TO_CHEST },
  },
  "knee-plank": {
    ...PLANK,
    setup: {
      ...ON_FOREARMS,
      support: { on: "knee", rules: [...(ON_FOREARMS.support.rules ?? []), touch("foot", 0, "knee")] },
      pitch: 74,
      knee: 25,
      ankle: -55,
      toeBend: 0,
      hipOut: 3,
    },
    keys: [{ hip: -6, round: -22 }, { hip: 9 }],
    guide: "spine",
    mistakes: {
      hipsSag: {
        ...BACK_ARCHES,
        end: { hip: -15, round: -34 },
        measure: { name: "spineFlexion", at: "peak", below: -15 },
      },
      hipsPike: {
        ...HIPS_PIKE,
        end: { hip: 48 },
        guide: "spine",
        measure: { name: "hipFlexion", above: 30 },
      },
    },
  },
  "high-plank": {
    ...PLANK,
    setup: { ...onHands(), handForward: 0.14, flare: 20 },
    keys: [{ ...kneesDown(22, 55), ankle: 25 }, { hip: 3 }],
    mistakes: { ...PLANK.mistakes, hipsPike: { ...HIPS_PIKE, end: { hip: 46 } } },
  },
  "long-lever-plank": {
    ...PLANK,
    setup: { ...ON_FOREARMS, raise: 40, elbow: 50, shrug: 16 },
    keys: [kneesDown(12, 24), { hip: 4, round: 8 }],
    mistakes: {
      hipsSag: {
        ...HIPS_SAG,
        end: { hip: -13, round: -36 },
        measure: { name: "spineFlexion", below: -12 },
      },
      elbowsUnderShoulders: {
        always: { raise: -42, shrug: -16 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "offset", of: "elbow", from: "shoulder", axis: "z", below: 80 },
      },
    },
  },
  "bear-plank": {
    ...PLANK,
    setup: { ...onHands(), legs: "plumb", pitch: 82, hipOut: 4, flare: 20, toeBend: 68 },
    keys: [
      { ...kneesDown(0, 105), ankle: 32 },
      { knee: 94, ankle: 22 },
    ],
    guide: "spine",
    mistakes: {
      hipsPike: {
        end: { knee: -26, hip: 0, ankle: 4, toeBend: -22 },
        view: SIDE,
        guide: "spine",
        measure: { name: "offset", of: "hips", from: "shoulder", axis: "y", above: 120 },
      },
      backArches: { ...BACK_ARCHES, end: { round: -38, neck: -14 } },
    },
  },
  "plank-shoulder-tap": {
    ...cycleOf(4),
    ...alternating(
      {},
      { handUpL: -0.66, handForwardL: -0.02, handOutL: 0.1, handTiltL: -70, handTurnL: -50 },
      {
        handUpL: -0.24,
        handForwardL: 0.045,
        handOutL: -0.11,
        retractL: -20,
        flareL: 50,
        handTiltL: -165,
        handTurnL: -120,
      },
    ),
    setup: { ...onHands(), hip: 3, hipOut: 10, flare: 20 },
    props: [],
    views: [
      [25, 10],
      [65, 10],
    ],
    guide: "hips",
    focus: "handL",
    mistakes: {
      hipsTwist: {
        // An `even` support settles without the legs' own fields, so the shift puts the feet back.
        end: {
          ...PELVIS_ROLLS,
          hipL: 8.2,
          hipR: -8.2,
          hipX: 0.066,
          hipY: -0.07,
          hipZ: -0.01,
          twist: -24,
          handUpL: -0.06,
          handForwardL: 0.03,
          flareL: 14,
        },
        view: [150, 20],
        guide: "hips",
        measure: { name: "hipTilt", above: 14 },
      },
      hipsPike: {
        ...HIPS_PIKE,
        end: { handForwardL: -0.19, handUpL: -0.04, handTurnL: -6 },
        always: { hip: 36 },
      },
    },
  },
};
