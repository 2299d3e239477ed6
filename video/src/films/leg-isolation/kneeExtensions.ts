import {
  ankleBand,
  ARMS_CROSSED,
  BACK_ARCHES,
  BRACED,
  flatBench,
  flush,
  HANDS_ON_HIPS,
  HOLD,
  HOLDING_ON,
  inMachineSeat,
  legExtension,
  LIFT_FIRST,
  onOneLeg,
  placing,
  ruled,
  seated,
  SIDE,
  sitDown,
  stopsShort,
  supine,
  throughout,
  wall,
  type Films,
} from "../kit";
import { dumbbellBetweenFeet } from "./dumbbell";

const EXTENSION = { ...LIFT_FIRST, views: [[45, 10], SIDE], guide: "knees", focus: "ankle" } as const;
const KNEES_STAY_BENT = stopsShort({ name: "kneeBend", above: 25 }, "knees", 0.45);
const HIGH_BENCH = 0.52;

export const KNEE_EXTENSIONS: Films = {
  "leg-extension": {
    ...EXTENSION,
    start: { by: sitDown({ seated: true }), lines: ["sit", "grip"] },
    setup: { ...inMachineSeat(78), handUp: -0.78 },
    keys: [{ knee: 92 }, { knee: 4 }],
    props: [legExtension(78)],
    mistakes: {
      stopsShort: KNEES_STAY_BENT,
      hipsLift: {
        end: { hipY: 0.1, hipZ: 0.05, hip: -13, pitch: -7 },
        view: SIDE,
        guide: "hips",
        measure: { name: "offset", of: "hips", axis: "y", above: 35 },
      },
      torsoSwings: {
        start: { pitch: 32, hunch: 12 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", above: 5 },
      },
    },
  },
  "seated-dumbbell-leg-extension": {
    ...EXTENSION,
    setup: {
      ...seated(HIGH_BENCH),
      ...HOLDING_ON,
      legs: "plumb",
      pitch: -6,
      hip: 87,
      hipOut: -1.5,
      ankle: 6,
      handOut: 0.19,
      handUp: -0.95,
      handForward: -0.2,
    },
    keys: [{ knee: 70 }, { knee: 3 }],
    props: [flatBench({ under: [0, 0, -0.25], height: HIGH_BENCH }), dumbbellBetweenFeet("laces")],
    mistakes: {
      stopsShort: KNEES_STAY_BENT,
      leansBack: {
        end: { pitch: -30, hip: 12, neck: 16 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", below: -22 },
      },
    },
  },
  "straight-leg-raise": {
    ...LIFT_FIRST,
    setup: { ...supine(0, 0), ...ARMS_CROSSED, legL: "plumb", kneeL: 1, ankleL: 10 },
    keys: [{ hipL: 87 }, { hipL: 136 }],
    props: [],
    views: [[55, 18], SIDE],
    guide: "path",
    focus: "ankleL",
    mistakes: {
      kneesBend: {
        end: { kneeL: 50, hipL: 10 },
        view: SIDE,
        guide: "knees",
        measure: { name: "kneeBend", side: "L", above: 25 },
      },
      backArches: throughout({ ...BACK_ARCHES, end: { round: -42, hunch: -6 } }),
    },
  },
  "wall-sit": {
    ...HOLD,
    setup: { ...ruled(BRACED, placing(flush("hips", "chest", 90, "pitch"))), ...ARMS_CROSSED, hipZ: -0.43 },
    keys: [{ knee: 14 }, { knee: 90 }],
    props: [wall(-0.56)],
    views: [[50, 8], SIDE],
    guide: "knees",
    mistakes: {
      hipsStayHigh: stopsShort({ name: "kneeBend", below: 70 }, "knees", 0.5),
      leansForward: {
        end: { pitch: 28, hunch: 12 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", above: 14 },
      },
    },
  },
  "band-leg-extension": {
    ...EXTENSION,
    setup: { ...onOneLeg("R"), ...HANDS_ON_HIPS, legL: "plumb", hipL: 56, kneeR: 8, hipOutL: 4, ankleL: 5 },
    keys: [{ kneeL: 88 }, { kneeL: 4 }],
    props: [ankleBand([0.14, 0.12, -0.85], "L")],
    focus: "ankleL",
    mistakes: {
      stopsShort: stopsShort({ name: "kneeBend", side: "L", above: 25 }, "knees", 0.45),
      leansBack: {
        end: { pitch: -22, round: -10, hipL: 0, kneeR: 10, neck: 14 },
        view: SIDE,
        guide: "spine",
        measure: { name: "torsoLean", below: -14 },
      },
    },
  },
};
