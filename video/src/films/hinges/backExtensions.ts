import {
  adjusting,
  ARMS_CROSSED,
  at,
  atStart,
  BACK_ARCHES,
  BACK_ROUNDS,
  block,
  dumbbellAt,
  fixed,
  floorRail,
  HEAD_CRANES,
  LIFT_FIRST,
  LOWER_FIRST,
  machine,
  post,
  rollerLever,
  romanChair,
  seated,
  SIDE,
  skin,
  stackFor,
  standingPad,
  stopsShort,
  throughout,
  type Films,
  type Setup,
} from "../kit";
import { ontoRomanChair, underTheRoller } from "./starts";

const HOOKED_IN: Setup = {
  support: { on: "foot", height: 0.07 },
  legs: "plumb",
  hip: -45,
  knee: 2,
  hipOut: 1,
};

const OVER_THE_PAD = {
  ...LOWER_FIRST,
  keys: [{ pitch: 45 }, { pitch: 122 }],
  views: [[115, 24], SIDE],
  guide: "spine",
  focus: "chest",
} as const;

const RISES_PAST_THE_LINE = atStart({ ...BACK_ARCHES, end: { spine: -32, pitch: -8 } });

const FOOTPLATE = fixed(skin("foot", "bottom"), { tilt: -30, x: 0, local: [0, -0.014, 0] });

const backExtensionMachine = () =>
  machine(
    standingPad("hips", 0, { size: [0.4, 0.36], shift: 0.04 }),
    rollerLever("hips", "chest", "back", -0.36),
    block(FOOTPLATE, [0.5, 0.026, 0.32], { finish: "rubber" }),
    post(at(FOOTPLATE, { local: [0, -0.03, 0] })),
    floorRail(FOOTPLATE, [0, 0, 0]),
    stackFor("chest", [-0.66, 0]),
  );

export const BACK_EXTENSIONS: Films = {
  "back-extension": {
    ...OVER_THE_PAD,
    start: {
      by: ontoRomanChair(),
      adjust: [adjusting("thighPads", { by: [0, 0.04, 0.04], hand: "both", grab: [0.2, 0, 0] })],
      lines: ["thighPads", "feet", "ready"],
    },
    setup: { ...HOOKED_IN, ...ARMS_CROSSED },
    props: [romanChair()],
    captions: { angle: "Rise until ankles, hips and shoulders make one line, and no further." },
    mistakes: {
      backArches: RISES_PAST_THE_LINE,
      stopsShort: stopsShort({ name: "hipFlexion", below: 50 }, "spine", 0.3),
      headCranes: throughout(HEAD_CRANES),
    },
  },
  "dumbbell-back-extension": {
    ...OVER_THE_PAD,
    start: {
      by: ontoRomanChair(),
      adjust: [adjusting("thighPads", { by: [0, 0.04, 0.04], hand: "both", grab: [0.2, 0, 0] })],
      lines: ["thighPads", "feet", "take"],
    },
    setup: {
      ...HOOKED_IN,
      arms: { by: "reach", from: "chest", hold: "open", cupped: true },
      handOut: 0.137,
      handUp: -0.1,
      handForward: 0.33,
      flare: 12,
    },
    props: [romanChair(), dumbbellAt("hand")],
    captions: { angle: "The back keeps its line under the weight; the hips do the folding." },
    mistakes: {
      backArches: RISES_PAST_THE_LINE,
      backRounds: { ...BACK_ROUNDS, end: { spine: 48, hunch: 18, pitch: -26 } },
    },
  },
  "machine-back-extension": {
    ...LIFT_FIRST,
    start: { by: underTheRoller(), lines: ["sit", "feet", "ready"] },
    setup: { ...seated(0.56), ...ARMS_CROSSED, stance: 0.14, toeOut: 4, footY: 0.18, footZ: 0.62, slope: 30 },
    keys: [{ pitch: 32 }, { pitch: -24 }],
    props: [backExtensionMachine()],
    views: [[130, 10], SIDE],
    guide: "spine",
    focus: "chest",
    captions: { angle: "The trunk moves in one piece, with the hips down in the seat." },
    mistakes: {
      backArches: { ...BACK_ARCHES, end: { round: -36, pitch: -10, neck: -14 } },
      hipsLift: {
        end: { hipY: 0.11, hipZ: 0.06, pitch: -22 },
        view: SIDE,
        guide: "hips",
        measure: { name: "offset", of: "hips", axis: "y", above: 50 },
      },
    },
  },
};
