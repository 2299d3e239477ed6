import { describe, expect, it } from "vitest";
import { catalog, exerciseById } from "../catalog";
import { DIFFICULTY_CAP, suits } from "../profile";
import { swapExercise } from "../swaps";
import {
  allowExercise,
  arrivedProgressions,
  choiceAfterRollover,
  excludeExercise,
  keepCurrentMove,
  pendingProgressions,
  recordEarnedProgression,
  regenerate,
} from ".";
import { areAntagonists } from "./muscles";
import { contextOf, itemOf, MONDAY, nextCycle, on, planFor, plannedIds } from "./testing/plans";

const BENCH = "barbell-bench-press";

describe("never give me this exercise", () => {
  it("replaces that exercise and no other", () => {
    const plan = planFor();
    for (const id of new Set(plannedIds(plan))) {
      const after = plannedIds(excludeExercise(plan, id, on(MONDAY)));
      expect(after).not.toContain(id);
      expect(plannedIds(plan).filter((old, at) => old !== id && after[at] !== old)).toEqual([]);
    }
  });

  it("lasts across cycles, until it is undone", () => {
    const later = nextCycle(nextCycle(excludeExercise(planFor(), BENCH, on(MONDAY))));
    expect(plannedIds(later)).not.toContain(BENCH);
    expect(allowExercise(later, BENCH, contextOf(later)).memory.excluded).toEqual([]);
  });

  it.each(["session", "cycle"])("keeps a swap made for the %s", (scope) => {
    const plan = planFor();
    const swapped = swapExercise(plan, {
      itemId: itemOf(plan, BENCH).id,
      exerciseId: "dumbbell-floor-press",
      scope,
    });
    expect(
      itemOf(excludeExercise(swapped, "lat-pulldown", on(MONDAY)), "dumbbell-floor-press"),
    ).toBeDefined();
    expect(itemOf(excludeExercise(swapped, BENCH, on(MONDAY)), "dumbbell-floor-press")).toBeDefined();
  });

  it("is refused before it would leave a session half built", () => {
    let plan = planFor({ experience: "beginner", equipment: "free_weights" });
    expect(() => {
      for (const { id } of catalog) {
        plan = excludeExercise(plan, id, contextOf(plan));
        expect(plan.cycle.sessions.every(({ blocks }) => blocks.length >= 3)).toBe(true);
      }
    }).toThrow("Too few exercises");
  });
});

describe("harder progressions", () => {
  const beginner = () => planFor({ experience: "beginner", equipment: "free_weights" });
  const harder = exerciseById("goblet-squat").nextProgression;

  it("wait for the next cycle, take the old move's place, and survive regeneration", () => {
    const earned = recordEarnedProgression(beginner(), "goblet-squat");
    expect(pendingProgressions(earned)).toMatchObject([{ from: "goblet-squat", to: harder, kept: false }]);
    expect(plannedIds(earned)).toContain("goblet-squat");
    const next = nextCycle(earned);
    expect(plannedIds(next)[0]).toBe(harder);
    expect(plannedIds(next)).not.toContain("goblet-squat");
    expect(arrivedProgressions(next)).toHaveLength(1);
    expect(plannedIds(regenerate(next, contextOf(next)))).toContain(harder);
    expect(plannedIds(nextCycle(next))[0]).toBe(harder);
  });

  it.each([2, 3, 4, 5, 6])("never pair a barbell squat with a barbell hinge, on %i days", (daysPerWeek) => {
    const isBarbellLegLift = ({ equipment, pattern }) =>
      equipment.includes("barbell") && ["squat", "hinge"].includes(pattern);
    for (const experience of ["beginner", "intermediate"]) {
      let plan = planFor({ experience, daysPerWeek, equipment: "free_weights", goal: "general_fitness" });
      for (let cycle = 0; cycle < 3; cycle++) {
        plan = nextCycle([...new Set(plannedIds(plan))].reduce(recordEarnedProgression, plan));
        const moves = plannedIds(plan).map(exerciseById);
        for (let a = 0; a < moves.length; a += 2) {
          const pair = moves.slice(a, a + 2);
          expect([pair.every(isBarbellLegLift), areAntagonists(pair[0], pair[1])]).toEqual([false, true]);
        }
      }
    }
  });

  it("can be turned down", () => {
    const kept = keepCurrentMove(recordEarnedProgression(beginner(), "goblet-squat"), "goblet-squat");
    expect(recordEarnedProgression(kept, "goblet-squat")).toBe(kept);
    expect(plannedIds(nextCycle(kept))[0]).toBe("goblet-squat");
  });

  it.each(
    ["beginner", "intermediate"].flatMap((experience) => [
      [experience, "free_weights"],
      [experience, "full_gym"],
    ]),
  )(
    "all arrive for a %s with %s, up to one level past the cap and never past the equipment",
    (experience, equipment) => {
      const plan = planFor({ experience, equipment, daysPerWeek: 5, focusAreas: ["core"] });
      const chained = [...new Set(plannedIds(plan))].map(exerciseById).filter((move) => move.nextProgression);
      expect(chained.length).toBeGreaterThan(3);
      for (const { id, nextProgression } of chained) {
        const next = exerciseById(nextProgression);
        const earned = recordEarnedProgression(plan, id);
        if (next.difficulty > DIFFICULTY_CAP[experience] + 1 || !suits(next, { equipment }))
          expect(earned).toBe(plan);
        else expect(plannedIds(nextCycle(earned)), id).toContain(next.id);
      }
    },
  );

  it("both arrive when two steps of one chain are earned in a cycle", () => {
    const presses = ["seated-dumbbell-shoulder-press", "standing-dumbbell-shoulder-press"];
    const plan = planFor({
      goal: "fat_loss",
      experience: "advanced",
      daysPerWeek: 6,
      sessionMinutes: 60,
      equipment: "free_weights",
    });
    expect(plannedIds(plan)).toEqual(expect.arrayContaining(presses));
    expect(plannedIds(nextCycle(presses.reduce(recordEarnedProgression, plan)))).toEqual(
      expect.arrayContaining(["standing-dumbbell-shoulder-press", "barbell-overhead-press"]),
    );
  });

  it("can be turned down, and taken after all, once the new cycle has begun", () => {
    const plan = planFor({ experience: "beginner", equipment: "free_weights" });
    const reverse = (programme) =>
      swapExercise(programme, choiceAfterRollover(programme, "goblet-squat").reversal);
    const arrived = nextCycle(recordEarnedProgression(plan, "goblet-squat"));
    const { to, kept } = choiceAfterRollover(arrived, "goblet-squat");
    expect([to, kept]).toEqual([exerciseById("goblet-squat").nextProgression, false]);

    const declined = reverse(arrived);
    expect(choiceAfterRollover(declined, "goblet-squat").kept).toBe(true);
    expect(plannedIds(declined)).not.toContain(to);
    expect(plannedIds(reverse(declined))).toEqual(plannedIds(arrived));
  });
});
