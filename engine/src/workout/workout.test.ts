import { describe, expect, it } from "vitest";
import { exerciseById } from "../catalog";
import { advise } from "../progression";
import { BENCH, HYPERTROPHY, requestAfter, session, setsOf, STRENGTH } from "../progression/testing/lifts";
import { rackFor, weightOf } from "../weights";
import {
  intervalPhases,
  intervalsProgress,
  isSuspiciousJump,
  outcomesOf,
  parseLoad,
  prefill,
  restAfter,
  stationAfter,
  stationsOf,
  warmUpSets,
  workoutSpan,
} from ".";

const kg = (value) => weightOf(value, "kg");
const item = (id, sets) => ({
  id,
  blockNo: Number(id[0]),
  slot: id[1],
  sets,
  restSec: id[1] === "A" ? 30 : 90,
  ...HYPERTROPHY,
});

describe("the order of sets", () => {
  function play(items, firstId, extraSets = {}) {
    const sets = [];
    const played = [];
    for (let turn = stationsOf(items, [], extraSets).find(({ item }) => item.id === firstId); turn;) {
      sets.push({ planItemId: turn.item.id, setNo: turn.openSetNo });
      const stations = stationsOf(items, sets, extraSets);
      played.push(`${turn.item.id} ${restAfter(stations, turn.item)}`);
      turn = stationAfter(stations, turn.item);
    }
    return played;
  }

  it("alternates A and B, with the full rest once one is left alone", () => {
    expect(play([item("1A", 3), item("1B", 1)], "1A")).toEqual(["1A 30", "1B 90", "1A 90", "1A 90"]);
    expect(play([item("1A", 1), item("1B", 1)], "1A", { "1B": 1 })).toEqual(["1A 30", "1B 90", "1B 90"]);
  });

  it("comes back to a block that was passed over", () => {
    const items = ["1A", "1B", "2A", "2B", "3A", "3B"].map((id) => item(id, 1));
    expect(play(items, "2A").map((turn) => turn.slice(0, 2))).toEqual(["2A", "2B", "3A", "3B", "1A", "1B"]);
  });

  it("reopens an undone set before the later ones", () => {
    expect(stationsOf([item("1A", 3)], [{ planItemId: "1A", setNo: 2 }], {})[0].openSetNo).toBe(1);
  });
});

describe("the entry fields", () => {
  function filled(id, history, setNo, today = []) {
    const request = requestAfter(id, history);
    const { reps, weight } = prefill(request, advise(request), setNo, today);
    return [reps, weight?.weightKg];
  }

  it("hold last time's reps for the set, and its weight unrounded", () => {
    expect(filled(BENCH, [session(61.25, [11, 9])], 2)).toEqual([9, 61.25]);
    expect(filled("dumbbell-curl", [session(7.5, [11, 9])], 1)).toEqual([11, 7.5]);
  });

  it("hold the bottom of the range after a change of weight", () => {
    expect(filled(BENCH, [session(60, [12, 12])], 1)).toEqual([8, 62.5]);
  });

  it("follow today's last set", () => {
    expect(filled(BENCH, [], 2, setsOf(50, [10]))).toEqual([10, 50]);
  });

  it("need no weight for push-ups, and count a plank in seconds", () => {
    expect(parseLoad(" ", exerciseById("push-up"), "kg").value).toEqual(kg(0));
    expect(filled("plank", [], 1)).toEqual([40, 0]);
  });

  it("ask about a jump of over 50%, unless it was suggested", () => {
    expect([90, 90.5, 600, 6].map((to) => isSuspiciousJump(kg(to), kg(60), null))).toEqual([
      false,
      true,
      true,
      true,
    ]);
    expect(isSuspiciousJump(kg(6.5), kg(4), kg(6.5))).toBe(false);
  });
});

describe("warm-ups", () => {
  function ramp(id, weight, place) {
    const exercise = exerciseById(id);
    return warmUpSets(exercise, place, kg(weight), rackFor(exercise, "kg", null)).map((set) => set.weightKg);
  }

  it("climb in real loads, further for a heavy range", () => {
    expect(ramp(BENCH, 62.5, { blockNo: 1, ...HYPERTROPHY })).toEqual([20, 30, 45]);
    expect(ramp(BENCH, 100, { blockNo: 2, ...STRENGTH })).toEqual([20, 50, 75, 90]);
    expect(ramp(BENCH, 45, { blockNo: 1, ...HYPERTROPHY })).toEqual([20, 32.5]);
  });

  it("are left out for the empty bar, a small move and a later block", () => {
    expect(ramp(BENCH, 20, { blockNo: 1, ...HYPERTROPHY })).toEqual([]);
    expect(ramp("dumbbell-curl", 20, { blockNo: 1, ...HYPERTROPHY })).toEqual([]);
    expect(ramp(BENCH, 100, { blockNo: 3, ...HYPERTROPHY })).toEqual([]);
  });
});

describe("when a workout ends", () => {
  const MINUTE = 60_000;

  it("ends at Finish", () => {
    expect(workoutSpan(0, [5 * MINUTE], 11 * MINUTE)).toEqual({ end: 11 * MINUTE, activeSec: 660 });
  });

  it("ends at its last set if it was left open overnight", () => {
    expect(workoutSpan(0, [5 * MINUTE, 20 * MINUTE], 700 * MINUTE)).toEqual({
      end: 20 * MINUTE,
      activeSec: 1200,
    });
  });

  it("does not count the night as training if it is carried on in the morning", () => {
    expect(workoutSpan(0, [20 * MINUTE, 700 * MINUTE], 705 * MINUTE).activeSec).toBe(25 * 60);
  });

  it("never ends before its last set when the clock is set back", () => {
    expect(workoutSpan(0, [5 * MINUTE], -MINUTE).end).toBe(5 * MINUTE);
  });
});

describe("intervals", () => {
  const block = { rounds: 2, workSec: 30, restSec: 60 };

  it("have no rest after the last round", () => {
    expect(intervalPhases(block).map(({ kind, endsAtSec }) => `${kind} ${endsAtSec}`)).toEqual([
      "work 30",
      "rest 90",
      "work 120",
    ]);
  });

  it("stop by themselves while the phone is locked", () => {
    const watch = { bankedMs: 20_000, runningSince: 1000, stoppedAt: null };
    expect(intervalsProgress(block, watch, 11_000)).toMatchObject({ doneMs: 30_000, completed: false });
    expect(intervalsProgress(block, watch, 9e6)).toEqual({ doneMs: 120_000, completed: true, at: 101_000 });
  });
});

it("credits each set to the exercise that it was done with, across a swap", () => {
  const sets = setsOf([60, 24, 24], [12, 12, 12]).map((set, index) => ({
    ...set,
    planItemId: "1A",
    setNo: index + 1,
    exerciseId: index === 0 ? BENCH : "dumbbell-bench-press",
  }));
  const workout = { date: "2027-01-04", deload: false, items: [item("1A", 3)], sets };
  const outcomes = outcomesOf(workout, () => ({ standing: null, bests: [] }));
  expect(
    outcomes.map(({ exerciseId, volumeKg, track }) => [exerciseId, volumeKg, track.standing.verdict]),
  ).toEqual([
    [BENCH, 720, "hold"],
    ["dumbbell-bench-press", 1152, "hold"],
  ]);
});
