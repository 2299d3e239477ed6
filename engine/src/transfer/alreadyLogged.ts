import { plusDays, startOfLocalDate, type Instant } from "../dates";
import type { Workout } from "../log";
import { doneSets, type LoggedSet } from "../progression";
import { groupedBy } from "./lists";
import type { FileWorkout } from "./types";

const NOON_SEC = 12 * 3600;
/** The most that two exports of one workout can differ by, when made in different time zones. */
const ZONES_APART_MS = 20 * 3600_000;
const ZONE_STEP_MIN = 15;

/** To the minute, since a spreadsheet drops the seconds. */
export const importKeyOf = ({ date, startSec }: Pick<FileWorkout, "date" | "startSec">): string =>
  startSec === null ? date : `${date} ${Math.floor(startSec / 60)}`;

/** The file's time of day, taken on this device's clock. */
export const startOf = ({ date, startSec }: FileWorkout): Instant =>
  startOfLocalDate(date).setHours(0, 0, startSec ?? NOON_SEC);

function clockKeyOf({ date, start }: Workout): string {
  const time = new Date(start);
  return importKeyOf({ date, startSec: time.getHours() * 3600 + time.getMinutes() * 60 });
}

const setsOf = (entries: readonly { sets: LoggedSet[] }[]) => entries.flatMap(({ sets }) => doneSets(sets));
const repsOf = (sets: LoggedSet[]) =>
  Float64Array.from(sets, ({ reps }) => reps)
    .sort()
    .join();

/**
 * The same reps, and some of the same work. Neither names nor weights need all agree: the two may have come from
 * different apps, or been read in another way.
 */
function isSameWork(found: FileWorkout, logged: Workout, idOf: (key: string) => string | null): boolean {
  const [these, those] = [setsOf(found.entries), setsOf(logged.exercises)];
  if (these.length !== those.length || repsOf(these) !== repsOf(those)) return false;
  return (
    found.entries.some(({ key }) => logged.exercises.some(({ exerciseId }) => exerciseId === idOf(key))) ||
    these.every(({ weightKg }) => those.some((other) => Math.abs(other.weightKg - weightKg) < 0.05))
  );
}

function isShiftedByZone(found: FileWorkout, logged: Workout): boolean {
  const start = startOf(found);
  const minutes = Math.floor(start / 60_000) - Math.floor(logged.start / 60_000);
  return (
    found.startSec !== null &&
    Math.abs(start - logged.start) < ZONES_APART_MS &&
    minutes % ZONE_STEP_MIN === 0
  );
}

/**
 * The workouts of a file that the log lacks. One is in the log when it was imported before, even if corrected since;
 * when a workout starts in the same minute; or when one that day holds the same sets.
 */
export function withoutLogged(
  workouts: readonly FileWorkout[],
  log: readonly Workout[],
  idOf: (key: string) => string | null,
): FileWorkout[] {
  // A logged workout stands for one in the file at most.
  const unclaimed = new Set(log);
  function unmatched(
    rest: readonly FileWorkout[],
    keyOf: (logged: Workout) => string | null,
    candidates: (found: FileWorkout, withKey: (key: string) => Workout[]) => Workout[],
  ) {
    if (unclaimed.size === 0) return [...rest];
    const byKey = groupedBy(unclaimed, keyOf);
    return rest.filter(
      (found) => !candidates(found, (key) => byKey.get(key) ?? []).some((logged) => unclaimed.delete(logged)),
    );
  }

  const sameKey = (found: FileWorkout, withKey: (key: string) => Workout[]) => withKey(importKeyOf(found));
  const dateOf = ({ date }: Workout) => date;
  let rest = unmatched(workouts, ({ importKey }) => importKey, sameKey);
  rest = unmatched(rest, clockKeyOf, sameKey);
  rest = unmatched(rest, dateOf, (found, on) =>
    on(found.date).filter((logged) => isSameWork(found, logged, idOf)),
  );
  return unmatched(rest, dateOf, (found, on) =>
    [...on(plusDays(found.date, -1)), ...on(plusDays(found.date, 1))].filter(
      (logged) => isShiftedByZone(found, logged) && isSameWork(found, logged, idOf),
    ),
  );
}
