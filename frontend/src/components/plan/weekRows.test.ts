import { expect, test } from "vitest";
import { sessionOn, weekRows } from "./weekRows";

const ends = (rows) => rows.map((days) => [days[0], days.at(-1), days.length]);

test("a week starts on the weekday that opens it, across a new year", () => {
  expect(ends(weekRows(["2027-01-01", "2027-01-05"], 3))).toEqual([["2026-12-30", "2027-01-05", 7]]);
});

test("a week that a holiday splits shows only the rows with a session, in order", () => {
  expect(ends(weekRows(["2027-01-27", "2027-01-04", "2027-01-29"], 1))).toEqual([
    ["2027-01-04", "2027-01-10", 7],
    ["2027-01-25", "2027-01-31", 7],
  ]);
});

test("a day shows the session that was trained on it before one that was skipped", () => {
  const skipped = { date: "2027-01-04", status: "skipped" };
  const done = { date: "2027-01-04", status: "done" };
  expect(sessionOn([skipped, done], "2027-01-04")).toBe(done);
  expect(sessionOn([skipped], "2027-01-04")).toBe(skipped);
});
