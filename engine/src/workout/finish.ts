import { localDateOf, type Instant } from "../dates";
import { newWorkout, type LoggedExercise, type Workout } from "../log";
import { intervalsProgress } from "./intervals";
import type { OpenWorkout, WorkoutSet } from "./openWorkout";
import { progressOf, type ItemProgress } from "./progress";
import { IDLE_MS, sittingsOf } from "./sittings";

/** A swap shares an item's planned sets: the exercise that left had those it did, and its successor has the rest. */
function plannedSets({ item, logged }: ItemProgress, exerciseId: string): number {
  const planned = logged.filter(({ kind }) => kind === "working").slice(0, item.sets);
  const own = planned.filter((set) => set.exerciseId === exerciseId).length;
  return Math.max(1, own + (exerciseId === item.exerciseId ? item.sets - planned.length : 0));
}

function exercisesWith(open: OpenWorkout, isIncluded: (set: WorkoutSet) => boolean): LoggedExercise[] {
  return progressOf(open).flatMap((progress) => {
    const { id, isPlanned, repLow, repHigh } = progress.item;
    const sets = progress.logged.filter(isIncluded);
    return [...new Set(sets.map((set) => set.exerciseId))].map((exerciseId) => ({
      exerciseId,
      planItemId: isPlanned ? id : null,
      prescription: isPlanned
        ? { sets: plannedSets(progress, exerciseId), repLow, repHigh, deload: open.deload }
        : null,
      note: "",
      sets: sets
        .filter((set) => set.exerciseId === exerciseId)
        .map(({ itemId: _item, exerciseId: _exercise, setNo: _setNo, ...set }) => set),
    }));
  });
}

/** What an open workout puts in the log if it is finished now: a workout for each sitting, oldest first. */
export function workoutsOf(
  open: OpenWorkout,
  { now, bodyMassKg, newId }: { now: Instant; bodyMassKg: number | null; newId: () => string },
): Workout[] {
  const sittings = sittingsOf(open, now);
  // A set may be skipped shortly before a sitting's first lift, or any time after its last.
  const sittingAt = (moment: Instant) =>
    sittings.filter(({ start }) => start - IDLE_MS <= moment).pop() ?? sittings[0];
  const intervals = open.cardio && intervalsProgress(open.cardio, open.intervals, now);
  return sittings.map((sitting) => {
    const { start, end, idleMs } = sitting;
    const hasCardio = intervals?.at && intervals.rounds > 0 && sittingAt(intervals.at) === sitting;
    return newWorkout({
      id: newId(),
      date: start === open.start ? open.date : localDateOf(start),
      start,
      end,
      activeSec: Math.round((end - start - idleMs) / 1000),
      sessionId: open.sessionId,
      kind: open.kind,
      gymId: open.gymId,
      bodyMassKg,
      cardio:
        open.cardio && hasCardio
          ? { type: open.cardio.type, rounds: intervals.rounds, seconds: Math.round(intervals.doneMs / 1000) }
          : null,
      exercises: exercisesWith(open, (set) => sittingAt(set.loggedAt) === sitting),
    });
  });
}
