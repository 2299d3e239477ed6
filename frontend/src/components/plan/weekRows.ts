import { plusDays, type LocalDate } from "@workout/engine/dates";
import { weekdayOf, type PlanSession, type Weekday } from "@workout/engine/plan";

export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
] as const;
export const MONDAY_FIRST: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 0];

export const shortWeekday = (day: Weekday): string => WEEKDAY_NAMES[day].slice(0, 3);
export const dayOfMonth = (date: LocalDate): number => Number(date.slice(-2));

const weekOpening = (date: LocalDate, opensOn: Weekday) =>
  plusDays(date, -((weekdayOf(date) - opensOn + 7) % 7));

/** The runs of seven days, each starting on `opensOn`, that hold any of the dates. */
export function weekRows(dates: readonly LocalDate[], opensOn: Weekday): LocalDate[][] {
  const openings = [...new Set(dates.map((date) => weekOpening(date, opensOn)))].sort();
  return openings.map((first) => Array.from({ length: 7 }, (_, offset) => plusDays(first, offset)));
}

/** A skipped session may share its day with the one that was trained in its place. */
export function sessionOn(sessions: readonly PlanSession[], date: LocalDate): PlanSession | undefined {
  const onDay = sessions.filter((session) => session.date === date);
  return onDay.find(({ status }) => status !== "skipped") ?? onDay[0];
}
