/** What lunges share. The left leg is the one that works. */
import {
  ARMS_HANGING,
  BAR_ON_BACK,
  BRACED,
  keep,
  KNEES_CAVE,
  LOWER_FIRST,
  ruled,
  SIDE,
  STRIDING,
  touch,
  type Film,
  type Mistake,
  type Setup,
} from "../kit";

export const LUNGE = {
  ...LOWER_FIRST,
  views: [[50, 8], SIDE],
  guide: "knees",
  focus: "hips",
} satisfies Partial<Film>;
/** A step comes before the descent, so the rep takes longer. */
export const STEPPED_LUNGE = {
  ...LUNGE,
  tempo: { out: 2.4, pause: 0.3, back: 1.7, rest: 0.6 },
  cueMoments: [0, 0.6, 1],
};

export const ON_TWO_TRACKS: Setup = { ...STRIDING, stance: 0.11, toeOut: 3 };
export const BACK_KNEE_HOVERS = [touch("kneeR", 0.04, "kneeL")];

/** The hips go wherever the rails need them. */
export const IN_THE_SMITH = {
  setup: { ...ON_TWO_TRACKS, ...ruled(BRACED, keep("hand", "z", "hipZ")), ...BAR_ON_BACK },
  views: [
    [38, 8],
    [72, 6],
  ],
} satisfies Partial<Film>;

export const DUMBBELLS_AT_SIDES = { ...ARMS_HANGING, spread: 12 };
export const HANDS_CLASPED = {
  arms: { by: "reach", from: "chest", hold: "free" },
  handOut: 0.03,
  handUp: -0.12,
  handForward: 0.42,
  flare: 25,
} satisfies Partial<Setup>;

export const KNEE_CAVES: Mistake = {
  ...KNEES_CAVE,
  end: { kneeOutL: -30 },
  measure: { ...KNEES_CAVE.measure, side: "L" },
};

export const CHEST_FALLS: Mistake = {
  end: { pitch: 38, round: 8 },
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", above: 32 },
};

export const HEEL_LIFTS: Mistake = {
  end: { heelL: 38, hipZ: 0.17, heelR: 12 },
  view: SIDE,
  guide: "heels",
  measure: { name: "heelLift", side: "L", above: 25 },
};

export const STAYS_HIGH: Mistake = {
  end: { kneeL: -48 },
  view: SIDE,
  guide: "knees",
  measure: { name: "kneeBend", side: "L", at: "peak", below: 80 },
};
export const STAYS_HIGH_IN_THE_SMITH: Mistake = { ...STAYS_HIGH, view: [72, 6] };
