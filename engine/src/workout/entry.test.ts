import { describe, expect, it } from "vitest";
import { exerciseById } from "../catalog";
import { advise } from "../progression";
import { BENCH, HYPERTROPHY, requestAfter, session, setsOf, STRENGTH } from "../progression/testing/lifts";
import { rackFor, weightOf } from "../weights";
import { isSuspiciousJump, parseLoad, prefill, warmUpSets } from ".";

const kg = (value) => weightOf(value, "kg");
describe("the entry fields", () => {
  function filled(id, history, setNo, today = []) {
    const request = requestAfter(id, history);
    const { reps, weight } = prefill(request, advise(request), setNo, today);
    return [reps, weight?.weightKg];
  }

  it("hold last time's reps for the set, and its weight unrounded", () => {
    expect(filled(BENCH, [session(61.25, [11, 9])], 2)).toEqual([9, 61.25]);
    expect(filled("dumbbell-curl", [session(7.5, [11, 9])], 1)).toEqual([11, 7.5]);
  });

  it("hold the bottom of the range after a change of weight", () => {
    expect(filled(BENCH, [session(60, [12, 12])], 1)).toEqual([8, 62.5]);
  });

  it("follow today's last set", () => {
    expect(filled(BENCH, [], 2, setsOf(50, [10]))).toEqual([10, 50]);
  });

  it("need no weight for push-ups, and count a plank in seconds", () => {
    expect(parseLoad(" ", exerciseById("push-up"), "kg").value).toEqual(kg(0));
    expect(filled("plank", [], 1)).toEqual([40, 0]);
  });

  it("ask about a jump of over 50%, unless it was suggested", () => {
    expect([90, 90.5, 600, 6].map((to) => isSuspiciousJump(kg(to), kg(60), null))).toEqual([
      false,
      true,
      true,
      true,
    ]);
    expect(isSuspiciousJump(kg(6.5), kg(4), kg(6.5))).toBe(false);
  });
});

describe("warm-ups", () => {
  function ramp(id, weight, place) {
    const exercise = exerciseById(id);
    return warmUpSets(exercise, place, kg(weight), rackFor(exercise, "kg", null)).map((set) => set.weightKg);
  }

  it("climb in real loads, further for a heavy range", () => {
    expect(ramp(BENCH, 62.5, { blockNo: 1, ...HYPERTROPHY })).toEqual([20, 30, 45]);
    expect(ramp(BENCH, 100, { blockNo: 2, ...STRENGTH })).toEqual([20, 50, 75, 90]);
    expect(ramp(BENCH, 45, { blockNo: 1, ...HYPERTROPHY })).toEqual([20, 32.5]);
  });

  it("are left out for the empty bar, a small move and a later block", () => {
    expect(ramp(BENCH, 20, { blockNo: 1, ...HYPERTROPHY })).toEqual([]);
    expect(ramp("dumbbell-curl", 20, { blockNo: 1, ...HYPERTROPHY })).toEqual([]);
    expect(ramp(BENCH, 100, { blockNo: 3, ...HYPERTROPHY })).toEqual([]);
  });
});
