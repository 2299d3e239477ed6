// Which rep ranges an exercise suits. These follow from its movement and equipment, with exceptions by id.
import type { Exercise } from "./schema";
import type { Movement } from "./vocabulary";

const SMALL_MOVEMENTS = new Set<Movement>([
  "chest_fly",
  "pullover",
  "front_raise",
  "lateral_raise",
  "rear_delt_fly",
  "scapular_raise",
  "wrist_curl",
  "toe_raise",
  "hip_extension",
  "hip_abduction",
  "hip_adduction",
  "back_raise",
  "plank",
  "side_plank",
  "dead_bug",
  "rotation",
  "anti_rotation",
]);

const isAtStation = ({ equipment }: Exercise) =>
  equipment.some((piece) => ["machine", "cable", "pull_up_bar", "dip_bars"].includes(piece));

/** A move that nobody should load for 4–6 reps: raises, flies, face pulls, kickbacks, floor drills and the like. */
export function isSmallLift(exercise: Exercise): boolean {
  const { id, movement, muscles } = exercise;
  if (SMALL_MOVEMENTS.has(movement)) return true;
  if (movement === "crunch" || movement === "leg_raise") return !isAtStation(exercise);
  // Five Nordic curls or sissy squats are a full set. A dumbbell between the feet is not to be loaded.
  if (movement === "leg_curl" || movement === "leg_extension")
    return !isAtStation(exercise) && (exercise.equipment[0] !== "bodyweight" || exercise.difficulty === 1);
  if (movement === "high_row") return muscles[0] === "rear_delts";
  return movement === "triceps_extension" && id.includes("kickback");
}

/** Its form fails before its muscles do, so it is no lift for sets of 20. */
export const failsWhenTired = ({ id, movement, loadsSpine }: Exercise): boolean =>
  /(front|zercher|overhead)-squat$/.test(id) ||
  movement === "good_morning" ||
  (loadsSpine && movement === "deadlift");

const isFreeWeight = ({ equipment: [tool] }: Exercise) =>
  tool === "dumbbell" || tool === "barbell" || tool === "kettlebell";

/** A move that completes a pair on paper, and that hardly any lifter does. */
export function isFiller(exercise: Exercise): boolean {
  const { movement } = exercise;
  if (movement === "toe_raise" || movement === "back_raise") return true;
  return (
    (movement === "pullover" || movement === "leg_curl" || movement === "leg_extension") &&
    isFreeWeight(exercise)
  );
}

const ONE_LEG_MOVEMENTS = new Set<Movement>(["lunge", "side_lunge", "step_up", "single_leg_squat"]);

/** The hips and thighs work a leg at a time. */
export const isSingleLeg = ({ id, movement }: Exercise): boolean =>
  ONE_LEG_MOVEMENTS.has(movement) || (/single-leg|staggered/.test(id) && !movement.endsWith("calf_raise"));
