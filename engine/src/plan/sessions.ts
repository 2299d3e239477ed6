import type { LocalDate } from "../dates";
import { mapItems } from "./blocks";
import { todayView } from "./calendar";
import { PlanError } from "./errors";
import { rebuild, repeatCycle, replan, rollOver } from "./programme";
import { isOpen, nextSession, withCalendar, withSession } from "./queue";
import { afterRedating, afterSkipping, afterTraining, withDates, type Redating } from "./schedule";
import type { Calendar, PlanContext, PlanItem, PlanSession, Programme, SessionOutcome } from "./types";
import { settledWeek } from "./weekSizes";

/**
 * Starts the next session and dates it today, whether it was due, missed or still to come.
 * Changes nothing while one is in progress.
 */
export function startSession(
  programme: Programme,
  { today }: PlanContext,
  suggestKg: (item: PlanItem) => number | null = () => null,
): Programme {
  const { state, session } = todayView(programme, today);
  if (state === "in_progress") return programme;
  if (state === "done") throw new PlanError("You have trained today. Rest until tomorrow.");
  if (state === "away") throw new PlanError("Your plan is paused while you are away.");
  const blocks = mapItems(session, (item) => ({ ...item, suggestedWeight: suggestKg(item) }));
  return withDates(withSession(programme, { ...session, date: today, status: "in_progress", blocks }), today);
}

/** A workout must close whatever the generator makes of the plan that follows it. */
function generated(generate: () => Programme, otherwise: (reason: string) => Programme): Programme {
  try {
    return generate();
  } catch (error) {
    return otherwise(error instanceof PlanError ? error.message : "Your settings left no way to fill it.");
  }
}

/** Puts the session in progress back in the plan, with any edits that it was spared. */
export function abandonSession(programme: Programme, context: PlanContext): Programme {
  const session = nextSession(programme);
  if (session.status !== "in_progress") return programme;
  const blocks = mapItems(session, (item) => ({ ...item, suggestedWeight: null }));
  const back = withDates(withSession(programme, { ...session, status: "planned", blocks }), context.today);
  return generated(
    () => replan(rebuild(back, back.memory, context), context),
    () => back,
  );
}

function close(
  programme: Programme,
  closed: PlanSession,
  calendar: Calendar,
  context: PlanContext,
): SessionOutcome {
  const weekSizes = settledWeek(programme.memory.weekSizes, closed.weekNo);
  const memory = { ...programme.memory, calendar, weekSizes };
  const changed = withDates(withSession({ ...programme, memory }, closed), context.today);
  if (changed.cycle.sessions.some(isOpen)) {
    const replanned = generated(
      () => replan(changed, context),
      () => changed,
    );
    return { programme: replanned, finishedCycle: null };
  }
  const next = generated(
    () => rollOver(changed, context),
    (reason) => repeatCycle(changed, reason, context),
  );
  return { programme: next, finishedCycle: { ...changed.cycle, status: "done" } };
}

const openSession = ({ cycle }: Programme, sessionId: string) =>
  cycle.sessions.find((session) => session.id === sessionId && isOpen(session));

export interface TrainedSession {
  sessionId: string;
  /** The day on which it was lifted, which may be later than the day on which it was opened. */
  date: LocalDate;
  cardioCompleted: boolean;
}

/** Finishing a session a second time changes nothing, even after its cycle has rolled over. */
export function finishSession(
  programme: Programme,
  { sessionId, date, cardioCompleted }: TrainedSession,
  context: PlanContext,
): SessionOutcome {
  const session = openSession(programme, sessionId);
  if (!session) return { programme, finishedCycle: null };
  if (session.status !== "in_progress") throw new PlanError("That session has not been started.");
  const cardio = session.cardio && { ...session.cardio, completed: cardioCompleted };
  const done = { ...session, date, cardio, status: "done" as const };
  return close(programme, done, afterTraining(programme, done, context.today), context);
}

/** A done session follows its workout to another day. One that was lifted on two days goes by the last. */
export function redateSession(programme: Programme, redating: Redating, today: LocalDate): Programme {
  const session = programme.cycle.sessions.find(({ id }) => id === redating.sessionId);
  if (redating.from === redating.to || (session && session.date !== redating.from)) return programme;
  const moved = session ? withSession(programme, { ...session, date: redating.to }) : programme;
  return withDates(withCalendar(moved, afterRedating(moved, redating)), today);
}

/** Skips any open session. Skipping it again changes nothing. */
export function skipSession(programme: Programme, sessionId: string, context: PlanContext): SessionOutcome {
  const dated = withDates(programme, context.today);
  const session = openSession(dated, sessionId);
  if (!session) return { programme, finishedCycle: null };
  return close(
    dated,
    { ...session, status: "skipped" },
    afterSkipping(dated, session, context.today),
    context,
  );
}
