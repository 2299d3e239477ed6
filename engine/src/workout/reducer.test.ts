import fc from "fast-check";
import * as v from "valibot";
import { describe, expect, it } from "vitest";
import {
  heldSeconds,
  intervalPhases,
  intervalsProgress,
  openWorkoutSchema,
  progressOf,
  workoutItems,
} from ".";
import { after, at, BIKE, finished, logged, opened } from "./testing/workouts";

const PAIR = [{ "1A": 3, "1B": 3 }];
const CURL = { id: "added", exerciseId: "dumbbell-curl", sets: 2, repLow: 8, repHigh: 12, restSec: 90 };
const draftsOf = (open, position = 0) => workoutItems(open)[position].drafts;

describe("the order of sets", () => {
  function play(start) {
    const played = [];
    for (let open = start; open.itemId;) {
      const { item, openSetNo } = progressOf(open).find(({ item }) => item.id === open.itemId);
      open = after(open, logged(item.id, openSetNo));
      played.push(`${item.id} ${open.rest?.lengthSec ?? "end"}`);
    }
    return played;
  }

  it("runs one pair as straight sets with full rests, from wherever it has got to, and can pair it again", () => {
    const split = (oneAtATime) => ({ type: "pairingChanged", blockNo: 1, oneAtATime });
    const onB = after(
      opened([
        { "1A": 2, "1B": 2 },
        { "2A": 1, "2B": 1 },
      ]),
      logged("1A", 1),
      split(true),
    );
    expect(play(onB)).toEqual(["1B 90", "1B 90", "1A 90", "2A 30", "2B end"]);
    expect(play(after(onB, split(false)))).toEqual(["1B 90", "1A 30", "1B 90", "2A 30", "2B end"]);
  });

  it("alternates A and B, with the full rest once one is left alone", () => {
    expect(play(opened([{ "1A": 3, "1B": 1 }]))).toEqual(["1A 30", "1B 90", "1A 90", "1A end"]);
    const extra = after(
      opened([{ "1A": 1, "1B": 2 }]),
      { type: "setAdded", itemId: "1B" },
      { type: "shown", itemId: "1A" },
    );
    expect(play(extra)).toEqual(["1A 30", "1B 90", "1B 90", "1B end"]);
  });

  it("comes back to a block that was passed over", () => {
    const open = opened([1, 2, 3].map((block) => ({ [`${block}A`]: 1, [`${block}B`]: 1 })));
    const turns = play(after(open, { type: "shown", itemId: "2A" })).map((turn) => turn.slice(0, 2));
    expect(turns).toEqual(["2A", "2B", "3A", "3B", "1A", "1B"]);
  });

  it("reopens an undone set before the later ones, with its numbers", () => {
    const undo = { type: "undone", itemId: "1A", setNo: 1 };
    const open = after(opened(PAIR), logged("1A", 1, { reps: 9 }), logged("1A", 2), undo);
    expect([progressOf(open)[0].openSetNo, open.itemId, open.rest]).toEqual([1, "1A", null]);
    expect(draftsOf(open)[1]).toMatchObject({ reps: 9, weight: { weightKg: 60 } });
    expect(after(open, undo)).toBe(open);
  });

  it("puts a warm-up on top of the planned sets, and stays for the lift", () => {
    const open = after(
      opened(PAIR),
      { type: "entered", itemId: "1A", setNo: 1, change: { kind: "warm_up" } },
      logged("1A", 1),
    );
    expect([open.sets[0].kind, open.itemId, progressOf(open)[0].setCount]).toEqual(["warm_up", "1A", 4]);
  });

  it("takes a set that is added for a drop set as that, and opens no other", () => {
    const open = after(
      opened([{ "1A": 1 }]),
      logged("1A", 1),
      { type: "setAdded", itemId: "1A" },
      logged("1A", 2, { kind: "drop" }),
    );
    expect(progressOf(open)).toMatchObject([{ setCount: 2, openSetNo: null }]);
    expect(progressOf(after(open, { type: "setAdded", itemId: "1A" }))[0].openSetNo).toBe(3);
  });
});

describe("what was typed", () => {
  const typed = after(
    opened(PAIR),
    { type: "entered", itemId: "1A", setNo: 1, change: { reps: "11" } },
    { type: "entered", itemId: "1A", setNo: 1, change: { weight: "57.5" } },
  );

  it("stays through the partner's set", () => {
    expect(draftsOf(after(typed, logged("1B", 1)))).toEqual({ 1: { reps: "11", weight: "57.5" } });
  });

  it("goes with its set, and is not carried to another exercise", () => {
    expect(draftsOf(after(typed, logged("1A", 1)))).toEqual({});
    expect(draftsOf(after(typed, { type: "swapped", itemId: "1A", exerciseId: "push-up" }))).toEqual({});
  });
});

describe("the stopwatch", () => {
  const timing = after(opened(PAIR), [at("18:05:00"), { type: "holdStarted", itemId: "1A" }]);

  it("gives a set that is logged while it runs its reading, after a look at the partner too", () => {
    const looks = ["1B", "1A"].map((itemId) => [at("18:05:30"), { type: "shown", itemId }]);
    const open = after(timing, ...looks, [at("18:06:04"), logged("1A", 1, { reps: 40 })]);
    expect([open.sets[0].reps, open.hold]).toEqual([64, null]);
  });

  it("fills in the seconds when it is stopped", () => {
    expect(draftsOf(after(timing, [at("18:05:45"), { type: "holdStopped" }]))).toEqual({ 1: { reps: 45 } });
  });

  it("gives way to typed seconds, and lapses when it is forgotten", () => {
    const typed = after(timing, { type: "entered", itemId: "1A", setNo: 1, change: { reps: "50" } });
    expect([typed.hold, heldSeconds(timing, "1A", at("19:00"))]).toEqual([null, null]);
  });
});

it("takes the same added exercise twice, and gives up only an added one with no sets", () => {
  const add = (id) => ({ type: "exerciseAdded", target: { ...CURL, id } });
  const open = after(opened(PAIR), add("first"), add("second"), logged("first", 1));
  const removed = ["1A", "first", "second"].map((itemId) => ({ type: "exerciseRemoved", itemId }));
  expect(workoutItems(after(open, ...removed)).map(({ id }) => id)).toEqual(["1A", "1B", "first"]);
});

describe("intervals", () => {
  it("have no rest after the last round", () => {
    const phases = intervalPhases(BIKE).map(({ kind, endsAtSec }) => `${kind} ${endsAtSec}`);
    expect(phases).toEqual(["work 30", "rest 90", "work 120"]);
  });

  it("stop by themselves while the phone is locked", () => {
    const watch = { bankedMs: 20_000, runningSince: 1000, stoppedAt: null };
    expect(intervalsProgress(BIKE, watch, 11_000)).toMatchObject({
      doneMs: 30_000,
      rounds: 1,
      completed: false,
    });
    expect(intervalsProgress(BIKE, watch, 9e6)).toEqual({
      doneMs: 120_000,
      rounds: 2,
      completed: true,
      at: 101_000,
    });
  });
});

it("any events at any times leave a workout that can be stored, and that loses no lifted set at Finish", () => {
  const itemId = fc.constantFrom("1A", "1B", "added");
  const place = { itemId, setNo: fc.integer({ min: 1, max: 4 }) };
  const type = (...types) => fc.constantFrom(...types);
  const anyEvent = fc.oneof(
    fc
      .record({ ...place, status: type("done", "done", "skipped") })
      .map(({ itemId, setNo, status }) => logged(itemId, setNo, { status })),
    fc.record({ ...place, type: type("undone", "setAdded", "setRemoved", "holdStarted", "exerciseRemoved") }),
    fc.record({
      ...place,
      type: type("entered", "corrected"),
      change: fc.record({ kind: type("warm_up", "drop") }),
    }),
    fc.record({ itemId, type: type("swapped"), exerciseId: type("push-up", "dip") }),
    fc.record({ type: type("intervalsControlled"), command: type("run", "pause", "complete") }),
    fc.constantFrom({ type: "exerciseAdded", target: CURL }, { type: "holdStopped" }),
  );
  const minutesLater = fc.constantFrom(0, 2, 2, 2, 90, 600, -300);
  fc.assert(
    fc.property(fc.array(fc.tuple(minutesLater, anyEvent), { maxLength: 30, size: "max" }), (steps) => {
      let now = at("18:00");
      const open = after(
        opened(PAIR, BIKE),
        ...steps.map(([minutes, event]) => [(now += minutes * 60_000), event]),
      );
      expect(v.parse(openWorkoutSchema, JSON.parse(JSON.stringify(open)))).toEqual(open);
      const workouts = finished(open, now);
      const lifted = (sets) =>
        sets
          .filter(({ status }) => status === "done")
          .map(({ loggedAt }) => loggedAt)
          .sort();
      const setsIn = ({ exercises }) => exercises.flatMap(({ sets }) => sets);
      expect(lifted(workouts.flatMap(setsIn))).toEqual(lifted(open.sets));
      for (const workout of workouts) {
        const { start, end, activeSec, cardio } = workout;
        expect(lifted(setsIn(workout)).every((moment) => start <= moment && moment <= end)).toBe(true);
        expect(lifted(setsIn(workout)).length > 0 || cardio !== null).toBe(true);
        expect(activeSec >= 0 && activeSec * 1000 <= end - start && end <= now).toBe(true);
      }
    }),
    { seed: 11, numRuns: 500 },
  );
});
