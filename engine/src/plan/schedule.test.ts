import fc from "fast-check";
import { expect, it } from "vitest";
import { daysBetween, plusDays } from "../dates";
import * as plan from ".";
import { undoMove } from "./calendar";
import { contextOf, datesOf, finish, MONDAY, planFor } from "./testing/plans";

const planned = ({ cycle }) => cycle.sessions.filter(({ status }) => status === "planned");
const pick = (list, dice) => list[dice % list.length];
const canStart = (p, today) => ["due", "missed", "rest"].includes(plan.todayView(p, today).state);
const tripFrom = (today, dice) => ({
  from: plusDays(today, dice % 9),
  until: plusDays(today, (dice % 9) + ((dice >> 4) % 15)),
});
const someWeekdays = (count, dice) =>
  Array.from({ length: count }, (_, at) => (dice + at * (1 + ((dice >> 3) % 6))) % 7);

/** A session and a day that it may move to, or null. */
function someMove(p, today, dice) {
  const session = pick(planned(p), dice);
  const date = session && plusDays(plan.movableDates(p, session.id, today).from, (dice >> 5) % 12);
  return session && !plan.isAway(p.memory.calendar, date) ? { session, date } : null;
}

const ACTIONS = {
  train(p, context) {
    const started = canStart(p, context.today) ? plan.startSession(p, context) : p;
    return plan.nextSession(started).status === "in_progress" ? finish(started, context).programme : p;
  },
  start: (p, context) => (canStart(p, context.today) ? plan.startSession(p, context) : p),
  discard: plan.abandonSession,
  skip: (p, context, dice) => plan.skipSession(p, pick(planned(p), dice)?.id, context).programme,
  move(p, context, dice) {
    const move = someMove(p, context.today, dice);
    return move ? plan.moveSession(p, move.session.id, move.date, context) : p;
  },
  goAway: (p, context, dice) => plan.goAway(p, tripFrom(context.today, dice), context),
  comeBack: plan.comeBack,
  weekdays: (p, context, dice) =>
    plan.withTrainingDays(p, someWeekdays(2 + ((dice >> 8) % 5), dice), context),
};

const dice = fc.noBias(fc.nat(2 ** 20));
const step = fc.record({
  action: fc.constantFrom("train", "train", "train", ...Object.keys(ACTIONS)),
  wait: fc.constantFrom(0, 0, 1, 1, 1, 2, 2, 3, 9),
  dice,
});

/** Lives through random steps, and calls `check` with the plan before and after each. */
function everyStep(check, numRuns = 60) {
  const life = fc.property(
    fc.integer({ min: 2, max: 6 }),
    fc.array(step, { maxLength: 40, size: "max" }),
    (daysPerWeek, steps) => {
      let [programme, today] = [planFor({ daysPerWeek }), MONDAY];
      for (const { action, wait, dice } of steps) {
        today = plusDays(today, wait);
        const before = plan.withDates(programme, today);
        programme = ACTIONS[action](before, contextOf(before, today), dice);
        check({
          before,
          after: programme,
          today,
          action,
          dice: dice >> 2,
          context: contextOf(programme, today),
        });
      }
    },
  );
  fc.assert(life, { seed: 20270106, numRuns });
}

it("puts no session in time away, on a day that has one, or a week behind", () =>
  everyStep(({ after, today }) => {
    const { calendar } = after.memory;
    const dates = planned(after).map(({ date }) => date);
    const taken = after.cycle.sessions.filter(({ status }) => status !== "skipped").map(({ date }) => date);
    expect(dates.filter((date) => plan.isAway(calendar, date) || date <= calendar.lastTrainedOn)).toEqual([]);
    expect(taken.filter((date, at) => date <= taken[at - 1])).toEqual([]);
    expect(dates.filter((date) => daysBetween(date, today) >= 7)).toEqual([]);
    if (plan.isAway(calendar, today)) expect(dates.filter((date) => date <= today)).toEqual([]);
  }));

it("gives dates that depend on the facts and today alone", () =>
  everyStep(({ after, today, dice }) => {
    expect(plan.withDates(after, today)).toBe(after);
    const elsewhen = plan.withDates(after, plusDays(today, (dice % 4000) - 400));
    expect(datesOf(plan.withDates(elsewhen, today))).toEqual(datesOf(after));
  }));

it("keeps its dates for a trainee who keeps them", () =>
  everyStep(({ after, today }) => {
    const { status, date } = plan.nextSession(after);
    if (status !== "planned" || date < today || planned(after).length === 1) return;
    expect(datesOf(ACTIONS.train(after, contextOf(after, date)))).toEqual(datesOf(after));
  }));

it("restores the dates when a fact is undone", () =>
  everyStep(({ after, today, dice, context }) => {
    const { away, weekdays, moves } = after.memory.calendar;
    const restored = [];
    const trip = tripFrom(today, dice);
    if (!away.some(({ from, until }) => from === trip.from && until === trip.until))
      restored.push(plan.cancelAway(plan.goAway(after, trip, context), trip, context));
    const move = someMove(after, today, dice);
    if (move && !moves[`${move.session.weekNo}.${move.session.dayNo}`])
      restored.push(
        undoMove(plan.moveSession(after, move.session.id, move.date, context), move.session.id, context),
      );
    if (canStart(after, today))
      restored.push(plan.abandonSession(plan.startSession(after, context), context));
    const elsewhere = plan.withTrainingDays(after, someWeekdays(2 + (dice % 5), dice), context);
    restored.push(plan.withTrainingDays(elsewhere, weekdays, context));
    for (const programme of restored) expect(datesOf(programme)).toEqual(datesOf(after));
  }, 30));

it("loses no session, and no change drops another fact", () =>
  everyStep(({ before, after, action }) => {
    if (after.cycle.id !== before.cycle.id) {
      expect(before.cycle.sessions.filter(plan.isOpen)).toHaveLength(1);
      return;
    }
    const begun = before.cycle.sessions.filter(({ status }) => status === "done" || status === "skipped");
    const kept = before.cycle.sessions.filter(({ weekNo, dayNo }) => {
      if (action !== "weekdays" && action !== "discard") return true;
      // Sessions that a larger number of days added go again with it.
      const size = before.memory.weekSizes[weekNo] ?? Infinity;
      return begun.some((session) => session.weekNo === weekNo) && dayNo <= size;
    });
    expect(after.cycle.sessions.map(({ id }) => id)).toEqual(
      expect.arrayContaining(kept.map(({ id }) => id)),
    );
    const [was, is] = [before.memory.calendar, after.memory.calendar];
    if (action !== "comeBack") expect(is.away).toEqual(expect.arrayContaining(was.away));
    if (!["move", "train", "skip"].includes(action)) expect(is.moves).toEqual(was.moves);
    if (action !== "weekdays") expect(is.weekdays).toEqual(was.weekdays);
  }));
