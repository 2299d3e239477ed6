import { exerciseById, isSmallLift, type Exercise } from "../catalog";
import type { Profile } from "../profile";
import { isDeloadWeek } from "./phases";
import type { Phase, PlanItem } from "./types";

type Experience = Pick<Profile, "experience">;

const DELOAD_RESERVE = 4;

/** How many reps short of failure a week's sets stop: 3, 2, 1 (beginners 4, 3, 2), and 4 in the deload. */
export const repsInReserve = (weekNo: number, { experience }: Experience): number =>
  isDeloadWeek(weekNo) ? DELOAD_RESERVE : (experience === "beginner" ? 5 : 4) - weekNo;

/** "Stop 2 reps short of failure." */
export function weekEffort(weekNo: number, profile: Experience): string {
  const reps = repsInReserve(weekNo, profile);
  return `Stop ${reps} ${reps === 1 ? "rep" : "reps"} short of failure.`;
}

/** In the strength phase, a move that cannot take a five-rep load is made hard by its tempo. */
export const isDoneSlowly = (exercise: Exercise, phase: Phase): boolean =>
  phase === "strength" &&
  !exercise.timed &&
  (isSmallLift(exercise) ||
    exercise.equipment[0] === "band" ||
    (exercise.loadType === "bodyweight" && !exercise.heavy));

/** How hard to push an item's sets. */
export function effortCue(
  { exerciseId }: Pick<PlanItem, "exerciseId">,
  { phase, weekNo }: { phase: Phase; weekNo: number },
  profile: Experience,
): string {
  const exercise = exerciseById(exerciseId);
  if (exercise.timed) return "Stop while you can still hold good form.";
  if (!isDoneSlowly(exercise, phase)) return weekEffort(weekNo, profile);
  return `${exercise.loadType === "bodyweight" ? "Go" : "Keep your usual weight and go"} slowly: 3 s down, 1 s hold.`;
}
