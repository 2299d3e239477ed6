import {
  at,
  BENCH_HEIGHT,
  downToFloor,
  flatBench,
  flush,
  FRONT,
  HANDS_ON_HIPS,
  HEAD_ON_FOLDED_ARM,
  HOLD,
  keep,
  LIFT_FIRST,
  placing,
  SIDE_LYING,
  touch,
  type Films,
  type Mistake,
  type PoseChange,
  type Setup,
} from "../kit";
import { topLegOnBench } from "./starts";

/** The head rests on the lower arm, and the upper hand on its hip. */
const HEAD_ON_ARM: Setup = {
  ...SIDE_LYING,
  ...HANDS_ON_HIPS,
  ...HEAD_ON_FOLDED_ARM,
};

const ON_THE_SIDE = {
  ...LIFT_FIRST,
  props: [],
  views: [
    [-150, 40],
    [0, 8],
  ],
  guide: "path",
} as const;

const hipsRollBack = (legs: PoseChange): Mistake => ({
  end: { hipTwist: -32, twist: 14, ...legs },
  view: [-60, 25],
  guide: "hips",
  measure: { name: "hipTurn", above: 15 },
});

/** On the left forearm, with the top leg on a bench. */
const overBench = (on: "kneeR" | "footR"): Setup => ({
  support: {
    on,
    height: BENCH_HEIGHT,
    rules: [
      touch("elbowL", 0, "roll"),
      keep("elbowL", "x", "spreadL"),
      flush("elbowL", "fistL", 0, "elbowL"),
    ],
  },
  legs: "angles",
  roll: 85,
  ...HANDS_ON_HIPS,
  armL: { by: "angles", from: "world", hold: "free" },
  spreadL: 0,
  elbowL: 90,
  palmL: 0,
  wristL: 0,
});

const COPENHAGEN = { ...HOLD, views: [[25, 2], FRONT], guide: "spine" } as const;

const hipsSag = (end: PoseChange): Mistake => ({
  end,
  view: FRONT,
  guide: "spine",
  measure: { name: "sideBend", at: "peak", above: 12 },
});

/** Shows the upper glute. */
const FROM_BEHIND = [-155, 28] as const;

export const SIDE_LYING_HIPS: Films = {
  "side-lying-hip-abduction": {
    ...ON_THE_SIDE,
    start: { by: downToFloor(), lines: ["sit", "ready"] },
    setup: { ...HEAD_ON_ARM, hipL: 35, kneeL: 75 },
    keys: [{ hipOutR: -2 }, { hipOutR: 42 }],
    views: [FROM_BEHIND, FRONT],
    focus: "ankleR",
    captions: { angle: "The top leg rises in line with the body, to about 45 degrees." },
    mistakes: {
      legDriftsForward: {
        end: { hipR: 55, hipOutR: -12 },
        view: [-35, 45],
        guide: "knees",
        measure: { name: "hipFlexion", side: "R", above: 20 },
      },
      hipsRollBack: hipsRollBack({ hipTurnR: 25, hipTurnL: 26 }),
    },
  },
  clamshell: {
    ...ON_THE_SIDE,
    start: { by: downToFloor(), lines: ["sit", "ready"] },
    setup: { ...HEAD_ON_ARM, hip: 45, knee: 90 },
    // The top leg turns about the line from its hip to its heel.
    keys: [
      { hipOutR: -4, hipTurnR: 3 },
      { hipR: 43, hipOutR: 13, hipTurnR: 21 },
      { hipR: 34, hipOutR: 28, hipTurnR: 42 },
    ],
    views: [FROM_BEHIND, [-25, 20]],
    focus: "kneeR",
    captions: { angle: "The top knee opens while the heels stay together." },
    mistakes: {
      hipsRollBack: hipsRollBack({ hipTurnL: 24, hipR: -4 }),
      feetComeApart: {
        end: { hipTurnR: -45 },
        view: [-40, 16],
        guide: "knees",
        measure: { name: "offset", of: "ankleR", from: "ankleL", axis: "y", above: 220 },
      },
    },
  },
  "side-lying-hip-adduction": {
    ...ON_THE_SIDE,
    start: { by: downToFloor(), lines: ["sit", "ready"] },
    setup: {
      ...HEAD_ON_ARM,
      support: {
        on: "hips",
        height: 0.002,
        rules: [placing(flush("hips", "shoulderL", 0, "roll")), placing(touch("handR", 0, "handUpR"))],
      },
      armR: { by: "reach", from: "pinned", hold: "flat" },
      handOutR: 0.16,
      handUpR: -0.66,
      handForwardR: 0.45,
      handTurnR: -60,
      flareR: 40,
      legR: "planted",
      stanceR: 0.3,
      footZR: 0.3,
      toeOutR: 55,
      ankleL: 8,
    },
    keys: [{ hipOutL: -8 }, { hipOutL: -30 }],
    focus: "ankleL",
    captions: { angle: "The bottom leg lifts a short way, straight and with its toes forward." },
    mistakes: {
      hipsRollBack: hipsRollBack({
        hipTurnL: -10,
        twist: 8,
        rotateL: -5,
        kneeOutR: 25,
        handUpR: 0.4,
        handOutR: 0.12,
        handTurnR: 35,
      }),
      kneesBend: {
        end: { kneeL: 65 },
        view: [-35, 45],
        guide: "knees",
        measure: { name: "kneeBend", side: "L", above: 30 },
      },
    },
  },
  "short-lever-copenhagen-plank": {
    ...COPENHAGEN,
    start: { by: topLegOnBench, lines: ["elbow", "leg"] },
    setup: { ...overBench("kneeR"), knee: 90 },
    keys: [
      { sideBend: -24, hipOutR: 34, hipOutL: 10, settle: [touch("legL", 0.004, "hipOutL")] },
      { hipOutR: 0, hipOutL: 24 },
    ],
    props: [flatBench({ under: at("kneeR", { offset: [-0.1, 0, -0.12] }) })],
    captions: { angle: "Shoulder, hip and top knee make one straight line." },
    mistakes: {
      hipsSag: hipsSag({ sideBend: -22, hipOutR: 30, hipOutL: -24 }),
      hipsBend: {
        end: { hip: 50, knee: 26, yaw: -22, hipTurnR: -8, wristL: 18 },
        view: [15, 50],
        guide: "spine",
        measure: { name: "hipFlexion", above: 25 },
      },
    },
  },
  "copenhagen-plank": {
    ...COPENHAGEN,
    start: { by: topLegOnBench, lines: ["elbow", "leg"] },
    setup: { ...overBench("footR"), knee: 2 },
    keys: [
      { sideBend: -24, hipOutR: 26, hipOutL: -5, settle: [touch("legL", 0.004, "hipOutL")] },
      { hipOutR: 0, hipOutL: 11 },
    ],
    props: [flatBench({ under: at("footR", { offset: [0.04, 0, 0] }) })],
    captions: { angle: "Shoulder, hip and top ankle make one straight line." },
    mistakes: {
      hipsSag: hipsSag({ sideBend: -22, hipOutR: 24, hipOutL: -20 }),
      chestRollsToFloor: {
        end: { twist: 38, hipTwist: 8, neck: 10 },
        view: [55, 16],
        guide: "shoulders",
        measure: { name: "shoulderTurn", above: 20 },
      },
    },
  },
};
