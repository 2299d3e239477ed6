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

it.each([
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
