import { exerciseById } from "../src/catalog";
import { plusDays } from "../src/dates";
import { newWorkout, replay, withEarnedSteps, type ExerciseState, type SetLog } from "../src/log";
import {
  finishSession,
  isDeloadWeek,
  itemsOf,
  nextSession,
  startProgramme,
  startSession,
  withDates,
  type PlanItem,
} from "../src/plan";
import { advise, countOf, type AdviceRequest } from "../src/progression";
import { loadAtLeast, loadAtMost, rackFor, weightOf } from "../src/weights";
import type { Lifter } from "./lifter";

export const POLICIES = {
  /** Up, hold and down alone, with the weight carried into a new rep range. */
  literal: ({ adviceState, ...request }: AdviceRequest) =>
    advise({
      ...request,
      adviceState: adviceState && {
        ...adviceState,
        last: { ...adviceState.last, repLow: request.repLow, repHigh: request.repHigh },
      },
    }),
  suggested: advise,
  gentle: (request: AdviceRequest) => advise({ ...request, choices: { gentle: true, rounding: "down" } }),
  /** Every alternative that makes a set easier, the easing after a break included. */
  alternatives: (request: AdviceRequest) =>
    advise({ ...request, choices: { gentle: true, easeAfterBreak: true, rounding: "down" } }),
};
export type Policy = keyof typeof POLICIES;

/** Prescribed sets: those of loaded, counted moves that had a suggestion. */
export interface Tally {
  sets: number;
  belowRange: number;
  /** Sets that could have gone more than 5 reps past their goal, so that timid advice cannot win. */
  tooLight: number;
}

const FIRST_DAY = "2027-01-04";
const DAYS = 364;
const REPS_IN_RESERVE = 1;
const EASY_MARGIN = 5;
const FIRST_SESSION_SPARE_REPS = 3;

export function simulateYear(lifter: Lifter, policy: Policy): Tally {
  const { profile } = lifter;
  const tally: Tally = { sets: 0, belowRange: 0, tooLight: 0 };
  const states = new Map<string, ExerciseState>();
  let ids = 0;
  const contextOn = (day: number) => ({
    profile,
    today: plusDays(FIRST_DAY, day),
    newId: () => String(ids++),
  });

  function perform(item: PlanItem, day: number, date: string): SetLog[] {
    const { exerciseId, repLow, repHigh } = item;
    const { unit } = profile;
    const exercise = exerciseById(exerciseId);
    const advice = POLICIES[policy]({
      exercise,
      adviceState: states.get(exerciseId)?.adviceState ?? null,
      date,
      unit,
      repLow,
      repHigh,
    });
    const isModelled = exercise.loadType === "external" && !exercise.timed;
    const rack = rackFor(exercise, unit, null);
    const guess = lifter.guessKg(exercise, repHigh + FIRST_SESSION_SPARE_REPS, day);
    const found = isModelled ? (loadAtMost(rack, guess) ?? loadAtLeast(rack, 0)) : null;
    const weight = advice.weight ?? found ?? weightOf(0, unit);

    return Array.from({ length: item.sets }, (_, index) => {
      const set = {
        ...weight,
        kind: "working",
        effort: null,
        status: "done",
        loggedAt: 0,
      } as const;
      if (!isModelled) return { ...set, reps: countOf(exercise, repLow) };
      const possible = lifter.repsPossible(exercise, weight.weightKg, day, index);
      const reps = Math.min(advice.goal, possible, Math.max(repLow, possible - REPS_IN_RESERVE));
      if (advice.weight) {
        tally.sets++;
        if (reps < repLow) tally.belowRange++;
        if (possible > advice.goal + EASY_MARGIN) tally.tooLight++;
      }
      return { ...set, reps };
    });
  }

  let programme = startProgramme(contextOn(0));
  for (let day = 0; day < DAYS; day++) {
    if (lifter.isAway(day)) continue;
    const context = contextOn(day);
    programme = withDates(programme, context.today);
    if (nextSession(programme).date > context.today) continue;
    programme = startSession(programme, context);
    const { id, blocks, weekNo, date } = nextSession(programme);
    const exercises = itemsOf({ blocks }).map((item) => ({
      exerciseId: item.exerciseId,
      planItemId: item.id,
      prescription: {
        sets: item.sets,
        repLow: item.repLow,
        repHigh: item.repHigh,
        deload: isDeloadWeek(weekNo),
      },
      note: "",
      sets: perform(item, day, date),
    }));
    const workout = newWorkout({ id, date, start: 0, end: 0, sessionId: id, exercises });
    const outcomes = replay([workout], exerciseById, (exerciseId) => states.get(exerciseId)).states;
    for (const [exerciseId, state] of outcomes) states.set(exerciseId, state);
    programme = finishSession(
      withEarnedSteps(programme, outcomes),
      { sessionId: id, date, cardioCompleted: false },
      context,
    ).programme;
  }
  return tally;
}
