import { daysBetween, type LocalDate } from "../dates";
import { isOpen } from "./queue";
import type { PlanSession, Programme, SessionKind } from "./types";

const REGIONS: Record<SessionKind, readonly string[]> = {
  full_body: ["push", "pull", "legs"],
  upper: ["push", "pull"],
  lower: ["legs"],
  push: ["push"],
  pull: ["pull"],
  legs: ["legs"],
};

type TrainingDay = Pick<PlanSession, "kind" | "date">;

export const shareMuscles = (a: Pick<PlanSession, "kind">, b: Pick<PlanSession, "kind">): boolean =>
  REGIONS[a.kind].some((region) => REGIONS[b.kind].includes(region));

/** Two sessions that work the same muscles on consecutive days. */
export interface BackToBack {
  first: TrainingDay;
  second: TrainingDay;
}

/** Those whose second day is still to be trained, soonest first. */
export function backToBacks({ cycle, memory }: Programme, today: LocalDate): BackToBack[] {
  const { lastTrainedOn } = memory.calendar;
  const days: TrainingDay[] = cycle.sessions.filter((session) => isOpen(session) && session.date >= today);
  // A workout of the cycle before was, as a rule, of the kind that ends this one.
  const last = cycle.sessions.filter(({ status }) => status === "done").at(-1) ?? cycle.sessions.at(-1);
  if (last && lastTrainedOn) days.unshift({ kind: last.kind, date: lastTrainedOn });
  return days.flatMap((first, at) => {
    const second = days[at + 1];
    return second && daysBetween(first.date, second.date) === 1 && shareMuscles(first, second)
      ? [{ first, second }]
      : [];
  });
}
