import type { DateRange, LocalDate } from "../dates";
import { goAway, todayView } from "./calendar";
import { isPlanned, withSession } from "./queue";
import { backToBacks, type BackToBack } from "./recovery";
import { withDates } from "./schedule";
import type { PlanSession, Programme } from "./types";
import { isTrainingWeekday } from "./weekdays";

/** What a change would do, for the trainee to read before they make it. */
export interface ChangePreview {
  /** The sessions that would get another date, as they would then be. */
  moved: PlanSession[];
  /** The first time that it would put the same muscles on consecutive days. */
  backToBack: BackToBack | null;
}

export function previewChange(before: Programme, after: Programme, today: LocalDate): ChangePreview {
  const dated = withDates(before, today);
  const dates = new Map(dated.cycle.sessions.map(({ id, date }) => [id, date]));
  const known = new Set(backToBacks(dated, today).map(({ second }) => second.date));
  return {
    moved: after.cycle.sessions.filter(({ id, date }) => (dates.get(id) ?? date) !== date),
    backToBack: backToBacks(after, today).find(({ second }) => !known.has(second.date)) ?? null,
  };
}

export interface AwayPreview extends ChangePreview {
  /** Missed sessions that would wait as well, unless they are made up before leaving. */
  missed: number;
  /** The day of the first session afterwards, if that is in this cycle. */
  backOn: LocalDate | null;
}

export function previewAway(programme: Programme, period: DateRange, today: LocalDate): AwayPreview {
  const away = goAway(programme, period, { today });
  const dates = away.cycle.sessions.filter(isPlanned).map(({ date }) => date);
  // By the day of leaving they may have moved up, or waited for other time away.
  const isStillMissed = todayView(programme, period.from).session.date === dates[0];
  return {
    ...previewChange(programme, away, today),
    missed: isStillMissed ? dates.filter((date) => date < today).length : 0,
    backOn: dates.find((date) => date > period.until) ?? null,
  };
}

/**
 * Whether training the next session today would put the same muscles on consecutive days. A session that is due is only
 * set beside yesterday's, and not when the trainee chose both weekdays.
 */
export function backToBackToday(programme: Programme, today: LocalDate): BackToBack | null {
  const { state, session } = todayView(programme, today);
  if (state !== "due" && state !== "missed" && state !== "rest") return null;
  const started = withDates(
    withSession(programme, { ...session, date: today, status: "in_progress" }),
    today,
  );
  const isChosen = ({ date }: BackToBack["first"]) => isTrainingWeekday(programme.memory.calendar, date);
  const matters = ({ first, second }: BackToBack) =>
    state === "due"
      ? second.date === today && !(isChosen(first) && isChosen(second))
      : second.date === today || first.date === today;
  return backToBacks(started, today).find(matters) ?? null;
}
