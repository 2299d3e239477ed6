import { describe, expect, it } from "vitest";
import { noOwnEquipment } from "../weights";
import { adviceAfter, BENCH, session, STRENGTH } from "./testing/lifts";

const TOP = [12, 12, 12];
const twoMisses = (weight) => [session(weight, [7]), session(weight, [7])];
const tap = (advice, kind) => ({ choices: advice.alternatives.find((offer) => offer.kind === kind).choices });

describe("alternatives", () => {
  it("offers none beside an ordinary step", () => {
    expect(adviceAfter(BENCH, [session(60, TOP)]).offered).toEqual([]);
  });

  it("offers the nearest loads, remembers the way chosen and lets it go again", () => {
    const advice = adviceAfter(BENCH, twoMisses(60));
    expect(advice).toMatchObject({ shown: 54, offered: ["Load 52.5 kg", "Load 55 kg"] });
    const lighter = adviceAfter(BENCH, twoMisses(60), tap(advice, "lighter"));
    expect(lighter.shown).toBe(52.5);
    expect(adviceAfter(BENCH, twoMisses(80), tap(advice, "lighter")).shown).toBe(70);
    expect(adviceAfter(BENCH, twoMisses(60), tap(lighter, "lighter")).shown).toBe(54);
  });

  it("never rounds a weight that was really lifted", () => {
    const advice = adviceAfter("dumbbell-curl", [session(12, [9])], { choices: { rounding: "down" } });
    expect(advice).toMatchObject({ shown: 12, offered: [] });
  });

  it("builds reps on a light lift, and then takes the smallest real step", () => {
    const advice = adviceAfter("dumbbell-curl", [session(4, TOP)]);
    expect(advice.shown).toBe(6.5);
    expect(advice.offered).toContain("Build to 18 reps first");
    const gentle = tap(advice, "gentle");
    expect(adviceAfter("dumbbell-curl", [session(4, [18, 16])], gentle)).toMatchObject({
      action: "hold",
      shown: 4,
      nextStep: "For the next step: 2 more reps on set 2.",
    });
    expect(adviceAfter("dumbbell-curl", [session(4, [18, 18])], gentle)).toMatchObject({
      action: "increase",
      shown: 5,
    });
  });

  it.each([
    [20, []],
    [21, ["Ease back in: 90 kg"]],
    [55, ["Ease back in: 90 kg"]],
    [56, ["Ease back in: 80 kg"]],
  ])("after %d days away offers %j", (daysLater, offered) => {
    expect(adviceAfter(BENCH, [session(100, TOP)], { daysLater })).toMatchObject({ shown: 102.5, offered });
  });

  it("offers the old weight in a new range, for that change only", () => {
    const advice = adviceAfter(BENCH, [session(60, TOP)], STRENGTH);
    expect(advice.offered).toEqual(["Keep 60 kg"]);
    const kept = { ...STRENGTH, ...tap(advice, "keep") };
    expect(adviceAfter(BENCH, [session(60, TOP)], kept).shown).toBe(60);
    expect(adviceAfter(BENCH, [session(60, TOP, { date: "2027-01-05" })], kept).shown).toBe(67.5);
  });
});

describe("the trainee's own equipment", () => {
  const own = (list) => ({ ownEquipment: { ...noOwnEquipment("kg"), ...list } });
  const kettlebells = own({ kettlebells: [24, 16] });

  it("fills in the nearest load they own, says so, and offers the rule's number", () => {
    const advice = adviceAfter(
      "dumbbell-bench-press",
      [session(30, TOP)],
      own({ dumbbells: [28, 30, 32, 34] }),
    );
    expect(advice).toMatchObject({
      shown: 32,
      reason: expect.stringContaining("32 kg is the nearest you own"),
    });
    expect(advice.offered).toContain("Exactly 32.5 kg");
  });

  it("does not stall between 16 and 24 kg kettlebells", () => {
    const after = (reps) =>
      adviceAfter("kettlebell-swing", [session(16, [reps])], { ...kettlebells, choices: { gentle: true } });
    expect(after(12)).toMatchObject({ shown: 16, goal: 27 });
    expect(after(27)).toMatchObject({ action: "increase", shown: 24 });
  });

  it("builds reps unasked where the nearest load would undo the increase", () => {
    const after = (reps) => adviceAfter("dumbbell-curl", [session(16, [reps])], own({ dumbbells: [16, 24] }));
    expect(after(12)).toMatchObject({ action: "hold", shown: 16, goal: 27 });
    expect(after(27).shown).toBe(24);
  });

  it("does not let the nearest load undo a drop", () => {
    expect(adviceAfter("kettlebell-swing", twoMisses(24), kettlebells)).toMatchObject({
      action: "decrease",
      shown: 16,
    });
  });

  it("asks for more reps at the heaviest load they own", () => {
    expect(adviceAfter("kettlebell-swing", [session(24, [14])], kettlebells)).toMatchObject({
      shown: 24,
      goal: 15,
    });
  });

  it("uses only loads that their plates make", () => {
    const plates = [
      { weight: 20, pairs: 1 },
      { weight: 2.5, pairs: 1 },
    ];
    expect(adviceAfter(BENCH, [session(60, TOP)], own({ plates })).shown).toBe(65);
  });
});
