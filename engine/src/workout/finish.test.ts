import { describe, expect, it } from "vitest";
import { exerciseById } from "../catalog";
import { replay } from "../log";
import { sittingStart } from ".";
import { after, at, BENCH, BIKE, finished, logged, opened } from "./testing/workouts";

const FOUR_SETS = [{ "1A": 4 }];
const intervals = (command) => ({ type: "intervalsControlled", command });
const timesOf = (workouts) =>
  workouts.map(({ date, start, end, activeSec }) => [date, start, end, activeSec / 60]);
const evening = after(
  opened(FOUR_SETS, BIKE),
  [at("18:05"), logged("1A", 1)],
  [at("18:20"), logged("1A", 2)],
);
const EVENING = ["2027-01-08", at("18:00"), at("18:20"), 20];

describe("when a workout ends", () => {
  it("ends at Finish", () => {
    expect(timesOf(finished(evening, at("18:31")))).toEqual([["2027-01-08", at("18:00"), at("18:31"), 31]]);
  });

  it.each([
    ["nothing", { type: "clockChecked" }],
    ["Skip set", logged("1A", 3, { status: "skipped" })],
    ["I timed them myself", intervals("complete")],
    ["Start intervals", intervals("run")],
  ])("ends at its last lifted set when next morning's tap is %s", (_, event) => {
    const open = after(evening, [at("07:30", 9), event]);
    expect(timesOf(finished(open, at("07:30:10", 9)))).toEqual([EVENING]);
  });

  it("makes another workout, on its own day, of what is lifted after a gap of over four hours", () => {
    const open = after(
      evening,
      [at("07:29", 9), logged("1A", 3, { status: "skipped" })],
      [at("07:30", 9), logged("1A", 4)],
    );
    const workouts = finished(open, at("07:35", 9));
    expect(timesOf(workouts)).toEqual([EVENING, ["2027-01-09", at("07:29", 9), at("07:35", 9), 6]]);
    expect(workouts.map(({ exercises }) => exercises[0].sets.map(({ status }) => status))).toEqual([
      ["done", "done"],
      ["skipped", "done"],
    ]);
    expect([sittingStart(evening, at("07:00", 9)), sittingStart(open, at("07:35", 9))]).toEqual([
      null,
      at("07:29", 9),
    ]);
  });

  it("stays one workout through a shorter break, which is no training time", () => {
    const open = after(evening, [at("20:21"), logged("1A", 3)]);
    expect(timesOf(finished(open, at("20:25")))).toEqual([["2027-01-08", at("18:00"), at("20:25"), 25]]);
  });

  it("starts with its first set when it was opened long before", () => {
    const open = after(opened(FOUR_SETS), [at("09:01", 17), logged("1A", 1)]);
    expect(timesOf(finished(open, at("09:10", 17)))).toEqual([
      ["2027-01-17", at("09:00", 17), at("09:10", 17), 10],
    ]);
  });
});

describe("intervals", () => {
  const pausedAt = (time) =>
    after(opened(FOUR_SETS, BIKE), [at("18:01"), intervals("run")], [at(time), intervals("pause")]);

  it("that were only started and paused are no workout", () => {
    expect(finished(pausedAt("18:01:05"), at("18:02"))).toEqual([]);
  });

  it("are recorded by the rounds done", () => {
    expect(finished(pausedAt("18:01:40"), at("18:02"))).toMatchObject([
      { cardio: { rounds: 1, seconds: 40 } },
    ]);
  });

  it("that are reported next morning belong to the evening's workout", () => {
    const open = after(evening, [at("07:30", 9), intervals("complete")]);
    expect(finished(open, at("07:31", 9))).toMatchObject([{ cardio: { type: "bike", rounds: 2 } }]);
  });
});

describe("a swap part-way", () => {
  const swap = { type: "swapped", itemId: "1A", exerciseId: "dumbbell-bench-press" };
  const sharesOf = (open) =>
    finished(open, at("18:30"))[0].exercises.map(({ exerciseId, sets, prescription }) => [
      exerciseId,
      sets.length,
      prescription.sets,
    ]);
  const third = after(evening, [at("18:21"), swap], [at("18:22"), logged("1A", 3)]);
  const all = after(third, [at("18:25"), logged("1A", 4)]);

  it("shares the planned sets, so that neither exercise looks unfinished", () => {
    expect(sharesOf(all)).toEqual([
      [BENCH, 2, 2],
      ["dumbbell-bench-press", 2, 2],
    ]);
    const { states } = replay(finished(all, at("18:30")), exerciseById);
    expect([...states.values()].map(({ adviceState }) => adviceState.increases)).toEqual([1, 1]);
  });

  it("leaves the sets that were not done to the new exercise", () => {
    expect(sharesOf(third)).toEqual([
      [BENCH, 2, 2],
      ["dumbbell-bench-press", 1, 2],
    ]);
  });
});
