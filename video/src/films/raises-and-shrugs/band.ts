import {
  anchoredBand,
  ARMS_HANGING,
  bandUnderFeet,
  fromAnchor,
  HEAD_POKES,
  ontoBand,
  STANDING,
  type Films,
} from "../kit";
import { FORWARDS, SIDEWAYS, TO_THE_SIDES } from "./raises";
import { elbowsBend, FLY_ARMS, HEAVES, HITCHES_UP, RAISE } from "./raising";
import { FACE_PULL } from "./rearFlies";
import { SHRUG } from "./shrugs";

export const BAND_RAISES: Films = {
  "band-lateral-raise": {
    ...SIDEWAYS,
    setup: { ...STANDING, ...TO_THE_SIDES, pitch: 4 },
    keys: [{ raise: 13 }, { raise: 86, shrug: 5 }],
    props: [bandUnderFeet()],
    start: { by: ontoBand(), lines: ["stand", "ready"] },
    captions: {
      grip: "Palms in, wrists straight.",
      angle: "Both hands rise in a wide arc and stop at shoulder height.",
    },
    mistakes: { shrugs: HITCHES_UP, elbowsBend: elbowsBend([25, 20], { elbow: 88 }) },
  },
  "band-front-raise": {
    ...FORWARDS,
    setup: { ...STANDING, palm: 85, spread: 4, elbow: 10 },
    keys: [{ raise: 11 }, { raise: 86, shrug: 4 }],
    props: [bandUnderFeet()],
    start: { by: ontoBand(), lines: ["stand", "ready"] },
    captions: {
      grip: "Palms facing the thighs, wrists straight.",
      angle: "The hands stop at shoulder height, and the trunk stays upright.",
    },
    mistakes: {
      torsoSwings: { ...HEAVES, start: { ...HEAVES.start, raise: 18 } },
      shrugs: { ...HITCHES_UP, view: [165, 8] },
    },
  },
  "band-reverse-fly": {
    ...RAISE,
    setup: { ...STANDING, ...FLY_ARMS, raise: 86, stance: 0.16, knee: 8 },
    keys: [
      { spread: 6, retract: -8 },
      { spread: 86, retract: 12 },
    ],
    props: [anchoredBand([0, 1.38, 1.45])],
    views: [
      [140, 22],
      [40, 20],
    ],
    start: { by: fromAnchor({ sets: true }), lines: ["anchor", "grip", "stepBack"] },
    captions: {
      grip: "Palms facing each other, elbows just soft.",
      angle: "The hands open level, until they are in line with the shoulders.",
    },
    mistakes: {
      elbowsBend: elbowsBend([170, 35], { elbow: 80 }),
      shrugs: { ...HITCHES_UP, view: [175, 8] },
    },
  },
  "band-face-pull": {
    ...FACE_PULL,
    props: [anchoredBand([0, 1.62, 1.35], { bare: true })],
    start: { by: fromAnchor({ sets: true }), lines: ["anchor", "grip", "stepBack"] },
    captions: { angle: "The elbows stay high as the fists part and pass the ears." },
  },
  "band-shrug": {
    ...SHRUG,
    setup: { ...STANDING, ...ARMS_HANGING, stance: 0.22, spread: 13 },
    props: [bandUnderFeet({ bare: true })],
    start: { by: ontoBand(), lines: ["stand", "ready"] },
    captions: { angle: "Both shoulders rise straight towards the ears, on long arms." },
    mistakes: {
      elbowsBend: elbowsBend([60, 6], { elbow: 75, raise: -32, spread: 6 }),
      headPokes: HEAD_POKES,
    },
  },
};
