import { weightOf } from "../../weights";
import { groupedBy, quantile } from "../lists";
import type { SetRow } from "./rows";

const TIMES_TOO_HEAVY = 4;
const LIGHTEST_TYPO_KG = 100;
const FEWEST_TO_JUDGE = 10;
const MOST_TYPOS = 2;

export const TYPO = `Probably a typo: over ${TIMES_TOO_HEAVY} times this exercise's heavy sets`;

/** Sets such as a lone 550 among 50s, which would be a record for ever and could set the next weight. */
export function typosAmong(rows: readonly SetRow[]): Set<SetRow> {
  const kgOf = ({ value, unit }: SetRow) => weightOf(value, unit).weightKg;
  const byName = groupedBy(
    rows.filter(({ value, kind }) => value > 0 && kind !== "warm_up"),
    ({ name }) => name,
  );
  return new Set(
    [...byName.values()].flatMap((sets) => {
      if (sets.length < FEWEST_TO_JUDGE) return [];
      const weightsKg = sets.map(kgOf);
      const limitKg = Math.max(LIGHTEST_TYPO_KG, quantile(weightsKg, 0.9) * TIMES_TOO_HEAVY);
      // A real jump in weight costs most of the reps.
      const fewestReps =
        quantile(
          sets.map(({ count }) => count),
          0.5,
        ) / 2;
      const over = sets.filter(({ count }, at) => weightsKg[at]! > limitKg && count >= fewestReps);
      return over.length <= MOST_TYPOS ? over : [];
    }),
  );
}
