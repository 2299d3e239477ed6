import fc from "fast-check";
import { expect, test } from "vitest";
import { gridValues } from "./axis";

test("a grid has round values", () => {
  expect(gridValues(84, 101.5)).toEqual([80, 85, 90, 95, 100, 105]);
  expect(gridValues(0, 3)).toEqual([0, 1, 2, 3]);
  expect(gridValues(0, 0)).toEqual([0, 1]);
});

test("a grid encloses its values in a few whole steps", () => {
  const value = fc.integer({ min: 0, max: 2_000_000 }).map((halves) => halves / 2);
  fc.assert(
    fc.property(value, value, (low, more) => {
      const grid = gridValues(low, low + more);
      expect(grid[0]).toBeLessThanOrEqual(low);
      expect(grid.at(-1)).toBeGreaterThanOrEqual(low + more);
      expect(grid.length).toBeLessThanOrEqual(6);
      expect(grid.every(Number.isInteger)).toBe(true);
    }),
    { seed: 1 },
  );
});
