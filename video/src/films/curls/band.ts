import { bandUnderFeet, ontoBand, STANDING, type Films } from "../kit";
import { CURL, ELBOWS_DRIFT, HALF_RANGE, HEAVES } from "./curling";

const BAND_CURL = {
  ...CURL,
  keys: [
    { elbow: 12, raise: 6 },
    { elbow: 130, raise: 10 },
  ],
};
/** The forearms stop short of upright, clear of the band. */
const ELBOWS_RISE = { ...ELBOWS_DRIFT, end: { raise: 46, elbow: -42 } };
const ON_THE_BAND = { ...STANDING, stance: 0.15, spread: 12 };

export const BAND_CURLS: Films = {
  "band-curl": {
    ...BAND_CURL,
    setup: { ...ON_THE_BAND, palm: -85 },
    props: [bandUnderFeet()],
    start: { by: ontoBand(), lines: ["stand", "ready"] },
    captions: {
      grip: "Palms forward, wrists straight against the band's pull.",
      angle: "The elbows stay by the ribs as the band tightens.",
    },
    mistakes: { elbowsDriftForward: ELBOWS_RISE, halfRange: HALF_RANGE },
  },
  "band-hammer-curl": {
    ...BAND_CURL,
    setup: ON_THE_BAND,
    props: [bandUnderFeet({ bare: true })],
    start: { by: ontoBand(), lines: ["stand", "ready"] },
    captions: { angle: "The thumbs lead, and the elbows stay back as the band tightens." },
    mistakes: { torsoSwings: HEAVES, elbowsDriftForward: ELBOWS_RISE },
  },
};
