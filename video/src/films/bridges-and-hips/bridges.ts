import {
  at,
  band,
  barOverHips,
  downToFloor,
  HIPS_DOWN,
  HIPS_STAY_LOW,
  keep,
  LIFT_FIRST,
  ONE_HIP_DROPS,
  pair,
  ruled,
  SHOULDERS_ON_FLOOR,
  SIDE,
  stopsShort,
  touch,
  withPalmsOnFloor,
  type Films,
  type Mistake,
  type Rule,
  type Spot,
} from "../kit";
import {
  BAR_ON_HIPS,
  DUMBBELL_ON_HIPS,
  dumbbellOnHips,
  FEET_TOO_FAR,
  HIPS_UP,
  KNEES_FALL_IN,
  paddedBarbell,
} from "./bridging";
import { bandOverHips, dumbbellToHips } from "./starts";

const BRIDGE = {
  ...LIFT_FIRST,
  keys: [HIPS_DOWN, HIPS_UP],
  props: [],
  views: [[60, 8], SIDE],
  guide: "hips",
} as const;
const FEET_TOO_FAR_ON_FLOOR: Mistake = { ...FEET_TOO_FAR, end: { pitch: 8 } };

const HEELS_TOGETHER: Rule = { align: ["heelL", "heelR"], axis: "x", gap: 0.085, vary: "hipOut" };

const overHips = (x: number, z: number) => at("hips", { local: [x, 0.03, z] });
/** Until it is laid down, it runs from hand to hand. */
const orInHands = (spot: Spot) => at(spot, { whileHanging: "hand" });
const BAND_ACROSS_HIPS = pair(
  band(
    at("hand", { offset: [0.07, 0.009, 0] }),
    at("hand", { offset: [-0.05, 0.009, 0] }),
    orInHands(overHips(0.165, 0.065)),
    orInHands(overHips(0.1, 0.118)),
    at(overHips(0, 0.128), { whileHanging: at("hand", { x: 0 }) }),
  ),
);

export const BRIDGES: Films = {
  "glute-bridge": {
    ...BRIDGE,
    start: { by: downToFloor(), until: { heels: { footZ: 0.6 } }, lines: ["sit", "heels"] },
    setup: withPalmsOnFloor(SHOULDERS_ON_FLOOR),
    captions: { angle: "At the top, knees, hips and shoulders make one straight line." },
    mistakes: { hipsStayLow: HIPS_STAY_LOW, feetTooFarOut: FEET_TOO_FAR_ON_FLOOR },
  },
  "single-leg-glute-bridge": {
    ...BRIDGE,
    start: { by: downToFloor(), until: { leg: { legR: "planted" } }, lines: ["sit", "leg"] },
    setup: { ...withPalmsOnFloor(SHOULDERS_ON_FLOOR), legR: "plumb", stance: 0.1 },
    keys: [
      { ...HIPS_DOWN, hipR: 138 },
      { ...HIPS_UP, hipR: 112 },
    ],
    captions: { angle: "The thighs stay side by side as one leg lifts the hips." },
    mistakes: {
      oneHipDrops: {
        ...ONE_HIP_DROPS,
        end: { ...ONE_HIP_DROPS.end, hipR: -8, hipOutR: 10, hipTurnR: 30 },
      },
      hipsStayLow: HIPS_STAY_LOW,
    },
  },
  "dumbbell-glute-bridge": {
    ...BRIDGE,
    start: { by: dumbbellToHips, lines: ["take", "lean"] },
    setup: { ...SHOULDERS_ON_FLOOR, ...DUMBBELL_ON_HIPS, stance: 0.18 },
    props: [dumbbellOnHips()],
    views: [[64, 12], SIDE],
    captions: { angle: "The hips lift the dumbbell until they are in line with the thighs." },
    mistakes: { hipsStayLow: HIPS_STAY_LOW, kneesCave: KNEES_FALL_IN },
  },
  "barbell-glute-bridge": {
    ...BRIDGE,
    start: { by: barOverHips(), lines: ["roll", "lean"] },
    setup: { ...SHOULDERS_ON_FLOOR, ...BAR_ON_HIPS, stance: 0.16 },
    props: paddedBarbell(),
    captions: {
      grip: "Push the bar towards your thighs so it cannot roll back.",
      angle: "The hips finish straight, with the ribs down and the shins upright.",
    },
    mistakes: { hipsStayLow: HIPS_STAY_LOW, feetTooFarOut: FEET_TOO_FAR_ON_FLOOR },
  },
  "frog-pump": {
    ...BRIDGE,
    start: {
      by: downToFloor(),
      until: { knees: { support: SHOULDERS_ON_FLOOR.support, legs: "planted", footZ: 0.5, stance: 0.1 } },
      lines: ["sit", "knees"],
    },
    setup: {
      ...withPalmsOnFloor(
        ruled(SHOULDERS_ON_FLOOR, touch("foot", 0.004, "hip"), HEELS_TOGETHER, keep("heel", "z", "knee")),
      ),
      legs: "plumb",
      handOut: 0.42,
      hip: 115,
      hipOut: 40,
      knee: 122,
      ankle: -26,
    },
    keys: [
      { ...HIPS_DOWN, hipTurn: 70 },
      { ...HIPS_UP, pitch: -110, hip: 90, hipTurn: 56 },
    ],
    views: [
      [25, 32],
      [75, 12],
    ],
    captions: { angle: "The knees stay wide and the soles together as the hips lift." },
    mistakes: {
      hipsStayLow: stopsShort({ name: "offset", of: "hips", axis: "y", below: 100 }, "hips", 0.25),
      kneesCloseUp: {
        end: { hipTurn: -42 },
        view: [10, 30],
        guide: "knees",
        measure: { name: "kneeWidth", below: 400 },
      },
    },
  },
  "band-glute-bridge": {
    ...BRIDGE,
    start: { by: bandOverHips, lines: ["sit", "pin"] },
    setup: withPalmsOnFloor(SHOULDERS_ON_FLOOR),
    props: [BAND_ACROSS_HIPS],
    captions: { angle: "The hips rise all the way into the band, with the ribs kept down." },
    mistakes: { hipsStayLow: HIPS_STAY_LOW, feetTooFarOut: FEET_TOO_FAR_ON_FLOOR },
  },
};
