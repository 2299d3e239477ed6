import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { exerciseById } from "../catalog";
import { DAYS_PER_WEEK, EXPERIENCES, GOALS, SESSION_MINUTES } from "../profile";
import { estimatedMinutes, forecast, itemsOf, nextSession, NO_LIMITS, shorterLengths, withinLimits } from ".";
import { contextOf, idsIn, planFor } from "./testing/plans";

const limited = (plan, limits) => withinLimits(nextSession(plan), { ...NO_LIMITS, ...limits }, plan);
const patternOf = ({ exerciseId }) => exerciseById(exerciseId).pattern;

describe("one at a time", () => {
  it("gives every exercise a block of its own and its pair's full rest, and says how long that takes", () => {
    const plan = planFor();
    const paired = nextSession(plan);
    const { session, minutes } = limited(plan, { oneAtATime: true });
    expect(session.blocks).toEqual(
      paired.blocks.flatMap(({ items: [a, b] }) => [
        { items: [{ ...a, restSec: b.restSec }] },
        { items: [b] },
      ]),
    );
    const seconds = itemsOf(session).reduce(
      (sum, { exerciseId, sets, restSec }) =>
        sum + 60 + sets * (exerciseById(exerciseId).unilateral ? 80 : 40) + (sets - 1) * restSec + 30,
      300 - 30,
    );
    expect(minutes).toBe(Math.round(seconds / 60));
  });
});

describe("a time limit", () => {
  it("changes nothing when the session fits", () => {
    const plan = planFor();
    expect(limited(plan, { minutes: 90 }).session).toBe(nextSession(plan));
  });

  it("keeps an upper day's pulling beside its pressing", () => {
    const { session } = limited(planFor({ daysPerWeek: 4 }), { minutes: 20 });
    expect(itemsOf(session).slice(0, 4).map(patternOf).sort()).toEqual(["pull", "pull", "push", "push"]);
  });

  it("gives up cardio before accessories, but the other way round for fat loss", () => {
    const plan = planFor({ daysPerWeek: 4, cardioType: "bike" });
    const within = (goal) =>
      limited(
        { ...plan, memory: { ...plan.memory, builtFor: { ...plan.memory.builtFor, goal } } },
        { minutes: 42 },
      ).session;
    const [muscle, fatLoss] = [within("build_muscle"), within("fat_loss")];
    expect([muscle.cardio, fatLoss.cardio]).toEqual([null, nextSession(plan).cardio]);
    expect(idsIn(muscle).length).toBeGreaterThan(idsIn(fatLoss).length);
  });

  it("is met with the main lifts kept, for any session and every length on offer", () => {
    const profile = fc.record({
      goal: fc.constantFrom(...GOALS),
      experience: fc.constantFrom(...EXPERIENCES),
      daysPerWeek: fc.constantFrom(...DAYS_PER_WEEK),
      sessionMinutes: fc.constantFrom(...SESSION_MINUTES),
      cardioType: fc.constantFrom("none", "run"),
    });
    const holds = fc.property(
      profile,
      fc.integer({ min: 1, max: 3 }),
      fc.nat(23),
      fc.boolean(),
      (changes, cycles, at, oneAtATime) => {
        const first = planFor(changes);
        const plan = forecast(first, cycles, contextOf(first)).at(-1);
        const whole = plan.cycle.sessions[at % plan.cycle.sessions.length];
        const mains = whole.blocks
          .map(({ items }) => items[0])
          .filter((item) => ["push", "pull", "squat", "hinge"].includes(patternOf(item)));
        for (const limit of shorterLengths(whole, oneAtATime, plan)) {
          const { session, minutes } = withinLimits(whole, { minutes: limit, oneAtATime }, plan);
          const setsOf = (trained, id) => itemsOf(trained).find((item) => item.id === id)?.sets ?? 0;
          expect(minutes).toBeLessThanOrEqual(limit);
          expect(minutes).toBe(
            estimatedMinutes(session, plan.cycle.phase, limit <= 30 ? { sessionMinutes: 30 } : changes),
          );
          expect(mains.filter(({ id }) => setsOf(session, id) === 0)).toEqual([]);
          expect(idsIn(session)).toEqual(idsIn(whole).filter((id) => idsIn(session).includes(id)));
          for (const { id, sets } of itemsOf(session)) {
            expect(sets).toBeLessThanOrEqual(setsOf(whole, id));
            expect(sets).toBeGreaterThanOrEqual(Math.min(2, setsOf(whole, id)));
          }
        }
      },
    );
    fc.assert(holds, { seed: 20270106, numRuns: 80 });
  });
});
