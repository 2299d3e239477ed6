import { daysBetween, earlierOf, isWithin, laterOf, plusDays, type LocalDate } from "../dates";
import { isOpen, isPlanned, onDate, placeOf, withSessions } from "./queue";
import { shareMuscles } from "./recovery";
import type { Calendar, PlanSession, Programme } from "./types";
import { isAway, isFree, isTrainingWeekday, nextTrainingDay, nextWeekday } from "./weekdays";

/** A session this many days overdue moves up to today. */
const LAPSE_DAYS = 7;
/** Training early and then waiting for a new cycle's first weekday uses up fewer days ahead than this. */
const MOST_USED_AHEAD_DAYS = 14;
export const FURTHEST_DAYS = 365;

/** The facts without those that can only have been recorded while the clock was ahead. */
function credible(calendar: Calendar, today: LocalDate): Calendar {
  const { usedUntil, lastTrainedOn, moves, formerWeekdays } = calendar;
  // A flight west can put a workout one day in the future.
  const wasAhead =
    (usedUntil > today && daysBetween(today, usedUntil) > MOST_USED_AHEAD_DAYS) ||
    (lastTrainedOn !== null && daysBetween(today, lastTrainedOn) > 1);
  return {
    ...calendar,
    usedUntil: wasAhead ? plusDays(today, -1) : usedUntil,
    moves: movesWhere(moves, (date) => daysBetween(today, date) <= FURTHEST_DAYS),
    formerWeekdays: formerWeekdays.filter(({ until }) => until < today),
  };
}

const movesWhere = (moves: Calendar["moves"], keeps: (date: LocalDate) => boolean) =>
  Object.fromEntries(Object.entries(moves).filter(([, date]) => keeps(date)));

/** A day that has passed gives way to the first training day after any time away that has begun since. */
function afterTimeAway(calendar: Calendar, date: LocalDate, today: LocalDate): LocalDate {
  const awayUntil = calendar.away.reduce(
    (last, { from, until }) => (from <= today ? laterOf(last, until) : last),
    "",
  );
  return date < today && awayUntil >= date ? nextTrainingDay(calendar, awayUntil) : date;
}

interface Turn {
  date: LocalDate;
  /** Its training day, before any move. */
  usual: LocalDate;
  /** It was so long overdue that it has moved up to today. */
  hasLapsed: boolean;
}

/** The turn of a session that follows one on `previous`. */
function laterTurn(calendar: Calendar, session: PlanSession, previous: LocalDate): Turn {
  const usual = nextTrainingDay(calendar, calendar.usedUntil);
  const move = calendar.moves[placeOf(session)];
  const moved = move && isAway(calendar, move) ? nextTrainingDay(calendar, move) : move;
  return { date: moved && moved > previous ? moved : usual, usual, hasLapsed: false };
}

/** The turn of the session to train next, which is the only one that waits. */
function nextTurn(calendar: Calendar, session: PlanSession, today: LocalDate): Turn {
  const turn = laterTurn(calendar, session, "");
  const date = afterTimeAway(calendar, turn.date, today);
  const usual = turn.date === turn.usual ? date : turn.usual;
  if (date >= today || daysBetween(date, today) < LAPSE_DAYS) return { date, usual, hasLapsed: false };
  const isTodayFree = isFree(calendar, today) && calendar.lastTrainedOn !== today;
  return { date: isTodayFree ? today : nextTrainingDay(calendar, today), usual, hasLapsed: true };
}

/** The last day that a session uses up when it is trained on `date`. */
function lastDayUsed(
  calendar: Calendar,
  date: LocalDate,
  turn: Turn,
  repeatsMuscles: () => boolean,
): LocalDate {
  // Trained early, it stands for the coming training day, so that later sessions keep theirs.
  if (date < turn.usual) return earlierOf(turn.usual, nextWeekday(calendar, date));
  // The trainee did not choose the day of a comeback, so the plan leaves the rest that they would have had.
  return turn.hasLapsed && !isTrainingWeekday(calendar, date) && repeatsMuscles() ? plusDays(date, 1) : date;
}

/** A cycle's last session is followed by one like its first. */
function repeatsMuscles(sessions: readonly PlanSession[], session: PlanSession): boolean {
  const following =
    sessions.slice(sessions.findIndex(({ id }) => id === session.id) + 1).find(isOpen) ?? sessions[0];
  return shareMuscles(session, following ?? session);
}

/** A move that the queue has passed must not come back. */
const passedTo = (calendar: Calendar, date: LocalDate, usedUntil: LocalDate): Calendar => ({
  ...calendar,
  usedUntil,
  moves: movesWhere(calendar.moves, (moved) => moved > date),
});

/** The facts once `session`, the next one, has been trained on its date. */
export function afterTraining(
  { cycle, memory }: Programme,
  session: PlanSession,
  today: LocalDate,
): Calendar {
  const { date } = session;
  // Time away that was booked over a workout does not make it an early one.
  const away = memory.calendar.away.filter((period) => !isWithin(period, date));
  const known = credible({ ...memory.calendar, away }, today);
  const used = lastDayUsed(known, date, nextTurn(known, session, date), () =>
    repeatsMuscles(cycle.sessions, session),
  );
  // A workout that is added afterwards may be older than the last one.
  const last =
    known.lastTrainedOn && known.lastTrainedOn <= today ? laterOf(known.lastTrainedOn, date) : date;
  return { ...passedTo(memory.calendar, date, laterOf(used, last)), lastTrainedOn: last };
}

export interface Redating {
  sessionId: string;
  from: LocalDate;
  to: LocalDate;
}

/** The facts once a workout of the plan has been corrected from one day to another. `programme` has its session there already. */
export function afterRedating({ cycle, memory }: Programme, { sessionId, from, to }: Redating): Calendar {
  const { calendar } = memory;
  const stillTrained = calendar.lastTrainedOn === from ? [] : [calendar.lastTrainedOn ?? to];
  const done = cycle.sessions.filter(({ status }) => status === "done");
  const lastTrainedOn = [...stillTrained, ...done.map(({ date }) => date)].reduce(laterOf, to);
  if (lastTrainedOn === calendar.lastTrainedOn) return calendar;
  // It stands for the training day that it falls on or before, and gives back any later one. A new cycle keeps its start.
  const usedUntil = done.some(({ id }) => id === sessionId)
    ? earlierOf(calendar.usedUntil, nextWeekday(calendar, plusDays(lastTrainedOn, -1)))
    : calendar.usedUntil;
  return { ...passedTo(calendar, lastTrainedOn, laterOf(usedUntil, lastTrainedOn)), lastTrainedOn };
}

/** The facts once `session` has been skipped. Its day stays empty, and so does the day it was moved from. */
export function afterSkipping(programme: Programme, session: PlanSession, today: LocalDate): Calendar {
  const { calendar } = programme.memory;
  const { date } = session;
  const usual = turnsOf(programme, today).get(session)?.usual ?? date;
  const skipped = { ...calendar, skippedDays: [...new Set([...calendar.skippedDays, date, usual])] };
  const isPast = session === programme.cycle.sessions.find(isOpen) && date <= today;
  return isPast ? passedTo(skipped, date, laterOf(credible(calendar, today).usedUntil, date)) : skipped;
}

/** How long a new cycle waits for the weekday that opens the training week. */
const LONGEST_WAIT_DAYS = 4;

/** The facts for the cycle that follows this one. */
export function afterCycle({ cycle, memory }: Programme, today: LocalDate): Calendar {
  const known = credible(memory.calendar, today);
  const { weekdays, lastTrainedOn, skippedDays } = known;
  const last = cycle.sessions.at(-1);
  const needsRest =
    last &&
    lastTrainedOn === today &&
    !isTrainingWeekday(known, today) &&
    repeatsMuscles(cycle.sessions, last);
  const after = laterOf(known.usedUntil, plusDays(today, needsRest ? 1 : -1));
  const weekOpens = nextWeekday({ weekdays: weekdays.slice(0, 1), formerWeekdays: [] }, after);
  const usedUntil = daysBetween(after, weekOpens) <= LONGEST_WAIT_DAYS ? plusDays(weekOpens, -1) : after;
  return { ...memory.calendar, usedUntil, moves: {}, skippedDays: skippedDays.filter((day) => day > after) };
}

/** The turn of each planned session. */
function turnsOf(programme: Programme, today: LocalDate): Map<PlanSession, Turn> {
  const { sessions } = programme.cycle;
  const started = sessions.find(({ status }) => status === "in_progress");
  let calendar = credible(
    started ? afterTraining(programme, started, today) : programme.memory.calendar,
    today,
  );
  let previous: Turn | undefined;
  const turns = new Map<PlanSession, Turn>();
  for (const session of sessions.filter(isPlanned)) {
    const turn: Turn = previous
      ? laterTurn(calendar, session, previous.date)
      : nextTurn(calendar, session, today);
    const usedUntil = lastDayUsed(calendar, turn.date, turn, () => repeatsMuscles(sessions, session));
    calendar = { ...calendar, usedUntil };
    previous = turn;
    turns.set(session, turn);
  }
  return turns;
}

/**
 * Dates the planned sessions from the calendar's facts and today. Their dates so far are only a cache of this, and play
 * no part. Returns the same programme when none changes.
 */
export function withDates(programme: Programme, today: LocalDate): Programme {
  const turns = turnsOf(programme, today);
  return withSessions(
    programme,
    programme.cycle.sessions.map((session) => onDate(session, turns.get(session)?.date ?? session.date)),
  );
}
