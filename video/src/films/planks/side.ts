import {
  flush,
  HANDS_ON_HIPS,
  HIPS_SAG,
  HOLD,
  keep,
  OPEN_HANDS,
  touch,
  type Films,
  type Mistake,
  type Setup,
} from "../kit";
import { ontoTheElbow } from "./starts";

const FACING = [0, 4] as const;
const FOREARM_DOWN = [
  touch("elbowL", 0, "roll"),
  keep("elbowL", "x", "spreadL"),
  flush("elbowL", "fistL", 0, "elbowL"),
];

const ON_ONE_FOREARM: Setup = {
  support: { on: "footL", rules: FOREARM_DOWN },
  legs: "angles",
  roll: 72,
  knee: 0,
  ...HANDS_ON_HIPS,
  armL: { by: "angles", from: "world", hold: "free" },
  spreadL: 0,
  elbowL: 90,
  palmL: 0,
  wristL: 0,
};

const SIDE_PLANK = { ...HOLD, props: [], views: [[20, 12], FACING], guide: "bodyLine" } as const;

const HIP_DROPS: Mistake = {
  ...HIPS_SAG,
  end: { sideBend: -24, hipOutL: -12, hipOutR: 12 },
  view: FACING,
  measure: { name: "sideBend", at: "peak", above: 12 },
};

export const SIDE_PLANKS: Films = {
  "side-plank": {
    ...SIDE_PLANK,
    setup: ON_ONE_FOREARM,
    keys: [{ sideBend: -24, hipOutL: -14, hipOutR: 10 }, { hipOut: -2 }],
    captions: { angle: "Head, hips and feet make one line, held up by the lower side of the waist." },
    start: { by: ontoTheElbow(), lines: ["sit", "ready"] },
    mistakes: {
      hipsSag: { ...HIP_DROPS, measure: { name: "hipsAboveLine", at: "peak", below: -50 } },
      chestRollsToFloor: {
        end: { twist: 34, hipTwist: 8, neck: 10 },
        view: [55, 16],
        guide: "shoulders",
        measure: { name: "shoulderTurn", above: 20 },
      },
      hipsBend: {
        end: { hip: 44, yaw: -20, palmL: -22 },
        view: [15, 50],
        guide: "spine",
        measure: { name: "hipFlexion", above: 25 },
      },
    },
  },
  "knee-side-plank": {
    ...SIDE_PLANK,
    setup: {
      ...ON_ONE_FOREARM,
      support: {
        on: "kneeL",
        height: 0.014,
        rules: [...FOREARM_DOWN, keep("elbowL", "z", "yaw"), touch("footL", 0.003, "hipTurnL")],
      },
      roll: 66,
      knee: 90,
      ankle: -20,
      hipTurnL: 5,
      hipTurnR: -5,
    },
    keys: [{ sideBend: -26, hipOutL: -12, hipOutR: 8 }, { hipOut: -2 }],
    views: [
      [-25, 24],
      [0, 14],
    ],
    guide: "spine",
    captions: { angle: "The hips lift until the body is straight from head to knees." },
    start: { by: ontoTheElbow(), lines: ["sit", "ready"] },
    mistakes: {
      hipsSag: { ...HIP_DROPS, end: { sideBend: -26, hipOutL: -9, hipOutR: 9 }, guide: "spine" },
      hipsBend: {
        end: { hip: 55, hipOutL: 8, hipOutR: -8, hipTurnR: -18, palmL: -22 },
        view: [-20, 50],
        guide: "spine",
        measure: { name: "hipFlexion", above: 25 },
      },
    },
  },
  "star-side-plank": {
    ...SIDE_PLANK,
    setup: {
      ...ON_ONE_FOREARM,
      armR: OPEN_HANDS.arms,
      planeR: 90,
      raiseR: 104,
      spreadR: 0,
      palmR: -80,
      wristR: 0,
      hipOut: -2,
    },
    keys: [{}, { hipOutR: 38 }],
    captions: { angle: "The hips stay high while the top leg lifts in line with the body." },
    start: {
      by: ontoTheElbow(),
      until: { lift: { sideBend: -24, hipOutL: -14, hipOutR: 10, raiseR: 20 } },
      lines: ["sit", "lift"],
    },
    mistakes: {
      hipsSag: HIP_DROPS,
      legDriftsForward: {
        end: { hipR: 52, hipOutR: -12 },
        view: [-80, 32],
        guide: "knees",
        measure: { name: "hipFlexion", above: 25 },
      },
    },
  },
};
