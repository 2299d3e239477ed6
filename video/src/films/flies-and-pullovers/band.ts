import { anchoredBand, atStart, between, FRONT, LIFT_FIRST, SIDE, STANDING, type Films } from "../kit";
import { elbowsBend, SHRUGS, SPLIT_STANCE, TRACED } from "./flies";
import { STRAIGHT_ARM_PULLDOWN } from "./pullovers";

/** In line with the post while the arms are open, and against the ribs once they close. */
const PAST_THE_RIBS = between("hand", [0.38, 1.18, -0.5], 0.45);

export const BAND_FLIES: Films = {
  "band-chest-fly": {
    ...LIFT_FIRST,
    ...TRACED,
    setup: { ...SPLIT_STANCE, pitch: 8, raise: 74, rotate: -80, palm: -80, elbow: 24 },
    keys: [
      { spread: 80, retract: 10 },
      { spread: 6, retract: -10 },
    ],
    props: [anchoredBand([0, 1.2, -1.4], { via: [PAST_THE_RIBS] })],
    views: [[32, 12], FRONT],
    mistakes: { elbowsBend: atStart(elbowsBend([15, 18])), shrugs: SHRUGS },
  },
  "band-straight-arm-pulldown": {
    ...STRAIGHT_ARM_PULLDOWN,
    setup: {
      ...STANDING,
      arms: { by: "swing", from: "chest", hold: "free" },
      stance: 0.15,
      knee: 22,
      pitch: 30,
      palm: 90,
      elbow: 12,
    },
    keys: [
      { raise: 145, shrug: 14, handOut: 0.18 },
      { raise: 12, retract: 8, shrug: -4, handOut: 0.28 },
    ],
    props: [anchoredBand([0, 2.05, 1.35])],
    views: [[115, 8], SIDE],
  },
};
