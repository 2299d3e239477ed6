import { isExerciseId, type Exercise, type Movement } from "../catalog";
import { liftsTheBody } from "./resistance";

/** What an exercise's load is, as far as its weight goes. */
const IMPLEMENTS = ["bar", "hand_weight", "cable", "machine"] as const;

/**
 * A 10-rep weight as a share of the barbell bench press's, with each implement: one of two hand weights, and a
 * cable or machine worked with both limbs. These are starting guesses, which `fittedRatios.json` corrects.
 */
const SHARES: Partial<Record<Movement, readonly [number, number, number, number]>> = {
  flat_press: [1, 0.38, 0.55, 0.9],
  incline_press: [0.82, 0.35, 0.5, 0.8],
  decline_press: [1, 0.38, 0.55, 0.9],
  close_grip_press: [0.82, 0.28, 0.5, 0.8],
  dip: [1, 0.3, 0.6, 1.1],
  overhead_press: [0.58, 0.27, 0.35, 0.62],
  vertical_pull: [0.9, 0.3, 0.88, 0.95],
  row: [0.85, 0.38, 0.85, 0.9],
  high_row: [0.55, 0.18, 0.4, 0.65],
  upright_row: [0.45, 0.17, 0.42, 0.45],
  squat: [1.2, 0.28, 0.5, 1.15],
  leg_press: [1.8, 0.3, 0.5, 1.8],
  lunge: [0.55, 0.22, 0.3, 0.6],
  side_lunge: [0.35, 0.18, 0.2, 0.35],
  step_up: [0.45, 0.18, 0.25, 0.45],
  deadlift: [1.4, 0.36, 0.6, 1.3],
  romanian_deadlift: [1.05, 0.35, 0.45, 1],
  good_morning: [0.55, 0.18, 0.35, 0.55],
  hip_thrust: [1.25, 0.3, 0.5, 1.15],
  swing: [0.4, 0.21, 0.3, 0.4],
  back_extension: [0.3, 0.15, 0.4, 0.85],
  chest_fly: [0.3, 0.19, 0.42, 0.8],
  pullover: [0.38, 0.2, 0.42, 0.65],
  front_raise: [0.28, 0.13, 0.22, 0.3],
  lateral_raise: [0.25, 0.13, 0.22, 0.5],
  rear_delt_fly: [0.25, 0.11, 0.22, 0.55],
  scapular_raise: [0.15, 0.06, 0.12, 0.25],
  shrug: [1.1, 0.42, 0.7, 1.1],
  curl: [0.42, 0.19, 0.4, 0.48],
  hammer_curl: [0.33, 0.2, 0.38, 0.45],
  triceps_extension: [0.38, 0.14, 0.42, 0.58],
  overhead_triceps_extension: [0.35, 0.15, 0.36, 0.5],
  wrist_curl: [0.38, 0.13, 0.35, 0.35],
  leg_extension: [0.3, 0.11, 0.35, 0.9],
  leg_curl: [0.3, 0.11, 0.3, 0.68],
  hip_extension: [0.3, 0.1, 0.35, 0.6],
  hip_abduction: [0.2, 0.08, 0.22, 0.85],
  hip_adduction: [0.2, 0.08, 0.25, 0.85],
  calf_raise: [0.9, 0.3, 0.6, 1.1],
  seated_calf_raise: [0.6, 0.28, 0.4, 0.65],
  toe_raise: [0.15, 0.07, 0.15, 0.25],
  anti_rotation: [0.25, 0.16, 0.36, 0.4],
  crunch: [0.25, 0.1, 0.55, 0.65],
  rotation: [0.25, 0.11, 0.44, 0.55],
  side_bend: [0.3, 0.28, 0.6, 0.55],
  carry: [1, 0.42, 0.4, 0.9],
};
const OTHER_SHARES = [0.5, 0.15, 0.3, 0.5] as const;

/** Exercises that are much weaker or stronger than the rest of their movement. */
const OUTLIERS: Partial<Record<string, number>> = {
  "barbell-front-squat": 0.78,
  "zercher-squat": 0.7,
  "overhead-squat": 0.42,
  "z-press": 0.8,
  "push-press": 1.2,
  "rack-pull": 1.15,
  "bottoms-up-kettlebell-press": 0.55,
  "waiters-carry": 0.5,
  "kettlebell-front-rack-carry": 0.7,
  "cross-body-carry": 0.55,
  "renegade-row": 0.6,
  "wide-grip-cable-row": 1.6,
  "kelso-shrug": 3.5,
  "reverse-wrist-curl": 0.55,
  "dumbbell-triceps-kickback": 0.8,
  "cable-triceps-kickback": 0.6,
  "dumbbell-single-leg-romanian-deadlift": 0.7,
  "kettlebell-single-leg-romanian-deadlift": 0.7,
  "staggered-stance-romanian-deadlift": 0.7,
};

const ONE_WEIGHT_IN_TWO_HANDS = 1.5;
const LANDMINE_SHARE = 0.55;
/** The less usual a variant, the less is lifted on it. */
const TIER_SHARES = { staple: 1, common: 0.93, variant: 0.85 };

function implementOf({ equipment: [carrier] }: Exercise): (typeof IMPLEMENTS)[number] {
  if (carrier === "dumbbell" || carrier === "kettlebell") return "hand_weight";
  if (carrier === "cable") return "cable";
  return ["barbell", "ez_bar", "trap_bar", "smith_machine", "landmine"].includes(carrier) ? "bar" : "machine";
}

/** Free weights are the same in every gym; a stack's numbers depend on its pulleys and levers. */
export const isFreeWeight = (exercise: Exercise): boolean =>
  implementOf(exercise) === "hand_weight" ||
  (implementOf(exercise) === "bar" && exercise.equipment[0] !== "smith_machine");

/** The exercises of one movement with one implement, which are corrected together. */
export const kindOf = (exercise: Exercise): string =>
  `${exercise.movement} ${liftsTheBody(exercise) ? "body" : implementOf(exercise)}`;

/** Corrections to the starting guesses, by `kindOf` and by exercise id. They multiply. */
export type Ratios = Partial<Record<string, number>>;

/** An exercise's 10-rep resistance as a share of the same lifter's barbell bench press. */
export function typicalShareOf(exercise: Exercise, ratios: Ratios): number {
  const { id, movement, perHand, unilateral, tier, equipment } = exercise;
  const implement = implementOf(exercise);
  const share = (SHARES[movement] ?? OTHER_SHARES)[IMPLEMENTS.indexOf(implement)] ?? 0;
  const usesOneLimb = perHand || unilateral;
  const limbs = {
    bar: equipment[0] === "landmine" ? LANDMINE_SHARE * (unilateral ? 0.65 : 1) : 1,
    hand_weight: usesOneLimb || !isExerciseId(id) ? 1 : ONE_WEIGHT_IN_TWO_HANDS,
    cable: usesOneLimb ? 0.5 : 1,
    machine: usesOneLimb ? 0.5 : 1,
  }[implement];
  return (
    share * limbs * (OUTLIERS[id] ?? TIER_SHARES[tier]) * (ratios[kindOf(exercise)] ?? 1) * (ratios[id] ?? 1)
  );
}
