import fc from "fast-check";
import { expect, it } from "vitest";
import { catalog } from "../catalog";
import { isSameWeight, mostIn } from "../weights";
import { advise, countOf, isHarder } from ".";
import { ENDURANCE, HYPERTROPHY, requestAfter, session, STRENGTH } from "./testing/lifts";

const RUNS = { seed: 4, numRuns: Number(process.env.PROPERTY_RUNS ?? 3000) };

const unit = fc.constantFrom("kg", "lb");
const range = fc.constantFrom(HYPERTROPHY, HYPERTROPHY, HYPERTROPHY, STRENGTH, ENDURANCE);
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
      .tuple(load, load, fc.array(fc.tuple(count, fc.nat(5)), { minLength: 1, maxLength: 3 }))
      .map(([usual, odd, sets]) =>
        session(
          sets.map(([, roll]) => (roll === 3 ? odd : usual)),
          sets.map(([done]) => done && countOf(exercise, done)),
          { unit: typedIn, ...reps },
        ),
      );
  });

const situation = fc.constantFrom(...catalog).chain((exercise) =>
  fc.record({
    exercise: fc.constant(exercise),
    history: fc.array(performance(exercise), { minLength: 1, maxLength: 4 }),
    range,
    options: fc.record({
      unit,
      daysLater: fc.nat(70),
      choices: fc.record(
        {
          rounding: fc.constantFrom("down", "up", "exact"),
          gentle: fc.boolean(),
          easeAfterBreak: fc.boolean(),
        },
        { requiredKeys: [] },
      ),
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

const adviceIn = ({ exercise, history, range, options }) =>
  advise(requestAfter(exercise.id, history, { ...range, ...options }));

it("suggests and offers only finite weights within 0–1000 kg, in clean words", () => {
  fc.assert(
    fc.property(situation, (given) => {
      const advice = adviceIn(given);
      for (const { weight } of [advice, ...advice.alternatives].filter((offer) => offer.weight)) {
        expect(weight.weightKg).toBeGreaterThanOrEqual(0);
        expect(weight.weightKg).toBeLessThanOrEqual(1000);
      }
      const words = [advice.reason, advice.nextStep, ...advice.alternatives.map(({ label }) => label)];
      expect(words.join(" ")).not.toMatch(/NaN|undefined|Infinity|\.\d{4}/);
    }),
    RUNS,
  );
});

it("never makes the next session easier for better reps at the same weights", () => {
  fc.assert(
    fc.property(situation, fc.array(fc.nat(12), { minLength: 3, maxLength: 3 }), (given, gains) => {
      const last = given.history.at(-1);
      const sets = last.sets.map((set, index) => ({
        ...set,
        reps: set.reps + countOf(given.exercise, gains[index]),
      }));
      const before = adviceIn(given).weight;
      const after = adviceIn({
        ...given,
        history: [...given.history.slice(0, -1), { ...last, sets }],
      }).weight;
      expect(before !== null && isHarder(given.exercise, before, after)).toBe(false);
    }),
    RUNS,
  );
});

it("calls it an increase only when it is harder, and a decrease only when it is easier", () => {
  fc.assert(
    fc.property(situation, (given) => {
      const { action, weight } = adviceIn(given);
      const working = requestAfter(given.exercise.id, given.history).adviceState?.working;
      if (action === "increase") expect(isHarder(given.exercise, weight, working)).toBe(true);
      if (action === "decrease") expect(isHarder(given.exercise, working, weight)).toBe(true);
    }),
    RUNS,
  );
});

it("gives the weight that an alternative shows, once it is tapped", () => {
  fc.assert(
    fc.property(situation, (given) => {
      for (const { choices, weight } of adviceIn(given).alternatives.filter(({ selected }) => !selected)) {
        expect(
          isSameWeight(adviceIn({ ...given, options: { ...given.options, choices } }).weight, weight),
        ).toBe(true);
      }
    }),
    RUNS,
  );
});
