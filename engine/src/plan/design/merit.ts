import type { Equipment, Exercise, Movement } from "../../catalog";
import type { Profile } from "../../profile";
import { isBigLift, isCompound } from "../muscles";
import type { Phase } from "../types";
import type { Setting } from "./model";

// Merit is in points. For scale, a staple is 12 points better than a common move.
const TIER = { staple: 0, common: -12, variant: -70 };
const DIFFICULTY = { 1: 0, 2: 0, 3: 0, 4: -8, 5: -45 };

/** Twists and long levers, where a five-rep load is a risk for nothing. */
const POOR_WHEN_HEAVY: Partial<Record<Movement, number>> = {
  rotation: -30,
  side_bend: -20,
  scapular_raise: -10,
  upright_row: -15,
};

type Tools = Partial<Record<Equipment, number>>;

/** Not every gym or home has a full set. */
const SCARCE_TOOLS: Tools = { kettlebell: -7, band: -7, landmine: -7 };

const MAIN_LIFT_TOOLS: Record<Profile["goal"], Tools> = {
  build_muscle: { barbell: 8, dumbbell: 6, machine: 6 },
  strength: { barbell: 32, trap_bar: 14, dumbbell: 3 },
  general_fitness: { dumbbell: 8, kettlebell: 8, trap_bar: 8, bodyweight: 6, barbell: 5 },
  fat_loss: { barbell: 6, trap_bar: 7, dumbbell: 7, kettlebell: 6 },
};

/** Whether a lift can lead a block in this phase: safe to load for fives, or sane for twenties. */
export function canLead(exercise: Exercise, phase: Phase): boolean {
  if (phase === "hypertrophy") return true;
  if (phase === "strength") return exercise.heavy;
  const feat = exercise.difficulty >= (exercise.loadType === "bodyweight" ? 3 : 4);
  return !feat && !(exercise.movement === "deadlift" && exercise.loadsSpine);
}

/** Moves that a trained lifter would find too light, or would not manage for the reps. */
function levelFit(exercise: Exercise, { profile, phase }: Setting): number {
  const { loadType, difficulty, timed, equipment } = exercise;
  if (profile.experience === "beginner") return isCompound(exercise) && difficulty === 1 ? 2 : 0;
  const years = profile.experience === "advanced" ? 2 : 1;
  if (loadType === "assisted") return -14 * years;
  if (loadType === "bodyweight") {
    if (difficulty >= 3) return years === 1 && phase !== "strength" ? -8 : 6;
    return -(3 - difficulty) * (isCompound(exercise) ? 7 : timed ? 2 : 3) * years;
  }
  const handHeld = equipment[0] === "dumbbell" || equipment[0] === "kettlebell";
  const legs = exercise.pattern === "squat" || exercise.pattern === "hinge";
  return legs && handHeld && difficulty === 1 && !exercise.unilateral ? -5 * years : 0;
}

function phaseFit(exercise: Exercise, phase: Phase): number {
  if (phase === "endurance") {
    if (!canLead(exercise, phase)) return -80;
    return exercise.unilateral ? (exercise.timed ? -14 : -4) : 0;
  }
  if (phase === "hypertrophy" || exercise.heavy || exercise.timed) return 0;
  // Five crunches or five bodyweight calf raises train nothing.
  if (exercise.loadType === "bodyweight") return exercise.difficulty < 3 ? -45 : -10;
  if (isBigLift(exercise)) return -40;
  return (POOR_WHEN_HEAVY[exercise.movement] ?? 0) - (exercise.unilateral ? 14 : 0);
}

const MACHINE_WORK: readonly Movement[] = ["leg_curl", "leg_extension", "hip_abduction", "hip_adduction"];

/** A home version of something that this trainee has the machine for. */
const isMakeshift = (exercise: Exercise, { profile }: Setting) =>
  profile.equipment === "full_gym" && MACHINE_WORK.includes(exercise.movement) && !isFixed(exercise);

/** How gladly a coach would give this trainee the exercise, wherever it stands. */
export const meritOf = (exercise: Exercise, setting: Setting): number =>
  TIER[exercise.tier] +
  DIFFICULTY[exercise.difficulty] +
  (isMakeshift(exercise, setting) ? -14 : 0) +
  (SCARCE_TOOLS[exercise.equipment[0]] ?? 0) +
  levelFit(exercise, setting) +
  phaseFit(exercise, setting.phase) -
  (exercise.unilateral && setting.profile.sessionMinutes === 30 ? 7 : 0);

/** What a compound lift gains or loses by leading its block. One that suits the strength phase to come can stay. */
export function mainLiftMerit(exercise: Exercise, { profile, phase }: Setting): number {
  if (!canLead(exercise, phase)) return -300;
  const [tool] = exercise.equipment;
  // A bar is more than a beginner needs, or anyone on one leg.
  const eased = exercise.unilateral || (profile.experience === "beginner" && profile.goal !== "strength");
  const style = eased && tool === "barbell" ? -6 : (MAIN_LIFT_TOOLS[profile.goal][tool] ?? 0);
  // A press is paired with a pulldown or row, which needs a station of its own.
  const station = exercise.pattern === "push" && isFixed(exercise) ? -5 : 0;
  return style + station - (exercise.heavy || phase === "endurance" ? 0 : 40);
}

const isFixed = ({ equipment: [tool] }: Exercise) =>
  tool === "machine" || tool === "cable" || tool === "smith_machine";

export const needsBarbell = ({ equipment }: Exercise): boolean => equipment.includes("barbell");

/** Each further barbell is another set-up, and a second unsupported one tires the lower back. */
export function crowdingMerit(
  exercise: Exercise,
  session: readonly Exercise[],
  { profile }: Setting,
): number {
  if (profile.goal === "strength" || !needsBarbell(exercise)) return 0;
  const backIsTired = exercise.loadsSpine && session.some(({ loadsSpine }) => loadsSpine);
  return backIsTired || session.filter(needsBarbell).length >= 2 ? -6 : 0;
}

/** A pair should not hold two stations of a busy gym, and slot B is no place for a rack. */
export function partnerMerit(b: Exercise, a: Exercise): number {
  if (needsBarbell(b)) return isFixed(a) ? -30 : isCompound(b) ? -22 : -4;
  if (!isFixed(b)) return 0;
  return isFixed(a) ? -20 : needsBarbell(a) ? -7 : 0;
}
