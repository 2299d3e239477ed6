import * as v from "valibot";
import { daysBetween, isWithin, laterOf, localDateSchema, plusDays, type LocalDate } from "../dates";
import { PlanError } from "./errors";
import {
  isPlanned,
  laidOutFrom,
  nextSession,
  onDate,
  sessionById,
  withoutClashes,
  withSession,
  withSessions,
} from "./queue";
import type { PlanContext, PlanSession, Programme, Weekday } from "./types";
import { inTrainingOrder, nextTrainingDay } from "./weekdays";

type Day = Pick<PlanContext, "today">;

const GAP_DAYS = 7;
const FURTHEST_MOVE_DAYS = 365;

function checkDate(field: string, date: LocalDate) {
  const checked = v.safeParse(localDateSchema(field), date);
  if (!checked.success) throw new PlanError(checked.issues[0].message);
}

/** What Today shows. `session` is always the one to train next. */
export interface TodayView {
  state: "in_progress" | "due" | "missed" | "rest" | "done";
  session: PlanSession;
}

export function todayView(programme: Programme, today: LocalDate): TodayView {
  const session = nextSession(programme);
  if (session.status === "in_progress") return { state: "in_progress", session };
  if (programme.memory.lastTrainedOn === today) return { state: "done", session };
  if (session.date === today) return { state: "due", session };
  return { state: session.date < today ? "missed" : "rest", session };
}

/** Today, or tomorrow when today already has its workout. */
export function firstFreeDay(programme: Programme, today: LocalDate): LocalDate {
  const next = nextSession(programme);
  const taken = next.status === "in_progress" ? next.date : programme.memory.lastTrainedOn;
  return taken === today ? plusDays(today, 1) : today;
}

/** After a week or more away, brings the remaining sessions up to today. Otherwise changes nothing. */
export function catchUp(programme: Programme, { today }: Day): Programme {
  const next = nextSession(programme);
  if (!isPlanned(next) || daysBetween(next.date, today) < GAP_DAYS) return programme;
  const free = firstFreeDay(programme, today);
  const first = isWithin(programme.memory.away, free) ? nextTrainingDay(programme.memory, free) : free;
  const { memory } = programme;
  const sessions = laidOutFrom(programme.cycle.sessions, first, memory);
  const caughtUp = withSessions(programme, sessions);
  // Coming back on the eve of a training day must not give two full-body sessions in a row.
  const second = sessions.filter(isPlanned)[1];
  if (second?.kind !== "full_body" || second.date !== plusDays(first, 1)) return caughtUp;
  return withoutClashes(withSession(caughtUp, onDate(second, nextTrainingDay(memory, second.date))));
}

/** The first and last day that a session can move to. The queue keeps its order. */
export function movableDates(
  programme: Programme,
  sessionId: string,
  today: LocalDate,
): { earliest: LocalDate; latest: LocalDate } {
  const { sessions } = programme.cycle;
  const earliest = sessions
    .slice(0, sessions.indexOf(sessionById(programme, sessionId)))
    .filter(isPlanned)
    .reduce((free, { date }) => plusDays(laterOf(free, date), 1), firstFreeDay(programme, today));
  return { earliest, latest: plusDays(earliest, FURTHEST_MOVE_DAYS) };
}

/** Later sessions make way if they must, so moving the next one past a holiday moves them all. */
export function moveSession(
  programme: Programme,
  sessionId: string,
  date: LocalDate,
  { today }: Day,
): Programme {
  const session = sessionById(programme, sessionId);
  checkDate("date", date);
  if (!isPlanned(session)) throw new PlanError("Only a planned session can be moved.");
  const { earliest, latest } = movableDates(programme, sessionId, today);
  if (date < earliest || date > latest) throw new PlanError(`Choose a date from ${earliest} to ${latest}.`);
  return withoutClashes(withSession(programme, onDate(session, date)));
}

/** Brings the next session, missed or still to come, to today. */
export function trainToday(programme: Programme, { today }: Day): Programme {
  const { state, session } = todayView(programme, today);
  if (state === "done") throw new PlanError("You have trained today. Rest until tomorrow.");
  if (state === "in_progress") return programme;
  return withoutClashes(withSession(programme, onDate(session, today)));
}

export function chooseWeekdays(programme: Programme, chosen: readonly Weekday[], { today }: Day): Programme {
  const { daysPerWeek } = programme.memory.builtFor;
  const valid = new Set(chosen.filter((day) => Number.isInteger(day) && day >= 0 && day <= 6));
  if (chosen.length !== daysPerWeek || valid.size !== daysPerWeek)
    throw new PlanError(`Choose ${daysPerWeek} different weekdays.`);
  const memory = { ...programme.memory, weekdays: inTrainingOrder(chosen) };
  const first = nextTrainingDay(memory, plusDays(firstFreeDay(programme, today), -1));
  return { ...withSessions(programme, laidOutFrom(programme.cycle.sessions, first, memory)), memory };
}

/** Forgets the time away, and brings back the sessions that waited for it. */
export function cancelAway(programme: Programme, { today }: Day): Programme {
  const { away } = programme.memory;
  if (!away) return programme;
  const home = { ...programme, memory: { ...programme.memory, away: null } };
  const { sessions } = programme.cycle;
  const waiting = sessions.findIndex((session) => isPlanned(session) && session.date > away.until);
  if (away.until < today || waiting < 0) return home;
  const before = sessions.slice(0, waiting);
  const free = plusDays(laterOf(away.from, firstFreeDay(programme, today)), -1);
  const first = nextTrainingDay(
    home.memory,
    before.reduce((last, { date }) => laterOf(last, date), free),
  );
  return withSessions(home, [...before, ...laidOutFrom(sessions.slice(waiting), first, home.memory)]);
}

/** Keeps the days from `from` to `until` free, in place of any earlier time away. */
export function goAway(
  programme: Programme,
  { from, until }: { from: LocalDate; until: LocalDate },
  { today }: Day,
): Programme {
  checkDate("from", from);
  checkDate("until", until);
  if (from < today) throw new PlanError("Time away cannot start in the past.");
  if (until < from) throw new PlanError("Time away cannot end before it starts.");
  if (daysBetween(from, until) > FURTHEST_MOVE_DAYS)
    throw new PlanError("Time away can last a year at most.");
  const home = cancelAway(programme, { today });
  const first = home.cycle.sessions.find(
    (session) => isPlanned(session) && session.date >= from && session.date <= until,
  );
  const memory = { ...home.memory, away: { from, until } };
  const away = { ...home, memory };
  return first ? withoutClashes(withSession(away, onDate(first, nextTrainingDay(memory, until)))) : away;
}
