import {
  at,
  BACK_ROUNDS,
  BAR_IN_HANDS,
  BAR_ON_BACK,
  BAR_ON_FRONT,
  barbell,
  BRACED,
  HEELS_LIFT,
  keep,
  landmine,
  liftLandmine,
  offSmithHooks,
  orbit,
  outOfRack,
  ruled,
  SIDE,
  smithMachine,
  type Films,
} from "../kit";
import { KNEES_KNOCK, ONTO_THE_TOES, SQUAT, SQUAT_STANCE } from "./squatting";

const CROOKS_OF_ELBOWS = at("elbow", { local: [0, -0.08, 0.058] });
const LANDMINE_HINGE = [0, 0.07, 2.15] as const;

export const BARBELL_SQUATS: Films = {
  "barbell-back-squat": {
    ...SQUAT,
    start: {
      by: outOfRack({ safeties: true }),
      until: { feet: { stance: 0.12, toeOut: 8 } },
      lines: ["safeties", "grip", "unrack", "feet"],
    },
    setup: { ...SQUAT_STANCE, ...BAR_ON_BACK },
    keys: [
      { knee: 5, pitch: 8 },
      { knee: 120, pitch: 37, neck: -16, kneeOut: 4 },
    ],
    props: [barbell()],
    views: [[40, 8], SIDE],
    captions: {
      grip: "Thumbs around the bar, pulling it into your back.",
      angle: "The bar stays over the middle of the foot, down and up.",
    },
    mistakes: { kneesCave: KNEES_KNOCK, heelsLift: ONTO_THE_TOES, backRounds: BACK_ROUNDS },
  },
  "barbell-front-squat": {
    ...SQUAT,
    start: {
      by: outOfRack({ safeties: true }),
      until: { feet: { stance: 0.12, toeOut: 8 } },
      lines: ["safeties", "grip", "unrack", "feet"],
    },
    setup: { ...SQUAT_STANCE, ...BAR_ON_FRONT },
    keys: [
      { knee: 5, pitch: -2 },
      { knee: 120, pitch: 22, hunch: -6, neck: -10, kneeOut: 4, flare: -66 },
    ],
    props: [barbell()],
    captions: {
      grip: "Loose fingers: the shoulders carry the bar.",
      angle: "An upright trunk keeps the bar over the middle of the foot.",
    },
    mistakes: {
      elbowsDrop: {
        end: { flare: 66, wrist: -18, hunch: 10, pitch: 4 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "offset", of: "elbow", from: "shoulder", axis: "y", below: -240 },
      },
      heelsLift: ONTO_THE_TOES,
      kneesCave: KNEES_KNOCK,
    },
  },
  "zercher-squat": {
    ...SQUAT,
    start: { by: outOfRack({ safeties: true }), lines: ["safeties", "grip", "unrack"] },
    setup: {
      ...SQUAT_STANCE,
      arms: { by: "angles", from: "chest", hold: "free" },
      stance: 0.24,
      spread: 0,
      rotate: -26,
      elbow: 112,
      palm: -30,
    },
    keys: [
      { knee: 5, pitch: -2, raise: 20 },
      { knee: 118, pitch: 26, neck: -14, kneeOut: 6, raise: 36 },
    ],
    props: [barbell({ on: CROOKS_OF_ELBOWS })],
    focus: "elbow",
    captions: { angle: "The bar stays against the body as the elbows sink between the knees." },
    mistakes: {
      backRounds: { ...BACK_ROUNDS, end: { ...BACK_ROUNDS.end, raise: 34, knee: -22 } },
      kneesCave: KNEES_KNOCK,
    },
  },
  "overhead-squat": {
    ...SQUAT,
    start: {
      by: outOfRack({ safeties: "forwards" }),
      until: { press: { ...BAR_ON_BACK, handOut: 0.5, shrug: 0, pitch: 8 } },
      lines: ["safeties", "grip", "unrack", "press"],
    },
    setup: { ...SQUAT_STANCE, ...BAR_IN_HANDS, stance: 0.22, handOut: 0.5, handUp: 1, shrug: 22, flare: 60 },
    keys: [
      { knee: 5, pitch: 2 },
      { knee: 120, pitch: 28, hunch: -8, neck: -10, kneeOut: 4, handForward: -0.04 },
    ],
    props: [barbell({ plates: "small" })],
    captions: {
      grip: "Very wide, thumbs around, pushing up into the bar.",
      angle: "The bar stays behind the ears and over the middle of the foot.",
    },
    mistakes: {
      barDrifts: {
        end: { handForward: 0.7, handUp: -0.15, pitch: 5, hunch: 12 },
        view: SIDE,
        guide: "path",
        measure: { name: "offset", of: "hand", from: "shoulder", axis: "z", above: 180 },
      },
      heelsLift: ONTO_THE_TOES,
    },
  },
  "landmine-squat": {
    ...SQUAT,
    start: { by: liftLandmine(), lines: ["grip", "lift", "raise"] },
    setup: {
      ...SQUAT_STANCE,
      ...ruled(BRACED, orbit("hand", LANDMINE_HINGE, "hipZ")),
      arms: { by: "reach", from: "chest", hold: "free" },
      handOut: 0.04,
      handUp: -0.1,
      handForward: 0.36,
      flare: 12,
    },
    keys: [
      { knee: 5, pitch: 15, hipZ: 0.18 },
      { knee: 114, pitch: 22, neck: -10, kneeOut: 6, hipZ: -0.2 },
    ],
    props: [landmine(LANDMINE_HINGE, "hand")],
    views: [[35, 12], SIDE],
    captions: { angle: "The end of the bar arcs back with you, so sit back as you go down." },
    mistakes: {
      backRounds: { ...BACK_ROUNDS, end: { ...BACK_ROUNDS.end, knee: -12 } },
      heelsLift: { ...HEELS_LIFT, end: { heel: 38, knee: 6, pitch: -12 } },
    },
  },
  "smith-machine-squat": {
    ...SQUAT,
    start: { by: offSmithHooks(), lines: ["stops", "grip", "unrack"] },
    setup: {
      ...ruled(BRACED, keep("hand", "z", "hipZ")),
      ...BAR_ON_BACK,
      stance: 0.19,
      toeOut: 18,
      footZ: 0.08,
    },
    keys: [
      { knee: 6, pitch: 3 },
      { knee: 108, pitch: 26, neck: -12 },
    ],
    props: [smithMachine()],
    views: [
      [30, 8],
      [75, 6],
    ],
    captions: {
      grip: "Thumbs around, wrists ready to turn the hooks.",
      angle: "The rails fix the path, so the feet go ahead and the hips sit back.",
    },
    mistakes: {
      heelsLift: { ...HEELS_LIFT, end: { heel: 38, knee: 18, pitch: -14 } },
      backRounds: BACK_ROUNDS,
    },
  },
};
