import * as v from "valibot";
import { expect, it } from "vitest";
import { adviseRequestSchema, answerAdvice } from "./advise";

const range = { repLow: 8, repHigh: 12 };
const session = (sets, date = "2027-01-04") => ({ date, ...range, plannedSets: sets.length, sets });
const request = (change) => ({
  exerciseId: "barbell-bench-press",
  unit: "kg",
  date: "2027-01-08",
  ...range,
  history: [],
  ...change,
});
const answer = (change) => answerAdvice(v.parse(adviseRequestSchema, request(change)));

it("answers in the unit that was asked", () => {
  const history = [session([{ reps: 12, weight: 135 }])];
  expect(answer({ unit: "lb", history })).toMatchObject({ action: "increase", weight: 140 });
  expect(answer({})).toMatchObject({ action: "none", weight: null });
});

it("takes a timed move's reps as 5 s each, and a skipped set without numbers", () => {
  const history = [session([{ reps: 12, weight: 20 }, { status: "skipped" }])];
  expect(answer({ exerciseId: "farmers-carry", history }).reason).toContain(
    "60 s at 20 kg: 1 of 2 sets done",
  );
});

const sets = (weight, ...reps) => reps.map((count) => ({ weight, reps: count }));
const topped = { history: [session(sets(100, 12, 12))] };

it("answers the suggestion as weight, and the field's as load", () => {
  const missed = session(sets(60, 6, 6));
  expect(answer({ history: [missed, missed] })).toMatchObject({ weight: 54, load: 55, estimate: null });
  expect(answer({ ...topped, deload: true })).toMatchObject({ weight: 102.5, load: 100 });
  expect(answer({ ...topped, today: sets(100, 4) })).toMatchObject({ weight: 102.5, load: 85 });
});

it("eases after a break since lastWorkout, which by default is the latest date in the logs", () => {
  const later = { ...topped, date: "2027-04-01" };
  const others = [{ exerciseId: "push-up", date: "2027-03-30", sets: [{ reps: 10 }] }];
  const requests = [later, { ...later, lastWorkout: "2027-03-30" }, { ...later, others }];
  expect(requests.map((change) => answer(change).load)).toEqual([80, 102.5, 102.5]);
});

it("takes bodyMass in the request's unit", () => {
  const dips = { exerciseId: "dip", unit: "lb", repLow: 4, repHigh: 6, history: [session(sets(45, 12))] };
  expect([120, 240].map((bodyMass) => answer({ ...dips, bodyMass }).load)).toEqual([65, 80]);
});

it("estimates a first weight from others, and follows today's sets from there", () => {
  const others = (weight) => [
    { exerciseId: "incline-barbell-bench-press", date: "2027-01-04", sets: sets(weight, 10) },
  ];
  const [light, heavy] = [40, 90].map((weight) => answer({ others: others(weight) }));
  expect(light).toMatchObject({
    weight: null,
    load: null,
    estimateReason: expect.stringContaining("incline"),
  });
  expect(heavy.estimate).toBeGreaterThan(light.estimate);
  expect(answer({ today: [{ weight: 40, reps: 10, effort: "easy" }] }).load).toBe(52.5);
});

it.each([
  [{ bodyMass: 8 }, "bodyMass must be from"],
  [{ lastWorkout: "yesterday" }, "lastWorkout must be"],
  [{ today: [{ reps: 8 }] }, "weight is missing"],
  [{ others: [{ exerciseId: "nope", date: "2027-01-04", sets: [] }] }, "not in the catalog"],
  [{ exerciseId: "constructor" }, "not in the catalog"],
  [{ repLow: 13 }, "above repHigh"],
  [{ date: "2027-02-30" }, "real date"],
  [{ history: [session([{ reps: 101, weight: 60 }])] }, "reps must be"],
  [{ history: [session([{ reps: 8, weight: 1001 }])] }, "weight must be"],
  [{ history: [session([{ reps: 8 }])] }, "weight is missing"],
  [
    { history: [session([{ reps: 8, weight: 1 }]), session([{ reps: 8, weight: 1 }], "2027-01-01")] },
    "oldest first",
  ],
])("refuses %j", (change, cause) => {
  expect(() => answer(change)).toThrow(cause);
});
