import * as v from "valibot";
import type { Exercise } from "../catalog";
import { exactValue, isHeavier, isSameWeight, type Weight } from "../weights";
import { countsAt, heaviestMissOf, isTopped, workingWeightOf } from "./judge";
import {
  doneSets,
  loggedSetSchema,
  weightIn,
  weightSchema,
  type LoggedSet,
  type Performance,
} from "./performance";
import { countOf, FAR_OVER_REPS, isSameRange } from "./reps";
import { isHarder, isUnloaded } from "./resistance";

const INCREASES_FOR_HARDER_STEP = 2;
/** Enough to show a rack's steps, and few enough that those of a former gym are forgotten. */
const MOST_WEIGHTS_KEPT = 16;

const performanceSchema: v.GenericSchema<Performance> = v.object({
  date: v.string(),
  bodyMassKg: v.nullable(v.number()),
  prescription: v.nullable(
    v.object({ sets: v.number(), repLow: v.number(), repHigh: v.number(), deload: v.boolean() }),
  ),
  sets: v.array(loggedSetSchema),
});

/** All that advice needs of an exercise's history, however long. */
export const adviceStateSchema = v.object({
  /** The latest performance with a working set done, without its warm-ups and drop sets. */
  last: performanceSchema,
  /** While `last` is a deload, the full session before it. */
  beforeDeload: v.nullable(performanceSchema),
  /** Of the latest full session, as is everything below but the weights seen. */
  working: weightSchema,
  isFirstSession: v.boolean(),
  /** Successive sessions with a set below the range. The second means a drop, and the count restarts. */
  misses: v.number(),
  /** Successive sessions that earned an increase. */
  increases: v.number(),
  /** The run of sessions at the working weight. */
  plateau: v.object({
    /** The best mean count of a session's sets. */
    best: v.number(),
    sessionsWithoutGain: v.number(),
    /** The working weight before this one. */
    from: v.nullable(weightSchema),
    /** Whether the weight has been lowered in this range already. */
    wasReset: v.boolean(),
  }),
  /** The weights lifted in each unit, the latest first. */
  lifted: v.object({ kg: v.array(v.number()), lb: v.array(v.number()) }),
  /** The lightest loaded working set ever done. */
  lightest: v.nullable(weightSchema),
});

export type AdviceState = v.InferOutput<typeof adviceStateSchema>;

/** The session that advice goes by: the latest full one, or a deload if there has been nothing else. */
export const basisOf = ({ beforeDeload, last }: AdviceState): Performance => beforeDeload ?? last;

const isDeload = ({ prescription }: Performance): boolean => prescription?.deload === true;

const haveSameRange = ({ prescription: a }: Performance, { prescription: b }: Performance): boolean =>
  a && b ? isSameRange(a, b) : a === b;

function weightsSeenAfter(before: AdviceState | null, sets: readonly LoggedSet[], working: Weight) {
  let lifted = before?.lifted ?? { kg: [], lb: [] };
  let lightest = before?.lightest ?? null;
  for (const set of sets) {
    if (set.status !== "done" || set.weightKg === 0) continue;
    if (set.kind === "working" && (!lightest || isHeavier(lightest, set))) lightest = weightIn(set);
    // The advice leaps on from such a set, and its own leaps must not pass for the rack's step.
    if ((set.effort === "easy" || set.effort === "hard") && !isSameWeight(set, working)) continue;
    const value = exactValue(set.weightKg, set.unit);
    if (lifted[set.unit][0] === value) continue;
    const values = lifted[set.unit].slice();
    const index = values.indexOf(value);
    values.splice(index < 0 ? MOST_WEIGHTS_KEPT - 1 : index, 1);
    values.unshift(value);
    lifted = { ...lifted, [set.unit]: values };
  }
  return { lifted, lightest };
}

function plateauAfter(
  exercise: Exercise,
  before: AdviceState | null,
  performance: Performance,
  working: Weight,
): AdviceState["plateau"] {
  const counts = countsAt(performance, working);
  const best = counts.reduce((total, count) => total + count, 0) / counts.length;
  if (!before) return { best, sessionsWithoutGain: 0, from: null, wasReset: false };
  const { plateau } = before;
  if (!isSameWeight(working, before.working)) {
    const wasReset = plateau.wasReset || isHarder(exercise, before.working, working);
    return { best, sessionsWithoutGain: 0, from: before.working, wasReset };
  }
  return best > plateau.best
    ? { ...plateau, best, sessionsWithoutGain: 0 }
    : { ...plateau, sessionsWithoutGain: plateau.sessionsWithoutGain + 1 };
}

/** Adds a performance to an exercise's state. One with no working set done changes nothing. */
export function adviceStateAfter(
  exercise: Exercise,
  before: AdviceState | null,
  { date, bodyMassKg, prescription, sets }: Performance,
): AdviceState | null {
  const last = { date, bodyMassKg, prescription, sets: sets.filter((set) => set.kind === "working") };
  const working = workingWeightOf(exercise, last);
  if (!working) return before;

  const { lifted, lightest } = weightsSeenAfter(before, sets, working);
  const full = before && !isDeload(basisOf(before)) ? before : null;
  if (full && isDeload(last)) return { ...full, last, beforeDeload: basisOf(full), lifted, lightest };

  const counted = full && haveSameRange(basisOf(full), last) ? full : null;
  const isJudged = prescription !== null && !prescription.deload;
  const isMiss = isJudged && heaviestMissOf(exercise, last, working) !== null;
  const isIncrease = isJudged && !isUnloaded(exercise, working) && isTopped(exercise, last, prescription);
  return {
    last,
    beforeDeload: null,
    working,
    isFirstSession: before === null,
    misses: isMiss ? (counted?.misses === 1 ? 2 : 1) : 0,
    increases: isIncrease ? (counted?.increases ?? 0) + 1 : 0,
    plateau: plateauAfter(exercise, counted, last, working),
    lifted,
    lightest,
  };
}

/** The state after a whole history, oldest first. */
export const adviceStateOf = (exercise: Exercise, history: readonly Performance[]): AdviceState | null =>
  history.reduce<AdviceState | null>((state, next) => adviceStateAfter(exercise, state, next), null);

/** The count that a bodyweight set must reach to earn the harder step. */
export const countForHarderStep = (exercise: Exercise, repHigh: number): number =>
  countOf(exercise, repHigh + FAR_OVER_REPS) + 1;

/** Whether the latest performance has earned the next step of the exercise's chain. */
export function hasOutgrown(exercise: Exercise, { last, increases }: AdviceState): boolean {
  if (!last.prescription) return false;
  const mark = countForHarderStep(exercise, last.prescription.repHigh);
  return (
    (increases >= INCREASES_FOR_HARDER_STEP && !last.prescription.deload) ||
    (exercise.loadType === "bodyweight" && doneSets(last.sets).some((set) => set.reps >= mark))
  );
}
