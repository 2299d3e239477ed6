import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { EQUIPMENT, exerciseById, FREE_WEIGHTS, JOINTS } from "../catalog";
import { itemsOf, nextSession } from "../plan";
import { idsIn, MONDAY, planFor } from "../plan/testing/plans";
import { fitsGear, suits } from "../profile";
import { equipmentFrom, parseGymName, sessionAt, visitTo, withPick } from ".";

describe("a list of equipment", () => {
  it.each([
    [EQUIPMENT, { equipment: "full_gym" }],
    [FREE_WEIGHTS.toReversed(), { equipment: "free_weights" }],
    [["bench", "dumbbell"], { equipment: "free_weights", gear: ["dumbbell", "bench"] }],
    [["band", "bodyweight"], { equipment: "full_gym", gear: ["band"] }],
    [[], { equipment: "free_weights", gear: [] }],
  ])("%j is stored in one way", (ticked, stored) => expect(equipmentFrom(ticked)).toEqual(stored));
});

it.each([
  ["  Mum's   garage ", { value: "Mum's garage" }],
  ["   ", { error: "Give it a name." }],
  [" hotel", { error: "You already have a gym called Hotel." }],
  ["x".repeat(31), { error: "A name has at most 30 characters." }],
])("the name %j is read", (text, result) =>
  expect(parseGymName(text, [{ name: "Hotel" }])).toMatchObject(result),
);

it("a visit made longer keeps its picks, and one to another gym starts afresh", () => {
  const visit = withPick(visitTo("hotel", "today", MONDAY, null), "barbell-back-squat", "goblet-squat");
  expect(visitTo("hotel", "week", MONDAY, visit)).toEqual({ ...visit, until: "2027-01-10" });
  expect(visitTo("park", "today", MONDAY, visit).picks).toEqual({});
});

it("a pick gives way when the gym loses what it needs", () => {
  const plan = planFor();
  const first = (gear) =>
    idsIn(sessionAt(nextSession(plan), equipmentFrom(gear), { "barbell-back-squat": "band-squat" }, plan))[0];
  expect([first(["band"]) === "band-squat", first([]) === "band-squat"]).toEqual([true, false]);
});

it("in any gym a session keeps what fits, and the rest suits the gym and the joints", () => {
  const cases = fc.record({
    gear: fc.subarray([...EQUIPMENT], { maxLength: 4 }),
    spare: fc.subarray([...JOINTS]),
    daysPerWeek: fc.integer({ min: 2, max: 6 }),
  });
  fc.assert(
    fc.property(cases, ({ gear, ...profile }) => {
      const plan = planFor(profile);
      for (const session of plan.cycle.sessions.slice(0, profile.daysPerWeek)) {
        const there = sessionAt(session, equipmentFrom(gear), {}, plan);
        const fitting = itemsOf(session).filter(({ exerciseId }) => fitsGear(exerciseById(exerciseId), gear));
        expect(itemsOf(there)).toEqual(
          expect.arrayContaining(
            fitting.map(({ id, exerciseId }) => expect.objectContaining({ id, exerciseId })),
          ),
        );
        expect(idsIn(there).filter((id) => !suits(exerciseById(id), { ...profile, gear }))).toEqual([]);
        expect(new Set(idsIn(there)).size).toBe(idsIn(there).length);
        expect(there.blocks.length).toBeGreaterThan(1);
      }
    }),
    { seed: 14, numRuns: 40 },
  );
});
