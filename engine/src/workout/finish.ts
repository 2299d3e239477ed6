import { exerciseById } from "../catalog";
import type { Instant, LocalDate } from "../dates";
import type { PlanItem } from "../plan";
import { doneSets, adviceStateAfter, type Performance, type AdviceState } from "../progression";
import { bestsAfter, estimatedMaxKg, recordsIn, volumeKg, type Bests, type PersonalRecord } from "../stats";
import type { WorkoutSet } from "./order";

/** After this long with nothing logged, the trainee has left. */
const IDLE_MS = 60 * 60_000;

/**
 * When a workout ended and how long it was trained. One left open ends at its last activity, and a long gap
 * within it is not training time.
 */
export function workoutSpan(
  start: Instant,
  activity: readonly Instant[],
  now: Instant,
): { end: Instant; activeSec: number } {
  const moments = activity.filter((moment) => moment > start).sort((a, b) => a - b);
  const last = moments[moments.length - 1] ?? start;
  const end = now - last > IDLE_MS ? last : Math.max(now, last);
  const activeMs = [...moments, end]
    .map((moment, index) => moment - (moments[index - 1] ?? start))
    .reduce((total, gap) => (gap > IDLE_MS ? total : total + gap), 0);
  return { end, activeSec: Math.round(activeMs / 1000) };
}

/** What is kept of an exercise between workouts. */
export interface Track {
  standing: AdviceState | null;
  bests: Bests;
}

export interface ExerciseOutcome {
  exerciseId: string;
  performance: Performance;
  volumeKg: number;
  estimatedMaxKg: number | null;
  records: PersonalRecord[];
  track: Track;
}

/** What each exercise with a set done achieved, in the session's order. */
export function outcomesOf(
  workout: { date: LocalDate; deload: boolean; items: readonly PlanItem[]; sets: readonly WorkoutSet[] },
  trackOf: (exerciseId: string) => Track,
): ExerciseOutcome[] {
  const { date, deload, items } = workout;
  const byExercise = new Map<string, Performance>();
  for (const { id, repLow, repHigh, sets: plannedSets } of items) {
    const logged = workout.sets.filter((set) => set.planItemId === id).sort((a, b) => a.setNo - b.setNo);
    for (const { exerciseId, reps, weightKg, unit, status } of logged) {
      const performance = byExercise.get(exerciseId) ?? {
        date,
        bodyMassKg: null,
        prescription: { sets: plannedSets, repLow, repHigh, deload },
        sets: [],
      };
      performance.sets.push({ kind: "working", reps, weightKg, unit, status, effort: null });
      byExercise.set(exerciseId, performance);
    }
  }
  return [...byExercise]
    .filter(([, { sets }]) => doneSets(sets).length > 0)
    .map(([exerciseId, performance]) => {
      const exercise = exerciseById(exerciseId);
      const { standing, bests } = trackOf(exerciseId);
      const { sets } = performance;
      return {
        exerciseId,
        performance,
        volumeKg: volumeKg(exercise, sets),
        estimatedMaxKg: estimatedMaxKg(exercise, sets),
        records: recordsIn(exercise, bests, sets),
        track: {
          standing: adviceStateAfter(exercise, standing, performance),
          bests: bestsAfter(exercise, bests, sets),
        },
      };
    });
}
