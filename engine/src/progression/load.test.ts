import { describe, expect, it } from "vitest";
import { plusDays } from "../dates";
import { adviceAfter, BENCH, felt, owning, session, setsOf, SQUAT, STRENGTH } from "./testing/lifts";

const TOP = [12, 12, 12];
const twoMisses = (weight) => [session(weight, [7]), session(weight, [7])];
const climb = (weights, options) => weights.map((weight) => session(weight, TOP, options));
const PRESS = "dumbbell-bench-press";

describe("a real load", () => {
  it("is the suggestion, with nothing beside it, after an ordinary step", () => {
    expect(adviceAfter(BENCH, [session(60, TOP)])).toMatchObject({
      field: 62.5,
      move: "increase",
      loadReason: null,
      offered: [],
    });
  });

  it("is the nearest that plates make, with the suggestion a tap away", () => {
    expect(adviceAfter(BENCH, twoMisses(60))).toMatchObject({ shown: 54, field: 55, offered: ["Use 54 kg"] });
  });

  it.each([
    [PRESS, [14, 16], 18],
    [PRESS, [14], 16],
    [PRESS, [12.5, 15], 17.5],
    [PRESS, [20], 22.5],
    ["lat-pulldown", [39, 45, 52], 59],
    ["lat-pulldown", [40, 45, 50], 55],
    ["lat-pulldown", [50], 52.5],
    ["lat-pulldown", [30, 50], 52.5],
    ["lat-pulldown", [47.5, 50, 60, 45], 47.5],
    [BENCH, [50, 55, 60], 62.5],
  ])("is learned from the log: %s at %j leads to %d", (id, weights, field) => {
    expect(adviceAfter(id, climb(weights)).field).toBe(field);
  });

  it("takes the dumbbells' steps from other exercises too, but never a wider one", () => {
    const beside = (weights) =>
      adviceAfter(PRESS, climb([20]), { others: { "one-arm-dumbbell-row": climb(weights) } });
    expect([beside([24, 26]).field, beside([25, 30, 35]).field]).toEqual([22, 22.5]);
  });

  it("passes over one guessed pin of a stack for a weight that was lifted, but no further and not on a bar", () => {
    const back = (id, heaviest, weight) => adviceAfter(id, climb([heaviest, weight])).field;
    expect(adviceAfter("lat-pulldown", climb([25, 20]))).toMatchObject({
      shown: 22.5,
      field: 25,
      loadReason: "Load 25 kg: the next weight that you have used here.",
      offered: ["Use 22.5 kg"],
    });
    expect([back("lat-pulldown", 20, 15), back("lat-pulldown", 50, 40), back(BENCH, 45, 40)]).toEqual([
      17.5, 42.5, 42.5,
    ]);
  });

  it("is the heavier where a drop is midway between two", () => {
    expect(adviceAfter("lat-pulldown", [...climb([65, 70]), ...twoMisses(75)])).toMatchObject({
      shown: 67.5,
      field: 70,
    });
  });

  it("learns no step from a search for the weight", () => {
    const sets = [...felt("easy", setsOf(30, [8])), ...felt("easy", setsOf(40, [12])), ...setsOf(50, [12])];
    expect(
      adviceAfter("lat-pulldown", [session(0, [], { sets, plannedSets: 3 }), session(50, TOP)]).field,
    ).toBe(52.5);
  });

  it("never rounds a weight that was really lifted", () => {
    expect(adviceAfter("dumbbell-curl", [session(11.3, [9])]).field).toBe(11.3);
    expect(adviceAfter(BENCH, [session(61.25, TOP)]).field).toBe(63.75);
  });

  it("drops from the top set when only a back-off set was missed", () => {
    const backedOff = session([100, 80], [8, 6]);
    expect(adviceAfter(BENCH, [backedOff, backedOff])).toMatchObject({ shown: 72, field: 90 });
    const between = session([90, 70], [8, 6]);
    expect(adviceAfter(BENCH, [between, between]).field).toBe(82.5);
  });

  it("takes an ordinary step on a little added weight, since the body is the load", () => {
    expect(adviceAfter("dip", [session(2.5, TOP)]).field).toBe(5);
    expect(adviceAfter("push-up", [session(5, TOP)]).field).toBe(7.5);
  });
});

describe("listed weights", () => {
  const kettlebells = owning({ kettlebells: [24, 16] });

  it("give the nearest that the trainee owns", () => {
    expect(adviceAfter(PRESS, [session(30, TOP)], owning({ dumbbells: [28, 30, 32, 34] }))).toMatchObject({
      shown: 32.5,
      field: 32,
      loadReason: "Load 32 kg: the nearest you own.",
    });
    const plates = [20, 2.5].map((weight) => ({ weight, pairs: 1 }));
    expect(adviceAfter(BENCH, [session(60, TOP)], owning({ plates })).field).toBe(65);
  });

  it("do not stall between 16 and 24 kg kettlebells", () => {
    const after = (reps) => adviceAfter("kettlebell-swing", [session(16, reps)], kettlebells);
    expect(after([20, 18])).toMatchObject({
      field: 16,
      move: "hold",
      nextStep: "For the next step: 2 more reps on set 2.",
    });
    expect(after([20, 20]).field).toBe(24);
  });

  it("hold the heaviest there is when more was lifted elsewhere", () => {
    const after = (reps) => adviceAfter("kettlebell-swing", [session(32, [reps])], kettlebells).field;
    expect([after(10), after(12)]).toEqual([24, 24]);
  });

  it("do not undo a drop", () => {
    expect(adviceAfter("kettlebell-swing", twoMisses(24), kettlebells).field).toBe(16);
  });

  it("ask for more reps at the heaviest", () => {
    expect(adviceAfter("kettlebell-swing", [session(24, [14])], kettlebells)).toMatchObject({
      field: 24,
      goal: 15,
    });
  });
});

describe("a deload", () => {
  it("holds the last working weight, and a drop still drops", () => {
    expect(adviceAfter(BENCH, [session(60, TOP)], { deload: true })).toMatchObject({
      shown: 62.5,
      field: 60,
    });
    expect(adviceAfter(BENCH, twoMisses(60), { deload: true }).field).toBe(55);
  });
});

describe("a break", () => {
  const after = (daysLater, options) =>
    adviceAfter(BENCH, [session(100, TOP)], { daysLater, ...options }).field;
  const trainedOn = (...days) => ({ workoutDates: days.map((day) => plusDays("2027-01-04", day)) });

  it("eases by its length, and the earned step waits", () => {
    expect([20, 21, 55, 56, 239, 240].map((days) => after(days))).toEqual([102.5, 90, 90, 80, 80, 70]);
  });

  it("is no break while the trainee kept training", () => {
    expect(after(60, trainedOn(0, 15, 30, 45, 58))).toBe(102.5);
    expect(after(60, trainedOn(58))).toBe(102.5);
  });

  it("still counts for an exercise that comes up in the second workout back, but not weeks later", () => {
    expect(after(63, trainedOn(0, 1, 61))).toBe(80);
    expect(after(90, trainedOn(0, 1, 61, 70, 80, 88))).toBe(102.5);
  });

  it("eases once", () => {
    const history = [session(100, TOP), session(80, TOP, { date: "2027-03-06" })];
    expect(adviceAfter(BENCH, history, { daysLater: 64, ...trainedOn(0, 61) }).field).toBe(82.5);
  });

  it("eases a converted weight, adds help, and stops at the bar", () => {
    expect(after(30, STRENGTH)).toBe(100);
    expect(adviceAfter("assisted-dip", [session(30, TOP)], { daysLater: 30 }).field).toBe(35);
    expect(adviceAfter(SQUAT, [session(20, TOP)], { daysLater: 300 }).field).toBe(20);
  });
});

describe("a new range", () => {
  it("offers the old weight, and keeps it for that change only", () => {
    expect(adviceAfter(BENCH, [session(60, TOP)], STRENGTH).offered).toEqual(["Keep 60 kg"]);
    const kept = { ...STRENGTH, choices: { keepWeightOf: "2027-01-04" } };
    expect(adviceAfter(BENCH, [session(60, TOP)], kept)).toMatchObject({ shown: 67.5, field: 60 });
    expect(adviceAfter(BENCH, [session(60, TOP, { date: "2027-01-05" })], kept).field).toBe(67.5);
  });
});

describe("the effort of last time's final set", () => {
  const after = (effort, reps) =>
    adviceAfter(BENCH, [session(60, reps, { sets: felt(effort, setsOf(60, reps)) })]);

  it("doubles an earned step or makes it wait", () => {
    expect(["easy", "right", "hard"].map((effort) => after(effort, TOP).field)).toEqual([65, 62.5, 60]);
  });

  it("only offers a change on a hold", () => {
    expect(after("easy", [9, 9])).toMatchObject({ field: 60, offered: ["Go to 62.5 kg"] });
    expect(after("hard", [9, 9])).toMatchObject({ field: 60, offered: ["Drop to 57.5 kg"] });
  });
});

describe("a stall", () => {
  const stuck = (count, weight = 60) => Array.from({ length: count }, () => session(weight, [10, 9, 8]));

  it("is named after four full sessions with no gain, with a reset to accept", () => {
    expect(adviceAfter(BENCH, stuck(4)).stall).toBeNull();
    expect(adviceAfter(BENCH, stuck(5))).toMatchObject({
      field: 60,
      stall: { finding: "No rep or weight gained in 4 sessions.", remedy: { label: "Reset to 55 kg" } },
    });
    const accepted = { choices: { remedyAfter: "2027-01-04" } };
    expect(adviceAfter(BENCH, stuck(5), accepted)).toMatchObject({
      shown: 60,
      field: 55,
      stall: { isAccepted: true },
    });
  });

  it("is ended by one more rep, and a deload adds nothing to it", () => {
    expect(adviceAfter(BENCH, [...stuck(5), session(60, [10, 9, 9])]).stall).toBeNull();
    expect(adviceAfter(BENCH, [...stuck(4), session(60, [8], { deload: true })]).stall).toBeNull();
  });

  it("gets a smaller step after a big one, and a variant once a reset has failed or cannot be made", () => {
    const remedy = (id, history) => adviceAfter(id, history).stall.remedy;
    expect(remedy(SQUAT, [session(95, TOP), ...stuck(5, 100)]).label).toBe("Take a smaller step: 97.5 kg");
    expect(remedy(BENCH, [...stuck(5), session(57.5, TOP), ...stuck(5)]).kind).toBe("variant");
    expect(remedy("push-up", stuck(5, 0)).kind).toBe("variant");
  });
});
