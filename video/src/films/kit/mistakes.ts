/** Mistakes that many families share. Spread one and replace whatever differs. */
import type { Mistake } from "../../motion/types";

export const SIDE = [90, 4] as const;
export const FRONT = [0, 6] as const;

/** The same mistake at the first key, for a lift that starts at its deepest. */
export const atStart = ({ end, ...mistake }: Mistake): Mistake => ({ ...mistake, start: end });
export const throughout = ({ end, ...mistake }: Mistake): Mistake => ({ ...mistake, always: end });

export const KNEES_CAVE: Mistake = {
  end: { kneeOut: -26 },
  view: FRONT,
  guide: "knees",
  measure: { name: "kneeCave", above: 30 },
};

export const HEELS_LIFT: Mistake = {
  end: { heel: 26, knee: 6, pitch: -6 },
  view: SIDE,
  guide: "heels",
  measure: { name: "heelLift", above: 25 },
};

export const BACK_ROUNDS: Mistake = {
  end: { round: 38, hunch: 16, retract: -10 },
  view: SIDE,
  guide: "spine",
  measure: { name: "spineFlexion", above: 22 },
};

export const BACK_ARCHES: Mistake = {
  end: { round: -32, pitch: -6 },
  view: SIDE,
  guide: "spine",
  measure: { name: "spineFlexion", below: -22 },
};

/** Standing, the hips drive forwards and the shoulders go back. */
export const TORSO_SWINGS: Mistake = {
  start: { pitch: 14, knee: 12 },
  end: { round: -18, pitch: -14, knee: 10 },
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", below: -10 },
};

export const SHOULDERS_SHRUG: Mistake = {
  end: { shrug: 24 },
  view: FRONT,
  guide: "shoulders",
  measure: { name: "shrug", above: 18 },
};

export const HEAD_POKES: Mistake = {
  end: { chin: 36, hunch: 12, neck: -4 },
  view: SIDE,
  guide: "neck",
  measure: { name: "neckCrane", above: 20 },
};

/** For a body held in one line from the toes. */
export const HIPS_SAG: Mistake = {
  end: { hip: -15, round: -24 },
  view: SIDE,
  guide: "bodyLine",
  measure: { name: "hipsAboveLine", below: -50 },
};

export const HIPS_PIKE: Mistake = {
  end: { hip: 34 },
  view: SIDE,
  guide: "bodyLine",
  measure: { name: "hipsAboveLine", above: 100 },
};

/** The rep turns round at `share` of its range; the measurement is read at the peak. */
export const stopsShort = (measure: Mistake["measure"], guide: Mistake["guide"], share = 0.4): Mistake => ({
  range: [0, share],
  view: SIDE,
  guide,
  measure: { at: "peak", ...measure },
});

/** On wide feet, the left hip lifts while both feet stay down. */
export const PELVIS_ROLLS = {
  hipTwist: 30,
  hipL: 9,
  hipR: -9,
  hipOut: -2.8,
  ankleL: -8,
  ankleR: 8,
  hipTurnL: -30,
  hipTurnR: 30,
};

/** The chin goes to the chest: the head hangs or, lying on the back, lifts. */
export const CHIN_TO_CHEST: Mistake = {
  always: { neck: 44, chin: 8 },
  view: SIDE,
  guide: "neck",
  measure: { name: "neckFlexion", above: 28 },
};

/** The rep starts from `share` of its range, so it misses the stretch; the measurement is read there. */
export const skipsTheStretch = (
  measure: Mistake["measure"],
  guide: Mistake["guide"],
  share = 0.5,
): Mistake => ({
  range: [share, 1],
  view: SIDE,
  guide,
  measure: { at: "start", ...measure },
});
