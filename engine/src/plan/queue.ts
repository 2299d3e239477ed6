import { earlierOf, type LocalDate } from "../dates";
import { itemsOf } from "./blocks";
import { PlanError } from "./errors";
import type { Calendar, PlanItem, PlanSession, Programme } from "./types";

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

export function findItem({ cycle }: Programme, itemId: string): { session: PlanSession; item: PlanItem } {
  for (const session of cycle.sessions) {
    const item = itemsOf(session).find(({ id }) => id === itemId);
    if (item) return { session, item };
  }
  throw new PlanError("That exercise is no longer in your plan.");
}

/** Its week and day, which outlast a change to the number of days. */
export const placeOf = ({ weekNo, dayNo }: Pick<PlanSession, "weekNo" | "dayNo">): string =>
  `${weekNo}.${dayNo}`;

export function withSessions(programme: Programme, sessions: PlanSession[]): Programme {
  const { cycle } = programme;
  const isSame =
    sessions.length === cycle.sessions.length &&
    sessions.every((session, at) => session === cycle.sessions[at]);
  if (isSame) return programme;
  const startDate = sessions.map(({ date }) => date).reduce(earlierOf);
  return { ...programme, cycle: { ...cycle, startDate, sessions } };
}

export const withSession = (programme: Programme, changed: PlanSession): Programme =>
  withSessions(
    programme,
    programme.cycle.sessions.map((session) => (session.id === changed.id ? changed : session)),
  );

export const onDate = (session: PlanSession, date: LocalDate): PlanSession =>
  session.date === date ? session : { ...session, date };

export const withCalendar = (programme: Programme, change: Partial<Calendar>): Programme => ({
  ...programme,
  memory: { ...programme.memory, calendar: { ...programme.memory.calendar, ...change } },
});
