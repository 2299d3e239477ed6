import { describe, expect, it } from "vitest";
import { exerciseById } from "../catalog";
import { noOwnEquipment } from "../weights";
import { hasOutgrown, adviceStateOf } from ".";
import {
  adviceAfter,
  BENCH,
  ENDURANCE,
  imported,
  session,
  setsOf,
  SQUAT,
  STRENGTH,
  performanceOf,
} from "./testing/lifts";

const TOP = [12, 12, 12];
const MISS = [8, 7, 6];

describe("with no history", () => {
  it("suggests nothing and says how to find a weight", () => {
    expect(adviceAfter(BENCH, [])).toMatchObject({
      action: "none",
      weight: null,
      reason: "Enter your working weight.",
      nextStep: expect.stringContaining("Start light"),
    });
  });

  it("takes a wholly skipped exercise for no history", () => {
    expect(adviceAfter(BENCH, [session(60, [null, null])]).action).toBe("none");
  });
});

describe("up", () => {
  it.each([
    [BENCH, "kg", 60, 62.5],
    [SQUAT, "kg", 100, 105],
    ["leg-extension", "kg", 40, 42.5],
    [BENCH, "lb", 135, 140],
    [SQUAT, "lb", 225, 235],
    [BENCH, "kg", 61.25, 63.75],
  ])("%s in %s goes from %d to %d", (id, unit, from, to) => {
    expect(adviceAfter(id, [session(from, TOP, { unit })], { unit })).toMatchObject({
      action: "increase",
      shown: to,
    });
  });

  it("gives its reason in the trainee's numbers", () => {
    expect(adviceAfter(BENCH, [session(60, TOP)]).reason).toBe(
      "12, 12, 12 at 60 kg: top of the range, add 2.5 kg.",
    );
  });

  it("steps in the trainee's unit after a change of unit", () => {
    expect(adviceAfter(BENCH, [session(60, TOP)], { unit: "lb" }).shown).toBe(137.5);
  });

  it.each([
    ["a skipped set", session(60, [12, null, 12])],
    ["a set never reached", session(60, [12, 12], { plannedSets: 3 })],
    ["a set short of the top", session(60, [12, 12, 11])],
    ["an extra set in place of a skipped one", session(60, [12, null, 12, 12], { plannedSets: 3 })],
  ])("is blocked by %s", (_, last) => {
    expect(adviceAfter(BENCH, [last])).toMatchObject({ action: "hold", shown: 60 });
  });

  it("adds to the heaviest set, and is not blocked by a lighter set or a weak extra one", () => {
    expect(adviceAfter(BENCH, [session([60, 60, 65], TOP)]).shown).toBe(67.5);
    expect(adviceAfter(BENCH, [session([60, 60, 50], TOP)]).shown).toBe(62.5);
    expect(adviceAfter(BENCH, [session(60, [...TOP, 5], { plannedSets: 3 })]).shown).toBe(62.5);
  });

  it("stops at the most that can be logged", () => {
    expect(adviceAfter(SQUAT, [session(1000, TOP)])).toMatchObject({ action: "hold", shown: 1000 });
  });
});

describe("hold", () => {
  it("keeps the heaviest load that reached the range, or else the most frequent, the heavier on a tie", () => {
    expect(adviceAfter(BENCH, [session([65, 60, 60], [9, 9, 9])]).shown).toBe(65);
    expect(adviceAfter(BENCH, [session([65, 60, 60], [7, 9, 9])]).shown).toBe(60);
    expect(adviceAfter(BENCH, [session([65, 60, 60], [7, 7, 7])]).shown).toBe(60);
    expect(adviceAfter(BENCH, [session([60, 65], [7, 7])]).shown).toBe(65);
  });

  it("counts no warm-up or drop set", () => {
    const kinds = ["warm_up", "working", "working", "drop"];
    const sets = setsOf([70, 60, 60, 40], [8, 12, 12, 5]).map((set, index) => ({
      ...set,
      kind: kinds[index],
    }));
    expect(adviceAfter(BENCH, [session(0, [], { sets, plannedSets: 2 })]).shown).toBe(62.5);
    expect(adviceAfter(BENCH, [session(0, [], { sets: sets.slice(0, 1), plannedSets: 2 })]).action).toBe(
      "none",
    );
  });

  it("says what earns the next step", () => {
    expect(adviceAfter(BENCH, [session(60, [12, 12, 10])]).nextStep).toBe(
      "For the next step: 2 more reps on set 3.",
    );
    expect(adviceAfter(BENCH, [session(60, [10, 9, 8])]).nextStep).toBe(
      "For the next step: 12 reps on every set.",
    );
  });

  it("keeps a weight as it was typed, whatever unit shows it", () => {
    const { weight } = adviceAfter(BENCH, [session(61.25, [9])], { unit: "lb" });
    expect(weight).toEqual({ weightKg: 61.25, unit: "kg" });
  });
});

describe("down", () => {
  const misses = (count, weight = 60) => Array.from({ length: count }, () => session(weight, MISS));

  it("takes 10% off after two misses running, and then counts afresh", () => {
    const actions = [1, 2, 3, 4].map((count) => adviceAfter(BENCH, misses(count)).action);
    expect(actions).toEqual(["hold", "decrease", "hold", "decrease"]);
    expect(adviceAfter(BENCH, misses(2)).shown).toBe(54);
  });

  it("starts from the heaviest weight missed, and is never above the working weight", () => {
    const twice = (weights, reps) =>
      adviceAfter(BENCH, [session(weights, reps), session(weights, reps)]).shown;
    expect([twice([100, 95], [6, 9]), twice([100, 85], [4, 9]), twice([100, 90], [8, 6])]).toEqual([
      90, 85, 81,
    ]);
  });

  it("takes a short set on the ramp for no miss", () => {
    const ramp = session([60, 100, 100], [5, 10, 10]);
    expect(adviceAfter(BENCH, [ramp, ramp])).toMatchObject({ action: "hold", shown: 100 });
  });

  it.each([
    ["trap-bar-deadlift", 26, 25],
    ["ez-bar-curl", 11, 10],
    ["ez-bar-curl", 20, 18],
  ])("knows the bar of a %s: %d drops to %d", (id, from, to) => {
    expect(adviceAfter(id, misses(2, from)).shown).toBe(to);
  });

  it("needs the misses to be successive and in one range", () => {
    expect(adviceAfter(BENCH, [session(60, MISS), session(60, [9]), session(60, MISS)]).action).toBe("hold");
    expect(adviceAfter(BENCH, [session(60, [3], STRENGTH), session(60, MISS)]).action).toBe("hold");
  });

  it("takes no skipped set for a miss, and looks past a skipped exercise", () => {
    expect(adviceAfter(BENCH, [session(60, [9, null]), session(60, [9, null])]).action).toBe("hold");
    expect(adviceAfter(BENCH, [session(60, MISS), session(60, [null]), session(60, MISS)]).shown).toBe(54);
  });

  it("stops at the empty bar, and offers the easier step there", () => {
    expect(adviceAfter(SQUAT, misses(2, 21))).toMatchObject({ action: "decrease", shown: 20 });
    expect(adviceAfter(SQUAT, misses(2, 20))).toMatchObject({
      action: "hold",
      shown: 20,
      otherExercise: { way: "easier", exerciseId: expect.stringContaining("squat") },
    });
  });

  it("goes below 20 kg for a trainee who has lifted or listed a lighter bar", () => {
    expect(adviceAfter(BENCH, [session(15, [10]), ...misses(2, 20)]).shown).toBe(18);
    const ownEquipment = { ...noOwnEquipment("kg"), bar: 10 };
    expect(adviceAfter(BENCH, misses(2, 20), { ownEquipment }).shown).toBe(18);
  });
});

describe("a new rep range", () => {
  it.each([
    ["hypertrophy to strength", session(60, TOP), STRENGTH, 67.5],
    ["strength to endurance", session(100, [5, 5], STRENGTH), ENDURANCE, 72.5],
    ["no more reps than the range's top", session(60, [30]), STRENGTH, 67.5],
    ["at most 15% up", session(100, [20], ENDURANCE), STRENGTH, 115],
    ["never below the bar", session(22.5, [4], STRENGTH), ENDURANCE, 20],
  ])("converts: %s", (_, last, range, shown) => {
    expect(adviceAfter(BENCH, [last], range)).toMatchObject({ action: "convert", shown });
  });

  it("counts the body on an assisted or weighted move, as it stood on the day", () => {
    expect(adviceAfter("assisted-dip", [session(30, TOP)], STRENGTH)).toMatchObject({
      action: "convert",
      shown: 25,
    });
    expect(adviceAfter("dip", [session(20, TOP)], STRENGTH).shown).toBe(32.5);
    expect(adviceAfter("dip", [session(20, TOP, { bodyMassKg: 70 })], STRENGTH).shown).toBe(20);
  });

  it("keeps a small lift's weight in a heavy range, and lowers it in a light one", () => {
    const after = (range) => adviceAfter("dumbbell-lateral-raise", [session(10, TOP)], range).shown;
    expect([after(STRENGTH), after(ENDURANCE)]).toEqual([10, 8]);
  });
});

describe("a deload", () => {
  const deload = (weight, reps) => session(weight, reps, { deload: true });

  it("is no increase and no miss, and breaks no run of misses", () => {
    expect(adviceAfter(BENCH, [session(60, [10]), deload(60, [12])])).toMatchObject({
      action: "hold",
      shown: 60,
    });
    expect(adviceAfter(BENCH, [session(60, MISS), deload(60, [5])]).action).toBe("hold");
    expect(adviceAfter(BENCH, [session(60, MISS), deload(40, [12]), session(60, MISS)]).shown).toBe(54);
  });

  it("with no full session before it is held, and converted only downward", () => {
    const after = (range) => adviceAfter(BENCH, [deload(60, TOP)], range).shown;
    expect([after({}), after(STRENGTH), after(ENDURANCE)]).toEqual([60, 60, 52.5]);
  });
});

describe("imported and off-plan work", () => {
  it.each([
    ["topped in the range", imported(60, TOP), "increase", 62.5],
    ["inside the range", imported(60, [10, 9, 7]), "hold", 60],
    ["sets of five after an unmarked warm-up", imported([60, 100, 100], [10, 5, 5]), "convert", 85],
    ["sets of twenty", imported(40, [20, 20]), "convert", 45],
  ])("is judged by its reps: %s", (_, last, action, shown) => {
    expect(adviceAfter(BENCH, [last])).toMatchObject({ action, shown });
  });

  it("is never a miss", () => {
    expect(adviceAfter(BENCH, [imported(60, MISS), imported(60, MISS)]).action).toBe("hold");
  });
});

describe("load types", () => {
  it("takes help away to go up, never below none, and adds it to go down", () => {
    expect(adviceAfter("assisted-dip", [session(61, TOP)])).toMatchObject({
      action: "increase",
      shown: 58.5,
    });
    expect(adviceAfter("assisted-dip", [session(1, TOP)]).shown).toBe(0);
    const twice = [session(61, MISS), session(61, MISS)];
    expect(adviceAfter("assisted-dip", twice)).toMatchObject({ action: "decrease", shown: 63.5 });
  });

  it("progresses push-ups by reps, and a weighted dip by weight", () => {
    expect(adviceAfter("push-up", [session(0, TOP)])).toMatchObject({
      shown: 0,
      reason: "12, 12, 12 reps: top of the range, so add reps.",
      nextStep: expect.stringContaining("18 reps"),
    });
    expect(adviceAfter("dip", [session(10, TOP)]).shown).toBe(12.5);
  });

  it("counts a timed move at 5 s a rep", () => {
    expect(adviceAfter("farmers-carry", [session(20, [60, 60])]).shown).toBe(22.5);
    expect(adviceAfter("farmers-carry", [session(20, [60, 50])]).nextStep).toContain(
      "10 more seconds on set 2",
    );
  });
});

describe("a harder step", () => {
  const outgrew = (id, history) =>
    hasOutgrown(exerciseById(id), adviceStateOf(exerciseById(id), history.map(performanceOf)));

  it("is earned by two increases running", () => {
    expect(outgrew("goblet-squat", [session(16, TOP)])).toBe(false);
    expect(outgrew("goblet-squat", [session(16, TOP), session(21, TOP)])).toBe(true);
    expect(outgrew("goblet-squat", [session(16, TOP), session(21, [9]), session(21, TOP)])).toBe(false);
  });

  it("is not earned in a deload", () => {
    expect(outgrew("goblet-squat", [session(16, TOP), session(21, [12], { deload: true })])).toBe(false);
  });

  it("is earned on a bodyweight move only by more than 5 reps over the range", () => {
    expect(outgrew("push-up", [session(0, [17, 17]), session(0, [17, 17])])).toBe(false);
    expect(outgrew("push-up", [session(0, [18, 9])])).toBe(true);
  });
});

describe("light and unloaded moves", () => {
  it("never lose weight to rounding when the range gets heavier", () => {
    const last = [session(37.5, [8, 7], { unit: "lb" })];
    expect(adviceAfter("goblet-squat", last, { unit: "lb", ...STRENGTH }).shown).toBe(37.5);
    expect(adviceAfter("goblet-squat", last, { unit: "lb", ...ENDURANCE }).shown).toBe(30);
  });

  it("offer the easier step when a missed range is followed by a higher one", () => {
    const easierAfter = (reps) =>
      adviceAfter("decline-push-up", [session(0, reps, STRENGTH)], ENDURANCE).otherExercise?.exerciseId;
    expect([easierAfter([4, 3]), easierAfter([6, 6])]).toEqual(["push-up", undefined]);
  });

  it("do not ask for a mark that is already reached", () => {
    expect(adviceAfter("push-up", [session(0, [18, 12])]).nextStep).toMatch(/^You have reached the mark/);
  });
});
