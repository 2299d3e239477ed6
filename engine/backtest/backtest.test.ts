import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { exerciseById } from "../src/catalog";
import { typicalShareOf } from "../src/progression/typicalWeights";
import { fitRatios } from "./fit";
import { readLogs } from "./logs";
import { backtest } from "./report";

const HEADER =
  "Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE";

it("replays a folder's exports, and names the files that it cannot use", () => {
  const folder = mkdtempSync(join(tmpdir(), "backtest-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const rows = [20, 22, 24, 28, 30].map(
    (weight, day) => `2026-03-1${day} 09:00:00,Push,1h,Bench Press (Dumbbell),1,${weight},12,0,0,,,`,
  );
  for (const name of ["known.csv", "unitless.csv"])
    writeFileSync(join(folder, name), [HEADER, ...rows].join("\n"));
  writeFileSync(join(folder, "units.json"), '{"known.csv": "kg"}');

  const { logs, skipped } = readLogs(folder);
  expect(skipped).toEqual([expect.stringContaining("unitless.csv: no unit")]);
  // Of the two steps that count, 20 → 22.5 is a miss and 22 → 24 a hit.
  expect(backtest(logs)[0]).toMatchObject({ share: 0.5, cases: 2 });
});

it("fits a ratio only where it pools three lifters, and towards what they lift", () => {
  const lifts = ["barbell-bench-press", "barbell-back-squat", "barbell-row", "lat-pulldown"].map(
    exerciseById,
  );
  const lifter = lifts.map((exercise, index) => ({
    exercise,
    kg: 70 * typicalShareOf(exercise, {}) * (index === 3 ? 1.4 : 1),
  }));
  expect(fitRatios([lifter, lifter])).toEqual({});
  const gain = typicalShareOf(lifts[3], fitRatios([lifter, lifter, lifter])) / typicalShareOf(lifts[3], {});
  expect([gain > 1.15, gain < 1.4]).toEqual([true, true]);
});
