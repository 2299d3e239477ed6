import {
  BRACED,
  group,
  IN_LEG_PRESS,
  IN_SEATED_PRESS,
  intoLegPress,
  intoSeatedPress,
  keep,
  KNEES_CAVE,
  legPress,
  legPressWith,
  LIFT_FIRST,
  LOWER_FIRST,
  ruled,
  seatedLegPress,
  SIDE,
  sled,
  SLED_SLOPE,
  stopsShort,
  UNDER_YOKE,
  underYoke,
  type Film,
  type Films,
} from "../kit";
import { HALF_SQUAT } from "./squatting";
import { HACK_SQUAT, HACK_TILT, ON_HACK_PLATFORM } from "./stations";

const SLED_PRESS = {
  ...LOWER_FIRST,
  keys: [{ knee: 20 }, { knee: 92 }],
  views: [[125, 22], SIDE],
  guide: "knees",
} satisfies Partial<Film>;
const OVER_THE_HEAD = [180, 55] as const;

export const MACHINE_SQUATS: Films = {
  "hack-squat": {
    ...LOWER_FIRST,
    start: { by: underYoke("side"), lines: ["stepOn", "under", "release"] },
    setup: {
      ...ruled(BRACED, keep("hips", HACK_TILT, "hipZ")),
      ...UNDER_YOKE,
      ...ON_HACK_PLATFORM,
      pitch: -HACK_TILT,
      stance: 0.18,
      toeOut: 14,
      neck: 8,
    },
    keys: [
      { knee: 12, hipZ: -0.7 },
      { knee: 108, hipZ: -0.47 },
    ],
    props: [HACK_SQUAT],
    views: [[45, 12], SIDE],
    guide: "knees",
    captions: {
      grip: "Hold the handles lightly; your shoulders take the load.",
      angle: "The back stays on the pad as the knees bend past a right angle.",
    },
    mistakes: {
      heelsLift: {
        end: { heel: 38, knee: 10 },
        view: SIDE,
        guide: "heels",
        measure: { name: "offset", of: "heel", axis: "y", above: 30 },
      },
      stopsShort: HALF_SQUAT,
      kneesCave: { ...KNEES_CAVE, view: [0, 24] },
    },
  },
  "leg-press": {
    ...SLED_PRESS,
    start: { by: intoLegPress(), lines: ["sit", "feet", "release"] },
    setup: IN_LEG_PRESS,
    props: [legPress(30, SLED_SLOPE)],
    focus: "foot",
    captions: { angle: "The knees reach a right angle while the hips stay in the seat." },
    mistakes: {
      hipsLift: {
        end: { knee: 13, hipY: 0.1, pitch: -12, round: 26, neck: 6 },
        view: SIDE,
        guide: "spine",
        measure: { name: "offset", of: "hips", axis: "y", above: 35 },
      },
      kneesCave: { ...KNEES_CAVE, view: OVER_THE_HEAD },
      stopsShort: stopsShort({ name: "kneeBend", below: 60 }, "knees", 0.35),
      kneesLock: {
        start: { knee: -26 },
        view: SIDE,
        guide: "knees",
        measure: { name: "kneeBend", below: 5 },
      },
    },
  },
  "single-leg-leg-press": {
    ...SLED_PRESS,
    start: { by: intoLegPress(), lines: ["sit", "feet", "release"] },
    setup: {
      ...IN_LEG_PRESS,
      stanceL: 0.11,
      toeOutL: 6,
      legR: "planted",
      slopeR: 0,
      stanceR: 0.16,
      footZR: 0.5,
    },
    props: [legPressWith(group({ side: "L" }, sled(SLED_SLOPE)))],
    focus: "footL",
    captions: { angle: "The working knee bends to a right angle, with both hips in the seat." },
    mistakes: {
      kneesCave: { ...KNEES_CAVE, end: { kneeOutL: -32 }, view: OVER_THE_HEAD },
      stopsShort: stopsShort({ name: "kneeBend", side: "L", below: 60 }, "knees", 0.35),
    },
  },
  "seated-leg-press": {
    ...LIFT_FIRST,
    start: { by: intoSeatedPress(), lines: ["sit", "feet"] },
    setup: IN_SEATED_PRESS,
    keys: [{ knee: 92 }, { knee: 14 }],
    props: [seatedLegPress()],
    views: [[120, 15], SIDE],
    guide: "knees",
    focus: "foot",
    captions: { angle: "The knees go from a right angle to almost straight, never locked." },
    mistakes: {
      stopsShort: {
        range: [0.6, 1],
        view: SIDE,
        guide: "knees",
        measure: { name: "kneeBend", at: "start", below: 65 },
      },
      heelsLift: {
        start: { heel: 36, knee: 8 },
        view: SIDE,
        guide: "heels",
        measure: { name: "offset", of: "heel", from: "toe", axis: "z", below: -60 },
      },
    },
  },
};
