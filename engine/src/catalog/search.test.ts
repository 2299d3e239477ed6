import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { catalog } from "./exercises";
import { searchExercises } from "./search";

const ids = (query: string) => searchExercises(query).map(({ id }) => id);

describe("searchExercises", () => {
  it("puts every exercise first for its own name", () => {
    const outranked = catalog.filter(({ id, name }) => ids(name)[0] !== id);
    expect(outranked.map(({ name }) => name)).toEqual([]);
  });

  it("finds every exercise at each key of its name and aliases", () => {
    const lost = catalog.flatMap(({ id, name, aliases }) =>
      [name, ...aliases]
        .flatMap((phrase) => [...phrase].map((_, end) => phrase.slice(0, end + 1)))
        .filter((typed) => !ids(typed).includes(id)),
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

  it("matches the start of words only", () => {
    expect(ids("chin")).toContain("chin-up");
    expect(ids("chin").filter((id) => id.startsWith("machine"))).toEqual([]);
  });

  it("finds moves by muscle and equipment", () =>
    expect(ids("barbell chest")).toContain("barbell-bench-press"));

  it("gives everything for a blank query and nothing for an unknown one", () => {
    expect(ids(" - ")).toHaveLength(catalog.length);
    for (const query of ["zzz", "жим", "[a-z]*", "constructor"]) expect(ids(query)).toEqual([]);
  });

  it("never lists an exercise twice, whatever is typed", () =>
    fc.assert(
      fc.property(fc.string(), (query) => new Set(ids(query)).size === ids(query).length),
      { seed: 1 },
    ));
});
