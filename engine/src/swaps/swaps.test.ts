import { describe, expect, it } from "vitest";
import { catalog, exerciseById } from "../catalog";
import { excludeExercise, itemsOf, nextSession, regenerate, replan, startSession } from "../plan";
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
} from "../plan/testing/plans";
import { suits } from "../profile";
import { alternativesFor, swapExercise } from ".";

const SQUAT = "barbell-back-squat";
const swap = (plan, from, exerciseId, scope, more = {}) =>
  swapExercise(plan, { itemId: itemOf(plan, from).id, exerciseId, scope, ...more });
const listFor = (plan, id) => alternativesFor(plan, itemOf(plan, id).id);
const barring = (plan, wanted) => ({
  ...plan,
  memory: { ...plan.memory, excluded: catalog.filter(wanted).map(({ id }) => id) },
});

describe("alternatives", () => {
  it("are eight squats for a squat, by score, each with its reasons", () => {
    const list = listFor(planFor(), SQUAT);
    expect(list).toHaveLength(8);
    expect(list.every(({ exercise }) => exercise.pattern === "squat")).toBe(true);
    expect(list[0]).toMatchObject({
      score: 75,
      reasons: ["Same squat pattern", "Works quads, glutes", "Same level"],
    });
    expect(list).toEqual([...list].sort((a, b) => b.score - a.score));
  });

  it("break a tie by history, then by being a staple, then by other equipment", () => {
    const tied = ["dumbbell-front-squat", "smith-machine-squat", "hack-squat"];
    const onDumbbells = swap(planFor(), SQUAT, "dumbbell-lunge", "session");
    const plan = barring(onDumbbells, ({ id }) => !tied.includes(id));
    const order = (setting?) => alternativesFor(plan, itemOf(plan, "dumbbell-lunge").id, setting);
    expect(new Set(order().map(({ score }) => score)).size).toBe(1);
    expect(order().map(({ exercise }) => exercise.id)).toEqual([...tied].reverse());
    expect(order({ hasHistory: (id) => id === tied[0] })[0].exercise.id).toBe(tied[0]);
  });

  it("respect joints and the day's gym, and are never an Olympic lift", () => {
    const plan = planFor({ experience: "advanced", daysPerWeek: 5, spare: ["knees", "wrists"] });
    for (const gear of [undefined, ["band", "barbell"]])
      for (const { id } of plan.cycle.sessions.slice(0, 5).flatMap(itemsOf))
        for (const { exercise } of alternativesFor(plan, id, { gear })) {
          expect(suits(exercise, { ...plan.memory.builtFor, gear })).toBe(true);
          expect(exercise.movement).not.toBe("olympic_lift");
        }
    const olympic = barring(
      planFor({ experience: "advanced" }),
      ({ movement }) => movement !== "olympic_lift",
    );
    expect(olympic.cycle.sessions.flatMap(itemsOf).flatMap(({ id }) => alternativesFor(olympic, id))).toEqual(
      [],
    );
  });

  it("lose eight points for each step of difficulty", () => {
    const plan = barring(planFor(), ({ id, pattern }) => pattern === "squat" && id !== "goblet-squat");
    expect(listFor(plan, SQUAT)).toMatchObject([{ score: 67, reasons: expect.arrayContaining(["Easier"]) }]);
  });

  it("fit the equipment and level, are new to the session, and match an isolation move's muscle", () => {
    const plan = planFor({ equipment: "free_weights", experience: "beginner", daysPerWeek: 6 });
    for (const session of plan.cycle.sessions.slice(0, 6))
      for (const { id, exerciseId } of itemsOf(session))
        for (const { exercise } of alternativesFor(plan, id)) {
          const current = exerciseById(exerciseId);
          expect(suits(exercise, { equipment: "free_weights" }) && exercise.difficulty <= 2).toBe(true);
          expect(idsIn(session)).not.toContain(exercise.id);
          if (current.pattern === "isolation")
            expect(exercise.muscles.some((muscle) => current.muscles.includes(muscle))).toBe(true);
        }
  });

  it("never hold an excluded exercise", () => {
    const plan = planFor();
    const { id } = listFor(plan, SQUAT)[0].exercise;
    expect(
      listFor(excludeExercise(plan, id, on(MONDAY)), SQUAT).map(({ exercise }) => exercise.id),
    ).not.toContain(id);
  });

  it("fall back on any move for the same muscle, and then on none", () => {
    const list = listFor(
      barring(planFor(), ({ pattern }) => pattern === "squat"),
      SQUAT,
    );
    expect(list).toHaveLength(8);
    expect(
      list.every(({ exercise }) => exercise.muscles.some((muscle) => ["quads", "glutes"].includes(muscle))),
    ).toBe(true);
    expect(
      listFor(
        barring(planFor(), () => true),
        SQUAT,
      ),
    ).toEqual([]);
  });
});

describe("a swap", () => {
  it("for the session changes that session alone", () => {
    const plan = planFor();
    const swapped = swap(plan, SQUAT, "hack-squat", "session");
    expect(itemOf(swapped, "hack-squat")).toMatchObject({
      id: itemOf(plan, SQUAT).id,
      swappedFrom: SQUAT,
      swapScope: "session",
    });
    expect(swapped.cycle.sessions.filter((session) => !plan.cycle.sessions.includes(session))).toHaveLength(
      1,
    );
  });

  it("for the cycle changes future sessions, not past ones or the next cycle", () => {
    const swapped = swap(trainSessions(planFor(), 3), SQUAT, "smith-machine-squat", "cycle");
    expect(idsIn(swapped.cycle.sessions[0])).toContain(SQUAT);
    expect(plannedIds(swapped)).not.toContain(SQUAT);
    expect(plannedIds(nextCycle(swapped))).toContain(SQUAT);
  });

  it("for the cycle outlasts regeneration and edits, but not the loss of its equipment", () => {
    const swapped = swap(planFor(), SQUAT, "smith-machine-squat", "cycle");
    const after = (changes) => plannedIds(replan(swapped, on(MONDAY, changes)));
    expect(plannedIds(regenerate(swapped, contextOf(swapped)))[0]).toBe("smith-machine-squat");
    expect(after({ daysPerWeek: 5, experience: "beginner" })).toContain("smith-machine-squat");
    expect(after({ equipment: "free_weights" })).not.toContain("smith-machine-squat");
  });

  it("in mid-session drops the old exercise's weight", () => {
    const started = startSession(planFor(), on(MONDAY), () => 100);
    expect(
      itemOf(swap(started, SQUAT, "goblet-squat", "session"), "goblet-squat").suggestedWeight,
    ).toBeNull();
    const withHistory = swap(started, SQUAT, "goblet-squat", "session", { suggestedWeight: 24 });
    expect(itemOf(withHistory, "goblet-squat").suggestedWeight).toBe(24);
    expect(nextSession(withHistory).status).toBe("in_progress");
  });

  it("back to the original leaves no trace", () => {
    const plan = planFor();
    expect(swap(swap(plan, SQUAT, "hack-squat", "cycle"), "hack-squat", SQUAT, "cycle")).toEqual(plan);
  });

  it("is refused for a double, for missing equipment and in a finished session", () => {
    const plan = planFor({ equipment: "free_weights" });
    expect(() => swap(plan, SQUAT, "barbell-bench-press", "session")).toThrow("already in this session");
    expect(() => swap(plan, SQUAT, "leg-press", "session")).toThrow("equipment");
    const late = { itemId: itemOf(plan, SQUAT).id, exerciseId: "goblet-squat", scope: "session" };
    expect(() => swapExercise(trainSessions(plan, 1), late)).toThrow("finished session");
  });
});
