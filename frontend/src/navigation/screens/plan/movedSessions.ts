import type { PlanSession, Programme } from "@workout/engine/plan";

/** The sessions to which a change would give another date, as they would then be. */
export const movedSessions = (before: Programme, after: Programme): PlanSession[] =>
  after.cycle.sessions.filter(({ id, date }) =>
    before.cycle.sessions.some((old) => old.id === id && old.date !== date),
  );
