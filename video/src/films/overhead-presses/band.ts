import { at, bandUnderFeet, ontoBand, SIDE, STANDING, WEIGHTS_IN_HANDS, type Films } from "../kit";
import { DRIFTS_FORWARD, LEANS_BACK, PRESS } from "./pressing";

const BEHIND_ELBOW = at("elbow", { offset: [0.015, 0, -0.075] });

export const BAND_PRESSES: Films = {
  "band-overhead-press": {
    ...PRESS,
    start: {
      by: ontoBand(),
      detour: { 3: { handOut: 0.52, handUp: -0.1, handForward: 0.3 } },
      lines: ["stand", "ready"],
    },
    setup: { ...STANDING, ...WEIGHTS_IN_HANDS, stance: 0.17, palm: 85 },
    keys: [
      { handOut: 0.38, handUp: 0.18, handForward: 0.12, flare: 14 },
      { handOut: 0.41, handUp: 0.6, handForward: 0.14, shrug: 9, flare: 36 },
      { handOut: 0.28, handUp: 1, handForward: 0.03, shrug: 22, flare: 60 },
    ],
    props: [bandUnderFeet({ via: [BEHIND_ELBOW] })],
    views: [[35, 8], SIDE],
    focus: "handL",
    captions: {
      grip: "Palms forward, with the band behind the forearms.",
      angle: "The hands go straight up and finish over the shoulders.",
    },
    mistakes: { leansBack: LEANS_BACK, weightDrifts: DRIFTS_FORWARD },
  },
};
