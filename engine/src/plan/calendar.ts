import * as v from "valibot";
import {
  daysBetween,
  isWithin,
  laterOf,
  localDateSchema,
  plusDays,
  type DateRange,
  type LocalDate,
} from "../dates";
import { DAYS_PER_WEEK } from "../profile";
import { PlanError } from "./errors";
import { replan } from "./programme";
import { isPlanned, nextSession, placeOf, sessionById, withCalendar } from "./queue";
import { FURTHEST_DAYS, withDates } from "./schedule";
import type { Calendar, PlanContext, PlanSession, Programme, Weekday } from "./types";
import { inTrainingOrder, isAway, withWeekdays } from "./weekdays";

type TodayContext = Pick<PlanContext, "today">;

function checkDate(field: string, date: LocalDate) {
  const checked = v.safeParse(localDateSchema(field), date);
  if (!checked.success) throw new PlanError(checked.issues[0].message);
}

const changeFacts = (programme: Programme, change: Partial<Calendar>, today: LocalDate): Programme =>
  withDates(withCalendar(programme, change), today);

/** What Today shows. `session` is always the one to train next. */
export interface TodayView {
  state: "in_progress" | "due" | "missed" | "rest" | "away" | "done";
  session: PlanSession;
}

export function todayView(programme: Programme, today: LocalDate): TodayView {
  const { calendar } = programme.memory;
  const session = nextSession(withDates(programme, today));
  if (session.status === "in_progress") return { state: "in_progress", session };
  if (calendar.lastTrainedOn === today) return { state: "done", session };
  if (isAway(calendar, today)) return { state: "away", session };
  if (session.date === today) return { state: "due", session };
  return { state: session.date < today ? "missed" : "rest", session };
}

/** The days that a session can move to, time away aside. The queue keeps its order. */
export function movableDates(programme: Programme, sessionId: string, today: LocalDate): DateRange {
  const dated = withDates(programme, today);
  const { sessions } = dated.cycle;
  const next = nextSession(dated);
  const taken = isPlanned(next) ? dated.memory.calendar.lastTrainedOn : next.date;
  const from = sessions
    .slice(0, sessions.indexOf(sessionById(dated, sessionId)))
    .filter(isPlanned)
    .reduce(
      (free, { date }) => plusDays(laterOf(free, date), 1),
      taken === today ? plusDays(today, 1) : today,
    );
  return { from, until: plusDays(today, FURTHEST_DAYS) };
}

/** The day that a moved session would go back to, or null when it is on its usual day. */
export function usualDate(programme: Programme, sessionId: string, today: LocalDate): LocalDate | null {
  const { date } = sessionById(undoMove(programme, sessionId, { today }), sessionId);
  return date === sessionById(withDates(programme, today), sessionId).date ? null : date;
}

export function undoMove(programme: Programme, sessionId: string, { today }: TodayContext): Programme {
  const { [placeOf(sessionById(programme, sessionId))]: _undone, ...moves } = programme.memory.calendar.moves;
  return changeFacts(programme, { moves }, today);
}

/** Later sessions make way if they must. A move back to the session's usual day undoes the move. */
export function moveSession(
  programme: Programme,
  sessionId: string,
  date: LocalDate,
  { today }: TodayContext,
): Programme {
  const session = sessionById(programme, sessionId);
  const { calendar } = programme.memory;
  checkDate("date", date);
  if (!isPlanned(session)) throw new PlanError("Only a planned session can be moved.");
  const allowed = movableDates(programme, sessionId, today);
  if (!isWithin(allowed, date))
    throw new PlanError(`Choose a date from ${allowed.from} to ${allowed.until}.`);
  if (isAway(calendar, date)) throw new PlanError("You are away on that day.");
  const unmoved = undoMove(programme, sessionId, { today });
  if (sessionById(unmoved, sessionId).date === date) return unmoved;
  return changeFacts(programme, { moves: { ...calendar.moves, [placeOf(session)]: date } }, today);
}

/** Other weekdays from today. With another number of them, the planned sessions are rebuilt for that split. */
export function withTrainingDays(
  programme: Programme,
  chosen: readonly Weekday[],
  context: PlanContext,
): Programme {
  const valid = new Set(chosen.filter((day) => Number.isInteger(day) && day >= 0 && day <= 6));
  const daysPerWeek = DAYS_PER_WEEK.find((days) => days === chosen.length && days === valid.size);
  if (!daysPerWeek) throw new PlanError("Choose 2 to 6 different weekdays.");
  const { today, profile } = context;
  const calendar = withWeekdays(programme.memory.calendar, inTrainingOrder(chosen), today);
  return replan(changeFacts(programme, calendar, today), {
    ...context,
    profile: { ...profile, daysPerWeek },
  });
}

const isSamePeriod = (a: DateRange, b: DateRange) => a.from === b.from && a.until === b.until;

/** Keeps the days from `from` to `until` free, beside any other time away. */
export function goAway(programme: Programme, { from, until }: DateRange, { today }: TodayContext): Programme {
  checkDate("from", from);
  checkDate("until", until);
  if (from < today) throw new PlanError("Time away cannot start in the past.");
  if (until < from) throw new PlanError("Time away cannot end before it starts.");
  if (daysBetween(from, until) > FURTHEST_DAYS) throw new PlanError("Time away can last a year at most.");
  const others = programme.memory.calendar.away.filter((period) => !isSamePeriod(period, { from, until }));
  const away = [...others, { from, until }].sort((a, b) => daysBetween(b.from, a.from));
  return changeFacts(programme, { away }, today);
}

/** The days that were already spent away stay, so that none of them becomes a missed session. */
function endAway(programme: Programme, ends: (period: DateRange) => boolean, today: LocalDate): Programme {
  const away = programme.memory.calendar.away.flatMap((period) => {
    if (!ends(period) || period.until < today) return [period];
    return period.from < today ? [{ from: period.from, until: plusDays(today, -1) }] : [];
  });
  return changeFacts(programme, { away }, today);
}

export const cancelAway = (programme: Programme, cancelled: DateRange, { today }: TodayContext): Programme =>
  endAway(programme, (period) => isSamePeriod(period, cancelled), today);

/** Ends the time away that today falls in. */
export const comeBack = (programme: Programme, { today }: TodayContext): Programme =>
  endAway(programme, (period) => isWithin(period, today), today);
