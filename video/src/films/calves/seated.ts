import {
  at,
  block,
  crossbar,
  dumbbellAt,
  flatBench,
  floorRail,
  group,
  handle,
  handleEnd,
  IN_LEG_PRESS,
  IN_SEATED_PRESS,
  intoLegPress,
  intoSeatedPress,
  legPressWith,
  level,
  machine,
  over,
  PADDED,
  pair,
  plate,
  ruled,
  seat,
  seated,
  seatedLegPress,
  SIDE,
  sled,
  SLED_SLOPE,
  STEEL,
  stopsShort,
  tube,
  WEIGHTS_IN_HANDS,
  type Film,
  type Films,
  type Mistake,
  type Setup,
  type Spot,
} from "../kit";
import {
  CALF_RAISE,
  FROM_A_STRETCH,
  HEELS_NEVER_DROP,
  HEELS_STAY_LEVEL,
  KNEES_BEND,
  STEP_HEIGHT,
  stepAt,
} from "./raising";
import { dumbbellsToThighs, underKneePad } from "./starts";

const FOOT_Z = 0.42;
/** The hands ride on whatever lies on the thighs, so far `above` and `behind` the knees. */
const seatedWithHands = (above: number, behind: number): Setup => ({
  ...ruled(seated(), level("hand", "knee", "handUp", above), over("hand", "knee", "handForward", -behind)),
  stance: 0.13,
  toeOut: 4,
  footY: STEP_HEIGHT,
  footZ: FOOT_Z,
  pitch: 4,
  handUp: -0.3,
  handForward: 0.5,
  flare: 20,
});
const fromKnees = (x: number, y: number, z: number) => at("knee", { tilt: 0, offset: [x, y, z] });

/** On the thighs, which tip as the heels rise: Y runs towards the hips and Z out of the lap. */
const onThighs = (behindKnees: number, height: number) =>
  at("knee", { aim: "thigh", local: [0, behindKnees, height] });

const LEANS_BACK: Mistake = {
  end: { pitch: -28, neck: 12 },
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", below: -14 },
};

const PIVOT: Spot = [0, 0.3, 0.01];
const UNDER_KNEES = fromKnees(0, -0.24, -0.04);
const PAD_BACK = fromKnees(0, 0.135, -0.07);
/** A knee pad on a stem, rising from a lever that is hinged under the seat and loaded at its far end. */
const SEATED_CALF_MACHINE = machine(
  seat(),
  stepAt(FOOT_Z),
  floorRail([0, 0, 0], [0, 0, FOOT_Z + 0.2]),
  block(onThighs(0.06, 0.098), [0.42, 0.15, 0.06], PADDED),
  tube([UNDER_KNEES, fromKnees(0, 0.135, -0.04)], 0.02),
  crossbar(PAD_BACK, 0.16, 0.014),
  group({ at: PAD_BACK }, pair(tube([[0.16, 0, 0], handleEnd("little")], 0.012), handle())),
  group(
    { at: at(PIVOT, { aim: UNDER_KNEES }) },
    crossbar([0, 0, 0], 0.035, 0.05, STEEL),
    tube(
      [
        [0, 0, 0],
        [0, 0.88, 0],
      ],
      0.022,
      { name: "lever" },
    ),
    crossbar([0, 0.88, 0], 0.24, 0.024, STEEL),
    pair(plate([0.12, 0.88, 0], 0.16)),
  ),
);

const ABOVE_THE_TOES = at("toe", { tilt: -SLED_SLOPE, local: [0, -0.016, 0.29] });
const CALF_PRESS: Film = {
  ...CALF_RAISE,
  setup: { ...IN_LEG_PRESS, stance: 0.12, toeOut: 3, footZ: -0.06, knee: 8 },
  keys: FROM_A_STRETCH,
  props: [legPressWith(sled(SLED_SLOPE, ABOVE_THE_TOES))],
  views: [[125, 18], SIDE],
  focus: "toe",
  mistakes: {
    kneesBend: { ...KNEES_BEND, end: { knee: 55 } },
    stopsShort: stopsShort({ name: "ankleFlexion", above: -10 }, "heels", 0.25),
  },
};

export const SEATED_CALF_RAISES: Films = {
  "seated-dumbbell-calf-raise": {
    ...CALF_RAISE,
    start: { by: dumbbellsToThighs(), lines: ["take", "sit", "feet"] },
    setup: {
      ...seatedWithHands(0.337, 0.121),
      arms: { by: "reach", from: "world", hold: "flat", cupped: true },
      handOut: 0.125,
      flare: 10,
    },
    keys: FROM_A_STRETCH,
    props: [
      pair(dumbbellAt(at(onThighs(0.035, 0.199), { spin: [0, 90, 0], whileHanging: "hand" }))),
      flatBench({ under: [0, 0, -0.02], across: true }),
      stepAt(FOOT_Z),
    ],
    views: [[68, 6], SIDE],
    captions: { angle: "The knees rise straight up as the heels go from low to high." },
    mistakes: { heelsBarelyRise: HEELS_STAY_LEVEL, leansBack: LEANS_BACK },
  },
  "machine-seated-calf-raise": {
    ...CALF_RAISE,
    start: { by: underKneePad(), lines: ["sit", "feet", "release"] },
    setup: { ...seatedWithHands(0.22, 0.08), ...WEIGHTS_IN_HANDS, handOut: 0.16 },
    keys: FROM_A_STRETCH,
    props: [SEATED_CALF_MACHINE],
    views: [[115, 8], SIDE],
    captions: {
      grip: "Hands rest on the handles; they do not pull.",
      angle: "The heels drop below the step, then lift the pad as high as they can.",
    },
    mistakes: { heelsBarelyRise: HEELS_STAY_LEVEL, leansBack: LEANS_BACK, noStretch: HEELS_NEVER_DROP },
  },
  "leg-press-calf-raise": {
    ...CALF_PRESS,
    start: { by: intoLegPress(ABOVE_THE_TOES), lines: ["sit", "feet", "release"] },
    captions: { angle: "Only the ankles move: toes back to a stretch, then fully pointed." },
  },
  "seated-leg-press-calf-raise": {
    ...CALF_PRESS,
    start: { by: intoSeatedPress(), lines: ["sit", "feet", "press"] },
    setup: { ...IN_SEATED_PRESS, stance: 0.08, toeOut: 0, footZ: -0.02, knee: 8 },
    props: [seatedLegPress(at("toe", { tilt: 0, offset: [0, 0.27, 0.016] }))],
    views: [[110, 10], SIDE],
    captions: { angle: "The knees stay still while the ankles push the plate away." },
  },
};
