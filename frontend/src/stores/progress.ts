import { daysBetween, localDateOf, plusDays, startOfLocalDate, type LocalDate } from "@workout/engine/dates";
import { exerciseById } from "@workout/engine/catalog";
import { estimatedMaxKg } from "@workout/engine/stats";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { read } from "@/db/database";
import {
  estimatedMaxes,
  latestWorkouts,
  resultsOf,
  weeklyTotals,
  workoutById,
} from "@/db/repositories/progress";
import { useExercises } from "./exercises";

/** All of the history still shows this many weeks, so that one workout is not one wide bar. */
const FEWEST_WEEKS = 12;

/** How many weeks a chart covers, this one included. */
export type Span = number | "all";

export type Charts = Awaited<ReturnType<typeof loadCharts>>;
export type PastWorkout = Awaited<ReturnType<typeof loadWorkouts>>[number];
type Week = Awaited<ReturnType<typeof weeklyTotals>>[number];

const weeksBack = (monday: LocalDate, weeks: number) => plusDays(monday, -7 * (weeks - 1));

/** A clock that was set back leaves workouts after today; they stay on the chart. */
function everyWeek(trained: Week[], from: LocalDate, to: LocalDate): Week[] {
  const ends = [from, to, ...trained.map(({ monday }) => monday)].sort();
  const [first = from] = ends;
  const byMonday = new Map(trained.map((week) => [week.monday, week]));
  return Array.from({ length: daysBetween(first, ends.at(-1) ?? to) / 7 + 1 }, (_, week) => {
    const monday = plusDays(first, 7 * week);
    return byMonday.get(monday) ?? { monday, workouts: 0, volumeKg: 0, activeSec: 0 };
  });
}

/** The exercises that have an estimated 1RM: the latest trained first, and of those the heaviest. */
const chartedLifts = () =>
  Object.values(useExercises.getState())
    .flatMap((state) => {
      if (!state?.track.standing) return [];
      const bestKg = estimatedMaxKg(exerciseById(state.id), state.track.bests);
      return bestKg === null ? [] : [{ exerciseId: state.id, bestKg, date: state.track.standing.last.date }];
    })
    .sort((a, b) => (a.date === b.date ? b.bestKg - a.bestKg : a.date < b.date ? 1 : -1));

/** Weeks start on Monday. Without a chosen lift, charts the latest. */
export function loadCharts(span: Span, today: LocalDate, chosenLift: string | null) {
  const thisMonday = localDateOf(startOfISOWeek(startOfLocalDate(today)));
  const firstShown = weeksBack(thisMonday, span === "all" ? FEWEST_WEEKS : span);
  const from = span === "all" ? "" : firstShown;
  return read(async (db) => {
    const lifts = chartedLifts();
    const liftId = chosenLift ?? lifts[0]?.exerciseId;
    return {
      weeks: everyWeek(await weeklyTotals(db, from), firstShown, thisMonday),
      lifts,
      liftId,
      maxes: liftId ? await estimatedMaxes(db, liftId, from) : [],
    };
  });
}

/** Newest first. */
export const loadWorkouts = (limit: number) => read((db) => latestWorkouts(db, limit));

export const loadWorkout = (id: string) =>
  read(async (db) => {
    const workout = await workoutById(db, id);
    if (!workout) throw new Error(`No such workout: ${id}`);
    return { ...workout, results: await resultsOf(db, id) };
  });
