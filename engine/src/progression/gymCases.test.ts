import { expect, it } from "vitest";
import {
  adviceAfter,
  BENCH,
  ENDURANCE,
  fieldsAfter,
  owning,
  session,
  setsOf,
  SQUAT,
  STRENGTH,
  weightsTaken,
} from "./testing/lifts";

// What the entry field holds with no tap, in situations that other training apps have got wrong.

const TOP = [12, 12, 12];
const lb = { unit: "lb" };

it("starts the strength phase from week 3, not from a light deload", () => {
  const history = [session(80, [11, 11, 11]), session(55, [8, 8], { deload: true })];
  expect(adviceAfter(BENCH, history, STRENGTH)).toMatchObject({ shown: 87.5, field: 87.5 });
});

it("takes 30% off after a year with no workout", () => {
  expect(adviceAfter(SQUAT, [session(100, TOP)], { daysLater: 365 })).toMatchObject({
    shown: 105,
    field: 70,
  });
});

it("follows 12 and 14 kg dumbbells with 16, and shows the suggestion beside it", () => {
  expect(adviceAfter("dumbbell-bench-press", [session(12, TOP), session(14, TOP)])).toMatchObject({
    shown: 16.5,
    field: 16,
    loadReason: "Load 16 kg: the nearest real weight.",
    offered: ["Use 16.5 kg"],
  });
});

it("follows a 16 kg kettlebell with a 20", () => {
  expect(adviceAfter("kettlebell-swing", [session(16, TOP)])).toMatchObject({ shown: 21, field: 20 });
});

it("takes a small step on a 4 kg lateral raise", () => {
  expect(adviceAfter("dumbbell-lateral-raise", [session(4, TOP)])).toMatchObject({ shown: 6.5, field: 5 });
});

it("builds reps at 5 lb before it takes the 8 lb dumbbells", () => {
  const home = { ...lb, ...owning({ dumbbells: [5, 8, 10, 12, 15, 20] }, "lb") };
  const after = (reps) => adviceAfter("dumbbell-split-squat", [session(5, [reps, reps], lb)], home);
  expect(after(12)).toMatchObject({ shown: 15, field: 5, goal: 20 });
  expect([after(19).field, after(20).field]).toEqual([5, 8]);
});

it("keeps 5 kg when only much heavier dumbbells are listed", () => {
  const heavy = owning({ dumbbells: [20, 24] });
  expect(adviceAfter("dumbbell-lateral-raise", [session(5, [10, 10])], heavy).field).toBe(5);
  expect(adviceAfter("dumbbell-lateral-raise", [session(5, TOP)], heavy)).toMatchObject({
    field: 5,
    otherExercise: { way: "harder" },
  });
});

it("stays on a light bar when plates are listed and no bar", () => {
  const plates = { ...lb, ...owning({ plates: [{ weight: 5, pairs: 2 }] }, "lb") };
  expect(adviceAfter(SQUAT, [session(25, [6, 6], lb)], plates).field).toBe(25);
  expect(adviceAfter(SQUAT, [session(25, [6, 6], lb), session(25, [6, 6], lb)], plates).field).toBe(25);
});

it("goes on from the weight that a first session found", () => {
  expect(weightsTaken("leg-press", [session([60, 60, 120], TOP)])).toEqual([125, 125, 125]);
});

it("repeats a top set and its back-off sets", () => {
  expect(weightsTaken(BENCH, [session([100, 85, 85, 85], [8, 12, 12, 12])], { sets: 4 })).toEqual([
    100, 85, 85, 85,
  ]);
});

it("lightens set 2 after 4 reps against a target of 8", () => {
  expect(fieldsAfter(BENCH, [session(100, [9, 8, 8])], setsOf(100, [4]))).toMatchObject({
    weight: 85,
    reps: 8,
    note: "4 reps fell short of the range, so this set is 85 kg.",
    offered: ["Keep 100 kg"],
  });
});

it("takes the added weight off a dip for 12–20 reps", () => {
  expect(adviceAfter("dip", [session(20, [5, 5], STRENGTH)], ENDURANCE).field).toBe(0);
});

it("gives an assisted pull-up more help for 12–20 reps", () => {
  expect(adviceAfter("assisted-pull-up", [session(10, [5, 5], STRENGTH)], ENDURANCE).field).toBe(30);
});

it.each([20, 25])("stays at an empty trap bar of %d kg, and offers an easier exercise", (bar) => {
  expect(adviceAfter("trap-bar-deadlift", [session(bar, [6, 5]), session(bar, [6, 5])])).toMatchObject({
    shown: bar,
    field: bar,
    otherExercise: { way: "easier", exerciseId: expect.any(String) },
  });
});
