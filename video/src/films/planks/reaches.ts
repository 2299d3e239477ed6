import { ALL_FOURS, alternating, ARMS_RESTING, BACK_ARCHES, CHIN_TO_CHEST, cycleOf, downToFloor, FEET_FLAT, HEAD_CRANES, HOLD, ON_BACK, OPEN_HANDS, SIDE, supine, type Films } from "../kit";

export const REACHES: Films = {
  "dead-bug": {
    ...cycleOf(7),
    ...alternating({}, { raiseL: 168, shrugL: 18, hipR: 100, kneeR: 5 }),
    setup: {
      ...supine(0, 0),
      ...OPEN_HANDS,
      legs: "plumb",
      hip: 180,
      knee: 90,
      ankle: -10,
      raise: 90,
      spread: 3,
    },
    props: [],
    views: [[55, 20], SIDE],
    guide: "spine",
    focus: "handL",
    start: { by: downToFloor(), until: { arms: ARMS_RESTING, legs: FEET_FLAT }, lines: ["sit", "arms", "legs"] },
    captions: { angle: "The lower back stays on the floor as the opposite arm and leg reach away." },
    mistakes: {
      backArches: {
        ...BACK_ARCHES,
        end: { round: -49, hipR: -6, hipL: -12, raiseL: -24, raiseR: -18 },
      },
      restingKneePullsIn: {
        end: { hipL: 42, kneeL: 36 },
        view: SIDE,
        guide: "knees",
        measure: { name: "hipFlexion", above: 112 },
      },
      headCranes: { ...CHIN_TO_CHEST, view: [-90, 4] },
    },
  },
  "hollow-body-hold": {
    ...HOLD,
    setup: {
      ...ON_BACK,
      ...OPEN_HANDS,
      legs: "plumb",
      hipOut: -1,
      knee: 0,
      ankle: -40,
      shrug: 20,
      spread: 4,
    },
    keys: [
      { hip: 88, raise: 170, neck: 0 },
      { hip: 107, raise: 172, spine: 17, hunch: 13, neck: 12 },
    ],
    props: [],
    views: [[60, 16], SIDE],
    guide: "spine",
    start: { by: downToFloor(), until: { arms: ARMS_RESTING, reach: { raise: 90 } }, lines: ["sit", "arms"] },
    captions: { angle: "Shoulders and legs hover, and the lower back stays pressed into the floor." },
    mistakes: {
      backArches: {
        ...BACK_ARCHES,
        end: { spine: -17, hunch: -6, round: -46, pitch: 8, hip: -12, neck: 26, raise: -30 },
        measure: { name: "spineFlexion", below: -12 },
      },
      shouldersDropToFloor: {
        end: { spine: -15, hunch: -13, neck: -10, hip: 10 },
        view: SIDE,
        guide: "spine",
        measure: { name: "spineFlexion", at: "peak", below: 12 },
      },
    },
  },
  "bird-dog": {
    ...cycleOf(6),
    ...alternating(
      {},
      { hipR: -45, kneeR: 70, ankleR: -30, handUpL: -0.72, handForwardL: 0.66, handTiltL: -20 },
      { hipR: -88, kneeR: 4, ankleR: -10, handUpL: 0, handForwardL: 0.98, shrugL: 14 },
    ),
    setup: { ...ALL_FOURS, neck: 0, flare: 20 },
    props: [],
    views: [[65, 32], SIDE],
    guide: "spine",
    focus: "handL",
    start: { by: downToFloor(), until: { flat: { round: 24, neck: 25 } }, lines: ["kneel", "flat"] },
    captions: { angle: "Hand, back and heel make one level line. The leg goes long, not high." },
    mistakes: {
      backArches: { ...BACK_ARCHES, end: { round: -32, hipR: -20, neck: -20 } },
      hipRollsOpen: {
        end: { hipTwist: -24, twist: 22, hipY: 0.02, elbow: 20, hipTurnR: 30 },
        view: [170, 14],
        guide: "hips",
        measure: { name: "hipTilt", above: 12 },
      },
      headCranes: HEAD_CRANES,
    },
  },
};
