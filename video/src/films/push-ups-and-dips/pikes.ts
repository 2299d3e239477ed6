import {
  at,
  BENCH_HEIGHT,
  box,
  downToFloor,
  leanOnHands,
  onHands,
  SIDE,
  type Films,
  type Mistake,
} from "../kit";
import { BENCH_UNDER_TOES, elbowsFlare, PUSH_UP } from "./pushing";
import { feetOntoBench } from "./starts";

const PIKE = { ...PUSH_UP, views: [[42, 5], SIDE], guide: "spine", focus: "head" } as const;
const STEP_HEIGHT = 0.35;
const HANDS = { handOut: 0.27, handTurn: 8, flare: 20 };
const ELBOWS_FLARE = elbowsFlare({ handOut: 0.12, handTurn: -30 }, 49, [0, 30]);

/** The hands are too far from the feet, which flattens the V. */
const hipsDrop = (hip: number, handForward: number): Mistake => ({
  always: { hip, handForward },
  view: SIDE,
  guide: "spine",
  measure: { name: "hipFlexion", below: 70 },
});

// Each `pitch` is a low first guess, from which a flattened V too settles above the floor.
export const PIKE_PUSH_UPS: Films = {
  "pike-push-up": {
    ...PIKE,
    setup: { ...onHands(), ...HANDS, handUp: -0.9, handForward: 0.44 },
    keys: [
      { elbow: 8, pitch: 110, hip: 104, shrug: 20, ankle: 4, toeBend: 28 },
      { elbow: 100, pitch: 100, hip: 76, shrug: 8, ankle: 0, toeBend: 46, neck: -12 },
    ],
    captions: { angle: "The hips stay high as the head lowers ahead of the hands." },
    start: { by: downToFloor(), amend: { 3: { ankle: 24, toeBend: 66 } }, lines: ["kneel", "ready"] },
    mistakes: { hipsDrop: hipsDrop(-48, 0.42), elbowsFlare: ELBOWS_FLARE },
  },
  "feet-elevated-pike-push-up": {
    ...PIKE,
    setup: { ...onHands({ feet: BENCH_HEIGHT }), ...HANDS, handUp: -0.99, handForward: 0.14 },
    keys: [
      { elbow: 8, pitch: 125, hip: 110, shrug: 22, ankle: -10, toeBend: 60 },
      { elbow: 88, pitch: 120, hip: 90, shrug: 10, ankle: -4, toeBend: 68, neck: -14 },
    ],
    props: [BENCH_UNDER_TOES],
    captions: { angle: "The trunk stays steep, and the head lowers just ahead of the hands." },
    start: {
      by: feetOntoBench(),
      amend: { 3: { hip: 108, knee: 58, elbow: 24, ankle: 10, pitch: 120, hipR: 92, kneeR: 62 } },
      lines: ["hands", "ready"],
    },
    mistakes: { hipsDrop: hipsDrop(-54, 0.56), elbowsFlare: ELBOWS_FLARE },
  },
  "incline-pike-push-up": {
    ...PIKE,
    setup: { ...onHands({ hands: STEP_HEIGHT }), ...HANDS, handUp: -0.72, handForward: 0.69 },
    keys: [
      { elbow: 8, pitch: 95, hip: 90, shrug: 20, ankle: 6, toeBend: 16 },
      { elbow: 108, pitch: 90, hip: 62, shrug: 8, ankle: 2, toeBend: 34, neck: -12 },
    ],
    props: [box(at("hand", { offset: [0, 0, 0.16] }), [0.95, STEP_HEIGHT, 0.52])],
    captions: { angle: "The hips stay high and back, so the shoulders press along the line of the spine." },
    start: { by: leanOnHands(), amend: { 2: { round: 28 } }, lines: ["stand", "feet"] },
    mistakes: {
      hipsDrop: { ...hipsDrop(-42, 0.36), measure: { name: "hipFlexion", below: 48 } },
      elbowsFlare: { ...ELBOWS_FLARE, view: [10, 50] },
    },
  },
};
