import { statSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import * as v from "valibot";
import { table } from "../cli/table";
import { UNITS } from "../src/profile";
import { fitRatios, usualWeightsOf } from "./fit";
import { readLogs } from "./logs";
import { backtest } from "./report";

const USAGE = `Usage: npm run backtest -- FOLDER [--unit kg|lb] [--fit]

Replays each Strong, Hevy or FitNotes export in FOLDER through the advice, and prints pooled figures.
--unit  for files that do not say, and that FOLDER/units.json ({"file.csv": "lb"}) does not name
--fit   also rewrites the ratios behind first weights, from all the files`;

const RATIOS_FILE = new URL("../src/progression/fittedRatios.json", import.meta.url);

function run() {
  const { values, positionals } = parseArgs({
    options: { unit: { type: "string" }, fit: { type: "boolean" } },
    allowPositionals: true,
  });
  const unit = v.parse(
    v.optional(v.picklist(UNITS, "--unit must be kg or lb.")),
    values.unit?.trim().toLowerCase(),
  );
  if (positionals.length !== 1) throw new Error("Name one folder.");
  const folder = resolve(process.env.INIT_CWD ?? "", ...positionals);
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${folder} is not a folder.`);

  const { logs, skipped } = readLogs(folder, unit);
  for (const reason of skipped) console.error(`Skipped ${reason}`);
  if (logs.length === 0) throw new Error(`${folder} holds no export that can be read.`);

  const rows = backtest(logs).map(({ measure, share, cases }) => [
    measure,
    cases > 0 ? `${(share * 100).toFixed(1)}%` : "none",
    cases,
  ]);
  console.log(`Lifters: ${logs.length}. Workouts: ${logs.flat().length}.\n`);
  console.log(table([["Measure", "Share", "Cases"], ...rows]));
  if (values.fit)
    writeFileSync(RATIOS_FILE, `${JSON.stringify(fitRatios(logs.map(usualWeightsOf)), null, 2)}\n`);
}

try {
  run();
} catch (error) {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exitCode = 2;
}
