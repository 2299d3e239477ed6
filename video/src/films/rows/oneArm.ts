import {
  alternating,
  at,
  BACK_ROUNDS,
  BACK_STAYS_ROUND,
  balance,
  BENCH_UNDER_KNEE,
  cycleOf,
  dumbbell,
  dumbbellAt,
  FROM_BEHIND,
  HIPS_SAG,
  HOLDING_ON,
  keep,
  kettlebell,
  KNEE_ON_BENCH,
  kneeOntoBench,
  landmine,
  LIFT_FIRST,
  liftLandmine,
  offAStand,
  offTheFloor,
  onHands,
  ontoHandles,
  orbit,
  pair,
  placing,
  plate,
  RIGHT_HAND_RESTS,
  ruled,
  SIDE,
  STRIDING,
  throughout,
  torsoTwists,
  touch,
  WEIGHTS_IN_HANDS,
  type Film,
  type Films,
  type Setup,
} from "../kit";

const HANG = { handUpL: -1, retractL: -12 };
const MEADOWS_HINGE = [2.05, 0.07, 0.35] as const;
const ALONG_BAR = at(at("handL", { aim: MEADOWS_HINGE, local: [0, 0.29, 0] }), { spin: [0, 0, 90] });
/** The second plate keeps the loaded end in the camera's view. */
const MEADOWS_BAR = [landmine(MEADOWS_HINGE, "handL"), plate(ALONG_BAR, 0.16)];
/** The heights of a kettlebell's and a dumbbell's handle, standing on the floor. */
const BELL_HANDLE = 0.266;
const DUMBBELL_HANDLE = 0.056;

/** The right foot is ahead, with that hand braced above its knee. */
const SPLIT_STANCE: Setup = {
  ...STRIDING,
  ...RIGHT_HAND_RESTS,
  armL: WEIGHTS_IN_HANDS.arms,
  stance: 0.14,
  footZR: 0.3,
  footZL: -0.5,
  heelL: 22,
  kneeR: 58,
  pitch: 56,
  neck: -6,
  handUpR: -0.7,
  handForwardR: -0.2,
  handTiltR: -25,
};

const HAND_ON_THIGH: Film = {
  ...LIFT_FIRST,
  setup: SPLIT_STANCE,
  keys: [
    { ...HANG, handOutL: 0.2 },
    { handUpL: -0.44, handForwardL: -0.4, handOutL: 0.28, retractL: 16, flareL: 14 },
  ],
  props: [kettlebell("L")],
  views: FROM_BEHIND,
  guide: "path",
  focus: "handL",
  mistakes: {
    torsoTwists: torsoTwists({ twist: 40 }, [10, 12]),
    backRounds: { ...BACK_STAYS_ROUND, always: { ...BACK_STAYS_ROUND.always, pitch: -6 } },
  },
};

export const ONE_ARM_ROWS: Films = {
  "one-arm-dumbbell-row": {
    ...LIFT_FIRST,
    setup: { ...KNEE_ON_BENCH, armL: WEIGHTS_IN_HANDS.arms, handOutL: 0.23 },
    keys: [HANG, { handUpL: -0.28, handForwardL: -0.36, handOutL: 0.26, retractL: 16, flareL: 12 }],
    props: [dumbbell("L"), BENCH_UNDER_KNEE],
    views: FROM_BEHIND,
    guide: "path",
    focus: "handL",
    start: { by: kneeOntoBench(), lines: ["take", "place"] },
    captions: {
      grip: "Palm in, wrist straight, under the shoulder.",
      angle: "The dumbbell arcs back to the hip, and the shoulders stay level.",
    },
    mistakes: {
      torsoTwists: torsoTwists({ twist: 36, handOutL: -0.02 }, [10, 12]),
      backRounds: BACK_STAYS_ROUND,
      elbowsFlare: {
        end: { handForwardL: 0.42, handOutL: 0.08, flareL: 66, shrugL: 16 },
        view: [165, 45],
        guide: "elbows",
        measure: { name: "elbowFlare", side: "L", above: 45 },
      },
    },
  },
  "one-arm-kettlebell-row": {
    ...HAND_ON_THIGH,
    start: { by: offTheFloor(), amend: { 4: { spreadR: 22 } }, lines: ["stand", "lift"] },
    captions: {
      grip: "Palm in, with the handle deep in the fingers.",
      angle: "The bell arcs back to the hip, and the shoulders stay level.",
    },
  },
  "meadows-row": {
    ...LIFT_FIRST,
    setup: { ...ruled(SPLIT_STANCE, orbit("handL", MEADOWS_HINGE, "handOutL")), palmL: 90, handOutL: 0.17 },
    keys: [
      { ...HANG, flareL: 45 },
      { handUpL: -0.38, handForwardL: -0.12, retractL: 18, flareL: 58 },
    ],
    props: MEADOWS_BAR,
    views: [
      [125, 24],
      [25, 12],
    ],
    guide: "path",
    focus: "handL",
    start: { by: liftLandmine(), detour: { 2: { handOutR: 0.3, handUpR: -0.55 } }, lines: ["grip", "lift"] },
    captions: {
      grip: "Overhand on the thick end of the bar.",
      angle: "The elbow drives up and out, and the shoulders stay level.",
    },
    mistakes: {
      torsoTwists: torsoTwists({ twist: 40 }, [5, 12]),
      backRounds: { ...BACK_STAYS_ROUND, view: [-90, 6] },
    },
  },
  "kettlebell-gorilla-row": {
    ...cycleOf(5.5),
    ...alternating({}, { handUpL: -0.24, handForwardL: -0.2, handOutL: 0.21, retractL: 16, flareL: 22 }),
    setup: {
      ...ruled(STRIDING, placing(balance("hipZ")), placing(touch("hand", BELL_HANDLE, "knee"))),
      ...HOLDING_ON,
      handUp: -0.98,
      handForward: -0.1,
      handOut: 0.13,
      retract: -8,
      stance: 0.44,
      kneeOut: 8,
      toeOut: 24,
      knee: 60,
      pitch: 68,
      neck: -14,
    },
    props: [kettlebell("each")],
    views: [
      [126, 26],
      [30, 12],
    ],
    guide: "spine",
    start: { by: offTheFloor(), lines: ["stand", "grip"] },
    captions: {
      grip: "Palms facing in; press down on the resting bell.",
      angle: "The back stays flat and level while the arms take turns.",
    },
    mistakes: {
      backRounds: throughout({ ...BACK_ROUNDS, end: { round: 44, hunch: 20, neck: 16, pitch: -12 } }),
      torsoTwists: torsoTwists({ twist: 40, pitch: -10, handUpL: 0.26, handOutL: 0.05 }, [5, 12]),
    },
  },
  "renegade-row": {
    ...cycleOf(5.5),
    ...alternating({}, { handUpL: -0.3, handForwardL: -0.28, handOutL: 0.25, retractL: 16, flareL: 12 }),
    setup: {
      ...onHands(),
      support: {
        on: "toe",
        even: true,
        rules: [placing(touch("hand", DUMBBELL_HANDLE, "pitch")), keep("shoulder", "y", "pitch")],
      },
      ...HOLDING_ON,
      handUp: -0.985,
      hipOut: 11,
    },
    props: [pair(dumbbellAt(at("hand", { tilt: 0, spin: [0, 90, 0] })))],
    views: [[112, 34], SIDE],
    guide: "bodyLine",
    focus: "handL",
    start: { by: ontoHandles(), lines: ["kneel", "hands"] },
    captions: {
      grip: "Palms facing in, wrists straight over the handles.",
      angle: "Head, hips and heels stay in one line as each arm rows.",
    },
    mistakes: {
      torsoTwists: torsoTwists({ twist: 34, hipTwist: 8, pitch: -4, handUpL: 0.34 }, [12, 14]),
      hipsSag: throughout(HIPS_SAG),
    },
  },
  "split-stance-dumbbell-row": {
    ...HAND_ON_THIGH,
    props: [dumbbell("L")],
    start: { by: offAStand(), lines: ["take", "raise"] },
    captions: {
      grip: "Palm in, wrist straight.",
      angle: "The dumbbell arcs back to the hip while the free arm holds the trunk still.",
    },
  },
};
