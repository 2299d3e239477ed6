import {
  anchoredBand,
  atStart,
  bandUnderFeet,
  between,
  fromAnchor,
  FRONT,
  LIFT_FIRST,
  ontoBand,
  RIGHT_HAND_ON_HIP,
  SIDE,
  STANDING,
  TORSO_SWINGS,
  torsoTwists,
  type Films,
} from "../kit";
import { elbowsBend, SHRUGS, SPLIT_STANCE, TRACED } from "./flies";
import { STRAIGHT_ARM_PULLDOWN } from "./pullovers";

/** In line with the post while the arms are open, and against the ribs once they close. */
const PAST_THE_RIBS = between("hand", [0.38, 1.18, -0.5], 0.45);

export const BAND_FLIES: Films = {
  "band-chest-fly": {
    ...LIFT_FIRST,
    ...TRACED,
    start: { by: fromAnchor({ sets: true }), lines: ["anchor", "grip", "stepBack"] },
    setup: { ...SPLIT_STANCE, pitch: 8, raise: 74, rotate: -80, palm: -80, elbow: 24 },
    keys: [
      { spread: 80, retract: 10 },
      { spread: 6, retract: -10 },
    ],
    props: [anchoredBand([0, 1.2, -1.4], { via: [PAST_THE_RIBS] })],
    views: [[32, 12], FRONT],
    captions: {
      grip: "Palms forward, wrists firm against the band.",
      angle: "The hands meet at chest height with the same elbow bend throughout.",
    },
    mistakes: { elbowsBend: atStart(elbowsBend([15, 18])), shrugs: SHRUGS },
  },
  "band-straight-arm-pulldown": {
    ...STRAIGHT_ARM_PULLDOWN,
    start: { by: fromAnchor({ sets: true }), lines: ["anchor", "grip", "stepBack"] },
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
    captions: {
      grip: "Palms down, wrists straight.",
      angle: "Long arms sweep to the thighs while the trunk keeps its angle.",
    },
  },
  "low-to-high-band-fly": {
    ...LIFT_FIRST,
    ...TRACED,
    start: { by: ontoBand(), lines: ["stand", "ready"] },
    setup: { ...STANDING, stance: 0.2, knee: 8, palm: -90, elbow: 16 },
    keys: [
      { raise: 2, spread: 26, rotate: 0 },
      { raise: 74, spread: -2, rotate: -14, retract: -8 },
    ],
    props: [bandUnderFeet()],
    views: [[32, 8], SIDE],
    captions: {
      grip: "Palms forward, wrists straight.",
      angle: "The hands scoop up to chest height, and the trunk stays upright.",
    },
    mistakes: {
      torsoSwings: { ...TORSO_SWINGS, start: { ...TORSO_SWINGS.start, raise: 14 } },
      shrugs: SHRUGS,
    },
  },
  "one-arm-band-fly": {
    ...LIFT_FIRST,
    ...TRACED,
    start: { by: fromAnchor({ sets: true }), lines: ["anchor", "grip", "stepBack"] },
    setup: {
      ...STANDING,
      ...RIGHT_HAND_ON_HIP,
      stance: 0.2,
      knee: 10,
      raiseL: 76,
      rotateL: -80,
      palmL: -80,
      elbowL: 24,
    },
    keys: [
      { spreadL: 78, retractL: 10 },
      { spreadL: -8, retractL: -10 },
    ],
    props: [anchoredBand([1.5, 1.35, -0.35], { side: "L" })],
    views: [
      [12, 10],
      [35, 30],
    ],
    captions: {
      grip: "Palm forward, wrist firm against the band.",
      angle: "The hand sweeps across to the midline while the chest stays square.",
    },
    mistakes: {
      torsoTwists: torsoTwists({ twist: -38, spreadL: 44 }, [10, 22]),
      elbowsBend: {
        ...atStart(elbowsBend([10, 22])),
        start: { elbowL: 68 },
        measure: { name: "elbowBend", side: "L", above: 55 },
      },
    },
  },
};
