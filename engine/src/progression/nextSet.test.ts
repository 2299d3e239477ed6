import { describe, expect, it } from "vitest";
import { asksEffort, formatRange } from ".";
import {
  BENCH,
  felt,
  fieldsAfter,
  requestAfter,
  session,
  setsOf,
  STRENGTH,
  weightsTaken,
} from "./testing/lifts";

const LAST = [session(100, [10, 9, 8])];

describe("the fields", () => {
  it("hold last time's reps for the set, and its weight unrounded", () => {
    expect(fieldsAfter(BENCH, [session(61.25, [11, 9])], setsOf(61.25, [12]))).toMatchObject({
      reps: 9,
      weight: 61.25,
    });
    expect(fieldsAfter("dumbbell-curl", [session(7.5, [11, 9])], [])).toMatchObject({
      reps: 11,
      weight: 7.5,
    });
  });

  it("hold the bottom of the range after a change of weight, and then follow today's set", () => {
    expect(fieldsAfter(BENCH, [session(60, [12, 12])], [])).toMatchObject({ reps: 8, weight: 62.5 });
    expect(fieldsAfter(BENCH, [], setsOf(50, [10]))).toMatchObject({ reps: 10, weight: 50, note: null });
  });

  it("are empty for a first weight, and need none on a bodyweight move", () => {
    expect(fieldsAfter(BENCH, [], []).weight).toBeNull();
    expect(fieldsAfter("plank", [], [])).toMatchObject({ reps: 40, weight: 0 });
  });

  it("never ask for a hold under 30 s", () => {
    expect(fieldsAfter("plank", [], [], STRENGTH).reps).toBe(30);
    expect(formatRange(requestAfter("plank", []).exercise, STRENGTH)).toBe("30 s");
  });

  it("look past a skipped set, a warm-up and a drop set", () => {
    const aside = (kind) => setsOf(40, [3]).map((set) => ({ ...set, kind }));
    expect(fieldsAfter(BENCH, LAST, aside("warm_up"))).toMatchObject({ weight: 100, reps: 10 });
    expect(fieldsAfter(BENCH, LAST, [...setsOf(100, [10]), ...aside("drop")])).toMatchObject({
      weight: 100,
      reps: 9,
    });
    expect(fieldsAfter(BENCH, LAST, setsOf([100, 0], [10, null]))).toMatchObject({ weight: 100, reps: 8 });
  });
});

describe("last time's shape", () => {
  const ramp = (reps) => [...LAST, session([60, 80, 100], reps)];

  it("repeats a ramp, scaled to a new load", () => {
    expect(weightsTaken(BENCH, ramp([10, 10, 9]))).toEqual([60, 80, 100]);
    expect(weightsTaken(BENCH, ramp([12, 12, 12]))).toEqual([62.5, 82.5, 102.5]);
  });

  it("keeps the top set when there are fewer sets, and is straight in a deload", () => {
    expect(weightsTaken(BENCH, ramp([10, 10, 9]), { sets: 2 })).toEqual([80, 100]);
    expect(weightsTaken(BENCH, ramp([10, 10, 9]), { sets: 2, deload: true })).toEqual([100, 100]);
  });

  it("is not made of a set that was far too light", () => {
    expect(weightsTaken(BENCH, [...LAST, session([80, 100, 100], [18, 10, 9])])).toEqual([100, 100, 100]);
  });

  it("climbs past ramp sets that are short by habit, but not past a new failure", () => {
    expect(weightsTaken(BENCH, ramp([5, 3, 9]))).toEqual([60, 80, 100]);
    expect(fieldsAfter(BENCH, ramp([10, 10, 9]), setsOf([60, 80], [10, 4])).weight).toBe(67.5);
    expect(fieldsAfter(BENCH, ramp([10, 10, 9]), setsOf([60, 80], [10, 7])).weight).toBe(80);
  });

  it("gives way to a trainee who starts at the top", () => {
    expect(fieldsAfter(BENCH, ramp([10, 10, 9]), setsOf(100, [10])).weight).toBe(100);
  });
});

describe("the set just done", () => {
  const after = (reps, options) => fieldsAfter(BENCH, LAST, setsOf(100, [reps]), options);

  it("moves the next when it is far out of the range", () => {
    expect([0, 5, 6, 16, 17, 40].map((reps) => after(reps).weight)).toEqual([75, 87.5, 100, 100, 117.5, 125]);
  });

  it("only offers a change after a near miss", () => {
    expect(after(7)).toMatchObject({
      weight: 100,
      note: "7 reps fell short of the range.",
      offered: ["Drop to 92.5 kg"],
    });
  });

  it("raises nothing in a deload, on a bodyweight move, or by more than a quarter", () => {
    expect(after(20, { deload: true }).weight).toBe(100);
    expect(fieldsAfter("push-up", [], setsOf(0, [25])).weight).toBe(0);
    expect(fieldsAfter("dumbbell-curl", [], setsOf(2, [25]))).toMatchObject({
      weight: 2,
      offered: ["Go to 3 kg"],
    });
  });

  it("adds help on an assisted move, and stays on the empty bar", () => {
    expect(fieldsAfter("assisted-dip", [], setsOf(20, [4])).weight).toBe(30);
    expect(fieldsAfter(BENCH, [], setsOf(20, [4]))).toMatchObject({ weight: 20, offered: [] });
  });
});

describe("the effort tap", () => {
  const after = (effort, history = []) => fieldsAfter(BENCH, history, felt(effort, setsOf(40, [10]))).weight;

  it("moves a first session's next set a long way, and a later one's a little", () => {
    expect(["easy", "right", "hard"].map((effort) => after(effort))).toEqual([52.5, 40, 35]);
    expect(after("easy", [session(40, [10])])).toBe(45);
  });

  it("moves a first session further on a stack", () => {
    expect(fieldsAfter("lat-pulldown", [], felt("easy", setsOf(50, [10]))).weight).toBe(70);
  });

  it("is asked after each set of a first session, and later after the last", () => {
    const [set] = setsOf(40, [10]);
    const asks = (history, isLast, options) => asksEffort(requestAfter(BENCH, history, options), set, isLast);
    expect([
      asks([], false),
      asks(LAST, false),
      asks(LAST, true),
      asks(LAST, true, { deload: true }),
    ]).toEqual([true, false, true, false]);
    expect(asksEffort(requestAfter("push-up", []), setsOf(0, [10])[0], true)).toBe(false);
  });
});
