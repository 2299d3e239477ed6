import { anchoredBand, at, fromAnchor, SIDE, WEIGHTS_IN_HANDS, type Films } from "../kit";
import { elbowsRise, PRESS, SPLIT_STANCE, TORSO_LEANS } from "./upright";

const UNDER_ARM = at("chest", { local: [0.185, -0.15, 0] });

export const BAND_PRESSES: Films = {
  "band-chest-press": {
    ...PRESS,
    start: { by: fromAnchor({ sets: true }), lines: ["anchor", "grip", "stepBack"] },
    setup: { ...SPLIT_STANCE, ...WEIGHTS_IN_HANDS, palm: 70, flare: 45 },
    keys: [
      { handOut: 0.32, handUp: -0.24, handForward: 0.34, retract: 10 },
      { handOut: 0.17, handUp: -0.16, handForward: 0.985, retract: -8 },
    ],
    props: [anchoredBand([0, 1.2, -1.1], { via: [UNDER_ARM] })],
    views: [[42, 10], SIDE],
    captions: {
      grip: "Wrists straight, in line with the band.",
      angle: "The hands go straight ahead at chest height while the trunk stays still.",
    },
    mistakes: {
      leansForward: TORSO_LEANS,
      elbowsFlare: elbowsRise({ flare: 50, handUp: 0.14, shrug: 8 }),
    },
  },
};
