import type { Instant } from "../dates";
import { doneSets } from "../progression";
import { intervalsProgress } from "./intervals";
import type { OpenWorkout } from "./openWorkout";

const HOUR_MS = 60 * 60_000;
/** After this long with nothing lifted, the trainee has left. */
export const IDLE_MS = HOUR_MS;
/** What is lifted after a gap this long is another workout. */
export const NEW_WORKOUT_GAP_MS = 4 * HOUR_MS;
/** How long before it was logged a set is taken to have begun. */
const SET_MS = 60_000;

interface Span {
  start: Instant;
  end: Instant;
}

/** A stretch of an open workout that counts as one workout in the log. */
export interface Sitting extends Span {
  /** The time in it that passed in gaps of over an hour. */
  idleMs: number;
}

/** Each lifted set and the intervals, by when they ended. A skipped set is no sign that the trainee was there. */
function activity({ sets, cardio, intervals }: OpenWorkout, now: Instant): Span[] {
  const spans = doneSets(sets).map(({ loggedAt }) => ({ start: loggedAt - SET_MS, end: loggedAt }));
  const done = cardio && intervalsProgress(cardio, intervals, now);
  if (done?.at && done.rounds > 0) spans.push({ start: done.at - done.doneMs, end: done.at });
  return spans.sort((a, b) => a.end - b.end);
}

/** The sittings if the workout ended now: none when nothing was done, and usually one. */
export function sittingsOf(open: OpenWorkout, now: Instant): Sitting[] {
  const sittings: Sitting[] = [];
  for (const { start, end } of activity(open, now)) {
    const current = sittings[sittings.length - 1];
    const gapMs = start - (current?.end ?? open.start);
    if (current && gapMs <= NEW_WORKOUT_GAP_MS) {
      current.end = end;
      if (gapMs > IDLE_MS) current.idleMs += gapMs;
    } else {
      sittings.push({ start: current || gapMs > IDLE_MS ? start : open.start, end, idleMs: 0 });
    }
  }
  const last = sittings[sittings.length - 1];
  if (last && now - last.end <= IDLE_MS) last.end = Math.max(last.end, now);
  return sittings;
}

/** When the trainee last lifted or did intervals. */
export const lastActiveAt = (open: OpenWorkout, now: Instant): Instant | null =>
  activity(open, now).pop()?.end ?? null;

/** The start of the sitting under way; null when the workout was left so long that the next set begins another. */
export function sittingStart(open: OpenWorkout, now: Instant): Instant | null {
  const last = sittingsOf(open, now).pop();
  if (last) return now - last.end <= NEW_WORKOUT_GAP_MS ? last.start : null;
  return now - open.start <= IDLE_MS ? open.start : null;
}
