import fc from "fast-check";
import * as v from "valibot";
import { expect, it } from "vitest";
import { catalog } from "../catalog";
import { isSameWeight, mostIn } from "../weights";
import { adviceStateSchema, advise, countOf, doneSets, isHarder, nextSet } from ".";
import { ENDURANCE, felt, HYPERTROPHY, requestAfter, session, STRENGTH } from "./testing/lifts";

const RUNS = { seed: 4, numRuns: Number(process.env.PROPERTY_RUNS ?? 1000) };

const unit = fc.constantFrom("kg", "lb");
const range = fc.constantFrom(HYPERTROPHY, HYPERTROPHY, HYPERTROPHY, STRENGTH, ENDURANCE);
const effort = fc.constantFrom(null, null, null, "easy", "right", "hard");
const quarters = (most) => fc.integer({ min: 1, max: most * 4 }).map((count) => count / 4);
const pieces = fc.uniqueArray(quarters(50), { maxLength: 5 });

const performance = (exercise) =>
  fc.tuple(unit, range).chain(([typedIn, reps]) => {
    const load = fc.oneof(
      quarters(30),
      quarters(200),
      fc.constantFrom(0, mostIn(typedIn) - 1, mostIn(typedIn)),
    );
    const count = fc.option(fc.oneof(fc.nat(30), fc.constantFrom(reps.repHigh, reps.repHigh, 100)), {
      freq: 12,
    });
    return fc
      .tuple(
        load,
        load,
        fc.array(fc.tuple(count, fc.nat(5)), { minLength: 1, maxLength: 3 }),
        effort,
        fc.nat(9),
      )
      .map(([usual, odd, sets, tapped, kind]) => {
        const logged = session(
          sets.map(([, roll]) => (roll === 3 ? odd : usual)),
          sets.map(([done]) => done && countOf(exercise, done)),
          {
            unit: typedIn,
            ...reps,
            deload: kind === 8,
            ...(kind === 9 && { plannedSets: null }),
            ...(kind < 2 && { plannedSets: 1 }),
          },
        );
        return { ...logged, sets: felt(tapped, logged.sets) };
      });
  });

const situation = fc.constantFrom(...catalog).chain((exercise) =>
  fc.record({
    exercise: fc.constant(exercise),
    history: fc.array(performance(exercise), { minLength: 1, maxLength: 4 }),
    today: performance(exercise),
    range,
    options: fc.record({
      unit,
      daysLater: fc.oneof(fc.nat(7), fc.nat(400)),
      deload: fc.nat(5).map((roll) => roll === 5),
      trainee: fc.record({ bodyMassKg: fc.option(fc.integer({ min: 25, max: 350 })) }),
      choices: fc.constantFrom({}, {}, { keepWeightOf: "2027-01-04" }, { remedyAfter: "2027-01-04" }),
      ownEquipment: fc.option(
        fc.record({
          unit,
          bar: fc.option(quarters(25)),
          plates: pieces.map((weights) => weights.map((weight) => ({ weight, pairs: 2 }))),
          dumbbells: pieces,
          kettlebells: pieces,
        }),
        { freq: 2 },
      ),
    }),
  }),
);

function forAnyHistory(check) {
  fc.assert(
    fc.property(situation, ({ exercise, history, today, range, options }) => {
      const request = requestAfter(exercise.id, history, { ...range, ...options });
      const advice = advise(request);
      const next = [[], today.sets].map((sets) => nextSet(request, advice, sets, 3));
      check({ exercise, request, advice, next, today: today.sets, working: request.adviceState?.working });
    }),
    RUNS,
  );
}

it("suggests, loads and offers only weights within 0–1000 kg, in clean words", () => {
  forAnyHistory(({ advice, next }) => {
    const options = [advice, ...next].flatMap(({ options }) => options);
    const weights = [
      advice.load,
      ...[advice, advice.firstWeight, ...next, ...options].map((one) => one?.weight),
    ];
    expect(weights.filter((weight) => weight && !(weight.weightKg >= 0 && weight.weightKg <= 1000))).toEqual(
      [],
    );
    const words = [
      advice.reason,
      advice.loadReason,
      advice.nextStep,
      ...next.map(({ note }) => note),
      ...options.map(({ label }) => label),
    ];
    expect(words.join(" ")).not.toMatch(/NaN|undefined|Infinity|\.\d{4}/);
    expect([advice.goal, ...next.map(({ reps }) => reps)].every(Number.isInteger)).toBe(true);
  });
});

it("never raises the load on a hold, a drop or a deload", () => {
  forAnyHistory(({ exercise, request, advice, next: [opening], working }) => {
    const isDeloadInRange = request.deload && advice.action === "increase";
    if (advice.action !== "hold" && advice.action !== "decrease" && !isDeloadInRange) return;
    expect([advice.load, opening.weight].filter((load) => isHarder(exercise, load, working))).toEqual([]);
  });
});

it("never loads more than double the working weight, or than the set before", () => {
  forAnyHistory(({ exercise, advice, next: [opening, later], today, working }) => {
    // More help is no heavier, and from nothing any weight is more than double.
    if (exercise.loadType === "assisted" || !working || working.weightKg === 0) return;
    for (const load of [advice.load, opening.weight])
      expect(load.weightKg).toBeLessThanOrEqual(working.weightKg * 2 + 1e-6);
    const lastKg = doneSets(today).at(-1)?.weightKg ?? working.weightKg;
    if (lastKg > 0)
      expect(later.weight.weightKg).toBeLessThanOrEqual(Math.max(lastKg, working.weightKg) * 2 + 1e-6);
  });
});

it("says why, and offers the suggestion, whenever the load differs from it", () => {
  forAnyHistory(({ advice: { weight, load, loadReason, options } }) => {
    const differs = weight !== null && !isSameWeight(weight, load);
    expect([loadReason !== null, options.some(({ kind }) => kind === "exact")]).toEqual([differs, differs]);
  });
});

it("suggests an increase only when it is harder, and never a harder weight as a decrease", () => {
  forAnyHistory(({ exercise, advice: { action, weight }, working }) => {
    if (action === "increase") expect(isHarder(exercise, weight, working)).toBe(true);
    if (action === "decrease") expect(isHarder(exercise, weight, working)).toBe(false);
  });
});

it("keeps a state that survives JSON and its schema", () => {
  forAnyHistory(({ request: { adviceState } }) => {
    if (adviceState)
      expect(v.parse(adviceStateSchema, JSON.parse(JSON.stringify(adviceState)))).toEqual(adviceState);
  });
});

it("never suggests less for better reps at one weight", () => {
  fc.assert(
    fc.property(situation, fc.array(fc.nat(12), { minLength: 3, maxLength: 3 }), (given, gains) => {
      const { exercise, history, range, options } = given;
      const last = history.at(-1);
      const after = (gained) => {
        const sets = last.sets.map((set, index) => ({
          ...set,
          weightKg: last.sets[0].weightKg,
          reps: set.reps + countOf(exercise, gained[index] ?? 0),
        }));
        const planned = { ...last, plannedSets: sets.length, sets };
        return advise(requestAfter(exercise.id, [...history.slice(0, -1), planned], { ...range, ...options }))
          .weight;
      };
      expect(after([]) !== null && isHarder(exercise, after([]), after(gains))).toBe(false);
    }),
    RUNS,
  );
});
