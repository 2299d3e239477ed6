import {
  ARMS_CROSSED,
  ARMS_HANGING,
  at,
  BRACED,
  clampDumbbell,
  cycleOf,
  dumbbellAt,
  flatBench,
  seated,
  SIDE,
  SQUARE,
  stepIn,
  stopsShort,
  STRIDING,
  walking,
  wall,
  type Films,
} from "../kit";
import { CALF_RAISE, KNEES_BEND } from "./raising";

const TOES_ABOVE_HEELS = { name: "offset", of: "toe", from: "heel", axis: "y" } as const;
const HEEL_STRIDE = 0.36;

export const TIBIALIS_MOVES: Films = {
  "wall-tibialis-raise": {
    ...CALF_RAISE,
    start: {
      by: stepIn({ at: [0, 0.4] }),
      lines: ["stand", "ready"],
      finish: "Lower your toes, then stand up off the wall.",
    },
    setup: { ...BRACED, ...ARMS_CROSSED, toeOut: 3, hipZ: -0.3, pitch: -1 },
    keys: [{ toes: 0 }, { toes: 40 }],
    props: [wall(-0.432)],
    views: [[50, 8], SIDE],
    focus: "toe",
    guide: "path",
    captions: { angle: "The toes lift as high as they can, while the heels stay planted." },
    mistakes: {
      toesBarelyLift: stopsShort({ ...TOES_ABOVE_HEELS, below: 40 }, "path", 0.2),
      kneesBend: { ...KNEES_BEND, end: { knee: 52, toes: -10 } },
    },
  },
  "seated-dumbbell-tibialis-raise": {
    ...CALF_RAISE,
    start: { by: clampDumbbell(0.6), lines: ["sit", "clamp", "ready"] },
    setup: {
      ...seated(),
      arms: { by: "reach", from: "pinned", hold: "open" },
      legs: "plumb",
      pitch: -16,
      neck: 16,
      hip: 85.3,
      hipOut: -1.8,
      handOut: 0.155,
      handUp: -0.97,
      handForward: -0.2,
    },
    keys: [{ ankle: -38 }, { ankle: 20 }],
    props: [
      flatBench({ under: [0, 0, 0.13] }),
      dumbbellAt(at("foot", { local: [0, 0, 0.05], spin: [0, 0, 90] })),
    ],
    views: [[55, 15], SIDE],
    focus: "toe",
    guide: "path",
    captions: { angle: "The legs stay still; the ankles alone pull the dumbbell towards you." },
    mistakes: {
      toesBarelyLift: stopsShort({ name: "ankleFlexion", below: -5 }, "path", 0.2),
      kneesBend: { ...KNEES_BEND, end: { hip: 26, knee: 46 } },
    },
  },
  "heel-walk": {
    ...cycleOf(1.8),
    ...walking(
      HEEL_STRIDE,
      [
        { hipZ: -0.02, hipX: -0.015, footZL: 0, footZR: 0, footYL: 0.025, toesL: 22, toesR: 28 },
        { hipZ: 0.15, footZL: HEEL_STRIDE, footZR: 0, toesL: 36, toesR: 22, raiseL: -14, raiseR: 16 },
      ],
      1,
    ),
    start: {
      by: stepIn(),
      until: { feet: SQUARE, walk: { footYL: 0 } },
      lines: ["stand", "feet"],
      finish: "Stop, and lower the front of your feet gently.",
    },
    setup: { ...STRIDING, ...ARMS_HANGING, stance: 0.1, toeOut: 4, elbow: 20, pitch: 2 },
    props: [],
    views: [[55, 8], SIDE],
    guide: "heels",
    captions: { angle: "Only the heels touch down; the toes stay up on every step." },
    mistakes: {
      toesDrop: {
        always: { toes: -22 },
        end: { toesL: -14 },
        view: SIDE,
        guide: "heels",
        measure: { ...TOES_ABOVE_HEELS, below: 10 },
      },
      hipsBend: {
        always: { pitch: 32, hipZ: -0.06, toes: -4 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", above: 16 },
      },
    },
  },
};
