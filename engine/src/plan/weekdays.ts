import { isWithin, plusDays, startOfLocalDate, type LocalDate } from "../dates";
import type { Profile } from "../profile";
import type { PlanMemory, Weekday } from "./types";

type Days = Profile["daysPerWeek"];

/** Days after the week's first session. */
const DEFAULT_SPACING: Record<Days, readonly number[]> = {
  2: [0, 3],
  3: [0, 2, 4],
  4: [0, 1, 3, 4],
  5: [0, 1, 2, 4, 5],
  6: [0, 1, 2, 3, 4, 5],
};

const wrap = (day: number) => (((day % 7) + 7) % 7) as Weekday;

export const weekdayOf = (date: LocalDate): Weekday => wrap(startOfLocalDate(date).getDay());

/** Well-spaced weekdays that put the week's session number `dayNo` on `date`. */
export function defaultWeekdays(days: Days, date: LocalDate, dayNo = 1): Weekday[] {
  const spacing = DEFAULT_SPACING[days];
  const first = weekdayOf(date) - (spacing[dayNo - 1] ?? 0);
  return spacing.map((offset) => wrap(first + offset));
}

export type Availability = Pick<PlanMemory, "weekdays" | "away">;

/** The first of the weekdays that falls after `date` and outside the time away. */
export function nextTrainingDay(availability: Availability, date: LocalDate): LocalDate {
  const { weekdays, away } = availability;
  const from = weekdayOf(date);
  const next = plusDays(date, Math.min(...weekdays.map((day) => wrap(day - from) || 7)));
  return away && isWithin(away, next) ? nextTrainingDay(availability, away.until) : next;
}

/** In training order, starting after the longest break. */
export function inTrainingOrder(weekdays: readonly Weekday[]): Weekday[] {
  const sorted = [...weekdays].sort((a, b) => a - b);
  const breaks = sorted.map((day, at): number => wrap(day - (sorted[(at || sorted.length) - 1] ?? day)));
  const first = breaks.indexOf(Math.max(...breaks));
  return [...sorted.slice(first), ...sorted.slice(0, first)];
}

function longestRun(weekdays: readonly Weekday[]): number {
  const runFrom = (day: Weekday) => {
    let length = 0;
    while (length < 7 && weekdays.includes(wrap(day + length))) length += 1;
    return length;
  };
  return Math.max(0, ...weekdays.map(runFrom));
}

/** Why these training days leave too little recovery, or null when they are fine. */
export function crowdingWarning(weekdays: readonly Weekday[]): string | null {
  const run = longestRun(weekdays);
  if (weekdays.length <= 3 && run > 1)
    return "Full-body sessions on back-to-back days work the same muscles before they recover. Leave a day between them if you can.";
  if (weekdays.length <= 5 && run === weekdays.length && run > 3)
    return `That is ${run} training days in a row. A rest day in the middle will keep the later sessions strong.`;
  return null;
}
