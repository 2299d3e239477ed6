import * as v from "valibot";
import type { Exercise } from "../catalog";
import { isHeavier, isSameWeight, type Weight } from "../weights";
import { countOf, isHarder, isSameRange, isUnloaded } from "./effort";
import {
  doneSets,
  loggedSetSchema,
  weightSchema,
  workingSets,
  type LoggedSet,
  type Performance,
} from "./performance";
import type { AdviceState, JudgedPerformance } from "./types";

const INCREASES_FOR_HARDER_STEP = 2;
const SPARE_REPS_FOR_HARDER_STEP = 5;

const USUAL_RANGE = { repLow: 8, repHigh: 12 };

export const adviceStateSchema: v.GenericSchema<AdviceState> = v.object({
  last: v.object({
    date: v.string(),
    repLow: v.number(),
    repHigh: v.number(),
    plannedSets: v.number(),
    deload: v.boolean(),
    sets: v.array(loggedSetSchema),
  }),
  working: weightSchema,
  verdict: v.picklist(["up", "hold", "down"]),
  missed: v.boolean(),
  increases: v.number(),
  lightest: weightSchema,
});

const weightIn = ({ weightKg, unit }: Weight): Weight => ({ weightKg, unit });

/** The most frequent load, the harder on a tie. */
function workingWeight(exercise: Exercise, done: LoggedSet[]): Weight {
  const timesLifted = (weight: Weight) => done.filter((set) => isSameWeight(set, weight)).length;
  return weightIn(
    done.reduce((best, set) => {
      const lead = timesLifted(set) - timesLifted(best);
      return lead > 0 || (lead === 0 && isHarder(exercise, set, best)) ? set : best;
    }),
  );
}

export const plannedSetsOf = ({ sets, plannedSets }: JudgedPerformance): LoggedSet[] =>
  sets.slice(0, plannedSets);

function toppedTheRange(exercise: Exercise, performance: JudgedPerformance, working: Weight): boolean {
  const top = countOf(exercise, performance.repHigh);
  const topped = doneSets(plannedSetsOf(performance)).filter(
    (set) => set.reps >= top && !isHarder(exercise, working, set),
  );
  return topped.length === performance.plannedSets;
}

/** Adds a performance to an exercise's state. One with no set done changes nothing. */
export function adviceStateAfter(
  exercise: Exercise,
  before: AdviceState | null,
  { date, prescription, sets }: Performance,
): AdviceState | null {
  const done = workingSets(sets);
  if (done.length === 0) return before;
  const { sets: plannedSets, ...asked } = prescription ?? {
    sets: done.length,
    ...USUAL_RANGE,
    deload: false,
  };
  const performance = { date, ...asked, plannedSets, sets: sets.filter((set) => set.kind === "working") };

  const counted = before && isSameRange(before.last, performance) ? before : null;
  const working = workingWeight(exercise, done);
  const up = toppedTheRange(exercise, performance, working);
  const missed = !up && done.some((set) => set.reps < countOf(exercise, performance.repLow));
  const down = missed && counted?.missed === true;
  const increases = counted?.increases ?? 0;
  const loadWentUp = up && !isUnloaded(exercise, working);

  return {
    last: performance,
    working,
    verdict: up ? "up" : down ? "down" : "hold",
    missed: missed && !down,
    increases: performance.deload ? increases : loadWentUp ? increases + 1 : 0,
    lightest: weightIn(
      done.reduce<Weight>(
        (lightest, set) => (set.weightKg > 0 && isHeavier(lightest, set) ? set : lightest),
        before && before.lightest.weightKg > 0 ? before.lightest : working,
      ),
    ),
  };
}

/** The state after a whole history, oldest first. */
export const adviceStateOf = (exercise: Exercise, history: readonly Performance[]): AdviceState | null =>
  history.reduce<AdviceState | null>(
    (adviceState, next) => adviceStateAfter(exercise, adviceState, next),
    null,
  );

/** The count that a bodyweight set must reach to earn the harder step. */
export const countForHarderStep = (exercise: Exercise, repHigh: number): number =>
  countOf(exercise, repHigh + SPARE_REPS_FOR_HARDER_STEP) + 1;

/** Whether the latest performance has earned the next step of the exercise's chain. */
export const hasOutgrown = (exercise: Exercise, { last, increases }: AdviceState): boolean =>
  (increases >= INCREASES_FOR_HARDER_STEP && !last.deload) ||
  (exercise.loadType === "bodyweight" &&
    doneSets(last.sets).some((set) => set.reps >= countForHarderStep(exercise, last.repHigh)));
