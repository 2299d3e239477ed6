// What may not, and what had better not, share a block or a session.
import type { Exercise } from "../../catalog";
import type { Profile } from "../../profile";
import { areAntagonists } from "../muscles";
import { needsBarbell } from "./merit";

const MOST_SPINE_LOADS = 2;

const isLegLift = ({ pattern }: Exercise) => pattern === "squat" || pattern === "hinge";

const isLoadedStandingLegLift = (exercise: Exercise) =>
  isLegLift(exercise) &&
  exercise.loadType === "external" &&
  !["leg_press", "hip_thrust", "back_extension"].includes(exercise.movement);

const overtaxesBeginner = (lift: Exercise, partner: Exercise) =>
  needsBarbell(lift) && isLegLift(lift) && isLoadedStandingLegLift(partner);

export const canShareBlock = (a: Exercise, b: Exercise, { experience }: Profile): boolean =>
  areAntagonists(a, b) &&
  !(needsBarbell(a) && needsBarbell(b)) &&
  !(experience === "beginner" && (overtaxesBeginner(a, b) || overtaxesBeginner(b, a)));

const isBarbellRow = (exercise: Exercise) => exercise.movement === "row" && needsBarbell(exercise);

/** No exercise twice, one barbell row, and two unsupported barbell lifts in all. */
export function canJoinSession(exercise: Exercise, session: readonly Exercise[]): boolean {
  if (session.includes(exercise)) return false;
  if (isBarbellRow(exercise) && session.some(isBarbellRow)) return false;
  return !exercise.loadsSpine || session.filter(({ loadsSpine }) => loadsSpine).length < MOST_SPINE_LOADS;
}

const isSupported = ({ equipment }: Exercise) => equipment.includes("bench");

/** For two exercises of one movement. Rows are distinct if they differ in lead muscle, in support or in taking a weight. */
const areTwins = (a: Exercise, b: Exercise) =>
  a.movement !== "row" ||
  (a.muscles[0] === b.muscles[0] && a.loadType === b.loadType && isSupported(a) === isSupported(b));

export function hasTwin(exercise: Exercise, session: readonly Exercise[]): boolean {
  const { movement } = exercise;
  return session.some((other) => other.movement === movement && areTwins(exercise, other));
}

/** One side at a time takes twice as long. */
export const isTooSlow = (exercise: Exercise, session: readonly Exercise[], profile: Profile): boolean =>
  exercise.unilateral &&
  session.filter(({ unilateral }) => unilateral).length >= (profile.sessionMinutes === 30 ? 1 : 3);
