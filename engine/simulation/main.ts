import { parseArgs } from "node:util";
import { shareOf, simulateLifters, totalOf } from "./population";
import { POLICIES, type Policy } from "./year";

const MOST_LIFTERS = 10_000;

const { values } = parseArgs({
  options: { seed: { type: "string", default: "1" }, lifters: { type: "string", default: "50" } },
});
const count = Number(values.lifters);
if (!Number.isInteger(count) || count < 1 || count > MOST_LIFTERS) {
  console.error(`--lifters must be a whole number from 1 to ${MOST_LIFTERS}.`);
  process.exit(2);
}

const percent = (share: number) => `${(share * 100).toFixed(1)}%`;

function rowFor(policy: Policy) {
  const tallies = simulateLifters(values.seed, count, policy);
  return {
    "prescribed sets": totalOf(tallies, "sets"),
    "below the range": percent(shareOf(tallies, "belowRange")),
    "for the worst lifter": percent(Math.max(...tallies.map((tally) => shareOf([tally], "belowRange")))),
    "too light": percent(shareOf(tallies, "tooLight")),
    "of that, first in a new range": percent(shareOf(tallies, "tooLightConverted")),
  };
}

console.log(`${count} simulated lifters, a year each, seed ${values.seed}`);
console.table(Object.fromEntries(POLICIES.map((policy) => [policy, rowFor(policy)])));
