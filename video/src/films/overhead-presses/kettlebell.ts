import {
  FRONT,
  kettlebell,
  offTheFloor,
  OPEN_HANDS,
  SIDE,
  STANDING,
  WEIGHTS_IN_HANDS,
  type Films,
  type Setup,
} from "../kit";
import { DRIFTS_FORWARD, DRIFTS_WIDE, LEANS_BACK, LEANS_SIDEWAYS, PRESS } from "./pressing";

const BELL_PRESS = { ...PRESS, views: [[35, 8], SIDE], focus: "handL" } as const;
const ONE_BELL: Setup = { ...STANDING, armL: WEIGHTS_IN_HANDS.arms, stance: 0.17 };

export const KETTLEBELL_PRESSES: Films = {
  "one-arm-kettlebell-press": {
    ...BELL_PRESS,
    start: { by: offTheFloor(), lines: ["stand", "lift"] },
    setup: { ...ONE_BELL, spreadR: 24 },
    keys: [
      { handOutL: 0.12, handUpL: 0.04, handForwardL: 0.31, flareL: 0, palmL: -22 },
      { handOutL: 0.28, handUpL: 0.5, handForwardL: 0.3, shrugL: 8, flareL: 22, palmL: 25 },
      { handOutL: 0.21, handUpL: 1, handForwardL: 0.02, shrugL: 22, flareL: 45, palmL: 70 },
    ],
    props: [kettlebell("L", "racked")],
    views: [[-24, 8], SIDE],
    captions: {
      grip: "Handle slantwise across the palm, wrist straight.",
      angle: "The forearm stays upright, and the arm ends beside the ear.",
    },
    mistakes: { leansSideways: LEANS_SIDEWAYS, weightDrifts: DRIFTS_FORWARD },
  },
  "double-kettlebell-press": {
    ...BELL_PRESS,
    start: { by: offTheFloor(), lines: ["stand", "lift"] },
    setup: { ...STANDING, ...WEIGHTS_IN_HANDS, stance: 0.18 },
    keys: [
      { handOut: 0.11, handUp: 0.04, handForward: 0.31, flare: 0, palm: -22 },
      { handOut: 0.31, handUp: 0.5, handForward: 0.28, shrug: 8, flare: 24, palm: 25 },
      { handOut: 0.22, handUp: 1, handForward: 0.02, shrug: 22, flare: 45, palm: 70 },
    ],
    props: [kettlebell("each", "racked")],
    views: [[45, 8], FRONT],
    captions: {
      grip: "Wrists straight, and fingers clear of the other handle.",
      angle: "The elbows open as the bells rise, and both end over the shoulders.",
    },
    mistakes: { leansBack: LEANS_BACK, weightsDriftWide: DRIFTS_WIDE },
  },
  "bottoms-up-kettlebell-press": {
    ...BELL_PRESS,
    start: { by: offTheFloor(), lines: ["stand", "lift"] },
    tempo: { ...PRESS.tempo, out: 1.8 },
    setup: {
      ...ONE_BELL,
      // The free hand waits by the breastbone, ready to catch the bell.
      armR: OPEN_HANDS.arms,
      raiseR: 12,
      elbowR: 118,
      rotateR: -52,
      wristR: -15,
      neckTurn: 14,
    },
    keys: [
      { handOutL: 0.25, handUpL: 0.13, handForwardL: 0.27, flareL: 2 },
      { handOutL: 0.28, handUpL: 0.6, handForwardL: 0.42, shrugL: 8, flareL: 6, neck: -10 },
      { handOutL: 0.21, handUpL: 1, handForwardL: 0.04, shrugL: 22, flareL: 25, neck: -18 },
    ],
    props: [kettlebell("L", "inline")],
    captions: {
      grip: "Crush the middle of the handle to keep the bell up.",
      angle: "The bell balances only while the forearm stays upright under it.",
    },
    mistakes: {
      elbowsFlare: {
        middle: { flareL: 48, handOutL: 0.1, handForwardL: -0.2 },
        view: FRONT,
        guide: "elbows",
        measure: { name: "elbowFlare", above: 45, side: "L" },
      },
      leansSideways: LEANS_SIDEWAYS,
    },
  },
};
