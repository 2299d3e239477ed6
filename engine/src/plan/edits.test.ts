import { describe, expect, it } from "vitest";
import { swapExercise } from "../swaps";
import {
  addItem,
  changeItem,
  editsOf,
  estimatedMinutes,
  fullSetsOf,
  itemsOf,
  nextSession,
  regenerate,
  removeItem,
  replan,
  startSession,
  undoEdit,
} from ".";
import {
  contextOf,
  idsIn,
  itemOf,
  MONDAY,
  nextCycle,
  on,
  planFor,
  plannedIds,
  trainSessions,
} from "./testing/plans";

const BENCH = "barbell-bench-press";
const SHRUG = "smith-machine-shrug";
const FIVE_BY_FIVE = { sets: 5, range: { repLow: 4, repHigh: 6 }, restSec: 180 };

const change = (plan, edit = FIVE_BY_FIVE) => changeItem(plan, itemOf(plan, BENCH).id, edit, contextOf(plan));
const add = (plan, id = SHRUG) => addItem(plan, nextSession(plan).id, id, contextOf(plan));
const remove = (plan, id = BENCH) => removeItem(plan, itemOf(plan, id).id, contextOf(plan));
const everyItem = ({ cycle }, id) =>
  cycle.sessions.flatMap(itemsOf).filter(({ exerciseId }) => exerciseId === id);
const content = ({ cycle }) =>
  cycle.sessions.map((session) => itemsOf(session).map(({ id: _id, ...item }) => item));
const minutes = (plan) => estimatedMinutes(nextSession(plan), plan.cycle.phase, plan.memory.builtFor);

describe("a change of sets, range and rest", () => {
  it("holds wherever the exercise comes, with the deload's cut, and ends with the cycle", () => {
    const changed = change(planFor());
    const items = everyItem(changed, BENCH);
    expect(items[0]).toMatchObject({ sets: 5, repLow: 4, repHigh: 6, restSec: 180 });
    expect(items.at(-1)).toMatchObject({ sets: 3, repLow: 4, restSec: 180 });
    expect(fullSetsOf(changed, items.at(-1).id)).toBe(5);
    expect(content(nextCycle(changed))).toEqual(content(nextCycle(planFor())));
  });

  it("leaves trained sessions and the one under way alone", () => {
    const trained = trainSessions(planFor(), 3);
    expect(change(trained).cycle.sessions.slice(0, 3)).toEqual(trained.cycle.sessions.slice(0, 3));
    expect(() => change(startSession(planFor(), on(MONDAY)))).toThrow("has not begun");
  });

  it("stays with its place through a swap", () => {
    const changed = change(planFor());
    const swap = { itemId: itemOf(changed, BENCH).id, exerciseId: "dumbbell-floor-press", scope: "cycle" };
    const again = regenerate(swapExercise(changed, swap), on(MONDAY));
    expect(itemOf(again, "dumbbell-floor-press")).toMatchObject({ sets: 5, repHigh: 6 });
  });

  it.each([
    [{ sets: 0 }, "Sets must"],
    [{ sets: 2.5 }, "Sets must"],
    [{ restSec: 900 }, "rest must"],
    [{ range: { repLow: 8, repHigh: 6 } }, "end above"],
  ])("refuses %j", (edit, message) => expect(() => change(planFor(), edit)).toThrow(message));
});

it("the estimate follows every kind of edit", () => {
  const plan = planFor();
  const { sets } = itemOf(plan, BENCH);
  // Each set of 15–25 takes 30 s more than one of 8–12.
  const longer = minutes(change(plan, { range: { repLow: 15, repHigh: 25 } })) - minutes(plan);
  expect(Math.abs(longer - sets / 2)).toBeLessThan(1);
  // 90 s to get there and set up, three sets of 40 s and two rests of 90 s.
  expect(Math.abs(minutes(add(plan)) - minutes(plan) - 6.5)).toBeLessThan(1);
  expect(minutes(remove(plan))).toBeLessThan(minutes(plan));
});

describe("adding and removing", () => {
  it("adds to that day of every week, and refuses a double or what the gym lacks", () => {
    const added = add(planFor());
    expect(everyItem(added, SHRUG).map(({ sets }) => sets)).toEqual([3, 3, 3, 2]);
    expect(() => add(added)).toThrow("already in this session");
    expect(() => add(planFor({ equipment: "free_weights" }))).toThrow("equipment");
    expect(remove(added, SHRUG).memory.edits).toEqual(planFor().memory.edits);
  });

  it("an added exercise moves to a day that suits it, and waits out a gym that lacks it", () => {
    const added = add(planFor());
    const split = replan(added, on(MONDAY, { daysPerWeek: 4 }));
    const days = split.cycle.sessions.filter((session) => idsIn(session).includes(SHRUG));
    expect(days.map(({ kind }) => kind)).toEqual(Array(4).fill("upper"));
    const atHome = replan(added, on(MONDAY, { equipment: "free_weights" }));
    expect([plannedIds(atHome).includes(SHRUG), editsOf(atHome)]).toEqual([false, []]);
    expect(plannedIds(replan(atHome, on(MONDAY)))).toContain(SHRUG);
  });

  it("the swap of an added exercise goes with it", () => {
    const added = add(planFor());
    const swap = { itemId: itemOf(added, SHRUG).id, exerciseId: "cable-shrug", scope: "cycle" };
    const swapped = regenerate(swapExercise(added, swap), on(MONDAY));
    expect(itemOf(swapped, "cable-shrug").swappedFrom).toBe(SHRUG);
    expect(plannedIds(remove(swapped, "cable-shrug"))).not.toContain("cable-shrug");
  });

  it("a removed exercise leaves its partner the full rest, and a session is never emptied", () => {
    const plan = planFor();
    const [bench, partner] = nextSession(plan).blocks.find(
      ({ items }) => items[0].exerciseId === BENCH,
    ).items;
    let fewer = remove(plan);
    expect(plannedIds(fewer)).not.toContain(BENCH);
    expect(itemOf(fewer, partner.exerciseId).restSec).toBeGreaterThan(bench.restSec);
    expect(() => {
      for (const id of idsIn(nextSession(fewer))) fewer = remove(fewer, id);
    }).toThrow("empty");
  });
});

it.each([
  ["regeneration", (plan) => regenerate(plan, on(MONDAY))],
  ["a new length", (plan) => replan(plan, on(MONDAY, { sessionMinutes: 45 }))],
  ["a new goal", (plan) => replan(plan, on(MONDAY, { goal: "strength" }))],
])("edits outlast %s", (_name, redraft) => {
  const after = redraft(remove(add(change(planFor())), "barbell-back-squat"));
  expect(everyItem(after, BENCH)[0]).toMatchObject({ sets: 5, repHigh: 6 });
  expect(plannedIds(after)).toContain(SHRUG);
  expect(plannedIds(after)).not.toContain("barbell-back-squat");
});

it("undoing every edit gives back the plan", () => {
  const plan = planFor({ focusAreas: ["arms"] });
  const edited = remove(add(change(plan)), "barbell-back-squat");
  expect(editsOf(edited).map(({ type }) => type)).toEqual(["added", "changed", "removed"]);
  const undone = editsOf(edited).reduce((rest, edit) => undoEdit(rest, edit, on(MONDAY)), edited);
  expect(content(undone)).toEqual(content(plan));
  expect(undone.memory).toEqual(plan.memory);
});
