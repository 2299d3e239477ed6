import {
  at,
  atStart,
  BACK_ARCHES,
  cableStation,
  dumbbell,
  dumbbellAt,
  flatBench,
  fromPulley,
  kettlebellByHorns,
  LIFT_FIRST,
  LOWER_FIRST,
  offAStand,
  RIGHT_HAND_ON_HIP,
  seated,
  SIDE,
  STANDING,
  STRIDING,
  throughout,
  type Films,
  type Mistake,
  type Setup,
} from "../kit";
import { BARELY_LOWERS, elbowsFlare, FISTS_SWUNG, NO_LOCKOUT, upperArmsMove } from "./extending";

/** Upright, with its top head resting on both palms. */
const ON_PALMS = at("hand", { tilt: 0, offset: [0, -0.066, -0.015], spin: [0, 0, 90] });

export const ARCHES: Mistake = { ...throughout(BACK_ARCHES), always: { round: -36, pitch: -8 } };

/** The athlete turns away under the rope or band. */
export const HANDS_OVERHEAD = { handUp: 0.88, handForward: 0.12, handOut: 0.1, shrug: 20 };

export const LUNGING_AWAY: Setup = {
  ...STRIDING,
  arms: FISTS_SWUNG,
  footZL: 0.32,
  footZR: -0.36,
  heelR: 25,
  kneeL: 34,
  pitch: 32,
  neck: 0,
  shrug: 14,
  raise: 150,
  flare: 14,
};

export const OVERHEAD_EXTENSIONS: Films = {
  "overhead-cable-triceps-extension": {
    ...LIFT_FIRST,
    start: {
      by: fromPulley({ sets: true, hangs: 0.34, carry: HANDS_OVERHEAD }),
      lines: ["pulley", "grip", "stepBack"],
    },
    setup: LUNGING_AWAY,
    keys: [
      { elbow: 115, handOut: 0.08 },
      { elbow: 8, handOut: 0.17 },
    ],
    props: [cableStation({ pulley: [0, 1.85, -0.8], attachment: "rope" })],
    views: [[38, 4], SIDE],
    guide: "elbows",
    focus: "hand",
    captions: {
      grip: "Little fingers against the knots, palms facing.",
      angle: "The upper arms stay beside the ears while the forearms swing forward.",
    },
    mistakes: {
      elbowsFlare: atStart(elbowsFlare({ flare: 60, handOut: 0.05 }, [10, 6])),
      backArches: { ...ARCHES, always: { round: -42, pitch: 2 } },
      halfRange: NO_LOCKOUT,
    },
  },
  "seated-overhead-dumbbell-extension": {
    ...LOWER_FIRST,
    start: { by: offAStand(), lines: ["take", "raise"] },
    setup: {
      ...seated(),
      arms: { ...FISTS_SWUNG, hold: "open", cupped: true },
      handOut: 0.06,
      palm: 90,
      shrug: 22,
      neck: 8,
    },
    keys: [
      { raise: 172, elbow: 8, wrist: 78 },
      { raise: 170, elbow: 126, flare: 14, wrist: -20 },
    ],
    props: [dumbbellAt(ON_PALMS), flatBench()],
    views: [
      [48, 6],
      [110, 6],
    ],
    guide: "elbows",
    captions: { angle: "The upper arms stay beside the ears while the weight sinks behind the head." },
    mistakes: {
      elbowsFlare: elbowsFlare({ flare: 62, handOut: 0.03 }, [10, 8]),
      backArches: ARCHES,
      halfRange: BARELY_LOWERS,
    },
  },
  "one-arm-overhead-dumbbell-extension": {
    ...LOWER_FIRST,
    start: { by: offAStand(), lines: ["take", "raise"] },
    setup: {
      ...STANDING,
      ...RIGHT_HAND_ON_HIP,
      stance: 0.17,
      raiseL: 172,
      spreadL: 2,
      rotateL: -22,
      shrugL: 22,
      neck: 10,
    },
    keys: [{ elbowL: 6 }, { elbowL: 120 }],
    props: [dumbbell("L")],
    views: [
      [48, 6],
      [125, 8],
    ],
    guide: "path",
    focus: "handL",
    captions: {
      grip: "Thumb around the handle: it passes behind your head.",
      angle: "The weight swings behind the head, round an elbow that points up.",
    },
    mistakes: {
      leansSideways: {
        always: { sideBend: -28, hipX: 0.04 },
        view: [180, 6],
        guide: "spine",
        measure: { name: "sideBend", above: 15 },
      },
      elbowsDrop: upperArmsMove(
        { end: { raiseL: -62, rotateL: 22, spreadL: 8, shrugL: -14, elbowL: -22 } },
        { name: "armRaise", below: 135, side: "L" },
      ),
    },
  },
  "kettlebell-overhead-triceps-extension": {
    ...LOWER_FIRST,
    start: { by: offAStand(), lines: ["take", "raise"] },
    setup: { ...STANDING, arms: FISTS_SWUNG, stance: 0.16, handOut: 0.11, shrug: 22, neck: 10 },
    keys: [
      { raise: 172, elbow: 10 },
      { raise: 172, elbow: 104, flare: 14 },
    ],
    props: [kettlebellByHorns()],
    views: [[52, 4], SIDE],
    guide: "elbows",
    captions: {
      grip: "A full fist round each side of the handle.",
      angle: "The elbows point up and the ribs stay down as the bell goes behind.",
    },
    mistakes: {
      elbowsFlare: elbowsFlare({ flare: 50, handOut: 0.045 }, [10, 8]),
      backArches: ARCHES,
    },
  },
};
