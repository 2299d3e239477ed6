import { describe, expect, it } from "vitest";
import { exerciseById } from "../catalog";
import { suits } from "../profile";
import {
  abandonSession,
  choosePhase,
  effortCue,
  estimatedMinutes,
  explainPlan,
  focusOverrunMinutes,
  isFocusItem,
  itemsOf,
  nextSession,
  regenerate,
  replan,
  skipSession,
  startProgramme,
  startSession,
} from ".";
import {
  contextOf,
  datesOf,
  finish,
  idsIn,
  MONDAY,
  nextCycle,
  on,
  planFor,
  plannedIds,
  PROFILE,
  train,
  trainSessions,
} from "./testing/plans";

const atHome = (id) => suits(exerciseById(id), { equipment: "free_weights" });
const weekOne = ({ cycle }) => cycle.sessions.filter(({ weekNo }) => weekNo === 1).flatMap(itemsOf);
const setsOf = (programme, wanted) =>
  weekOne(programme).reduce(
    (sum, { exerciseId, sets }) => sum + (wanted(exerciseById(exerciseId)) ? sets : 0),
    0,
  );

describe("a new plan", () => {
  it("opens today with a squat and the bench press", () => {
    const session = nextSession(planFor());
    expect(session).toMatchObject({ date: MONDAY, kind: "full_body", weekNo: 1 });
    expect(idsIn(session)).toEqual(expect.arrayContaining(["barbell-back-squat", "barbell-bench-press"]));
  });

  it("names the field of a bad profile or date", () => {
    expect(() => planFor({ daysPerWeek: 7 })).toThrow(/^daysPerWeek/);
    expect(() => startProgramme(on("2027-02-30"))).toThrow(/^today/);
  });

  it("is the same for every gender", () => {
    const doses = (gender) => weekOne(planFor({ gender })).map(({ exerciseId, sets }) => [exerciseId, sets]);
    expect(doses("male")).toEqual(doses("female"));
  });

  it("gives each goal what it promises", () => {
    const [muscle, strength, fitness, fatLoss] = [
      "build_muscle",
      "strength",
      "general_fitness",
      "fat_loss",
    ].map((goal) => planFor({ goal }));
    const more = (first, second, wanted) =>
      expect(setsOf(first, wanted)).toBeGreaterThan(setsOf(second, wanted));
    more(strength, muscle, ({ equipment }) => equipment[0] === "barbell");
    more(muscle, strength, ({ pattern }) => pattern === "isolation");
    more(fitness, muscle, ({ pattern }) => pattern === "carry");
    more(fatLoss, muscle, ({ pattern }) => pattern !== "isolation");
    expect(weekOne(fatLoss)[1].restSec).toBeLessThan(weekOne(muscle)[1].restSec);
  });

  it("gives more sets with more experience", () => {
    const [beginner, intermediate, advanced] = ["beginner", "intermediate", "advanced"].map((experience) =>
      setsOf(planFor({ experience, sessionMinutes: 75 }), () => true),
    );
    expect(beginner).toBeLessThan(intermediate);
    expect(intermediate).toBeLessThan(advanced);
  });
});

describe("cycles", () => {
  it("rolls over once, into the next phase and its rep range", () => {
    const lastDay = trainSessions(planFor(), 11);
    const { id } = nextSession(lastDay);
    const { programme, finishedCycle } = train(lastDay);
    expect(finishedCycle).toMatchObject({ index: 1, status: "done" });
    expect(programme.cycle).toMatchObject({ index: 2, phase: "strength", startDate: "2027-02-01" });
    expect(itemsOf(nextSession(programme))[0]).toMatchObject({ repLow: 4, repHigh: 6 });
    expect(finish(programme, contextOf(programme), { sessionId: id })).toEqual({
      programme,
      finishedCycle: null,
    });
  });

  it("takes the phase that the trainee picks, once, and rotates on from it", () => {
    const plan = planFor();
    const picked = nextCycle(choosePhase(plan, "endurance"));
    expect(picked.cycle.phase).toBe("endurance");
    expect(itemsOf(nextSession(regenerate(picked, contextOf(picked))))[0]).toMatchObject({
      repLow: 12,
      repHigh: 20,
    });
    expect(nextCycle(picked).cycle.phase).toBe("hypertrophy");
    expect(choosePhase(choosePhase(plan, "hypertrophy"), "strength")).toEqual(plan);
  });

  it("rolls over when the last session is skipped, and can then start that same day", () => {
    const lastDay = trainSessions(planFor(), 11);
    const { programme } = skipSession(lastDay, nextSession(lastDay).id, on("2027-02-01"));
    expect(programme.cycle).toMatchObject({ index: 2, startDate: "2027-02-01" });
  });

  it("keeps its weekdays when the last session is trained early", () => {
    expect(train(trainSessions(planFor(), 11), "2027-01-28").programme.cycle.startDate).toBe("2027-02-01");
  });

  it("rests the deadlift for the endurance phase and then brings it back", () => {
    const endurance = nextCycle(nextCycle(planFor({ goal: "strength" })));
    expect(plannedIds(endurance)).not.toContain("barbell-deadlift");
    expect(plannedIds(nextCycle(endurance))).toContain("barbell-deadlift");
  });
});

describe("a session", () => {
  it("fixes its suggestions at the start, and loses them when abandoned", () => {
    const plan = planFor();
    const started = startSession(plan, on(MONDAY), () => 40);
    expect(itemsOf(nextSession(started))[0].suggestedWeight).toBe(40);
    expect(started.cycle.sessions[1]).toBe(plan.cycle.sessions[1]);
    expect(abandonSession(started, on(MONDAY))).toEqual(plan);
  });

  it("cannot be finished before it is started", () => {
    const plan = planFor();
    expect(() => finish(plan, on(MONDAY))).toThrow("not been started");
  });

  it("records its cardio", () => {
    const started = startSession(planFor({ cardioType: "row" }), on(MONDAY));
    const { programme } = finish(started, contextOf(started), { cardioCompleted: true });
    expect(programme.cycle.sessions[0].cardio.completed).toBe(true);
  });
});

describe("edits", () => {
  it("change nothing when they do not bear on the plan", () => {
    const plan = planFor();
    expect(replan(plan, on(MONDAY, { unit: "lb", gender: "male" }))).toBe(plan);
  });

  it("spare finished sessions and the one in progress, until that is abandoned", () => {
    const started = startSession(trainSessions(planFor(), 3), on("2027-01-11"));
    const context = on("2027-01-11", { equipment: "free_weights" });
    const edited = replan(started, context);
    started.cycle.sessions
      .slice(0, 4)
      .forEach((session, at) => expect(edited.cycle.sessions[at]).toBe(session));
    expect(plannedIds(edited).every(atHome)).toBe(true);
    expect(datesOf(edited)).toEqual(datesOf(started));
    expect(idsIn(nextSession(edited)).every(atHome)).toBe(false);
    expect(idsIn(nextSession(abandonSession(edited, context))).every(atHome)).toBe(true);
  });

  it("change the days per week in the middle of a week", () => {
    const edited = replan(trainSessions(planFor(), 4), on("2027-01-11", { daysPerWeek: 4 }));
    expect(edited.cycle.sessions.slice(3, 8).map(({ weekNo, kind, date }) => [weekNo, kind, date])).toEqual([
      [2, "full_body", "2027-01-11"],
      [2, "lower", "2027-01-13"],
      [2, "upper", "2027-01-15"],
      [2, "lower", "2027-01-16"],
      [3, "upper", "2027-01-18"],
    ]);
  });

  it("leave the last week its sessions when fewer days would end the cycle", () => {
    const edited = replan(
      trainSessions(planFor({ daysPerWeek: 6 }), 22),
      on("2027-01-29", { daysPerWeek: 2 }),
    );
    expect(nextSession(edited)).toMatchObject({ weekNo: 4, kind: "full_body" });
    expect(trainSessions(edited, 2).cycle.sessions).toHaveLength(8);
  });

  it("give the old exercises back when focus and cardio lapse", () => {
    const plan = planFor();
    const premium = replan(plan, on(MONDAY, { focusAreas: ["glutes"], cardioType: "bike" }));
    expect(nextSession(premium).cardio.type).toBe("bike");
    expect(plannedIds(replan(premium, on(MONDAY)))).toEqual(plannedIds(plan));
  });

  it("regenerate only what is still to be trained", () => {
    const plan = trainSessions(planFor(), 4);
    const other = regenerate(plan, contextOf(plan));
    expect(other.cycle.sessions.slice(0, 4)).toEqual(plan.cycle.sessions.slice(0, 4));
    expect(nextSession(other)).toMatchObject({ weekNo: 2, dayNo: 2 });
    expect(plannedIds(other)).not.toEqual(plannedIds(plan));
  });
});

describe("focus", () => {
  const focusMoves = (programme) =>
    programme.cycle.sessions.flatMap((session) =>
      itemsOf(session)
        .filter((item) => isFocusItem(item, session, programme))
        .map(({ exerciseId }) => exerciseId),
    );

  it("brings another glute move each week, across cycles too", () => {
    const first = planFor({ focusAreas: ["glutes"] });
    const moves = [...focusMoves(first), ...focusMoves(nextCycle(first))];
    expect(moves).toHaveLength(8);
    expect(moves.every((id) => exerciseById(id).muscles[0] === "glutes")).toBe(true);
    expect(moves.filter((id, week) => id === moves[week - 1])).toEqual([]);
  });

  it("says by how much it overruns the chosen length", () => {
    const profile = { ...PROFILE, sessionMinutes: 30, focusAreas: ["glutes", "arms"] };
    const first = planFor(profile);
    const minutes = [first, nextCycle(first), nextCycle(nextCycle(first))].flatMap(({ cycle }) =>
      cycle.sessions.map((session) => estimatedMinutes(session, cycle.phase, profile)),
    );
    const longest = Math.max(...minutes);
    expect(longest).toBeGreaterThan(30);
    expect(focusOverrunMinutes(profile)).toBe(longest - 30);
    expect(focusOverrunMinutes(PROFILE)).toBe(0);
  });
});

describe("explanations", () => {
  it("count weekly sets against their target", () => {
    const plan = planFor({ daysPerWeek: 4 });
    const { split, volume } = explainPlan(plan);
    const chestSets =
      setsOf(plan, ({ muscles }) => muscles.includes("chest")) +
      setsOf(plan, ({ secondaryMuscles }) => secondaryMuscles.includes("chest")) / 2;
    expect(split).toContain("upper and lower");
    expect(volume.find(({ group }) => group === "chest")).toMatchObject({ sets: chestSets, target: 10 });
  });

  it.each([
    ["barbell-bench-press", "hypertrophy", "beginner", "Stop 4 reps short"],
    ["barbell-bench-press", "strength", "advanced", "Stop 3 reps short"],
    ["dumbbell-lateral-raise", "strength", "advanced", "3 s down, 1 s hold"],
    ["plank", "strength", "advanced", "hold good form"],
  ])("cue the effort of %s in %s when %s", (exerciseId, phase, experience, cue) => {
    expect(effortCue({ exerciseId }, { phase, weekNo: 1 }, { experience })).toContain(cue);
  });
});
