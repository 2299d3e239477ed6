import { afterAll, afterEach, describe, expect, it, vi } from "vitest";
import { abandonSession, nextSession, PlanError, regenerate, startSession } from ".";
import { draftCycle } from "./draft";
import { contextOf, finish, idsIn, on, planFor, plannedIds, train, trainSessions } from "./testing/plans";

// The engine's test files share their modules, so this one takes its own.
vi.hoisted(() => vi.resetModules());
vi.mock("./draft", { spy: true });
afterAll(() => {
  vi.doUnmock("./draft");
  vi.resetModules();
});

const refuse = () =>
  vi.mocked(draftCycle).mockImplementation(() => {
    throw new PlanError("No leg exercise is left.");
  });

afterEach(() => vi.mocked(draftCycle).mockReset());

describe("when the generator refuses", () => {
  it("the last workout still finishes, and the cycle repeats without what is excluded", () => {
    const plan = trainSessions(planFor(), 11);
    const [excluded] = idsIn(nextSession(plan));
    refuse();
    const { programme, finishedCycle } = train({ ...plan, memory: { ...plan.memory, excluded: [excluded] } });
    expect(finishedCycle.sessions.map(({ status }) => status)).toEqual(Array(12).fill("done"));
    expect(programme.cycle).toMatchObject({ index: 2, phase: "hypertrophy", startDate: "2027-02-01" });
    expect(programme.memory.repeatReason).toBe("No leg exercise is left.");
    expect(plannedIds(programme)).toEqual(plan.cycle.sessions.flatMap(idsIn).filter((id) => id !== excluded));

    vi.mocked(draftCycle).mockReset();
    expect(regenerate(programme, contextOf(programme)).memory.repeatReason).toBeNull();
  });

  it("a workout can still be finished or discarded after an edit", () => {
    const plan = planFor();
    const started = startSession(plan, contextOf(plan));
    const edited = on("2027-01-04", { goal: "strength" });
    refuse();
    expect(finish(started, edited).programme.cycle.sessions[0].status).toBe("done");
    expect(abandonSession(started, edited)).toEqual(plan);
  });
});
