import {
  anchoredBand,
  atStart,
  BACK_ROUNDS,
  BELL_HANGING,
  cableStation,
  kettlebell,
  LOWER_FIRST,
  offTheFloor,
  OPEN_HANDS,
  SIDE,
  STANDING,
  WEIGHTS_IN_HANDS,
  type Film,
  type Films,
  type Pose,
  type Setup,
} from "../kit";
import { DEGREE } from "../../rig/math";
import { FROM_BEHIND, LEANS_BACK, SQUATS_THE_HINGE } from "./mistakes";
import { throughTheLegs } from "./starts";

/** A straight arm, so many degrees forwards from hanging. It overreaches, so as to stay straight between keys. */
function armAt(degrees: number): Pose {
  const radians = degrees * DEGREE;
  return { handUp: -1.2 * Math.cos(radians), handForward: 1.2 * Math.sin(radians) };
}

const WIDE_STANCE: Setup = {
  ...STANDING,
  ...BELL_HANGING,
  stance: 0.26,
  toeOut: 16,
  kneeOut: 6,
  retract: -4,
};

/** The arms stay on the body until the hips have finished. */
const SWING_KEYS: Pose[] = [
  { knee: 42, pitch: 68, neck: -18, ...armAt(-43) },
  { knee: 34, pitch: 40, neck: -10, ...armAt(-8) },
  { knee: 10, pitch: 6, ...armAt(38) },
  { knee: 3, pitch: -1, ...armAt(84) },
];

const SWING = {
  tempo: { out: 0.8, pause: 0.1, back: 0.8, rest: 0.05 },
  effort: "out",
  views: [FROM_BEHIND, SIDE],
  guide: "path",
} as const;

const SQUATS_THE_SWING = atStart({
  ...SQUATS_THE_HINGE,
  end: { knee: 50, pitch: -32, handForward: 0.72, handUp: -0.25 },
  measure: { name: "kneeBend", above: 70 },
});

const PULL_THROUGH: Film = {
  ...LOWER_FIRST,
  setup: { ...WIDE_STANCE, ...WEIGHTS_IN_HANDS, handOut: 0.05, palm: 5 },
  keys: [
    { knee: 6, pitch: 4, ...armAt(13) },
    { knee: 24, pitch: 40, neck: -8, ...armAt(-12) },
    { knee: 36, pitch: 74, neck: -14, ...armAt(-36) },
  ],
  props: [cableStation({ pulley: [0, 0.14, -0.95], attachment: "curlRope" })],
  views: [FROM_BEHIND, SIDE],
  guide: "spine",
  mistakes: {
    squatsTheHinge: { ...SQUATS_THE_HINGE, end: { knee: 56, pitch: -36, handForward: 0.55 } },
    backRounds: BACK_ROUNDS,
  },
};

export const SWINGS: Films = {
  "kettlebell-swing": {
    ...SWING,
    start: {
      by: offTheFloor({ hiked: true }),
      lines: ["stand", "grip", "lift"],
      finish: "Let the last swing go back, then park the bell in front of you with a flat back.",
    },
    setup: WIDE_STANCE,
    keys: SWING_KEYS,
    props: [kettlebell("both", "inline")],
    captions: {
      grip: "Hook the handle with your fingers; do not crush it.",
      angle: "The bell passes above the knees and floats to chest height.",
    },
    mistakes: { squatsTheHinge: SQUATS_THE_SWING, leansBack: LEANS_BACK, backRounds: atStart(BACK_ROUNDS) },
  },
  "single-arm-kettlebell-swing": {
    ...SWING,
    start: {
      by: offTheFloor({ hiked: true }),
      lines: ["stand", "grip", "lift"],
      finish: "Let the last swing go back, then park the bell in front of you with a flat back.",
    },
    setup: { ...WIDE_STANCE, handOutL: 0.02, armR: OPEN_HANDS.arms, spreadR: 38, palmR: 0, elbowR: 16 },
    keys: SWING_KEYS.map((key, index) => ({ ...key, raiseR: index * 12 - 20 })),
    props: [kettlebell("L", "inline")],
    focus: "handL",
    captions: {
      grip: "Fingers hooked over the middle of the handle.",
      angle: "The hips throw the bell; the arm only guides its arc.",
    },
    mistakes: { backRounds: atStart(BACK_ROUNDS), squatsTheHinge: SQUATS_THE_SWING },
  },
  "cable-pull-through": {
    ...PULL_THROUGH,
    start: { by: throughTheLegs(-0.95), lines: ["grip", "walkOut"] },
    captions: {
      grip: "Thumbs up against the knots; the arms are only hooks.",
      angle: "The hips follow the rope back, under a long, flat spine.",
    },
  },
  "band-pull-through": {
    ...PULL_THROUGH,
    start: { by: throughTheLegs(-1.15), lines: ["grip", "walkOut"] },
    props: [anchoredBand([0, 0.3, -1.15], { bare: true })],
    captions: {
      angle: "The band draws the hips back, and the shins stay upright.",
    },
  },
};
