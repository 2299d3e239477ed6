// Audits the plans of every profile, sharing the profiles out among one process a core.
import { fork } from "node:child_process";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { BASE_PROFILES, sweepProfile, type Finding } from "../src/audit";

const FINDINGS_SHOWN = 40;

type Result = ReturnType<typeof sweepProfile>;

const sweepShare = (share: number, shares: number): Result[] =>
  BASE_PROFILES.flatMap((profile, seed) => (seed % shares === share ? [sweepProfile(profile, seed)] : []));

const inChild = (share: number, shares: number) =>
  new Promise<Result[]>((resolve, reject) => {
    fork(fileURLToPath(import.meta.url), [String(share), String(shares)])
      .once("message", (results) => resolve(results as Result[]))
      .once("close", (code) => reject(new Error(`An audit process ended with code ${code}.`)));
  });

const describe = ({ profile, rule, detail }: Finding) => `${rule}: ${detail}\n  ${JSON.stringify(profile)}`;

const [share, shares] = process.argv.slice(2).map(Number);
if (process.send && share !== undefined && shares !== undefined) {
  process.send(sweepShare(share, shares));
} else {
  const cores = availableParallelism();
  const results = (await Promise.all(Array.from({ length: cores }, (_, at) => inChild(at, cores)))).flat();
  const findings = results.flatMap((result) => result.findings);
  const cycles = results.reduce((sum, result) => sum + result.cycles, 0);
  for (const finding of findings.slice(0, FINDINGS_SHOWN)) console.log(describe(finding));
  console.log(`${results.length} profiles, ${cycles} cycles, ${findings.length} violations.`);
  process.exitCode = findings.length > 0 ? 1 : 0;
}
