import { fitRatios, usualWeightsOf } from "./fit";
import type { LifterLog } from "./logs";
import { median } from "./median";
import { replayLog, type Findings } from "./replay";

const TOO_HEAVY = 1.2;

/** The measures, pooled over lifters. Each lifter is replayed with ratios fitted on the others alone. */
export function backtest(logs: readonly LifterLog[]): { measure: string; share: number; cases: number }[] {
  const usual = logs.map(usualWeightsOf);
  const findings = logs.map((log, index) =>
    replayLog(log, fitRatios(usual.filter((_, other) => other !== index))),
  );
  const pooled = (name: Exclude<keyof Findings, `${string}Shares`>) =>
    findings.flatMap((found) => found[name]);
  const row = (measure: string, cases: boolean[]) => ({
    measure,
    share: cases.filter(Boolean).length / cases.length,
    cases: cases.length,
  });
  function firstWeightRows(name: "firstWeightShares" | "earlyBestShares", truth: string) {
    const shares = findings.flatMap((found) => found[name]);
    return [
      row(
        `First weights over 120% of ${truth}`,
        shares.map((share) => share > TOO_HEAVY),
      ),
      { measure: "Their median share of it", share: median(shares), cases: shares.length },
    ];
  }
  return [
    row("Steps that land on a weight the lifter ever used", pooled("stepsOnUsedWeight")),
    row("Steps of over a third", pooled("stepsOverAThird")),
    row("Topped sessions that add weight", pooled("toppedAddingWeight")),
    row("Ramps answered more than 10% under their top set", pooled("rampsAnsweredLow")),
    row("New lifts offered a first weight", pooled("newLiftsOffered")),
    ...firstWeightRows("firstWeightShares", "the first session's 10-rep weight"),
    ...firstWeightRows("earlyBestShares", "the best in three sessions"),
    row("Working weight reached in three sets, with the tap", pooled("foundInThreeSets")),
  ];
}
