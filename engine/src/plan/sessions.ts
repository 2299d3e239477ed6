import type { LocalDate } from "../dates";
import { mapItems } from "./blocks";
import { catchUp, trainToday } from "./calendar";
import { PlanError } from "./errors";
import { rebuild, replan, rollOver } from "./programme";
import { isOpen, nextSession, withoutClashes, withSession } from "./queue";
import type { PlanContext, PlanItem, PlanSession, Programme, SessionOutcome } from "./types";

/**
 * Starts the next session and dates it today, whether it was due, missed or still to come.
 * Changes nothing while one is in progress.
 */
export function startSession(
  programme: Programme,
  context: PlanContext,
  suggestKg: (item: PlanItem) => number | null = () => null,
): Programme {
  const dated = trainToday(programme, context);
  const session = nextSession(dated);
  if (session.status === "in_progress") return dated;
  const blocks = mapItems(session, (item) => ({ ...item, suggestedWeight: suggestKg(item) }));
  // After a clock is set back, the queue alone would date it behind a workout that now lies in the future.
  return withSession(dated, { ...session, date: context.today, status: "in_progress", blocks });
}

/** Puts the session in progress back in the plan, with any edits that it was spared. */
export function abandonSession(programme: Programme, context: PlanContext): Programme {
  const session = nextSession(programme);
  if (session.status !== "in_progress") return programme;
  const blocks = mapItems(session, (item) => ({ ...item, suggestedWeight: null }));
  return rebuild(
    withSession(programme, { ...session, status: "planned", blocks }),
    programme.memory,
    context,
  );
}

function close(programme: Programme, closed: PlanSession, context: PlanContext): SessionOutcome {
  const changed = withSession(programme, closed);
  if (changed.cycle.sessions.some(isOpen))
    return { programme: catchUp(replan(withoutClashes(changed), context), context), finishedCycle: null };
  return {
    programme: rollOver(changed, context),
    finishedCycle: { ...changed.cycle, status: "done" },
  };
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
  const trained = { ...programme, memory: { ...programme.memory, lastTrainedOn: date } };
  const cardio = session.cardio && { ...session.cardio, completed: cardioCompleted };
  return close(trained, { ...session, date, cardio, status: "done" }, context);
}

/** Skips any open session. Skipping it again changes nothing. */
export function skipSession(programme: Programme, sessionId: string, context: PlanContext): SessionOutcome {
  const session = openSession(programme, sessionId);
  if (!session) return { programme, finishedCycle: null };
  return close(programme, { ...session, status: "skipped" }, context);
}
