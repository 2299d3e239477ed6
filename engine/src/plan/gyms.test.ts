import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { catalog, EQUIPMENT, exerciseById, JOINTS, loadsJoint } from "../catalog";
import {
  CARDIO_TYPES,
  DAYS_PER_WEEK,
  EXPERIENCES,
  fitsGear,
  FOCUS_AREAS,
  GOALS,
  SESSION_MINUTES,
  suits,
} from "../profile";
import {
  excludeExercise,
  explainPlan,
  forecast,
  itemsOf,
  nextSession,
  PlanError,
  regenerate,
  replan,
  startProgramme,
  substitutesFor,
} from ".";
import { checkEveryPhase } from "./draft";
import { areAntagonists, isBigLift } from "./muscles";
import { rebuild } from "./programme";
import { idsIn, MONDAY, on, planFor, plannedIds } from "./testing/plans";

const HOTEL = ["dumbbell", "bench"];
const pairsIn = ({ cycle }) =>
  cycle.sessions.flatMap(({ blocks }) =>
    blocks.map(({ items }) => items.map(({ exerciseId }) => exerciseById(exerciseId))),
  );
const gapsOf = (plan) => Object.fromEntries(explainPlan(plan).gaps.map(({ topic, text }) => [topic, text]));

const anyProfile = fc.record({
  goal: fc.constantFrom(...GOALS),
  experience: fc.constantFrom(...EXPERIENCES),
  daysPerWeek: fc.constantFrom(...DAYS_PER_WEEK),
  sessionMinutes: fc.constantFrom(...SESSION_MINUTES),
  gear: fc.oneof(fc.subarray([...EQUIPMENT], { maxLength: 3 }), fc.subarray([...EQUIPMENT])),
  spare: fc.subarray([...JOINTS]),
  focusAreas: fc.subarray([...FOCUS_AREAS], { maxLength: 2 }),
  cardioType: fc.constantFrom(...CARDIO_TYPES),
});

function expectWhole(plan) {
  const { builtFor, excluded } = plan.memory;
  const isWhole = (session) =>
    session.blocks.length >= 3 &&
    session.blocks.length <= 5 &&
    new Set(idsIn(session)).size === 2 * session.blocks.length;
  expect(plan.cycle.sessions.filter((session) => !isWhole(session)).map(idsIn)).toEqual([]);
  expect(
    plannedIds(plan).filter((id) => excluded.includes(id) || !suits(exerciseById(id), builtFor)),
  ).toEqual([]);
  expect(pairsIn(plan).filter(([a, b]) => !areAntagonists(a, b))).toEqual([]);
}

describe("any equipment and joints", () => {
  it("give whole sessions in every phase", () => {
    const whole = fc.property(anyProfile, (profile) =>
      forecast(planFor(profile), 3, on(MONDAY, profile)).forEach(expectWhole),
    );
    fc.assert(whole, { seed: 14, numRuns: 80 });
  });

  it("give, with any exclusions, either a refusal at once or whole sessions in every later cycle", () => {
    const outcomes = { planned: 0, refused: 0 };
    const exclusions = fc.tuple(fc.noBias(fc.nat()), fc.constantFrom(30, 60, 80, 90, 95));
    const decided = fc.property(anyProfile, exclusions, (profile, [seed, percent]) => {
      const plan = planFor(profile);
      const dice = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: catalog.length });
      const [last, ...excluded] = catalog.filter((_, at) => dice[at] < percent).map(({ id }) => id);
      let stricter;
      try {
        stricter = excludeExercise(
          { ...plan, memory: { ...plan.memory, excluded } },
          last,
          on(MONDAY, profile),
        );
      } catch (error) {
        expect(error).toBeInstanceOf(PlanError);
        expect(error.message).toContain("Too few exercises");
        return void outcomes.refused++;
      }
      outcomes.planned++;
      forecast(stricter, 4, on(MONDAY, profile)).forEach(expectWhole);
    });
    fc.assert(decided, { seed: 14, numRuns: 100 });
    expect(Math.min(outcomes.planned, outcomes.refused)).toBeGreaterThan(10);
  });

  it("leave a plan to a beginner who has excluded every free-weight squat and hinge", () => {
    const changes = { experience: "beginner", daysPerWeek: 4, equipment: "free_weights" };
    const plan = planFor(changes);
    const excluded = catalog
      .filter(({ pattern }) => pattern === "squat" || pattern === "hinge")
      .map(({ id }) => id);
    checkEveryPhase({ ...plan.memory, excluded });
    const stricter = rebuild(plan, { ...plan.memory, excluded }, on(MONDAY, changes));
    forecast(stricter, 4, on(MONDAY, changes)).forEach(expectWhole);
    expect(gapsOf(stricter).squat).toBe(
      "This plan has no squat. Allowing some excluded exercises again would mend that.",
    );
  });
});

describe("a gym of one's own", () => {
  it("uses its pull-up bar, and no barbell", () => {
    const tools = plannedIds(planFor({ gear: ["dumbbell", "pull_up_bar", "band"] })).flatMap(
      (id) => exerciseById(id).equipment,
    );
    expect(tools).toContain("pull_up_bar");
    expect(tools).not.toContain("barbell");
  });

  it("is told what it lacks, and what would mend it", () => {
    expect(gapsOf(planFor({ gear: [] })).back).toMatch(
      /^Your back gets less work than it should\. A band or a /,
    );
    expect(gapsOf(planFor({ gear: ["band"] })).back).toBeUndefined();
    expect(gapsOf(planFor())).toEqual({});
  });

  it("keeps every exercise that still fits, and has an antagonist, when it becomes the usual one", () => {
    const keeps = fc.property(anyProfile, fc.subarray([...EQUIPMENT]), ({ spare: _, ...profile }, gear) => {
      const plan = planFor({ ...profile, focusAreas: [], sessionMinutes: 75 });
      const moved = replan(plan, on(MONDAY, { ...plan.memory.builtFor, gear }));
      const basics = catalog.filter((exercise) => exercise.difficulty <= 2 && fitsGear(exercise, gear));
      const fits = (exercise) =>
        fitsGear(exercise, gear) && basics.some((other) => areAntagonists(exercise, other));
      const fitting = [...new Set(plannedIds(plan))].filter((id) => fits(exerciseById(id)));
      expect(fitting.filter((id) => !plannedIds(moved).includes(id))).toEqual([]);
    });
    fc.assert(keeps, { seed: 14, numRuns: 60 });
  });

  it("seldom asks one pair of dumbbells for a press or row and a raise in the same block", () => {
    const pairs = DAYS_PER_WEEK.flatMap((daysPerWeek) =>
      pairsIn(planFor({ gear: [...HOTEL, "band"], daysPerWeek })),
    );
    const mixed = pairs.filter(
      (pair) => pair.some(isBigLift) && pair.some(({ movement }) => /_raise|delt_fly/.test(movement)),
    );
    const reloading = mixed.filter((pair) => pair.every(({ equipment }) => equipment[0] === "dumbbell"));
    expect(mixed.length).toBeGreaterThan(20);
    expect(reloading.length).toBeLessThan(mixed.length / 4);
  });
});

describe("somewhere else", () => {
  it("substitutes only what does not fit, for the same muscle, and keeps the pairs", () => {
    const plan = planFor({ daysPerWeek: 4 });
    for (const session of plan.cycle.sessions.slice(0, 4)) {
      const substitutes = substitutesFor(session, plan, HOTEL);
      const trained = (item) => substitutes.get(item.id) ?? exerciseById(item.exerciseId);
      for (const item of itemsOf(session)) {
        expect(substitutes.has(item.id)).toBe(!fitsGear(exerciseById(item.exerciseId), HOTEL));
        expect(fitsGear(trained(item), HOTEL)).toBe(true);
      }
      expect(new Set(itemsOf(session).map(trained)).size).toBe(itemsOf(session).length);
      expect(session.blocks.every(({ items: [a, b] }) => areAntagonists(trained(a), trained(b)))).toBe(true);
    }
    const [bench] = itemsOf(nextSession(plan));
    expect(substitutesFor(nextSession(plan), plan, HOTEL).get(bench.id).id).toBe("dumbbell-bench-press");
  });
});

describe("going easy on a joint", () => {
  it.each(JOINTS)("replaces only what loads the %s, and gives it back afterwards", (joint) => {
    const plan = planFor({ sessionMinutes: 75 });
    const easy = replan(plan, on(MONDAY, { sessionMinutes: 75, spare: [joint] }));
    const loads = (id) => loadsJoint(exerciseById(id), joint);
    expect(plannedIds(easy).filter(loads)).toEqual([]);
    expect(plannedIds(plan).filter((id) => !loads(id) && !plannedIds(easy).includes(id))).toEqual([]);
    expect(plannedIds(replan(easy, on(MONDAY, { sessionMinutes: 75 })))).toEqual(plannedIds(plan));
  });
});

describe("an imported history", () => {
  const familiar = ["smith-machine-bench-press", "hack-squat"];

  it("gives a new plan its main lifts, within the difficulty cap", () => {
    expect(plannedIds(planFor())).not.toEqual(expect.arrayContaining(familiar));
    expect(plannedIds(startProgramme({ ...on(MONDAY), familiar }))).toEqual(expect.arrayContaining(familiar));
    expect(plannedIds(startProgramme({ ...on(MONDAY), familiar: ["pendlay-row"] }))).not.toContain(
      "pendlay-row",
    );
  });

  it("changes a plan that has not begun, and otherwise waits for Regenerate", () => {
    const context = { ...on(MONDAY), familiar };
    const plan = planFor();
    expect(plannedIds(replan(plan, context))).toEqual(expect.arrayContaining(familiar));
    const [first, ...rest] = plan.cycle.sessions;
    const begun = { ...plan, cycle: { ...plan.cycle, sessions: [{ ...first, status: "done" }, ...rest] } };
    expect(replan(begun, context)).toBe(begun);
    expect(plannedIds(regenerate(begun, context))).toEqual(expect.arrayContaining(familiar));
  });
});
