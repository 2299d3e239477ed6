/** Push-ups in which the two sides do different things. */
import {
  alternating,
  bend,
  cycleOf,
  downToFloor,
  fromHighPlank,
  HANDS_ON_HIPS,
  HIPS_PIKE,
  onHands,
  placing,
  SIDE,
  touch,
  type Films,
  type Mistake,
  type PoseChange,
  type Rule,
  type Setup,
} from "../kit";
import { HALF_REPS, HANDS, hipsSag, PUSH_UP, TOP } from "./pushing";

const torsoTwists = (end: PoseChange): Mistake => ({
  end,
  view: [0, 10],
  guide: "shoulders",
  measure: { name: "shoulderTilt", above: 16 },
});

/** On the toes, with these rules to hold the arms, which may differ. */
const onToes = (...rules: Rule[]): Setup => ({ ...onHands(), ...HANDS, support: { on: "toe", rules } });

export const ONE_SIDED_PUSH_UPS: Films = {
  "spiderman-push-up": {
    ...PUSH_UP,
    ...cycleOf(6),
    ...alternating(
      TOP,
      { elbow: 58, hipL: 32, hipOutL: 50, hipTurnL: 30, kneeL: 78, toeBendL: 10, ankleL: -10 },
      {
        elbow: 104,
        retract: 10,
        sideBend: 8,
        hipL: 116,
        hipOutL: 67,
        hipTurnL: -36,
        kneeL: 118,
        toeBendL: 0,
        ankleL: -10,
      },
    ),
    setup: { ...onHands(), ...HANDS, hipOut: 2 },
    views: [
      [32, 16],
      [20, 55],
    ],
    guide: "knees",
    start: { by: downToFloor(), lines: ["kneel", "ready"] },
    captions: { angle: "The knee travels outside the body to the elbow, and the hips stay low." },
    mistakes: {
      hipsPike: { ...HIPS_PIKE, end: { hip: 46, hipL: -28, elbow: -24, neck: -20 }, view: [90, 6] },
      halfRange: { ...HALF_REPS, range: undefined, end: { elbow: -62 } },
    },
  },
  "archer-push-up": {
    ...PUSH_UP,
    ...cycleOf(7),
    ...alternating(
      { elbow: 14 },
      { elbowL: 80, elbowR: 14, roll: 5 },
      { elbowL: 118, elbowR: 12, roll: 9, retract: 6 },
    ),
    setup: {
      ...onToes(placing(touch("hand", 0, "pitch")), bend("elbow", "pitch", "L"), bend("elbow", "roll", "R")),
      hipOut: 5,
      handOut: 0.52,
      handTurn: 55,
    },
    views: [
      [12, 18],
      [50, 35],
    ],
    guide: "elbows",
    start: { by: downToFloor(), lines: ["kneel", "ready"] },
    captions: { angle: "The chest sinks to one hand while the other arm stays long." },
    mistakes: {
      torsoTwists: torsoTwists({ twist: -30 }),
      hipsSag: { ...hipsSag(), end: { elbowL: -26 }, view: [80, 6] },
    },
  },
  "one-arm-push-up": {
    ...PUSH_UP,
    setup: {
      ...onToes(placing(touch("handL", 0, "pitch")), bend("elbow", "pitch")),
      hipOut: 22,
      handOutL: 0.17,
      flareL: 26,
      armR: HANDS_ON_HIPS.arms,
      handOutR: 0.05,
      handUpR: 0.04,
      handForwardR: -0.24,
      flareR: 70,
      palmR: 30,
      wristR: 22,
    },
    keys: [TOP, { elbow: 112, retractL: 8 }],
    views: [[28, 12], SIDE],
    captions: { angle: "The body stays in one line, and the elbow folds back close to the ribs." },
    start: {
      by: fromHighPlank("R"),
      detour: { 5: { handOutR: 0.42, handUpR: 0.1, handForwardR: -0.1 } },
      lines: ["kneel", "plank", "ready"],
    },
    mistakes: { torsoTwists: torsoTwists({ twist: -36 }), hipsSag: hipsSag(26) },
  },
};
