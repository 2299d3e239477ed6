import { daysBetween, laterOf, type LocalDate } from "../dates";

export const DAYS_BEFORE_EASING = 21;

/** Longest first. On real logs, a quarter of lifters lose 13–17% in 3–16 weeks, and 29% in over 8 months. */
const EASINGS = [
  { days: 240, percent: 30 },
  { days: 56, percent: 20 },
  { days: DAYS_BEFORE_EASING, percent: 10 },
];

/** More than enough workouts to reach back over `DAYS_BEFORE_EASING`. */
export const WORKOUT_DATES_NEEDED = DAYS_BEFORE_EASING + 1;

/**
 * The easing that an exercise last done on `lastDone` is due on `date`, after days with no workout at all. A break
 * still counts for the first weeks back, since leg day may be the second workout after it.
 */
export function easingOn(
  date: LocalDate,
  lastDone: LocalDate,
  workoutDates: readonly LocalDate[],
): { daysAway: number; percent: number } | null {
  if (daysBetween(lastDone, date) < DAYS_BEFORE_EASING) return null;
  const trained = workoutDates.filter((day) => day <= date);
  const since = [laterOf(lastDone, trained[0] ?? lastDone), ...trained.filter((day) => day > lastDone), date];
  let daysAway = 0;
  let end = since.pop();
  while (end !== undefined && daysBetween(end, date) < DAYS_BEFORE_EASING) {
    const start = since.pop();
    if (start !== undefined) daysAway = Math.max(daysAway, daysBetween(start, end));
    end = start;
  }
  const easing = EASINGS.find(({ days }) => daysAway >= days);
  return easing ? { daysAway, percent: easing.percent } : null;
}
