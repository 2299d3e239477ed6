import { daysBetween, earlierOf, laterOf, plusDays, type LocalDate } from "../dates";
import { isOpen, onDate, placeOf, withSessions } from "./queue";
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
    daysBetween(today, usedUntil) > MOST_USED_AHEAD_DAYS ||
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

/** The day on which the next session is due if it was due on `date`, and whether it has moved up to get there. */
function afterWaiting(calendar: Calendar, date: LocalDate, today: LocalDate) {
  if (date >= today) return { date, hasLapsed: false };
  const awayUntil = calendar.away.reduce(
    (last, { from, until }) => (from <= today ? laterOf(last, until) : last),
    "",
  );
  const due = awayUntil >= date ? nextTrainingDay(calendar, awayUntil) : date;
  if (daysBetween(due, today) < LAPSE_DAYS) return { date: due, hasLapsed: false };
  const isTodayFree = isFree(calendar, today) && calendar.lastTrainedOn !== today;
  return { date: isTodayFree ? today : nextTrainingDay(calendar, today), hasLapsed: true };
}

type Turn = ReturnType<typeof afterWaiting>;

const usualTurn = (calendar: Calendar, today: LocalDate): Turn =>
  afterWaiting(calendar, nextTrainingDay(calendar, calendar.usedUntil), today);

/** The last day that a session uses up when it is trained on `date`. */
function lastDayUsed(calendar: Calendar, date: LocalDate, turn: Turn, repeatsMuscles: boolean): LocalDate {
  // Trained early, it stands for the coming training day, so that later sessions keep theirs.
  if (date < turn.date) return earlierOf(turn.date, nextWeekday(calendar, date));
  // The trainee did not choose the day of a comeback, so the plan leaves the rest that they would have had.
  const needsRest = turn.hasLapsed && repeatsMuscles && !isTrainingWeekday(calendar, date);
  return needsRest ? plusDays(date, 1) : date;
}

/** A cycle's last session is followed by one like its first. */
function repeatsMuscles(sessions: readonly PlanSession[], session: PlanSession): boolean {
  const following = sessions.slice(sessions.indexOf(session) + 1).find(isOpen) ?? sessions[0];
  return shareMuscles(session, following ?? session);
}

/** A move that the queue has passed must not come back. */
const passedTo = (calendar: Calendar, date: LocalDate, usedUntil: LocalDate): Calendar => ({
  ...calendar,
  usedUntil,
  moves: movesWhere(calendar.moves, (moved) => moved > date),
});

/** The facts once `session`, the next one, has been trained on `date`. */
export function afterTraining({ cycle, memory }: Programme, session: PlanSession, date: LocalDate): Calendar {
  const known = credible(memory.calendar, date);
  const used = lastDayUsed(known, date, usualTurn(known, date), repeatsMuscles(cycle.sessions, session));
  return { ...passedTo(memory.calendar, date, used), lastTrainedOn: date };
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

/** Each planned session's date, and the one it would have if the trainee had not moved it. */
export function turnsOf(programme: Programme, today: LocalDate) {
  const { sessions } = programme.cycle;
  const started = sessions.find(({ status }) => status === "in_progress");
  const calendar = credible(
    started ? afterTraining(programme, started, started.date) : programme.memory.calendar,
    today,
  );
  const turns = new Map<PlanSession, { date: LocalDate; usual: LocalDate }>();
  let { usedUntil } = calendar;
  let previous = "";
  for (const session of sessions.filter(({ status }) => status === "planned")) {
    // Only the next session waits. The others follow it.
    const dueOn = (date: LocalDate): Turn =>
      previous === "" ? afterWaiting(calendar, date, today) : { date, hasLapsed: false };
    const usual = dueOn(nextTrainingDay(calendar, usedUntil));
    const move = calendar.moves[placeOf(session)];
    const moved = move && isAway(calendar, move) ? nextTrainingDay(calendar, move) : move;
    const { date } = moved && moved > previous ? dueOn(moved) : usual;
    const restsAfter = usual.hasLapsed && date <= today && repeatsMuscles(sessions, session);
    usedUntil = lastDayUsed(calendar, date, usual, restsAfter);
    previous = date;
    turns.set(session, { date, usual: usual.date });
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
