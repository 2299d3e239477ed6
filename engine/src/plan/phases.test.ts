import { describe, expect, it } from "vitest";
import { exerciseById } from "../catalog";
import { EXPERIENCES, GOALS, SESSION_MINUTES } from "../profile";
import { choosePhase, forecast, nextSession, recordEarnedProgression, replan, repsInReserve } from ".";
import { intervalsByWeek } from "./cardio";
import { rebuild } from "./programme";
import { contextOf, idsIn, MONDAY, nextCycle, on, planFor, plannedIds, PROFILE } from "./testing/plans";

const workOf = ({ rounds, workSec }) => rounds * workSec;

it("builds effort over three weeks, and eases it in the deload", () => {
  const weeks = (experience) => [1, 2, 3, 4].map((weekNo) => repsInReserve(weekNo, { experience }));
  expect(weeks("advanced")).toEqual([3, 2, 1, 4]);
  expect(weeks("beginner")).toEqual([4, 3, 2, 4]);
});

describe("cardio", () => {
  it("rises every week, least in the deload, and starts each cycle higher until it tops out", () => {
    for (const goal of GOALS)
      for (const experience of EXPERIENCES)
        for (const sessionMinutes of SESSION_MINUTES) {
          const profile = { ...PROFILE, goal, experience, sessionMinutes, cardioType: "run" };
          const cycles = Array.from({ length: 10 }, (_, earlier) =>
            intervalsByWeek(profile, earlier).map(workOf),
          );
          for (const [one, two, three, four] of cycles) {
            expect(four - three).toBeGreaterThan(0);
            expect(four - three).toBeLessThan(Math.min(two - one, three - two));
          }
          const starts = cycles.map(([first]) => first);
          const climb = [...new Set(starts)];
          expect(climb.length).toBeGreaterThanOrEqual(3);
          expect(starts).toEqual(starts.map((_, at) => climb[Math.min(at, climb.length - 1)]));
          expect(climb).toEqual([...climb].sort((a, b) => a - b));
        }
  });

  it("starts at the bottom for someone who takes it up in a later cycle", () => {
    const third = nextCycle(nextCycle(planFor()));
    const running = replan(third, on(nextSession(third).date, { cardioType: "run" }));
    expect(workOf(nextSession(running).cardio)).toBe(
      workOf(nextSession(planFor({ cardioType: "run" })).cardio),
    );
  });
});

it("builds a picked phase for its own range, whatever the cycle's number", () => {
  const endurance = nextCycle(choosePhase(planFor({ goal: "strength" }), "endurance"));
  expect(endurance.cycle).toMatchObject({ index: 2, phase: "endurance" });
  expect(plannedIds(endurance)).not.toContain("barbell-deadlift");
  const again = nextCycle(choosePhase(endurance, "endurance"));
  expect(plannedIds(nextCycle(choosePhase(again, "strength")))).toContain("barbell-deadlift");
});

it("gives a beginner's earned back squat a partner that is no loaded hinge", () => {
  const plan = planFor({ experience: "beginner", equipment: "free_weights" });
  expect(idsIn(nextSession(plan)).slice(0, 2)).toEqual(["goblet-squat", "dumbbell-romanian-deadlift"]);
  const [squat, partner] = idsIn(nextSession(nextCycle(recordEarnedProgression(plan, "goblet-squat"))));
  expect(squat).toBe("barbell-back-squat");
  expect(exerciseById(partner).pattern === "hinge" && exerciseById(partner).loadType === "external").toBe(
    false,
  );
});

it("is the same plan when it is built again from what it remembers", () => {
  for (const daysPerWeek of [2, 4, 6])
    for (const sessionMinutes of SESSION_MINUTES)
      for (const gear of [undefined, ["dumbbell"], []]) {
        const changes = {
          daysPerWeek,
          sessionMinutes,
          gear,
          focusAreas: ["chest", "glutes"],
          cardioType: "row",
        };
        for (const plan of forecast(planFor(changes), 3, on(MONDAY, changes))) {
          const content = ({ cycle }) =>
            cycle.sessions.map(({ blocks }) =>
              blocks.map(({ items }) => items.map(({ exerciseId, sets }) => `${exerciseId} ${sets}`).join()),
            );
          expect(content(rebuild(plan, plan.memory, contextOf(plan))), JSON.stringify(changes)).toEqual(
            content(plan),
          );
        }
      }
});
