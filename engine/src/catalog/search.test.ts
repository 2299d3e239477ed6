import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { catalog, exerciseById } from "./exercises";
import { searchExercises } from "./search";

const ids = (query: string) => searchExercises(query).map(({ id }) => id);

describe("searchExercises", () => {
  it("puts every exercise first for its own name", () => {
    const outranked = catalog.filter(({ id, name }) => ids(name)[0] !== id);
    expect(outranked.map(({ name }) => name)).toEqual([]);
  });

  it("finds every exercise at each key of its name and aliases", () => {
    const found = new Map();
    const idsOnce = (typed) => found.get(typed) ?? found.set(typed, ids(typed)).get(typed);
    const lost = catalog.flatMap(({ id, name, aliases }) =>
      [name, ...aliases]
        .flatMap((phrase) => [...phrase].map((_, end) => phrase.slice(0, end + 1)))
        .filter((typed) => !idsOnce(typed).includes(id)),
    );
    expect(lost).toEqual([]);
  });

  it.each(["pullup", "PULL-UP", "  pull   up ", "pullups", "Pull–ups"])("reads %j as the pull-up", (query) =>
    expect(ids(query)[0]).toBe("pull-up"),
  );

  it.each([
    ["rdl", /romanian-deadlift/],
    ["press bench barbell", /^barbell-bench-press$/],
    ["bb bench presses", /^barbell-bench-press$/],
    ["lat pull down", /^lat-pulldown$/],
    ["dead lifts", /deadlift$/],
    ["db flies", /^dumbbell.*fly$/],
    ["dumbbell flyes", /^dumbbell.*fly$/],
    ["calves raises", /calf-raise$/],
    ["farmer’s", /^(dumbbell-)?farmers/],
  ])("finds the move meant by %j first", (query, meant) => expect(ids(query)[0]).toMatch(meant));

  it.each([
    ["dumbell curl", "dumbbell-curl"],
    ["romainian deadlift", "barbell-romanian-deadlift"],
    ["Bent Over One Arm Row (Dumbbell)", "one-arm-dumbbell-row"],
    ["Bent Over One Arm Ro", "one-arm-dumbbell-row"],
    ["Triceps Pushdown (Cable - Straight Bar)", "cable-pushdown"],
    ["bnech press", "barbell-bench-press"],
    ["sqaut", "barbell-back-squat"],
    ["bulgarain", "bulgarian-split-squat"],
    ["Kreuzheben", "barbell-deadlift"],
  ])("reads %j as %s", (query, id) => expect(ids(query)[0]).toBe(id));

  const DELTS = ["front_delts", "side_delts", "rear_delts"];
  it.each([
    ["abdominals", ["abs"]],
    ["quadriceps", ["quads"]],
    ["quadricpes", ["quads"]],
    ["core", ["abs", "obliques"]],
    ["shoulders", DELTS],
    ["exercises for shoulders", DELTS],
    ["arms", ["biceps", "triceps", "forearms"]],
    ["legs", ["quads", "hamstrings", "glutes", "calves", "adductors", "tibialis"]],
    ["shins", ["tibialis"]],
    ["latissimus dorsi", ["lats"]],
  ])("gives the exercises for %j, those that they lead first", (query, muscles) => {
    const led = catalog.filter((exercise) => muscles.includes(exercise.muscles[0]));
    const found = searchExercises(query);
    expect(new Set(found.slice(0, led.length))).toEqual(new Set(led));
    expect(found.filter((exercise) => !exercise.muscles.some((each) => muscles.includes(each)))).toEqual([]);
  });

  it("finds the trainee's own exercises too, in any script and with a typo", () => {
    const own = ["Jefferson Curl", "Жим Свенда"].map((name, at) => ({
      ...exerciseById("crunch"),
      id: `own-${at}`,
      name,
      aliases: [],
    }));
    const first = (query) => searchExercises(query, own)[0].id;
    expect(["jeff", "jeferson curl", "жим", "abs", ""].map(first)).toEqual([
      "own-0",
      "own-0",
      "own-1",
      "own-0",
      "own-0",
    ]);
    expect(first("dumbbell curl")).toBe("dumbbell-curl");
  });

  it("matches the start of words only", () => {
    expect(ids("chin")).toContain("chin-up");
    expect(ids("chin").filter((id) => id.startsWith("machine"))).toEqual([]);
  });

  it("finds moves by muscle and equipment", () => {
    expect(ids("barbell chest")).toContain("barbell-bench-press");
    expect(ids("dumbbell pecs")).toContain("dumbbell-fly");
  });

  it("gives everything for a blank query and nothing for an unknown one", () => {
    expect(ids(" - ")).toHaveLength(catalog.length);
    for (const query of ["zzz", "жим", "(qq[*", "constructor"]) expect(ids(query)).toEqual([]);
  });

  it("never lists an exercise twice, whatever is typed", () =>
    fc.assert(
      fc.property(fc.string(), (query) => new Set(ids(query)).size === ids(query).length),
      { seed: 1 },
    ));
});
