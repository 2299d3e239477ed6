import { expect, it } from "vitest";
import { asExercise, catalog } from "../catalog";
import { advise } from ".";
import {
  adviceAfter,
  BENCH,
  ENDURANCE,
  owning,
  requestAfter,
  session,
  SQUAT,
  STRENGTH,
} from "./testing/lifts";

const ROW = "seated-cable-row";
const first = (id, options) => adviceAfter(id, [], options).firstWeight;
const kg = (id, options) => first(id, options).weight.weightKg;
const lifting = (id, weight) => ({ others: { [id]: [session(weight, [10, 10])] } });

it("leaves the field empty, and names the closest lift", () => {
  const others = { ...lifting("lat-pulldown", 60).others, ...lifting("leg-extension", 50).others };
  expect(adviceAfter("close-grip-lat-pulldown", [], { others })).toMatchObject({
    load: null,
    reason: "Enter your working weight.",
    firstWeight: { label: expect.stringMatching(/^Try [\d.]+ kg, from your lat pulldown$/) },
  });
});

it("is cautious beside a near-twin, and grows with it", () => {
  const [light, heavy] = [50, 100].map((weight) => kg("incline-barbell-bench-press", lifting(BENCH, weight)));
  expect([light < 40, heavy > 45 && heavy < 75]).toEqual([true, true]);
});

it("is not carried away by one mistyped lift", () => {
  const others = { ...lifting(BENCH, 60).others, ...lifting(ROW, 50).others };
  const withTypo = { ...others, ...lifting("lat-pulldown", 550).others };
  expect(kg("barbell-row", { others: withTypo })).toBeLessThan(kg("barbell-row", { others }) * 1.25);
});

it("goes more by a recent lift than a stale one, and by the same equipment", () => {
  const on = (date, weight) => [session(weight, [10, 10], { date })];
  const after = (bench, row) =>
    kg("barbell-overhead-press", { others: { [BENCH]: on(bench, 120), "barbell-row": on(row, 50) } });
  expect(after("2026-01-04", "2027-01-04")).toBeLessThan(after("2027-01-04", "2026-01-04"));
  const beside = (cable, machine) =>
    kg("cable-pushdown", {
      others: { ...lifting(ROW, cable).others, ...lifting("machine-row", machine).others },
    });
  expect(beside(80, 40)).toBeGreaterThan(beside(40, 80));
});

it("is lighter for a trainee who starts lifts light", () => {
  const from = (start) => kg(SQUAT, { others: { [BENCH]: [session(start, [10]), session(80, [10])] } });
  expect(from(40)).toBeLessThan(from(80));
});

it("falls back on experience, gender and body mass", () => {
  const squat = (trainee) => kg(SQUAT, { trainee });
  expect(first(SQUAT).label).toMatch(/from your experience and size$/);
  for (const smaller of [{ experience: "beginner" }, { gender: "female" }, { bodyMassKg: 60 }])
    expect(squat(smaller)).toBeLessThan(squat({}));
});

it("is lighter for high reps and after a break, and no heavier for low reps", () => {
  const known = lifting("lat-pulldown", 80);
  expect(kg(ROW, { ...known, ...ENDURANCE })).toBeLessThan(kg(ROW, known));
  expect(kg(ROW, { ...known, daysLater: 300 })).toBeLessThan(kg(ROW, known));
  expect(kg(ROW, { ...known, ...STRENGTH })).toBe(kg(ROW, known));
});

it("is a weight that the trainee owns, and a light bar where the usual one is too much", () => {
  expect(kg("goblet-squat", owning({ dumbbells: [4, 9, 50] }))).toBe(9);
  const slight = { trainee: { gender: "female", experience: "beginner", bodyMassKg: 55 } };
  expect(first("barbell-overhead-press", slight).label).toBe("Try 10 kg, on a light bar");
  expect(first("barbell-overhead-press", { ...slight, ...owning({ bar: 15 }) }).label).toBe(
    "Try 15 kg, the empty bar",
  );
});

it("gives a weaker trainee more help", () => {
  expect(kg("assisted-pull-up", lifting("lat-pulldown", 30))).toBeGreaterThan(
    kg("assisted-pull-up", lifting("lat-pulldown", 70)),
  );
});

it("is offered for every exercise that needs a weight, a custom one too", () => {
  const custom = asExercise({
    id: "custom:1",
    name: "Sled",
    muscle: "quads",
    equipment: "machine",
    loadType: "external",
    timed: false,
  });
  for (const exercise of [...catalog, custom]) {
    const offered = advise({ ...requestAfter(BENCH, []), exercise }).firstWeight;
    expect([exercise.id, offered?.weight.weightKg > 0]).toEqual([
      exercise.id,
      exercise.loadType !== "bodyweight",
    ]);
  }
});
