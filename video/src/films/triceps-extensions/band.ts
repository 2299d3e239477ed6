import { anchoredBand, atStart, fromAnchor, SIDE, type Films } from "../kit";
import { elbowsFlare, FISTS_SWUNG, NO_LOCKOUT } from "./extending";
import { ARCHES, HANDS_OVERHEAD, LUNGING_AWAY } from "./overhead";
import { AT_STACK, ELBOWS_DRIFT, EXTENSION } from "./pushdowns";

export const BAND_EXTENSIONS: Films = {
  "band-pushdown": {
    ...EXTENSION,
    start: { by: fromAnchor({ sets: true }), lines: ["anchor", "grip", "stepBack"] },
    setup: { ...AT_STACK, arms: FISTS_SWUNG, flare: 10 },
    keys: [
      { elbow: 105, raise: 18, handOut: 0.13 },
      { elbow: 8, raise: 22, handOut: 0.22 },
    ],
    props: [anchoredBand([0, 2.05, 0.7], { bare: true })],
    views: [[112, 8], SIDE],
    captions: { angle: "The elbows stay at the sides until the arms are straight." },
    mistakes: { elbowsDriftForward: ELBOWS_DRIFT, halfRange: NO_LOCKOUT },
  },
  "band-overhead-triceps-extension": {
    ...EXTENSION,
    start: { by: fromAnchor({ sets: true, carry: HANDS_OVERHEAD }), lines: ["anchor", "grip", "stepBack"] },
    setup: LUNGING_AWAY,
    keys: [
      { elbow: 115, handOut: 0.13 },
      { elbow: 8, handOut: 0.18 },
    ],
    props: [anchoredBand([0, 1.8, -0.85], { bare: true })],
    views: [[48, 4], SIDE],
    captions: { angle: "The upper arms stay beside the ears, and the back stays flat." },
    mistakes: {
      elbowsFlare: atStart(elbowsFlare({ flare: 60, handOut: 0.03 }, [10, 6])),
      backArches: { ...ARCHES, always: { round: -42, pitch: 2 } },
    },
  },
};
