import { laterOf, type LocalDate } from "../dates";
import { PlanError } from "./errors";
import type { PlanItem, PlanSession, Programme } from "./types";
import { nextTrainingDay, type Availability } from "./weekdays";

export const isPlanned = (session: PlanSession): boolean => session.status === "planned";

export const isOpen = (session: PlanSession): boolean =>
  session.status === "planned" || session.status === "in_progress";

/** The exercise that the generator chose for an item, before any swap. */
export const plannedId = (item: Pick<PlanItem, "exerciseId" | "swappedFrom">): string =>
  item.swappedFrom ?? item.exerciseId;

/** The session in progress, or else the first one planned. A programme always has one. */
export function nextSession({ cycle }: Programme): PlanSession {
  const session = cycle.sessions.find(isOpen);
  if (!session) throw new Error("The active cycle has no open session.");
  return session;
}

export function sessionById({ cycle }: Programme, sessionId: string): PlanSession {
  const session = cycle.sessions.find(({ id }) => id === sessionId);
  if (!session) throw new PlanError("That session is no longer in your plan.");
  return session;
}

export const withSessions = (programme: Programme, sessions: PlanSession[]): Programme =>
  sessions.length === programme.cycle.sessions.length &&
  sessions.every((session, at) => session === programme.cycle.sessions[at])
    ? programme
    : { ...programme, cycle: { ...programme.cycle, sessions } };

export const withSession = (programme: Programme, changed: PlanSession): Programme =>
  withSessions(
    programme,
    programme.cycle.sessions.map((session) => (session.id === changed.id ? changed : session)),
  );

export const onDate = (session: PlanSession, date: LocalDate): PlanSession =>
  session.date === date ? session : { ...session, date };

/** Pushes each planned session that falls on or before the one ahead of it to the next training day. */
export function withoutClashes(programme: Programme): Programme {
  let taken = "";
  const sessions = programme.cycle.sessions.map((session) => {
    if (session.status === "skipped") return session;
    const clashes = isPlanned(session) && session.date <= taken;
    taken = clashes ? nextTrainingDay(programme.memory, taken) : session.date;
    return onDate(session, taken);
  });
  return withSessions(programme, sessions);
}

/** Dates the planned sessions afresh: the first on `first`, the rest on the training days that follow. */
export function laidOutFrom(
  sessions: readonly PlanSession[],
  first: LocalDate,
  availability: Availability,
): PlanSession[] {
  let taken: LocalDate | null = null;
  return sessions.map((session) => {
    if (isPlanned(session)) {
      taken = taken === null ? first : nextTrainingDay(availability, taken);
      return onDate(session, taken);
    }
    // Sessions skipped ahead of time, for a holiday, keep their days free.
    if (taken !== null) taken = laterOf(taken, session.date);
    return session;
  });
}
