import { describe, expect, it } from "vitest";
import { exerciseById } from "../catalog";
import { fieldLabels } from "../progression";
import { BENCH, setsOf } from "../progression/testing/lifts";
import { formatVolume } from "../weights";
import { bestsAfter, describeRecord, estimatedMaxKg, kcalEstimate, recordsIn, volumeKg } from ".";

describe("measures", () => {
  it("estimates the 1RM from the best done set", () => {
    expect(estimatedMaxKg(exerciseById(BENCH), setsOf([60, 70, 100, 200], [12, 3, 0, null]))).toBe(84);
  });

  it.each([
    ["push-up", 0],
    ["farmers-carry", 30],
  ])("gives %s no 1RM and no volume", (id, weight) => {
    expect(estimatedMaxKg(exerciseById(id), setsOf(weight, [10]))).toBeNull();
    expect(volumeKg(exerciseById(id), setsOf(weight, [10]))).toBe(0);
  });

  it("counts the body in a pull-up's or dip's 1RM, as it stood that day, and never goes negative", () => {
    const max = (id, weight, bodyMassKg) => estimatedMaxKg(exerciseById(id), setsOf(weight, [6]), bodyMassKg);
    expect([max("dip", 20, 80), max("pull-up", 0, 80), max("assisted-dip", 61, 81)]).toEqual([120, 96, 24]);
    expect(max("pull-up", 0, null)).toBeCloseTo(72 * 1.2);
    expect(max("assisted-dip", 61, 55)).toBeGreaterThan(0);
    expect([max("bench-dip", 0, 80), max("band-assisted-pull-up", 0, 80)]).toEqual([null, null]);
    expect(volumeKg(exerciseById("assisted-dip"), setsOf(61, [10]))).toBe(0);
  });

  it("takes no 1RM from a warm-up or a drop set", () => {
    const sets = setsOf([100, 60], [10, 12]).map((set, index) => ({
      ...set,
      kind: ["warm_up", "working"][index],
    }));
    expect(estimatedMaxKg(exerciseById(BENCH), sets)).toBe(84);
  });

  it("labels two 40 lb dumbbells per hand, and counts 800 lb for 10 reps", () => {
    const press = exerciseById("dumbbell-bench-press");
    expect(fieldLabels(press).weight).toBe("Weight per hand");
    expect(formatVolume(volumeKg(press, setsOf(40, [10], "lb")), "lb")).toBe("800 lb");
  });

  it("labels a one-sided move per side, and counts both", () => {
    const row = exerciseById("one-arm-dumbbell-row");
    expect(fieldLabels(row).count).toBe("Reps per side");
    expect(volumeKg(row, setsOf(20, [10]))).toBe(400);
  });

  it("counts energy as hours × body mass × MET", () => {
    expect(kcalEstimate(3600, 900, 80)).toBe(280 + 140);
  });
});

describe("records", () => {
  function records(id, before, today) {
    const exercise = exerciseById(id);
    return recordsIn(exercise, bestsAfter(exercise, [], before), today)
      .map((record) => describeRecord(exercise, record, "kg"))
      .map(({ title, value }) => `${title}: ${value}`);
  }

  it("finds none in a first log, a repeat, a failed lift or a lighter day", () => {
    expect(records(BENCH, [], setsOf(60, [10]))).toEqual([]);
    expect(records(BENCH, setsOf(60, [10]), setsOf([60, 100, 40], [10, 0, 20]))).toEqual([]);
  });

  it("finds weight, reps and estimated 1RM", () => {
    expect(records(BENCH, setsOf(60, [10]), setsOf([62.5, 60], [8, 12]))).toEqual([
      "Heaviest weight: 62.5 kg",
      "Most reps: 12 × 60 kg",
      "Estimated 1RM: 84 kg",
    ]);
  });

  it("takes less help, more push-ups and a longer plank for records", () => {
    expect(records("assisted-dip", setsOf(30, [10]), setsOf([25, 40], [8, 10]))).toEqual([
      "Least help: 25 kg of help",
    ]);
    expect(records("push-up", setsOf(0, [10]), setsOf(0, [11]))).toEqual(["Most reps: 11 reps"]);
    expect(records("plank", setsOf(0, [40]), setsOf(0, [55]))).toEqual(["Longest time: 55 s"]);
  });
});
