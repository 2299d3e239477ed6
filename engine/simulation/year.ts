import { exerciseById } from "../src/catalog";
import { plusDays, type LocalDate } from "../src/dates";
import { newWorkout, replay, withEarnedSteps, type ExerciseState, type SetLog } from "../src/log";
import {
  finishSession,
  isDeloadWeek,
  isDoneSlowly,
  itemsOf,
  nextSession,
  repsInReserve,
  startProgramme,
  startSession,
  withDates,
  type PlanItem,
} from "../src/plan";
import {
  advise,
  countOf,
  nextSet,
  rackAround,
  WORKOUT_DATES_NEEDED,
  type AdviceRequest,
} from "../src/progression";
import { isSameWeight, loadAtLeast, loadAtMost, weightOf, type Weight } from "../src/weights";
import type { Lifter } from "./lifter";

/** What the lifter lifts: the rule's number on every set, or whatever the entry field holds. Neither takes a tap. */
export const POLICIES = ["suggestion", "load"] as const;
export type Policy = (typeof POLICIES)[number];

/** Prescribed sets: those of loaded, counted moves that had a suggestion, but for a lighter set of the lifter's own. */
export interface Tally {
  sets: number;
  belowRange: number;
  /** Sets that could have gone more than 5 reps past their goal, so that timid advice cannot win. */
  tooLight: number;
  /** Those of them that were an exercise's first in a new range, which is cautious on purpose. */
  tooLightConverted: number;
}

interface Day extends Pick<AdviceRequest, "date" | "log"> {
  day: number;
  weekNo: number;
}

const FIRST_DAY = "2027-01-04";
const DAYS = 364;
const EASY_MARGIN = 5;
const FIRST_SESSION_SPARE_REPS = 3;
/** Reps of four seconds or more leave about this share of the usual count. */
const SLOW_REPS_SHARE = 0.55;
const LIGHTER_SET_SHARE = 0.85;

function realLoadUnder(request: AdviceRequest, kg: number): Weight {
  const rack = rackAround(request, kg);
  return loadAtMost(rack, kg) ?? loadAtLeast(rack, 0) ?? weightOf(0, request.unit);
}

export function simulateYear(lifter: Lifter, policy: Policy): Tally {
  const { profile } = lifter;
  const tally: Tally = { sets: 0, belowRange: 0, tooLight: 0, tooLightConverted: 0 };
  const states = new Map<string, ExerciseState>();
  let workoutDates: LocalDate[] = [];
  let ids = 0;
  const contextOn = (day: number) => ({
    profile,
    today: plusDays(FIRST_DAY, day),
    newId: () => String(ids++),
  });

  function perform(item: PlanItem, { day, date, weekNo, log }: Day): SetLog[] {
    const { exerciseId, repLow, repHigh } = item;
    const exercise = exerciseById(exerciseId);
    const request: AdviceRequest = {
      exercise,
      adviceState: states.get(exerciseId)?.adviceState ?? null,
      date,
      unit: profile.unit,
      repLow,
      repHigh,
      trainee: { ...profile, bodyMassKg: null },
      deload: isDeloadWeek(weekNo),
      workoutDates,
      log,
    };
    const done = { kind: "working", status: "done", effort: null, loggedAt: null } as const;
    if (exercise.loadType !== "external" || exercise.timed) {
      const set = { ...done, ...weightOf(0, profile.unit), reps: countOf(exercise, repLow) };
      return Array.from({ length: item.sets }, () => set);
    }

    const pace = isDoneSlowly(exercise, programme.cycle.phase) ? SLOW_REPS_SHARE : 1;
    const advice = advise(request);
    const found = realLoadUnder(
      request,
      lifter.guessKg(exercise, (repHigh + FIRST_SESSION_SPARE_REPS) / pace, day),
    );
    const top = (policy === "load" ? advice.load : advice.weight) ?? found;
    const goal = policy === "load" ? advice.goal : repHigh;
    const lighterSet = advice.load && lifter.lighterSetOf(exercise, item.sets);
    const lighter = realLoadUnder(request, top.weightKg * LIGHTER_SET_SHARE);
    const sets: SetLog[] = [];
    for (let index = 0; index < item.sets; index++) {
      const field = policy === "load" ? (nextSet(request, advice, sets, item.sets).weight ?? top) : top;
      const isOwnChoice = index === lighterSet;
      const endsOwnRamp = index === 1 && lighterSet === 0;
      const weight = isOwnChoice ? lighter : endsOwnRamp && isSameWeight(field, lighter) ? top : field;
      const possible = Math.floor(lifter.repsPossible(exercise, weight.weightKg, day, index) * pace);
      const reps = lifter.repsDone(possible, { repLow, goal, inReserve: repsInReserve(weekNo, profile) });
      sets.push({ ...done, ...weight, reps });
      if (!advice.weight || isOwnChoice) continue;
      tally.sets++;
      if (reps < repLow) tally.belowRange++;
      if (possible <= goal + EASY_MARGIN) continue;
      tally.tooLight++;
      if (advice.action === "convert") tally.tooLightConverted++;
    }
    return sets;
  }

  let programme = startProgramme(contextOn(0));
  for (let day = 0; day < DAYS; day++) {
    if (lifter.isAway(day)) continue;
    const context = contextOn(day);
    programme = withDates(programme, context.today);
    if (nextSession(programme).date > context.today) continue;
    programme = startSession(programme, context);
    const { id, blocks, weekNo, date } = nextSession(programme);
    const log = [...states].flatMap(([exerciseId, { adviceState }]) =>
      adviceState ? [{ exercise: exerciseById(exerciseId), adviceState }] : [],
    );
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
      sets: perform(item, { day, date, weekNo, log }),
    }));
    const workout = newWorkout({ id, date, start: 0, end: 0, sessionId: id, exercises });
    const outcomes = replay([workout], exerciseById, (exerciseId) => states.get(exerciseId)).states;
    for (const [exerciseId, state] of outcomes) states.set(exerciseId, state);
    workoutDates = [...workoutDates, date].slice(-WORKOUT_DATES_NEEDED);
    programme = finishSession(
      withEarnedSteps(programme, outcomes),
      { sessionId: id, date, cardioCompleted: false },
      context,
    ).programme;
  }
  return tally;
}
