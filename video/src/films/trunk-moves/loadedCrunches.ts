import {
  adjusting,
  at,
  cableStation,
  crossbar,
  fixed,
  floorRail,
  fromPulley,
  group,
  handle,
  handleEnd,
  KNEELING,
  lever,
  LIFT_FIRST,
  machine,
  pad,
  padBack,
  pair,
  post,
  roller,
  rollerAxle,
  seat,
  seated,
  SIDE,
  stackFor,
  standingPad,
  stopsShort,
  tube,
  type Films,
  type Prop,
} from "../kit";
import { intoCrunchMachine } from "./starts";

/** The upper pad and its handles swing on a pivot beside the waist; the seat and lower pad stay put. */
function crunchMachine(): Prop {
  const upper = { size: [0.3, 0.24], moving: true } as const;
  const behind = at(padBack("chest", "back", upper), { local: [0, -0.02, 0] });
  const corner = at(behind, { x: -0.34 });
  const pivot = fixed("waist", { x: -0.34 });
  const column = at(pivot, { offset: [-0.06, 0, 0] });
  const yoke = (x: number) => at(behind, { local: [x, 0, -0.3] });
  const ankles = at(rollerAxle("ankle", "front"), { when: 0, local: [0, 0, 0.05] });
  return machine(
    seat(),
    standingPad("hips", 90, { size: [0.3, 0.16], shift: -0.04 }),
    pad("chest", "back", upper),
    lever(pivot, corner, behind),
    tube([behind, yoke(0)], 0.022),
    crossbar(yoke(0), 0.24, 0.02),
    pair(handle(), tube([yoke(0.24), handleEnd("thumb")], 0.014)),
    group({ mayFade: true }, post(column, [0.08, 0.4])),
    roller(ankles, 0.24),
    post(ankles, [0.08, 0.08]),
    floorRail(ankles, [0, 0, 0], column),
    stackFor("hand", [-0.7, -0.1]),
  );
}

export const LOADED_CRUNCHES: Films = {
  "cable-crunch": {
    ...LIFT_FIRST,
    setup: {
      ...KNEELING,
      arms: { by: "reach", from: "head", hold: "free" },
      hip: 8,
      handOut: 0.135,
      handUp: 0.2,
      handForward: 0.14,
      flare: 10,
      shrug: 8,
    },
    keys: [
      { pitch: 28, spine: -4 },
      { pitch: 40, spine: 50, hunch: 16, neck: 8 },
    ],
    props: [cableStation({ pulley: [0, 2, 0.85], attachment: "rope" })],
    views: [[60, 8], SIDE],
    guide: "spine",
    focus: "chest",
    start: { by: fromPulley(), lines: ["grip", "kneel"] },
    captions: {
      grip: "Palms facing, fists fixed beside the temples.",
      angle: "The spine curls while the hips stay still above the knees.",
    },
    mistakes: {
      sitsBack: {
        end: { hip: 46, spine: -40, hunch: -10, pitch: 14 },
        view: SIDE,
        guide: "hips",
        measure: { name: "kneeBend", above: 125 },
      },
      armsPullRope: {
        end: { handUp: -0.42, handForward: 0.36, spine: -44, hunch: -14, pitch: -8, neck: -8, shrug: -8 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "offset", of: "hand", from: "head", axis: "y", below: -180 },
      },
      stopsShort: stopsShort({ name: "spineFlexion", below: 30 }, "spine", 0.3),
    },
  },
  "machine-crunch": {
    ...LIFT_FIRST,
    setup: {
      ...seated(0.5),
      arms: { by: "reach", from: "chest", hold: "free" },
      stance: 0.14,
      footZ: 0.36,
      toeOut: 4,
      pitch: -6,
      handOut: 0.22,
      handUp: 0.24,
      handForward: 0.24,
      flare: 10,
    },
    keys: [{}, { spine: 50, hunch: 14, neck: 8 }],
    props: [crunchMachine()],
    views: [[50, 10], SIDE],
    guide: "spine",
    focus: "chest",
    captions: {
      grip: "A light hold: the arms do not pull.",
      angle: "The ribs curl towards the hips, which stay still on the seat.",
    },
    start: {
      by: intoCrunchMachine(),
      adjust: [adjusting("seat", { by: [0, 0.06, 0], facing: -90, distance: 0.55, grab: [0.1, 0.05, 0.06] })],
      lines: ["seat", "sit", "grip"],
    },
    mistakes: {
      backStaysFlat: {
        end: { spine: -56, hunch: -16, pitch: 36, neck: -16, hipY: 0.006 },
        view: SIDE,
        guide: "spine",
        measure: { name: "spineFlexion", at: "peak", below: 20 },
      },
      stopsShort: stopsShort({ name: "spineFlexion", below: 30 }, "spine", 0.3),
    },
  },
};
