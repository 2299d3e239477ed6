import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { exerciseById } from "../catalog";
import {
  barbellFor,
  describePlates,
  formatVolume,
  formatWeight,
  loadAbove,
  loadBelow,
  noOwnEquipment,
  parseCount,
  parsePiece,
  parseWeight,
  rackFor,
  shownValue,
  weightOf,
} from ".";

describe("typing a weight", () => {
  it.each(["33,5", "33.5", " 33.5 ", "33.50", "033.5", "33.5 KG", "33,5kgs", "３３．５", "٣٣٫٥"])(
    "reads %j as 33.5",
    (text) => {
      expect(parseWeight(text, "kg")).toEqual({ ok: true, value: { weightKg: 33.5, unit: "kg" } });
    },
  );

  it.each([
    ["1,000", /thousands or decimals/],
    ["1.000", /thousands or decimals/],
    ["1.200", /thousands or decimals/],
    ["1e3", /without letters/],
    ["-5", /negative/],
    ["1001", /between 0 and 1000 kg/],
    ["", /Enter your working weight/],
    ["6 0", /not a number/],
    ["1.2.3", /not a number/],
    ["135 lb", /is in kg/],
    ["1.23456", /three decimals/],
    ["9".repeat(100_000), /too long/],
  ])("refuses entry %# and names the cause", (text, cause) => {
    expect(parseWeight(text, "kg")).toEqual({ ok: false, error: expect.stringMatching(cause) });
  });

  it("keeps the limit of 1000 kg in pounds", () => {
    expect(parseWeight("2204", "lb").ok).toBe(true);
    expect(parseWeight("2205", "lb").error).toContain("2204 lb");
  });

  it("refuses a dumbbell that weighs nothing", () => {
    expect(parsePiece("0", "kg").error).toContain("from 0.25");
    expect(parsePiece("13,5", "lb").value).toBe(13.5);
  });
});

describe("typing reps", () => {
  it.each([
    ["8.5", /whole number/],
    ["101", /between 0 and 100/],
    ["-1", /negative/],
    ["", /Enter your reps/],
  ])("refuses %j", (text, cause) => {
    expect(parseCount(text, "Reps", 100).error).toMatch(cause);
  });

  it("takes both ends of the range", () => {
    expect([" 0", "100 "].map((text) => parseCount(text, "Reps", 100).value)).toEqual([0, 100]);
  });
});

describe("units", () => {
  it("shows a weight as typed in its own unit, and to the nearest 0.5 in the other", () => {
    expect(formatWeight(weightOf(61.25, "kg"), "kg")).toBe("61.25 kg");
    expect(formatWeight(weightOf(12.5, "kg"), "lb")).toBe("27.5 lb");
    expect(formatWeight(weightOf(25, "lb"), "kg")).toBe("11.5 kg");
    expect(formatVolume(12345.4, "kg")).toBe("12\u202f345 kg");
  });

  it("gives back any typed weight, however often the other unit has shown it", () => {
    fc.assert(
      fc.property(
        fc.nat(100_000),
        fc.constantFrom("kg", "lb"),
        fc.array(fc.constantFrom("kg", "lb")),
        (hundredths, unit, shownIn) => {
          const weight = Object.freeze(parseWeight(String(hundredths / 100), unit).value);
          for (const other of shownIn) expect(String(shownValue(weight, other))).toMatch(/^\d+(\.\d{1,2})?$/);
          expect(shownValue(weight, unit)).toBe(hundredths / 100);
        },
      ),
      { seed: 4, numRuns: 1000 },
    );
  });
});

describe("plates", () => {
  it.each([
    [62.5, "kg", "Each side: 20 + 1.25 kg"],
    [225, "lb", "Each side: 2×45 lb"],
    [20, "kg", "Empty bar"],
    [54, "kg", "No plates make this"],
    [15, "kg", "Under the 20 kg bar"],
  ])("loads %d %s", (value, unit, words) => {
    expect(
      describePlates(weightOf(value, unit), barbellFor(exerciseById("barbell-bench-press"), unit, null)),
    ).toBe(words);
  });

  const own = {
    ...noOwnEquipment("kg"),
    plates: [
      { weight: 20, pairs: 1 },
      { weight: 15, pairs: 2 },
    ],
  };

  it("puts the heaviest plate back when only lighter ones add up", () => {
    expect(
      describePlates(weightOf(80, "kg"), barbellFor(exerciseById("barbell-bench-press"), "kg", own)),
    ).toBe("Each side: 2×15 kg");
  });

  it("steps through exactly the loads that the plates make", () => {
    const rack = rackFor(exerciseById("barbell-bench-press"), "kg", own);
    const loads = [];
    for (let load = loadAbove(rack, 0); load; load = loadAbove(rack, load.weightKg))
      loads.push(load.weightKg);
    expect(loads).toEqual([20, 50, 60, 80, 90, 120]);
    expect(loadBelow(rack, 20)).toBeNull();
  });
});
