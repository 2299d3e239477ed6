import { expect, test } from "vitest";
import { relativeDay } from "./dateLabels";

test.each([
  ["2027-03-25", "3 days ago"],
  ["2027-03-27", "yesterday"],
  ["2027-03-28", "today"],
  ["2027-03-29", "tomorrow"],
  ["2027-04-01", "in 4 days"],
])("on 28 March, %s is %s", (date, words) => {
  expect(relativeDay(date, "2027-03-28")).toBe(words);
});
