import type { SessionDraft } from "./draft";
import { WEEKS_PER_CYCLE } from "./phases";
import { isOpen, isPlanned } from "./queue";
import type { PlanMemory, PlanSession } from "./types";

/**
 * The drafts for the places in the cycle that are still to be trained. A week that is under way never gets fewer sessions
 * than it had, whatever the days per week are now, and one that is over gets no more.
 */
export function stillToTrain(
  drafts: readonly SessionDraft[],
  sessions: readonly PlanSession[],
  sizesBefore: PlanMemory["weekSizes"],
) {
  const weekSizes = { ...sizesBefore };
  const open: SessionDraft[] = [];
  for (let weekNo = 1; weekNo <= WEEKS_PER_CYCLE; weekNo++) {
    const week = sessions.filter((session) => session.weekNo === weekNo);
    const fresh = drafts.filter((draft) => draft.weekNo === weekNo);
    const begun = week.filter((session) => !isPlanned(session));
    if (!week.some(isOpen)) continue;
    const had = begun.length > 0 ? (sizesBefore[weekNo] ?? Math.max(...week.map(({ dayNo }) => dayNo))) : 0;
    const size = Math.max(had, fresh.length);
    if (begun.length > 0 && size > had) weekSizes[weekNo] = had;
    const reached = Math.max(
      0,
      ...begun.filter(({ status }) => status !== "skipped").map(({ dayNo }) => dayNo),
    );
    for (let dayNo = reached + 1; dayNo <= size; dayNo++) {
      // Counted from the week's end, so that it runs on into the next in the new split's order.
      const draft = fresh.at(-1 - ((size - dayNo) % fresh.length));
      if (draft && !begun.some((session) => session.dayNo === dayNo)) open.push({ ...draft, dayNo });
    }
  }
  return { open, weekSizes };
}

/** Training or skipping in a week makes the size that it has then the one to keep. */
export const settledWeek = (weekSizes: PlanMemory["weekSizes"], weekNo: number) =>
  Object.fromEntries(Object.entries(weekSizes).filter(([week]) => Number(week) !== weekNo));
