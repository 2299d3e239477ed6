import { expect, test } from "vitest";
import { parseBodyMass, shownBodyMass } from "./bodyMass";

test.each([
  ["72,4", "kg", "72.4"],
  [" 72.4 KG ", "kg", "72.4"],
  ["165", "lb", "165"],
])("%j in %s comes back as %s", (text, unit, shown) => {
  expect(shownBodyMass(parseBodyMass(text, unit).value, unit)).toBe(shown);
});

test("an empty field clears it", () => {
  expect(parseBodyMass(" ", "kg")).toEqual({ ok: true, value: null });
});

test.each([
  ["7", "kg", "between 25 and 350 kg"],
  ["2000", "kg", "between 25 and 350 kg"],
  ["kg", "kg", "Enter a number"],
  ["900", "lb", "between 56 and 771 lb"],
  ["heavy", "kg", "digits only"],
])("%j in %s is refused", (text, unit, cause) => {
  expect(parseBodyMass(text, unit).error).toContain(cause);
});
