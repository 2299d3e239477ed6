import { itemsOf } from ".";
import fc from "fast-check";
import * as v from "valibot";
import { expect, it } from "vitest";
import { exerciseById } from "../catalog";
import { plusDays } from "../dates";
import {
  CARDIO_TYPES,
  DAYS_PER_WEEK,
  EXPERIENCES,
  suits,
  FOCUS_AREAS,
  GOALS,
  GYMS,
  SESSION_MINUTES,
} from "../profile";
import { alternativesFor, swapExercise } from "../swaps";
import * as plan from ".";
import { idsIn, MONDAY, on } from "./testing/plans";

const DAYS = 730;

const FIELDS = {
  goal: fc.constantFrom(...GOALS),
  experience: fc.constantFrom(...EXPERIENCES),
  daysPerWeek: fc.constantFrom(...DAYS_PER_WEEK),
  sessionMinutes: fc.constantFrom(...SESSION_MINUTES),
  equipment: fc.constantFrom(...GYMS),
  focusAreas: fc.subarray([...FOCUS_AREAS], { maxLength: 2 }),
  cardioType: fc.constantFrom(...CARDIO_TYPES),
};

const pick = (list, dice) => list[dice % list.length];
const open = ({ cycle }) => cycle.sessions.filter(plan.isOpen);
const anyItem = (programme, dice) => pick(itemsOf(pick(open(programme), dice)), dice >> 4);
const begin = (programme, context) =>
  ["done", "away"].includes(plan.todayView(programme, context.today).state)
    ? programme
    : plan.startSession(programme, context);

function finish(programme, context) {
  const started = begin(programme, context);
  const { id, status, date } = plan.nextSession(started);
  return status === "in_progress"
    ? plan.finishSession(started, { sessionId: id, date, cardioCompleted: false }, context)
    : started;
}

/** Each takes the programme, the context and a random number, and returns a programme or an outcome. */
const ACTIONS = {
  follow: (p, context) => (plan.todayView(p, context.today).state === "rest" ? p : finish(p, context)),
  finish,
  begin,
  abandon: plan.abandonSession,
  skip: (p, context, dice) => plan.skipSession(p, pick(open(p), dice).id, context),
  edit: plan.replan,
  regenerate: plan.regenerate,
  swap(p, _, dice) {
    const { id } = anyItem(p, dice);
    const choice = pick(alternativesFor(p, id), dice >> 8);
    const scope = pick(["session", "cycle"], dice >> 2);
    return choice ? swapExercise(p, { itemId: id, exerciseId: choice.exercise.id, scope }) : p;
  },
  exclude: (p, context, dice) => plan.excludeExercise(p, anyItem(p, dice).exerciseId, context),
  allow: (p, context, dice) => plan.allowExercise(p, pick(p.memory.excluded, dice), context),
  earn: (p, _, dice) => plan.recordEarnedProgression(p, anyItem(p, dice).exerciseId),
  move(p, context, dice) {
    const { id, status } = pick(open(p), dice);
    const date = plusDays(plan.movableDates(p, id, context.today).from, (dice >> 6) % 4);
    return status === "planned" && !plan.isAway(p.memory.calendar, date)
      ? plan.moveSession(p, id, date, context)
      : p;
  },
  weekdays: (p, context, dice) =>
    plan.withTrainingDays(
      p,
      p.memory.calendar.weekdays.map((day) => (day + dice) % 7),
      context,
    ),
  goAway: (p, context, dice) =>
    plan.goAway(
      p,
      { from: plusDays(context.today, dice % 5), until: plusDays(context.today, 5 + (dice % 9)) },
      context,
    ),
  comeBack: plan.comeBack,
};

const step = fc.record({
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constant("follow") },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  wait: fc.oneof(
    { weight: 40, arbitrary: fc.constantFrom(0, 1, 1, 1) },
    { weight: 1, arbitrary: fc.integer({ min: 2, max: 30 }) },
  ),
  dice: fc.noBias(fc.nat(2 ** 20)),
  edit: fc.record(FIELDS, { requiredKeys: [] }),
});

function expectSound(programme, profile) {
  const { sessions } = programme.cycle;
  expect(plan.nextSession(programme)).toBeDefined();
  expect(sessions.filter(({ status }) => status === "in_progress").length).toBeLessThan(2);
  const dates = sessions.filter(({ status }) => status !== "skipped").map(({ date }) => date);
  expect(dates.filter((date, at) => date <= dates[at - 1])).toEqual([]);
  const usable = (id) => suits(exerciseById(id), profile) && !programme.memory.excluded.includes(id);
  const whole = (ids) =>
    [6, 8, 10].includes(ids.length) && new Set(ids).size === ids.length && ids.every(usable);
  expect(sessions.filter((session) => session.status === "planned" && !whole(idsIn(session)))).toEqual([]);
}

function live(profile, steps) {
  let today = MONDAY;
  let programme = plan.startProgramme(on(today, profile));
  const finishedCycles = [];
  while (today < plusDays(MONDAY, DAYS)) {
    const { action, wait, dice, edit } = steps.next().value;
    today = plusDays(today, wait);
    if (action === "edit") profile = { ...profile, ...edit };
    const context = on(today, profile);
    const before = programme;
    const result = ACTIONS[action](plan.withDates(before, today), context, dice);
    programme = result.programme ?? result;

    const sameCycle = result.finishedCycle ?? programme.cycle;
    const untouchable = ({ status }) =>
      status === "done" ||
      status === "skipped" ||
      (status === "in_progress" && ["edit", "regenerate", "exclude"].includes(action));
    expect(
      before.cycle.sessions.filter(
        (session) => untouchable(session) && !sameCycle.sessions.includes(session),
      ),
    ).toEqual([]);
    expect(sameCycle.id).toBe(before.cycle.id);
    if (result.finishedCycle) finishedCycles.push(result.finishedCycle);
    expect(programme.cycle.index).toBe(finishedCycles.length + 1);
    expectSound(programme, profile);
    // The memory is stored as JSON.
    programme = {
      ...programme,
      memory: v.parse(plan.planMemorySchema, JSON.parse(JSON.stringify(programme.memory))),
    };
  }
  return finishedCycles;
}

it("plays two years of random training: history holds, cycles roll over once, and a session always follows", () => {
  const life = fc.property(fc.record(FIELDS), fc.infiniteStream(step), (profile, steps) => {
    const cycles = live(profile, steps);
    const sessions = cycles.flatMap((cycle) => cycle.sessions);
    const trained = sessions.filter(({ status }) => status === "done").map(({ date }) => date);
    expect(cycles.length).toBeGreaterThan(6);
    expect(cycles.map(({ phase }) => phase)).toEqual(cycles.map((_, at) => plan.PHASES[at % 3]));
    expect(sessions.filter(plan.isOpen)).toEqual([]);
    expect(new Set(trained).size).toBe(trained.length);
  });
  fc.assert(life, { seed: 20270104, numRuns: 20, endOnFailure: true });
});
