import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { openExport, readHistory } from "..";
import { bytesOf, HEVY_HEADER, longHevyFile, strongFile } from "../testing/files";
import { historyOf, linesOf } from "../testing/reading";

const AT = "2027-01-04 18:00:00";
const workout = (...rows) => strongFile({ [AT]: rows });
const setsOf = (file, answers?) => linesOf(file, answers).map((line) => line.slice(11));

describe("rows", () => {
  it("keeps warm-ups and drop sets apart from working sets, in any language", () =>
    expect(
      setsOf(
        workout(
          "Squat,W,40,8",
          "Squat,WARM_UP,60,5",
          "Squat,A,80,2",
          "Squat,1,100,5",
          "Squat,F,100,4",
          "Squat,D,70,9",
          "Squat,V,100,3",
        ),
      ),
    ).toEqual(["barbell-back-squat W40kg×8 W60kg×5 W80kg×2 100kg×5 100kg×4 D70kg×9 100kg×3"]));

  it("gathers a superset, and keeps an exercise that was done twice apart", () =>
    expect(
      setsOf(
        workout("Pull Up,1,0,8", "Chest Dip,1,0,9", "Pull Up,2,0,7", "Chest Dip,2,0,8", "Pull Up,1,0,5"),
      ),
    ).toEqual(["pull-up 0kg×8 0kg×7", "dip 0kg×9 0kg×8", "pull-up 0kg×5"]));

  it.each([
    ["Squat,Rest Timer,0,0,0,120", /rest timer/],
    ["Squat,Ruhezeit,0,0,0,120", /rest timer/],
    ["Running (Treadmill),1,0,0,0,400", /Cardio/],
    ["Morning loop,1,0,0,5.2,1800", /Cardio/],
    ["Sled Push,1,80,0,20,0", /distance/],
    ["Squat,1,100,0", /No reps/],
    ["Squat,1,100,800000", /100 reps/],
    ["Squat,1,2956,5", /1000 kg/],
    ["Squat,1,-60,5", /negative/],
    ["Squat,1,12. Mai,5", /“12. Mai” is not a number/],
    ["Squat,1,1.050,5", /thousands or decimals/],
    ["Stretching,1,0,0,0,900", /500 seconds/],
    [",1,100,5", /No exercise name/],
    ["Squat,1,82,5,5,0,0,,,,9", /line up/],
  ])("leaves out %j with its reason", (row, reason) => {
    const file = workout("Deadlift,1,140,5", row);
    expect(setsOf(file)).toEqual(["barbell-deadlift 140kg×5"]);
    expect(historyOf(file).leftOut).toEqual([{ line: 3, reason: expect.stringMatching(reason) }]);
  });

  it("leaves out a lone 550 among 50s, but not a heavy single", () => {
    const fifties = Array.from({ length: 12 }, (_, at) => `Squat,${at + 1},50,5`);
    expect(historyOf(workout(...fifties, "Squat,13,550,5", "Squat,14,210,1")).leftOut).toEqual([
      { line: 14, reason: expect.stringContaining("typo") },
    ]);
  });

  it("leaves out workouts dated after the given day", () => {
    const file = strongFile({ [AT]: ["Squat,1,100,5"], "2072-01-04 18:00:00": ["Squat,1,100,5"] });
    expect(historyOf(file, { latest: "2027-01-06" }).leftOut).toEqual([
      { line: 3, reason: "Dated in the future" },
    ]);
  });

  it("reads help, added weight and holds", () =>
    expect(
      setsOf(
        workout(
          "Pull Up (Assisted),1,30,8",
          "Chin Up,1,-25,6",
          "Triceps Dip (Weighted),1,20,5",
          "Plank,1,0,0,0,60",
          "Plank,1,0,20",
        ),
      ),
    ).toEqual([
      "assisted-pull-up 30kg×8",
      "assisted-chin-up 25kg×6",
      "dip 20kg×5",
      "plank 0kg×60s",
      "“Plank” 0kg×20",
    ]));

  it("keeps notes, titles and effort", () => {
    const { workouts } = historyOf(
      workout(
        "Squat,Note,,,,,Belt on",
        "Squat,1,100,5,0,0,Deep\\nand slow,Slept badly,09.5",
        "Squat,2,100,5,0,0,,,6",
      ),
    );
    expect(workouts).toMatchObject([
      {
        name: "Evening",
        note: "Slept badly",
        entries: [{ note: "Belt on\nDeep\nand slow", sets: [{ effort: "hard" }, { effort: "easy" }] }],
      },
    ]);
  });

  it.each([
    ["1h 5m", 3900],
    ["1h 14min", 4440],
    ["1 Std. 5 Min.", 3900],
    ["1ч 5мин", 3900],
    ["55s", 55],
    ["1:05:00", 3900],
    ["3900", 3900],
    ["264h 1m", null],
    ["", null],
  ])("reads a length of %j as %j", (duration, lengthSec) =>
    expect(historyOf(strongFile({ [AT]: ["Squat,1,100,5"] }, duration)).workouts[0].lengthSec).toBe(
      lengthSec,
    ),
  );

  it("dates a workout over midnight by its start", () =>
    expect(
      historyOf(`${HEVY_HEADER}\nLate,"31 Dec 2026, 23:53","1 Jan 2027, 00:04",,Push Up,,,0,normal,,20,,,`)
        .workouts,
    ).toMatchObject([{ date: "2026-12-31", lengthSec: 660 }]));
});

describe("weights that an app converted", () => {
  const squats = (...weights) => workout(...weights.map((weight, at) => `Squat,${at + 1},${weight},5`));
  it.each([
    [["61.23492", "70.30681735", "100"], "kg", "135lb×5 155lb×5 100kg×5"],
    [["61.24", "63.5", "102.06"], "kg", "135lb×5 140lb×5 225lb×5"],
    [["220.46", "225"], "lb", "100kg×5 225lb×5"],
    [["63.5", "61.25", "12.8", "6.8", "21.3"], "kg", "63.5kg×5 61.25kg×5 12.8kg×5 6.8kg×5 21.3kg×5"],
    [["74.99999999999999", "185.00000000000003"], "lb", "75lb×5 185lb×5"],
  ])("gives %j in %s back as typed", (weights, unit, sets) =>
    expect(setsOf(squats(...weights), { unit })).toEqual([`barbell-back-squat ${sets}`]),
  );
});

describe("a damaged file", () => {
  const SAMPLES = [
    longHevyFile(24),
    workout("Squat,W,40,8", "Squat,1,82.5,5,0,0,Note", "Plank,1,0,0,0,60", "Squat,Rest Timer,0,0,0,90"),
  ];
  const PIECES = [
    '"',
    '""',
    ",",
    ";",
    "\n",
    "\r",
    "\0",
    "-",
    ".",
    "1e999",
    "99999",
    "__proto__",
    "constructor",
    "é",
    "😀",
    "\ufeff",
    " ",
    ":",
    "/",
  ];
  const edit = fc.record({
    at: fc.nat(),
    cut: fc.nat(12),
    piece: fc.oneof(fc.constantFrom(...PIECES), fc.string()),
  });

  it("is refused or read, with every set in range and every row accounted for", () =>
    fc.assert(
      fc.property(fc.constantFrom(...SAMPLES), fc.array(edit, { maxLength: 12 }), (sample, edits) => {
        const text = edits.reduce(
          (all, { at, cut, piece }) =>
            all.slice(0, at % all.length) + piece + all.slice((at % all.length) + cut),
          sample,
        );
        const file = openExport(bytesOf(text));
        if (!file.ok) return (expect(file.error).toMatch(/\.$/), true);
        const { workouts, leftOut } = readHistory(file.value, { unit: "lb" });
        const sets = workouts.flatMap(({ entries }) => entries.flatMap((entry) => entry.sets));
        expect(sets.length + leftOut.length).toBe(file.value.rows.length);
        expect(
          sets.filter(
            ({ reps, weightKg }) =>
              !(Number.isInteger(reps) && reps > 0 && reps <= 500 && weightKg >= 0 && weightKg <= 1000),
          ),
        ).toEqual([]);
        expect(workouts.filter(({ date, startSec }) => Number.isNaN(Date.parse(date) + startSec))).toEqual(
          [],
        );
      }),
      { seed: 1, numRuns: 1500 },
    ));

  it("names the rows that a stray quote mark swallows", () =>
    expect(historyOf(workout("Squat,1,100,5", '"Box Jump,1,0,5', "Squat,2,100,5")).leftOut).toEqual([
      { line: 3, reason: expect.stringContaining("up to line 4") },
    ]));

  it("is refused when it is any bytes at all", () =>
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 400 }), (bytes) => !openExport(bytes).ok),
      { seed: 1 },
    ));
});
