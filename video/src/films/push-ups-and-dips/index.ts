import {
  balance,
  dipBars,
  hanging,
  HIPS_SAG,
  LOWER_FIRST,
  onHands,
  ruled,
  SHOULDERS_SHRUG,
  SIDE,
  throughout,
  type Films,
} from "../kit";

export const PUSH_UPS_AND_DIPS: Films = {
  "push-up": {
    ...LOWER_FIRST,
    setup: { ...onHands(), handOut: 0.28, handForward: -0.08, handTurn: 10, flare: 40 },
    keys: [
      { elbow: 8, retract: -8 },
      { elbow: 112, retract: 10 },
    ],
    props: [],
    views: [[50, 16], SIDE],
    guide: "bodyLine",
    focus: "chest",
    mistakes: {
      "Hips sag": { ...HIPS_SAG, end: { elbow: -22 }, always: HIPS_SAG.end },
      "Elbows flare out": {
        always: { handForward: 0.16, handOut: 0.06, handTurn: -25 },
        end: { flare: 40 },
        view: [0, 60],
        guide: "elbows",
        measure: { name: "elbowFlare", above: 55 },
      },
    },
  },
  dip: {
    ...LOWER_FIRST,
    setup: { ...ruled(hanging("rails", 1.25), balance("handForward")), handOut: 0.27, knee: 70, flare: 12 },
    keys: [
      { pitch: 10, hip: 12, handUp: -1, shrug: -4 },
      { pitch: 30, hip: 30, handUp: -0.52, retract: 8, neck: -10 },
    ],
    props: [dipBars()],
    views: [[45, 8], SIDE],
    guide: "elbows",
    focus: "chest",
    mistakes: {
      "Shoulders sink too low": {
        end: { handUp: 0.22, pitch: 10, hip: 10, retract: -14 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "offset", of: "shoulder", from: "elbow", axis: "y", below: -55 },
      },
      "Shoulders shrug up": throughout(SHOULDERS_SHRUG),
    },
  },
};
