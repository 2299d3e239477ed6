// Audits plans, sharing the cases out among one process a core. `--wide` takes every case at full depth.
import { fork } from "node:child_process";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import {
  OTHER_CASES,
  PRESET_CASES,
  SHARES,
  sweepCase,
  type Depth,
  type Finding,
  type SweepResult,
} from "../src/audit";

const FINDINGS_SHOWN = 40;
const WIDE: Depth = { regenerations: 3, singleAreas: 9, areaPairs: 3, everyRunWithCardioToo: true };
const USUAL: Depth = { regenerations: 1, singleAreas: 2, areaPairs: 2, everyRunWithCardioToo: false };
/** Shares no factor with the counts of lengths, weeks, levels and goals, so that the sample has them all. */
const OTHER_CASE_STRIDE = 13;

const { values: flags } = parseArgs({
  options: { wide: { type: "boolean" }, share: { type: "string" }, shares: { type: "string" } },
});

function sweepShare(share: number, shares: number) {
  const others = OTHER_CASES.filter((_, at) => flags.wide || at % OTHER_CASE_STRIDE === 0);
  return [...PRESET_CASES, ...others].flatMap((some, seed) =>
    seed % shares === share
      ? [{ ...sweepCase(some, seed, flags.wide ? WIDE : USUAL), isPreset: seed < PRESET_CASES.length }]
      : [],
  );
}

const inChild = (share: number, shares: number) =>
  new Promise<ReturnType<typeof sweepShare>>((resolve, reject) => {
    fork(fileURLToPath(import.meta.url), [...process.argv.slice(2), `--share=${share}`, `--shares=${shares}`])
      .once("message", (results) => resolve(results as ReturnType<typeof sweepShare>))
      .once("close", (code) => reject(new Error(`An audit process ended with code ${code}.`)));
  });

const describe = ({ profile, rule, detail }: Finding) => `${rule}: ${detail}\n  ${JSON.stringify(profile)}`;

function printLimits(findings: Finding[]) {
  const places = new Map<string, Set<string>>();
  for (const { limit, rule, place } of findings) {
    const line = `${rule}: ${limit}`;
    if (limit) places.set(line, (places.get(line) ?? new Set<string>()).add(place));
  }
  console.log("Rules that cannot be met:");
  for (const [line, where] of [...places].sort())
    console.log(`  ${line}\n    ${[...where].sort().join("; ")}`);
}

/** Prints each share of the presets' slots, and returns whether all keep their bounds. */
function printShares(results: SweepResult[]): boolean {
  const kept = (Object.keys(SHARES) as (keyof typeof SHARES)[]).map((key) => {
    const { name, least = 0, most = 100 }: { name: string; least?: number; most?: number } = SHARES[key];
    const total = (at: 0 | 1) => results.reduce((sum, { slots }) => sum + slots[key][at], 0);
    const percent = (100 * total(0)) / total(1);
    console.log(`${name}: ${percent.toFixed(1)}% (${least > 0 ? `at least ${least}` : `at most ${most}`}%)`);
    return percent >= least && percent <= most;
  });
  return kept.every(Boolean);
}

if (process.send && flags.share !== undefined) {
  process.send(sweepShare(Number(flags.share), Number(flags.shares)));
} else {
  const cores = availableParallelism();
  const results = (await Promise.all(Array.from({ length: cores }, (_, at) => inChild(at, cores)))).flat();
  const findings = results.flatMap((result) => result.findings);
  const violations = findings.filter(({ limit }) => !limit);
  const cycles = results.reduce((sum, result) => sum + result.cycles, 0);
  for (const violation of violations.slice(0, FINDINGS_SHOWN)) console.log(describe(violation));
  printLimits(findings);
  const keepsShares = printShares(results.filter(({ isPreset }) => isPreset));
  console.log(`${results.length} profiles, ${cycles} cycles, ${violations.length} violations.`);
  process.exitCode = violations.length > 0 || !keepsShares ? 1 : 0;
}
