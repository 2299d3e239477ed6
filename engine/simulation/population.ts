import { createHash } from "node:crypto";
import { drawLifter, type Luck } from "./lifter";
import { simulateYear, type Policy, type Tally } from "./year";

function luckOf(seed: string): Luck {
  const drawn = new Map<string, number>();
  return (key) => {
    const value =
      drawn.get(key) ?? createHash("sha256").update(`${seed} ${key}`).digest().readUInt32BE() / 2 ** 32;
    drawn.set(key, value);
    return value;
  };
}

/** A year of each of `count` lifters under one policy. The same seed gives the same lifters. */
export const simulateLifters = (seed: string, count: number, policy: Policy): Tally[] =>
  Array.from({ length: count }, (_, index) => simulateYear(drawLifter(luckOf(`${seed} ${index}`)), policy));

export const totalOf = (tallies: Tally[], field: keyof Tally): number =>
  tallies.reduce((total, tally) => total + tally[field], 0);

export const shareOf = (tallies: Tally[], field: keyof Tally): number =>
  totalOf(tallies, field) / totalOf(tallies, "sets");
